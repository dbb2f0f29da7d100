import { StyleSheet } from 'react-native';
import { unstable_createElement as createElement } from 'react-native-web';
import { Icon } from '../Icon';
import { Inline } from '../layout';
import { useBoxStyle } from './FieldFrame';
import { space, TOUCH_TARGET } from '../../../theme';

const NativeSelect = (props) => createElement('select', props);

/** The browser's own list, which works with a keyboard and a screen reader. */
export function SelectControl({ label, labels, chosen, onChoose, placeholder, error, disabled, inputRef }) {
  const box = useBoxStyle({ error, disabled });
  return (
    <Inline wrap={false}>
      <NativeSelect
        ref={inputRef}
        aria-label={label}
        aria-invalid={Boolean(error)}
        disabled={disabled}
        value={chosen}
        onChange={(event) => onChoose(Number(event.target.value))}
        style={[box, styles.select]}
      >
        {chosen < 0 && (
          <option value={chosen} disabled>
            {placeholder}
          </option>
        )}
        {labels.map((text, index) => (
          <option key={index} value={index}>
            {text}
          </option>
        ))}
      </NativeSelect>
      <Icon name="chevron-down" size={20} style={styles.arrow} />
    </Inline>
  );
}

const styles = StyleSheet.create({
  select: {
    width: '100%',
    paddingRight: TOUCH_TARGET,
    appearance: 'none',
    fontFamily: 'System',
    textOverflow: 'ellipsis',
  },
  arrow: { position: 'absolute', right: space.md, pointerEvents: 'none' },
});
