import * as SecureStore from 'expo-secure-store';
import { useSettings } from '../settings';

const KEY = 'ewms.refreshToken';
// The background sync of reminders runs while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const ASKS_FOR_SERVER = true;
export const SESSION_HEADERS = {};

export const serverUrl = () => useSettings.getState().serverUrl;

export const refreshTokenStore = {
  read: () => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (token) => SecureStore.setItemAsync(KEY, token, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
