import { validatorCompiler } from 'fastify-type-provider-zod';
import { Problem } from '../errors.js';

const MAX_FIELD_ERRORS = 20;

function fieldError({ instancePath, keyword, params }) {
  const field = instancePath.split('/').filter(Boolean).join('.');
  const isLength = params.origin === 'string' || params.origin === 'array';
  if (keyword === 'too_big') return { field, code: isLength ? 'too_long' : 'too_large', limit: params.maximum };
  if (keyword !== 'too_small') return { field, code: 'invalid' };
  if (isLength && params.minimum === 1) return { field, code: 'required' };
  return { field, code: isLength ? 'too_short' : 'too_small', limit: params.minimum };
}

/** From Fastify's form of zod's issues. */
export function validationProblem(validation) {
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
