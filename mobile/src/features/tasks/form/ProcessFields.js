import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useProcesses } from '../../../api/processes';
import { SelectField } from '../../../components/ui';
import { useStepSummary } from '../../processes/useStepSummary';

export function ProcessFields() {
  const { t } = useTranslation('tasks');
  const { getValues, setValue, clearErrors } = useFormContext();
  const [processId, stepId] = useWatch({ name: ['processId', 'stepId'] });
  const processes = useProcesses().items;
  const summaryOf = useStepSummary();
  const stepsOf = (id) => processes.find((process) => process.id === id)?.steps ?? [];
  const step = stepsOf(processId).find(({ id }) => id === stepId);

  // An assignee who has been chosen stays; otherwise the choice follows the process.
  function choose(id) {
    setValue('stepId', stepsOf(id)[0]?.id ?? null);
    if (!getValues('assigneeId')) setValue('assigneeType', id ? 'step' : 'user');
    clearErrors(['assigneeId', 'dueAt']);
  }

  if (processes.length === 0) return null;
  const optionsOf = (records) => records.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <>
      <SelectField
        name="processId"
        label={t('process')}
        options={[{ value: null, label: t('none') }, ...optionsOf(processes)]}
        onChange={choose}
      />
      {processId && (
        <SelectField
          name="stepId"
          label={t('step')}
          required
          options={optionsOf(stepsOf(processId))}
          hint={step && summaryOf(step)}
        />
      )}
    </>
  );
}
