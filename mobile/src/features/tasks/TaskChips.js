import { useTranslation } from 'react-i18next';
import { isOpen, isOverdue } from '../../../../domain/tasks.js';
import { StatusChip } from '../../components/ui';
import { STATUS_TONES } from './statuses';

/** Normal priority goes unmarked, as does any priority once the task is closed. */
export function TaskChips({ task, withStatus = true }) {
  const { t } = useTranslation('tasks');
  const isMarked = isOpen(task.status) && task.priority !== 'normal';
  const isHigh = task.priority === 'high';
  return (
    <>
      {withStatus && <StatusChip label={t(`statuses.${task.status}`)} tone={STATUS_TONES[task.status]} />}
      {isOverdue(task) && <StatusChip label={t('overdue')} tone="red" />}
      {isMarked && (
        <StatusChip
          label={t(`priorities.${task.priority}`)}
          tone={isHigh ? 'amber' : 'slate'}
          icon={isHigh ? 'flag' : 'flag-outline'}
        />
      )}
    </>
  );
}
