import { useTranslation } from 'react-i18next';
import { Inline, Row, Text } from '../../components/ui';
import { useFormat } from '../../i18n/format';
import { space } from '../../theme';
import { TaskChips } from './TaskChips';

export function TaskRow({ task, withStatus }) {
  const { t } = useTranslation('tasks');
  const format = useFormat();
  return (
    <Row title={task.title} href={`/tasks/${task.id}`}>
      <Inline gap={space.xs}>
        <TaskChips task={task} withStatus={withStatus} />
        <Text variant="meta" tone="muted">
          {t('dueOn', { time: format.dateTime(task.dueAt) })}
        </Text>
      </Inline>
      <Text variant="meta" tone="muted" numberOfLines={2}>
        {[task.assigneeName, task.projectName, task.stepName].filter(Boolean).join(' · ')}
      </Text>
    </Row>
  );
}
