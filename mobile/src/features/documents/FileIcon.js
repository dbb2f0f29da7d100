import { memo } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/ui';
import { radius, sizedStyles, useTints } from '../../theme';
import { lookOf } from './fileTypes';

const stylesOf = sizedStyles((size) => ({
  tile: { width: size, height: size, borderRadius: radius.md, alignItems: 'center', justifyContent: 'center' },
}));

/** `type` is a document's type, null for one without a file, `folder` or `shared`. */
export const FileIcon = memo(function FileIcon({ type, size = 40 }) {
  const tints = useTints();
  const { icon, tone } = lookOf(type);
  return (
    <View style={[stylesOf(size).tile, tints[tone]]}>
      <Icon name={icon} tone={tone} size={size * 0.6} />
    </View>
  );
});
