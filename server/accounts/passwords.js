import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import pLimit from 'p-limit';
import { LIMITS } from '../../domain/limits.js';
import { Problem, fieldProblem } from '../errors.js';

// One of ASVS 5's equal-strength settings for scrypt, and the one that needs least memory: 32 MB.
const COST = { N: 2 ** 15, r: 8, p: 3 };
const MAX_MEMORY = 64 * 2 ** 20;
const KEY_BYTES = 32;

// Hashes share Node's four threads with file access, which a rush of sign-ins must not starve.
const inTurn = pLimit(2);

function derive(password, salt, cost) {
  const limit = LIMITS.passwordChecksAtOnce;
  if (inTurn.pendingCount >= limit) throw new Problem('too_many_requests', { limit });
  // Keyboards differ in how they compose an accented letter.
  return inTurn(() => promisify(scrypt)(password.normalize('NFC'), salt, KEY_BYTES, { ...cost, maxmem: MAX_MEMORY }));
}

/** The hash of a password that `field` of a request chooses, unless it is a common one. */
export async function hashNewPassword(password, field = 'password') {
  const { dictionary } = await import('@zxcvbn-ts/language-common');
  const isOneCharacter = new Set(password).size === 1;
  if (isOneCharacter || dictionary['passwords-common'].includes(password.toLowerCase())) {
    throw fieldProblem(field, 'common_password');
  }
  const salt = randomBytes(16).toString('base64url');
  const key = await derive(password, salt, COST);
  return ['scrypt', COST.N, COST.r, COST.p, salt, key.toString('base64url')].join(':');
}

/** Takes as long without a hash, so that the time does not tell which accounts exist. */
export async function matchesPassword(password, hash) {
  if (!hash) return derive(password, 'no account', COST).then(() => false);
  const [, N, r, p, salt, key] = hash.split(':');
  const derived = await derive(password, salt, { N: Number(N), r: Number(r), p: Number(p) });
  return timingSafeEqual(derived, Buffer.from(key, 'base64url'));
}
