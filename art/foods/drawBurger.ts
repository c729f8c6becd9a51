import { drawPatty } from './toolkit/drawPatty';
import type { FoodLayer, PickColor } from './toolkit/FoodLayer';
import { BLACK_PEPPER, SALT_FLAKES } from './toolkit/textures';

export function drawBurger(pickColor: PickColor): FoodLayer[] {
  const patty = drawPatty({
    color: pickColor('#d24f55', '#9e5429'),
    leanColor: pickColor('#ad2a36', '#743818'),
    fatColor: pickColor('#f7cfc4', '#c68a4c'),
    seasoning: BLACK_PEPPER + SALT_FLAKES,
  });
  return [{ ...patty, transform: 'translate(300 210)' }];
}
