// What every form does, shown on the group form.
import { button, field } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

test('errors stand beside their fields, and what was typed stays', async ({ page, office, signIn }) => {
  await office.admin.group('Finance', []);
  await signIn(office.admin, '/admin/groups/new');
  const name = field(page, 'Name');
  for (const [typed, complaint] of [
    ['  ', 'This is required.'],
    ['x'.repeat(201), 'Too long: the limit is 200.'],
    ['finance', 'This name is already in use.'],
  ]) {
    await name.fill(typed);
    await name.press('Enter');
    await expect(page.getByRole('alert')).toHaveText(complaint);
    await expect(name).toHaveValue(typed);
    await expect(name).toHaveAttribute('aria-invalid', 'true');
  }
});

test("an edit keeps a colleague's change to another field, and asks before replacing one to the same", async ({
  page,
  office,
  signIn,
}) => {
  const { id } = await office.admin.group('Finance', []);
  await signIn(office.admin, `/admin/groups/${id}`);
  await field(page, 'Name').fill('Mine');
  await office.admin.patch(`/groups/${id}`, { name: 'Theirs', memberIds: [office.admin.id] });

  await button(page, 'Save').click();
  await expect(page.getByText('Changed while you were editing: Name.')).toBeVisible();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Name')).toHaveValue('Mine');
  expect((await office.admin.get(`/groups/${id}`)).name).toBe('Theirs');

  await button(page, 'Save').click();
  await button(page, 'Save mine anyway').click();
  await expect(page).toHaveURL('/admin?tab=groups');
  expect(await office.admin.get(`/groups/${id}`)).toMatchObject({ name: 'Mine', memberIds: [office.admin.id] });
});

test('a save whose reply was lost can be retried, and makes one record', async ({ page, office, signIn }) => {
  await signIn(office.admin, '/admin/groups/new');
  await field(page, 'Name').fill('Finance');
  const loseReply = (route) => route.fetch().then(() => route.abort());
  await page.route('**/api/v1/groups', loseReply, { times: 1 });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText("You're offline");

  await expect(page.getByRole('status')).toHaveCount(0);
  await button(page, 'Retry').click();
  await expect(page).toHaveURL('/admin?tab=groups');
  expect(await office.admin.all('/groups')).toHaveLength(1);
});

for (const [way, leave] of Object.entries({
  "the app's Back": (page) => button(page, 'Back').click(),
  "the browser's Back": (page) => page.evaluate(() => history.back()),
})) {
  test(`${way} asks before dropping what was typed`, async ({ page, office, signIn }) => {
    await signIn(office.admin, '/admin?tab=groups');
    await button(page, 'New group').click();
    await field(page, 'Name').fill('Half a thought');
    await leave(page);
    await button(page, 'Keep editing').click();
    await expect(field(page, 'Name')).toHaveValue('Half a thought');
    await expect(page).toHaveURL('/admin/groups/new');

    await leave(page);
    await button(page, 'Discard').click();
    await expect(page.getByText('No groups yet')).toBeVisible();
    await expect(page).toHaveURL('/admin?tab=groups');
  });
}
