// Opens every route in mobile/app from a pasted link, so that a new screen cannot escape these checks.
import { readdirSync } from 'node:fs';
import { accessibilityProblems } from './support/accessibility.js';
import { expect, test } from './support/fixtures.js';
import { addRecords, addressOf, pathOf } from './support/screens.js';

const files = readdirSync(new URL('../mobile/app', import.meta.url), { recursive: true })
  .filter((file) => file.endsWith('.js') && !file.endsWith('_layout.js'))
  .map((file) => `./${file.replaceAll('\\', '/')}`);

// In Russian, a lone word that starts with a small Latin letter can only be a key or a code.
test.use({ locale: 'ru-RU' });
const RAW_TEXT = /^[a-z][\w.:]*$|\{\{|undefined|NaN|[\da-f]{8}-[\da-f]{4}-/;
const FAILURE = /^(Что-то пошло не так|Не удалось загрузить)/;

function textsOnPage() {
  const elements = [...document.querySelectorAll('#root *')];
  const nodes = elements.flatMap((element) => [...element.childNodes]);
  return [
    ...nodes.filter((node) => node.nodeType === Node.TEXT_NODE).map((node) => node.data),
    ...elements.flatMap((element) => [element.ariaLabel ?? '', element.placeholder ?? '']),
  ];
}

async function checkScreen(page, address) {
  await page.goto(address);
  await page.getByRole('heading').first().waitFor();
  await expect(page.getByRole('progressbar', { name: 'Загрузка' })).toHaveCount(0);

  const texts = await page.evaluate(textsOnPage);
  const wrongTexts = texts.filter((text) => RAW_TEXT.test(text) || FAILURE.test(text));
  expect.soft([...wrongTexts, ...(await accessibilityProblems(page))], address).toEqual([]);
  expect.soft(new URL(page.url()).pathname).toBe(address.split('?')[0]);
}

test('every screen behind sign-in is accessible and translated', async ({ page, office, signIn }) => {
  test.setTimeout(files.length * 10_000);
  const records = await addRecords(office);
  await office.runJobs();
  await signIn(office.admin, '/');
  await page.getByRole('heading').first().waitFor();

  for (const file of files.filter((name) => name.includes('(app)'))) {
    await checkScreen(page, addressOf(pathOf(file), records));
  }
});

test('every other screen is accessible and translated', async ({ page }) => {
  for (const file of files.filter((name) => !name.includes('(app)'))) await checkScreen(page, pathOf(file));
});
