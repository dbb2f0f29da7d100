import { grant } from '../server/testing/person.js';
import { button, dialog, field, heading } from './support/controls.js';
import { openList } from './support/files.js';
import { expect, expectAccessible, test } from './support/fixtures.js';

const choose = (page, name) => page.getByRole('menuitem', { name }).click();

test('folders are made, entered and left by Back, the path and a reload', async ({ page, office, signIn }) => {
  await signIn(office.admin, '/documents');
  for (const name of ['Contracts', 'Suppliers']) {
    await button(page, 'New folder').click();
    await field(page, 'Name').fill(name);
    await page.keyboard.press('Enter');
    await button(page, name).last().click();
    await expect(heading(page, name)).toBeVisible();
  }
  await page.goBack();
  await expect(heading(page, 'Contracts')).toBeVisible();
  await page.reload();
  await expect(heading(page, 'Contracts')).toBeVisible();
  await expectAccessible(page);
  await button(page.getByRole('navigation', { name: 'Folder path' }), 'All documents').click();
  await expect(heading(page, 'All documents')).toBeVisible();
});

test('the permissions editor shows what is inherited, and a change holds at once', async ({ page, office, signIn }) => {
  const [ann, ben] = [await office.addPerson('Ann'), await office.addPerson('Ben')];
  await office.admin.group('Finance', [ann]);
  const { id } = await office.admin.folder('Payroll');
  await signIn(office.admin, `/folders/${id}/permissions`);
  await expect(page.getByText('Inherited from All documents')).toBeVisible();

  await page.getByRole('switch', { name: 'Inherit from the folder above' }).click();
  await button(page, 'Remove Everyone (Member)').click();
  await button(page, 'Add a group').click();
  await button(page, 'Finance').click();
  await button(page, 'Level of Finance: Can view').click();
  await choose(page, 'Can edit');
  await expectAccessible(page);
  await button(page, 'Save').click();

  await expect(heading(page, 'Payroll')).toBeVisible();
  expect((await ann.get(`/folders/${id}`)).can).toEqual({ view: true, edit: true, manage: false });
  expect(await ben.status('GET', `/folders/${id}`)).toBe(404);
});

test('a document shared out of a closed folder is listed without naming the folder', async ({
  page,
  office,
  signIn,
}) => {
  const ann = await office.addPerson('Ann');
  const folder = await office.admin.folder('Layoffs', { acl: [] });
  await office.admin.document('Your contract', { folderId: folder.id, acl: [grant('user', ann)], lendable: true });
  await signIn(ann, '/documents');
  await button(page, 'Shared with me').click();
  await page.getByText('Your contract').click();
  await expect(button(page, 'Borrow')).toBeEnabled();
  await expect(button(page, 'Edit')).toBeHidden();
  expect(await page.content()).not.toContain('Layoffs');
});

test('a paper document is added, edited, renamed and moved', async ({ page, office, signIn }) => {
  const safe = await office.admin.folder('Safe', { acl: [] });
  await signIn(office.admin, '/documents');
  await button(page, 'Folder actions').click();
  await choose(page, 'Add a paper document');
  await field(page, 'Title').fill('Deed');
  await page.keyboard.press('Enter');
  await button(page, 'Edit').click();
  await field(page, 'Tags').fill('land; Original, original');
  await page.keyboard.press('Enter');
  await expect(button(page, 'land')).toBeVisible();

  await button(page, 'More actions').click();
  await choose(page, 'Rename');
  await field(page, 'Title').fill('Land deed');
  await page.keyboard.press('Enter');
  await expect(heading(page, 'Land deed').first()).toBeVisible();
  await button(page, 'More actions').click();
  await choose(page, 'Move');
  await button(dialog(page), 'Safe').click();
  await expect(page.getByText('There it will be seen by: Administrators only.')).toBeVisible();
  await button(dialog(page), 'Move').click();

  await expect
    .poll(() => office.admin.all('/documents', { folderId: safe.id }))
    .toMatchObject([{ title: 'Land deed', tags: ['land', 'Original'], version: 0, lendable: true }]);
});

