import { createHash } from 'node:crypto';
import { customAlphabet } from 'nanoid';

/** Random, so that an id tells nothing about records that its reader cannot see. */
export const newId = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 16);

/** The same for the same parts, so that work done a second time finds the record of the first. */
export const derivedId = (...parts) => createHash('sha256').update(JSON.stringify(parts)).digest('hex').slice(0, 24);
