import { button, field } from './support/controls.js';
import { expect, expectAccessible, test } from './support/fixtures.js';

test('an Administrator makes a group and a role, gives it to someone, and deletes them', async ({
  page,
  office,
  signIn,
}) => {
  const bo = await office.addPerson('Bo Chen');
  await office.addPerson('Cy Young');
  await signIn(office.admin, '/admin?tab=groups');
  await button(page, 'New group').click();
  await field(page, 'Name').fill('Finance');
  await button(page, 'Members').click();
  await page.getByRole('searchbox', { name: 'Search', exact: true }).fill('chen');
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await page.getByRole('checkbox', { name: 'Bo Chen' }).click();
  await expectAccessible(page);
  await button(page, 'Done').click();
  await button(page, 'Save').click();
  await expect(page.getByText('1 member')).toBeVisible();

  await page.getByRole('tab', { name: 'Roles' }).click();
  await button(page, 'New role').click();
  await field(page, 'Name').fill('Auditor');
  await page.getByRole('switch', { name: 'See all reports' }).press('Space');
  await expectAccessible(page);
  await button(page, 'Save').click();

  await page.getByRole('tab', { name: 'Users' }).click();
  await page.getByRole('button', { name: 'Bo Chen' }).click();
  await expect(button(page, 'Remove Finance')).toBeVisible();
  await button(page, 'Roles').click();
  await page.getByRole('checkbox', { name: 'Auditor' }).click();
  await button(page, 'Done').click();
  await button(page, 'Save').click();
  await expect(page.getByText('bo.chen@example.com · Auditor')).toBeVisible();
  expect((await bo.get('/me')).perms).toEqual(['reports.view']);
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Bo Chen' }).click();
  await field(page, 'Name').fill('Typed, and then deleted anyway');
  await button(page, 'More actions').click();
  await page.getByRole('menuitem', { name: 'Delete user' }).click();
  await button(page, 'Delete').click();
  await expect(page.getByRole('button', { name: 'Cy Young' })).toBeVisible();
  await expect(page.getByText('Bo Chen')).toHaveCount(0);
});

test('the last Administrator cannot deactivate themselves', async ({ page, office, signIn }) => {
  await signIn(office.admin, `/admin/users/${office.admin.id}`);
  await page.getByRole('switch', { name: 'Active' }).click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('at least one active Administrator');
});

test('an invite can be renewed and withdrawn', async ({ page, office, signIn }) => {
  const { token } = await office.admin.post('/invites', { email: 'bo@example.com' });
  await signIn(office.admin, '/admin?tab=invites');
  await expect(page.getByText('bo@example.com')).toBeVisible();
  const rowMenu = button(page, 'More actions').last();
  await rowMenu.click();
  await page.getByRole('menuitem', { name: 'New link' }).click();
  await button(page, 'Create link').click();
  await expect(field(page, 'Link')).toHaveValue(/\/invite\?token=/);
  expect(await office.nobody.refusal('POST', '/invites/preview', { token })).toBe('link_expired');

  await page.keyboard.press('Escape');
  await rowMenu.click();
  await page.getByRole('menuitem', { name: 'Withdraw' }).click();
  await button(page, 'Withdraw').click();
  await expect(page.getByText('No invites waiting')).toBeVisible();
});
