import { readFile } from 'node:fs/promises';
import { button } from './support/controls.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { addTeam } from './support/team.js';

const choose = async (page, menu, item) => {
  await button(page, menu).click();
  await page.getByRole('menuitem', { name: item }).click();
};

test('acceptance check 11: four tasks done, three on time, show a rate of 75%', async ({ page, office, signIn }) => {
  const { ann, complete } = await addTeam(office);
  for (const title of ['First', 'Second', 'Third']) await complete(title, ann);
  await complete('Tardy', ann, { late: true });

  await signIn(ann);
  await page.getByRole('navigation').getByText('Reports').click();
  const rate = button(page, /^On-time rate/);
  await expect(rate).toContainText('75%');
  await expect(rate).toContainText('3 of 4');
  await expectAccessible(page);

  await rate.click();
  await expect(page.getByText('4 tasks')).toBeVisible();
  await page.getByRole('tab', { name: 'Late' }).click();
  await expect(page.getByText(/^1 task/)).toBeVisible();
  await expectAccessible(page);
  await button(page, /Tardy/).click();
  await expect(page).toHaveURL(/\/tasks\/\w+/);
});

test('an empty period shows a dash, and a member is offered only their own report', async ({
  page,
  office,
  signIn,
}) => {
  await signIn(await office.addPerson('Newcomer'), '/reports');
  await expect(button(page, /^On-time rate/)).toContainText('—');
  await expect(page.getByText('0%')).toHaveCount(0);
  await button(page, /^Scope/).click();
  await expect(page.getByRole('menuitem')).toHaveText([/Me/]);

  await page.goto('/reports?scope=workspace');
  await expect(page.getByText('You are not allowed to do this.')).toBeVisible();
});

test('the scope and the period survive a reload, and the arrows step through periods', async ({
  page,
  office,
  signIn,
}) => {
  const { lead, ann, complete } = await addTeam(office);
  await complete('Done today', ann);
  await signIn(lead, '/reports');
  await choose(page, /^Scope/, 'Group');
  await button(page, 'Buyers').click();
  await choose(page, /^Period/, 'This year');
  await button(page, 'Previous period').click();
  await page.reload();

  await expect(button(page, 'Scope: Buyers')).toBeVisible();
  await expect(button(page, `Period: ${new Date().getUTCFullYear() - 1}`)).toBeVisible();
  await expect(button(page, /^Completed 0/)).toBeVisible();
  await button(page, 'Next period').click();
  await expect(button(page, /^Completed 1 .*Tasks finished/)).toBeVisible();

  await choose(page, /^Period/, 'Custom period');
  await page.getByLabel('First day').fill('2024-02-10');
  await page.getByLabel('Last day').fill('2024-02-01');
  await button(page, 'Show').click();
  await expect(page.getByText('The last day cannot be before the first.')).toBeVisible();
  await page.getByLabel('Last day').fill('2024-02-20');
  await button(page, 'Show').click();
  await expect(page).toHaveURL(/from=2024-02-10&to=2024-02-20/);
});

test('pointing at a chart gives the values there, and a click opens their tasks', async ({ page, office, signIn }) => {
  const { ann, complete } = await addTeam(office);
  await complete('Done today', ann);
  await signIn(ann, '/reports?period=last_7_days');
  const points = page.getByRole('img', { name: /Assigned and completed/ }).getByTestId(/^Completed/);

  // The library draws the marks and the app the axes, so only this holds the two together.
  const rateChart = page.getByRole('img', { name: /On-time rate/ });
  const [plot, dot] = [await rateChart.boundingBox(), await rateChart.locator('circle').first().boundingBox()];
  expect(Math.abs(dot.y + dot.height / 2 - plot.y)).toBeLessThan(2);
  expect(Math.abs(dot.x + dot.width / 2 - (plot.x + (plot.width * 6.5) / 7))).toBeLessThan(2);

  await points.first().hover();
  await expect(button(page, /^Completed 0$/)).toBeVisible();
  await points.last().hover();
  await button(page, /^Completed 1$/).click();
  await expect(button(page, /Done today/)).toBeVisible();
  await page.goBack();
  await points.first().hover();
  await points.last().click();
  await expect(button(page, /Done today/)).toBeVisible();
});

