import { STATUS_CODES } from 'node:http';
import { finished } from 'node:stream/promises';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { LIMITS } from '../../domain/limits.js';
import { isOutage } from '../database/outage.js';
import { Problem } from './errors.js';

const MAX_FIELD_ERRORS = 20;
const MAX_DRAINED_BYTES = 20 * LIMITS.uploadBytes;

function fieldError({ instancePath, keyword, params }) {
  const field = instancePath.split('/').filter(Boolean).join('.');
  const isLength = params.origin === 'string' || params.origin === 'array';
  if (keyword === 'too_big') return { field, code: isLength ? 'too_long' : 'too_large', limit: params.maximum };
  if (keyword !== 'too_small') return { field, code: 'invalid' };
  if (isLength && params.minimum === 1) return { field, code: 'required' };
  return { field, code: isLength ? 'too_short' : 'too_small', limit: params.minimum };
}

/** From Fastify's form of zod's issues. */
function validationProblem(validation) {
  const issues = validation.slice(0, MAX_FIELD_ERRORS);
  const errors = issues.map(fieldError);
  const reason = issues.map(({ message }, index) => `${errors[index].field || 'The request'}: ${message}`).join('; ');
  return new Problem('invalid', { reason }, errors);
}

/** For input that a route reads itself, such as the fields of an upload. */
export function parseInput(schema, input) {
  const { value, error } = validatorCompiler({ schema })(input);
  if (error) throw validationProblem(error);
  return value;
}

function toProblem(error) {
  if (error instanceof Problem) return error;
  if (error.validation) return validationProblem(error.validation);
  if (['ENOSPC', 'EDQUOT', 'SQLITE_FULL', '53100'].includes(error.code)) return new Problem('disk_full');
  if (isOutage(error)) return new Problem('unavailable');
  if (error.statusCode === 404) return new Problem('not_found');
  if (error.statusCode === 413) return new Problem('body_too_large', { megabytes: LIMITS.jsonBodyBytes / 2 ** 20 });
  if (error.statusCode === 415) return new Problem('unsupported_body');
  if (error.statusCode >= 400 && error.statusCode < 500) return new Problem('invalid', { reason: error.message });
  return new Problem('internal');
}

/** A client that is still sending sees a broken connection rather than the reply, so a refused upload is read out. */
async function drainUpload({ raw, headers }) {
  const isUpload = headers['content-type']?.startsWith('multipart/');
  if (!isUpload || raw.complete || headers['content-length'] > MAX_DRAINED_BYTES) return;
  await finished(raw.unpipe().resume()).catch(() => {});
}

/** Answers any error as RFC 9457 problem JSON. */
export async function replyWithProblem(error, request, reply) {
  const { status, code, message: detail, params, errors } = toProblem(error);
  if (status >= 500) request.log.error({ err: error, route: request.routeOptions.url }, 'a request failed');
  await drainUpload(request);
  return reply
    .code(status)
    .type('application/problem+json')
    .send(JSON.stringify({ title: STATUS_CODES[status], status, code, detail, params, errors }));
}
