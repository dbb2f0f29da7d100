import { router } from 'expo-router';
import { markRead } from '../../api/notifications';
import { refreshData } from '../../api/queryClient';

/** Opening does not wait for the server: offline, the notification just stays unread. */
export function openNotification({ id, href }) {
  if (href) router.push(href);
  markRead([id]).then(refreshData, () => {});
}
