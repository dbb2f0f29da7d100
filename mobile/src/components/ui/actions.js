import { router } from 'expo-router';
import { requireOnline } from '../../api/connection';

export function performAction({ onPress, href, writes }) {
  if (writes && !requireOnline()) return;
  onPress?.();
  if (href) router.push(href);
}

/** A control with no label is invisible to a screen reader, so it fails while it is being written. */
export function requireLabel(label) {
  if (__DEV__ && !label) throw new Error('A control needs a label.');
  return label;
}
