import type { FoodLayer, PickColor } from './toolkit/FoodLayer';
import { BAR_SEAR, POULTRY } from './toolkit/materials';
import { carveGroove, fillPath, strokePath } from './toolkit/paint';
import { BLACK_PEPPER, CHILLI_FLAKES, CHOPPED_HERBS, traceVeins } from './toolkit/textures';

const MAIN_LOBE =
  'M70 150C84 86 160 56 232 72C280 82 306 66 356 62C440 56 520 96 532 168C540 214 512 236 522 280C530 336 470 376 400 366C350 360 324 340 280 358C220 384 130 380 90 326C60 286 82 256 70 220C62 196 64 174 70 150Z';
const FOLDED_LOBE =
  'M56 190C52 120 110 76 176 84C236 92 246 150 232 206C220 256 246 300 214 344C184 384 104 368 76 310C58 272 60 236 56 190Z';
const SEAMS =
  'M352 70C326 140 376 200 346 260C334 290 312 320 306 350M360 214C420 200 460 236 520 240';

export function drawChickenThigh(pickColor: PickColor): FoodLayer[] {
  const fibres = traceVeins({ count: 520, angle: 80, spread: 16, length: 90, width: 4 });
  const fatColor = pickColor('#fbe8cf', '#f0bc62');
  return [MAIN_LOBE, FOLDED_LOBE].map((outline) => ({
    outline,
    color: pickColor('#e5948b', '#dd9040'),
    markup:
      strokePath(SEAMS, pickColor('#c25a60', '#ad5420'), 50, { opacity: 0.6, blur: 14 }) +
      fillPath(fibres, fatColor, { opacity: 0.4 }) +
      strokePath(SEAMS, fatColor, 6, { opacity: 0.7, blur: 2.5 }) +
      strokePath('M420 66C480 80 524 120 532 176M400 366C350 360 324 340 280 358', fatColor, 30, {
        blur: 4,
      }) +
      BLACK_PEPPER +
      CHILLI_FLAKES +
      CHOPPED_HERBS,
    relief: carveGroove(SEAMS, 18, 0.8),
    material: { ...POULTRY, bevel: 52, warp: 9, bumpHeight: 2.6, grainAngle: 80 },
    sear: BAR_SEAR,
    transform: 'rotate(-8 300 225)',
  }));
}
