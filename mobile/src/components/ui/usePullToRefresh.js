import { useState } from 'react';
import { Platform, RefreshControl } from 'react-native';
import { isOnline, probeServer } from '../../api/connection';
import { refreshData } from '../../api/queryClient';
import { useTheme } from '../../theme';

/** A scroll view's `refreshControl`, which reloads all that is on screen. */
export function usePullToRefresh() {
  const { colors } = useTheme();
  const [refreshing, setRefreshing] = useState(false);
  if (Platform.OS === 'web') return undefined;

  async function refresh() {
    setRefreshing(true);
    await (isOnline() ? refreshData() : probeServer());
    setRefreshing(false);
  }
  return (
    <RefreshControl refreshing={refreshing} onRefresh={refresh} tintColor={colors.primary} colors={[colors.fill]} />
  );
}
