import type { ReactElement, ReactNode } from 'react';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { useServices } from '../../../core';
import { Column, createStyles, Icon, ListGroup, SIZE } from '../../../shared';

interface Drag {
  fromIndex: number;
  toIndex: number;
  offsetY: number;
  rowHeight: number;
}

interface SortableRowProps {
  index: number;
  rowCount: number;
  drag: SharedValue<Drag | null>;
  onMove(fromIndex: number, toIndex: number): void;
  children: ReactNode;
}

const SHIFT_TIMING = { duration: 120 };

function SortableRow({
  index,
  rowCount,
  drag,
  onMove,
  children,
}: SortableRowProps): ReactElement {
  const styles = useStyles();
  const { haptics } = useServices().adapters;
  const height = useSharedValue(1);

  function calculateDrag(translationY: number): Drag {
    const rowHeight = height.get();
    const rowOffset = Math.min(
      Math.max(translationY / rowHeight, -index),
      rowCount - 1 - index,
    );
    return {
      fromIndex: index,
      toIndex: index + Math.round(rowOffset),
      offsetY: rowOffset * rowHeight,
      rowHeight,
    };
  }

  const gesture = usePanGesture({
    runOnJS: true,
    // Below the distance at which the surrounding scroll view takes the touch.
    activeOffsetY: [-2, 2],
    onActivate: () => haptics.trigger('selection'),
    onUpdate: event => drag.set(calculateDrag(event.translationY)),
    onDeactivate: event => {
      drag.set(null);
      if (!event.canceled) {
        onMove(index, calculateDrag(event.translationY).toIndex);
      }
    },
  });

  const dragStyle = useAnimatedStyle(() => {
    const current = drag.get();
    if (current === null || current.fromIndex === index) {
      return {
        zIndex: current ? 1 : 0,
        opacity: current ? 0.9 : 1,
        transform: [{ translateY: current?.offsetY ?? 0 }],
      };
    }
    const { fromIndex, toIndex, rowHeight } = current;
    const isPassed = (index - fromIndex) * (index - toIndex) <= 0;
    const shiftY = isPassed ? Math.sign(fromIndex - index) * rowHeight : 0;
    return {
      zIndex: 0,
      opacity: 1,
      transform: [{ translateY: withTiming(shiftY, SHIFT_TIMING) }],
    };
  }, [drag, index]);

  return (
    <Animated.View
      onLayout={event => height.set(event.nativeEvent.layout.height + 1)}
      style={[styles.row, dragStyle]}
    >
      <Column flex={1}>{children}</Column>
      <GestureDetector gesture={gesture}>
        <Column
          aria-hidden
          testID="drag-handle"
          align="center"
          justify="center"
          style={styles.handle}
        >
          <Icon name="reorder-three-outline" color="muted" size={24} />
        </Column>
      </GestureDetector>
    </Animated.View>
  );
}

interface SortableListProps<Item> {
  items: Item[];
  /** Every row must have the same height, and offer screen readers its own way to move. */
  renderRow(item: Item, index: number): ReactNode;
  onMove(fromIndex: number, toIndex: number): void;
}

export function SortableList<Item extends { key: string }>({
  items,
  renderRow,
  onMove,
}: SortableListProps<Item>): ReactElement {
  const styles = useStyles();
  const drag = useSharedValue<Drag | null>(null);
  return (
    <ListGroup style={styles.list}>
      {items.map((item, index) => (
        <SortableRow
          key={item.key}
          index={index}
          rowCount={items.length}
          drag={drag}
          onMove={onMove}
        >
          {renderRow(item, index)}
        </SortableRow>
      ))}
    </ListGroup>
  );
}

const useStyles = createStyles(({ colors }) => ({
  list: { backgroundColor: colors.fill },
  row: { flexDirection: 'row', backgroundColor: colors.surface },
  handle: { width: SIZE.control },
}));
