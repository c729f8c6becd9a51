import { useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { layout } from '../../ui/layout';
import { useShouldAnimate } from '../../ui/motion';
import { colors } from '../../ui/theme';
import { DIAL_VIEW_BOX, REST_ANGLE } from './dialScale';

const SPRING = { duration: 900, dampingRatio: 0.7 };

/** `angle` is in degrees, clockwise from the top. */
export function Needle({ diameter, angle }: { diameter: number; angle: number }) {
  const shouldAnimate = useShouldAnimate();
  const rotation = useSharedValue(shouldAnimate ? REST_ANGLE : angle);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${rotation.get()}deg` }],
  }));

  useEffect(
    () => rotation.set(shouldAnimate ? withSpring(angle, SPRING) : angle),
    [rotation, angle, shouldAnimate],
  );

  return (
    <Animated.View style={[layout.decorativeLayer, rotationStyle]}>
      <Svg width={diameter} height={diameter} viewBox={DIAL_VIEW_BOX}>
        <Path d="M0 -78L5.5 2L3.5 19H-3.5L-5.5 2Z" fill={colors.textOnAccent} opacity={0.12} />
        <Path d="M0 -78L3.6 0L2.2 17H-2.2L-3.6 0Z" fill="#E2401C" />
        <Path d="M0 -78L3.6 0L2.2 17H0Z" fill="#B92C10" />
        <Circle r={7.5} fill="#A9A29B" stroke={colors.steel} />
        <Circle cx={-0.8} cy={-1} r={4.6} fill="#E9E4DE" />
        <Circle r={1.6} fill={colors.steel} />
      </Svg>
    </Animated.View>
  );
}
