import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { GOAL_METRICS } from '../../../../../domain/goals';
import { LIMITS } from '../../../../../domain/limits';
import { createGoal, createMemberGoals, updateGoal } from '../../../api/goals';
import { FormScreen, NumberField, PickerField, SelectField, useForm } from '../../../components/ui';
import { goBack } from '../../../navigation/goBack';
import { scopeSource } from '../../reports/scopeSource';
import { isRate, madeMessage } from '../wording';
import { PastResults } from './PastResults';
import { PeriodFields } from './PeriodFields';
import { EACH_MEMBER, scopeTypeOf, termsOf, valuesOf } from './values';

function saveNew({ subject, scopeId, ...values }) {
  if (subject === EACH_MEMBER) return createMemberGoals({ groupId: scopeId, ...termsOf(values) });
  return createGoal({ scopeType: subject, scopeId, ...termsOf(values) });
}

function TargetField({ metric }) {
  const { t } = useTranslation('goals');
  const limits = isRate(metric) ? { max: 100, decimals: true, suffix: '%' } : { max: LIMITS.goalTarget };
  return (
    <NumberField
      name="target"
      label={t('form.target')}
      required
      validate={(target) => (target > 0 ? undefined : t('form.aboveZero'))}
      {...limits}
    />
  );
}

/** Edits `draft` if it has an id. Otherwise it starts a new goal from it, on one of `scopeTypes`. */
export function GoalForm({ draft, scopeTypes = [] }) {
  const { t } = useTranslation('goals');
  const { id, scopeId, scopeName } = draft;
  const editing = {
    record: draft,
    toBody: termsOf,
    save: (changes) => updateGoal(id, changes),
    success: t('saved'),
    onSaved: () => goBack(`/goals/${id}`),
  };
  const creating = {
    save: saveNew,
    success: (made) => (made.id ? t('saved') : madeMessage(made, t)),
    onSaved: (made) => (made.id ? router.replace(`/goals/${made.id}`) : goBack('/goals')),
  };
  const form = useForm({
    defaultValues: valuesOf(draft),
    errorFields: { period_reversed: 'periodEnd', period_too_long: 'periodEnd' },
    ...(id ? editing : creating),
  });
  const values = useWatch({ control: form.control });
  const scopeType = scopeTypeOf(values.subject);
  const subjects = [...scopeTypes, ...(scopeTypes.includes('group') ? [EACH_MEMBER] : [])];
  const hasTerms = values.scopeId && values.periodStart && values.periodStart <= values.periodEnd;

  return (
    <FormScreen
      form={form}
      title={t(id ? 'form.edit' : 'new')}
      subtitle={id && scopeName}
      back={id ? `/goals/${id}` : '/goals'}
    >
      {!id && (
        <>
          <SelectField
            name="subject"
            label={t('form.subject')}
            required
            options={subjects.map((value) => ({ value, label: t(`form.subjects.${value}`) }))}
            onChange={(subject) => scopeTypeOf(subject) !== scopeType && form.setValue('scopeId', null)}
          />
          <PickerField
            key={scopeType}
            name="scopeId"
            label={t(`reports:scopes.${scopeType}`)}
            required
            source={scopeSource(scopeType, { id: scopeId, name: scopeName })}
            params={{ forGoal: true }}
          />
        </>
      )}
      <SelectField
        name="metric"
        label={t('form.metric')}
        hint={t(`metricHints.${values.metric}`)}
        required
        options={Object.keys(GOAL_METRICS).map((value) => ({ value, label: t(`metrics.${value}`) }))}
      />
      <PeriodFields />
      {hasTerms ? <PastResults {...values} /> : null}
      <TargetField metric={values.metric} />
    </FormScreen>
  );
}
