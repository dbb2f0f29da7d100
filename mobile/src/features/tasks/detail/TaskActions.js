import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isOpen } from '../../../../../domain/tasks.js';
import { withExpected } from '../../../api/changes';
import { updateTask } from '../../../api/tasks';
import { useAction } from '../../../api/useAction';
import { Button, ButtonRow, FormDialog, Menu, useForm } from '../../../components/ui';
import { AssigneeFields } from '../AssigneeFields';

function ReassignDialog({ task, onClose }) {
  const { t } = useTranslation('tasks');
  const form = useForm({
    defaultValues: { assigneeType: task.assigneeType, assigneeId: task.assigneeId },
    record: task,
    save: (changes) => updateTask(task.id, changes),
    success: ({ assigneeName }) => t('assignedTo', { name: assigneeName }),
    onSaved: onClose,
  });
  return (
    <FormDialog form={form} title={t('reassign')} onClose={onClose}>
      <AssigneeFields />
    </FormDialog>
  );
}

export function TaskActions({ task }) {
  const { t } = useTranslation('tasks');
  const [reassigning, setReassigning] = useState(false);
  const { statuses, assign } = task.can;
  const move = useAction((status) => updateTask(task.id, withExpected(task, { status })), {
    confirm: (status) =>
      status === 'cancelled' && {
        title: t('cancelling.title'),
        message: t('cancelling.message'),
        confirmLabel: t('cancelling.confirm'),
        cancelLabel: t('cancelling.keep'),
        danger: true,
      },
    success: ({ status }) => t('movedTo', { status: t(`statuses.${status}`) }),
  });

  if (statuses.length === 0) return null;
  return (
    <>
      <ButtonRow>
        {isOpen(task.status) ? (
          <Button label={t('markDone')} icon="check" busy={move.busy} onPress={() => move.run('done')} />
        ) : (
          <Button
            label={t('reopen')}
            icon="restore"
            variant="outline"
            busy={move.busy}
            onPress={() => move.run('in_progress')}
          />
        )}
        <Menu
          label={t('changeStatus')}
          items={statuses.map((status) => ({ label: t(`statuses.${status}`), onPress: () => move.run(status) }))}
          renderTrigger={(open) => <Button label={t('changeStatus')} variant="outline" onPress={open} />}
        />
        {assign && (
          <Button
            label={t('reassign')}
            icon="account-switch-outline"
            variant="outline"
            writes
            onPress={() => setReassigning(true)}
          />
        )}
      </ButtonRow>
      {reassigning && <ReassignDialog task={task} onClose={() => setReassigning(false)} />}
    </>
  );
}
