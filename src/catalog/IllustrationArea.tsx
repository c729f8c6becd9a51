import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../ui/layout';
import { useLayoutSize } from '../ui/useLayoutSize';
import { FOOD_ASPECT_RATIO } from './FoodImage';

interface Props {
  /** A narrower illustration is omitted. */
  minWidth: number;
  maxWidth?: number;
  children: (width: number) => ReactNode;
}

/** Fills the remaining space, and centres the largest illustration that fits in it. */
export function IllustrationArea({ minWidth, maxWidth = Infinity, children }: Props) {
  const [size, handleLayout] = useLayoutSize();
  const width = size ? Math.min(size.width, size.height * FOOD_ASPECT_RATIO, maxWidth) : 0;
  return (
    <View aria-hidden onLayout={handleLayout} style={styles.area}>
      <View style={[layout.decorativeLayer, layout.centered]}>
        {width >= minWidth && children(width)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // With a height of 0, useLayoutSize would keep the previous size.
  area: { flex: 1, minHeight: 1, pointerEvents: 'none' },
});
