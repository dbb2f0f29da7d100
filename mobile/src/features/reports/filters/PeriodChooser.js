import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { isSamePeriod, PERIOD_PRESETS, stepPeriod } from '../../../../../domain/periods';
import { DateRangeFields, FilterChip, FormDialog, IconButton, Inline, Menu, useForm } from '../../../components/ui';
import { periodName, useToday, useWording } from '../periods';

function CustomPeriodDialog({ period, onChange, onClose }) {
  const { t } = useWording();
  const form = useForm({ defaultValues: period, save: onChange, onSaved: onClose, needsServer: false });
  return (
    <FormDialog form={form} title={t('customPeriod')} submitLabel={t('show')} onClose={onClose}>
      <DateRangeFields required />
    </FormDialog>
  );
}

export function PeriodChooser({ period, onChange, style }) {
  const wording = useWording();
  const { t } = wording;
  const today = useToday();
  const [customising, setCustomising] = useState(false);
  const name = periodName(period, wording);

  const presets = Object.entries(PERIOD_PRESETS).map(([preset, periodOn]) => ({
    label: t(`presets.${preset}`),
    selected: isSamePeriod(periodOn(today), period),
    onPress: () => onChange(periodOn(today)),
  }));
  const custom = { label: `${t('customPeriod')}…`, onPress: () => setCustomising(true) };
  const next = stepPeriod(period, 1);

  const renderChip = (open) => (
    <FilterChip
      label={name}
      aria-label={`${t('period')}: ${name}`}
      aria-haspopup="menu"
      trailingIcon="chevron-down"
      onPress={open}
    />
  );
  return (
    <Inline gap={0} wrap={false} spread style={style}>
      <IconButton label={t('previousPeriod')} icon="chevron-left" onPress={() => onChange(stepPeriod(period, -1))} />
      <View style={styles.chip}>
        <Menu label={t('period')} items={[...presets, custom]} renderTrigger={renderChip} />
      </View>
      <IconButton
        label={t('nextPeriod')}
        icon="chevron-right"
        disabled={next.from > today}
        onPress={() => onChange(next)}
      />
      {customising && <CustomPeriodDialog period={period} onChange={onChange} onClose={() => setCustomising(false)} />}
    </Inline>
  );
}

const styles = StyleSheet.create({ chip: { flexShrink: 1 } });
