import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { space, TOUCH_TARGET, type } from '../../../theme';
import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useBoxStyle } from './FieldFrame';

/** Looks like a field, and opens the dialog in which its value is chosen. */
export function OpenerBox({ label, text, placeholder, icon, onPress, onClear, error, disabled, inputRef }) {
  const { t } = useTranslation();
  const box = useBoxStyle({ error, disabled });
  function open() {
    Keyboard.dismiss();
    onPress();
  }
  return (
    <View style={styles.holder}>
      <Touchable
        ref={inputRef}
        label={text ? `${label}: ${text}` : label}
        aria-haspopup="dialog"
        disabled={disabled}
        onPress={open}
        style={[box, styles.opener]}
      >
        <Text tone={text ? 'text' : 'muted'} numberOfLines={2} style={type.input}>
          {text || placeholder || t('choose')}
        </Text>
      </Touchable>
      {text && onClear && !disabled ? (
        <IconButton label={t('removeNamed', { name: text })} icon="close" onPress={onClear} style={styles.clear} />
      ) : (
        <Icon name={icon} size={20} style={styles.icon} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  holder: { justifyContent: 'center' },
  opener: { justifyContent: 'center', paddingVertical: space.sm, paddingRight: TOUCH_TARGET },
  clear: { position: 'absolute', right: 0 },
  icon: { position: 'absolute', right: space.md, pointerEvents: 'none' },
});
