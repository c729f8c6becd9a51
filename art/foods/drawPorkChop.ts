import { createTube } from './toolkit/createTube';
import type { FoodLayer, PickColor } from './toolkit/FoodLayer';
import { drawHerbLeaves } from './toolkit/garnishes';
import { BAR_SEAR, BONE, MEAT } from './toolkit/materials';
import { carveGroove, fillPath, strokePath } from './toolkit/paint';
import { BLACK_PEPPER, paintMarbling } from './toolkit/textures';

const OUTLINE =
  'M44 206C40 110 130 50 236 54C330 58 384 108 420 168C442 204 470 226 500 242C516 270 500 304 468 312C400 330 340 366 240 368C120 370 48 300 44 206Z';
const FAT_CAP =
  'M24 240C0 40 300-30 410 100L530 240L492 268C440 246 410 222 386 180C352 122 310 92 234 88C140 86 66 130 58 262Z';
const RIB = createTube('130,336 244,356 360,332 470,292 566,272', [4, 17, 19, 19, 18, 23]);

export function drawPorkChop(pickColor: PickColor): FoodLayer[] {
  const seam = 'M366 156C384 220 350 284 280 322';
  const fatColor = pickColor('#fcf0e2', '#f8d48c');
  return [
    {
      outline: OUTLINE,
      color: pickColor('#eda59c', '#dc9c5c'),
      markup:
        fillPath('M372 170L500 280L286 330Q390 270 372 170Z', pickColor('#d26c70', '#b4683a'), {
          blur: 6,
        }) +
        paintMarbling(pickColor('#fde6dc', '#f3d29a'), 30, 0.5) +
        strokePath(FAT_CAP, pickColor('#e08c88', '#a85c2c'), 14, { blur: 5 }) +
        strokePath(seam, fatColor, 7, { opacity: 0.8, blur: 2 }) +
        fillPath(FAT_CAP, fatColor, { blur: 2 }) +
        BLACK_PEPPER,
      relief: carveGroove(FAT_CAP + seam, 7, 0.22),
      material: { ...MEAT, warp: 5, bumpHeight: 2.3, browning: 0.75 },
      sear: { ...BAR_SEAR, spacing: 78, width: 21, intensity: 0.92 },
    },
    {
      outline: RIB.outline,
      color: pickColor('#f8ecdc', '#f8e8c8'),
      markup: strokePath(
        RIB.traceAlong(-0.9, 0, 0.8) + RIB.traceAlong(0, 0, 0.15),
        pickColor('#dc9088', '#a45c28'),
        24,
        { blur: 7 },
      ),
      material: { ...BONE, bevel: 8, thickness: 16, warp: 5, bumpSize: 8 },
    },
    drawHerbLeaves(pickColor('#7ea468', '#6f9650'), 28, 'translate(206 236) rotate(14) scale(1.1)'),
  ];
}
