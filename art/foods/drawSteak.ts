import { drawRedMeat } from './toolkit/drawRedMeat';
import type { FoodLayer, PickColor } from './toolkit/FoodLayer';
import { drawRosemary } from './toolkit/garnishes';

const STRIP_STEAK = {
  outline:
    'M34 232C22 160 76 104 164 94C264 82 350 96 446 84C516 76 574 104 576 160C578 214 540 244 484 266C410 296 346 320 254 334C150 350 48 322 34 232Z',
  fat: 'M10 230C0 60 200 40 450 50C620 50 620 160 560 240C548 200 556 138 480 120C420 112 370 138 290 126C190 112 70 124 44 236Z',
  seams: 'M440 122C420 170 456 210 430 290',
  marbling: 0.7,
};

export function drawSteak(pickColor: PickColor): FoodLayer[] {
  return [
    { ...drawRedMeat(pickColor, STRIP_STEAK), transform: 'rotate(-12 300 225)' },
    ...drawRosemary(pickColor, 'translate(220 270) rotate(-22)'),
  ];
}
