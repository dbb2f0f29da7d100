import { currentAccessToken } from '../auth/session';
import { apiUrl } from './address';
import { isTransient } from './errors';
import { randomKey } from './randomKey';
import { send } from './transport';

/** Runs `attempt({ url, headers })` as the signed-in user, and once more after a refresh if it throws a 401. */
export async function authorized(attempt, path) {
  const using = (token) => attempt({ url: apiUrl(path), headers: { Authorization: `Bearer ${token}` } });
  const token = await currentAccessToken();
  try {
    return await using(token);
  } catch (error) {
    if (error.status !== 401) throw error;
    return using(await currentAccessToken(token));
  }
}

function request(method, path, config) {
  return authorized(
    ({ url, headers }) => send({ ...config, method, url, headers: { ...headers, ...config.headers } }),
    path,
  );
}

// By path, the last POST whose outcome is unknown. Sent again, it carries the same key and so makes one record.
const unsettled = new Map();

async function post(path, data = {}, config = {}) {
  if (data instanceof FormData) return request('post', path, { ...config, data });

  const body = JSON.stringify(data);
  if (unsettled.get(path)?.body !== body) unsettled.set(path, { body, key: randomKey() });
  const headers = { 'Idempotency-Key': unsettled.get(path).key, ...config.headers };
  try {
    const reply = await request('post', path, { ...config, data, headers });
    unsettled.delete(path);
    return reply;
  } catch (error) {
    if (!isTransient(error)) unsettled.delete(path);
    throw error;
  }
}

export const api = {
  get: (path, params, config) => request('get', path, { ...config, params }),
  post,
  put: (path, data, config) => request('put', path, { ...config, data }),
  patch: (path, data, config) => request('patch', path, { ...config, data }),
  delete: (path, config) => request('delete', path, { ...config }),
};
