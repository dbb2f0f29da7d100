import upperFirst from 'lodash/upperFirst';
import { useTranslation } from 'react-i18next';
import { dayOf } from '../../../../domain/calendar';
import { wholeMonthsIn } from '../../../../domain/periods';
import { useWorkspace } from '../../auth/session';
import { useFormat } from '../../i18n/format';

/** Periods are days of the workspace, wherever the device is. */
export function useToday() {
  const { timeZone } = useWorkspace();
  return dayOf(new Date().getTime(), timeZone);
}

/** "March 2027", "Q1 2027", "2027", "Feb – Apr 2027", or else the first and last days. */
export function periodName({ from, to }, { t, format }) {
  const [year, month] = from.split('-').map(Number);
  const months = wholeMonthsIn({ from, to });
  if (months === 1) return upperFirst(format.month(from));
  if (months === 3 && month % 3 === 1) return t('reports:quarter', { quarter: (month + 2) / 3, year });
  if (months === 12 && month === 1) return String(year);
  if (months > 0) {
    const firstYear = to.startsWith(year) ? '' : ` ${year}`;
    return `${upperFirst(format.shortMonth(from))}${firstYear} – ${format.shortMonth(to)} ${to.slice(0, 4)}`;
  }
  if (from === to) return format.date(from);
  return `${to.startsWith(year) ? format.dayMonth(from) : format.date(from)} – ${format.date(to)}`;
}

/** `t` and `format`, which the functions that word a report or a goal take together. */
export function useWording(namespace = 'reports') {
  return { t: useTranslation(namespace).t, format: useFormat() };
}
