import { useTranslation } from 'react-i18next';
import { dayOf } from '../../../../domain/calendar.js';
import { useSession } from '../../auth/session';
import { useFormat } from '../../i18n/format';

/** A loan runs in whole days of the office's calendar, so its dates are the same wherever the reader is. */
export const officeDayOf = (instant) => dayOf(new Date(instant).getTime(), useSession.getState().workspace?.timeZone);

export function useOfficeDate() {
  const format = useFormat();
  return (instant) => format.date(officeDayOf(instant));
}

export function useLoanWording(loan) {
  const { t } = useTranslation('loans');
  const date = useOfficeDate();

  function dates() {
    if (loan.returnedAt) return t('span', { from: date(loan.startAt), to: date(loan.returnedAt) });
    if (loan.status === 'approved') return t('span', { from: date(loan.startAt), to: date(loan.dueAt) });
    if (loan.status === 'active' || loan.status === 'overdue') return t('dueOn', { date: date(loan.dueAt) });
    return t('daysFrom', { count: loan.days, date: date(loan.startAt) });
  }

  return {
    title: loan.documentTitle ?? t(`documentStates.${loan.documentState}`),
    dates: dates(),
    queue:
      loan.queuePosition && t(loan.isWaitingForReturn ? 'queuedForReturn' : 'queued', { place: loan.queuePosition }),
  };
}
