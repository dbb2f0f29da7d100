import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Inline, Row, Text } from '../../components/ui';
import { useFormat } from '../../i18n/format';
import { space, useIsDesk } from '../../theme';
import { TaskChips } from './TaskChips';

const Meta = (props) => <Text variant="meta" tone="muted" numberOfLines={2} {...props} />;
const joined = (...names) => names.filter(Boolean).join(' · ');

/** On the board its column gives the status, and is too narrow for the facts to stand side by side. */
export function TaskRow({ task, isOnBoard }) {
  const { t } = useTranslation('tasks');
  const due = t('dueOn', { time: useFormat().dateTime(task.dueAt) });
  const chips = <TaskChips task={task} withStatus={!isOnBoard} />;
  const row = { title: task.title, href: `/tasks/${task.id}` };

  if (useIsDesk() && !isOnBoard) {
    const columns = (
      <Inline wrap={false} gap={space.lg} style={styles.columns}>
        <Inline gap={space.xs} style={styles.chips}>
          {chips}
        </Inline>
        <Meta style={styles.fact}>{task.assigneeName}</Meta>
        <Meta style={styles.due}>{due}</Meta>
      </Inline>
    );
    return <Row {...row} subtitle={joined(task.projectName, task.stepName)} aside={columns} />;
  }
  return (
    <Row {...row} titleLines={isOnBoard ? 4 : undefined}>
      <Inline gap={space.xs}>
        {chips}
        <Meta>{due}</Meta>
      </Inline>
      <Meta>{joined(task.assigneeName, task.projectName, task.stepName)}</Meta>
    </Row>
  );
}

const styles = StyleSheet.create({
  columns: { width: '62%' },
  chips: { flex: 9 },
  fact: { flex: 4 },
  due: { flex: 5, textAlign: 'right' },
});
