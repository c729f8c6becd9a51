import { View } from 'react-native';
import Animated, { type CSSAnimationProperties, useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { clamp } from '../../core/clamp';
import { useFoldLayout } from '../../posture/useFoldLayout';
import { layout } from '../../ui/layout';
import { fadeIn } from '../../ui/motion';
import { Text } from '../../ui/Text';
import { formatScore } from '../formatScore';
import type { RoundResult } from '../GameScores';
import { TrophyBadge } from '../TrophyBadge';

const popIn = {
  animationName: {
    from: { opacity: 0, transform: [{ scale: 0.4 }] },
    '60%': { opacity: 1, transform: [{ scale: 1.12 }] },
    to: { opacity: 1, transform: [{ scale: 1 }] },
  },
  animationDuration: 500,
} satisfies CSSAnimationProperties;

function describeBestScore({ score, previousBestScore }: RoundResult): string {
  if (previousBestScore === null) return 'Your first round';
  const bestText = formatScore(previousBestScore);
  if (score > previousBestScore) return `Previous best ${bestText}`;
  if (score === previousBestScore) return `Best ${bestText} · you matched it`;
  return `Best ${bestText} · ${formatScore(previousBestScore - score)} to go`;
}

export function FinalScore({ result }: { result: RoundResult }) {
  const { width, height } = useSafeAreaFrame();
  const entryAnimation = useReducedMotion() ? fadeIn : popIn;
  const heightFraction = useFoldLayout() ? 0.1 : 0.14;
  const size = clamp(Math.min(width * 0.3, height * heightFraction), 76, 140);
  return (
    <View style={layout.centered}>
      {result.isNewBest && <TrophyBadge text="New best score" isFilled />}
      <Animated.View style={entryAnimation}>
        <Text testID="final-score" variant="title" size={size} maxScale={1}>
          {formatScore(result.score)}
        </Text>
      </Animated.View>
      <Text maxScale={1.4} isCentered>
        {describeBestScore(result)}
      </Text>
    </View>
  );
}
