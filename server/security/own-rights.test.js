// The sweep draws its requests at random. These are the ones that someone who wants more rights would choose.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PERMISSIONS } from '../../domain/permissions.js';
import { openOffice } from '../testing/office.js';
import { PASSWORD } from '../testing/people.js';
import { fileForm, grant } from '../testing/person.js';
import { openTeamOffice } from '../testing/team.js';

async function assertAnswers(status, person, calls) {
  for (const call of calls) assert.equal(await person.status(...call), status, JSON.stringify(call));
}

test('all permissions but `admin` together change no role, group, invite or password', async (t) => {
  const { admin, addPerson } = await openOffice(t);
  const climber = await addPerson('Climber');
  const role = await admin.post('/roles', {
    name: 'Nearly all',
    perms: PERMISSIONS.filter((name) => name !== 'admin'),
  });
  await admin.patch(`/users/${climber.id}`, { roleIds: [role.id] });
  const [led, board] = [await admin.group('Led', [climber], climber), await admin.group('Board', [admin])];
  const before = await climber.get('/me');
  const wanted = { roleIds: (await admin.get('/me')).roleIds, groupIds: [board.id], perms: ['admin'] };

  await assertAnswers(403, climber, [
    ['PATCH', `/users/${climber.id}`, wanted],
    ['POST', '/roles', { name: 'All', ...wanted }],
    ['PATCH', `/roles/${role.id}`, wanted],
    ['POST', '/groups', { name: 'Watched', memberIds: [admin.id], leadId: climber.id }],
    ['PATCH', `/groups/${led.id}`, { memberIds: [admin.id] }],
    ['PATCH', `/groups/${board.id}`, { memberIds: [climber.id] }],
    ['POST', '/invites', { email: 'double@example.com', ...wanted }],
    ['POST', `/users/${admin.id}/reset-link`],
  ]);
  await climber.patch('/me', { displayName: 'Climber', ...wanted });
  assert.deepEqual(await climber.get('/me'), before);
});

test('an invite gives what its maker chose, whatever its taker asks for', async (t) => {
  const { admin, nobody } = await openOffice(t);
  const board = await admin.group('Board', [admin]);
  const wanted = { email: 'other@example.com', roleIds: (await admin.get('/me')).roleIds, groupIds: [board.id] };
  const { token } = await admin.post('/invites', { email: 'new@example.com' });
  const { user } = await nobody.post('/invites/accept', { token, displayName: 'New', password: PASSWORD, ...wanted });
  assert.deepEqual([user.email, user.perms, user.groupIds], ['new@example.com', [], []]);
});

test('neither a member of a project nor its delegate can make their right larger or longer', async (t) => {
  const { lead, ann, group, project, addPerson } = await openTeamOffice(t);
  const delegate = await addPerson('Delegate', 'manager');
  await lead.post('/delegations', { projectId: project.id, toUserId: delegate.id, expiresAt: '2027-03-02T09:00Z' });
  for (const person of [ann, delegate]) {
    await assertAnswers(403, person, [
      ['PATCH', `/projects/${project.id}`, { managerIds: [person.id] }],
      ['POST', '/delegations', { projectId: project.id, toUserId: ann.id }],
      ['POST', '/delegations', { projectId: project.id, toUserId: delegate.id }],
      ['POST', '/projects', { name: 'Window', groupId: group.id, managerIds: [person.id] }],
    ]);
  }
});

test('a reader or an editor cannot take a document over by owning, sharing or moving it', async (t) => {
  const { admin, addPerson } = await openOffice(t);
  const [reader, editor] = [await addPerson('Reader'), await addPerson('Editor')];
  const folder = await admin.folder('Board', { acl: [grant('user', reader), grant('user', editor, 'edit')] });
  const document = await admin.document('Minutes', { folderId: folder.id });
  const [folderPath, documentPath] = [`/folders/${folder.id}`, `/documents/${document.id}`];

  for (const person of [reader, editor]) {
    const acl = [grant('user', person, 'manage')];
    const own = await person.folder('Mine', { acl });
    await person.send('PATCH', documentPath, { ownerId: person.id });
    await person.send('PATCH', folderPath, { createdBy: person.id });
    await assertAnswers(403, person, [
      ['PATCH', documentPath, { folderId: own.id }],
      ['PATCH', documentPath, { acl }],
      ['DELETE', documentPath],
      ['PATCH', folderPath, { parentId: own.id }],
      ['PATCH', folderPath, { acl }],
      ['PATCH', folderPath, { acl: null }],
    ]);
  }
  assert.deepEqual(await admin.get(documentPath), document);

  const version = fileForm('Minutes.txt', 'rewritten');
  assert.equal(await reader.status('POST', `${documentPath}/files`, version), 403);
  const { ownerId, can } = await editor.post(`${documentPath}/files`, version);
  assert.deepEqual([ownerId, can.manage], [admin.id, false]);
});

test('nothing can be moved into a folder that its mover may not add to', async (t) => {
  const { admin, addPerson } = await openOffice(t);
  const member = await addPerson('Member');
  const [folder, document] = [await member.folder('Mine'), await member.document('Mine')];
  for (const [status, acl] of [
    [403, [grant('user', member)]],
    [404, []],
  ]) {
    const { id } = await admin.folder('Board', { acl });
    await assertAnswers(status, member, [
      ['PATCH', `/documents/${document.id}`, { folderId: id }],
      ['PATCH', `/folders/${folder.id}`, { parentId: id }],
    ]);
  }
});
