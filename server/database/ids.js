import { customAlphabet } from 'nanoid';

/** Random, so that an id tells nothing about records that its reader cannot see. */
export const newId = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 16);
