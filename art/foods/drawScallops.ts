import { createRandom } from './toolkit/createRandom';
import type { FoodLayer, PickColor } from './toolkit/FoodLayer';
import { FINE_SEAR, FISH } from './toolkit/materials';
import { fillPath, strokePath } from './toolkit/paint';
import { movePoint, repeatSvg, traceEllipse, traceLeaf } from './toolkit/paths';
import { BLACK_PEPPER, CHOPPED_HERBS } from './toolkit/textures';

const CENTERS = ['300 100', '160 262', '424 274'];

export function drawScallops(pickColor: PickColor): FoodLayer[] {
  const getRandom = createRandom(8);
  return CENTERS.map((center) => {
    const splits = repeatSvg(9, (index) => {
      const angle = index * 40 + getRandom(-14, 14);
      return traceLeaf(
        movePoint([0, 0], angle, getRandom(40, 76)),
        angle + getRandom(-16, 16),
        74,
        6,
      );
    });
    return {
      outline: traceEllipse([0, 0], 116, 92),
      color: pickColor('#f9e6d6', '#fff2d8'),
      markup:
        fillPath(traceEllipse([0, -3], 100, 75), pickColor('#f6d8c4', '#eeae48'), { blur: 5 }) +
        strokePath(traceEllipse([0, -3], 82, 59), pickColor('#f6d8c4', '#b45c18'), 22, {
          opacity: 0.85,
          blur: 8,
        }) +
        fillPath(splits, pickColor('#ecc8b4', '#fde8bc'), { opacity: 0.8, blur: 1 }) +
        BLACK_PEPPER +
        `<g transform="rotate(${getRandom(0, 360)}) translate(-150 -120)">${CHOPPED_HERBS}</g>`,
      relief: fillPath(splits, 'black', { opacity: 0.22, blur: 2.4 }),
      material: {
        ...FISH,
        bevel: 22,
        thickness: 50,
        warp: 5,
        grainAngle: 90,
        grainStretch: 2.4,
        bumpSize: 11,
        browning: 0.2,
      },
      sear: { ...FINE_SEAR, spacing: 62, intensity: 0.55 },
      transform: `translate(${center})`,
    };
  });
}