test('a Librarian who may not add to the top folder enters an original in another', async ({
  page,
  office,
  signIn,
}) => {
  const librarian = await office.addPerson('Lena', 'librarian');
  const archive = await office.admin.folder('Archive', { acl: [grant('user', librarian, 'edit')] });
  await office.admin.patch(`/folders/${archive.parentId}`, { acl: [grant('user', librarian)] });
  await signIn(librarian, '/loans?tab=catalogue');
  await button(page, 'Add paper original').click();
  await field(page, 'Title').fill('Deed');
  await page.keyboard.press('Enter');
  await expect(page.getByText('You are not allowed to do this.')).toBeVisible();

  await button(page, 'Folder: All documents').click();
  await button(dialog(page), 'Archive').click();
  await button(page, 'Create').click();
  await expect(button(page.getByRole('navigation', { name: 'Folder path' }), 'Archive')).toBeVisible();
});

test("a folder's search words survive a reload", async ({ page, office, signIn }) => {
  await office.admin.document('Lease');
  await signIn(office.admin, '/documents');
  await page.getByRole('searchbox').fill('50% lease');
  await expect(page).toHaveURL(/q=50/);
  await page.reload();
  await expect(page.getByRole('searchbox')).toHaveValue('50% lease');
});

test('a deleted document waits in the bin and comes back', async ({ page, office, signIn }) => {
  const { id } = await office.admin.document('Old lease');
  await signIn(office.admin, `/documents/${id}`);
  await button(page, 'More actions').click();
  await choose(page, 'Delete');
  await button(page, 'Move to bin').click();
  await expect(page.getByText('No documents yet — upload the first one')).toBeVisible();

  await openList(page, 'Bin');
  await button(page, 'Restore').click();
  await expect(page.getByText('The bin is empty')).toBeVisible();
  expect((await office.admin.get(`/documents/${id}`)).deletedAt).toBeNull();
});

test('a file that could not be read says why, and can be read again', async ({ page, office, signIn }) => {
  await office.admin.upload('Torn.pdf', '%PDF-1.4\nnot a page');
  await signIn(office.admin, '/documents?view=unread');
  await page.getByRole('tab', { name: 'Could not be read' }).click();
  await page.getByText('Torn').click();
  await expect(page.getByText(/damaged.*Search still finds it by title/)).toBeVisible();
  const retried = page.waitForResponse(/retry-text/);
  await button(page, 'Read again').click();
  expect((await retried).status()).toBe(200);

  await button(page, 'Preview').click();
  await expect(page.getByText('No preview')).toBeVisible();
  await expect(button(page, 'Download')).toBeVisible();
});

test('on a wide screen the tree opens level by level beside the list', async ({ page, office, signIn }) => {
  const contracts = await office.admin.folder('Contracts');
  const suppliers = await office.admin.folder('Suppliers', { parentId: contracts.id });
  await office.admin.submit('Terms.txt', 'Net thirty days', { folderId: suppliers.id });
  await page.setViewportSize({ width: 1280, height: 800 });
  await signIn(office.admin, '/documents');
  const tree = page.getByRole('navigation', { name: 'Folders' });
  await button(tree, 'Subfolders of Contracts').click();
  await expect(button(tree, 'Suppliers')).toBeVisible();
  await expect(button(tree, 'Subfolders of Suppliers')).toHaveCount(0);
  await button(tree, 'Suppliers').click();
  await expect(button(tree, 'Suppliers')).toHaveAttribute('aria-current', 'page');
  await page.getByText('Terms', { exact: true }).click();
  await expect(page.frameLocator('iframe').getByText('Net thirty days')).toBeVisible();
});

test('attaching a document warns of a recipient who cannot open it', async ({ page, office, signIn }) => {
  const ben = await office.addPerson('Ben');
  await office.admin.document('Salary table', { acl: [] });
  const [startAt, endAt] = [1, 2].map((hours) => new Date(Date.now() + hours * 3_600_000).toISOString());
  const { id } = await office.admin.post('/meetings', {
    title: 'Pay review',
    startAt,
    endAt,
    participantIds: [ben.id],
  });
  await signIn(office.admin, `/meetings/${id}/edit`);
  await page.getByRole('button', { name: /^(Documents|Attachments)/ }).click();
  await page.getByRole('searchbox').fill('sala');
  await page.getByRole('checkbox', { name: /Salary table/ }).click();
  await button(page, 'Done').click();
  await expect(page.getByText('Ben cannot open “Salary table”.')).toBeVisible();
});
