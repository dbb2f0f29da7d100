import debounce from 'lodash/debounce';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { space, TOUCH_TARGET, useTheme } from '../../theme';
import { requireLabel } from './actions';
import { IconButton } from './Button';
import { useBoxStyle } from './form/FieldFrame';
import { Icon } from './Icon';

const DEBOUNCE = 250;
const PAUSE = 150;

/** `onPause` hears the text a little before `onSearch` does, in time to fetch what that will show. */
export function SearchBox({ label, value = '', onPause, onSearch, onSubmit, style, ...props }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const box = useBoxStyle({});
  const input = useRef(null);
  const [text, setText] = useState(value);
  const reported = useRef(value);
  const [sooner] = useState(() => debounce((report) => report(), PAUSE));
  const [later] = useState(() => debounce((report) => report(), DEBOUNCE));

  // A value from outside (a recent search, Back) replaces the text. The echo of our own report must not: typing has gone on since.
  useEffect(() => {
    if (value === reported.current) return;
    later.cancel();
    reported.current = value;
    setText(value);
  }, [value, later]);
  useEffect(() => sooner.cancel, [sooner]);
  useEffect(() => later.cancel, [later]);

  function change(typed) {
    setText(typed);
    sooner(() => onPause?.(typed));
    later(() => {
      sooner.cancel();
      reported.current = typed;
      onSearch?.(typed);
    });
  }

  function clear() {
    change('');
    later.flush();
    input.current.focus();
  }

  function submit() {
    later.flush();
    onSubmit?.(text);
  }

  return (
    <View style={[styles.holder, style]}>
      <TextInput
        ref={input}
        role="searchbox"
        aria-label={requireLabel(label)}
        placeholder={label}
        placeholderTextColor={colors.muted}
        value={text}
        onChangeText={change}
        onSubmitEditing={submit}
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        style={[box, styles.input]}
        {...props}
      />
      <Icon name="magnify" size={20} style={styles.icon} />
      {text !== '' && <IconButton label={t('clear')} icon="close" onPress={clear} style={styles.clear} />}
    </View>
  );
}

const styles = StyleSheet.create({
  holder: { justifyContent: 'center' },
  input: { paddingLeft: 40, paddingRight: TOUCH_TARGET },
  icon: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
