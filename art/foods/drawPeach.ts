import { createRandom } from '../../scripts/createRandom';
import type { FoodLayer, PickColor } from './toolkit/FoodLayer';
import { BAR_SEAR, BONE, SLICE } from './toolkit/materials';
import { fillPath, strokePath } from './toolkit/paint';
import { movePoint, repeatSvg, traceLeaf } from './toolkit/paths';
import { traceVeins } from './toolkit/textures';

const OUTLINE =
  'M0-128C40-158 146-136 150-16C152 76 70 128 0 146C-70 128-152 76-150-16C-146-136-40-158 0-128Z';
const PIT = 'M0-66C36-62 52-28 48 4C44 36 20 58 0 72C-20 58-44 36-48 4C-52-28-36-62 0-66Z';

export function drawPeach(pickColor: PickColor): FoodLayer[] {
  const getRandom = createRandom(15);
  const rays = repeatSvg(60, (index) =>
    traceLeaf(movePoint([0, 0], index * 6, 36), index * 6, getRandom(30, 62), 5),
  );
  const furrows = traceVeins({ count: 2200, angle: 90, spread: 70, length: 40, width: 7 });
  const drawHalf = (transform: string) => ({
    outline: OUTLINE,
    color: pickColor('#fdbc48', '#fcaa30'),
    markup:
      fillPath(rays, '#dc4426', { opacity: 0.55, blur: 2 }) +
      fillPath(PIT, pickColor('#c23a26', '#b0341a'), { blur: 4 }) +
      strokePath(OUTLINE, '#f88a30', 26, { blur: 7 }) +
      strokePath(OUTLINE, pickColor('#e2452e', '#d03c22'), 9, { blur: 1 }),
    relief: fillPath(PIT, 'black', { blur: 8 }),
    material: { ...SLICE, bevel: 12, thickness: 34, warp: 2, bumpHeight: 1, browning: 0.28 },
    sear: { ...BAR_SEAR, spacing: 64, width: 16, intensity: 0.75 },
    transform,
  });
  const frontTransform = 'translate(176 256) scale(1 .94) rotate(-16)';
  return [
    drawHalf('translate(430 164) scale(.95 .9) rotate(18)'),
    drawHalf(frontTransform),
    {
      outline: PIT,
      color: pickColor('#a4502c', '#8a4020'),
      relief: fillPath(furrows, 'black', { opacity: 0.35, blur: 1.4 }),
      material: { ...BONE, bevel: 40 },
      transform: `${frontTransform} scale(.9)`,
    },
  ];
}
