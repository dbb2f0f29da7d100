import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { hasPermission } from '../../../domain/permissions.js';
import { apiUrl } from '../api/address';
import { ApiError } from '../api/errors';
import { send } from '../api/transport';
import { refreshTokenStore, SESSION_HEADERS } from '../platform/server';
import { useSettings } from '../settings';

/** Who is signed in. It is stored, without any token, so that the app can start offline. `ended` says why nobody is. */
export const useSession = create(
  persist(() => ({ user: null, workspace: null, ended: null }), {
    name: 'ewms.session',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ user, workspace }) => ({ user, workspace }),
    skipHydration: true,
  }),
);

export const useUser = () => useSession((session) => session.user);
export const useWorkspace = () => useSession((session) => session.workspace);
export const usePermission = (name) => useSession(({ user }) => Boolean(user) && hasPermission(user, name));

const SIGN_OUT_OWED = 'ewms.signOutOwed';

const cleanUps = new Set();
let accessToken = null;
let refreshing = null;
let restoring = null;
let finishing = null;
// Counts sign-ins and sign-outs, so that a refresh which outlives its session is ignored.
let generation = 0;

/** Registers something to clear when the account leaves this device. */
export function onSignOut(cleanUp) {
  cleanUps.add(cleanUp);
}

const runCleanUps = () => Promise.allSettled([...cleanUps].map(async (cleanUp) => cleanUp()));

const authCall = (path, data) => send({ method: 'post', url: apiUrl(path), data, headers: SESSION_HEADERS });

export function restoreSession() {
  restoring ??= Promise.all([useSettings.persist.rehydrate(), useSession.persist.rehydrate()]);
  return restoring;
}

async function adopt({ user, workspace, ...tokens }) {
  const previous = useSession.getState().user;
  if (previous && previous.id !== user.id) await runCleanUps();
  await refreshTokenStore.write(tokens.refreshToken);
  accessToken = tokens.accessToken;
  useSession.setState({ user, workspace, ended: null });
}

async function endSession(reason) {
  generation += 1;
  accessToken = null;
  refreshing = null;
  useSession.setState({ user: null, workspace: null, ended: reason });
  await Promise.all([refreshTokenStore.clear(), runCleanUps()]);
}

async function sendOwedSignOut() {
  if (!(await AsyncStorage.getItem(SIGN_OUT_OWED))) return;
  await authCall('/auth/signout', {});
  await AsyncStorage.removeItem(SIGN_OUT_OWED);
}

/** Only the server can remove a browser's cookie, so a sign-out that it has not heard of is sent again. */
export function finishSignOut() {
  finishing ??= sendOwedSignOut()
    .catch(() => {})
    .finally(() => {
      finishing = null;
    });
  return finishing;
}

/** Signs in by any of the calls that answer with a session. */
export async function openSession(path, body) {
  // Sent later, it would end the new session.
  await finishSignOut();
  const session = await authCall(path, body);
  generation += 1;
  await AsyncStorage.removeItem(SIGN_OUT_OWED);
  await adopt(session);
}

export async function signOut() {
  // Android's keystore can fail to decrypt the token, and signing out is then the way to recover.
  const refreshToken = await refreshTokenStore.read().catch(() => null);
  // Signing out of this device must not wait for the server, or depend on it.
  const told = refreshToken
    ? authCall('/auth/signout', { refreshToken })
    : AsyncStorage.setItem(SIGN_OUT_OWED, 'yes').then(finishSignOut);
  await Promise.all([endSession('signedOut'), told.catch(() => {})]);
}

async function refresh() {
  const began = generation;
  try {
    const refreshToken = await refreshTokenStore.read();
    if (refreshToken === null) throw new ApiError({ status: 401, code: 'not_signed_in' });
    const session = await authCall('/auth/refresh', { refreshToken });
    if (began === generation) await adopt(session);
  } catch (error) {
    if (error.status === 401 && began === generation) await endSession('expired');
    throw error;
  }
}

/** The access token, refreshed if there is none yet or it is the `rejected` one. Callers share one refresh. */
export async function currentAccessToken(rejected = null) {
  await restoreSession();
  if (useSession.getState().user && (!accessToken || accessToken === rejected)) {
    refreshing ??= refresh().finally(() => {
      refreshing = null;
    });
    await refreshing;
  }
  if (!accessToken) throw new ApiError({ status: 401, code: 'not_signed_in' });
  return accessToken;
}
