import { useRoute } from 'expo-router';

/** The URL's parameters, for those that hold typed text: `useLocalSearchParams` decodes twice, and "50%25" becomes "50%". */
export const useExactParams = () => useRoute().params ?? {};
