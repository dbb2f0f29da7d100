import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openTeamOffice } from '../../testing/team.js';

const delegate = (giver, project, { id }, fields) =>
  giver.send('POST', '/delegations', { projectId: project.id, toUserId: id, perms: ['tasks.assign'], ...fields });

test('a manager makes projects only for their own groups, and edits only those that they manage', async (t) => {
  const { admin, lead, ann, outsider, group, project, addPerson } = await openTeamOffice(t);
  const other = await admin.group('Auditors', [outsider]);
  const colleague = await addPerson('Colleague', 'manager');
  await admin.patch(`/users/${colleague.id}`, { groupIds: [group.id] });
  const path = `/projects/${project.id}`;

  assert.equal(await ann.status('POST', '/projects', { name: 'Mine', groupId: group.id }), 403);
  assert.equal(await lead.refusal('POST', '/projects', { name: 'Theirs', groupId: other.id }), 'not_own_group');
  assert.equal(await lead.refusal('PATCH', path, { groupId: other.id }), 'not_own_group');
  assert.equal(await colleague.status('PATCH', path, { managerIds: [colleague.id] }), 403);
  assert.equal(await outsider.status('GET', path), 404);
  assert.equal(await lead.status('PATCH', path, { managerIds: [] }), 400);
  const handedOver = await lead.patch(path, { name: 'Bids', managerIds: [colleague.id, ann.id] });
  assert.deepEqual(
    [handedOver.name, handedOver.managerNames, handedOver.can.edit],
    ['Bids', ['Colleague', 'Ann'], false],
  );
});

test('a delegate assigns until the delegation is taken back or expires, and cannot pass it on', async (t) => {
  const { lead, ann, bob, outsider, project, taskBody, setTime } = await openTeamOffice(t);
  const tryToAssign = (person) => person.status('POST', '/tasks', taskBody(bob));
  assert.deepEqual([await tryToAssign(ann), await tryToAssign(outsider)], [403, 404]);

  const given = (await delegate(lead, project, outsider)).body;
  await delegate(lead, project, ann, { expiresAt: '2027-03-02T09:00Z' });
  assert.deepEqual([await tryToAssign(ann), await tryToAssign(outsider)], [201, 201]);
  assert.equal((await delegate(ann, project, bob)).status, 403);
  assert.equal(await ann.status('DELETE', `/delegations/${given.id}`), 403);

  await lead.delete(`/delegations/${given.id}`);
  setTime('2027-03-02T09:00Z');
  assert.deepEqual([await tryToAssign(ann), await tryToAssign(outsider)], [403, 404]);
  assert.deepEqual(await lead.all('/delegations', { projectId: project.id }), []);
});

test('a delegation gives nothing but assigning, to someone else, from now on', async (t) => {
  const { lead, ann, project } = await openTeamOffice(t);
  assert.equal((await delegate(lead, project, ann, { perms: ['admin'] })).status, 400);
  assert.equal((await delegate(lead, project, lead)).body.code, 'delegation_to_self');
  assert.equal((await delegate(lead, project, ann, { expiresAt: '2027-03-01T08:00Z' })).body.code, 'expiry_passed');
});

test('a delegation ends for good when its giver loses the right', async (t) => {
  const { admin, lead, ann, bob, outsider, group, project, taskBody, addPerson } = await openTeamOffice(t);
  const role = await admin.post('/roles', { name: 'Dispatcher', perms: ['tasks.assign'] });
  await admin.patch(`/users/${bob.id}`, { roleIds: [role.id] });
  await admin.patch(`/projects/${project.id}`, { managerIds: [outsider.id] });

  for (const [giver, path, loss, recovery] of [
    [bob, `/users/${bob.id}`, { roleIds: [] }, { roleIds: [role.id] }],
    [bob, `/roles/${role.id}`, { perms: [] }, { perms: ['tasks.assign'] }],
    [bob, `/groups/${group.id}`, { memberIds: [ann.id] }, { memberIds: [lead.id, ann.id, bob.id] }],
    [outsider, `/projects/${project.id}`, { managerIds: [lead.id] }, { managerIds: [outsider.id] }],
    [lead, `/users/${lead.id}`, { active: false }, { active: true }],
  ]) {
    await delegate(giver, project, ann);
    assert.equal(await ann.status('POST', '/tasks', taskBody(ann)), 201, path);
    for (const change of [loss, recovery]) {
      await admin.patch(path, change);
      assert.equal(await ann.status('POST', '/tasks', taskBody(ann)), 403, path);
    }
  }

  const deputy = await addPerson('Deputy', 'manager');
  await admin.patch(`/users/${deputy.id}`, { groupIds: [group.id] });
  for (const [giver, path] of [
    [bob, `/roles/${role.id}`],
    [outsider, `/users/${outsider.id}`],
    [deputy, `/groups/${group.id}`],
  ]) {
    assert.equal((await delegate(giver, project, ann)).status, 201, path);
    await admin.delete(path);
    assert.deepEqual(await admin.all('/delegations'), [], path);
  }
});
