import type { FoodLayer, PickColor } from './toolkit/FoodLayer';
import { drawLemonSlice } from './toolkit/garnishes';
import { BAR_SEAR, FISH } from './toolkit/materials';
import { carveGroove, strokePath } from './toolkit/paint';
import { repeatSvg } from './toolkit/paths';
import { BLACK_PEPPER } from './toolkit/textures';

const OUTLINE =
  'M62 106C190 84 400 106 530 140Q556 148 556 176L550 262Q548 286 522 290C390 312 200 326 66 320Q40 318 40 290C46 230 36 190 38 136Q38 110 62 106Z';

export function drawSalmon(pickColor: PickColor): FoodLayer[] {
  const flakes = repeatSvg(
    15,
    (index) => `M${index * 40 - 40} 80q62 50 70 112q-30 22-24 48q2 40-34 96`,
  );
  const transform = 'rotate(-14 300 225)';
  return [
    {
      outline: OUTLINE,
      color: pickColor('#9aa2aa', '#6b5644'),
      material: { ...FISH, thickness: 8 },
      transform: `translate(0 32) ${transform}`,
    },
    {
      outline: OUTLINE,
      color: pickColor('#fa7238', '#f68642'),
      markup:
        strokePath('M30 194L570 196', pickColor('#e4502c', '#e0703c'), 30, {
          opacity: 0.7,
          blur: 12,
        }) +
        strokePath(flakes, pickColor('#ffdcc0', '#ffd6ac'), 5, { opacity: 0.85, blur: 1.3 }) +
        BLACK_PEPPER,
      relief: carveGroove(flakes, 6, 0.09),
      material: { ...FISH, bevel: 26, browning: 0.45 },
      sear: { ...BAR_SEAR, angles: [42], spacing: 88, intensity: 0.8 },
      transform,
    },
    drawLemonSlice(pickColor, 'translate(446 176) scale(.95)'),
  ];
}
