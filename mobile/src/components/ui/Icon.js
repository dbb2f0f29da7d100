import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import memoize from 'lodash/memoize';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../theme';

const stylesOf = memoize((size) =>
  StyleSheet.create({ box: { width: size, height: size, lineHeight: size, userSelect: 'none' } }),
);

/** Always decoration: the control or the text beside it carries the meaning. */
export const Icon = memo(function Icon({ name, size = 24, tone = 'muted', color, style }) {
  const { colors } = useTheme();
  const { box } = stylesOf(size);
  return (
    <MaterialCommunityIcons aria-hidden name={name} size={size} color={color ?? colors[tone]} style={[box, style]} />
  );
});
