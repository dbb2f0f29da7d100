import { STATUS_CODES } from 'node:http';
import { LIMITS } from '../../domain/limits.js';
import { isOutage } from '../database/outage.js';
import { Problem } from '../errors.js';
import { drainUpload } from './drain-upload.js';
import { validationProblem } from './input.js';

// SQLite reports the second of its codes when it cannot grow the index of its log. The last is PostgreSQL's.
const DISK_FULL_CODES = ['ENOSPC', 'EDQUOT', 'SQLITE_FULL', 'SQLITE_IOERR_SHMSIZE', '53100'];

function toProblem(error) {
  if (error instanceof Problem) return error;
  if (error.validation) return validationProblem(error.validation);
  if (DISK_FULL_CODES.includes(error.code)) return new Problem('disk_full');
  if (isOutage(error)) return new Problem('unavailable');
  if (error.statusCode === 404) return new Problem('not_found');
  if (error.statusCode === 413) return new Problem('body_too_large', { megabytes: LIMITS.jsonBodyBytes / 2 ** 20 });
  if (error.statusCode === 415) return new Problem('unsupported_body');
  if (error.statusCode >= 400 && error.statusCode < 500) return new Problem('invalid', { reason: error.message });
  return new Problem('internal');
}

/** Answers any error as RFC 9457 problem JSON. */
export async function replyWithProblem(error, request, reply) {
  const { status, code, message: detail, params, errors } = toProblem(error);
  if (status >= 500) request.log.error({ err: error, route: request.routeOptions.url }, 'a request failed');
  await drainUpload(request, reply);
  return reply
    .code(status)
    .type('application/problem+json')
    .send(JSON.stringify({ title: STATUS_CODES[status], status, code, detail, params, errors }));
}
