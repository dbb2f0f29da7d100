import { StyleSheet, View } from 'react-native';
import { space, widths } from '../../theme';

export function Stack({ gap = space.gap, style, ...props }) {
  return <View style={[{ gap }, style]} {...props} />;
}

export function Inline({ gap = space.sm, wrap = true, spread = false, style, ...props }) {
  return <View style={[styles.inline, wrap && styles.wrap, spread && styles.spread, { gap }, style]} {...props} />;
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
