import { createTube } from './toolkit/createTube';
import { drawRedMeat } from './toolkit/drawRedMeat';
import type { FoodLayer, PickColor } from './toolkit/FoodLayer';
import { drawRosemary } from './toolkit/garnishes';
import { LEAF, MEAT } from './toolkit/materials';
import { carveGroove } from './toolkit/paint';
import { repeatSvg } from './toolkit/paths';

const MEDALLION = {
  outline:
    'M112 180C108 96 196 42 300 42C410 42 490 98 488 182C486 262 404 312 298 312C194 312 116 262 112 180Z',
  fat: '',
  seams: 'M170 92C196 130 176 190 150 232',
  marbling: 0.35,
};
const TWINE_SPINES = [
  '110,226 150,304 220,345 300,356 380,345 450,304 490,226',
  '364,352 366,338 378,336 380,350 368,352',
  '372,346 366,378 346,402',
  '372,346 390,374 414,388',
];

export function drawFilet(pickColor: PickColor): FoodLayer[] {
  const twists = repeatSvg(60, (index) => `M${index * 9 + 40} 200l-40 220`);
  return [
    { ...drawRedMeat(pickColor, MEDALLION), material: { ...MEAT, bevel: 30, thickness: 88 } },
    {
      outline: TWINE_SPINES.map((spine) => createTube(spine, [5, 5]).outline).join(''),
      color: pickColor('#f7eedb', '#e8cf9e'),
      relief: carveGroove(twists, 2.4, 0.2),
      material: LEAF,
    },
    ...drawRosemary(pickColor, 'translate(316 170) rotate(-28) scale(.85)'),
  ];
}
