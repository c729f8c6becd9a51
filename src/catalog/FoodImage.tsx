import { memo } from 'react';
import { Image, type ImageStyle, type StyleProp } from 'react-native';
import { foodImages } from './foodImages';

export const FOOD_ASPECT_RATIO = 4 / 3;

interface Props {
  artId: string;
  width: number;
  appearance?: 'raw' | 'cooked' | 'burnt';
  style?: StyleProp<ImageStyle>;
}

/** Decorative: the food's name is always beside it. */
export const FoodImage = memo(function FoodImage({
  artId,
  width,
  appearance = 'cooked',
  style,
}: Props) {
  return (
    <Image
      aria-hidden
      source={foodImages[artId]?.[appearance]}
      fadeDuration={0}
      style={[{ width, height: width / FOOD_ASPECT_RATIO }, style]}
    />
  );
});
