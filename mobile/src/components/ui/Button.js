import { View } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';
import { makeStyles, radius, space, TOUCH_TARGET, type, useTheme } from '../../theme';
import { performAction, requireLabel } from './actions';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MODES = { primary: 'contained', outline: 'outlined', text: 'text' };
const LARGEST_BADGE = 99;

export function Button({ label, icon, variant = 'primary', danger, busy, disabled, style, ...action }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const filled = variant === 'primary';
  const fill = danger ? colors.dangerFill : colors.fill;
  const ink = danger ? colors.error : colors.primary;
  const renderIcon = ({ color, size }) =>
    busy ? <Spinner inline color={color} /> : <Icon name={icon} size={size} color={color} />;
  return (
    <PaperButton
      mode={MODES[variant]}
      icon={busy || icon ? renderIcon : undefined}
      disabled={disabled}
      buttonColor={filled ? fill : undefined}
      textColor={filled ? colors.onFill : ink}
      accessibilityLabel={requireLabel(label)}
      onPress={() => busy || performAction(action)}
      style={[styles.button, style]}
      contentStyle={styles.content}
      labelStyle={styles.label}
    >
      {label}
    </PaperButton>
  );
}

export function IconButton({ label, icon, tone = 'muted', danger, badge, busy, style, ...props }) {
  const styles = useStyles();
  return (
    <Touchable label={requireLabel(label)} style={[styles.iconButton, style]} {...props}>
      {busy ? <Spinner inline /> : <Icon name={icon} tone={danger ? 'error' : tone} />}
      {badge > 0 && (
        <View style={styles.badge}>
          <Text variant="tab" tone="onFill" maxFontSizeMultiplier={1.3}>
            {badge > LARGEST_BADGE ? `${LARGEST_BADGE}+` : badge}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

export function Fab({ label, icon = 'plus', ...action }) {
  const styles = useStyles();
  return (
    <Touchable label={requireLabel(label)} style={styles.fab} {...action}>
      <Icon name={icon} tone="onFill" />
      <Text variant="item" tone="onFill">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: { borderRadius: radius.md, maxWidth: '100%' },
  content: { minHeight: TOUCH_TARGET },
  label: { fontSize: type.body.fontSize, fontWeight: '600', letterSpacing: 0, fontFamily: 'System' },
  iconButton: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: {
    position: 'absolute',
    top: space.xs,
    right: 2,
    minWidth: 16,
    paddingHorizontal: space.xs,
    paddingVertical: 1,
    alignItems: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.dangerFill,
  },
  fab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 52,
    paddingLeft: space.lg,
    paddingRight: space.lg + space.xs,
    borderRadius: radius.xl,
    backgroundColor: colors.fill,
    boxShadow: '0 2px 8px rgba(0, 0, 0, 0.25)',
  },
}));
