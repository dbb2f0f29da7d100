import { StyleSheet, View } from 'react-native';
import { Icon, Inline, Text, Touchable } from '../../components/ui';
import { makeStyles, radius, space, useTheme } from '../../theme';
import { recordsLink } from './address';
import { changeOf, formatFigure, LOAN_FIGURES, TASK_FIGURES } from './figures';
import { Grid } from './Grid';
import { useWording } from './periods';

const ARROWS = { up: 'arrow-up', down: 'arrow-down', level: 'equal' };
const SIGNS = { up: '+', down: '−' };

function Change({ value, before, figure }) {
  const wording = useWording();
  const { t, format } = wording;
  const change = changeOf(value, before, figure);
  if (!change) {
    return (
      <Text variant="meta" tone="muted">
        {t('change.unknown')}
      </Text>
    );
  }
  const { direction, tone, amount } = change;
  const signed = SIGNS[direction] + format.number(amount);
  return (
    <Inline gap={space.xs} rowGap={0}>
      <Icon name={ARROWS[direction]} size={14} tone={tone} />
      <Text variant="meta" tone={tone} bold={amount > 0}>
        {amount > 0 ? t(`change.${figure.unit ?? 'count'}`, { amount: signed }) : t('change.none')}
      </Text>
      {amount > 0 && (
        <Text variant="meta" tone="muted">
          {t('change.was', { value: formatFigure(before, figure.unit, wording) })}
        </Text>
      )}
    </Inline>
  );
}

function Tile({ report, records, name }) {
  const wording = useWording();
  const { t } = wording;
  const { colors, tint, dark } = useTheme();
  const styles = useStyles();
  const figure = (records === 'tasks' ? TASK_FIGURES : LOAN_FIGURES)[name];
  const counts = report[records];
  // Nothing overdue is no cause for red.
  const tone = name === 'overdue' && counts.overdue === 0 ? 'slate' : figure.tone;
  const context = (counts[name] === null && 'blank') || (report.running ? undefined : 'over');
  return (
    <Touchable
      href={recordsLink(report, records, figure.list ?? name)}
      style={[styles.tile, { borderTopColor: colors[tone] }]}
    >
      <View style={[StyleSheet.absoluteFill, { backgroundColor: tint(tone, dark ? 0.12 : 0.07) }]} />
      <Text variant="meta" bold>
        {t(`${records}.${name}`)}
      </Text>
      <Text variant="figure" tone={tone}>
        {formatFigure(counts[name], figure.unit, wording)}
      </Text>
      <Change value={counts[name]} before={report.comparison[records][name]} figure={figure} />
      <Text variant="meta" tone="muted" style={styles.explanation}>
        {t(`explain.${records}.${name}`, { ...counts, context })}
      </Text>
    </Touchable>
  );
}

const tilesOf = (report, records, figures) =>
  Object.keys(figures).map((name) => <Tile key={records + name} report={report} records={records} name={name} />);

export const AllTiles = ({ report }) => (
  <Grid narrow={2} wide={4}>
    {tilesOf(report, 'tasks', TASK_FIGURES)}
    {tilesOf(report, 'loans', LOAN_FIGURES)}
  </Grid>
);

const useStyles = makeStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    gap: 2,
    padding: space.md,
    borderWidth: 1,
    borderTopWidth: 3,
    borderColor: colors.border,
    borderRadius: radius.sm,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  explanation: { marginTop: space.xs },
}));
