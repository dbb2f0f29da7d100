const HOUR = 3_600_000;

/** A group with a lead, two members and a project, and ways to give them tasks. */
export async function addTeam(office) {
  const lead = await office.addPerson('Lena Lead', 'manager');
  const [ann, bob] = [await office.addPerson('Ann Able'), await office.addPerson('Bob Baker')];
  const group = await office.admin.group('Buyers', [lead, ann, bob], lead);
  const project = await lead.post('/projects', { name: 'Renewals', groupId: group.id, managerIds: [lead.id] });

  const assign = (title, assignee, hoursToDue) =>
    lead.post('/tasks', {
      projectId: project.id,
      title,
      assigneeType: assignee === group ? 'group' : 'user',
      assigneeId: assignee.id,
      dueAt: new Date(Date.now() + hoursToDue * HOUR).toISOString(),
    });

  async function complete(title, person, { late = false } = {}) {
    const task = await assign(title, person, late ? -1 : 24);
    return person.patch(`/tasks/${task.id}`, { status: 'done' });
  }
  return { lead, ann, bob, group, project, assign, complete };
}
