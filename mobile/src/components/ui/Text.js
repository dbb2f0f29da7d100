import { StyleSheet, Text as NativeText } from 'react-native';
import { type, useInks } from '../../theme';

const variants = StyleSheet.create({ ...type, bold: { fontWeight: '700' } });

export function Text({ variant = 'body', tone = 'text', bold = false, style, ...props }) {
  return <NativeText style={[variants[variant], useInks()[tone], bold && variants.bold, style]} {...props} />;
}
