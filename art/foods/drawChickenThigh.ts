import type { FoodLayer, PickColor } from './toolkit/FoodLayer';
import { drawHerbLeaves } from './toolkit/garnishes';
import { BAR_SEAR, POULTRY } from './toolkit/materials';
import { carveGroove, fillPath, strokePath } from './toolkit/paint';
import { BLACK_PEPPER, CHILLI_FLAKES, CHOPPED_HERBS, traceVeins } from './toolkit/textures';

const OUTLINE =
  'M-168-52C-170-112-120-140-62-128C0-116 70-92 128-76C172-62 182-24 176 14C172 50 150 68 112 76C60 88 20 124-44 130C-110 136-152 108-154 56C-155 20-166-10-168-52Z';
/** The fold along the line where the bone was removed. */
const FOLD = 'M-160 34C-90 70-10 20 60 22Q130 22 178-4';

export function drawChickenThigh(pickColor: PickColor): FoodLayer[] {
  const fibres = traceVeins({ count: 520, angle: 6, spread: 16, length: 90, width: 4 });
  const fatColor = pickColor('#fae4c4', '#f6c66c');
  const thighs = ['translate(404 152) rotate(172)', 'translate(186 270) rotate(24)'].map(
    (transform) => ({
      outline: OUTLINE,
      color: pickColor('#e79a8a', '#dc8c38'),
      markup:
        strokePath(FOLD, pickColor('#c9666a', '#b4541e'), 40, { opacity: 0.6, blur: 12 }) +
        fillPath(fibres, fatColor, { opacity: 0.4 }) +
        strokePath(FOLD, fatColor, 5, { opacity: 0.6, blur: 2.5 }) +
        strokePath('M128-76Q190-50 176 14M-168-52Q-164-130-80-132', fatColor, 32, { blur: 5 }) +
        BLACK_PEPPER +
        CHILLI_FLAKES +
        CHOPPED_HERBS,
      relief: carveGroove(FOLD, 17, 0.6),
      material: { ...POULTRY, bevel: 84, warp: 8, bumpHeight: 2.5, gloss: 0.9 },
      sear: { ...BAR_SEAR, width: 18 },
      transform,
    }),
  );
  return [...thighs, drawHerbLeaves('#4c9632', 36, 'translate(432 312) rotate(190)')];
}
