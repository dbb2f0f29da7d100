import fs from 'node:fs/promises';
import { fileForm } from '../server/testing/person.js';
import { docx, pdf } from '../server/samples/files.js';
import { button } from './support/controls.js';
import { downloaded, openList, pickFiles, textFile } from './support/files.js';
import { expect, expectAccessible, test } from './support/fixtures.js';

const UPLOAD = /\/api\/v1\/documents$/;
const titles = async (person, query) => (await person.all('/documents', query)).map(({ title }) => title);

test('acceptance 3: a 60 MB PDF is refused with a size message, and nothing is stored', async ({
  page,
  office,
  signIn,
}, info) => {
  const path = info.outputPath('Atlas.pdf');
  await fs.writeFile(path, await pdf(['Maps']));
  await fs.truncate(path, 60 * 2 ** 20);
  await signIn(office.admin, '/documents');
  await pickFiles(page, 'Upload', path);
  await expect(page.getByText('Atlas.pdf: The file is larger than the limit of 50 MB.')).toBeVisible();
  await expect(button(page, 'Upload 1 file')).toBeHidden();
  expect(await titles(office.admin)).toEqual([]);
});

test('acceptance 4: an uploaded DOCX is found by a word in its text', async ({ page, office, signIn }) => {
  await signIn(office.admin, '/documents');
  await pickFiles(page, 'Upload', {
    name: 'Handbook.docx',
    mimeType: 'application/octet-stream',
    buffer: docx('Our procurement rules'),
  });
  await button(page, 'Upload 1 file').click();
  await expect(page.getByText('Handbook', { exact: true })).toBeVisible();
  await expect(page.getByText('Being read')).toBeHidden({ timeout: 30_000 });

  await button(page, 'Search').click();
  await page.getByRole('searchbox').fill('procurement');
  await expect(page.getByRole('button', { name: /^Handbook.*Our procurement rules.*In the text/ })).toBeVisible();
});

test('an upload says who will see it, and that can be narrowed', async ({ page, office, signIn }) => {
  const [ann, ben] = [await office.addPerson('Ann'), await office.addPerson('Ben')];
  await signIn(ann, '/documents');
  await pickFiles(page, 'Upload', [textFile('One.txt', 'First'), textFile('Two.txt', 'Second')]);
  await expect(page.getByText('Everyone (Member)')).toBeVisible();
  await page.getByRole('switch', { name: 'Only people I choose' }).click();
  await expectAccessible(page);
  await button(page, 'Upload 2 files').click();
  await expect(page.getByText('Uploaded 2 of 2')).toBeVisible();
  expect([await titles(ann), await titles(ben)]).toEqual([['One', 'Two'], []]);
});

test('an upload outlives an expired token, and a retry after a lost reply makes one document', async ({
  page,
  office,
  signIn,
}) => {
  await signIn(office.admin, '/documents');
  await pickFiles(page, 'Upload', textFile('Memo.txt', 'Hello'));
  const faults = [
    (route) => route.continue({ headers: { ...route.request().headers(), authorization: 'Bearer expired' } }),
    // The request goes through; only its reply is lost.
    async (route) => {
      const { 'idempotency-key': key } = route.request().headers();
      await office.admin.send(
        'POST',
        '/documents',
        fileForm('Memo.txt', 'Hello', { folderId: office.admin.rootFolderId, fileName: 'Memo.txt' }),
        { 'idempotency-key': key },
      );
      await route.abort();
    },
  ];
  await page.route(UPLOAD, (route) => (faults.shift() ?? ((each) => each.continue()))(route));
  await button(page, 'Upload 1 file').click();
  await expect(async () => {
    await button(page, 'Retry Memo.txt').click({ timeout: 1_000 });
    await expect(page.getByText('Uploaded 1 of 1')).toBeVisible({ timeout: 3_000 });
  }).toPass();
  expect(await titles(office.admin)).toEqual(['Memo']);
});

test('files dropped on a folder go into it', async ({ page, office, signIn }) => {
  const folder = await office.admin.folder('Contracts');
  await signIn(office.admin, '/documents');
  const dataTransfer = await page.evaluateHandle(() => {
    const transfer = new DataTransfer();
    transfer.items.add(new File(['Terms'], 'Lease.txt'));
    return transfer;
  });
  await button(page, 'Contracts').last().dispatchEvent('drop', { dataTransfer });
  await expect(page.getByText('Upload to Contracts')).toBeVisible();
  await button(page, 'Upload 1 file').click();
  await expect.poll(() => titles(office.admin, { folderId: folder.id })).toEqual(['Lease']);
});

test('a new version is added, and each version downloads', async ({ page, office, signIn }) => {
  const { id } = await office.admin.submit('План.txt', 'Draft');
  await signIn(office.admin, `/documents/${id}`);
  await pickFiles(page, 'New version', textFile('Final.txt', 'Agreed'));
  await expect(page.getByText('Version 2 (current)')).toBeVisible();
  expect(await downloaded(page, () => button(page, 'Download').click())).toEqual(['Final.txt', 'Agreed']);
  expect(await downloaded(page, () => button(page, 'Download version 1').click())).toEqual(['План.txt', 'Draft']);
  await expectAccessible(page);
});

test('a downloaded file opens offline, and is gone after signing out', async ({ page, context, office, signIn }) => {
  const { id } = await office.admin.submit('Route.txt', 'Gate 4');
  await signIn(office.admin, `/documents/${id}`);
  await downloaded(page, () => button(page, 'Download').click());
  await page.goto('/documents');
  await expect(button(page, 'Upload')).toBeVisible();

  await context.setOffline(true);
  await expect(page.getByText(/^Offline/)).toBeVisible();
  await button(page, 'Upload').click();
  await expect(page.getByText("You're offline")).toBeVisible();
  await openList(page, 'Downloaded');
  expect(await downloaded(page, () => page.getByRole('button', { name: /^Route Version 1/ }).click())).toEqual([
    'Route.txt',
    'Gate 4',
  ]);

  await context.setOffline(false);
  await page.goto('/settings');
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect.poll(() => page.evaluate(() => caches.has('ewms-files'))).toBe(false);
});
