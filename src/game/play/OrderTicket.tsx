import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type CSSAnimationProperties, useReducedMotion } from 'react-native-reanimated';
import { FoodImage } from '../../catalog/FoodImage';
import { DONENESS_NAMES } from '../../catalog/foodNames';
import { SECOND_MS } from '../../core/duration';
import { layout } from '../../ui/layout';
import { fadeIn } from '../../ui/motion';
import { Pressable } from '../../ui/Pressable';
import { Text } from '../../ui/Text';
import { colors } from '../../ui/theme';
import { useGame, useRoundTick } from '../Game';
import { type Order, ORDER_TIMEOUT_MS } from '../round/Round';
import { BarFill } from './BarFill';
import { RoundTimeString } from './RoundTimeString';

/** The size of a ticket and its margins at scale 1. */
export const TICKET_SIZE = { width: 72, height: 104 };

// The theme's due colours are too light for the ticket's light background.
const URGENCY_COLORS = {
  low: { bar: '#23964F', paper: colors.textPrimary },
  medium: { bar: '#C97A00', paper: colors.textPrimary },
  high: { bar: '#D32F23', paper: '#FFCFC7' },
};

const slideIn = {
  animationName: {
    from: { opacity: 0, transform: [{ translateX: 160 }, { rotate: '-12deg' }] },
    '65%': { opacity: 1, transform: [{ translateX: 0 }, { rotate: '6deg' }] },
    to: { opacity: 1, transform: [{ translateX: 0 }, { rotate: '0deg' }] },
  },
  animationDuration: 380,
  animationTimingFunction: 'ease-out',
} satisfies CSSAnimationProperties;

function getUrgency(remainingMs: number): keyof typeof URGENCY_COLORS {
  if (remainingMs <= ORDER_TIMEOUT_MS / 4) return 'high';
  return remainingMs <= ORDER_TIMEOUT_MS / 2 ? 'medium' : 'low';
}

interface Props {
  order: Order;
  scale: number;
  isDisabled: boolean;
}

export const OrderTicket = memo(function OrderTicket({ order, scale, isDisabled }: Props) {
  const { id, food, doneness, expiresAtMs } = order;
  const { sendEvent } = useGame();
  const entryAnimation = useReducedMotion() ? fadeIn : slideIn;
  const urgency = useRoundTick((elapsedMs) => getUrgency(expiresAtMs - elapsedMs));
  const { bar, paper } = URGENCY_COLORS[urgency];
  const textProps = { maxScale: 1, color: 'textOnAccent', isCentered: true } as const;

  return (
    <Animated.View style={[styles.ticket, entryAnimation]}>
      <Pressable
        testID="game-order"
        disabled={isDisabled}
        onPress={() => sendEvent({ type: 'TAKE_ORDER', orderId: id })}
        style={[styles.paper, id % 2 === 0 && styles.tilted, { backgroundColor: paper }]}
      >
        <FoodImage artId={food.artId} width={50 * scale} />
        <View style={[layout.fill, layout.centered]}>
          <Text variant="smallLabel" size={12 * scale} numberOfLines={2} {...textProps}>
            {food.name}
          </Text>
          <Text variant="caption" size={11 * scale} numberOfLines={1} {...textProps}>
            {DONENESS_NAMES[doneness]}
          </Text>
        </View>
        <View style={[layout.row, styles.timer, { paddingHorizontal: 5 * scale }]}>
          <View style={[styles.track, { height: 6 * scale }]}>
            <BarFill
              emptyAtMs={expiresAtMs}
              fullAtMs={expiresAtMs - ORDER_TIMEOUT_MS}
              style={{ backgroundColor: bar }}
            />
          </View>
          <Text variant="heading" size={13 * scale} style={{ minWidth: 19 * scale }} {...textProps}>
            <RoundTimeString
              format={(elapsedMs) => `${Math.ceil((expiresAtMs - elapsedMs) / SECOND_MS)}s`}
            />
          </Text>
        </View>
      </Pressable>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  ticket: { flex: 1, marginHorizontal: 2, transformOrigin: 'top' },
  paper: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 3,
    borderBottomLeftRadius: 8,
    borderBottomRightRadius: 8,
  },
  tilted: { transform: [{ rotate: '-1.2deg' }] },
  timer: { alignSelf: 'stretch', gap: 2 },
  track: { flex: 1, overflow: 'hidden', borderRadius: 8, backgroundColor: '#D9CDBF' },
});
