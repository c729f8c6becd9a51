import { createTube } from './toolkit/createTube';
import { drawTailFan } from './toolkit/drawTailFan';
import type { FoodLayer, PickColor } from './toolkit/FoodLayer';
import { BAR_SEAR, LEAF, SMOOTH_SKIN } from './toolkit/materials';
import { carveGroove, fillPath, strokePath } from './toolkit/paint';
import { repeatSvg, traceEllipse, traceLeaf } from './toolkit/paths';

const ABDOMEN = createTube('-40,-26 50,-40 130,-16 172,42 160,92', [48, 48, 41, 30, 16]);
const HEAD = 'M-22-78Q2-26-22 24C-100 30-160 8-176-20L-236-50L-168-42C-130-58-80-78-22-78Z';
const ANTENNAE = ['-170,-20 -236,4 -218,62 -110,92 10,84', '-170,-26 -250,-22 -262,40 -200,96'];
const TRANSFORMS = ['translate(290 100) rotate(-6)', 'translate(350 298) rotate(-6)'];

export function drawKingPrawns(pickColor: PickColor): FoodLayer[] {
  const shellColor = pickColor('#8c9c9c', '#f8702c');
  const bandColor = pickColor('#364856', '#d82e12');
  const bellyColor = pickColor('#dcdacb', '#ffd8b0');
  const segments = repeatSvg(6, (index) => ABDOMEN.traceAcross(0.18 + index * 0.14));
  const walkingLegs = repeatSvg(5, (index) => {
    const x = index * 22 - 120;
    return createTube(`${x},4 ${x - 2},42 ${x - 28},66`, [5.5, 2.4]).outline;
  });
  const swimmerets = repeatSvg(5, (index) => {
    const position = 0.14 + index * 0.11;
    return traceLeaf(ABDOMEN.getPoint(position, 0.7), ABDOMEN.getAngle(position) + 104, 46, 11);
  });
  const antennae = ANTENNAE.map((spine) => createTube(spine, [3.6, 1.6]).outline).join('');
  return TRANSFORMS.flatMap((transform) => [
    {
      outline: walkingLegs + swimmerets + antennae,
      color: pickColor('#bc9a78', '#f26a30'),
      material: LEAF,
      transform,
    },
    drawTailFan({
      bladeCount: 3,
      color: shellColor,
      tipColor: bandColor,
      transform: `${transform} translate(166 86) rotate(158) scale(.85)`,
    }),
    {
      outline: ABDOMEN.outline,
      color: shellColor,
      markup:
        strokePath(ABDOMEN.traceAlong(0.8), bellyColor, 36, { blur: 10 }) +
        strokePath(segments, bandColor, 14, { opacity: 0.85, blur: 4 }) +
        strokePath(segments, bellyColor, 2.5),
      relief: carveGroove(segments, 5, 0.3),
      material: SMOOTH_SKIN,
      sear: { ...BAR_SEAR, width: 14, intensity: 0.5 },
      transform,
    },
    {
      outline: HEAD + traceEllipse([-156, -46], 12),
      color: shellColor,
      markup:
        strokePath('M-220-52L-30-70', bandColor, 40, { opacity: 0.8, blur: 12 }) +
        strokePath('M-150 4Q-90 30-20 22', bellyColor, 26, { blur: 9 }) +
        fillPath(traceEllipse([-156, -45], 12), '#14100e') +
        fillPath(traceEllipse([-159, -48], 3), 'white'),
      relief: carveGroove('M-130-28Q-80-36-56 10M-110-50L-30-52', 5, 0.2),
      material: SMOOTH_SKIN,
      transform,
    },
  ]);
}
