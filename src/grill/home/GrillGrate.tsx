import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from '../../core/Store';
import { colors, radii } from '../../ui/theme';
import type { Size } from '../../ui/useLayoutSize';
import { Grate } from '../grate/Grate';
import { computeSlotGrid, getSlotFrame, isSlotAboveFree, SLOT_COUNT } from '../grate/slots';
import { useGrill } from '../Grill';
import { ItemCard } from '../item/ItemCard';
import { isRunning } from '../timer/ItemTimer';
import { EmptyGrate } from './EmptyGrate';

function SlotOutlines({ size }: { size: Size }) {
  const grid = computeSlotGrid(size);
  return Array.from({ length: SLOT_COUNT }, (_, slotIndex) => (
    <View key={slotIndex} style={[styles.outline, getSlotFrame(grid, slotIndex)]} />
  ));
}

/** The grate with the real items on it. */
export function GrillGrate() {
  const items = useStore(useGrill().items);
  const [isDragging, setIsDragging] = useState(false);
  return (
    <Grate itemCount={items.filter(isRunning).length}>
      {(size) => (
        <>
          {items.length === 0 && <EmptyGrate size={size} />}
          {isDragging && <SlotOutlines size={size} />}
          {items.map((item) => (
            <ItemCard
              key={item.id}
              item={item}
              grateSize={size}
              hasRoomAbove={isSlotAboveFree(computeSlotGrid(size), item.slotIndex, items)}
              onDraggingChange={setIsDragging}
            />
          ))}
        </>
      )}
    </Grate>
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
