import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/format';
import { makeStyles, space } from '../../../theme';
import { Icon } from '../Icon';
import { Inline } from '../layout';
import { Text } from '../Text';

/** When the oldest of the data now on screen was loaded. */
function useLoadedAt() {
  const cache = useQueryClient().getQueryCache();
  const [loadedAt, setLoadedAt] = useState(null);
  useEffect(() => {
    function look() {
      const times = cache.findAll({ type: 'active' }).map(({ state }) => state.dataUpdatedAt);
      setLoadedAt(times.some(Boolean) ? Math.min(...times.filter(Boolean)) : null);
    }
    look();
    return cache.subscribe(({ type }) => type === 'observerAdded' && look());
  }, [cache]);
  return loadedAt;
}

export function OfflineBanner({ query }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const oldest = useLoadedAt();
  const loadedAt = query?.dataUpdatedAt || oldest;
  return (
    <Inline role="status" wrap={false} style={styles.banner}>
      <Icon name="cloud-off-outline" size={16} tone="warning" />
      <Text variant="meta" style={styles.text}>
        {loadedAt ? t('offlineSince', { time: format.dateTime(loadedAt) }) : t('offlineBanner')}
      </Text>
    </Inline>
  );
}

const useStyles = makeStyles(({ tint }) => ({
  banner: {
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: 6,
    backgroundColor: tint('warning'),
  },
  text: { flexShrink: 1 },
}));