test('a breakdown adds up, sorts, and opens tasks and a person’s report', async ({ page, office, signIn }) => {
  const { lead, ann, bob, group, assign, complete } = await addTeam(office);
  await complete('By Ann', ann);
  await complete('By Bob', bob);
  await complete('Also by Bob', bob, { late: true });
  await assign('For anyone', group, 24);
  await signIn(lead, `/reports?scope=group&scopeId=${group.id}&view=breakdown`);

  const completed = button(page, /, Completed: /);
  await expect(completed).toHaveText([/^2/, /^1/, /^0/, /^3/]);
  await expect(button(page, 'Unclaimed group tasks, Open now: 1')).toBeVisible();
  await button(page, 'Sort by On time').click();
  await expect(completed).toHaveText([/^1/, /^2/, /^0/, /^3/]);
  await expectAccessible(page);

  await button(page, 'Bob Baker, Completed: 2').click();
  await expect(page.getByText('2 tasks · Bob Baker')).toBeVisible();
  await page.goBack();
  await button(page, /^Bob Baker$/).click();
  await expect(button(page, /^On-time rate/)).toContainText('50%');
  await button(page, 'Back').click();
  await expect(button(page, 'Scope: Buyers')).toBeVisible();
});

test('a breakdown of 5,000 people draws a few, and sorts and finds among all', async ({ page, office, signIn }) => {
  const { ann, complete } = await addTeam(office);
  await complete('By Ann', ann);
  await page.route('**/api/v1/reports?*', async (route) => {
    const report = await (await route.fetch()).json();
    const byPerson = Array.from({ length: 5000 }, (_, open) => ({
      ...report.byPerson[0],
      id: `p${open}`,
      name: `Clerk ${open}`,
      open,
    }));
    await route.fulfill({ json: { ...report, byPerson } });
  });
  await signIn(office.admin, '/reports?scope=workspace&view=breakdown');

  const names = button(page, /^Clerk \d+$/);
  await button(page, 'Sort by Open now').click();
  await expect(names).toHaveCount(25);
  await expect(names.first()).toHaveText('Clerk 4999');
  await page.getByLabel('Find a row').fill('clerk 1234');
  await expect(names).toHaveText(['Clerk 1234']);
});

test('offline, a period that was never loaded does not borrow the figures of the last', async ({
  page,
  office,
  signIn,
}) => {
  await signIn(office.admin, '/reports');
  await expect(button(page, /^On-time rate/)).toBeVisible();
  await page.context().setOffline(true);
  await button(page, 'Previous period').click();
  await expect(page.getByText('Not available offline')).toBeVisible();
  await button(page, 'Next period').click();
  await expect(button(page, /^On-time rate/)).toBeVisible();
});

test('a due date moved after it passed is counted, and listed with who moved it', async ({ page, office, signIn }) => {
  const { lead, ann, assign } = await addTeam(office);
  const task = await assign('Slipping', ann, -1);
  await lead.patch(`/tasks/${task.id}`, { dueAt: '2100-01-01T09:00:00Z' });
  await signIn(ann, '/reports');
  await button(page, /^Due date moved late.* 1$/).click();
  await expect(button(page, /Slipping/)).toContainText('Edited by Lena Lead');
});

test('the report on screen is downloaded', async ({ page, office, signIn }) => {
  const { ann, complete } = await addTeam(office);
  await complete('Сверить счета', ann);
  await signIn(ann, '/reports');
  await expect(button(page, 'Export')).toBeEnabled();
  const [download] = await Promise.all([page.waitForEvent('download'), choose(page, 'Export', 'CSV')]);
  expect(download.suggestedFilename()).toMatch(/^Report Ann Able .*\.csv$/);
  expect(await readFile(await download.path(), 'utf8')).toContain('Сверить счета');
});
