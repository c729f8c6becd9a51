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
  'M62 102Q76 76 96 92C100 150 110 198 164 212C270 224 400 222 524 254Q532 266 516 269C400 246 270 244 170 248C116 256 108 304 114 352Q94 368 76 340C54 300 76 262 74 220C72 176 48 138 62 102Z';

export function drawTBone(pickColor: PickColor): FoodLayer[] {
  return [
    drawRedMeat(pickColor, { ...T_BONE, seams: T_BONE.seams + BONE_OUTLINE }),
    {
      outline: BONE_OUTLINE,
      color: pickColor('#f7ead8', '#f2e4cc'),
      markup:
        strokePath(BONE_OUTLINE, pickColor('#cf6c68', '#8a4a24'), 9, { blur: 3 }) +
        strokePath('M86 110Q116 230 98 336M106 232L400 246', pickColor('#dba08e', '#c08e54'), 11, {
          opacity: 0.7,
          blur: 4,
        }),
      material: { ...BONE, bevel: 4, warp: 6, bumpSize: 7, browning: 0.22 },
    },
  ];
}
