import type { FoodLayer, PickColor } from './toolkit/FoodLayer';
import { BAR_SEAR, BONE, POULTRY } from './toolkit/materials';
import { carveGroove, fillPath, raiseArea, strokePath } from './toolkit/paint';
import { traceEllipse } from './toolkit/paths';
import { BLACK_PEPPER, CHILLI_FLAKES, traceFlecks } from './toolkit/textures';

const FLESH =
  'M-200 0C-200-62-150-94-88-90C-20-86 20-44 70-30C90-24 108-24 122-24Q130 0 122 24C100 24 86 26 66 34C16 52-24 90-92 90C-156 90-200 58-200 0Z';
const SHANK =
  'M90-17H160C172-18 176-36 196-36C220-36 226-10 210 0C228 12 220 38 196 37C176 36 172 18 160 17H90Z';

export function drawChickenDrumsticks(pickColor: PickColor): FoodLayer[] {
  const wrinkles = 'M-10-44Q50-18 116-12M0 40Q56 14 116 10M30 0H100';
  return ['translate(262 138) rotate(-10)', 'translate(338 304) rotate(170)'].flatMap(
    (transform) => [
      {
        outline: SHANK,
        color: pickColor('#f8e9dc', '#f3dfb4'),
        relief: carveGroove('M186 0H214', 6, 0.4),
        material: { ...BONE, bevel: 18 },
        transform,
      },
      {
        outline: FLESH,
        color: pickColor('#f3c0a6', '#e29238'),
        markup:
          fillPath(traceEllipse([-110, 0], 80, 56), pickColor('#e69a90', '#d3742a'), {
            opacity: 0.8,
            blur: 20,
          }) +
          strokePath('M120-30V30', pickColor('#f7dcb4', '#a8541c'), 50, { blur: 14 }) +
          BLACK_PEPPER +
          CHILLI_FLAKES,
        relief: carveGroove(wrinkles, 6, 0.2) + raiseArea(traceFlecks(3000, 3.6), 1.2, 0.1),
        material: { ...POULTRY, bevel: 85, grainStretch: 1 },
        sear: { ...BAR_SEAR, intensity: 0.85 },
        transform,
      },
    ],
  );
}
