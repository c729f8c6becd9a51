import { type ReactNode, useEffect } from 'react';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { createRequiredContext } from '../../core/createRequiredContext';
import { TICK_INTERVAL_MS, useGame } from '../Game';

const TICK_TIMING = { duration: TICK_INTERVAL_MS, easing: Easing.linear };

const [AnimatedRoundTimeContext, useAnimatedRoundTime] = createRequiredContext<SharedValue<number>>(
  'AnimatedRoundTimeContext',
);

export { useAnimatedRoundTime };

/**
 * Provides the round time as one shared value, from which every bar moves on the UI thread. Each
 * tick animates it to the time of the next, so it follows pauses and clock jumps without drift.
 */
export function AnimatedRoundTimeProvider({ children }: { children: ReactNode }) {
  const { elapsedMs } = useGame();
  const roundTime = useSharedValue(elapsedMs.get());

  useEffect(
    () =>
      elapsedMs.subscribe(() =>
        roundTime.set(withTiming(elapsedMs.get() + TICK_INTERVAL_MS, TICK_TIMING)),
      ),
    [elapsedMs, roundTime],
  );

  return <AnimatedRoundTimeContext value={roundTime}>{children}</AnimatedRoundTimeContext>;
}
