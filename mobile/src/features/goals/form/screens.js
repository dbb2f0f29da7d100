import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { PERIOD_PRESETS } from '../../../../../domain/periods';
import { useGoal } from '../../../api/goals';
import { useScopeTypes } from '../../../api/reports';
import { EmptyState, QueryState, Screen } from '../../../components/ui';
import { useToday } from '../../reports/periods';
import { GoalForm } from './GoalForm';

/** In the form's place while its data loads, or when the user may not use it. */
function NoForm({ title, query, refusal }) {
  return (
    <Screen title={title} back="/goals" width="form">
      <QueryState query={query}>{() => <EmptyState icon="lock-outline" title={refusal} />}</QueryState>
    </Screen>
  );
}

export function NewGoalScreen() {
  const { t } = useTranslation('goals');
  const { scopeType, scopeId, scopeName } = useLocalSearchParams();
  const query = useScopeTypes();
  const month = PERIOD_PRESETS.this_month(useToday());
  const scopeTypes = query.data?.goalTypes ?? [];
  if (scopeTypes.length === 0) return <NoForm title={t('new')} query={query} refusal={t('form.notAllowed')} />;

  const scope = scopeTypes.includes(scopeType)
    ? { scopeType, scopeId, scopeName }
    : { scopeType: scopeTypes[0], scopeId: null };
  const draft = { ...scope, metric: 'tasks_done', target: null, periodStart: month.from, periodEnd: month.to };
  return <GoalForm draft={draft} scopeTypes={scopeTypes} />;
}

export function EditGoalScreen() {
  const { t } = useTranslation('goals');
  const query = useGoal(useLocalSearchParams().id);
  if (query.data?.can.edit) return <GoalForm draft={query.data} />;
  return (
    <NoForm
      title={t('form.edit')}
      query={query}
      refusal={t(query.data?.daysLeft === 0 ? 'errors.goal_over' : 'errors.forbidden')}
    />
  );
}
