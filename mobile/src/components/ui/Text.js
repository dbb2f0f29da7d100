import mapValues from 'lodash/mapValues';
import { StyleSheet, Text as NativeText } from 'react-native';
import { makeStyles, type } from '../../theme';

// Registered styles, which the web turns into classes once instead of writing them onto every element.
const variants = StyleSheet.create({ ...type, bold: { fontWeight: '700' } });
const useTones = makeStyles(({ colors }) => mapValues(colors, (color) => ({ color })));

export function Text({ variant = 'body', tone = 'text', bold = false, style, ...props }) {
  const tones = useTones();
  return <NativeText style={[variants[variant], tones[tone], bold && variants.bold, style]} {...props} />;
}
