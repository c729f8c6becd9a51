import type { FoodLayer, PickColor } from './toolkit/FoodLayer';
import { drawHerbLeaves } from './toolkit/garnishes';
import { BAR_SEAR, SLICE } from './toolkit/materials';
import { carveGroove, fillPath } from './toolkit/paint';
import { traceBlock } from './toolkit/paths';
import { CHILLI_FLAKES, traceFlecks } from './toolkit/textures';

const OUTLINE =
  'M-80-116C-76-152 72-156 80-116C86-40 84 60 80 120Q78 138 58 138H-60Q-80 138-81 118C-84 50-86-40-80-116Z';
const FOLD = 'M2 138C-6 90 8 50-2 0';
const TRANSFORMS = [
  'translate(462 186) rotate(16)',
  'translate(300 216) rotate(12)',
  'translate(136 246) rotate(7)',
];

export function drawHalloumi(pickColor: PickColor): FoodLayer[] {
  const slices = TRANSFORMS.map((transform) => ({
    outline: OUTLINE,
    color: pickColor('#f7f0dc', '#fff4d4'),
    markup:
      fillPath(traceBlock(116, 226, 40), pickColor('#f2e8cc', '#fad682'), { blur: 12 }) +
      CHILLI_FLAKES,
    relief:
      carveGroove(FOLD, 6, 0.35) +
      fillPath(traceFlecks(400, 5), 'black', { opacity: 0.12, blur: 1.4 }),
    material: { ...SLICE, bevel: 12, thickness: 26, warp: 4, gloss: 0.55, browning: 0.3 },
    sear: { ...BAR_SEAR, angles: [66], spacing: 70, width: 22, intensity: 0.72 },
    transform,
  }));
  return [...slices, drawHerbLeaves('#4ea23c', 42, 'translate(452 378) scale(1.15)')];
}
