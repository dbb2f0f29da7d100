// Requests made up from the server's own OpenAPI document, so that a new route is tried without anyone adding it.
import fc from 'fast-check';
import { fileForm } from './person.js';

const HOSTILE_TEXT = [
  '',
  ' ',
  '\0',
  '\ud800',
  "' or 1=1 --",
  '"',
  '%',
  '\\',
  '../../x',
  '=1+1',
  '__proto__',
  'İß😀\u202e',
  'x'.repeat(30_000),
];
const HOSTILE_DAYS = ['0000-01-01', '1970-01-01', '2999-12-31', '9999-12-31', '2027-02-30'];
const HOSTILE_VALUES = [null, true, -1, 0, 0.5, 2 ** 31, 2 ** 53, 1e308, [], {}, [[]], [null], { constructor: 1 }];
const cursorOf = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');
const cursor = fc
  .oneof(fc.jsonValue(), fc.array(fc.constantFrom('a', '\0', '\ud800', 0, -1, 2 ** 40, 1e300), { maxLength: 5 }))
  .map(cursorOf);

/** `{ method, path, isPublic, operation }` for every route. */
export async function listRoutes(url) {
  const { paths } = await (await fetch(`${url}/api/docs/json`)).json();
  return Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => ({
      method: method.toUpperCase(),
      path,
      isPublic: operation.security?.length === 0,
      operation,
    })),
  );
}

function near(format, isEnd) {
  const instants = (isEnd ? [1, 3] : [-20, 0]).map((days) => new Date(Date.now() + days * 86_400_000).toISOString());
  return fc.constantFrom(...instants.map((instant) => (format === 'date' ? instant.slice(0, 10) : instant)));
}

function plausible(schema, name, options) {
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices)
    return fc.oneof(
      ...choices.map((choice) => ({
        arbitrary: valueOf(choice, name, options),
        weight: choice.type === 'null' ? 1 : 4,
      })),
    );
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.format?.startsWith('date')) return near(schema.format, /^(to|due|expires)|end/i.test(name));
  if (schema.type === 'array')
    return fc.array(valueOf(schema.items, name, options), { minLength: schema.minItems ?? 1, maxLength: 2 });
  if (schema.type === 'object') return recordOf(schema.properties ?? {}, schema.required ?? [], options);
  if (schema.type === 'integer' || schema.type === 'number') return fc.constant(1);
  if (schema.type === 'boolean') return fc.boolean();
  return schema.type === 'null' ? fc.constant(null) : fc.constantFrom(...options.valuesFor(name));
}

function valueOf(schema, name, options) {
  if (!options.isHostile) return plausible(schema, name, options);
  const days = HOSTILE_DAYS.map((day) => (schema.format === 'date' ? day : `${day}T23:59:59Z`));
  const edges = [schema.minimum, schema.maximum, schema.maxLength && 'é'.repeat(schema.maxLength)].filter(
    (edge) => edge !== undefined,
  );
  const hostile =
    name === 'cursor'
      ? cursor
      : fc.constantFrom(...(schema.format ? days : [...HOSTILE_TEXT, ...HOSTILE_VALUES, ...edges]));
  return fc.oneof(
    { arbitrary: plausible(schema, name, options), weight: name === 'cursor' ? 0 : 6 },
    { arbitrary: hostile, weight: 1 },
  );
}

function recordOf(properties, required, options) {
  const fields = Object.entries(properties).filter(([name]) => options.isHostile || name !== 'cursor');
  const sometimes = (value) =>
    fc.oneof({ arbitrary: fc.constant(undefined), weight: 2 }, { arbitrary: value, weight: 1 });
  const values = fields.map(([name, schema]) => [
    name,
    (required.includes(name) ? (value) => value : sometimes)(valueOf(schema, name, options)),
  ]);
  return fc.record(Object.fromEntries(values));
}

const asText = (value) => (typeof value === 'object' ? JSON.stringify(value) : String(value)).toWellFormed();
const textFields = (record) =>
  Object.entries(record)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [name, asText(value)]);

function uploadOf({ file, tags, acl, ...fields }) {
  return fileForm(asText(file).slice(0, 300), 'some text', {
    ...Object.fromEntries(textFields(fields)),
    tags: [tags ?? []].flat().map(asText),
    acl,
  });
}

/**
 * `count` requests to a route, as `[method, path, body]`. `valuesFor(name)` gives the strings to put in a field; an id
 * in the path is asked for by the path's first word. With `isHostile`, some values are of the wrong kind or size.
 */
export function requestsTo({ method, path, operation }, { count, seed, valuesFor, isHostile = false }) {
  const parametersIn = (place, valuesOf) => {
    const parameters = (operation.parameters ?? []).filter((parameter) => parameter.in === place);
    const required = parameters.filter((parameter) => parameter.required).map((parameter) => parameter.name);
    return recordOf(Object.fromEntries(parameters.map(({ name, schema }) => [name, schema])), required, {
      valuesFor: valuesOf,
      isHostile,
    });
  };
  const bodies = Object.entries(operation.requestBody?.content ?? {}).map(([type, { schema }]) => {
    const options = { valuesFor, isHostile };
    return type === 'application/json'
      ? valueOf(schema, 'body', options)
      : plausible(schema, 'body', options).map(uploadOf);
  });
  const request = fc.tuple(
    parametersIn('path', () => valuesFor(path.split('/')[1])),
    parametersIn('query', valuesFor),
    bodies.length > 0 ? fc.oneof(...bodies) : fc.constant(undefined),
  );
  return fc.sample(request, { seed, numRuns: count, unbiased: true }).map(([inPath, query, body]) => {
    const filled = path.replace(/\{(\w+)\}/g, (_, name) => encodeURIComponent(asText(inPath[name]).slice(0, 1000)));
    return [method, `${filled}?${new URLSearchParams(textFields(query))}`, body];
  });
}
