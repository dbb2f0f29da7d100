import { createHash, randomBytes } from 'node:crypto';

export const newToken = () => randomBytes(32).toString('base64url');

/** Only this is stored, so a copy of the database signs nobody in. */
export const hashToken = (token) => createHash('sha256').update(token).digest('base64url');
