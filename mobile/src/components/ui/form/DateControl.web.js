import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { unstable_createElement as createElement } from 'react-native-web';
import { useBoxStyle } from './FieldFrame';

const LAST_DAY = '9999-12-31';
const NativeInput = (props) => createElement('input', props);

function valueOf(text, withTime) {
  if (!isValid(parseISO(text))) return null;
  return withTime ? parseISO(text).toISOString() : text;
}

const textOf = (value, withTime) =>
  value && withTime ? lightFormat(parseISO(value), "yyyy-MM-dd'T'HH:mm") : (value ?? '');

export function DateControl({
  label,
  value,
  onChange,
  onSubmit,
  withTime,
  min,
  max = LAST_DAY,
  error,
  disabled,
  inputRef,
}) {
  const box = useBoxStyle({ error, disabled });
  // Half-typed dates stay as they are: putting one back through a Date could change it under the user's fingers.
  const [typed, setTyped] = useState('');
  const text = valueOf(typed, withTime) === (value || null) ? typed : textOf(value, withTime);

  function change({ target }) {
    setTyped(target.value);
    onChange(valueOf(target.value, withTime));
  }

  return (
    <NativeInput
      ref={inputRef}
      type={withTime ? 'datetime-local' : 'date'}
      aria-label={label}
      aria-invalid={Boolean(error)}
      disabled={disabled}
      min={min && withTime ? `${min}T00:00` : min}
      max={withTime ? `${max}T23:59` : max}
      value={text}
      onChange={change}
      onKeyDown={(event) => event.key === 'Enter' && onSubmit?.()}
      style={[box, styles.input]}
    />
  );
}

const styles = StyleSheet.create({ input: { width: '100%', boxSizing: 'border-box', fontFamily: 'System' } });
