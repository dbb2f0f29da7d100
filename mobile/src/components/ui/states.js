import { router, usePathname } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { probeServer } from '../../api/connection';
import { errorMessage, isRefusal } from '../../api/errors';
import { DESTINATIONS, isAt } from '../../navigation/destinations';
import { makeStyles, radius, space } from '../../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Notice } from './Notice';
import { Text } from './Text';

export function EmptyState({ icon = 'tray', title, message, action }) {
  const styles = useStyles();
  return (
    <View style={styles.empty}>
      <Icon name={icon} size={40} />
      <Text variant="section" style={styles.centred}>
        {title}
      </Text>
      {message ? (
        <Text tone="muted" style={styles.centred}>
          {message}
        </Text>
      ) : null}
      {action ? <Button variant="outline" style={styles.action} {...action} /> : null}
    </View>
  );
}

/** Says that the reader may not have this, and leads on to the section that it belongs to. */
export function NotAvailable({ message, action }) {
  const { t } = useTranslation();
  const path = usePathname();
  const { key, href } = DESTINATIONS.find((destination) => isAt(destination, path)) ?? DESTINATIONS[0];
  const label = href === '/' ? t('deadEnd.goHome') : t('deadEnd.goTo', { section: t(`nav.${key}`) });
  const wayOn = action ?? { label, onPress: () => router.replace(href) };
  return <EmptyState icon="lock-outline" title={t('notLoaded.refused')} message={message} action={wayOn} />;
}

function Skeleton({ rows = 5 }) {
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

/** What stands in for a query that has no data: loading, offline, refused or failed. */
export function NoData({ query, rows }) {
  const { t } = useTranslation();
  if (query.isPaused || query.error?.code === 'offline') {
    const retry = { label: t('retry'), onPress: () => probeServer().then(() => query.refetch()) };
    return (
      <EmptyState
        icon="cloud-off-outline"
        title={t('notLoaded.offline')}
        message={t('notLoaded.offlineHelp')}
        action={retry}
      />
    );
  }
  if (!query.isError || query.isFetching) return <Skeleton rows={rows} />;
  if (isRefusal(query.error)) return <NotAvailable message={errorMessage(query.error)} />;
  const retry = { label: t('retry'), onPress: query.refetch };
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('notLoaded.failed')}
      message={errorMessage(query.error)}
      action={retry}
    />
  );
}

/** Says that the data on screen could not be brought up to date. Being offline has the screen's own banner. */
export function ReloadFailure({ query, style }) {
  const { t } = useTranslation();
  if (!query.isError || query.error.code === 'offline') return null;
  const retry = {
    label: t('retry'),
    busy: query.isFetching,
    onPress: query.isFetchNextPageError ? query.fetchNextPage : query.refetch,
  };
  return <Notice tone="warning" message={errorMessage(query.error)} action={retry} style={style} />;
}

export function QueryState({ query, rows, children }) {
  if (query.data === undefined) return <NoData query={query} rows={rows} />;
  return (
    <>
      <ReloadFailure query={query} />
      {children(query.data)}
    </>
  );
}

const useStyles = makeStyles(({ tint }) => ({
  empty: { alignItems: 'center', gap: space.sm, paddingHorizontal: space.xl, paddingVertical: 2 * space.xl },
  centred: { textAlign: 'center', maxWidth: 420 },
  action: { marginTop: space.sm },
  skeletonRow: { gap: space.sm, padding: space.lg },
  bone: { height: 14, borderRadius: radius.sm, backgroundColor: tint('text', 0.08) },
  smallBone: { width: '30%', height: 10 },
}));
