import { createRandom } from '../../scripts/createRandom';
import type { FoodLayer, PickColor } from './toolkit/FoodLayer';
import { drawSkewer } from './toolkit/garnishes';
import { FINE_SEAR, POULTRY, SMOOTH_SKIN } from './toolkit/materials';
import { createList, traceBlock } from './toolkit/paths';
import { BLACK_PEPPER, CHOPPED_HERBS } from './toolkit/textures';

const SKEWER_TRANSFORMS = [
  'translate(292 136) rotate(-13) scale(1 1.22)',
  'translate(308 310) rotate(-13) scale(1 1.22)',
];

export function drawChickenKebab(pickColor: PickColor): FoodLayer[] {
  const getRandom = createRandom(7);
  const vegetableColors = [
    pickColor('#e22c1e', '#d8341a'),
    pickColor('#43a02c', '#5aa82c'),
    pickColor('#a03c8c', '#94406e'),
  ];
  return SKEWER_TRANSFORMS.flatMap((transform, skewerIndex) => {
    const createPieceTransform = (x: number) =>
      `${transform} translate(${x} ${getRandom(-5, 5)}) rotate(${getRandom(-11, 11)})`;
    const vegetables = createList(3, (index) => ({
      outline: 'M-22-54Q-4-62 10-56Q30 0 10 56Q-4 62-22 54Q-10 0-22-54Z',
      color: vegetableColors[(index + skewerIndex) % vegetableColors.length]!,
      material: { ...SMOOTH_SKIN, bevel: 15, thickness: 8 },
      transform: createPieceTransform(index * 126 - 126),
    }));
    const cubes = createList(4, (index) => ({
      outline: traceBlock(96, getRandom(90, 102), 30),
      color: pickColor('#f3b7a0', '#f2b85e'),
      markup: `<g transform="rotate(${index * 80}) translate(-150 -90)">${BLACK_PEPPER + CHOPPED_HERBS}</g>`,
      material: { ...POULTRY, bevel: 26, thickness: 10, warp: 7, bumpHeight: 2.2 },
      sear: FINE_SEAR,
      transform: createPieceTransform(index * 126 - 189),
    }));
    return [drawSkewer(transform), ...vegetables, ...cubes];
  });
}
