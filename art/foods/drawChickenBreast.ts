import type { FoodLayer, PickColor } from './toolkit/FoodLayer';
import { BAR_SEAR, POULTRY } from './toolkit/materials';
import { carveGroove, fillPath, strokePath } from './toolkit/paint';
import { BLACK_PEPPER, CHOPPED_HERBS, traceVeins } from './toolkit/textures';

const OUTLINE =
  'M40 206C36 116 120 58 226 66C350 76 470 170 556 306C574 338 552 356 516 352C430 344 340 366 230 358C116 350 44 296 40 206Z';

export function drawChickenBreast(pickColor: PickColor): FoodLayer[] {
  const fibres = traceVeins({ count: 500, angle: 40, spread: 9, length: 130, width: 3 });
  const crease = 'M96 286C190 322 310 276 470 326';
  return [
    {
      outline: OUTLINE,
      color: pickColor('#eeab96', '#f0b96c'),
      markup:
        strokePath(crease, pickColor('#de8580', '#d08c3e'), 26, { opacity: 0.6, blur: 10 }) +
        fillPath(fibres, pickColor('#fde3d6', '#fbdfa6'), { opacity: 0.45 }) +
        strokePath('M46 180C60 110 130 66 220 68', pickColor('#fcecd6', '#eeb85c'), 22, {
          blur: 5,
        }) +
        BLACK_PEPPER +
        CHOPPED_HERBS,
      relief: carveGroove(crease, 16, 0.32) + fillPath(fibres, 'black', { opacity: 0.05 }),
      material: {
        ...POULTRY,
        bevel: 90,
        grainAngle: 40,
        grainStretch: 2.4,
        bumpHeight: 2.1,
        gloss: 0.9,
        browning: 0.75,
      },
      sear: BAR_SEAR,
    },
  ];
}
