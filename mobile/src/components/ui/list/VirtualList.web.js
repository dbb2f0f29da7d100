// FlatList's web build measures each row in a timer of its own, and redraws inside the scroll event: it drops frames.
import { observeElementOffset, useVirtualizer } from '@tanstack/react-virtual';
import { useIsFocused } from 'expo-router';
import { useCallback, useDeferredValue, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Cell } from './Cell';

const SPARE_ROWS = 10;
// Once the reader scrolls, the next page is asked for this many rows ahead, so that it is here in time.
const ROWS_AHEAD = 25;
const SLOT = { display: 'flex', flexDirection: 'column' };

// Under another screen a list is hidden, and its offset and sizes all read 0. Those are ignored, to keep the reader's place.
const observeWhileShown = (list, report) =>
  observeElementOffset(list, (offset, isScrolling) =>
    report(list.scrollElement.clientHeight > 0 ? offset : list.scrollOffset, isScrolling),
  );

export function VirtualList({ items, keyOf, renderItem, rowHeight, subject, header, footer, onNearEnd, contentStyle }) {
  const scroller = useRef(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  // The first screenful is drawn at once, and the spare rows in the background, or as soon as the reader scrolls.
  const hasScreenful = useDeferredValue(items.length > 0, false);
  const [hasScrolled, setHasScrolled] = useState(false);

  // eslint-disable-next-line react-hooks/incompatible-library -- a warning for React Compiler, which the app does not use
  const list = useVirtualizer({
    count: items.length,
    getScrollElement: () => scroller.current,
    getItemKey: useCallback((index) => keyOf(items[index], index), [keyOf, items]),
    estimateSize: () => rowHeight,
    overscan: hasScreenful || hasScrolled ? SPARE_ROWS : 0,
    onChange: ({ isScrolling }) => isScrolling && setHasScrolled(true),
    scrollMargin: headerHeight,
    observeElementOffset: observeWhileShown,
    useCachedMeasurements: !useIsFocused(),
    useFlushSync: false,
  });
  const slots = list.getVirtualItems();
  const above = slots.length > 0 ? slots[0].start - headerHeight : 0;
  const below = list.getTotalSize() - (slots.length > 0 ? slots.at(-1).end - headerHeight : 0);
  const isNearEnd = slots.at(-1)?.index >= items.length - (list.scrollOffset > 0 ? ROWS_AHEAD : 1);

  useEffect(() => {
    if (!isNearEnd) return undefined;
    // Sending a request takes as long as drawing a frame's rows, so it gets a task of its own.
    const timer = setTimeout(onNearEnd);
    return () => clearTimeout(timer);
  }, [isNearEnd, onNearEnd]);
  useLayoutEffect(() => {
    if (list.scrollOffset > 0) list.scrollToOffset(0);
  }, [list, subject]);

  return (
    <View ref={scroller} style={styles.scroller}>
      <View style={contentStyle}>
        <View onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setHeaderHeight(layout.height)}>
          {header}
        </View>
        <div style={{ paddingTop: above, paddingBottom: below }}>
          {slots.map(({ key, index }) => (
            <div key={key} ref={list.measureElement} data-index={index} style={SLOT}>
              <Cell
                renderItem={renderItem}
                item={items[index]}
                index={index}
                isScrolling={list.isScrolling}
                isOffScreen={index > list.range.endIndex}
              />
            </div>
          ))}
        </div>
        {footer}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The virtualizer keeps the reader's place itself.
  scroller: { flex: 1, overflowX: 'hidden', overflowY: 'auto', overflowAnchor: 'none', willChange: 'scroll-position' },
});
