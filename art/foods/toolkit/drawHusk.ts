import type { Tube } from './createTube';
import type { FoodLayer } from './FoodLayer';
import { LEAF } from './materials';
import { carveGroove, strokePath } from './paint';
import { repeatSvg } from './paths';

/** Draws one ribbed leaf of a corn husk. */
export function drawHusk(leaf: Tube, color: string, transform: string): FoodLayer {
  const ribs = repeatSvg(11, (index) =>
    leaf.traceAlong(index / 6 - 0.85 + 0.04 * Math.sin(index * 2)),
  );
  return {
    outline: leaf.outline,
    color,
    markup:
      strokePath(leaf.traceAlong(0.3), '#2f5c14', 20, { opacity: 0.25, blur: 8 }) +
      strokePath(ribs, '#35560f', 1.4, { opacity: 0.25 }) +
      strokePath(leaf.outline, '#f1f0b6', 7, { opacity: 0.6, blur: 2 }),
    relief: carveGroove(ribs, 2.6, 0.12),
    material: { ...LEAF, bevel: 26, warp: 2.5, browning: 0.65 },
    transform,
  };
}
