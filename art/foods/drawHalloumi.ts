import type { FoodLayer, PickColor } from './toolkit/FoodLayer';
import { BAR_SEAR, LEAF, SLICE } from './toolkit/materials';
import { carveGroove, fillPath, strokePath } from './toolkit/paint';
import { movePoint, traceLeaf, traceLine } from './toolkit/paths';
import { traceFlecks } from './toolkit/textures';

const SLICE_OUTLINE =
  'M-74-112C-70-160 66-164 74-112C80-40 78 60 74 128Q72 146 52 146H-54Q-74 146-75 126C-78 50-80-40-74-112Z';
const TRANSFORMS = [
  'translate(134 226) rotate(-13)',
  'translate(298 200) rotate(-1)',
  'translate(460 232) rotate(12)',
];

export function drawHalloumi(pickColor: PickColor): FoodLayer[] {
  const fold = 'M2 146C-6 90 8 30-2-40';
  const mintAngles = [-150, -70, 10];
  const midribs = mintAngles
    .map((angle) => traceLine([[0, 0], movePoint([0, 0], angle, 70)]))
    .join('');
  return [
    ...TRANSFORMS.map((transform) => ({
      outline: SLICE_OUTLINE,
      color: pickColor('#fbf6e6', '#fdeec2'),
      relief:
        carveGroove(fold, 6, 0.35) +
        fillPath(traceFlecks(400, 5), 'black', { opacity: 0.12, blur: 1.4 }),
      material: { ...SLICE, bevel: 11, thickness: 24, warp: 4, gloss: 0.5 },
      sear: { ...BAR_SEAR, angles: [62], spacing: 66, width: 21, intensity: 0.68 },
      transform,
    })),
    {
      outline: mintAngles.map((angle) => traceLeaf([0, 0], angle, 82, 42)).join(''),
      color: pickColor('#4ea23c', '#4c9232'),
      markup: strokePath(midribs, '#a4d47c', 2),
      relief: carveGroove(midribs, 5, 0.2),
      material: { ...LEAF, bevel: 12, bumpHeight: 1.4, bumpSize: 8, warp: 3 },
      transform: 'translate(372 350)',
    },
  ];
}
