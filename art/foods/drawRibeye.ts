import { drawRedMeat } from './toolkit/drawRedMeat';
import type { FoodLayer, PickColor } from './toolkit/FoodLayer';
import { BAR_SEAR } from './toolkit/materials';

const RIBEYE = {
  outline:
    'M44 214C36 118 130 44 250 42C340 40 400 70 456 118C500 156 560 190 562 252C564 310 506 326 452 334C390 344 340 384 246 382C130 380 52 314 44 214Z',
  fat:
    'M96 150C170 76 300 80 366 150C386 170 420 176 418 206C416 236 384 240 372 268C356 304 336 330 290 372C318 322 338 290 332 254C328 226 306 212 324 188C320 124 190 86 96 150Z' +
    'M440 90C520 130 600 200 580 290C560 340 490 350 440 344C490 312 522 290 514 244C506 196 462 150 440 90Z' +
    'M30 200C40 330 130 400 270 394C170 366 70 330 54 190Z',
  seams:
    'M410 206C450 220 470 260 490 306M96 150C80 168 66 186 52 214M326 220C270 214 230 240 186 232',
  marbling: 1,
};

export function drawRibeye(pickColor: PickColor): FoodLayer[] {
  return [{ ...drawRedMeat(pickColor, RIBEYE), sear: { ...BAR_SEAR, spacing: 84, width: 22 } }];
}
