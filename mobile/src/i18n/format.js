import { parseISO } from 'date-fns/parseISO';
import { getLocales } from 'expo-localization';
import memoize from 'lodash/memoize';
import { useTranslation } from 'react-i18next';
import { i18n } from '.';

const BLANK = '—';
const MINUTE = 60_000;
const SIZE_UNITS = ['bytes', 'kilobytes', 'megabytes', 'gigabytes'];

// `new Date('2027-03-01')` is midnight in UTC, and so the day before in America; `parseISO` keeps the day.
const toDate = (value) => (typeof value === 'string' ? parseISO(value) : new Date(value));
const orBlank =
  (format) =>
  (value, ...rest) =>
    value === null || value === undefined ? BLANK : format(value, ...rest);

/** The formatters of a language, in the device's time zone and, where it speaks that language, its region. */
export const formatsFor = memoize((language) => {
  const region = getLocales().find(({ languageCode }) => languageCode === language)?.regionCode;
  const locale = region ? `${language}-${region}` : language;
  const t = i18n.getFixedT(language);

  function dates(options) {
    const format = new Intl.DateTimeFormat(locale, options);
    return (value) => format.format(toDate(value));
  }

  function datesWithOtherYears(options) {
    const [thisYear, otherYear] = [dates(options), dates({ ...options, year: 'numeric' })];
    return (value) => (toDate(value).getFullYear() === new Date().getFullYear() ? thisYear : otherYear)(value);
  }

  const numbers = memoize((digits) => new Intl.NumberFormat(locale, { maximumFractionDigits: digits }));
  const percents = memoize(
    (digits) => new Intl.NumberFormat(locale, { style: 'percent', maximumFractionDigits: digits }),
  );
  const number = (value, digits = 1) => numbers(digits).format(value);
  const clock = dates({ timeStyle: 'short' });
  // Keeps "AM" on the line of its hour.
  const time = (value) => clock(value).replace(/\s/g, '\u00a0');
  const day = datesWithOtherYears({ day: 'numeric', month: 'short' });
  const date = dates({ day: 'numeric', month: 'short', year: 'numeric' });

  function ago(value) {
    const minutes = Math.floor((Date.now() - toDate(value)) / MINUTE);
    if (minutes < 1) return t('ago.now');
    if (minutes < 60) return t('ago.minutes', { count: minutes });
    if (minutes < 24 * 60) return t('ago.hours', { count: Math.floor(minutes / 60) });
    if (minutes < 7 * 24 * 60) return t('ago.days', { count: Math.floor(minutes / (24 * 60)) });
    return date(value);
  }

  function size(bytes) {
    const power = Math.min(Math.floor(Math.log2(Math.max(bytes, 1)) / 10), SIZE_UNITS.length - 1);
    const amount = bytes / 1024 ** power;
    return t(`size.${SIZE_UNITS[power]}`, { amount: number(amount, amount < 10 ? 1 : 0) });
  }

  return {
    date: orBlank(date),
    time: orBlank(time),
    dateTime: orBlank((value) => `${day(value)}, ${time(value)}`),
    weekday: orBlank(datesWithOtherYears({ weekday: 'short', day: 'numeric', month: 'short' })),
    month: orBlank(dates({ month: 'long', year: 'numeric' })),
    dayMonth: orBlank(dates({ day: 'numeric', month: 'short' })),
    shortMonth: orBlank(dates({ month: 'short' })),
    ago: orBlank(ago),
    number: orBlank(number),
    percent: orBlank((fraction, digits = 0) => percents(digits).format(fraction)),
    size: orBlank(size),
    roleName: orBlank((role) => (role.builtIn ? t(`builtInRoles.${role.builtIn}`) : role.name)),
  };
});

export const useFormat = () => formatsFor(useTranslation().i18n.language);
