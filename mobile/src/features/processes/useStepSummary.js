import { useTranslation } from 'react-i18next';
import { useRoles } from '../../api/people';
import { useFormat } from '../../i18n/format';

/** Gives a function that says who does a step, and in how many days. */
export function useStepSummary() {
  const { t } = useTranslation('processes');
  const format = useFormat();
  const roles = useRoles().items;
  return ({ defaultAssignee: { principalType, principalId }, assigneeName, durationDays }) => {
    const role = roles.find(({ id }) => id === principalId);
    const name = role ? format.roleName(role) : (assigneeName ?? t('unavailable'));
    return `${t(`doneBy.${principalType}`, { name })} · ${t('days', { count: durationDays })}`;
  };
}
