import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EDIT_FIGURES } from '../../../../../domain/reports';
import { Icon, Stack, Text, Touchable } from '../../../components/ui';
import { useFormat } from '../../../i18n/format';
import { makeStyles, radius, space, TOUCH_TARGET } from '../../../theme';
import { STATUS_TONES } from '../../tasks/statuses';
import { recordsLink } from '../address';
import { BarList } from '../charts/BarList';
import { Panel } from '../Panel';

const hasNone = (bars) => bars.every((bar) => bar.value === 0);

export function OpenWork({ report }) {
  const { t } = useTranslation('reports');
  const bars = report.openByStatus.map(({ status, count }) => ({
    label: t(`tasks:statuses.${status}`),
    value: count,
    tone: STATUS_TONES[status],
    href: recordsLink(report, 'tasks', 'open', { status }),
  }));
  return (
    <Panel title={t('open.title')} note={t('open.note')} empty={hasNone(bars) && t('open.empty')}>
      <BarList bars={bars} />
    </Panel>
  );
}

export function OverdueWork({ report }) {
  const { t } = useTranslation('reports');
  const bars = report.overdueByAge.map(({ age, count }) => ({
    label: t(`ages.${age}`),
    value: count,
    tone: 'red',
    href: recordsLink(report, 'tasks', 'overdue', { age }),
  }));
  return (
    <Panel
      title={t('overdue.title')}
      note={t(report.running ? 'overdue.now' : 'overdue.atEnd')}
      empty={hasNone(bars) && t('overdue.empty')}
    >
      <BarList bars={bars} />
    </Panel>
  );
}

export function FlatteringEdits({ report }) {
  const { t } = useTranslation('reports');
  const format = useFormat();
  const styles = useStyles();
  return (
    <Panel title={t('edits.title')} note={t('edits.note')}>
      <View>
        {EDIT_FIGURES.map((figure) => (
          <Touchable key={figure} href={recordsLink(report, 'tasks', figure)} style={styles.edit}>
            <Stack gap={0} style={styles.words}>
              <Text>{t(`tasks.${figure}`)}</Text>
              <Text variant="meta" tone="muted">
                {t(`explain.tasks.${figure}`)}
              </Text>
            </Stack>
            <Text bold tone={report.edits[figure] > 0 ? 'warning' : 'muted'}>
              {format.number(report.edits[figure])}
            </Text>
            <Icon name="chevron-right" size={16} />
          </Touchable>
        ))}
      </View>
    </Panel>
  );
}

const useStyles = makeStyles(() => ({
  edit: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: TOUCH_TARGET,
    marginHorizontal: -space.sm,
    padding: space.sm,
    borderRadius: radius.md,
  },
  words: { flex: 1 },
}));
