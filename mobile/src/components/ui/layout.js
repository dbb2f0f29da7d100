import { StyleSheet, View } from 'react-native';
import { sizedStyles, space, widths } from '../../theme';

const gapsOf = sizedStyles((gap) => ({ betweenRows: { rowGap: gap }, betweenColumns: { columnGap: gap } }));

export function Stack({ gap = space.gap, style, ...props }) {
  return <View style={[gapsOf(gap).betweenRows, style]} {...props} />;
}

export function Inline({ gap = space.sm, rowGap = gap, wrap = true, spread = false, style, ...props }) {
  const gaps = [gapsOf(gap).betweenColumns, gapsOf(rowGap).betweenRows];
  return <View style={[styles.inline, wrap && styles.wrap, spread && styles.spread, gaps, style]} {...props} />;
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
