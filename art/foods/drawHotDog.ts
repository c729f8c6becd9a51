import { createTube } from './toolkit/createTube';
import type { FoodLayer, PickColor } from './toolkit/FoodLayer';
import { SMOOTH_SKIN } from './toolkit/materials';
import { fillPath, strokePath } from './toolkit/paint';
import { createList, repeatSvg, traceLeaf } from './toolkit/paths';

const FRANKFURTER = createTube('-225,2 0,-2 225,2', [36, 36]);

export function drawHotDog(pickColor: PickColor): FoodLayer[] {
  const slashes = repeatSvg(6, (index) => traceLeaf([index * 68 - 190, 23], -48, 62, 13));
  return createList(3, (index) => ({
    outline: FRANKFURTER.outline,
    color: pickColor('#e0805f', '#c0431f'),
    markup:
      strokePath(slashes, pickColor('#d87054', '#4c160a'), 11, { blur: 3.5 }) +
      fillPath(slashes, pickColor('#f5b59c', '#f5a070')),
    relief: fillPath(slashes, 'black', { opacity: 0.2, blur: 2 }),
    material: { ...SMOOTH_SKIN, bevel: 36, warp: 0.8, bumpHeight: 0.35, browning: 0.6 },
    transform: `translate(${282 + index * 18} ${133 + index * 92}) rotate(-17)`,
  }));
}
