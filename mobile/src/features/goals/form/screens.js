import { useTranslation } from 'react-i18next';
import { PERIOD_PRESETS } from '../../../../../domain/periods';
import { useGoal } from '../../../api/goals';
import { useScopeTypes } from '../../../api/reports';
import { Refused, WhenLoaded } from '../../../components/ui';
import { useExactParams } from '../../../navigation/useExactParams';
import { useToday } from '../../reports/periods';
import { GoalForm } from './GoalForm';

export function NewGoalScreen() {
  const { t } = useTranslation('goals');
  const { scopeType, scopeId, scopeName } = useExactParams();
  const month = PERIOD_PRESETS.this_month(useToday());
  const screen = { title: t('new'), back: '/goals' };

  function renderForm({ goalTypes }) {
    if (goalTypes.length === 0) return <Refused {...screen} message={t('form.notAllowed')} />;
    const scope = goalTypes.includes(scopeType)
      ? { scopeType, scopeId, scopeName }
      : { scopeType: goalTypes[0], scopeId: null };
    const draft = { ...scope, metric: 'tasks_done', target: null, periodStart: month.from, periodEnd: month.to };
    return <GoalForm draft={draft} scopeTypes={goalTypes} />;
  }
  return (
    <WhenLoaded query={useScopeTypes()} {...screen}>
      {renderForm}
    </WhenLoaded>
  );
}

export function EditGoalScreen() {
  const { t } = useTranslation('goals');
  const { id } = useExactParams();
  const screen = { title: t('form.edit'), back: `/goals/${id}` };
  return (
    <WhenLoaded query={useGoal(id)} {...screen}>
      {(goal) =>
        goal.can.edit ? (
          <GoalForm draft={goal} />
        ) : (
          <Refused {...screen} message={goal.daysLeft === 0 && t('errors.goal_over')} />
        )
      }
    </WhenLoaded>
  );
}
