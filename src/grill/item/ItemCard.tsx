import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useCatalog } from '../../catalog/Catalog';
import { useNavigator } from '../../core/ScreenContext';
import { useStoreSelector } from '../../core/Store';
import { useTick } from '../../core/useTick';
import { ProgressBar } from '../../ui/ProgressBar';
import { TickingString } from '../../ui/TickingString';
import type { Size } from '../../ui/useLayoutSize';
import { DraggableSlot } from '../grate/DraggableSlot';
import { SlotContent } from '../grate/SlotContent';
import { computeSlotGrid } from '../grate/slots';
import { useGrill } from '../Grill';
import type { GrillItem } from '../GrillItem';
import { getStage } from '../timer/doneness';
import { DUE_APPEARANCES, formatItemTime, getSideProgress } from './itemDisplay';
import { ItemFood } from './ItemFood';

const PROGRESS_STEP_COUNT = 20;

function SideProgressBar({ item }: { item: GrillItem }) {
  const fraction = useTick((nowMs) => getSideProgress(item, nowMs, PROGRESS_STEP_COUNT));
  return (
    <ProgressBar
      fraction={fraction}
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
  grateSize: Size;
  hasRoomAbove: boolean;
  onDraggingChange: (isDragging: boolean) => void;
}

export const ItemCard = memo(function ItemCard({
  item,
  hasRoomAbove,
  grateSize,
  onDraggingChange,
}: Props) {
  const catalog = useCatalog();
  const { moveItem } = useGrill().items;
  const { openScreen } = useNavigator();
  const name = useStoreSelector(catalog.customFoods, () => catalog.getName(item));
  const grid = computeSlotGrid(grateSize);
  const due = DUE_APPEARANCES[item.state];
  const time = <TickingString format={(nowMs) => formatItemTime(item, nowMs)} />;
  const status = <TickingString format={(nowMs) => formatStatus(item, nowMs)} />;

  return (
    <DraggableSlot
      grid={grid}
      slotIndex={item.slotIndex}
      onPress={() => openScreen('item', { itemId: item.id })}
      onMove={(slotIndex) => moveItem(item.id, slotIndex)}
      onDraggingChange={onDraggingChange}
    >
      <SlotContent
        grid={grid}
        renderFood={(width) => <ItemFood item={item} width={width} />}
        hasRoomAbove={hasRoomAbove}
        name={name}
        headline={due ? due.keyword : time}
        detail={due ? time : status}
        dueColor={due?.color}
        footer={!due && <SideProgressBar item={item} />}
      />
    </DraggableSlot>
  );
});

const styles = StyleSheet.create({
  progress: { height: 3 },
});
