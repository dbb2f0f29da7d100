import { View } from 'react-native';
import { Icon } from '../../components/ui';
import { makeStyles, radius, useTheme } from '../../theme';
import { lookOf } from './fileTypes';

const useStyles = makeStyles(() => ({
  tile: { borderRadius: radius.md, alignItems: 'center', justifyContent: 'center' },
}));

/** `type` is a document's type, null for one without a file, `folder` or `shared`. */
export function FileIcon({ type, size = 40 }) {
  const styles = useStyles();
  const { tint } = useTheme();
  const { icon, tone } = lookOf(type);
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: tint(tone) }]}>
      <Icon name={icon} tone={tone} size={size * 0.6} />
    </View>
  );
}
