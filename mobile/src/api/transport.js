import axios from 'axios';
import { probeServer, setOnline } from './connection';
import { ApiError } from './errors';

const TIMEOUT = 20_000;
const TIMED_OUT = ['ECONNABORTED', 'ETIMEDOUT'];
const GATEWAY_FAILURES = [502, 503, 504];

function serialize(params) {
  return Object.entries(params)
    .map(([name, value]) => [name, String(value ?? '')])
    .filter(([, text]) => text !== '')
    .map((pair) => pair.map(encodeURIComponent).join('='))
    .join('&');
}

async function problemOf({ data }) {
  // A refused download arrives in the form that was asked for.
  if (data instanceof Blob && data.type.includes('json')) return JSON.parse(await data.text());
  return data?.code ? data : null;
}

async function toApiError({ response, code }) {
  if (!response && TIMED_OUT.includes(code)) {
    probeServer();
    return new ApiError({ code: 'timeout' });
  }
  const problem = response && (await problemOf(response));
  // A reverse proxy answering for a server that is down is as good as no answer.
  const reached = Boolean(problem) || (Boolean(response) && !GATEWAY_FAILURES.includes(response.status));
  setOnline(reached);
  return new ApiError(reached ? { ...problem, status: response.status } : { code: 'offline' });
}

/** One HTTP exchange: resolves to the body, or throws an ApiError. */
export async function send(config) {
  try {
    const response = await axios.request({ timeout: TIMEOUT, paramsSerializer: { serialize }, ...config });
    setOnline(true);
    return response.data;
  } catch (error) {
    throw axios.isAxiosError(error) && !axios.isCancel(error) ? await toApiError(error) : error;
  }
}
