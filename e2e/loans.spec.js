import { mock } from 'node:test';
import { DAY, dayOf, shiftDay } from '../domain/calendar.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { signInAs } from './support/sign-in.js';

const visible = (page, text) =>
  page
    .getByText(text, { exact: typeof text === 'string' })
    .filter({ visible: true })
    .first();
const today = () => dayOf(Date.now(), 'UTC');

test('acceptance 8: a document is requested, approved, returned and counted', async ({
  page,
  browser,
  office,
  signIn,
}) => {
  const [member, librarian] = [await office.addPerson('Mina'), await office.addPerson('Lena', 'librarian')];
  const deed = await office.admin.document('Title deed', { lendable: true });
  await signIn(member, `/documents/${deed.id}`);
  await visible(page, 'Borrow').click();
  await page.getByLabel('Days').fill('31');
  await page.getByLabel('Days').press('Enter');
  await expect(visible(page, 'Must be 30 or less.')).toBeVisible();
  await page.getByLabel('Days').fill('7');
  await page.getByRole('button', { name: 'Send request' }).click();
  await expect(visible(page, 'No. 1 in the queue')).toBeVisible();
  await expectAccessible(page);

  const desk = await browser.newPage();
  await signInAs(desk, office.url, librarian, '/');
  await desk.getByRole('button', { name: 'Approve', exact: true }).click();
  await expect(visible(desk, /^Nothing is waiting for you/)).toBeVisible();
  await desk.getByRole('tab', { name: 'Loans' }).click();
  await expect(visible(desk, 'No requests are waiting')).toBeVisible();

  const due = new Date(shiftDay(today(), 7)).toLocaleDateString('en-US', { dateStyle: 'medium', timeZone: 'UTC' });
  await page.reload();
  await expect(visible(page, `Due ${due}`)).toBeVisible();
  await visible(page, 'Open the document').click();
  await expect(page).toHaveURL(new RegExp(deed.id));
  await expect(visible(page, 'On loan')).toBeVisible();

  await visible(desk, 'Lent or reserved').click();
  await desk.getByRole('button', { name: 'Mark returned' }).click();
  await desk.getByRole('button', { name: 'Mark returned' }).last().click();
  await expect(visible(desk, 'Nothing is lent or reserved')).toBeVisible();
  await desk.getByRole('tab', { name: 'History' }).click();
  await expect(visible(desk, 'Borrowed: 1 · Returned: 1')).toBeVisible();
  await desk.close();

  await page.reload();
  await expect(visible(page, 'Available')).toBeVisible();
});

test('acceptance 9: the nightly job marks a loan overdue and tells the borrower', async ({ page, office, signIn }) => {
  const member = await office.addPerson('Mina');
  const deed = await office.admin.document('Title deed', { lendable: true });
  const { id } = await member.post('/loans', { documentId: deed.id, startDate: today(), days: 2 });
  await office.admin.post(`/loans/${id}/approve`);
  const realNow = Date.now;
  mock.method(Date, 'now', () => realNow() + 3 * DAY);
  await office.runJobs();
  mock.reset();

  await signIn(member, '/loans');
  await expect(visible(page, 'Overdue')).toBeVisible();
  await page
    .getByLabel(/^Notifications/)
    .filter({ visible: true })
    .click();
  await expectAccessible(page);
  await visible(page, /^Overdue: it was due on/).click();
  await expect(page).toHaveURL(new RegExp(`/loans/${id}`));
  await expect.poll(async () => (await member.get('/notifications/unread')).count).toBe(2);
});

test('a document stops being lendable only after a question', async ({ page, office, signIn }) => {
  const deed = await office.admin.document('Title deed', { lendable: true });
  await signIn(office.admin, `/documents/${deed.id}`);
  await page.getByRole('switch', { name: 'Lendable' }).click();
  await expect(visible(page, 'Any requests that wait for it are rejected.')).toBeVisible();
  await page.getByRole('button', { name: 'Stop lending' }).click();
  await expect(page.getByRole('switch', { name: 'Lendable' })).not.toBeChecked();
});

test('a request is rejected with a reason, and a reservation is withdrawn', async ({ page, office, signIn }) => {
  const [member, librarian] = [await office.addPerson('Mina'), await office.addPerson('Lena', 'librarian')];
  const deed = await office.admin.document('Title deed', { lendable: true });
  const term = { documentId: deed.id, startDate: shiftDay(today(), 3), days: 2 };
  const [request, own] = [await member.post('/loans', term), await librarian.post('/loans', term)];
  await office.admin.post(`/loans/${own.id}/approve`);

  await signIn(librarian, `/loans/${request.id}`);
  await page.getByRole('button', { name: 'Reject' }).click();
  await page.getByLabel('Reason').fill('Needed for the audit');
  await page.getByLabel('Reason').press('Enter');
  await expect(visible(page, 'Rejected')).toBeVisible();
  expect((await member.get(`/loans/${request.id}`)).note).toBe('Needed for the audit');

  await page.goto(`/loans/${own.id}`);
  await page.getByRole('button', { name: 'Withdraw' }).click();
  await page.getByRole('button', { name: 'Withdraw' }).last().click();
  await expect(visible(page, 'Withdrawn')).toBeVisible();
});
