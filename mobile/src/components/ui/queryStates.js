import { useTranslation } from 'react-i18next';
import { probeServer } from '../../api/connection';
import { errorMessage, isRefusal } from '../../api/errors';
import { EmptyState } from './EmptyState';
import { NotAvailable } from './NotAvailable';
import { Notice } from './Notice';
import { Skeleton } from './Skeleton';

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
