import { router, useLocalSearchParams } from 'expo-router';
import pick from 'lodash/pick';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../../../domain/limits.js';
import { ASSIGNEE_TYPES, DEFAULT_TASK_REMINDER_MINUTES, PRIORITIES } from '../../../../../domain/tasks.js';
import { useAssignableProjects } from '../../../api/projects';
import { createTask, updateTask, useTask } from '../../../api/tasks';
import {
  FormScreen,
  Notice,
  PickerField,
  Refused,
  SelectField,
  TextField,
  useForm,
  WhenLoaded,
} from '../../../components/ui';
import { goBack } from '../../../navigation/goBack';
import { DocumentsField } from '../../documents/attachments/DocumentsField';
import { projectsSource } from '../../projects/projectsSource';
import { useFirstProject } from '../../projects/useFirstProject';
import { AssigneeFields } from '../AssigneeFields';
import { ReminderField } from '../reminders';
import { DueField } from './DueField';
import { ProcessFields } from './ProcessFields';

const BLANK = {
  title: '',
  description: '',
  assigneeType: 'user',
  assigneeId: null,
  dueAt: null,
  priority: 'normal',
  reminderMinutes: DEFAULT_TASK_REMINDER_MINUTES,
  documentIds: [],
};

/** `children` are the fields that only a new task has. */
function Fields({ task, children }) {
  const { t } = useTranslation('tasks');
  const [processId, assigneeId] = useWatch({ name: ['processId', 'assigneeId'] });
  return (
    <>
      <TextField name="title" label={t('title')} required maxLength={LIMITS.title} autoFocus={!task} />
      <TextField name="description" label={t('description')} multiline maxLength={LIMITS.description} />
      {children}
      {task && !task.can.assign ? (
        <Notice message={t('errors.task_closed')} />
      ) : (
        <>
          <AssigneeFields types={processId ? ['step', ...ASSIGNEE_TYPES] : ASSIGNEE_TYPES} />
          <DueField required={!processId} hint={processId ? t('dueFromStep') : undefined} />
        </>
      )}
      <SelectField
        name="priority"
        label={t('priority')}
        options={PRIORITIES.map((value) => ({ value, label: t(`priorities.${value}`) }))}
      />
      <ReminderField t={t} saved={task?.reminderMinutes} />
      <DocumentsField
        name="documentIds"
        label={t('documents')}
        known={task?.documents}
        recipientIds={assigneeId ? [assigneeId] : []}
      />
    </>
  );
}

function NewTaskForm({ projectId }) {
  const { t } = useTranslation('tasks');
  const form = useForm({
    defaultValues: { ...BLANK, projectId, processId: null, stepId: null },
    toBody: (values) => (values.assigneeType === 'step' ? { ...values, assigneeType: null } : values),
    save: createTask,
    success: t('created'),
    onSaved: (task) => router.replace(`/tasks/${task.id}`),
  });
  return (
    <FormScreen form={form} title={t('newTask')} back="/tasks" submitLabel={t('create')}>
      <Fields>
        <PickerField
          name="projectId"
          label={t('project')}
          required
          source={projectsSource}
          params={{ assignable: true }}
        />
        <ProcessFields />
      </Fields>
    </FormScreen>
  );
}

export function NewTaskScreen() {
  const { t } = useTranslation('tasks');
  const { projectId } = useLocalSearchParams();
  const firstProject = useFirstProject();
  const screen = { title: t('newTask'), back: '/tasks' };
  return (
    <WhenLoaded query={useAssignableProjects()} {...screen}>
      {({ items }) =>
        items.length === 0 ? (
          <Refused {...screen} message={t('noAssignRight')} {...firstProject} />
        ) : (
          <NewTaskForm projectId={items.length === 1 ? items[0].id : (projectId ?? null)} />
        )
      }
    </WhenLoaded>
  );
}

function EditTaskForm({ task, ...screen }) {
  const { t } = useTranslation('tasks');
  const form = useForm({
    defaultValues: pick(task, Object.keys(BLANK)),
    record: task,
    save: (changes) => updateTask(task.id, changes),
    success: t('saved'),
    onSaved: () => goBack(screen.back),
  });
  return (
    <FormScreen form={form} {...screen}>
      <Fields task={task} />
    </FormScreen>
  );
}

export function EditTaskScreen() {
  const { t } = useTranslation('tasks');
  const { id } = useLocalSearchParams();
  const screen = { title: t('editTask'), back: `/tasks/${id}` };
  return (
    <WhenLoaded query={useTask(id)} {...screen}>
      {(task) => (task.can.edit ? <EditTaskForm task={task} {...screen} /> : <Refused {...screen} />)}
    </WhenLoaded>
  );
}
