import { isOverdue } from '../../../../../domain/tasks';
import { Row, StatusChip, Text } from '../../../components/ui';
import { useOfficeDate } from '../../loans/wording';
import { STATUS_TONES } from '../../tasks/statuses';
import { useWording } from '../periods';

function Facts({ tone = 'muted', children }) {
  return (
    <Text variant="meta" tone={tone}>
      {children.filter(Boolean).join(' · ')}
    </Text>
  );
}

function taskChip(task, t) {
  if (isOverdue(task, Date.now())) return { label: t('legend.overdue'), tone: 'red' };
  if (task.status !== 'done') return { label: t(`tasks:statuses.${task.status}`), tone: STATUS_TONES[task.status] };
  return task.completedAt > task.dueAt
    ? { label: t('legend.late'), tone: 'amber' }
    : { label: t('legend.onTime'), tone: 'green' };
}

/** The time of day is shown only where two dates would read the same. */
const tellingApart = (one, other, format) => (format.date(one) === format.date(other) ? format.dateTime : format.date);

function Edit({ at, byName, oldDueAt, newDueAt }) {
  const { t, format } = useWording();
  const isMove = oldDueAt && newDueAt && oldDueAt !== newDueAt;
  return (
    <Facts tone="warning">
      {[
        isMove && t('records.moved', { date: tellingApart(oldDueAt, newDueAt, format)(oldDueAt) }),
        t('records.editedBy', { name: byName, date: format.date(at) }),
      ]}
    </Facts>
  );
}

export function TaskRecord({ task }) {
  const { t, format } = useWording();
  const { id, canOpen, title, assigneeName, projectName, dueAt, completedAt, edits } = task;
  const when = tellingApart(dueAt, completedAt, format);
  const dates = [
    t('records.due', { date: when(dueAt) }),
    completedAt && t('records.done', { date: when(completedAt) }),
  ];
  return (
    <Row
      title={title ?? t('records.restrictedTask')}
      icon={canOpen ? undefined : 'lock-outline'}
      href={canOpen ? `/tasks/${id}` : undefined}
      subtitle={[
        <StatusChip key="chip" {...taskChip(task, t)} />,
        <Facts key="who">{[assigneeName, projectName]}</Facts>,
      ]}
    >
      <Facts>{dates}</Facts>
      {edits.map((edit, index) => (
        <Edit key={index} {...edit} />
      ))}
    </Row>
  );
}

export function LoanRecord({ loan: { id, canOpen, title, borrowerName, startAt, dueAt, returnedAt } }) {
  const { t } = useWording();
  const date = useOfficeDate();
  return (
    <Row
      title={title ?? t('records.restrictedDocument')}
      icon={title ? undefined : 'lock-outline'}
      href={canOpen ? `/loans/${id}` : undefined}
      subtitle={borrowerName}
    >
      <Facts>{[t('records.borrowed', { date: date(startAt) }), t('records.due', { date: date(dueAt) })]}</Facts>
      <Facts>{[returnedAt ? t('records.returned', { date: date(returnedAt) }) : t('records.stillOut')]}</Facts>
    </Row>
  );
}
