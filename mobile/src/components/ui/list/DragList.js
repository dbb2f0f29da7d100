import { useMemo } from 'react';
import { Pressable, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { useReorderableDrag } from 'react-native-reorderable-list';
import { Icon } from '../Icon';
import { useDragStyles } from './dragStyles';

const HOLD = 150;

function Item({ children }) {
  const styles = useDragStyles();
  const drag = useReorderableDrag();
  return (
    <View style={styles.item}>
      <Pressable testID="drag-handle" aria-hidden delayLongPress={HOLD} onLongPress={drag} style={styles.handle}>
        <Icon name="drag-vertical" />
      </Pressable>
      {children}
    </View>
  );
}

/** A short list, inside a screen that scrolls, whose items are dragged by a handle. Offer another way to move them too. */
export function DragList({ items, renderItem, onMove }) {
  // Waits for the handle's hold, so that a swipe still scrolls the screen.
  const panGesture = useMemo(() => Gesture.Pan().activateAfterLongPress(HOLD + 20), []);
  return (
    <ReorderableList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => <Item>{renderItem(item, index)}</Item>}
      onReorder={({ from, to }) => onMove(from, to)}
      panGesture={panGesture}
      scrollEnabled={false}
      initialNumToRender={items.length}
    />
  );
}
