// Tries every route in mobile/app, so that a new screen cannot escape these checks.
import { readdirSync } from 'node:fs';
import { accessibilityProblems } from './support/accessibility.js';
import { button, field } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { addRecords, addressOf, pathOf } from './support/screens.js';

const PHONE = { width: 360, height: 740 };
const DESK = { width: 1280, height: 800 };

const files = readdirSync(new URL('../mobile/app', import.meta.url), { recursive: true })
  .filter((file) => file.endsWith('.js') && !file.endsWith('_layout.js'))
  .map((file) => `./${file.replaceAll('\\', '/')}`);
const guardedPaths = files.filter((file) => file.includes('(app)')).map(pathOf);
const openPaths = files.filter((file) => !file.includes('(app)')).map(pathOf);
const sectionOf = (path) => `/${path.split('/')[1]}`;

// In Russian, a lone word that starts with a small Latin letter can only be a key or a code.
test.use({ locale: 'ru-RU' });
const RAW_TEXT = /^[a-z][\w.:]*$|\{\{|undefined|NaN|[\da-f]{24}|[\da-f]{8}-[\da-f]{4}-/;
const FAILURE = /^(Что-то пошло не так|Не удалось загрузить|Недоступно$)/;

function textsOnPage() {
  const elements = [...document.querySelectorAll('#root *')];
  const nodes = elements.flatMap((element) => [...element.childNodes]);
  return [
    ...nodes.filter((node) => node.nodeType === Node.TEXT_NODE).map((node) => node.data),
    ...elements.flatMap((element) => [element.ariaLabel ?? '', element.placeholder ?? '']),
  ];
}

const titleOn = (page) => page.getByRole('heading', { level: 1 });

async function arriveAt(page, address) {
  await expect(page).toHaveURL(address);
  await expect(titleOn(page)).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Загрузка' })).toHaveCount(0);
}

async function inspect(page) {
  const wrongTexts = (await page.evaluate(textsOnPage)).filter((text) => RAW_TEXT.test(text) || FAILURE.test(text));
  expect.soft([...wrongTexts, ...(await accessibilityProblems(page))], page.url()).toEqual([]);
}

async function pasteSignedOut(page, address, { email, password }) {
  await page.context().clearCookies();
  await page.goto('/api/v1/health');
  await page.evaluate(() => localStorage.clear());
  await page.goto(address);
  await field(page, 'Эл. почта').fill(email);
  await field(page, 'Пароль').fill(password);
  await page.keyboard.press('Enter');
}

/** A new record's blank form complains, and an edit is saved and left. */
async function expectEnterToSubmit(page, address) {
  await page.getByRole('main').locator('input').last().press('Enter');
  if (address.endsWith('/new')) await expect(page.getByText('Проверьте отмеченные поля.')).toBeVisible();
  else await expect(page).toHaveURL(address.replace('/edit', ''));
}

async function tryScreen(page, address, person) {
  await page.setViewportSize(PHONE);
  await page.emulateMedia({ colorScheme: 'light' });
  await pasteSignedOut(page, address, person);
  await arriveAt(page, address);
  await inspect(page);

  await page.setViewportSize(DESK);
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.reload();
  await arriveAt(page, address);
  await inspect(page);

  const title = await titleOn(page).textContent();
  const [name, elsewhere] = address === '/meetings' ? ['Задачи', '/tasks'] : ['Встречи', '/meetings'];
  await page.getByRole('navigation', { name: 'Разделы' }).getByRole('tab', { name }).click();
  await arriveAt(page, elsewhere);
  await page.goBack();
  await arriveAt(page, address);
  await expect(titleOn(page)).toHaveText(title);

  if (/\/(new|edit)$/.test(address)) await expectEnterToSubmit(page, address);
  if (await button(page, 'Назад').isVisible()) {
    const here = page.url();
    await button(page, 'Назад').click();
    await expect(page).not.toHaveURL(here);
    await expect(titleOn(page)).toBeVisible();
  }
}

for (const section of new Set(guardedPaths.map(sectionOf))) {
  const paths = guardedPaths.filter((path) => sectionOf(path) === section);

  test(`each screen of ${section} opens through sign-in, reloads, is returned to, and is accessible and translated`, async ({
    page,
    office,
  }) => {
    test.setTimeout(60_000 + paths.length * 20_000);
    const records = await addRecords(office);
    await office.runJobs();
    for (const path of paths) await test.step(path, () => tryScreen(page, addressOf(path, records), office.admin));
  });
}

test('each screen that needs no sign-in reloads, and is accessible and translated', async ({ page }) => {
  for (const path of openPaths) {
    await page.goto(path);
    await page.reload();
    await arriveAt(page, path);
    await inspect(page);
  }
});
