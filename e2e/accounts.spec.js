import { button, field, heading } from './support/controls.js';
import { expect, expectAccessible, test } from './support/fixtures.js';

const PASSWORD = 'seven paper clips in a jar';

async function submitSignIn(page, { email, password }) {
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await page.keyboard.press('Enter');
}

test.describe('on a fresh install', () => {
  test.use({ officeOptions: { empty: true }, timezoneId: 'Asia/Tokyo' });

  test('acceptance 1: the first user creates the workspace, is its Administrator and sees no documents', async ({
    page,
  }) => {
    await page.goto('/');
    await field(page, 'Workspace name').fill('Harbour Office');
    await field(page, 'Your name').fill('Ada Lind');
    await field(page, 'Email').fill(' Ada@Example.com ');
    await field(page, 'Password').fill('password1');
    await page.keyboard.press('Enter');
    await expect(page.getByText('This password is among the most common ones')).toBeVisible();
    await expect(field(page, 'Workspace name')).toHaveValue('Harbour Office');
    await expectAccessible(page);

    await field(page, 'Password').fill(PASSWORD);
    await button(page, 'Create workspace').click();
    await page.getByText('Add documents').click();
    await expect(page.getByText('No documents yet — upload the first one')).toBeVisible();

    await button(page, 'Account').click();
    await page.getByRole('menuitem', { name: 'Admin' }).click();
    await expect(page.getByText('ada@example.com · Administrator')).toBeVisible();
    await button(page, 'More actions').click();
    await page.getByRole('menuitem', { name: 'Workspace' }).click();
    await expect(field(page, 'Time zone').locator('option:checked')).toHaveText('Asia/Tokyo');
  });
});

test('a server that has its workspace says so before anything is typed', async ({ page }) => {
  await page.goto('/create-workspace');
  await expect(page.getByText('This server already has its workspace.')).toBeVisible();
  await button(page, 'I have an account').click();
  await expect(page).toHaveURL('/sign-in');
});

test('a pasted link opens after sign-in and survives a reload, with no token where scripts can read it', async ({
  page,
  office,
}) => {
  await page.goto('/admin?tab=roles');
  await submitSignIn(page, { ...office.admin, password: 'not the password' });
  await expect(page.getByText('The email or the password is wrong.')).toBeVisible();
  await expectAccessible(page);

  const reply = page.waitForResponse(/auth\/signin/);
  await submitSignIn(page, office.admin);
  await expect(page).toHaveURL('/admin?tab=roles');
  const { accessToken } = await (await reply).json();
  await page.reload();
  await expect(page.getByText('Librarian')).toBeVisible();

  const [cookie] = await page.context().cookies();
  const readable = await page.evaluate(() => JSON.stringify([localStorage, sessionStorage, document.cookie]));
  expect(readable).not.toContain(accessToken);
  expect(readable).not.toContain(cookie.value);

  await button(page, 'Back').click();
  await expect(page).toHaveURL('/');
});

test('the way back through sign-in keeps a search exactly as it was', async ({ page, office }) => {
  await page.goto(`/search?q=${encodeURIComponent('R&D 50%25 or 5%')}`);
  await submitSignIn(page, office.admin);
  await expect(page.getByRole('searchbox')).toHaveValue('R&D 50%25 or 5%');
});

