import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Inline, Text, Touchable } from '../../components/ui';
import { makeStyles, radius, space, useIsWide } from '../../theme';
import { countLabel } from '../tasks/statuses';

const tilesOf = ({ tasks, meetings, loans }) => [
  {
    name: 'today',
    count: tasks.today,
    icon: 'calendar-check-outline',
    tone: 'blue',
    href: '/tasks?mine=true&due=today',
  },
  {
    name: 'overdue',
    count: tasks.overdue,
    icon: 'clock-alert-outline',
    tone: tasks.overdue > 0 ? 'red' : 'slate',
    href: '/tasks?mine=true&due=overdue',
  },
  {
    name: 'meetings',
    count: meetings.count,
    icon: 'account-group-outline',
    tone: 'violet',
    href: '/meetings?view=week',
  },
  {
    name: 'loans',
    count: loans.count,
    icon: 'book-clock-outline',
    tone: 'secondary',
    href: '/loans?tab=mine&only=out',
  },
];

export function Tiles({ home }) {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const isWide = useIsWide();
  return (
    <View style={styles.tiles}>
      {tilesOf(home).map(({ name, count, icon, tone, href }) => (
        <Touchable
          key={name}
          href={href}
          label={`${t(`tiles.${name}`)}: ${countLabel(count)}`}
          style={[styles.tile, isWide && styles.quarter]}
        >
          <Inline gap={space.gap}>
            <Icon name={icon} size={28} tone={tone} />
            <Text variant="figure">{countLabel(count)}</Text>
          </Inline>
          <Text variant="meta" tone="muted">
            {t(`tiles.${name}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.gap },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: space.sm,
    padding: 14,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.panel,
  },
  quarter: { flexBasis: '20%' },
}));
