import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, useIsWide } from '../../../theme';
import { EmptyState } from '../EmptyState';
import { column } from '../layout';
import { ScreenLayout } from '../screen/screenLayout';
import { Spinner } from '../Spinner';
import { NoData, ReloadFailure } from '../queryStates';
import { VirtualList } from './VirtualList';

const TWO_LINE_ROW = 63;

const idOf = (item, index) => String(item.id ?? index);

export function PagedList({
  query,
  items = query.items,
  keyOf = idOf,
  rowHeight = TWO_LINE_ROW,
  empty,
  header,
  contentStyle,
  ...list
}) {
  const { width, bottomSpace } = useContext(ScreenLayout);
  const inset = useIsWide() && width !== 'dialog';

  function loadMore() {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isError && !query.isPlaceholderData)
      query.fetchNextPage();
  }

  const placeholder = query.data === undefined ? <NoData query={query} /> : empty && <EmptyState {...empty} />;
  const failure = query.data !== undefined && <ReloadFailure query={query} style={styles.failure} />;
  return (
    <VirtualList
      items={items}
      keyOf={keyOf}
      rowHeight={rowHeight}
      header={
        <View>
          {header}
          {!query.isFetchNextPageError && failure}
        </View>
      }
      footer={
        <View>
          {items.length === 0 && placeholder}
          {query.isFetchingNextPage && <Spinner />}
          {query.isFetchNextPageError && failure}
        </View>
      }
      onNearEnd={loadMore}
      contentStyle={[column(width), inset && styles.inset, { paddingBottom: bottomSpace }, contentStyle]}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: space.lg },
  failure: { margin: space.sm },
});
