import LottieView, { type AnimationObject } from 'lottie-react-native';
import { memo, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { layout } from './layout';
import { useShouldAnimate } from './motion';
import type { Size } from './useLayoutSize';

const FULL_SIZE = { width: '100%', height: '100%' } as const;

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

/** A decorative animation. It renders nothing on a hidden screen or with Reduce Motion. */
export const LottieLayer = memo(function LottieLayer({
  source,
  isLooping = false,
  speed = 1,
  style,
}: Props) {
  const [isFinished, setIsFinished] = useState(false);
  const shouldAnimate = useShouldAnimate();
  if (!shouldAnimate || isFinished) return null;
  return (
    <View aria-hidden style={[layout.decorativeLayer, style]}>
      <LottieView
        source={source}
        autoPlay
        loop={isLooping}
        speed={speed}
        onAnimationFinish={isLooping ? undefined : () => setIsFinished(true)}
        style={FULL_SIZE}
        webStyle={FULL_SIZE}
      />
    </View>
  );
});
