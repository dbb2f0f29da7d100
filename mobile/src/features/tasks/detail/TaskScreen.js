import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTask } from '../../../api/tasks';
import { Card, Inline, LabelValue, QueryState, Screen, Text } from '../../../components/ui';
import { useFormat } from '../../../i18n/format';
import { space } from '../../../theme';
import { Delegations } from '../../projects/Delegations';
import { reminderLabel } from '../reminders';
import { TaskChips } from '../TaskChips';
import { Attachments } from './Attachments';
import { Comments } from './Comments';
import { ProcessSteps } from './ProcessSteps';
import { TaskActions } from './TaskActions';

function Facts({ task }) {
  const { t } = useTranslation('tasks');
  const format = useFormat();
  const facts = {
    assignee: task.assigneeType === 'group' ? t('groupNamed', { name: task.assigneeName }) : task.assigneeName,
    due: format.dateTime(task.dueAt),
    project: task.projectName,
    reminder: reminderLabel(t, task.reminderMinutes),
    createdBy: `${task.createdByName}\n${format.dateTime(task.createdAt)}`,
    ...(task.completedAt && { completedBy: `${task.completedByName}\n${format.dateTime(task.completedAt)}` }),
  };
  return (
    <Card>
      <Inline gap={0} rowGap={space.md} style={styles.facts}>
        {Object.entries(facts).map(([name, value]) => (
          <View key={name} style={name === 'due' || name === 'reminder' ? styles.half : styles.name}>
            <LabelValue label={t(name)} value={value} />
          </View>
        ))}
      </Inline>
    </Card>
  );
}

function TaskDetails({ task }) {
  const { t } = useTranslation('tasks');
  return (
    <>
      <Card>
        <Text role="heading" aria-level={2} variant="title" selectable>
          {task.title}
        </Text>
        <Inline>
          <TaskChips task={task} />
          {task.stepName && <Text tone="muted">{t('stepNamed', { name: task.stepName })}</Text>}
        </Inline>
        {task.description ? <Text selectable>{task.description}</Text> : null}
        <TaskActions task={task} />
      </Card>
      <Facts task={task} />
      {task.process && <ProcessSteps task={task} />}
      <Attachments task={task} />
      <Comments taskId={task.id} />
      {task.can.delegate && <Delegations projectId={task.projectId} projectName={task.projectName} mayDelegate />}
    </>
  );
}

export function TaskScreen() {
  const { t } = useTranslation('tasks');
  const { id } = useLocalSearchParams();
  const query = useTask(id);
  const edit = query.data?.can.edit && {
    label: t('editTask'),
    icon: 'pencil-outline',
    href: `/tasks/${id}/edit`,
    writes: true,
  };
  return (
    <Screen title={t('task')} back="/tasks" query={query} actions={[edit]}>
      <QueryState query={query}>{(task) => <TaskDetails task={task} />}</QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  facts: { alignItems: 'flex-start' },
  half: { width: '50%', paddingRight: space.sm },
  // A long name takes the whole line rather than break in the middle of a word.
  name: { minWidth: '50%', maxWidth: '100%', paddingRight: space.sm },
});
