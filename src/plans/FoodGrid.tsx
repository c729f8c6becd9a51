import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FOOD_ASPECT_RATIO } from '../catalog/FoodImage';
import type { Size } from '../ui/useLayoutSize';

/** Keeps a single food from covering the whole area, and its bitmap from being enlarged. */
const MAX_WIDTH_FRACTION = 0.72;
const MAX_FOOD_WIDTH = 380;

interface Props {
  size: Size;
  foodCount: number;
  /** Renders the foods, each `foodWidth` wide. */
  children: (foodWidth: number) => ReactNode;
}

/** Centres food illustrations in the rows and columns that make them largest. */
export function FoodGrid({ size, foodCount, children }: Props) {
  const candidateWidths = Array.from({ length: foodCount }, (_, index) => {
    const columnCount = index + 1;
    const rowHeight = size.height / Math.ceil(foodCount / columnCount);
    return Math.min(size.width / columnCount, rowHeight * FOOD_ASPECT_RATIO);
  });
  const foodWidth = Math.min(
    Math.max(0, ...candidateWidths),
    size.width * MAX_WIDTH_FRACTION,
    MAX_FOOD_WIDTH,
  );
  return <View style={[styles.grid, size]}>{children(Math.floor(foodWidth))}</View>;
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
  },
});
