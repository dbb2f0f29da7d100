import { memo, useDeferredValue, useMemo } from 'react';

const isUnchanged = (before, now) =>
  before.item === now.item && before.index === now.index && (now.isScrolling || before.renderItem === now.renderItem);

/**
 * A screen hands its list a new `renderItem` whenever a page arrives. A row whose item is the same waits for the
 * scroll to end, and then redraws in the background. A new item is drawn at once, unless it is off the screen.
 */
export const Cell = memo(function Cell({ renderItem, item, index, isOffScreen }) {
  const latest = useMemo(() => ({ item, row: renderItem(item, index) }), [renderItem, item, index]);
  const drawn = useDeferredValue(latest);
  return drawn.item === item || isOffScreen ? drawn.row : latest.row;
}, isUnchanged);
