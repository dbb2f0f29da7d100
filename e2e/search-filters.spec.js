import { pdf } from '../server/samples/files.js';
import { grant } from '../server/testing/person.js';
import { button, field } from './support/controls.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { box, hit } from './support/search.js';

test('filters show counts, live in the URL, and an empty result says which to drop', async ({
  page,
  office,
  signIn,
}) => {
  await office.admin.submit('Budget.pdf', await pdf(['Figures']), { tags: ['final'] });
  await office.admin.submit('Budget notes.txt', 'Remarks');
  await signIn(office.admin, '/search?q=budget');
  await expect(page.getByText('2 documents')).toBeVisible();
  await button(page, 'Tag').click();
  await page.getByRole('menuitem', { name: 'final 1' }).click();
  await expect(page).toHaveURL(/tag=final/);
  await page.reload();
  await expect(page.getByText('1 document', { exact: true })).toBeVisible();

  await box(page).fill('notes');
  await expect(page.getByText('1 document matches without the tag filter.')).toBeVisible();
  await button(page, 'Search all tags').click();
  await expect(hit(page, 'Budget notes')).toBeVisible();
  await expect(page).not.toHaveURL(/tag=/);
});

test('an owner is chosen from those with hits, or from everyone', async ({ page, office, signIn }) => {
  const [ann] = [await office.addPerson('Ann'), await office.addPerson('Ben')];
  const folder = await office.admin.folder('Plans', { acl: [grant('user', ann, 'edit')] });
  await ann.document('Budget of sales', { folderId: folder.id });
  await office.admin.document('Budget of repairs');
  await signIn(office.admin, '/search?q=budget');
  await button(page, 'Owner').click();
  await page.getByRole('menuitem', { name: 'Ann 1' }).click();
  await expect(hit(page, 'Budget of repairs')).toBeHidden();
  await expect(hit(page, 'Budget of sales')).toBeVisible();

  await button(page, 'Owner: Ann').click();
  await page.getByRole('menuitem', { name: 'Someone else…' }).click();
  await page.getByRole('button', { name: /^Ben/ }).click();
  await expect(page.getByText('2 documents match without the owner filter.')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Owner: Ben')).toBeVisible();
  await button(page, 'Remove Ben').click();
  await expect(page.getByText('2 documents', { exact: true })).toBeVisible();
});

test('dates are a period or a range, which must run forwards', async ({ page, office, signIn }) => {
  const { updatedAt } = await office.admin.document('Budget');
  await signIn(office.admin, '/search?q=budget');
  await button(page, 'Updated').click();
  await page.getByRole('menuitem', { name: 'Past week 1' }).click();
  await button(page, 'Updated: Past week').click();
  await page.getByRole('menuitem', { name: 'Choose dates…' }).click();

  await field(page, 'First day').fill('2020-03-10');
  await field(page, 'Last day').fill('2020-03-01');
  await button(page, 'Apply').click();
  await expect(page.getByText('The last day cannot be before the first.')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Last day').fill('2020-03-20');
  await field(page, 'Last day').press('Enter');
  await expect(page.getByText('1 document matches without the date filter.')).toBeVisible();

  await page.reload();
  await expect(button(page, 'Updated: Mar 10, 2020 – Mar 20, 2020')).toBeInViewport({ ratio: 1 });
  await button(page, 'Updated: Mar 10, 2020 – Mar 20, 2020').click();
  await page.getByRole('menuitem', { name: 'Choose dates…' }).click();
  await field(page, 'First day').fill('');
  await field(page, 'Last day').fill(updatedAt.slice(0, 10));
  await button(page, 'Apply').click();
  await expect(page.getByRole('button', { name: /^Updated: Until/ })).toBeVisible();
  await expect(hit(page, 'Budget')).toBeVisible();
});

test("a folder's search box looks only inside it", async ({ page, office, signIn }) => {
  const folder = await office.admin.folder('Offices');
  await office.admin.document('Lease Oslo', { folderId: folder.id });
  await office.admin.document('Lease of a van');
  await signIn(office.admin, `/documents?folder=${folder.id}`);
  await box(page).fill('lease');
  await expect(page.getByText('1 document', { exact: true })).toBeVisible();
  await button(page, 'Filters').click();
  await expect(button(page, 'Folder: Offices')).toBeVisible();
});
