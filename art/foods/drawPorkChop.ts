import { createTube } from './toolkit/createTube';
import type { FoodLayer, PickColor } from './toolkit/FoodLayer';
import { BONE, CROSS_SEAR, MEAT } from './toolkit/materials';
import { carveGroove, fillPath, strokePath } from './toolkit/paint';
import { BLACK_PEPPER, paintMarbling } from './toolkit/textures';

const OUTLINE =
  'M70 190C72 104 160 52 266 58C360 64 410 120 452 186C478 228 520 262 556 300C574 324 552 356 520 352C440 344 370 372 270 374C190 376 150 350 118 346C74 338 56 306 66 270C72 244 68 220 70 190Z';
const FAT_CAP =
  'M50 190C40 40 300-10 420 100L600 300L548 322C500 280 450 250 416 196C380 136 340 96 262 90C170 86 104 120 78 204Z';
const RIB = createTube('92,250 118,312 220,346 380,342 548,330', [17, 27, 18, 15, 14, 17]);

export function drawPorkChop(pickColor: PickColor): FoodLayer[] {
  const seam = 'M396 170C400 240 350 300 270 326';
  const fatColor = pickColor('#fcf0e2', '#f0bc62');
  return [
    {
      outline: OUTLINE,
      color: pickColor('#eda59c', '#e7b274'),
      markup:
        fillPath('M400 180L540 320L280 340Q400 280 400 180Z', pickColor('#d26c70', '#bd7238'), {
          blur: 6,
        }) +
        paintMarbling(pickColor('#fde6dc', '#f3d29a'), 30, 0.5) +
        strokePath(seam, fatColor, 8, { blur: 2 }) +
        fillPath(FAT_CAP, fatColor, { blur: 2 }) +
        BLACK_PEPPER,
      relief: carveGroove(FAT_CAP + seam, 7, 0.22),
      material: { ...MEAT, warp: 4, bumpHeight: 2, browning: 0.75 },
      sear: { ...CROSS_SEAR, intensity: 0.85 },
    },
    {
      outline: RIB.outline,
      color: pickColor('#f6e6d6', '#f3e0b8'),
      markup: strokePath(RIB.traceAlong(0), pickColor('#d88a80', '#ac7440'), 10, {
        opacity: 0.7,
        blur: 4,
      }),
      material: { ...BONE, thickness: 22 },
    },
  ];
}
