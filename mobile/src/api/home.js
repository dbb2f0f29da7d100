import { getCalendars } from 'expo-localization';
import { useResource } from './queries';

export const useHome = () => useResource('/home', { timeZone: getCalendars()[0].timeZone });
