import type { FoodLayer, PickColor } from './toolkit/FoodLayer';
import { BAR_SEAR, SLICE } from './toolkit/materials';
import { carveGroove, strokePath } from './toolkit/paint';
import { traceEllipse } from './toolkit/paths';

const TRANSFORMS = [
  'translate(424 150) scale(.88 .8)',
  'translate(180 200) scale(1.06 .97)',
  'translate(400 322) scale(.7 .63)',
];

export function drawOnion(pickColor: PickColor): FoodLayer[] {
  const rings = [150, 130, 107, 88, 64, 45, 22]
    .map((radius) =>
      traceEllipse(
        [(150 - radius) * 0.13, 2 * Math.sin(radius)],
        radius,
        radius * (0.85 + radius / 1000),
      ),
    )
    .join('');
  const skinColor = pickColor('#8c2468', '#802456');
  return TRANSFORMS.map((transform) => ({
    outline: traceEllipse([0, 0], 150),
    color: pickColor('#f9f0f4', '#f5dcb8'),
    markup:
      strokePath(rings, pickColor('#c874b0', '#b4608c'), 10, { opacity: 0.6, blur: 3.5 }) +
      strokePath(rings, skinColor, 3, { opacity: 0.8, blur: 0.8 }) +
      strokePath(traceEllipse([0, 0], 150), skinColor, 16, { blur: 1 }),
    relief: carveGroove(rings, 5, 0.22),
    material: { ...SLICE, thickness: 22, warp: 4.5, bumpHeight: 0.7, browning: 0.35 },
    sear: { ...BAR_SEAR, spacing: 88, width: 15, intensity: 0.75 },
    transform,
  }));
}
