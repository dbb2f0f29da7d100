import { useNavigation } from 'expo-router';
import { useExactParams } from './useExactParams';

/** Like `useState` for a text, but kept in the URL, so that a reload and a pasted link show the same. */
export function useParam(name) {
  const navigation = useNavigation();
  return [useExactParams()[name] ?? '', (value) => navigation.setParams({ [name]: value || undefined })];
}
