import { router } from 'expo-router';

/** After a pasted link or a reload there is nothing to go back to, so `fallback` opens instead. */
export function goBack(fallback = '/') {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}
