import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../../domain/limits.js';
import { PRINCIPAL_TYPES } from '../../../../domain/permissions.js';
import { FormDialog, NumberField, TextField, useForm } from '../../components/ui';
import { AssigneeFields } from '../tasks/AssigneeFields';

/** Changes a step in the editor only: the process's own form saves it. */
export function StepDialog({ step, onDone, onClose }) {
  const { t } = useTranslation('processes');
  const [assigneeName, setAssigneeName] = useState(step.assigneeName);
  const form = useForm({
    defaultValues: {
      name: step.name,
      assigneeType: step.defaultAssignee.principalType,
      assigneeId: step.defaultAssignee.principalId,
      durationDays: step.durationDays,
    },
    needsServer: false,
    save: ({ name, assigneeType, assigneeId, durationDays }) =>
      onDone({
        id: step.id,
        name,
        durationDays,
        assigneeName,
        defaultAssignee: { principalType: assigneeType, principalId: assigneeId },
      }),
    onSaved: onClose,
  });
  return (
    <FormDialog form={form} title={step.name || t('newStep')} submitLabel={t('done')} onClose={onClose}>
      <TextField name="name" label={t('stepName')} required maxLength={LIMITS.name} autoFocus={!step.name} />
      <AssigneeFields types={PRINCIPAL_TYPES} onPick={(item) => setAssigneeName(item.displayName ?? item.name)} />
      <NumberField name="durationDays" label={t('duration')} required min={1} max={LIMITS.stepDays} />
    </FormDialog>
  );
}
