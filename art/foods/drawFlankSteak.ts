import type { FoodLayer, PickColor } from './toolkit/FoodLayer';
import { BAR_SEAR, MEAT } from './toolkit/materials';
import { fillPath, strokePath } from './toolkit/paint';
import { createList, traceBlock } from './toolkit/paths';
import { BLACK_PEPPER, paintMarbling, SALT_FLAKES, traceVeins } from './toolkit/textures';

const SLAB =
  'M30 200C30 140 80 96 160 86C240 76 330 80 404 88L372 346C290 356 200 350 130 330C66 310 30 262 30 200Z';

export function drawFlankSteak(pickColor: PickColor): FoodLayer[] {
  const grain = { angle: 2, spread: 5, length: 230 };
  const fibres = traceVeins({ ...grain, count: 420, width: 6 });
  const fat = traceVeins({ ...grain, count: 260, width: 3.6 });
  const transform = 'rotate(-8 300 225)';
  const crustColor = pickColor('#a8222e', '#96502a');
  const slices = createList(3, (index) => {
    const outline = traceBlock(56, 262 - index * 30, 22);
    return {
      outline,
      color: pickColor('#c63a42', '#dc5e5c'),
      markup:
        paintMarbling(pickColor('#f0b4ac', '#f0a090'), 10, 0.4) +
        strokePath(outline, pickColor('#b42c36', '#b88468'), 24, { blur: 4 }) +
        strokePath(outline, pickColor('#a8222e', '#5c2a12'), 11, { blur: 1.5 }),
      material: { ...MEAT, bevel: 9, thickness: 16, warp: 5, bumpHeight: 1.4, browning: 0.1 },
      transform: `${transform} translate(${426 + index * 60} ${222 + index * 8}) rotate(${8 + index * 4})`,
    };
  });
  return [
    {
      outline: SLAB,
      color: crustColor,
      markup:
        fillPath(fibres, pickColor('#74121e', '#5e2a12'), { opacity: 0.6 }) +
        fillPath(fat, pickColor('#eeb8b0', '#c88a4c'), { opacity: 0.6 }) +
        BLACK_PEPPER +
        SALT_FLAKES,
      relief: fillPath(fibres, 'black', { opacity: 0.12, blur: 1.5 }),
      material: { ...MEAT, thickness: 20, grainAngle: -6, grainStretch: 5, bumpHeight: 1.8 },
      sear: BAR_SEAR,
      transform,
    },
    ...slices,
  ];
}
