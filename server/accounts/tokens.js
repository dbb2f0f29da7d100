import { hash, randomBytes } from 'node:crypto';

export const newToken = () => randomBytes(32).toString('base64url');

/** Only this is stored, so a copy of the database signs nobody in. */
export const hashToken = (token) => hash('sha256', token, 'base64url');

export const bearerTokenOf = (request) => /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
