import type { AnimationObject } from 'lottie-react-native';
import { memo, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { layout } from './layout';
import { useHasAppeared, useShouldAnimate } from './motion';
import { usePlatformViews } from './PlatformViews';
import type { Size } from './useLayoutSize';

/** Returns the frame of the smallest square that covers `size`, centred and resting on its base. */
export function getCoveringSquare({ width, height }: Size) {
  const side = Math.max(width, height);
  return { width: side, height: side, left: (width - side) / 2, top: height - side };
}

interface Props {
  source: AnimationObject;
  /** Without it, the animation plays once and unmounts; change the `key` to play it again. */
  isLooping?: boolean;
  speed?: number;
  /** The position and size. The animations are square; the default covers the parent. */
  style?: StyleProp<ViewStyle>;
}

/** A decorative animation. It stops on a hidden screen, and is absent with Reduce Motion. */
export const LottieLayer = memo(function LottieLayer({
  source,
  isLooping = false,
  speed = 1,
  style,
}: Props) {
  const [isFinished, setIsFinished] = useState(false);
  const { LottiePlayer } = usePlatformViews();
  const isPlaying = useShouldAnimate(!isFinished);
  const hasAppeared = useHasAppeared();
  const isMotionReduced = useReducedMotion();

  // A hidden loop is paused, not unmounted: iOS decodes the JSON on the main thread at each mount.
  const isMounted = isLooping ? hasAppeared : isPlaying;
  if (isMotionReduced || !isMounted) return null;
  return (
    <View aria-hidden style={[layout.decorativeLayer, style]}>
      <LottiePlayer
        source={source}
        isPlaying={isPlaying}
        isLooping={isLooping}
        speed={speed}
        onFinish={() => setIsFinished(true)}
      />
    </View>
  );
});
