import { i18n } from '../i18n';

/** A refusal from the server (its problem JSON), or `offline` or `timeout` with status 0 when no reply came. */
export class ApiError extends Error {
  constructor({ status = 0, code = 'unexpected', params = {}, errors = [] }) {
    super(code);
    Object.assign(this, { name: 'ApiError', status, code, params, errors });
  }
}

/** The server may or may not have acted, and asking again may work. */
export const isTransient = (error) => error instanceof ApiError && (error.status === 0 || error.status >= 500);

export const isRefusal = (error) => error?.status === 403 || error?.status === 404;

export function errorMessage(error) {
  const keys = [`errors:${error?.code}`, 'errors:unexpected'];
  return i18n.t(keys, { replace: error?.params, count: error?.params?.count });
}

export function fieldErrorMessage({ code, limit, params }) {
  return i18n.t([`common:field.${code}`, `errors:${code}`, 'common:field.invalid'], { replace: { limit, ...params } });
}
