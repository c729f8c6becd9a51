import { useId } from 'react';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { colors } from '../ui/theme';
import type { Size } from '../ui/useLayoutSize';

/** A polished cylinder that reflects the fire from below. Joints divide it into hinge knuckles. */
export function SteelBar({ width, height, jointCount = 0 }: Size & { jointCount?: number }) {
  const gradientId = useId();
  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor="#7D7771" />
          <Stop offset="0.22" stopColor="#E9E4DE" />
          <Stop offset="0.5" stopColor="#8A837C" />
          <Stop offset="0.78" stopColor="#3E3732" />
          <Stop offset="1" stopColor="#B4581F" />
        </LinearGradient>
      </Defs>
      <Rect width={width} height={height} rx={height / 2.5} fill={`url(#${gradientId})`} />
      {Array.from({ length: jointCount }, (_, index) => (
        <Rect
          key={index}
          x={(width * (index + 1)) / (jointCount + 1)}
          width={1.5}
          height={height}
          fill={colors.background}
        />
      ))}
    </Svg>
  );
}
