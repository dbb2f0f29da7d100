import { isOverdue } from '../../../../../domain/tasks';
import { Row, StatusChip, Text } from '../../../components/ui';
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

export function TaskRecord({ task }) {
  const { t, format } = useWording();
  const { id, canOpen, title, assigneeName, projectName, dueAt, completedAt, edits } = task;
  const dates = [
    t('records.due', { date: format.dateTime(dueAt) }),
    completedAt && t('records.done', { date: format.dateTime(completedAt) }),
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
      {edits.map(({ at, byName, oldDueAt, newDueAt }, index) => (
        <Facts key={index} tone="warning">
          {[
            t('records.editedBy', { name: byName, date: format.dateTime(at) }),
            oldDueAt &&
              newDueAt &&
              oldDueAt !== newDueAt &&
              t('records.moved', { from: format.dateTime(oldDueAt), to: format.dateTime(newDueAt) }),
          ]}
        </Facts>
      ))}
    </Row>
  );
}

export function LoanRecord({ loan: { id, canOpen, title, borrowerName, startAt, dueAt, returnedAt } }) {
  const { t, format } = useWording();
  return (
    <Row
      title={title ?? t('records.restrictedDocument')}
      icon={title ? undefined : 'lock-outline'}
      href={canOpen ? `/loans/${id}` : undefined}
      subtitle={borrowerName}
    >
      <Facts>
        {[
          t('records.borrowed', { date: format.date(startAt) }),
          t('records.due', { date: format.date(dueAt) }),
          returnedAt ? t('records.returned', { date: format.date(returnedAt) }) : t('records.stillOut'),
        ]}
      </Facts>
    </Row>
  );
}
