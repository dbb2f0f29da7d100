import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { openOffice } from '../testing/office.js';
import { PASSWORD } from '../testing/people.js';
import { Person, fileForm, grant } from '../testing/person.js';

/** Sends all of a request but its last byte. The function that it gives sends that, and gives the reply's status. */
async function holdBack(person, method, path, body) {
  const encoded = body instanceof FormData ? new Response(body) : Response.json(body);
  const bytes = Buffer.from(await encoded.arrayBuffer());
  const headers = { ...Object.fromEntries(encoded.headers), authorization: `Bearer ${person.token}` };
  const call = request(`${person.url}/api/v1${path}`, { method, headers });
  const replied = once(call, 'response');
  call.write(bytes.subarray(0, -1));
  // Time for the server to let it in.
  await sleep(300);
  return async () => {
    call.end(bytes.subarray(-1));
    return (await replied)[0].resume().statusCode;
  };
}

test('an Administrator cannot regain the role by finishing a request that began before they lost it', async (t) => {
  const { admin, addPerson } = await openOffice(t);
  const deputy = await addPerson('Deputy', 'administrator');
  const { roleIds } = await deputy.get('/me');
  const finish = await holdBack(deputy, 'PATCH', `/users/${deputy.id}`, { roleIds, active: true });
  const finishLater = await holdBack(deputy, 'PATCH', `/users/${deputy.id}`, { roleIds, active: true });
  await admin.patch(`/users/${deputy.id}`, { roleIds: [] });
  assert.equal(await finish(), 403);
  await admin.patch(`/users/${deputy.id}`, { active: false });
  assert.equal(await finishLater(), 401);
});

test('an upload is held to the rights at its end', async (t) => {
  const { admin, addPerson } = await openOffice(t);
  const ann = await addPerson('Ann');
  const team = await admin.group('Team', [ann]);
  const { id: folderId } = await admin.folder('Team', { acl: [grant('group', team, 'edit')] });
  const lease = await admin.document('Lease', { folderId });
  const finishNew = await holdBack(ann, 'POST', '/documents', fileForm('a.txt', 'text', { folderId }));
  const finishVersion = await holdBack(ann, 'POST', `/documents/${lease.id}/files`, fileForm('a.txt', 'text'));
  await admin.patch(`/groups/${team.id}`, { memberIds: [] });
  assert.deepEqual([await finishNew(), await finishVersion()], [404, 404]);
});

test('an upload may outlast its access token', async (t) => {
  const { admin, nobody, setTime } = await openOffice(t, { at: '2027-03-01T09:00Z' });
  const { accessToken } = await nobody.post('/auth/signin', { email: admin.email, password: PASSWORD });
  const caller = new Person(admin.url, { token: accessToken });
  const form = fileForm('a.txt', 'text', { folderId: admin.rootFolderId });
  const finish = await holdBack(caller, 'POST', '/documents', form);
  await caller.get('/me');
  setTime('2027-03-01T09:30Z');
  assert.equal(await caller.status('GET', '/me'), 401);
  assert.equal(await finish(), 201);
});
