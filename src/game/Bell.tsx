import type { ReactNode } from 'react';
import { Image } from 'react-native';
import Animated, { type CSSAnimationProperties, useReducedMotion } from 'react-native-reanimated';
import bellImage from '../../assets/scene/bell.webp';
import { layout } from '../ui/layout';
import { useHasAppeared } from '../ui/motion';
import { Pressable } from '../ui/Pressable';
import { useGame, useRound } from './Game';
import { MAX_ORDER_COUNT } from './round/Round';
import { countOutcomes } from './round/scoring';

const BELL_ASPECT_RATIO = 7 / 6;

const ringAnimation = {
  animationName: {
    from: { transform: [{ rotate: '0deg' }, { scale: 0.9 }] },
    '25%': { transform: [{ rotate: '-8deg' }, { scale: 1.08 }] },
    '50%': { transform: [{ rotate: '6deg' }, { scale: 1.03 }] },
    '75%': { transform: [{ rotate: '-3deg' }, { scale: 1 }] },
    to: { transform: [{ rotate: '0deg' }, { scale: 1 }] },
  },
  animationDuration: 400,
} satisfies CSSAnimationProperties;

interface Props {
  /** The accessible name. */
  label: string;
  height: number;
  /** A caption under the bell, which is part of the touch target. */
  children?: ReactNode;
}

/** Starts the round, and during the round calls an extra order. */
export function Bell({ label, height, children }: Props) {
  const { sendEvent } = useGame();
  const hasAppeared = useHasAppeared();
  const shouldAnimate = !useReducedMotion() && hasAppeared;
  const ringCount = useRound(({ outcomes }) => countOutcomes(outcomes, 'order_called'));
  const isDisabled = useRound(
    ({ state, orders }) => state === 'paused' || orders.length === MAX_ORDER_COUNT,
  );
  return (
    <Pressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => sendEvent({ type: 'RING_BELL' })}
      style={layout.centered}
    >
      <Animated.View key={ringCount} style={shouldAnimate && ringAnimation}>
        <Image
          aria-hidden
          source={bellImage}
          fadeDuration={0}
          style={{ width: height * BELL_ASPECT_RATIO, height }}
        />
      </Animated.View>
      {children}
    </Pressable>
  );
}
