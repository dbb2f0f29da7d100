import { onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { addNetworkStateListener } from 'expo-network';
import { create } from 'zustand';
import { i18n } from '../i18n';
import { toast } from '../notices';
import { serverUrl } from '../platform/server';
import { apiUrl } from './address';

const PROBE_EVERY = 4_000;

/** "Online" means that our server answers, which an office network can do without the internet, and the reverse. */
const useConnection = create(() => ({ online: true }));

export const useOnline = () => useConnection((connection) => connection.online);
export const isOnline = () => useConnection.getState().online;

export function setOnline(online) {
  if (online === isOnline()) return;
  useConnection.setState({ online });
  onlineManager.setOnline(online);
}

export function requireOnline() {
  if (!isOnline()) toast(i18n.t('errors:offline'));
  return isOnline();
}

export async function probeServer() {
  if (!serverUrl()) return;
  const answered = await axios.get(apiUrl('/health'), { timeout: PROBE_EVERY }).catch(() => null);
  setOnline(Boolean(answered));
}

// The browser's own online and offline events are not to overrule this.
onlineManager.setEventListener(() => undefined);

/** Follows the device's network, and looks for the server while it is away. Returns a function that stops it. */
export function watchConnection() {
  const timer = setInterval(() => isOnline() || probeServer(), PROBE_EVERY);
  const subscription = addNetworkStateListener(probeServer);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}
