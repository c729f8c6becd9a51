import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type CSSAnimationProperties, useReducedMotion } from 'react-native-reanimated';
import flareUp from '../../../assets/lottie/flare_up.json';
import smokePuff from '../../../assets/lottie/smoke_puff.json';
import { FOOD_ASPECT_RATIO, FoodImage } from '../../catalog/FoodImage';
import { LottieLayer } from '../../ui/LottieLayer';
import { fadeIn, useHasAppeared } from '../../ui/motion';
import type { Stage } from '../timer/doneness';
import { useFlipStyle } from './useFlipStyle';

/** The opacity of the cooked bitmap. The visible face is seared only once it has been flipped. */
const COOKED_OPACITIES: Record<Stage, { unflipped: number; flipped: number }> = {
  raw: { unflipped: 0, flipped: 0.6 },
  searing: { unflipped: 0.1, flipped: 0.9 },
  cooking: { unflipped: 0.2, flipped: 1 },
  ready: { unflipped: 1, flipped: 1 },
  overdone: { unflipped: 1, flipped: 1 },
};

const EFFECT_SCALE = 1.8;

const dropAnimation = {
  animationName: {
    from: { opacity: 0, transform: [{ scale: 1.6 }] },
    to: { opacity: 1, transform: [{ scale: 1 }] },
  },
  animationDuration: 260,
  animationTimingFunction: 'ease-in',
} satisfies CSSAnimationProperties;

interface Props {
  artId: string;
  width: number;
  stage: Stage;
  /** Each increase turns the food over a flare-up. */
  flips: number;
  /** Drops the food onto the grate when it mounts. */
  isNew?: boolean;
}

/** A food's illustration as it cooks. */
export function CookingFood({ artId, width, stage, flips, isNew = false }: Props) {
  const [initialProps] = useState({ flips, isNew });
  const isMotionAllowed = !useReducedMotion();
  const hasFlipped = flips > initialProps.flips;
  const isDropping = initialProps.isNew && !hasFlipped;
  // The drop waits until the picker above the grate has closed.
  const dropStyle = useHasAppeared() ? dropAnimation : styles.hidden;
  const flipStyle = useFlipStyle(flips);
  const height = width / FOOD_ASPECT_RATIO;
  const effectSize = width * EFFECT_SCALE;
  const effectFrame = {
    width: effectSize,
    height: effectSize,
    left: (width - effectSize) / 2,
    top: (height - effectSize) / 2,
  };
  const opacity = COOKED_OPACITIES[stage][flips > 0 ? 'flipped' : 'unflipped'];

  return (
    <View style={[styles.food, { width, height }]}>
      {hasFlipped && <LottieLayer key={`flare-${flips}`} source={flareUp} style={effectFrame} />}
      <Animated.View style={isMotionAllowed && isDropping && dropStyle}>
        <Animated.View style={flipStyle}>
          <FoodImage artId={artId} appearance="raw" width={width} />
          <Animated.View
            style={[
              StyleSheet.absoluteFill,
              { opacity, transitionProperty: 'opacity', transitionDuration: 900 },
            ]}
          >
            {opacity > 0 && <FoodImage artId={artId} appearance="cooked" width={width} />}
          </Animated.View>
          {stage === 'overdone' && (
            <Animated.View style={[StyleSheet.absoluteFill, { ...fadeIn, animationDuration: 900 }]}>
              <FoodImage artId={artId} appearance="burnt" width={width} />
            </Animated.View>
          )}
        </Animated.View>
      </Animated.View>
      {isDropping && <LottieLayer source={smokePuff} style={effectFrame} />}
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0 },
  food: { pointerEvents: 'none' },
});
