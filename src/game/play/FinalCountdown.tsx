import { StyleSheet, View } from 'react-native';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';
import { layout } from '../../ui/layout';
import { useShouldAnimate } from '../../ui/motion';
import { colors, radii } from '../../ui/theme';
import { useRoundTick } from '../Game';
import { FINAL_COUNTDOWN_SECONDS, getRemainingSeconds } from '../round/Round';

const flashAnimation = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.35 } },
  animationDuration: 900,
  animationFillMode: 'forwards',
} satisfies CSSAnimationProperties;

/** Lights the rim of the grate red on each of the round's final seconds. */
export function FinalCountdown() {
  const shouldAnimate = useShouldAnimate();
  const seconds = useRoundTick(getRemainingSeconds);
  if (seconds > FINAL_COUNTDOWN_SECONDS) return null;
  return (
    <View testID="final-countdown" style={layout.decorativeLayer}>
      <Animated.View key={seconds} style={[styles.rim, shouldAnimate && flashAnimation]} />
    </View>
  );
}

const styles = StyleSheet.create({
  rim: {
    flex: 1,
    margin: -4,
    borderRadius: radii.large,
    borderWidth: 4,
    borderColor: colors.danger,
    boxShadow: `inset 0 0 40px ${colors.danger}AA`,
  },
});
