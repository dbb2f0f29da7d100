import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { space, TOUCH_TARGET, useTheme } from '../../../theme';
import { IconButton } from '../Button';
import { Text } from '../Text';
import { FieldFrame, useBoxStyle } from './FieldFrame';
import { parseNumber } from './parseNumber';
import { useField } from './useField';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false };
const KINDS = {
  email: { ...VERBATIM, inputMode: 'email', autoComplete: 'email' },
  url: { ...VERBATIM, inputMode: 'url' },
  password: { ...VERBATIM, autoComplete: 'current-password', secureTextEntry: true },
  newPassword: { ...VERBATIM, autoComplete: 'new-password', secureTextEntry: true },
};

export function Input({
  label,
  hint,
  error,
  value,
  onChange,
  onSubmit,
  inputRef,
  kind,
  multiline,
  required,
  disabled,
  suffix,
  style,
  ...props
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const box = useBoxStyle({ error, disabled });
  const [revealed, setRevealed] = useState(false);
  const isSecret = Boolean(KINDS[kind]?.secureTextEntry);

  // In a text area Enter starts a line, so it takes Ctrl or ⌘ to submit.
  function submitOnChord({ nativeEvent: { key, ctrlKey, metaKey } }) {
    if (key === 'Enter' && (ctrlKey || metaKey)) onSubmit?.();
  }

  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      <View style={styles.holder}>
        <TextInput
          ref={inputRef}
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-required={required}
          value={value ?? ''}
          onChangeText={onChange}
          onSubmitEditing={multiline ? undefined : () => onSubmit?.()}
          onKeyPress={multiline ? submitOnChord : undefined}
          multiline={multiline}
          readOnly={disabled}
          placeholderTextColor={colors.muted}
          style={[box, multiline && styles.multiline, (isSecret || suffix) && styles.roomAtEnd]}
          {...KINDS[kind]}
          secureTextEntry={isSecret && !revealed}
          {...props}
        />
        {isSecret && (
          <IconButton
            label={t(revealed ? 'hideCharacters' : 'showCharacters')}
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            onPress={() => setRevealed(!revealed)}
            style={styles.reveal}
          />
        )}
        {suffix ? (
          <Text tone="muted" style={styles.suffix}>
            {suffix}
          </Text>
        ) : null}
      </View>
    </FieldFrame>
  );
}

/** Overlong text is refused with a message rather than cut, which would lose the end of a paste unnoticed. */
export function TextField({ minLength = 0, maxLength = Infinity, ...props }) {
  const field = useField(props, (text) => {
    if (text.length > maxLength) return { code: 'too_long', limit: maxLength };
    if (text.length < minLength) return { code: 'too_short', limit: minLength };
    return props.kind === 'email' && !/^\S+@\S+$/.test(text.trim()) && { code: 'not_an_email' };
  });
  return <Input {...field} />;
}

export function NumberField({ min = -Infinity, max = Infinity, decimals = false, ...props }) {
  const { value, onChange, ...field } = useField(props, (number) => {
    if (Number.isNaN(number)) return { code: 'not_a_number' };
    if (!decimals && !Number.isInteger(number)) return { code: 'not_whole' };
    if (number < min) return { code: 'too_small', limit: min };
    return number > max && { code: 'too_large', limit: max };
  });
  // The text as typed ("87,") stands for as long as it means the form's value.
  const [typed, setTyped] = useState('');
  const text = Object.is(parseNumber(typed), value ?? null) ? typed : String(value ?? '');

  function change(next) {
    setTyped(next);
    onChange(parseNumber(next));
  }
  return <Input inputMode={decimals ? 'decimal' : 'numeric'} value={text} onChange={change} {...field} />;
}

const styles = StyleSheet.create({
  holder: { justifyContent: 'center' },
  multiline: { minHeight: 2 * TOUCH_TARGET + space.sm, paddingVertical: space.gap, textAlignVertical: 'top' },
  roomAtEnd: { paddingRight: TOUCH_TARGET + space.lg },
  reveal: { position: 'absolute', right: 0 },
  suffix: { position: 'absolute', right: space.md, pointerEvents: 'none' },
});
