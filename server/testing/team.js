import { openOffice } from './office.js';

export const principalOf = (principalType, { id }) => ({ principalType, principalId: id });

/** An office with a group, its lead, two members, someone outside it, and a project that the lead manages. */
export async function openTeamOffice(t, options) {
  const office = await openOffice(t, { at: '2027-03-01T09:00Z', ...options });
  const lead = await office.addPerson('Lead', 'manager');
  const [ann, bob, outsider] = [
    await office.addPerson('Ann'),
    await office.addPerson('Bob'),
    await office.addPerson('Outsider'),
  ];
  const group = await office.admin.group('Buyers', [lead, ann, bob], lead);
  const project = await lead.post('/projects', { name: 'Tender', groupId: group.id, managerIds: [lead.id] });

  const taskBody = (assignee, fields) => ({
    projectId: project.id,
    title: 'Task',
    assigneeType: assignee.token ? 'user' : 'group',
    assigneeId: assignee.id,
    dueAt: '2027-03-10T09:00:00.000Z',
    ...fields,
  });
  const assign = (assignee, fields, by = lead) => by.post('/tasks', taskBody(assignee, fields));
  return { ...office, lead, ann, bob, outsider, group, project, taskBody, assign };
}

export const setStatus = (person, task, status) => person.patch(`/tasks/${task.id}`, { status });
