import { drawPatty } from './toolkit/drawPatty';
import type { FoodLayer, PickColor } from './toolkit/FoodLayer';
import { BAR_SEAR, MINCE } from './toolkit/materials';
import { fillPath } from './toolkit/paint';
import { BLACK_PEPPER, CHOPPED_HERBS, traceFlecks } from './toolkit/textures';

export function drawTurkeyBurger(pickColor: PickColor): FoodLayer[] {
  const patty = drawPatty({
    color: pickColor('#eeb09e', '#e6b672'),
    leanColor: pickColor('#e0918a', '#d39a52'),
    fatColor: pickColor('#fde6d8', '#f8dca4'),
    seasoning: BLACK_PEPPER + CHOPPED_HERBS + fillPath(traceFlecks(120, 12), '#4a8428'),
  });
  return ['translate(400 150) scale(.8) rotate(180)', 'translate(200 260) scale(.8)'].map(
    (transform) => ({
      ...patty,
      material: { ...MINCE, thickness: 22, warp: 6, bumpHeight: 2.2, browning: 0.65 },
      sear: { ...BAR_SEAR, spacing: 66, intensity: 0.85 },
      transform,
    }),
  );
}
