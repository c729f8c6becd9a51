import type { FoodLayer, PickColor } from './toolkit/FoodLayer';
import { BAR_SEAR, BONE, POULTRY } from './toolkit/materials';
import { carveGroove, raiseArea, strokePath } from './toolkit/paint';
import { traceEllipse } from './toolkit/paths';
import { BLACK_PEPPER, CHILLI_FLAKES, traceFlecks } from './toolkit/textures';

/** From left to right: drumette, elbow at the bottom, flat, wrist with its spur, pointed tip. */
const OUTLINE =
  'M-204-46C-200-92-152-112-112-94C-80-80-62-46-30-44C0-44 30-78 66-92C82-98 96-98 108-92L134-102Q140-98 130-80' +
  'C170-62 206-16 220 34C222 48 210 48 202 40C172 12 136 6 108-22' +
  'C100 26 56 76 6 100C-14 118-50 116-66 94C-92 58-140 44-176 16C-196 0-206-22-204-46Z';
const CREASES = 'M-44-40Q-24 10-28 62M108-24Q92-50 100-84';
const KNUCKLE =
  traceEllipse([-206, -82], 18) + traceEllipse([-190, -102], 18) + traceEllipse([-182, -78], 22);
const TRANSFORMS = ['translate(268 124) rotate(-4)', 'translate(318 330) rotate(-4)'];

export function drawChickenWings(pickColor: PickColor): FoodLayer[] {
  return TRANSFORMS.flatMap((transform) => [
    { outline: KNUCKLE, color: pickColor('#f8e9dc', '#f3dfb4'), material: BONE, transform },
    {
      outline: OUTLINE,
      color: pickColor('#f0ba9c', '#ec8c34'),
      markup:
        strokePath(
          'M-146-36L-90 20M10 40L60-30M150-30L206 30',
          pickColor('#e2928a', '#d65c1e'),
          44,
          { opacity: 0.8, blur: 14 },
        ) +
        BLACK_PEPPER +
        CHILLI_FLAKES,
      relief: carveGroove(CREASES, 13, 0.45) + raiseArea(traceFlecks(3400, 3.4), 1.2, 0.1),
      material: { ...POULTRY, bevel: 58, grainStretch: 1, gloss: 0.9, browning: 0.8 },
      sear: { ...BAR_SEAR, angles: [15], spacing: 66, width: 16, intensity: 0.8 },
      transform,
    },
  ]);
}
