import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { useCatalog } from '../../catalog/Catalog';
import { SECOND_MS } from '../../core/duration';
import { useNavigator } from '../../core/ScreenContext';
import { useStoreSelector } from '../../core/Store';
import { useCoarseTimeMs } from '../../core/useTick';
import { ProgressBar } from '../../ui/ProgressBar';
import { TickingString } from '../../ui/TickingString';
import { FoodCard } from '../grate/FoodCard';
import { type SlotGrid, getSlotFrame, SLOT_COUNT } from '../grate/slots';
import { useGrill } from '../Grill';
import type { GrillItem } from '../GrillItem';
import { getStage } from '../timer/doneness';
import { DUE_APPEARANCES, formatItemTime, getSideProgress } from './itemDisplay';
import { ItemFood } from './ItemFood';

export const DRAG_DELAY_MS = 350;
const MAX_PROGRESS_INTERVAL_MS = 15 * SECOND_MS;
const MIN_PROGRESS_STEP_COUNT = 10;
const MOVE_ACTIONS = [
  { name: 'moveBack', label: 'Move to the previous position' },
  { name: 'moveForward', label: 'Move to the next position' },
];

function SideProgressBar({ item }: { item: GrillItem }) {
  const nowMs = useCoarseTimeMs(
    Math.min(MAX_PROGRESS_INTERVAL_MS, item.baseSideMs / MIN_PROGRESS_STEP_COUNT),
  );
  return (
    <ProgressBar
      fraction={getSideProgress(item, nowMs)}
      color={item.state === 'paused' ? 'textSecondary' : 'accent'}
      style={styles.progress}
    />
  );
}

function formatStatus(item: GrillItem, nowMs: number): string {
  return item.state === 'cooking' ? getStage(item, nowMs) : item.state;
}

interface Props {
  item: GrillItem;
  grid: SlotGrid;
  /** The card's size as a multiple of its slot's. */
  scale: number;
  canFoodOverflow: boolean;
  isDragged?: boolean;
}

export const ItemCard = memo(function ItemCard({
  item,
  grid,
  scale,
  canFoodOverflow,
  isDragged = false,
}: Props) {
  const catalog = useCatalog();
  const { moveItem } = useGrill().items;
  const { openScreen } = useNavigator();
  const name = useStoreSelector(catalog.customFoods, () => catalog.getName(item));
  const dueAppearance = DUE_APPEARANCES[item.state];
  const timeString = <TickingString format={(nowMs) => formatItemTime(item, nowMs)} />;
  const statusString = <TickingString format={(nowMs) => formatStatus(item, nowMs)} />;

  return (
    <FoodCard
      testID="grill-item"
      frame={getSlotFrame(grid, item.slotIndex, scale)}
      renderFood={(width) => <ItemFood item={item} width={width} />}
      canFoodOverflow={canFoodOverflow}
      name={name}
      headline={dueAppearance?.keyword ?? timeString}
      detail={dueAppearance ? timeString : statusString}
      dueColor={dueAppearance?.color}
      footer={!dueAppearance && <SideProgressBar item={item} />}
      onPress={() => openScreen('item', { itemId: item.id })}
      // With a long-press handler, releasing a drag does not count as a press.
      onLongPress={() => {}}
      delayLongPress={DRAG_DELAY_MS - 100}
      accessibilityActions={MOVE_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => {
        const slotOffset = nativeEvent.actionName === 'moveBack' ? -1 : 1;
        moveItem(item.id, clamp(item.slotIndex + slotOffset, 0, SLOT_COUNT - 1));
      }}
      disabled={isDragged}
    />
  );
});

const styles = StyleSheet.create({
  progress: { height: 3 },
});
