import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clamp } from '../../core/clamp';
import { useCore } from '../../core/Core';
import { layout } from '../../ui/layout';
import { Pressable } from '../../ui/Pressable';
import { findDropSlotIndex, getSlotFrame, SLOT_COUNT, type SlotGrid } from './slots';

const LONG_PRESS_MS = 350;
const MOVE_ACTIONS = [
  { name: 'moveBack', label: 'Move to the previous position' },
  { name: 'moveForward', label: 'Move to the next position' },
];

interface Props {
  grid: SlotGrid;
  slotIndex: number;
  onPress: () => void;
  onMove: (slotIndex: number) => void;
  onDraggingChange: (isDragging: boolean) => void;
  children: ReactNode;
}

/** A button in one slot, which a long press lifts so that it can be dragged to another. */
export function DraggableSlot({
  grid,
  slotIndex,
  onPress,
  onMove,
  onDraggingChange,
  children,
}: Props) {
  const { device } = useCore();
  const [isDragging, setIsDragging] = useState(false);
  const offset = useSharedValue({ x: 0, y: 0 });
  const dragStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offset.get().x },
      { translateY: offset.get().y },
      { scale: isDragging ? 1.12 : 1 },
    ],
  }));

  function changeDragging(isActive: boolean): void {
    setIsDragging(isActive);
    onDraggingChange(isActive);
    device.playHaptic('selection');
  }

  function dropItem(deltaX: number, deltaY: number): void {
    changeDragging(false);
    offset.set({ x: 0, y: 0 });
    onMove(findDropSlotIndex(grid, slotIndex, deltaX, deltaY));
  }

  const dragGesture = Gesture.Pan()
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart(() => scheduleOnRN(changeDragging, true))
    .onUpdate(({ translationX, translationY }) => offset.set({ x: translationX, y: translationY }))
    .onEnd(({ translationX, translationY }) => scheduleOnRN(dropItem, translationX, translationY));

  return (
    <GestureDetector gesture={dragGesture}>
      <Animated.View
        style={[styles.slot, getSlotFrame(grid, slotIndex), isDragging && styles.lifted, dragStyle]}
      >
        <Pressable
          testID="grill-item"
          onPress={() => onPress()}
          // With a long-press handler, releasing a drag does not count as a press.
          onLongPress={() => {}}
          delayLongPress={LONG_PRESS_MS - 100}
          accessibilityActions={MOVE_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) => {
            const step = nativeEvent.actionName === 'moveBack' ? -1 : 1;
            onMove(clamp(slotIndex + step, 0, SLOT_COUNT - 1));
          }}
          style={layout.fill}
        >
          {children}
        </Pressable>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slot: { position: 'absolute' },
  lifted: { zIndex: 1 },
});
