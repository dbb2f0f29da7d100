import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ASSIGNEE_TYPES } from '../../../../domain/tasks.js';
import { GroupsField, PeopleField, RolesField, SelectField } from '../../components/ui';

const PICKERS = { user: PeopleField, group: GroupsField, role: RolesField };

/** The fields `assigneeType` and `assigneeId`. The type `step` leaves the choice to a process step. */
export function AssigneeFields({ types = ASSIGNEE_TYPES, onPick }) {
  const { t } = useTranslation('tasks');
  const { setValue } = useFormContext();
  const type = useWatch({ name: 'assigneeType' });
  const Picker = PICKERS[type];
  return (
    <>
      <SelectField
        name="assigneeType"
        label={t('assignTo')}
        options={types.map((value) => ({ value, label: t(`assigneeTypes.${value}`) }))}
        onChange={(chosen) => chosen !== type && setValue('assigneeId', null)}
      />
      {Picker && (
        <Picker
          name="assigneeId"
          label={t(`assigneeLabels.${type}`)}
          required
          onChange={(id, item) => onPick?.(item)}
        />
      )}
    </>
  );
}
