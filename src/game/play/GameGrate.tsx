import { useDeferredValue, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { canFoodOverflow } from '../../grill/grate/cardOverlap';
import { Grate } from '../../grill/grate/Grate';
import { computeSlotGrid, getSlotFrame } from '../../grill/grate/slots';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { colors } from '../../ui/theme';
import type { Size } from '../../ui/useLayoutSize';
import { useRound } from '../Game';
import type { GameItem } from '../round/GameItem';
import { FinalCountdown } from './FinalCountdown';
import { FloatingLabels } from './FloatingLabels';
import { GameItemCard } from './GameItemCard';
import { PausePanel } from './PausePanel';

function EmptyGrateHint() {
  const hasOrder = useRound(({ orders }) => orders.length > 0);
  if (!hasOrder) return null;
  return (
    <View style={[layout.card, styles.hint]}>
      <Text variant="heading" maxScale={1.2} isCentered>
        Tap an order to grill it
      </Text>
    </View>
  );
}

function GrateContent({ items, size }: { items: GameItem[]; size: Size }) {
  const isPaused = useRound(({ state }) => state === 'paused');
  const grid = useMemo(() => computeSlotGrid(size), [size]);
  // A new or removed card renders before the card below it is resized.
  const deferredItems = useDeferredValue(items);
  return (
    <>
      <FinalCountdown />
      <View aria-hidden={isPaused} collapsable={false} style={[layout.fill, layout.centered]}>
        {items.length === 0 && !isPaused && <EmptyGrateHint />}
        {items.map((item) => (
          <GameItemCard
            key={item.id}
            item={item}
            grid={grid}
            canFoodOverflow={canFoodOverflow(grid, item, deferredItems)}
            isDisabled={isPaused}
          />
        ))}
      </View>
      <FloatingLabels area="grate" getFrame={(slotIndex) => getSlotFrame(grid, slotIndex)} />
      {isPaused && <PausePanel />}
    </>
  );
}

export function GameGrate() {
  const items = useRound((round) => round.items);
  return (
    <Grate itemCount={items.length}>{(size) => <GrateContent items={items} size={size} />}</Grate>
  );
}

const styles = StyleSheet.create({
  hint: { margin: 16, paddingHorizontal: 24, backgroundColor: colors.overlay },
});
