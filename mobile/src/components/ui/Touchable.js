import { Pressable } from 'react-native';
import { makeStyles } from '../../theme';
import { performAction } from './actions';

// react-native-web presses these on Enter only.
const DEAF_TO_SPACE = ['switch', 'checkbox', 'tab'];

/** A pressable area that shows hover and press. Without `label`, the text inside it is its name. */
export function Touchable({ label, onPress, href, writes, disabled, style, ...props }) {
  const styles = useStyles();
  const press = () => performAction({ onPress, href, writes });

  function pressOnSpace(event) {
    if (event.key !== ' ') return;
    event.preventDefault();
    press();
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={press}
      onKeyDown={DEAF_TO_SPACE.includes(props.role) && !disabled ? pressOnSpace : undefined}
      style={({ pressed, hovered }) => [
        hovered && styles.hovered,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const useStyles = makeStyles(({ tint }) => ({
  hovered: { backgroundColor: tint('text', 0.04) },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
}));
