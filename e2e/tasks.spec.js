import { DAY, MINUTE } from '../domain/calendar.js';
import { button, dialog } from './support/controls.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { addTeam } from './support/team.js';

const main = (page) => page.getByRole('main');

async function pick(page, field, choice) {
  await button(page, new RegExp(`^${field}`)).click();
  await button(dialog(page), new RegExp(choice)).click();
}

const stepTitles = (page) => main(page).getByText(/^\d\. /);

test('a manager creates a task, and its assignee works on it', async ({ page, office, signIn }) => {
  const { lead, ann } = await addTeam(office);
  await lead.document('Price list');
  await signIn(lead, '/tasks');
  await button(page, 'New task').click();
  await button(page, 'Create task').click();
  await expect(page.getByText('This is required.')).toHaveCount(3);
  await expectAccessible(page);

  await page.getByLabel('Title').fill('Compare offers');
  await pick(page, 'Person', 'Ann Able');
  await page.getByLabel('Due', { exact: true }).fill('2099-03-01T09:00');
  await page.getByLabel('Priority').selectOption({ label: 'High' });
  await page.getByLabel('Title').press('Enter');
  await expect(page.getByRole('heading', { name: 'Compare offers' })).toBeVisible();
  await expectAccessible(page);

  await signIn(ann, '/tasks?mine=true');
  await button(page, /Compare offers/).click();
  await page.getByLabel('Add a comment').fill('Two are in');
  await page.keyboard.press('Control+Enter');
  await expect(page.getByLabel('Add a comment')).toHaveValue('');
  await expect(page.getByText('Two are in')).toBeVisible();

  await button(page, 'Attach').click();
  await button(dialog(page), /^Documents/).click();
  await dialog(page).getByRole('searchbox').fill('price');
  await page.getByRole('checkbox', { name: /Price list/ }).click();
  await button(dialog(page), 'Done').click();
  await button(page, 'Save').click();
  await expect(button(main(page), /Price list/)).toBeVisible();
  await button(page, 'Mark done').click();
  await expect(button(page, 'Reopen')).toBeVisible();
  await page.goBack();
  await expect(page.getByText('No tasks match these filters')).toBeVisible();
});

test('acceptance 5: completing Draft creates Review, due a day later', async ({ page, office, signIn }) => {
  const { lead, bob } = await addTeam(office);
  await signIn(lead, '/processes');
  await button(page, 'New process').click();
  await page.getByLabel('Name').fill('Memo');
  for (const [name, person, days] of [
    ['Draft', 'Ann Able', '2'],
    ['Review', 'Bob Baker', '1'],
  ]) {
    await button(page, 'Add step').click();
    await page.getByLabel('Step name').fill(name);
    await page.getByLabel('Assign to').selectOption({ label: 'A person' });
    await pick(page, 'Person', person);
    await page.getByLabel('Days allowed').fill(days);
    await button(page, 'Done').click();
  }
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(page.getByText('Draft → Review')).toBeVisible();

  await page.goto('/tasks/new');
  await page.getByLabel('Title').fill('Travel policy');
  await page.getByLabel('Process').selectOption({ label: 'Memo' });
  await button(page, 'Create task').click();
  await button(page, 'Mark done').click();
  await button(page, /2\. Review/).click();
  await expect(main(page).getByText('Bob Baker')).toBeVisible();

  const [review] = await bob.all('/tasks', { mine: true });
  await expect(page).toHaveURL(`/tasks/${review.id}`);
  expect(Math.abs(Date.parse(review.dueAt) - Date.now() - DAY)).toBeLessThan(MINUTE);
});

test('steps are reordered by dragging and from their menu', async ({ page, office, signIn }) => {
  const { lead, group } = await addTeam(office);
  const defaultAssignee = { principalType: 'group', principalId: group.id };
  const steps = ['Draft', 'Review', 'Sign'].map((name) => ({ name, defaultAssignee, durationDays: 1 }));
  const { id } = await lead.post('/processes', { name: 'Memo', steps });
  await signIn(lead, `/processes/${id}`);

  const handles = page.getByTestId('drag-handle');
  await handles.first().dragTo(handles.last());
  await expect(stepTitles(page)).toHaveText(['1. Review', '2. Sign', '3. Draft']);
  await button(page, 'More actions').last().click();
  await page.getByRole('menuitem', { name: 'Move up' }).click();
  await button(page, 'Save').click();
  await expect(page.getByText('Review → Draft → Sign')).toBeVisible();
});

