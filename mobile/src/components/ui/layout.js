import memoize from 'lodash/memoize';
import { StyleSheet, View } from 'react-native';
import { space, widths } from '../../theme';

const gapOf = memoize((gap) => StyleSheet.create({ spaced: { gap } }).spaced);

export function Stack({ gap = space.gap, style, ...props }) {
  return <View style={[gapOf(gap), style]} {...props} />;
}

export function Inline({ gap = space.sm, rowGap = gap, wrap = true, spread = false, style, ...props }) {
  return (
    <View
      style={[styles.inline, wrap && styles.wrap, spread && styles.spread, { columnGap: gap, rowGap }, style]}
      {...props}
    />
  );
}

/** The style that centres content and keeps it readable on a wide screen. */
export const column = (width) => ({
  width: '100%',
  maxWidth: widths[width],
  alignSelf: 'center',
  marginHorizontal: 'auto',
});

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
