import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { button, heading } from './support/controls.js';
import { firstLoadBytes } from './support/first-load.js';
import { expect, expectAccessible, test } from './support/fixtures.js';

const tab = (page, name) => page.getByRole('navigation').getByRole('tab', { name });

for (const width of [360, 1280]) {
  test(`at ${width} px, the browser's Back retraces the tabs`, async ({ page, office, signIn }) => {
    await page.setViewportSize({ width, height: 800 });
    await signIn(office.admin);
    for (const name of ['Tasks', 'Loans', 'Meetings']) {
      await tab(page, name).click();
      await expect(page).toHaveURL(`/${name.toLowerCase()}`);
    }
    await page.goBack();
    await expect(heading(page, 'Loans')).toBeVisible();
    await page.goBack();
    await expect(tab(page, 'Tasks')).toHaveAttribute('aria-selected', 'true');
    await expectAccessible(page);
  });
}

test('an unknown address says so, and leads Home', async ({ page, office, signIn }) => {
  await signIn(office.admin, '/no/such/page');
  await button(page, 'Go to Home').click();
  await expect(tab(page, 'Home')).toHaveAttribute('aria-selected', 'true');
});

test('a record that is gone says so, and leads to its section', async ({ page, office, signIn }) => {
  await signIn(office.admin, '/meetings/gone');
  await button(page, 'Go to Meetings').click();
  await expect(page).toHaveURL('/meetings');
});

test('a screen that crashes says so, and the data that crashed it is not kept', async ({ page, office, signIn }) => {
  await page.route('**/api/v1/roles*', (route) =>
    route.fulfill({ json: { items: [{ id: 'broken' }], nextCursor: null } }),
  );
  await signIn(office.admin, '/admin?tab=roles');
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await expectAccessible(page);
  await page.unrouteAll();
  await button(page, 'Go to Home').click();
  await expect(heading(page, 'Home')).toBeVisible();
  await page.goto('/admin?tab=roles');
  await expect(page.getByText('Librarian')).toBeVisible();
});

test('the first load is at most 900 KB, fonts included, even without Brotli', async ({ page, office }) => {
  const bytes = await firstLoadBytes(page, office.url, 'gzip');
  expect(bytes).toBeGreaterThan(100_000);
  expect(bytes).toBeLessThanOrEqual(900_000);
});

test.describe('with the server gone', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the app still starts, shows recent lists with their age, and blocks writes', async ({
    page,
    office,
    signIn,
  }) => {
    await office.admin.group('Finance', []);
    await signIn(office.admin, '/admin?tab=groups');
    await expect.poll(() => page.evaluate(() => localStorage.getItem('ewms.cache'))).toContain('Finance');
    await page.evaluate(() => navigator.serviceWorker.ready);

    office.app.server.close();
    office.app.server.closeAllConnections();
    await page.reload();
    await expect(page.getByText(/Offline\. Showing data from/)).toBeVisible();
    await expect(page.getByText('Finance')).toBeVisible();
    await button(page, 'New group').click();
    await expect(page.getByText("You're offline")).toBeVisible();
    await page.getByRole('tab', { name: 'Invites' }).click();
    await expect(page.getByText('Not available offline')).toBeVisible();
    await expectAccessible(page);

    office.app.server.listen(new URL(office.url).port, '127.0.0.1');
    await expect(page.getByText('No invites waiting')).toBeVisible();
  });
});

const withSentry = test.extend({
  /** Stands in for Sentry, and keeps what it is sent. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern
  sentry: async ({}, provide) => {
    const received = [];
    const server = createServer(async (request, reply) => {
      received.push(await text(request));
      reply.writeHead(200, { 'access-control-allow-origin': '*' }).end('{}');
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    await provide({ received, dsn: `http://key@127.0.0.1:${server.address().port}/1` });
    server.close().closeAllConnections();
  },
  officeOptions: ({ sentry }, provide) => provide({ env: { SENTRY_DSN: sentry.dsn } }),
});

withSentry(
  "an unhandled error reaches Sentry with the user's id and nothing of theirs",
  async ({ page, office, signIn, sentry }) => {
    await signIn(office.admin, '/search?q=takeover');
    const raise = () => window.onerror?.('Failed', location.href, 1, 1, new TypeError('Cannot open "Takeover plan"'));
    await expect.poll(() => page.evaluate(raise).then(() => sentry.received.length)).toBeGreaterThan(0);

    const sent = sentry.received.join('\n');
    expect(sent).toContain('"type":"TypeError"');
    expect(sent).toContain(`"user":{"id":"${office.admin.id}"}`);
    expect(sent).not.toMatch(/takeover|admin@example|Test office/i);
  },
);
