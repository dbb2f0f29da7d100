import { Text as NativeText } from 'react-native';
import { type, useTheme } from '../../theme';

const BOLD = { fontWeight: '700' };

export function Text({ variant = 'body', tone = 'text', bold = false, style, ...props }) {
  const { colors } = useTheme();
  return <NativeText style={[type[variant], { color: colors[tone] }, bold && BOLD, style]} {...props} />;
}
