import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useCore } from '../../core/Core';
import { layout } from '../../ui/layout';
import { colors, radii } from '../../ui/theme';
import type { Size } from '../../ui/useLayoutSize';
import { getCardScale, canFoodOverflow } from '../grate/cardOverlap';
import {
  type SlotGrid,
  SLOT_COUNT,
  getSlotFrame,
  computeSlotGrid,
  containsPoint,
  findDropSlotIndex,
} from '../grate/slots';
import { useGrill } from '../Grill';
import type { GrillItem } from '../GrillItem';
import { DRAG_DELAY_MS, ItemCard } from '../item/ItemCard';

const DRAGGED_CARD_SCALE = 1.12;

function SlotOutlines({ grid }: { grid: SlotGrid }) {
  return Array.from({ length: SLOT_COUNT }, (_, slotIndex) => (
    <View key={slotIndex} style={[styles.outline, getSlotFrame(grid, slotIndex)]} />
  ));
}

/** The items' cards. After a long press, a copy of the card follows the drag to another slot. */
export function DraggableCards({ items, grateSize }: { items: GrillItem[]; grateSize: Size }) {
  const { device } = useCore();
  const { moveItem } = useGrill().items;
  const grid = useMemo(() => computeSlotGrid(grateSize), [grateSize]);
  const cardScale = getCardScale(grid, items);
  const [draggedItemId, setDraggedItemId] = useState<string>();
  const draggedItem = items.find(({ id }) => id === draggedItemId);
  const offset = useSharedValue({ x: 0, y: 0 });
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get().x }, { translateY: offset.get().y }],
  }));

  function startDrag(x: number, y: number): void {
    const item = items.find(({ slotIndex }) =>
      containsPoint(getSlotFrame(grid, slotIndex, cardScale), x, y),
    );
    setDraggedItemId(item?.id);
    if (item) device.playHaptic('selection');
  }

  function endDrag(deltaX: number, deltaY: number): void {
    setDraggedItemId(undefined);
    if (!draggedItem) return;
    moveItem(draggedItem.id, findDropSlotIndex(grid, draggedItem.slotIndex, deltaX, deltaY));
    device.playHaptic('selection');
  }

  // One gesture serves all cards, because every ancestor of a countdown adds to the cost of a tick.
  const dragGesture = Gesture.Pan()
    .activateAfterLongPress(DRAG_DELAY_MS)
    .onStart(({ x, y }) => {
      offset.set({ x: 0, y: 0 });
      scheduleOnRN(startDrag, x, y);
    })
    .onUpdate(({ translationX, translationY }) => offset.set({ x: translationX, y: translationY }))
    .onEnd(({ translationX, translationY }) => scheduleOnRN(endDrag, translationX, translationY));

  return (
    <GestureDetector gesture={dragGesture}>
      <View collapsable={false} style={layout.fill}>
        {draggedItem && <SlotOutlines grid={grid} />}
        {items.map((item) => (
          <ItemCard
            key={item.id}
            item={item}
            grid={grid}
            scale={cardScale}
            canFoodOverflow={canFoodOverflow(grid, item, items, cardScale)}
            isDragged={item === draggedItem}
          />
        ))}
        {draggedItem && (
          <Animated.View aria-hidden style={[layout.decorativeLayer, offsetStyle]}>
            <ItemCard
              item={draggedItem}
              grid={grid}
              scale={cardScale * DRAGGED_CARD_SCALE}
              canFoodOverflow
            />
          </Animated.View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  outline: {
    position: 'absolute',
    borderRadius: radii.medium,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.textSecondary,
    backgroundColor: colors.backdrop,
    opacity: 0.6,
    transform: [{ scale: 0.94 }],
  },
});
