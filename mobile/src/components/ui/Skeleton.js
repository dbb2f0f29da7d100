import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles, radius, space } from '../../theme';

export function Skeleton({ rows = 5 }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} style={styles.skeletonRow}>
          <View style={[styles.bone, { width: `${70 - (row % 3) * 14}%` }]} />
          <View style={[styles.bone, styles.smallBone]} />
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ tint }) => ({
  skeletonRow: { gap: space.sm, padding: space.lg },
  bone: { height: 14, borderRadius: radius.sm, backgroundColor: tint('text', 0.08) },
  smallBone: { width: '30%', height: 10 },
}));
