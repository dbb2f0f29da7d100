// The fields that requests and replies are built from.
import { z } from 'zod';
import { LIMITS } from '../../domain/limits.js';
import { PRINCIPAL_TYPES } from '../../domain/permissions.js';

const EARLIEST_YEAR = '1970';
const LATEST_YEAR = '2999';
const isInRange = (text) => text.slice(0, 4) >= EARLIEST_YEAR && text.slice(0, 4) <= LATEST_YEAR;
const RANGE_MESSAGE = `expected a year from ${EARLIEST_YEAR} to ${LATEST_YEAR}`;

/** PostgreSQL stores neither a NUL nor half of a surrogate pair. */
export const storable = (value) => value.replaceAll('\0', '').toWellFormed();

export const id = z.string().regex(/^[\w-]{1,64}$/, 'expected an id');
export const idParams = z.object({ id });
export const ids = z
  .array(id)
  .max(LIMITS.idsPerList)
  .overwrite((values) => [...new Set(values)]);

/** Ids in a query string, parted by commas. */
export const idsInQuery = z
  .string()
  .transform((value) => value.split(',').filter(Boolean))
  .pipe(z.array(id).max(LIMITS.pageSize));

/** Text that may be empty or run over several lines. */
export const text = (limit) => z.string().overwrite(storable).trim().max(limit);

/** One line that may not be empty. */
export const line = (limit) =>
  z
    .string()
    .overwrite((value) => storable(value).replace(/[\r\n\t]+/g, ' '))
    .trim()
    .min(1)
    .max(limit);

export const flag = z.stringbool();
export const day = z.iso.date().refine(isInRange, RANGE_MESSAGE);

/** ISO 8601 in a request; milliseconds from there on. Seconds may be left out. */
export const instant = z
  .union([z.iso.datetime({ offset: true }), z.iso.datetime({ offset: true, precision: -1 })], {
    error: 'expected an ISO 8601 instant, such as 2027-03-01T09:00:00Z',
  })
  .refine(isInRange, RANGE_MESSAGE)
  .transform((value) => Date.parse(value));

export const principal = z.object({ principalType: z.enum(PRINCIPAL_TYPES), principalId: id });

export const count = z.int().nonnegative();
export const dayOut = z.iso.date();
export const instantOut = z.iso.datetime();

export const noContent = { 204: z.undefined().describe('Done') };
