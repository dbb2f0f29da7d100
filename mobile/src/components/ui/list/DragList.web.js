import { useRef, useState } from 'react';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { useDragStyles } from './dragStyles';

const HANDLE = { cursor: 'grab', touchAction: 'none', userSelect: 'none' };
const LIFTED = { zIndex: 2, boxShadow: '0 2px 8px rgba(0, 0, 0, 0.25)' };

/** The place of the item that the pointer is over, or of the nearest one. */
function placeOf({ boxes, y }) {
  const index = boxes.findIndex((box) => y < box.bottom);
  return index === -1 ? boxes.length - 1 : index;
}

function offsetOf(drag, index) {
  const { from, boxes, startY, y } = drag;
  if (index === from) return y - startY;
  const to = placeOf(drag);
  if (from < index && index <= to) return -boxes[from].height;
  return to <= index && index < from ? boxes[from].height : 0;
}

// Pointer events, since the gesture and animation libraries of the phone's list are left out of the web build.
export function DragList({ items, renderItem, onMove }) {
  const styles = useDragStyles();
  const list = useRef(null);
  const [drag, setDrag] = useState(null);

  function start(event, from) {
    event.currentTarget.setPointerCapture(event.pointerId);
    const boxes = [...list.current.children].map((child) => child.getBoundingClientRect());
    setDrag({ from, boxes, startY: event.clientY, y: event.clientY });
  }

  function drop({ clientY }) {
    if (drag) onMove(drag.from, placeOf({ ...drag, y: clientY }));
    setDrag(null);
  }

  return (
    <View ref={list}>
      {items.map((item, index) => (
        <View
          key={item.id}
          style={[
            styles.item,
            drag && { transform: [{ translateY: offsetOf(drag, index) }] },
            drag?.from === index && LIFTED,
          ]}
        >
          <View
            testID="drag-handle"
            aria-hidden
            onPointerDown={(event) => start(event, index)}
            onPointerMove={({ clientY }) => drag && setDrag({ ...drag, y: clientY })}
            onPointerUp={drop}
            onPointerCancel={() => setDrag(null)}
            style={[styles.handle, HANDLE]}
          >
            <Icon name="drag-vertical" />
          </View>
          {renderItem(item, index)}
        </View>
      ))}
    </View>
  );
}
