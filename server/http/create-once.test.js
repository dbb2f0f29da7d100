import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fileForm, grant } from '../testing/person.js';
import { openTeamOffice } from '../testing/team.js';

const withKey = (person, path, body) => person.send('POST', path, body, { 'idempotency-key': 'once' });

test('a repeat gives the same record while its sender may see it, and nothing of it after', async (t) => {
  const { admin, lead, ann, bob, group, project, assign } = await openTeamOffice(t);
  const folder = await admin.folder('Team', { acl: [grant('group', group, 'edit')] });
  const document = await admin.document('Lease', { folderId: folder.id });
  const task = await assign(ann, {}, admin);
  const goal = { metric: 'tasks_done', target: 3, periodStart: '2027-03-01', periodEnd: '2027-03-31' };
  const CALLS = [
    ['/projects', { name: 'Move', groupId: group.id, managerIds: [bob.id] }],
    ['/delegations', { projectId: project.id, toUserId: ann.id }],
    [`/tasks/${task.id}/comments`, { body: 'Seen' }],
    ['/goals', { scopeType: 'group', scopeId: group.id, ...goal }],
    ['/folders', { parentId: lead.rootFolderId, name: 'Ours', acl: [grant('group', group)] }],
    ['/documents', { folderId: lead.rootFolderId, title: 'Ours', acl: [grant('group', group)] }],
    [`/documents/${document.id}/files`, fileForm('a.txt', 'text')],
  ];
  for (const call of CALLS) {
    const [first, repeat] = [await withKey(lead, ...call), await withKey(lead, ...call)];
    assert.deepEqual([first.status, repeat.status, repeat.body.id], [201, 201, first.body.id], call[0]);
  }

  await admin.patch(`/groups/${group.id}`, { memberIds: [ann.id, bob.id], leadId: null });
  await admin.patch(`/projects/${project.id}`, { managerIds: [bob.id] });
  for (const call of CALLS) assert.equal((await withKey(lead, ...call)).status, 404, call[0]);
});

test('whoever makes a folder that they cannot see is answered the first time only', async (t) => {
  const { ann } = await openTeamOffice(t);
  const create = () => withKey(ann, '/folders', { parentId: ann.rootFolderId, name: 'Sealed', acl: [] });
  assert.deepEqual([(await create()).body.name, (await create()).status], ['Sealed', 404]);
});
