import { createRandom } from './toolkit/createRandom';
import type { FoodLayer, PickColor } from './toolkit/FoodLayer';
import { FINE_SEAR, FISH } from './toolkit/materials';
import { fillPath, strokePath } from './toolkit/paint';
import { movePoint, repeatSvg, traceEllipse, traceLeaf } from './toolkit/paths';

const CENTERS = ['322 104', '150 230', '410 294'];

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
    const chives = repeatSvg(7, () =>
      traceLeaf([getRandom(-50, 50), getRandom(-44, 36)], getRandom(0, 360), 16, 6),
    );
    return {
      outline: traceEllipse([0, 0], 116, 98),
      color: pickColor('#f4dcc8', '#fff2d8'),
      markup:
        fillPath(traceEllipse([0, -3], 104, 84), pickColor('#efcdb4', '#eeae48'), { blur: 5 }) +
        strokePath(traceEllipse([0, -3], 84, 64), pickColor('#efcdb4', '#b45c18'), 22, {
          opacity: 0.85,
          blur: 8,
        }) +
        fillPath(splits, pickColor('#ecc8b4', '#fde8bc'), { opacity: 0.8, blur: 1 }) +
        fillPath(chives, '#4c8e2a'),
      relief: fillPath(splits, 'black', { opacity: 0.22, blur: 2.4 }),
      material: {
        ...FISH,
        bevel: 32,
        thickness: 38,
        warp: 5,
        grainAngle: 90,
        grainStretch: 2.4,
        bumpSize: 11,
        gloss: 0.95,
        browning: 0.2,
      },
      sear: { ...FINE_SEAR, spacing: 62, intensity: 0.55 },
      transform: `translate(${center})`,
    };
  });
}
