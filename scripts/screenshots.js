// Draws the README's pictures from the demo.
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { findChromium } from '../e2e/support/chromium.js';
import { signInAs } from '../e2e/support/sign-in.js';
import { SIGN_INS, startDemo } from '../server/demo/start.js';
import { Person } from '../server/testing/person.js';
import { ROOT } from './folders.js';

const FOLDER = join(ROOT, 'docs/screenshots');
const PHONE = { width: 360, height: 740 };
const DESK = { width: 1280, height: 800 };
const GAP = 24;

const server = await startDemo({ port: '0', timeZone: 'UTC' });
const browser = await chromium.launch({ executablePath: findChromium() });
const manager = SIGN_INS.find(({ role }) => role === 'Manager');

async function capture(path, viewport, colorScheme = 'light') {
  const page = await browser.newPage({
    viewport,
    colorScheme,
    permissions: ['notifications'],
    locale: 'en-US',
    timezoneId: 'UTC',
  });
  await signInAs(page, server.url, manager, path);
  await page.getByRole('heading').first().waitFor();
  await page.getByRole('progressbar', { name: 'Loading' }).first().waitFor({ state: 'detached' });
  await page.waitForTimeout(1500);
  return page.screenshot().finally(() => page.close());
}

const save = (name, picture) => picture.png({ palette: true }).toFile(join(FOLDER, name));

function sideBySide(pictures) {
  const width = pictures.length * (PHONE.width + GAP) + GAP;
  const canvas = sharp({ create: { width, height: PHONE.height + 2 * GAP, channels: 3, background: '#8a8886' } });
  return canvas.composite(
    pictures.map((input, index) => ({ input, left: GAP + index * (PHONE.width + GAP), top: GAP })),
  );
}

const { accessToken, user } = await new Person(server.url).post('/auth/signin', manager);
const api = new Person(server.url, { token: accessToken });
const hit = (await api.get('/search', { q: 'force majeure' })).items.find(({ type }) => type === 'pdf');

await mkdir(FOLDER, { recursive: true });
const phones = [
  await capture('/search?q=procurment', PHONE),
  await capture(`/documents/${hit.id}/preview?q=force+majeure&page=${hit.page}`, PHONE),
  await capture('/tasks', PHONE, 'dark'),
  await capture('/goals', PHONE, 'dark'),
];
await save('phone.png', sideBySide(phones));
const report = `/reports?scope=group&scopeId=${user.ledGroupIds[0]}&period=last_quarter`;
await save('reports.png', sharp(await capture(report, DESK)));
await browser.close();
await server.close();
