import { serverUrl } from '../platform/server';

export const apiUrl = (path, server = serverUrl()) => `${server}/api/v1${path}`;
