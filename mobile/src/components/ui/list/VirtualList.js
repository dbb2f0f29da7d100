import { useCallback, useEffect, useRef } from 'react';
import { FlatList, useWindowDimensions } from 'react-native';
import { usePullToRefresh } from '../usePullToRefresh';
import { Cell } from './Cell';

/** Draws only the rows near the screen, and returns to the top when `subject` changes. `rowHeight` is an estimate. */
export function VirtualList({ items, keyOf, renderItem, rowHeight, subject, header, footer, onNearEnd, contentStyle }) {
  const list = useRef(null);
  const screenful = Math.ceil(useWindowDimensions().height / rowHeight);
  const renderCell = useCallback(
    ({ item, index }) => <Cell renderItem={renderItem} item={item} index={index} />,
    [renderItem],
  );
  useEffect(() => {
    list.current.scrollToOffset({ offset: 0, animated: false });
  }, [subject]);

  return (
    <FlatList
      ref={list}
      data={items}
      keyExtractor={keyOf}
      renderItem={renderCell}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      onEndReached={onNearEnd}
      onEndReachedThreshold={2}
      initialNumToRender={screenful}
      maxToRenderPerBatch={3}
      updateCellsBatchingPeriod={16}
      windowSize={5}
      refreshControl={usePullToRefresh()}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
    />
  );
}
