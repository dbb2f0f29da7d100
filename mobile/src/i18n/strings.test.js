import fs from 'node:fs';
import path from 'node:path';
import { ERRORS } from '../../../server/errors.js';
import { i18n, LANGUAGES } from '.';
import { formatsFor } from './format';
import { strings } from './resources';

const PLURAL = /_(zero|one|two|few|many|other)$/;
const FORMS = { en: ['one', 'other'], ru: ['one', 'few', 'many', 'other'] };
const FEATURES = path.join(__dirname, '..', 'features');

const entriesOf = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string' ? [[prefix + key, text]] : entriesOf(text, `${prefix}${key}.`),
  );
const namesOf = (texts) => [...new Set(entriesOf(texts).map(([key]) => key.replace(PLURAL, '')))].sort();

test("every feature's strings are registered", () => {
  const withStrings = fs.readdirSync(FEATURES).filter((name) => fs.existsSync(path.join(FEATURES, name, 'strings')));
  expect(withStrings.filter((name) => !(name in strings))).toEqual([]);
});

describe.each(Object.entries(strings))('%s', (_, texts) => {
  test('has the same keys in both languages', () => {
    expect(namesOf(texts.ru)).toEqual(namesOf(texts.en));
  });

  test.each(Object.keys(LANGUAGES))('has every plural form in %s', (language) => {
    const keys = entriesOf(texts[language]).map(([key]) => key);
    const counted = keys.filter((key) => key.endsWith('_other')).map((key) => key.replace(PLURAL, ''));
    const needed = counted.flatMap((name) => FORMS[language].map((form) => `${name}_${form}`));
    expect(needed.filter((key) => !keys.includes(key))).toEqual([]);
  });
});

test.each(Object.keys(LANGUAGES))('every error code of the server is translated into %s', (language) => {
  const texts = i18n.getResourceBundle(language, 'errors');
  expect(Object.keys(ERRORS).filter((code) => !texts[code] && !texts[`${code}_other`])).toEqual([]);
});

test('counts, sizes, days and blanks are written as each language writes them', () => {
  const members = (count) => i18n.t('admin:memberCount', { count, lng: 'ru' });
  expect([21, 3, 11].map(members)).toEqual(['21 участник', '3 участника', '11 участников']);
  expect([0, 1023, 1536, 52_428_800].map((bytes) => formatsFor('en').size(bytes))).toEqual([
    '0 B',
    '1,023 B',
    '1.5 KB',
    '50 MB',
  ]);
  expect(formatsFor('ru').size(1536)).toBe('1,5 КБ');
  expect(formatsFor('en').date('2027-03-01')).toBe('Mar 1, 2027');
  expect([0, 0.75, null].map((rate) => formatsFor('en').percent(rate))).toEqual(['0%', '75%', '—']);
});
