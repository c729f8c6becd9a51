import type { FoodLayer, PickColor } from './toolkit/FoodLayer';
import { BAR_SEAR, POULTRY } from './toolkit/materials';
import { carveGroove, fillPath, strokePath } from './toolkit/paint';
import { BLACK_PEPPER, CHILLI_FLAKES, CHOPPED_HERBS, traceVeins } from './toolkit/textures';

/** A deboned thigh opens into a thick lobe, a thin middle and a tapering flap. */
const OUTLINE =
  'M-190-10C-196-84-136-124-70-110C-34-102-14-84 24-88C70-92 110-76 140-50C166-30 204-22 204 8C204 36 164 44 138 58C104 78 80 96 40 88C10 82-10 84-36 100C-100 136-184 84-190-10Z';
const SEAMS = 'M-24-92C-54-40-10 20-34 98M110-66C80-30 116 20 84 78';

export function drawChickenThigh(pickColor: PickColor): FoodLayer[] {
  const fibres = traceVeins({ count: 520, angle: 80, spread: 16, length: 90, width: 4 });
  const fatColor = pickColor('#fae4c4', '#f6c66c');
  return ['translate(392 132) rotate(186)', 'translate(208 310) rotate(4)'].map((transform) => ({
    outline: OUTLINE,
    color: pickColor('#e79a8a', '#e49a42'),
    markup:
      strokePath(SEAMS, pickColor('#c9666a', '#bd6024'), 36, { opacity: 0.6, blur: 12 }) +
      fillPath(fibres, fatColor, { opacity: 0.4 }) +
      strokePath(SEAMS, fatColor, 4, { opacity: 0.5, blur: 2.5 }) +
      strokePath('M140-50Q230-10 190 34M-120 100Q-170 76-186 26', fatColor, 32, { blur: 5 }) +
      BLACK_PEPPER +
      CHILLI_FLAKES +
      CHOPPED_HERBS,
    relief: carveGroove(SEAMS, 15, 0.7),
    material: { ...POULTRY, bevel: 88, warp: 7, bumpHeight: 2.3, grainAngle: 80, gloss: 0.9 },
    sear: { ...BAR_SEAR, spacing: 66, width: 17 },
    transform,
  }));
}
