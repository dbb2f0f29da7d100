import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isSamePeriod } from '../../../../../domain/periods';
import { DateRangeFields, Inline, Select } from '../../../components/ui';
import { space } from '../../../theme';
import { useToday } from '../../reports/periods';
import { periodChoices } from './values';

/** The list fills in the two days, which can then be changed freely. */
export function PeriodFields() {
  const { t } = useTranslation('goals');
  const { setValue } = useFormContext();
  const [from, to] = useWatch({ name: ['periodStart', 'periodEnd'] });
  const choices = periodChoices(useToday());
  const current = choices.find(({ period }) => isSamePeriod(period, { from, to }));

  function choose(chosen) {
    const { period } = choices.find(({ name }) => name === chosen);
    setValue('periodStart', period.from, { shouldDirty: true });
    setValue('periodEnd', period.to, { shouldDirty: true, shouldValidate: true });
  }
  const options = choices.map(({ name }) => ({
    value: name,
    label: t([`presets.${name}`, `reports:presets.${name}`]),
  }));
  return (
    <>
      <Select
        label={t('reports:period')}
        placeholder={t('reports:customPeriod')}
        required
        value={current?.name}
        options={options}
        onChange={choose}
      />
      <Inline gap={space.md} style={styles.days}>
        <DateRangeFields names={['periodStart', 'periodEnd']} required style={styles.day} />
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({
  days: { alignItems: 'flex-start' },
  day: { flexGrow: 1, flexBasis: 150 },
});
