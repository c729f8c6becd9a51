import { drawRedMeat } from './toolkit/drawRedMeat';
import type { FoodLayer, PickColor } from './toolkit/FoodLayer';
import { BONE } from './toolkit/materials';
import { strokePath } from './toolkit/paint';

const T_BONE = {
  outline:
    'M66 96C90 44 180 44 262 56C370 72 500 120 556 190C582 226 560 262 516 274C440 296 390 340 300 370C220 396 110 396 78 340C56 300 78 262 76 220C74 176 48 138 66 96Z',
  fat: 'M130 30C300 30 540 90 590 200L560 280L490 284C540 250 546 220 520 192C460 130 300 78 130 54Z',
  seams: 'M110 250C200 270 320 262 400 316',
  marbling: 0.7,
};
const BONE_OUTLINE =
  'M66 100Q84 78 106 96C116 150 116 198 170 210C270 224 400 232 508 248Q522 260 504 268C400 260 270 252 172 256C122 262 124 304 120 346Q100 366 80 340C62 300 80 262 78 220C76 176 54 138 66 100Z';

export function drawTBone(pickColor: PickColor): FoodLayer[] {
  return [
    drawRedMeat(pickColor, T_BONE),
    {
      outline: BONE_OUTLINE,
      color: pickColor('#f7ead8', '#f6e4be'),
      markup: strokePath(
        'M86 110Q116 230 98 336M106 232L400 246',
        pickColor('#dba08e', '#c08e54'),
        11,
        { opacity: 0.7, blur: 4 },
      ),
      material: { ...BONE, bevel: 10, bumpSize: 7, browning: 0.3 },
    },
  ];
}
