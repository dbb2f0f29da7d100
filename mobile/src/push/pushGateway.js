// The PushGateway of a phone: alerts are scheduled on the device itself. An alert is `{ id, sendAt, title, body, href }`.
import * as Notifications from 'expo-notifications';
import { AppState, Linking, Platform } from 'react-native';
import { i18n } from '../i18n';
import { deviceToken } from './deviceToken';
import { restartSinceLastAsked } from './restart';

const channelId = 'reminders';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

// Android removes the alarms of an app that is force-stopped, which the library goes on listing, and leaves inexact
// those that were set before exact ones were allowed. Both happen while the app is out of sight.
const armedIds = new Set();
AppState.addEventListener('change', (state) => state === 'active' && armedIds.clear());

// Android's `status` is "denied" even before the user has been asked.
function permissionOf({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'undecided' : 'denied';
}

// Android asks for the permission only once there is a channel. On iOS this does nothing.
const createChannel = () =>
  Notifications.setNotificationChannelAsync(channelId, {
    name: i18n.t('notifications:title'),
    importance: Notifications.AndroidImportance.HIGH,
  });

export const pushGateway = {
  /** Unlike a browser, a phone may ask without a tap. */
  asksAtOnce: true,

  permission: async () => permissionOf(await Notifications.getPermissionsAsync()),

  openSettings: () => Linking.openSettings(),

  /** Asks for the permission if need be. Gives this device's token, or null if it is refused. */
  async register() {
    await createChannel();
    const { granted } = await Notifications.requestPermissionsAsync();
    return granted ? deviceToken() : null;
  },

  /** Replaces any alert with the same id. One whose time has passed shows at once. */
  async schedule({ id, sendAt, title, body, href }) {
    // iOS rounds a date down to the second, and refuses one that has passed by then.
    const isAhead = sendAt > Date.now() + 1500;
    if (!isAhead) await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { href } },
      trigger: isAhead
        ? { type: Notifications.SchedulableTriggerInputTypes.DATE, date: sendAt, channelId }
        : { channelId },
    });
    armedIds.add(id);
  },

  /** Whether an alert that is listed as scheduled can be counted on to show. */
  isArmed: (id) => Platform.OS !== 'android' || armedIds.has(id),

  scheduledIds: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),

  /** Alerts due before this instant may never have shown: as Android starts, the library drops those that are past. */
  droppedBefore: async () => (Platform.OS === 'android' && (await restartSinceLastAsked())) || 0,

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  async clear() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  /** Calls `open({ id, href })` for each tap, that which started the app included. Returns the function that stops it. */
  onOpen(open) {
    function handle({ notification: { request } }) {
      Notifications.clearLastNotificationResponse();
      open({ id: request.identifier, href: request.content.data?.href });
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handle);
    const starter = Notifications.getLastNotificationResponse();
    if (starter) handle(starter);
    return () => subscription.remove();
  },
};