test('an invite link lets one colleague in, with the roles and groups chosen', async ({ page, office, signIn }) => {
  await office.admin.group('Finance', []);
  await signIn(office.admin, '/admin');
  await button(page, 'Invite').click();
  await field(page, 'Email').fill('bo@example.com');
  for (const [picker, choice] of [
    ['Roles', 'Manager'],
    ['Groups', 'Finance'],
  ]) {
    await button(page, picker).click();
    await page.getByRole('checkbox', { name: choice }).click();
    await button(page, 'Done').click();
  }
  await expectAccessible(page);
  await button(page, 'Create link').click();
  const link = await field(page, 'Link').inputValue();
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await button(page, 'Copy link').click();
  await expect(button(page, 'Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(link);
  await expectAccessible(page);

  await page.goto(link);
  await button(page, 'Sign out and continue').click();
  await expect(page.getByText('You are invited to Test office as bo@example.com.')).toBeVisible();
  await field(page, 'Your name').fill('Bo Chen');
  await field(page, 'Password').fill(PASSWORD);
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL('/');
  const [bo] = await office.admin.all('/users', { q: 'Bo Chen' });
  expect(bo.groupIds).toHaveLength(1);

  await page.goto('/settings');
  await expect(page.getByText('Manager, Member')).toBeVisible();
  await page.goto('/admin');
  await expect(page.getByText('Only an Administrator can open this page')).toBeVisible();

  await page.goto(link);
  await button(page, 'Sign out and continue').click();
  await expect(page.getByText('This link has been used or has expired')).toBeVisible();
});

test('a reset link sets a new password', async ({ page, office, signIn }) => {
  const bo = await office.addPerson('Bo Chen');
  await signIn(office.admin, `/admin/users/${bo.id}`);
  await button(page, 'More actions').click();
  await page.getByRole('menuitem', { name: 'Password reset link' }).click();
  await page.goto(await field(page, 'Link').inputValue());
  await button(page, 'Sign out and continue').click();
  await field(page, 'New password').fill(PASSWORD);
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL('/');
  expect(await office.nobody.status('POST', '/auth/signin', { email: bo.email, password: PASSWORD })).toBe(200);
});

test('Settings changes the password, language and theme, and signing out leaves nothing behind', async ({
  page,
  office,
  signIn,
}) => {
  await signIn(office.admin, '/settings');
  await button(page, 'Change password').click();
  await field(page, 'Current password').fill('a wrong guess');
  await field(page, 'New password').fill(PASSWORD);
  await page.keyboard.press('Enter');
  await expect(page.getByText('The current password is wrong.')).toBeVisible();
  await field(page, 'Current password').fill(office.admin.password);
  await page.keyboard.press('Enter');
  await expect(page.getByText('Password changed')).toBeVisible();

  await field(page, 'Theme').selectOption('Dark');
  await field(page, 'Language').selectOption('Русский');
  await page.reload();
  await expect(heading(page, 'Настройки')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'ru');
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
  await expectAccessible(page);

  const storage = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(storage).toContain('/roles');
  await button(page, 'Выйти').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Выйти' }).click();
  await expect(page).toHaveURL('/sign-in');
  await expect.poll(() => page.context().cookies()).toEqual([]);
  expect(await storage()).not.toMatch(/admin@example|\/roles/);
});

test('a deactivated user is returned to Sign-in', async ({ page, office, signIn }) => {
  const bo = await office.addPerson('Bo Chen');
  await signIn(bo, '/settings');
  await expect(page.getByText('Member', { exact: true })).toBeVisible();
  await office.admin.patch(`/users/${bo.id}`, { active: false });
  await page.reload();
  await expect(page.getByText('Your session has ended')).toBeVisible();
  await expect(page).toHaveURL('/sign-in?next=%2Fsettings');
});

test('signing out while the server is away ends the session at the next start', async ({ page, office, signIn }) => {
  await signIn(office.admin, '/settings');
  await expect(page.getByText('Administrator').first()).toBeVisible();
  await page.route('**/auth/signout', (route) => route.abort());
  await button(page, 'Sign out').last().click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page).toHaveURL('/sign-in');
  expect(await page.context().cookies()).toHaveLength(1);

  await page.unroute('**/auth/signout');
  await page.goto('/');
  await expect(page).toHaveURL('/sign-in');
  await expect.poll(() => page.context().cookies()).toEqual([]);
});

test('what was typed comes back after the session ends under a form', async ({ page, office, signIn }) => {
  await signIn(office.admin, '/admin/groups/new');
  await field(page, 'Name').fill('Finance');
  await page.context().clearCookies();
  await page.route('**/api/v1/groups', (route) => route.fulfill({ status: 401, json: { code: 'not_signed_in' } }));
  await page.keyboard.press('Enter');
  await expect(page.getByText('Your session has ended').first()).toBeVisible();

  await page.unroute('**/api/v1/groups');
  await submitSignIn(page, office.admin);
  await expect(field(page, 'Name')).toHaveValue('Finance');
  await field(page, 'Name').press('Enter');
  await expect.poll(() => office.admin.all('/groups')).toMatchObject([{ name: 'Finance' }]);
});
