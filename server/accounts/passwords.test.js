import assert from 'node:assert/strict';
import { scryptSync } from 'node:crypto';
import { test } from 'node:test';
import { LIMITS } from '../../domain/limits.js';
import { hashNewPassword, matchesPassword } from './passwords.js';

const PASSWORD = 'a quiet harbour morning';

test('a password is stored by scrypt at the cost that ASVS asks, with a salt of its own', async () => {
  const hash = await hashNewPassword(PASSWORD);
  const [salt, key] = hash.split(':').slice(-2);
  assert.equal(scryptSync(PASSWORD, salt, 32, { N: 2 ** 15, r: 8, p: 3, maxmem: 2 ** 26 }).toString('base64url'), key);
  assert.notEqual(await hashNewPassword(PASSWORD), hash);
});

test('the event loop turns while a password is checked', async () => {
  let hasTurned = false;
  setImmediate(() => (hasTurned = true));
  await matchesPassword(PASSWORD, undefined);
  assert.ok(hasTurned);
});

test('past the limit of waiting checks, the next is refused', async () => {
  const cheapHash = `scrypt:2:1:1:salt:${Buffer.alloc(32).toString('base64url')}`;
  const limit = LIMITS.passwordChecksAtOnce;
  const checks = await Promise.allSettled(Array.from({ length: limit + 10 }, () => matchesPassword('a', cheapHash)));
  assert.ok(checks.slice(0, limit).every((check) => check.value === false));
  assert.deepEqual([checks.at(-1).reason.code, checks.at(-1).reason.params], ['too_many_requests', { limit }]);
});
