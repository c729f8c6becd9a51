import { StyleSheet, View, type ViewStyle } from 'react-native';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { colors, radii } from '../../ui/theme';
import { useLayoutSize } from '../../ui/useLayoutSize';
import { useRound } from '../Game';
import { MAX_ORDER_COUNT } from '../round/Round';
import { FloatingLabels } from './FloatingLabels';
import { OrderTicket, TICKET_SIZE } from './OrderTicket';

const BASE_WIDTH = TICKET_SIZE.width * MAX_ORDER_COUNT;
const SLOT_PERCENT = 100 / MAX_ORDER_COUNT;

function getRailSlotFrame(slotIndex: number): ViewStyle {
  return { left: `${slotIndex * SLOT_PERCENT}%`, width: `${SLOT_PERCENT}%`, height: '100%' };
}

/** The queued orders. The tickets scale with the rail's width. */
export function OrderRail() {
  const orders = useRound((round) => round.orders);
  const isPaused = useRound(({ state }) => state === 'paused');
  const [size, handleLayout] = useLayoutSize();
  return (
    <View role="group" aria-label="Orders" style={layout.readableColumn}>
      <View style={styles.bar} />
      <View onLayout={handleLayout} style={[layout.centered, styles.tickets]}>
        {orders.length === 0 && !isPaused && (
          <Text color="textSecondary" maxScale={1.4} isCentered>
            Ring the bell for another order
          </Text>
        )}
        {size &&
          orders.map((order) => (
            <View key={order.id} style={[styles.slot, getRailSlotFrame(order.slotIndex)]}>
              <OrderTicket order={order} scale={size.width / BASE_WIDTH} isDisabled={isPaused} />
            </View>
          ))}
        <FloatingLabels area="rail" getFrame={getRailSlotFrame} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    zIndex: 1,
    height: 10,
    marginBottom: -2,
    borderRadius: radii.pill,
    backgroundColor: colors.textSecondary,
    boxShadow: `inset 0 -5px 4px ${colors.steel}, 0 2px 3px rgba(0, 0, 0, 0.45)`,
  },
  tickets: { marginHorizontal: 4, aspectRatio: BASE_WIDTH / TICKET_SIZE.height },
  slot: { position: 'absolute', top: 0 },
});
