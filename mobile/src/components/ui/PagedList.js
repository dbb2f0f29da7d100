import { memo, useCallback, useContext, useDeferredValue, useMemo } from 'react';
import { FlatList, View } from 'react-native';
import { makeStyles, space, useIsWide } from '../../theme';
import { column } from './layout';
import { ScreenLayout } from './screenLayout';
import { Spinner } from './Spinner';
import { EmptyState, NoData, ReloadFailure } from './states';
import { usePullToRefresh } from './usePullToRefresh';

const idOf = (item, index) => String(item.id ?? index);

// The list redraws every mounted cell on each step of a scroll, and a screen every row when a page arrives.
// Here a row skips the first, and does the second in the background, in slices that leave scrolling smooth.
const Cell = memo(function Cell({ renderItem, item, index }) {
  return useDeferredValue(useMemo(() => renderItem(item, index), [renderItem, item, index]));
});

export function PagedList({
  query,
  items = query.items,
  renderItem,
  empty,
  header,
  footer,
  contentContainerStyle,
  ...props
}) {
  const styles = useStyles();
  const { width, bottomSpace } = useContext(ScreenLayout);
  const inset = useIsWide() && width !== 'dialog';
  const refreshControl = usePullToRefresh();
  const renderCell = useCallback(
    ({ item, index }) => <Cell renderItem={renderItem} item={item} index={index} />,
    [renderItem],
  );

  function loadMore() {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isError && !query.isPlaceholderData)
      query.fetchNextPage();
  }

  const placeholder = query.data === undefined ? <NoData query={query} /> : empty && <EmptyState {...empty} />;
  const failure = query.data !== undefined && <ReloadFailure query={query} style={styles.failure} />;
  return (
    <FlatList
      data={items}
      keyExtractor={idOf}
      renderItem={renderCell}
      ListHeaderComponent={
        <View>
          {header}
          {!query.isFetchNextPageError && failure}
        </View>
      }
      ListEmptyComponent={placeholder || null}
      ListFooterComponent={
        <View>
          {query.isFetchingNextPage && <Spinner />}
          {query.isFetchNextPageError && failure}
          {footer}
        </View>
      }
      onEndReached={loadMore}
      onEndReachedThreshold={2}
      initialNumToRender={14}
      maxToRenderPerBatch={3}
      updateCellsBatchingPeriod={16}
      windowSize={5}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        column(width),
        inset && styles.inset,
        { paddingBottom: bottomSpace },
        contentContainerStyle,
      ]}
      {...props}
    />
  );
}

const useStyles = makeStyles(() => ({
  inset: { paddingHorizontal: space.lg },
  failure: { margin: space.sm },
}));
