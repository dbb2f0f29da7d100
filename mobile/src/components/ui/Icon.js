import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';
import { sizedStyles, useTheme } from '../../theme';

const stylesOf = sizedStyles((size) => ({ box: { width: size, height: size, lineHeight: size, userSelect: 'none' } }));

/** Always decoration: the control or the text beside it carries the meaning. */
export const Icon = memo(function Icon({ name, size = 24, tone = 'muted', color, style }) {
  const { colors } = useTheme();
  const { box } = stylesOf(size);
  return (
    <MaterialCommunityIcons aria-hidden name={name} size={size} color={color ?? colors[tone]} style={[box, style]} />
  );
});
