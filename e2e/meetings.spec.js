import { HOUR } from '../domain/calendar.js';
import { button, dialog, field, heading } from './support/controls.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { addTeam } from './support/team.js';

test.use({ timezoneId: 'UTC' });

const SLOT = { startAt: '2099-03-10T14:00Z', endAt: '2099-03-10T15:00Z' };

test('a meeting is scheduled from the calendar, with a warning of who is busy', async ({ page, office, signIn }) => {
  const { lead, ann, bob } = await addTeam(office);
  await bob.post('/meetings', { title: 'Dentist', ...SLOT, participantIds: [bob.id] });
  await signIn(lead, '/meetings?day=2099-02-01');
  await button(page, 'Next month').click();
  await button(page, /Mar 10/).click();
  await expect(page.getByText('No meetings on this day.')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'New meeting').click();
  await field(page, 'Title').fill('Budget');
  await field(page, 'Start').fill('2099-03-10T14:30');
  await expect(field(page, 'End')).toHaveValue('2099-03-10T15:30');
  await field(page, 'End').fill('2099-03-10T14:00');
  await button(page, 'Save').click();
  await expect(page.getByText('A meeting must end after it starts.')).toBeVisible();
  await expectAccessible(page);

  await field(page, 'End').fill('2099-03-10T16:00');
  await button(page, /^Groups/).click();
  await page.getByRole('checkbox', { name: 'Buyers' }).click();
  await button(dialog(page), 'Done').click();
  await field(page, 'Location').fill('Room 2');
  await field(page, 'Location').press('Enter');
  await expect(page.getByText('Already booked at this time: Bob Baker.')).toBeVisible();
  expect(await ann.all('/meetings')).toEqual([]);
  await button(page, 'Save anyway').click();
  await expect(page.getByText('No answer: 3')).toBeVisible();
  await expectAccessible(page);

  await page.goBack();
  await expect(button(page, /Mar 10.*: 1 meeting/)).toBeVisible();
  await expect(button(page, /Budget.*Room 2/)).toBeVisible();
});

test("a participant answers from the week's agenda, and may not edit", async ({ page, office, signIn }) => {
  const { lead, ann } = await addTeam(office);
  const [startAt, endAt] = [48 * HOUR, 48 * HOUR + 1].map((offset) => new Date(Date.now() + offset).toISOString());
  const { id } = await lead.post('/meetings', {
    title: 'Budget',
    startAt,
    endAt,
    location: `Online: ${office.url}/api/v1/health`,
    participantIds: [ann.id],
  });
  await lead.post('/meetings', { title: 'Far off', ...SLOT, participantIds: [ann.id] });
  await signIn(ann, '/meetings?view=week');
  await expect(button(page, /Budget|Far off/)).toHaveText([/Budget.*No answer/]);

  await button(page, /Budget/).click();
  const opened = page.context().waitForEvent('page');
  await button(page, 'Open the link').click();
  await expect(await opened).toHaveURL('/api/v1/health');
  await button(page, 'Yes').click();
  await expect(page.getByText('Going: 1')).toBeVisible();
  await expect(button(page, 'Edit meeting')).toHaveCount(0);
  expect((await lead.get(`/meetings/${id}`)).answerCounts.yes).toBe(1);
});

test('its organiser edits a meeting, then cancels it', async ({ page, office, signIn }) => {
  const { lead, ann } = await addTeam(office);
  const { id } = await lead.post('/meetings', { title: 'Budget', ...SLOT, participantIds: [ann.id] });
  await signIn(lead, `/meetings/${id}`);
  await button(page, 'Edit meeting').click();
  await field(page, 'Title').fill('Budget review');
  await field(page, 'Start').fill('2099-03-11T10:00');
  await button(page, 'Save').click();
  await expect(heading(page, 'Budget review')).toBeVisible();
  expect((await ann.get(`/meetings/${id}`)).endAt).toBe('2099-03-11T11:00:00.000Z');

  await button(page, 'Cancel meeting').click();
  await button(dialog(page), 'Cancel meeting').click();
  await expect(page).toHaveURL('/meetings');
  expect(await ann.all('/meetings')).toEqual([]);
});
