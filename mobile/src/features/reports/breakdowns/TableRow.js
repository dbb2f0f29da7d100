import { View } from 'react-native';
import { Icon, Text, Touchable } from '../../../components/ui';
import { makeStyles, space, TOUCH_TARGET, useIsWide } from '../../../theme';
import { useWording } from '../periods';

/** On a phone the name has a line of its own, and each figure its caption, as the headings soon scroll away. */
function Line({ lead, aside, shaded, children }) {
  const styles = useStyles();
  const isWide = useIsWide();
  return (
    <View style={[styles.line, isWide && styles.across, shaded && styles.shaded]}>
      <View style={[styles.across, isWide && styles.half]}>
        {lead}
        {aside ? <View style={styles.aside}>{aside}</View> : null}
      </View>
      <View style={[styles.across, styles.figures, isWide && styles.half]}>{children}</View>
    </View>
  );
}

export function HeadRow({ nameLabel, columns, order, onSort }) {
  const { t } = useWording();
  const styles = useStyles();
  const isWide = useIsWide();

  function heading(key, label, shown, style) {
    const sorted = order.key === key;
    const direction = order.descending ? 'descending' : 'ascending';
    return (
      <Touchable
        key={key}
        label={t(sorted ? `table.${direction}` : 'table.sortBy', { column: label })}
        onPress={() => onSort(key)}
        style={[style, styles.heading]}
      >
        <Text
          variant={isWide || key === 'name' ? 'meta' : 'tab'}
          tone={sorted ? 'primary' : 'muted'}
          bold
          style={styles.centred}
        >
          {shown}
        </Text>
        {sorted && <Icon name={order.descending ? 'menu-down' : 'menu-up'} size={16} tone="primary" />}
      </Touchable>
    );
  }
  return (
    <Line lead={heading('name', nameLabel, nameLabel, [styles.name, styles.nameHeading])}>
      {columns.map(({ key, label, short }) => heading(key, label, isWide ? label : short, styles.cell))}
    </Line>
  );
}

export function TableRow({ row, columns, href, linkOf, badge, bar, isTotal = false }) {
  const styles = useStyles();
  const isWide = useIsWide();
  const Name = href ? Touchable : View;
  const lead = (
    <Name href={href} style={styles.name}>
      <Text variant={isWide ? 'body' : 'item'} bold={isTotal} tone={href ? 'primary' : 'text'} numberOfLines={2}>
        {row.name}
      </Text>
      {badge}
    </Name>
  );
  return (
    <Line lead={lead} aside={bar} shaded={isTotal}>
      {columns.map(({ key, label, short, show, list, alarming }) => {
        const text = show(row[key] ?? null);
        const Cell = list ? Touchable : View;
        const tone = row[key] ? 'text' : 'muted';
        return (
          <Cell
            key={key}
            {...(list && { href: linkOf(list), label: `${row.name}, ${label}: ${text}` })}
            style={styles.cell}
          >
            <Text bold={isTotal} tone={alarming && row[key] > 0 ? 'red' : tone} numberOfLines={1} style={styles.figure}>
              {text}
            </Text>
            {!isWide && (
              <Text variant="tab" tone="muted" numberOfLines={1} style={styles.caption}>
                {short}
              </Text>
            )}
          </Cell>
        );
      })}
    </Line>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  line: { borderBottomWidth: 1, borderColor: colors.border },
  shaded: { backgroundColor: colors.panel },
  across: { flexDirection: 'row' },
  half: { flex: 1 },
  name: {
    flex: 1,
    justifyContent: 'center',
    gap: 2,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  nameHeading: { justifyContent: 'flex-start' },
  aside: { width: '45%', justifyContent: 'center', paddingRight: space.md },
  figures: { paddingHorizontal: 2, paddingBottom: 2 },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center', minHeight: TOUCH_TARGET },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 0 },
  centred: { flexShrink: 1, textAlign: 'center' },
  caption: { fontWeight: '400' },
  figure: { fontVariant: ['tabular-nums'] },
}));
