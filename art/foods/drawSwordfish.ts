import type { FoodLayer, PickColor } from './toolkit/FoodLayer';
import { CROSS_SEAR, FISH } from './toolkit/materials';
import { carveGroove, fillPath, strokePath } from './toolkit/paint';
import { repeatSvg, traceEllipse } from './toolkit/paths';
import { BLACK_PEPPER, CHOPPED_HERBS } from './toolkit/textures';

const SKIN_EDGE = 'M40 150C30 270 150 356 300 356C450 356 570 270 562 140';
const OUTLINE = `${SKIN_EDGE}C558 96 510 84 460 90C400 98 350 112 300 112C250 112 200 98 140 96C86 94 44 106 40 150Z`;
const BLOODLINE =
  'M300 118C306 160 340 168 384 160C356 190 314 186 302 250C288 186 246 192 216 164C260 168 294 160 300 118Z';

export function drawSwordfish(pickColor: PickColor): FoodLayer[] {
  const whorls = repeatSvg(5, (index) =>
    [165, 437].map((x) => traceEllipse([x, 200], 16 + index * 26, 13 + index * 25)).join(''),
  );
  return [
    {
      outline: OUTLINE,
      color: pickColor('#f6dccc', '#f8e6c0'),
      markup:
        strokePath(whorls + 'M301 240V356', pickColor('#dfa698', '#d8b680'), 4, {
          opacity: 0.7,
          blur: 1.5,
        }) +
        fillPath(BLOODLINE, pickColor('#c0505a', '#9c6c48'), { blur: 4 }) +
        strokePath(SKIN_EDGE, pickColor('#5c6672', '#66605a'), 20, { blur: 1 }) +
        BLACK_PEPPER +
        CHOPPED_HERBS,
      relief: carveGroove(whorls, 5, 0.1),
      material: { ...FISH, thickness: 32, browning: 0.4 },
      sear: { ...CROSS_SEAR, spacing: 92, width: 14, intensity: 0.75 },
      transform: 'rotate(-12 300 225)',
    },
  ];
}
