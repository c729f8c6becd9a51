import type { FoodLayer, PickColor } from './toolkit/FoodLayer';
import { drawLemonSlice } from './toolkit/garnishes';
import { CROSS_SEAR, FISH } from './toolkit/materials';
import { carveGroove, fillPath, strokePath } from './toolkit/paint';
import { repeatSvg, traceEllipse } from './toolkit/paths';
import { BLACK_PEPPER, CHOPPED_HERBS } from './toolkit/textures';

const SKIN_EDGE = 'M36 170C36 290 140 366 280 356C420 346 540 262 570 150';
const OUTLINE = `${SKIN_EDGE}C576 116 546 104 510 112C450 126 400 130 346 108C290 84 240 54 166 58C84 62 36 104 36 170Z`;
const BLOODLINE =
  'M340 104C350 140 390 148 430 142C396 168 356 168 334 236C334 176 310 150 276 126C306 130 330 128 340 104Z';

export function drawSwordfish(pickColor: PickColor): FoodLayer[] {
  const whorls =
    repeatSvg(5, (index) =>
      traceEllipse([170 + index * 3, 180 + index * 5], 34 + index * 27, 20 + index * 28),
    ) +
    repeatSvg(
      4,
      (index) =>
        `M${350 + index * 4} ${220 + index * 34}Q${400 + index * 20} ${150 + index * 34} 570 ${120 + index * 24}`,
    );
  return [
    {
      outline: OUTLINE,
      color: pickColor('#f0ccb8', '#f4dcb0'),
      markup:
        strokePath(whorls, pickColor('#dfa698', '#d8b680'), 4, { opacity: 0.55, blur: 2 }) +
        fillPath(BLOODLINE, pickColor('#c8606a', '#ac7c54'), { blur: 6 }) +
        strokePath(SKIN_EDGE, pickColor('#78828e', '#868488'), 18, { blur: 1 }) +
        BLACK_PEPPER +
        CHOPPED_HERBS,
      relief: carveGroove(whorls, 5, 0.07),
      material: { ...FISH, thickness: 30, warp: 4.5, browning: 0.42 },
      sear: { ...CROSS_SEAR, spacing: 92, width: 16, intensity: 0.72 },
    },
    drawLemonSlice(pickColor, 'translate(492 326) scale(1.05)'),
  ];
}
