import { create } from 'zustand';
import { registerDevice } from '../api/notifications';
import { refreshData } from '../api/queryClient';
import { pushGateway } from './pushGateway';

/** `granted`, `denied`, `undecided` or `unsupported`; null until it is known. */
export const usePushPermission = create(() => ({ permission: null }));

export async function checkPermission() {
  const permission = await pushGateway.permission();
  usePushPermission.setState({ permission });
  return permission;
}

async function register() {
  const token = await pushGateway.register();
  await checkPermission();
  // Alerts do not depend on the token, and it is sent again at the next start.
  if (token) await registerDevice(token).catch(() => {});
}

export async function askPermission() {
  await register();
  await refreshData();
}

export async function registerAtStart() {
  const permission = await checkPermission();
  if (permission === 'granted') await register();
  else if (permission === 'undecided' && pushGateway.asksAtOnce) await askPermission();
}
