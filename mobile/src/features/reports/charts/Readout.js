import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, IconButton, Inline, Text, Touchable } from '../../../components/ui';
import { makeStyles, radius, space, TOUCH_TARGET } from '../../../theme';
import { useSeriesPaint } from './marks';

function Entry({ series, index, formatValue, isLine }) {
  const styles = useStyles();
  const { fill, stroke } = useSeriesPaint()(series);
  const value = series.values[index];
  const href = value === null ? undefined : series.linkAt?.(index);
  const Container = href ? Touchable : View;
  const key = isLine ? [styles.line, { borderStyle: series.broken }] : [styles.swatch, { backgroundColor: fill }];
  return (
    <Container href={href} style={styles.entry}>
      <View style={[key, { borderColor: stroke }]} />
      <Text variant="meta" tone="muted">
        {series.label}
      </Text>
      <Text bold>{series.textAt?.(index) ?? formatValue(value)}</Text>
      {href && <Icon name="chevron-right" size={16} />}
    </Container>
  );
}

/** The legend, with the chosen point's values. Its arrows reach every point by keyboard, screen reader or thumb. */
export function Readout({ title, series, index, count, onChoose, ...look }) {
  const { t } = useTranslation('reports');
  const styles = useStyles();
  return (
    <View style={styles.readout}>
      <Inline wrap={false} gap={0}>
        <IconButton
          label={t('chart.earlier')}
          icon="chevron-left"
          disabled={index === 0}
          onPress={() => onChoose(index - 1)}
        />
        <Text aria-live="polite" variant="meta" bold style={styles.title}>
          {title}
        </Text>
        <IconButton
          label={t('chart.later')}
          icon="chevron-right"
          disabled={index === count - 1}
          onPress={() => onChoose(index + 1)}
        />
      </Inline>
      <Inline gap={0} style={styles.entries}>
        {series.map((one) => (
          <Entry key={one.label} series={one} index={index} {...look} />
        ))}
      </Inline>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  readout: { borderRadius: radius.md, backgroundColor: colors.panel },
  title: { flex: 1, textAlign: 'center' },
  entries: { justifyContent: 'space-evenly', borderTopWidth: 1, borderColor: colors.border },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.xs,
    borderRadius: radius.md,
  },
  swatch: { width: 10, height: 10, borderWidth: 1, borderRadius: 2 },
  line: { width: 14, height: 0, borderWidth: 1 },
}));
