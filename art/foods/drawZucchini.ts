import type { FoodLayer, PickColor } from './toolkit/FoodLayer';
import { FINE_SEAR, SLICE } from './toolkit/materials';
import { fillPath, raiseArea, strokePath } from './toolkit/paint';
import { movePoint, repeatSvg, traceEllipse, traceLeaf } from './toolkit/paths';
import { BLACK_PEPPER } from './toolkit/textures';

const OUTLINE = traceEllipse([0, 0], 104, 94);
const CENTERS = ['205 112', '425 124', '140 286', '350 296'];

export function drawZucchini(pickColor: PickColor): FoodLayer[] {
  const seeds = repeatSvg(12, (index) => {
    const angle = index * 24 + Math.floor(index / 4) * 24;
    return traceLeaf(movePoint([0, 0], angle, 26), angle, 23, 8);
  });
  return CENTERS.map((center) => ({
    outline: OUTLINE,
    color: pickColor('#f1f2c2', '#f0e08c'),
    markup:
      strokePath(traceEllipse([0, 0], 36), pickColor('#d5df96', '#d8c45e'), 32, { blur: 7 }) +
      fillPath(seeds, '#fdfadc') +
      strokePath(OUTLINE, pickColor('#b2d45a', '#b0c040'), 34, { blur: 6 }) +
      strokePath(OUTLINE, pickColor('#2a6a22', '#38701e'), 16, { blur: 0.8 }) +
      BLACK_PEPPER,
    relief: raiseArea(seeds, 1.4, 0.08),
    material: { ...SLICE, thickness: 22, browning: 0.3 },
    sear: FINE_SEAR,
    transform: `translate(${center})`,
  }));
}
