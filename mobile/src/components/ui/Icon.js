import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useTheme } from '../../theme';

/** Always decoration: the control or the text beside it carries the meaning. */
export function Icon({ name, size = 24, tone = 'muted', color, style }) {
  const { colors } = useTheme();
  const box = { width: size, height: size, lineHeight: size, userSelect: 'none' };
  return (
    <MaterialCommunityIcons aria-hidden name={name} size={size} color={color ?? colors[tone]} style={[box, style]} />
  );
}
