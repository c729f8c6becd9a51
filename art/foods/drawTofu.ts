import { createRandom } from '../../scripts/createRandom';
import type { FoodLayer, PickColor } from './toolkit/FoodLayer';
import { FINE_SEAR, LEAF, SLICE } from './toolkit/materials';
import { fillPath } from './toolkit/paint';
import { movePoint, repeatSvg, traceBlock, traceEllipse } from './toolkit/paths';
import { traceFlecks } from './toolkit/textures';

const CENTERS = ['300 86', '150 204', '450 204', '300 322'];

export function drawTofu(pickColor: PickColor): FoodLayer[] {
  const pores = traceFlecks(2200, 2.8);
  const getRandom = createRandom(2);
  return CENTERS.flatMap((center) => {
    const springOnion = repeatSvg(3, (index) => {
      const [x, y] = movePoint([0, 0], index * 120 + getRandom(0, 70), getRandom(16, 34));
      return `${traceEllipse([x, y], 13, 11)}M${x - 6} ${y}a6 5 0 1 0 12 0a6 5 0 1 0-12 0Z`;
    });
    return [
      {
        outline: traceBlock(176, 176, 13),
        color: pickColor('#f7efd8', '#f3c46c'),
        markup: fillPath(pores, pickColor('#dccfaa', '#d69a40'), { opacity: 0.6 }),
        relief: fillPath(pores, 'black', { opacity: 0.08, blur: 1 }),
        material: { ...SLICE, thickness: 50, warp: 1.6, bumpHeight: 0.9, gloss: 0.45 },
        sear: { ...FINE_SEAR, angles: [54], spacing: 46, width: 13, intensity: 0.75 },
        transform: `translate(${center}) scale(1 .72) rotate(45)`,
      },
      {
        outline: springOnion,
        color: pickColor('#62b23c', '#5aa032'),
        material: LEAF,
        transform: `translate(${center})`,
      },
    ];
  });
}