test('acceptance 6: a member may reassign only while a delegation lasts', async ({ page, office, signIn }) => {
  const { lead, ann, assign } = await addTeam(office);
  const path = `/tasks/${(await assign('Call the supplier', ann, 48)).id}`;
  await signIn(ann, path);
  await expect(button(page, 'Mark done')).toBeVisible();
  await expect(button(page, 'Reassign')).toHaveCount(0);

  await signIn(lead, path);
  await button(page, 'Delegate').click();
  await pick(page, 'Person', 'Ann Able');
  await button(dialog(page), 'Delegate').click();
  await expect(page.getByText('From Lena Lead')).toBeVisible();

  await signIn(ann, path);
  await button(page, 'Reassign').click();
  await pick(page, 'Person', 'Bob Baker');
  await button(page, 'Save').click();
  await expect(page.getByText('Assigned to Bob Baker')).toBeVisible();

  await signIn(lead, path);
  await button(page, 'Take back').click();
  await button(dialog(page), 'Take back').click();
  await expect(page.getByText('Delegation ended')).toBeVisible();
  expect(await ann.status('PATCH', path, { assigneeId: ann.id })).toBe(403);
});

test("acceptance 12: offline, the list stays and New task says You're offline", async ({ page, office, signIn }) => {
  const { lead, ann, assign } = await addTeam(office);
  await assign('Call the supplier', ann, 48);
  await signIn(lead, '/tasks');
  await expect(page.getByText('Call the supplier')).toBeVisible();
  await expect(button(page, 'New task')).toBeVisible();

  await page.context().setOffline(true);
  await expect(page.getByText(/^Offline/)).toBeVisible();
  await button(page, 'New task').click();
  await expect(page.getByText("You're offline")).toBeVisible();
  await expect(page).toHaveURL('/tasks');
  await expect(page.getByText('Call the supplier')).toBeVisible();
});

test("Home's tile opens a filtered list, whose filters outlive the board and a reload", async ({
  page,
  office,
  signIn,
}) => {
  const { ann, bob, assign } = await addTeam(office);
  await assign('Late report', ann, -48);
  await assign('Future report', ann, 48);
  await assign("Bob's report", bob, -48);
  await signIn(ann, '/');
  await expect(page.getByText('Future report')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Overdue tasks: 1').click();
  await expect(button(main(page), /report/)).toHaveText([/Late report/]);
  await page.getByRole('tab', { name: 'Board' }).click();
  await button(page, 'Mine').click();
  await expect(page).not.toHaveURL(/mine/);
  await page.reload();
  await expect(button(page.getByRole('region', { name: 'To do' }), /report/)).toHaveText([
    /Late report/,
    /Bob's report/,
  ]);
  await expectAccessible(page);
});

test('a manager with no project is led to make one, and then sets a due time in one tap', async ({
  page,
  office,
  signIn,
}) => {
  const manager = await office.addPerson('Maya', 'manager');
  await office.admin.group('Design', [manager]);
  await signIn(manager, '/tasks');
  await button(page, 'New project').click();
  await page.getByLabel('Name').fill('Refit');
  await page.keyboard.press('Enter');
  await button(page, 'New task').click();
  await page.getByLabel('Title').fill('Measure');
  await pick(page, 'Person', 'Maya');
  await button(page, 'Tomorrow').click();
  await button(page, 'Create task').click();

  await expect(page.getByRole('heading', { name: 'Measure' })).toBeVisible();
  const tomorrow = new Date(Date.now() + DAY).toISOString().slice(0, 10);
  expect(await manager.all('/tasks')).toMatchObject([{ dueAt: `${tomorrow}T17:00:00.000Z` }]);
});

test('a manager creates and renames a project', async ({ page, office, signIn }) => {
  const { lead } = await addTeam(office);
  await signIn(lead, '/tasks');
  await button(page, 'More actions').click();
  await page.getByRole('menuitem', { name: 'Projects' }).click();
  await button(page, 'New project').click();
  await page.getByLabel('Name').fill('Office move');
  await expectAccessible(page);
  await page.getByLabel('Name').press('Enter');

  await button(page, /Office move.*Buyers · Lena Lead/).click();
  await button(page, 'Edit project').click();
  await page.getByLabel('Name').fill('Relocation');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Relocation' })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'See its report').click();
  await expect(button(page, 'Scope: Relocation')).toBeVisible();
});
