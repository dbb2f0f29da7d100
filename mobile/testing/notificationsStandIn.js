// The part of expo-notifications that the app uses. `phone` is the device's side of it, for tests to read and drive.
import { Platform } from 'react-native';

const listeners = new Set();

export const phone = {
  permission: 'undetermined',
  answer: 'granted',
  scheduled: new Map(),
  shown: [],
  lastResponse: null,

  /** Shows what is scheduled up to `instant`. */
  reach(instant) {
    for (const request of [...phone.scheduled.values()].filter(({ trigger }) => trigger.date <= instant)) {
      phone.scheduled.delete(request.identifier);
      phone.shown.push(request);
    }
  },

  tap(request) {
    const response = { notification: { request } };
    phone.lastResponse = response;
    listeners.forEach((listener) => listener(response));
  },
};

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export function setNotificationHandler() {}
export async function setNotificationChannelAsync() {}

export async function getPermissionsAsync() {
  const canAskAgain = phone.permission !== 'denied';
  const granted = phone.permission === 'granted';
  // Android 13 has no "undetermined": until it is allowed, it is denied.
  const status = Platform.OS === 'android' && !granted ? 'denied' : phone.permission;
  return { status, granted, canAskAgain };
}

export function requestPermissionsAsync() {
  if (phone.permission === 'undetermined') phone.permission = phone.answer;
  return getPermissionsAsync();
}

// As in the library, a trigger without a `type` fires at once.
export async function scheduleNotificationAsync(request) {
  if (request.trigger?.type === 'date') phone.scheduled.set(request.identifier, request);
  else phone.shown.push(request);
}

export const getAllScheduledNotificationsAsync = async () => [...phone.scheduled.values()];
export const cancelScheduledNotificationAsync = async (id) => void phone.scheduled.delete(id);
export const cancelAllScheduledNotificationsAsync = async () => phone.scheduled.clear();
export const dismissAllNotificationsAsync = async () => void (phone.shown = []);
export const getLastNotificationResponse = () => phone.lastResponse;
export const clearLastNotificationResponse = () => void (phone.lastResponse = null);

export function addNotificationResponseReceivedListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
