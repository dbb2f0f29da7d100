import { PERIOD_PRESETS, previousPeriod } from '../domain/periods.js';
import { button } from './support/controls.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { addTeam } from './support/team.js';

const thisMonth = () => PERIOD_PRESETS.this_month(new Date().toISOString().slice(0, 10));
const goalOn = (person, terms, { from, to } = thisMonth()) => ({
  scopeType: 'user',
  scopeId: person.id,
  periodStart: from,
  periodEnd: to,
  ...terms,
});

async function chooseAction(page, name) {
  await button(page, 'More actions').click();
  await page.getByRole('menuitem', { name }).click();
}

test('a manager sets a goal, edits it and deletes it', async ({ page, office, signIn }) => {
  const { lead, ann, complete } = await addTeam(office);
  await complete('Prompt', ann);
  await complete('Tardy', ann, { late: true });
  await signIn(lead, '/goals');
  await expect(page.getByText('No goal is running')).toBeVisible();

  await button(page, 'New goal').click();
  await button(page, /^Person/).click();
  await button(page, 'Ann Able').click();
  await page.getByLabel('Metric').selectOption({ label: 'On-time rate' });
  await expect(page.getByText('The three periods before')).toBeVisible();
  await page.getByLabel('Target').fill('120');
  await page.getByLabel('Target').press('Enter');
  await expect(page.getByText('Must be 100 or less.')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Target').fill('80');
  await page.getByLabel('Target').press('Enter');

  await expect(page.getByText(/^3 more on time in \d+ days?$/)).toBeVisible();
  await expect(page.getByText('Too little data for a forecast yet')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Edit').click();
  await expect(page.getByRole('textbox', { name: 'Target' })).toHaveValue('80');
  await page.getByRole('textbox', { name: 'Target' }).fill('50');
  await button(page, 'Save').click();
  await expect(page.getByText('On track')).toBeVisible();
  expect((await lead.all('/goals')).map((goal) => goal.target)).toEqual([0.5]);

  await chooseAction(page, 'Delete');
  await button(page, 'Delete').click();
  await expect(page.getByText('No goal is running')).toBeVisible();
});

test('one goal is set for each member of a group, and copied into the next period', async ({
  page,
  office,
  signIn,
}) => {
  const { lead } = await addTeam(office);
  await signIn(lead, '/goals/new');
  await page.getByLabel('Goal for').selectOption({ label: 'Each member of a group' });
  await button(page, /^Group/).click();
  await button(page, 'Buyers').click();
  await page.getByLabel('Target').fill('5');
  await button(page, 'Save').click();
  await expect(page.getByText(/^2 goals set. 1 skipped/)).toBeVisible();
  await expect(button(page, /Tasks done/)).toHaveCount(2);
  await expectAccessible(page);

  await chooseAction(page, 'Copy to the next period');
  await page.getByRole('checkbox', { name: /Bob Baker/ }).click();
  await button(page, 'Copy 1 goal').click();
  await page.getByRole('tab', { name: 'Upcoming' }).click();
  await expect(button(page, /Tasks done/)).toHaveText([/Ann Able.*Not started/]);
});

test('a member sees their goal on Home, capped at 100%, and cannot change it', async ({ page, office, signIn }) => {
  const { lead, ann, complete } = await addTeam(office);
  for (const title of ['First', 'Second', 'Third']) await complete(title, ann);
  await lead.post('/goals', goalOn(ann, { metric: 'tasks_done', target: 2 }));
  await lead.post('/goals', goalOn(ann, { metric: 'tasks_done', target: 9 }, previousPeriod(thisMonth())));

  await signIn(ann);
  const goal = button(page, /Tasks done/);
  await expect(goal).toHaveText([/Met.*3of 2100% of goal/]);
  await goal.click();
  await expect(page.getByRole('heading', { name: 'Pace' })).toBeVisible();
  await expect(button(page, 'Edit')).toHaveCount(0);
  await button(page, /Tasks that count/).click();
  await expect(page.getByText('3 tasks')).toBeVisible();

  await page.goto('/goals?when=past');
  await expect(goal).toHaveText([/No data.*—of 9/]);
  await expect(button(page, 'New goal')).toHaveCount(0);
});
