import { DAY, HOUR, MINUTE, dayOf } from '../domain/calendar.js';
import { expect, test } from './support/fixtures.js';
import { signInAs } from './support/sign-in.js';

// A headless browser has nowhere to show notifications, so the page's are collected in `window.alerts`.
function collectAlerts(permission) {
  window.alerts = [];
  window.Notification = class {
    static permission = permission;
    static requestPermission = async () => permission;
    constructor(title) {
      window.alerts.push(Object.assign(this, { title }));
    }
    close() {}
  };
}

const alertTitles = (page) => page.evaluate(() => window.alerts.map(({ title }) => title));

/** Signs in, and waits until the page has scheduled its alerts. */
async function openApp(page, office, person) {
  await page.clock.install();
  await page.addInitScript(collectAlerts, 'granted');
  await signInAs(page, office.url, person, '/');
  await expect.poll(() => page.evaluate(() => localStorage.getItem('ewms.alerts'))).toBeTruthy();
}

async function waitUntil(page, instant) {
  await page.clock.fastForward(instant - (await page.evaluate(() => Date.now())));
}

test('acceptance 7: a reminder arrives an hour before a task is due, and opens it', async ({ page, office }) => {
  const member = await office.addPerson('Mina');
  const [project] = await office.admin.all('/projects');
  const dueAt = Date.parse(dayOf(Date.now() + DAY, 'UTC')) + 9 * HOUR;
  const task = await office.admin.post('/tasks', {
    projectId: project.id,
    title: 'Send the tender',
    assigneeType: 'user',
    assigneeId: member.id,
    dueAt: new Date(dueAt).toISOString(),
    reminderMinutes: 60,
  });
  await openApp(page, office, member);
  await waitUntil(page, dueAt - 62 * MINUTE);
  expect(await alertTitles(page)).toEqual([]);
  await waitUntil(page, dueAt - HOUR);
  await expect.poll(() => alertTitles(page)).toEqual(['Send the tender']);
  await page.evaluate(() => window.alerts[0].onclick());
  await expect(page).toHaveURL(new RegExp(`/tasks/${task.id}`));
});

test('acceptance 10: every participant is reminded of a meeting', async ({ browser, office }) => {
  const [named, inGroup] = [await office.addPerson('Mina'), await office.addPerson('Omar')];
  const team = await office.admin.group('Team', [named, inGroup]);
  const startAt = Date.now() + 40 * MINUTE;
  await office.admin.post('/meetings', {
    title: 'Weekly',
    startAt: new Date(startAt).toISOString(),
    endAt: new Date(startAt + HOUR).toISOString(),
    participantIds: [named.id],
    groupIds: [team.id],
    reminderMinutes: 30,
  });
  for (const person of [named, inGroup]) {
    const page = await browser.newPage();
    await openApp(page, office, person);
    expect(await alertTitles(page)).toEqual([]);
    await waitUntil(page, startAt - 30 * MINUTE);
    await expect.poll(() => alertTitles(page)).toEqual(['Weekly']);
    await page.close();
  }
});

test('a refused permission shows a banner, and a kind can be turned off', async ({ page, office, signIn }) => {
  await page.addInitScript(collectAlerts, 'denied');
  await signIn(office.admin, '/');
  await expect(page.getByText('Notifications are blocked on this device')).toBeVisible();
  await page.goto('/settings');
  await page.getByRole('switch', { name: 'Meeting reminders' }).click();
  await expect.poll(async () => (await office.admin.get('/notifications/preferences')).meeting).toBe(false);
});
