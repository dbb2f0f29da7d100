import compact from 'lodash/compact';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { makeStyles, radius, space, TOUCH_TARGET, useTints } from '../../theme';
import { requireLabel } from './actions';
import { Icon } from './Icon';
import { Menu } from './overlay/Menu';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function StatusChip({ label, tone = 'slate', icon }) {
  const styles = useStyles();
  return (
    <View style={[styles.status, useTints()[tone]]}>
      {icon ? <Icon name={icon} size={14} tone={tone} /> : null}
      <Text variant="meta" tone={tone} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

/** The pill is 32 high; the area that takes the tap is a full touch target. With only `onRemove`, the whole chip removes. */
export function FilterChip({ label, selected, count, icon, trailingIcon, onRemove, ...press }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const tone = selected ? 'onFill' : 'text';
  const removal = onRemove && { label: t('removeNamed', { name: label }), onPress: onRemove };
  const hasOwnAction = Boolean(press.onPress || press.href);
  const isSplit = Boolean(removal) && hasOwnAction;
  const endIcon = removal && !isSplit ? 'close' : !removal && trailingIcon;
  const main = hasOwnAction
    ? { 'aria-pressed': trailingIcon ? undefined : selected, ...press }
    : { ...press, ...removal };

  return (
    <View style={styles.chip}>
      <View style={[styles.pill, selected && styles.solid]} />
      <Touchable style={[styles.target, isSplit && styles.beforeRemove]} {...main}>
        {icon ? <Icon name={icon} size={16} tone={tone} /> : null}
        <Text variant="meta" tone={tone} numberOfLines={1} style={styles.label}>
          {requireLabel(label)}
        </Text>
        {typeof count === 'number' && <Text variant="meta" tone={selected ? tone : 'muted'}>{` ${count}`}</Text>}
        {endIcon ? <Icon name={endIcon} size={16} tone={tone} /> : null}
      </Touchable>
      {isSplit && (
        <Touchable style={styles.target} {...removal}>
          <Icon name="close" size={16} tone={tone} />
        </Touchable>
      )}
    </View>
  );
}

/** A filter with several values. It shows the chosen one, and `clearable` lets it be taken off. */
export function MenuChip({ label, value, options, onChange, clearable = false }) {
  const choices = compact(options);
  const chosen = choices.find((option) => option.value === value);
  const items = choices.map((option) => ({
    ...option,
    selected: option === chosen,
    onPress: () => onChange(option.value),
  }));
  const renderChip = (open) => (
    <FilterChip
      label={chosen?.label ?? label}
      aria-label={chosen ? `${label}: ${chosen.label}` : label}
      aria-haspopup="menu"
      trailingIcon="chevron-down"
      selected={clearable && Boolean(chosen)}
      onPress={open}
      onRemove={clearable && chosen ? () => onChange(undefined) : undefined}
    />
  );
  return <Menu label={label} items={items} renderTrigger={renderChip} />;
}

/** Returns to its start when `subject` changes. */
export function ChipRow({ subject, style, children }) {
  const styles = useStyles();
  const scroller = useRef(null);
  useEffect(() => {
    if (subject) scroller.current.scrollTo({ x: 0, animated: false });
  }, [subject]);
  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, style]}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1, fontWeight: '600' },
  chip: { flexDirection: 'row', maxWidth: 280 },
  pill: {
    position: 'absolute',
    top: 6,
    bottom: 6,
    left: 0,
    right: 0,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  solid: { borderColor: colors.fill, backgroundColor: colors.fill },
  target: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    backgroundColor: 'transparent',
  },
  beforeRemove: { paddingRight: 0 },
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { gap: space.sm, alignItems: 'center' },
}));
