/** The path and query of the screen that is open. */
export { useUnstableGlobalHref as useAddress } from 'expo-router';
