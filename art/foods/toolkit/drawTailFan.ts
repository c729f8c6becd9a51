import { createTube } from './createTube';
import type { FoodLayer } from './FoodLayer';
import { SMOOTH_SKIN } from './materials';
import { carveGroove, strokePath } from './paint';
import { createList, movePoint, traceEllipse } from './paths';

interface TailFan {
  bladeCount: number;
  color: string;
  tipColor: string;
  transform: string;
}

/** Draws the tail of a crustacean, 100 units long, pointing right from the origin. */
export function drawTailFan({ bladeCount, color, tipColor, transform }: TailFan): FoodLayer {
  const blades = createList(bladeCount, (index) => {
    const tip = movePoint([0, 0], (index - (bladeCount - 1) / 2) * 25, 88);
    return createTube(`0,0 ${tip.join(',')}`, [11, 16, 21, 16]);
  });
  const outline = blades.map((blade) => blade.outline).join('');
  const ribs = blades
    .flatMap((blade) => [-0.5, 0, 0.5].map((offset) => blade.traceAlong(offset, 0.4, 1.1)))
    .join('');
  const edges = blades.map((blade) => blade.traceAlong(0.85, 0.3)).join('');
  return {
    outline,
    color,
    markup: strokePath(traceEllipse([0, 0], 100), tipColor, 36, { blur: 9 }),
    relief: carveGroove(ribs, 1.6, 0.14) + carveGroove(edges, 3, 0.5),
    material: { ...SMOOTH_SKIN, bevel: 9, browning: 0.25 },
    transform,
  };
}
