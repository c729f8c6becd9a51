import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { formatCountdown } from '../../core/duration';
import { layout } from '../../ui/layout';
import { pulse, useShouldAnimate } from '../../ui/motion';
import { Text } from '../../ui/Text';
import type { ColorName } from '../../ui/theme';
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
  value: number;
  color: ColorName;
  size: number;
  alignItems: 'flex-start' | 'flex-end';
  testID: string;
}

function Counter({ label, value, color, size, alignItems, testID }: CounterProps) {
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
      <Text testID={testID} variant="title" size={size} maxScale={1} color={color}>
        {formatScore(value)}
      </Text>
    </View>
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
  const score = useRound(({ outcomes }) => computeScore(outcomes));
  const burntCount = useRound(({ outcomes }) => countOutcomes(outcomes, 'burnt'));
  return (
    <View onLayout={handleLayout} style={[layout.readableColumn, styles.scoreboard]}>
      <Counter
        testID="game-score"
        label="SCORE"
        value={score}
        color="flipDue"
        size={size}
        alignItems="flex-start"
      />
      <RoundClock size={size * 1.2} />
      <Counter
        testID="game-burnt"
        label="BURNT"
        value={burntCount}
        color={burntCount > 0 ? 'danger' : 'textSecondary'}
        size={size}
        alignItems="flex-end"
      />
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
