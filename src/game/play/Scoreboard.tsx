import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { formatCountdown } from '../../core/duration';
import { layout } from '../../ui/layout';
import { pulse, useShouldAnimate } from '../../ui/motion';
import { Text } from '../../ui/Text';
import { useLayoutSize } from '../../ui/useLayoutSize';
import { formatScore } from '../formatScore';
import { useRound, useRoundTick } from '../Game';
import { FINAL_COUNTDOWN_SECONDS, getRemainingSeconds, ROUND_DURATION_MS } from '../round/Round';
import { computeScore, countOutcomes } from '../round/scoring';
import { RoundTimeString } from './RoundTimeString';

const INITIAL_WIDTH = 374;
/** Keeps a five-digit score clear of the clock. */
const FONT_SIZE_PER_WIDTH = 0.105;

interface CounterProps {
  label: string;
  alignItems: 'flex-start' | 'flex-end';
  children: ReactNode;
}

function Counter({ label, alignItems, children }: CounterProps) {
  return (
    <View accessible style={[layout.fill, { alignItems }]}>
      <Text
        variant="smallLabel"
        size={12}
        maxScale={1.2}
        color="textSecondary"
        style={styles.label}
      >
        {label}
      </Text>
      {children}
    </View>
  );
}

function Score({ size }: { size: number }) {
  const score = useRound(({ outcomes }) => computeScore(outcomes));
  return (
    <Text testID="game-score" variant="title" size={size} maxScale={1} color="flipDue">
      {formatScore(score)}
    </Text>
  );
}

function BurntCount({ size }: { size: number }) {
  const burntCount = useRound(({ outcomes }) => countOutcomes(outcomes, 'burnt'));
  const color = burntCount > 0 ? 'danger' : 'textSecondary';
  return (
    <Text testID="game-burnt" variant="title" size={size} maxScale={1} color={color}>
      {burntCount}
    </Text>
  );
}

function RoundClock({ size }: { size: number }) {
  const shouldAnimate = useShouldAnimate();
  const isEnding = useRoundTick(
    (elapsedMs) => getRemainingSeconds(elapsedMs) <= FINAL_COUNTDOWN_SECONDS,
  );
  return (
    <Animated.View style={isEnding && shouldAnimate && pulse}>
      <Text
        role="timer"
        variant="title"
        size={size}
        maxScale={1}
        color={isEnding ? 'danger' : 'textPrimary'}
      >
        <RoundTimeString format={(elapsedMs) => formatCountdown(ROUND_DURATION_MS - elapsedMs)} />
      </Text>
    </Animated.View>
  );
}

/** The score, the time left and the burnt count. The figures scale with the board's width. */
export function Scoreboard() {
  const [boardSize, handleLayout] = useLayoutSize();
  const size = (boardSize?.width ?? INITIAL_WIDTH) * FONT_SIZE_PER_WIDTH;
  return (
    <View onLayout={handleLayout} style={[layout.readableColumn, styles.scoreboard]}>
      <Counter label="SCORE" alignItems="flex-start">
        <Score size={size} />
      </Counter>
      <RoundClock size={size * 1.2} />
      <Counter label="BURNT" alignItems="flex-end">
        <BurntCount size={size} />
      </Counter>
    </View>
  );
}

const styles = StyleSheet.create({
  scoreboard: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: -4,
    paddingHorizontal: 8,
  },
  label: { marginBottom: -4, letterSpacing: 1 },
});
