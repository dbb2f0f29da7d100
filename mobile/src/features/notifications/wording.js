import { i18n } from '../../i18n';
import { formatsFor } from '../../i18n/format';
import { officeDayOf } from '../loans/wording';

const PATHS = { task: '/tasks', meeting: '/meetings', loan: '/loans', goal: '/goals' };

function titleOf({ subject }, t) {
  if (!subject) return t('gone');
  if (subject.metric) return `${t(`goals:metrics.${subject.metric}`)}: ${subject.title}`;
  return subject.title ?? t('loans:documentStates.restricted');
}

/** A notification in the user's language, for the list and the device alike. `href` is null if there is nothing to open. */
export function describeNotification(notification) {
  const { kind, reason, refType, refId, subject } = notification;
  const t = i18n.getFixedT(null, 'notifications');
  const format = formatsFor(i18n.language);
  const values = {
    time: format.dateTime(subject?.at),
    date: format.date(subject?.at && officeDayOf(subject.at)),
    name: subject?.personName,
  };
  return {
    title: titleOf(notification, t),
    body: subject ? t(['news', kind, reason].filter(Boolean).join('.'), values) : t(`kinds.${kind}`),
    href: subject?.canOpen ? `${PATHS[refType]}/${refId}` : null,
  };
}
