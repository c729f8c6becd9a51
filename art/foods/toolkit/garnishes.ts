import { createRandom } from '../../../scripts/createRandom';
import { createTube } from './createTube';
import type { FoodLayer, PickColor } from './FoodLayer';
import { BONE, LEAF, SLICE } from './materials';
import { carveGroove, fillPath, strokePath } from './paint';
import { movePoint, repeatSvg, traceEllipse, traceLeaf, traceRay } from './paths';

export function drawRosemary(pickColor: PickColor, transform: string): FoodLayer[] {
  const getRandom = createRandom(4);
  const stem = createTube('-100,6 0,-6 90,4', [3.4, 2]);
  const traceNeedles = (spread: number) =>
    repeatSvg(17, (index) => {
      const angle = (index % 2 ? spread : -spread) * getRandom(0.7, 1.25) * (1 - index / 40);
      return traceLeaf(stem.getPoint(0.14 + index / 19), angle, getRandom(36, 50), 9);
    });
  return [
    {
      outline: stem.outline + traceNeedles(58),
      color: pickColor('#3d7436', '#3c6226'),
      material: LEAF,
      transform,
    },
    {
      outline: traceNeedles(27),
      color: pickColor('#6ba353', '#69923a'),
      material: LEAF,
      transform,
    },
  ];
}

export function drawLemonSlice(pickColor: PickColor, transform: string): FoodLayer {
  const membranes = repeatSvg(9, (index) => traceRay(index * 40, 50));
  const pulp = repeatSvg(36, (index) =>
    traceLeaf(movePoint([0, 0], index * 10, 14 + (index % 3) * 7), index * 10, 20, 3),
  );
  const pithColor = pickColor('#fdf8d8', '#fbeeb8');
  return {
    outline: traceEllipse([0, 0], 60),
    color: '#f4d51e',
    markup:
      fillPath(traceEllipse([0, 0], 54), pithColor) +
      fillPath(traceEllipse([0, 0], 48), pickColor('#efdc50', '#efd63e')) +
      fillPath(pulp, pithColor, { opacity: 0.4 }) +
      strokePath(membranes, pithColor, 3.4),
    relief: carveGroove(membranes + traceEllipse([0, 0], 49), 3, 0.15),
    material: { ...SLICE, bevel: 4, thickness: 7, warp: 1.5, browning: 0.06 },
    transform,
  };
}

/** Draws three broad leaves, such as mint or sage, fanning upwards from the origin. */
export function drawHerbLeaves(color: string, leafWidth: number, transform: string): FoodLayer {
  const angles = [-150, -80, -10];
  const midribs = angles.map((angle) => traceRay(angle, 70)).join('');
  return {
    outline: angles.map((angle) => traceLeaf([0, 0], angle, 82, leafWidth)).join(''),
    color,
    markup: strokePath(midribs, '#b4d894', 2),
    relief: carveGroove(midribs, 5, 0.2),
    material: { ...LEAF, bevel: 12, bumpHeight: 1.4, bumpSize: 8, warp: 3 },
    transform,
  };
}

/** Draws a horizontal bamboo skewer centred on the origin. */
export function drawSkewer(transform: string): FoodLayer {
  return {
    outline: 'M-290-6H258L296 0L258 6H-290Q-295 0-290-6Z',
    color: '#e2bd80',
    material: { ...BONE, bevel: 6, warp: 0 },
    transform,
  };
}
