import { createRandom } from '../../scripts/createRandom';
import { createTube } from './toolkit/createTube';
import type { FoodLayer, PickColor } from './toolkit/FoodLayer';
import { BAR_SEAR, LEAF, SLICE } from './toolkit/materials';
import { fillPath, strokePath } from './toolkit/paint';
import { repeatSvg, traceLeaf } from './toolkit/paths';

const OUTLINE =
  'M-236 0C-236-62-180-98-110-94C-30-90 30-58 110-52C170-48 204-34 204 0C204 34 170 48 110 52C30 58-30 90-110 94C-180 98-236 62-236 0Z';
const CALYX =
  'M144-54C184-56 212-36 218-13C236-14 250-20 262-28L272-6C256 6 238 12 218 13C212 38 184 60 144 58L174 28L132 4L174-22Z';

export function drawEggplant(pickColor: PickColor): FoodLayer[] {
  const getRandom = createRandom(14);
  const seedRows = [-1, 1].map((side) =>
    createTube(`-180,${side * 14} -110,${side * 42} -20,${side * 26} 60,${side * 10}`, [12, 8]),
  );
  const seeds = seedRows
    .map((row) =>
      repeatSvg(26, (index) =>
        traceLeaf(row.getPoint(index / 26, getRandom(-1, 1)), getRandom(-50, 50), 9, 5),
      ),
    )
    .join('');
  return ['translate(280 126) rotate(-9)', 'translate(316 318) rotate(-9)'].flatMap((transform) => [
    {
      outline: OUTLINE,
      color: pickColor('#f6eecb', '#e9c578'),
      markup:
        strokePath(
          seedRows.map((row) => row.traceAlong(0)).join(''),
          pickColor('#e0d29c', '#c99a4a'),
          24,
          { blur: 7 },
        ) +
        fillPath(seeds, pickColor('#a67c40', '#7a4a1c')) +
        strokePath(OUTLINE, pickColor('#dfe2a0', '#c8a850'), 28, { blur: 5 }) +
        strokePath(OUTLINE, pickColor('#5c2670', '#64286e'), 20, { blur: 0.8 }),
      material: { ...SLICE, thickness: 24 },
      sear: { ...BAR_SEAR, spacing: 64, width: 17, intensity: 0.85 },
      transform,
    },
    {
      outline: CALYX,
      color: pickColor('#6a9c3c', '#72862e'),
      material: { ...LEAF, bevel: 16, thickness: 10, warp: 3, bumpHeight: 1.4 },
      transform,
    },
  ]);
}
