import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import * as SecureStore from 'expo-secure-store';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { openOffice } from '../../testing/office';
import { currentAccessToken, onSignOut, restoreSession, signOut, useSession } from '../auth/session';
import { useSettings } from '../settings';
import { signIn } from './accounts';
import { api } from './client';
import { isOnline, probeServer } from './connection';
import { errorMessage } from './errors';

let office;
let sent;
// Edits each request on its way out, to stand for an expired token or a bad connection.
let tamper;

const storedToken = () => SecureStore.getItemAsync('ewms.refreshToken');
const refreshes = () => sent.filter(({ url }) => url.endsWith('/auth/refresh'));

async function expireAccessToken() {
  const expired = `Bearer ${await currentAccessToken()}`;
  tamper = ({ headers }) => headers.Authorization === expired && headers.setAuthorization('Bearer expired');
}

async function pointAtStandIn(handler) {
  const server = createServer(handler);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  useSettings.setState({ serverUrl: `http://127.0.0.1:${server.address().port}` });
  return () => server.close().closeAllConnections();
}

beforeAll(async () => {
  office = await openOffice();
  await restoreSession();
  axios.interceptors.request.use((config) => {
    sent.push({ ...config });
    tamper?.(config);
    return config;
  });
});

beforeEach(async () => {
  [sent, tamper] = [[], null];
  useSettings.setState({ serverUrl: office.url });
  await signIn({ email: office.admin.email, password: office.admin.password });
});

test('the refresh token is in the secure store, and no token is in plain storage', async () => {
  const plain = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(plain).toContain(office.admin.id);
  expect(plain).not.toContain(await storedToken());
  expect(plain).not.toContain(await currentAccessToken());
});

test('calls refused together share one refresh, which rotates the stored token', async () => {
  const before = await storedToken();
  await expireAccessToken();
  const replies = await Promise.all([api.get('/me'), api.get('/me'), api.get('/me')]);
  expect(replies.map(({ id }) => id)).toEqual(Array(3).fill(office.admin.id));
  expect(refreshes()).toHaveLength(1);
  expect(await storedToken()).not.toBe(before);
});

test('a refused refresh ends the session and clears up', async () => {
  const cleanUp = jest.fn();
  onSignOut(cleanUp);
  await SecureStore.setItemAsync('ewms.refreshToken', 'revoked');
  await expireAccessToken();
  await expect(api.get('/me')).rejects.toMatchObject({ status: 401 });
  expect(refreshes()).toHaveLength(1);
  expect(useSession.getState()).toMatchObject({ user: null, ended: 'expired' });
  expect(await storedToken()).toBeNull();
  expect(cleanUp).toHaveBeenCalledTimes(1);
});

test.each([
  ['drops the connection', (request) => request.destroy()],
  ['is down behind its proxy', (_, reply) => reply.writeHead(502).end('<h1>Bad Gateway</h1>')],
])('a refresh signs nobody out when the server %s', async (_, fail) => {
  const close = await pointAtStandIn((request, reply) =>
    request.method === 'GET' ? reply.writeHead(401).end() : fail(request, reply),
  );
  const error = await api.get('/me').catch((thrown) => thrown);
  close();
  expect(errorMessage(error)).toBe("You're offline");
  expect(isOnline()).toBe(false);
  expect(useSession.getState().user.id).toBe(office.admin.id);

  useSettings.setState({ serverUrl: office.url });
  await probeServer();
  expect(isOnline()).toBe(true);
  await expect(api.get('/me')).resolves.toMatchObject({ id: office.admin.id });
});

test('a refresh that answers after sign-out does not sign the user back in', async () => {
  const session = { user: useSession.getState().user, accessToken: 'late', refreshToken: 'late' };
  let answerRefresh;
  const asked = new Promise((resolve) => (answerRefresh = resolve));
  const close = await pointAtStandIn((request, reply) =>
    request.url.endsWith('/refresh') ? answerRefresh(reply) : reply.writeHead(401).end(),
  );
  const call = api.get('/me').catch((thrown) => thrown);
  const reply = await asked;
  await signOut();
  reply.writeHead(200, { 'content-type': 'application/json' }).end(JSON.stringify(session));
  expect(await call).toMatchObject({ status: 401 });
  close();
  expect(useSession.getState().user).toBeNull();
  expect(await storedToken()).toBeNull();
});

test('signing out works when the secure store cannot decrypt the token, and signing in works after', async () => {
  const cleanUp = jest.fn();
  onSignOut(cleanUp);
  const read = jest.spyOn(SecureStore, 'getItemAsync').mockRejectedValue(new Error('Could not decrypt the value'));
  await signOut();
  read.mockRestore();
  expect(useSession.getState()).toMatchObject({ user: null, ended: 'signedOut' });
  expect([await storedToken(), cleanUp.mock.calls.length]).toEqual([null, 1]);
  await signIn({ email: office.admin.email, password: office.admin.password });
  await expect(api.get('/me')).resolves.toMatchObject({ id: office.admin.id });
});

test('a call waits 20 seconds, and then fails as a timeout', async () => {
  const close = await pointAtStandIn((request, reply) => request.url.endsWith('/health') && reply.end());
  tamper = (config) => config.timeout === 20_000 && Object.assign(config, { timeout: 50 });
  await expect(api.get('/me')).rejects.toMatchObject({ code: 'timeout' });
  await probeServer();
  close();
});

test('a double tap makes one record, and the same request made later is a new one', async () => {
  const body = { folderId: office.admin.rootFolderId, title: 'Minutes' };
  const [first, second] = await Promise.all([api.post('/documents', body), api.post('/documents', body)]);
  expect(second.id).toBe(first.id);
  expect((await api.post('/documents', body)).id).not.toBe(first.id);
});

test('parameters arrive as typed, and blank ones are left out', async () => {
  const person = await office.addPerson('R&D + Söhne #1');
  const { items } = await api.get('/users', {
    q: 'R&D + Söhne #1',
    ids: [person.id, office.admin.id],
    groupId: '',
    cursor: null,
  });
  expect(items.map(({ id }) => id)).toEqual([person.id]);
});
