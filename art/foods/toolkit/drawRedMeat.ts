import type { FoodLayer, PickColor } from './FoodLayer';
import { CROSS_SEAR, MEAT } from './materials';
import { carveGroove, fillPath, strokePath } from './paint';
import { BLACK_PEPPER, paintMarbling, SALT_FLAKES } from './textures';

/** Path data of the parts of a cut. */
interface Cut {
  outline: string;
  fat: string;
  /** Lines of connective tissue between muscles. */
  seams: string;
  /** Opacity of the marbling, from 0 to 1. */
  marbling: number;
}

export function drawRedMeat(
  pickColor: PickColor,
  { outline, fat, seams, marbling }: Cut,
): FoodLayer {
  const fatColor = pickColor('#f7e2cc', '#e9b674');
  return {
    outline,
    color: pickColor('#ba2c33', '#9e4c22'),
    markup:
      strokePath(outline + seams, pickColor('#861622', '#7c3416'), 30, { opacity: 0.6, blur: 12 }) +
      paintMarbling(pickColor('#f8d6ca', '#cf9050'), 55, marbling) +
      strokePath(fat + seams, pickColor('#e58f86', '#c07a38'), 9, { opacity: 0.7, blur: 3 }) +
      strokePath(seams, fatColor, 3.5, { opacity: 0.55, blur: 1 }) +
      fillPath(fat, fatColor, { blur: 1.6 }) +
      BLACK_PEPPER +
      SALT_FLAKES,
    relief: carveGroove(fat, 6, 0.12) + carveGroove(seams, 7, 0.25),
    material: MEAT,
    sear: CROSS_SEAR,
  };
}
