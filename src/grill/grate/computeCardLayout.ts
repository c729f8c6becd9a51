import { FOOD_ASPECT_RATIO } from '../../catalog/FoodImage';
import { clamp } from '../../core/clamp';
import type { Size } from '../../ui/useLayoutSize';

/** The label's size at `textScale` 1. */
const LABEL_SIZE = { width: 106, height: 48 };
const MIN_TEXT_SCALE = 0.88;
/** The height of the food above the label, per unit of its width. The label covers the rest. */
const EXPOSED_HEIGHT_PER_WIDTH = 0.8 / FOOD_ASPECT_RATIO;
const MAX_FOOD_OVERFLOW = { width: 12, height: 28 };

/** Sizes a card's label, and gives the remaining height to its food. */
export function computeCardLayout({ width, height }: Size, canFoodOverflow: boolean) {
  const maxTextScale = Math.max(1.5, height / 128);
  const textScale = Math.min(
    (width - 4) / LABEL_SIZE.width,
    clamp(height / (2 * LABEL_SIZE.height), MIN_TEXT_SCALE, maxTextScale),
  );
  const labelHeight = LABEL_SIZE.height * textScale;
  const freeHeight = Math.max(0, height - labelHeight - 2);
  const fittedHeight = Math.min(freeHeight, width * EXPOSED_HEIGHT_PER_WIDTH);
  const margin = (height - labelHeight - fittedHeight) / 2;
  const overflow = canFoodOverflow ? MAX_FOOD_OVERFLOW : { width: 0, height: 0 };
  const foodWidth = Math.min(
    (fittedHeight + overflow.height) / EXPOSED_HEIGHT_PER_WIDTH,
    width + overflow.width,
  );

  return {
    textScale,
    foodWidth,
    foodTop: margin + fittedHeight - foodWidth * EXPOSED_HEIGHT_PER_WIDTH,
    labelStyle: {
      bottom: margin,
      width: LABEL_SIZE.width * textScale,
      minHeight: labelHeight,
      paddingHorizontal: 6 * textScale,
      paddingTop: 2 * textScale,
      paddingBottom: 3 * textScale,
    },
  };
}
