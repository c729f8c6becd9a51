import { createRandom } from './toolkit/createRandom';
import { createTube } from './toolkit/createTube';
import type { FoodLayer, PickColor } from './toolkit/FoodLayer';
import { BAR_SEAR, MEAT } from './toolkit/materials';
import { carveGroove, strokePath } from './toolkit/paint';
import { repeatSvg } from './toolkit/paths';
import { CHILLI_FLAKES, CHOPPED_HERBS, paintMarbling, SALT_FLAKES } from './toolkit/textures';

const OUTLINE =
  'M40 92C160 50 300 52 420 62C520 70 572 140 566 220C560 310 490 362 400 366C310 370 220 356 116 384C96 350 94 310 104 276C200 250 300 260 384 254C430 250 446 232 446 212C444 186 420 178 384 176C280 170 170 170 62 204C44 170 36 130 40 92Z';
const STRIP = createTube('40,150 220,114 410,120 506,212 410,308 250,310 100,332', [70, 70]);

export function drawSkirtSteak(pickColor: PickColor): FoodLayer[] {
  const getRandom = createRandom(12);
  const tracePleats = (count: number) =>
    repeatSvg(count, (index) =>
      STRIP.traceAcross((index + getRandom(0, 0.8)) / count, getRandom(-0.3, 0.3)),
    );
  const pleats = tracePleats(52);
  return [
    {
      outline: OUTLINE,
      color: pickColor('#b02832', '#a2562a'),
      markup:
        strokePath(pleats, pickColor('#70121c', '#5e2810'), 4, { opacity: 0.6, blur: 1.4 }) +
        strokePath(tracePleats(30), pickColor('#f4cfc2', '#d9a056'), 3, { opacity: 0.6, blur: 1 }) +
        paintMarbling(pickColor('#f4cfc2', '#cf9050'), 85, 0.5) +
        CHOPPED_HERBS +
        CHILLI_FLAKES +
        SALT_FLAKES,
      relief: carveGroove(pleats, 6, 0.22),
      material: { ...MEAT, thickness: 14, warp: 9, grainAngle: 90, bumpHeight: 2 },
      sear: { ...BAR_SEAR, angles: [48] },
    },
  ];
}
