import { createTube } from './toolkit/createTube';
import { drawRedMeat } from './toolkit/drawRedMeat';
import type { FoodLayer, PickColor } from './toolkit/FoodLayer';
import { BAR_SEAR, BONE } from './toolkit/materials';
import { strokePath } from './toolkit/paint';

const CHOP = {
  outline:
    'M-190 10C-196-50-146-88-86-84C-30-80 0-50 66-44Q78-24 68-4C30 4 14 26-10 56C-36 90-76 104-116 98C-162 90-186 56-190 10Z',
  fat: 'M-206 0C-210-110-60-120 0-74L84-52L76-26C20-26-30-56-88-62C-140-66-176-40-186 16Z',
  seams: 'M-44-54C-14-20-22 30-46 80',
  marbling: 0.45,
};
const RIB = createTube('20,-20 106,-28 196,-56', [17, 13, 13, 16]);

export function drawLambChop(pickColor: PickColor): FoodLayer[] {
  return ['translate(236 140) rotate(-4)', 'translate(390 286) rotate(-4)'].flatMap((transform) => [
    {
      outline: RIB.outline,
      color: pickColor('#f7e6da', '#f0dab0'),
      markup: strokePath(RIB.traceAlong(0, 0, 0.3), pickColor('#dc8c84', '#a86430'), 36, {
        blur: 12,
      }),
      material: BONE,
      transform,
    },
    { ...drawRedMeat(pickColor, CHOP), sear: { ...BAR_SEAR, spacing: 62, width: 17 }, transform },
  ]);
}
