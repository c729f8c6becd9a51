import type { FoodLayer, PickColor } from './toolkit/FoodLayer';
import { BAR_SEAR, MEAT } from './toolkit/materials';
import { fillPath, strokePath } from './toolkit/paint';
import { createList } from './toolkit/paths';
import { BLACK_PEPPER, paintMarbling, SALT_FLAKES, traceVeins } from './toolkit/textures';

const SLAB =
  'M24 216C20 150 70 84 160 68C240 54 330 58 410 72C420 160 400 270 366 356C290 368 200 364 126 340C64 318 28 272 24 216Z';
const SLICE_OUTLINE =
  'M-14-138C10-146 32-136 36-110C46-40 42 50 26 116C20 142-14 146-30 130C-34 60-24-60-14-138Z';

export function drawFlankSteak(pickColor: PickColor): FoodLayer[] {
  const grain = { angle: 2, spread: 5, length: 230 };
  const fibres = traceVeins({ ...grain, count: 420, width: 6 });
  const fat = traceVeins({ ...grain, count: 260, width: 3.6 });
  const transform = 'rotate(-8 300 225)';
  const slices = createList(3, (index) => ({
    outline: SLICE_OUTLINE,
    color: pickColor('#c63a42', '#bc4034'),
    markup:
      paintMarbling(pickColor('#f0b4ac', '#eca490'), 10, 0.5) +
      strokePath(SLICE_OUTLINE, pickColor('#b42c36', '#b88060'), 28, { blur: 6 }) +
      strokePath(SLICE_OUTLINE, pickColor('#a8222e', '#743616'), 14, { blur: 1.5 }) +
      SALT_FLAKES,
    material: { ...MEAT, bevel: 10, thickness: 14, bumpHeight: 1.5, bumpSize: 10, browning: 0.15 },
    transform: `${transform} translate(${540 - index * 58} ${256 - index * 16}) rotate(${20 - index * 7}) scale(1 ${0.8 + index * 0.1})`,
  }));
  return [
    ...slices,
    {
      outline: SLAB,
      color: pickColor('#b02832', '#984a22'),
      markup:
        fillPath(fibres, pickColor('#74121e', '#5e2a12'), { opacity: 0.5 }) +
        fillPath(fat, pickColor('#eeb8b0', '#c88a4c'), { opacity: 0.6 }) +
        BLACK_PEPPER +
        SALT_FLAKES,
      relief: fillPath(fibres, 'black', { opacity: 0.07, blur: 1.5 }),
      material: {
        ...MEAT,
        thickness: 20,
        grainAngle: -6,
        grainStretch: 4,
        bumpHeight: 1.6,
        gloss: 0.55,
      },
      sear: BAR_SEAR,
      transform,
    },
  ];
}
