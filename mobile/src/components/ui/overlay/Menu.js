import compact from 'lodash/compact';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Overlay } from './Overlay';
import { makeStyles, radius, space, TOUCH_TARGET } from '../../../theme';
import { performAction } from '../actions';
import { Backdrop } from './Backdrop';
import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const WIDTH = 260;

/** Below the trigger, or above it where there is more room, and never off the screen. */
function place(anchor, window, insets, itemCount) {
  const wanted = anchor.x + WIDTH < window.width ? anchor.x : anchor.x + anchor.width - WIDTH;
  const left = Math.max(space.sm, Math.min(wanted, window.width - WIDTH - space.sm));
  const below = window.height - insets.bottom - anchor.y - anchor.height - space.sm;
  const above = anchor.y - insets.top - space.sm;
  if (below >= Math.min(above, itemCount * TOUCH_TARGET + space.lg))
    return { left, top: anchor.y + anchor.height, maxHeight: below };
  return { left, bottom: window.height - anchor.y, maxHeight: above };
}

function MenuItem({ item, onClose }) {
  const styles = useStyles();
  function choose() {
    onClose();
    performAction(item);
  }
  return (
    <Touchable role="menuitem" disabled={item.disabled} onPress={choose} style={styles.item}>
      {item.icon ? <Icon name={item.icon} size={20} tone={item.danger ? 'error' : 'muted'} /> : null}
      <Text tone={item.danger ? 'error' : 'text'} bold={item.selected} style={styles.label}>
        {item.label}
      </Text>
      {item.count !== undefined && <Text variant="meta" tone="muted">{` ${item.count}`}</Text>}
      {item.selected && <Icon name="check" size={20} tone="primary" />}
    </Touchable>
  );
}

/** `renderTrigger(open)` replaces the three dots. */
export function Menu({ items, label, icon = 'dots-vertical', renderTrigger }) {
  const { t } = useTranslation();
  const [trigger, setTrigger] = useState(null);
  const [anchor, setAnchor] = useState(null);
  const shown = compact(items);
  if (shown.length === 0 && !renderTrigger) return null;

  function open() {
    setAnchor({ x: 0, y: 0, width: 0, height: 0, measuring: true });
    trigger.measureInWindow((x, y, width, height) => setAnchor((current) => current && { x, y, width, height }));
  }

  const name = label ?? t('more');
  return (
    <View ref={setTrigger} collapsable={false}>
      {renderTrigger ? (
        renderTrigger(open)
      ) : (
        <IconButton label={name} icon={icon} aria-haspopup="menu" onPress={open} />
      )}
      {anchor && <Popup label={name} items={shown} anchor={anchor} onClose={() => setAnchor(null)} />}
    </View>
  );
}

function Popup({ label, items, anchor, onClose }) {
  const styles = useStyles();
  const position = place(anchor, useWindowDimensions(), useSafeAreaInsets(), items.length);
  return (
    <Overlay label={label} onClose={onClose}>
      <Backdrop clear onPress={onClose} />
      <View style={[styles.popup, position, anchor.measuring && styles.unplaced]}>
        <ScrollView role="menu" aria-label={label} keyboardShouldPersistTaps="handled">
          {items.map((item, index) => (
            <MenuItem key={index} item={item} onClose={onClose} />
          ))}
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  popup: {
    position: 'absolute',
    width: WIDTH,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.25)',
  },
  unplaced: { opacity: 0 },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  label: { flex: 1 },
}));
