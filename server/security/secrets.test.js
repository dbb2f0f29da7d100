import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { filesBelow } from '../testing/install.js';
import { openOffice } from '../testing/office.js';
import { PASSWORD } from '../testing/people.js';

test('no password or token is stored as it was given', async (t) => {
  const { admin, nobody, env } = await openOffice(t, { postgresUrl: '' });
  const { accessToken, refreshToken } = await nobody.post('/auth/signin', { email: admin.email, password: PASSWORD });
  const links = [
    await admin.post('/invites', { email: 'new@example.com' }),
    await admin.post(`/users/${admin.id}/reset-link`),
  ];
  const stored = Buffer.concat(await Promise.all((await filesBelow(env.DATA_DIR)).map((path) => readFile(path))));
  assert.ok(stored.includes('new@example.com'));
  for (const secret of [PASSWORD, accessToken, refreshToken, ...links.map((link) => link.token)])
    assert.ok(!stored.includes(secret));
});

test('behind a trusted proxy with TLS the cookie is Secure, and no other site is let in', async (t) => {
  const { nobody, admin } = await openOffice(t, { env: { TRUST_PROXY: '127.0.0.1' } });
  const proxied = { 'x-session-store': 'cookie', 'x-forwarded-proto': 'https', origin: 'https://other.example.com' };
  const { headers } = await nobody.send('POST', '/auth/signin', { email: admin.email, password: PASSWORD }, proxied);
  assert.match(headers.get('set-cookie'), /^__Secure-.*; Secure/);
  assert.match(headers.get('content-security-policy'), /default-src 'self'.*frame-ancestors 'none'/);
  assert.deepEqual(
    ['access-control-allow-origin', 'x-content-type-options', 'cache-control'].map((name) => headers.get(name)),
    [null, 'nosniff', 'no-store'],
  );

  const cookie = headers.get('set-cookie').split(';')[0];
  const send = (path, sent) => nobody.send('POST', path, {}, { ...proxied, cookie: sent });
  assert.equal((await send('/auth/refresh', cookie.replace('__Secure-', ''))).status, 401);
  assert.equal((await send('/auth/refresh', cookie)).status, 200);
  assert.match((await send('/auth/signout', cookie)).headers.get('set-cookie'), /^__Secure-\w+=;.*; Secure/);
});
