import { createRandom } from '../../scripts/createRandom';
import type { FoodLayer, PickColor } from './toolkit/FoodLayer';
import { BAR_SEAR, FISH } from './toolkit/materials';
import { carveGroove, fillPath, raiseArea, strokePath } from './toolkit/paint';
import { repeatSvg, traceBlock, traceEllipse, traceLeaf } from './toolkit/paths';

const OUTLINE =
  'M40 262C50 180 120 76 206 50C250 38 290 52 326 76C390 118 450 160 478 206C494 238 470 262 430 274C330 306 200 336 96 326C54 322 36 298 40 262Z';
const SLICE_OUTLINE = traceBlock(150, 104, 26);

export function drawTuna(pickColor: PickColor): FoodLayer[] {
  const getRandom = createRandom(6);
  const muscleBands = repeatSvg(11, (index) =>
    traceEllipse([190, 340], 40 + index * 31, 36 + index * 31),
  );
  const traceSesame = (count: number) =>
    repeatSvg(count, () =>
      traceLeaf([getRandom(40, 480), getRandom(40, 300)], getRandom(0, 360), 13, 7),
    );
  const whiteSesame = traceSesame(90);
  const blackSesame = traceSesame(50);
  const slices = ['translate(488 282) rotate(-38)', 'translate(380 326) rotate(-24)'].map(
    (transform) => ({
      outline: SLICE_OUTLINE,
      color: pickColor('#cc3444', '#b42830'),
      markup:
        strokePath(
          repeatSvg(6, (index) => traceEllipse([-60, 80], 50 + index * 26)),
          '#f08c92',
          3,
          { opacity: 0.5, blur: 1 },
        ) +
        strokePath(SLICE_OUTLINE, pickColor('#bc2c3c', '#e2c4a4'), 26, { blur: 3 }) +
        strokePath(SLICE_OUTLINE, pickColor('#b02636', '#a87648'), 8, { blur: 1.5 }),
      material: { ...FISH, bevel: 9, thickness: 18, warp: 6, browning: 0.05 },
      transform,
    }),
  );
  return [
    {
      outline: OUTLINE,
      color: pickColor('#bc2c3c', '#c29264'),
      markup:
        fillPath(traceEllipse([460, 210], 80, 70), pickColor('#801824', '#9a7050'), { blur: 24 }) +
        strokePath(muscleBands, pickColor('#e8848a', '#ead0ac'), 3.5, {
          opacity: 0.55,
          blur: 1.2,
        }) +
        fillPath(whiteSesame, '#fcefd0') +
        fillPath(blackSesame, '#1d1412'),
      relief: carveGroove(muscleBands, 5, 0.08) + raiseArea(whiteSesame + blackSesame, 1.2, 0.1),
      material: { ...FISH, thickness: 42, warp: 4.5, browning: 0.45 },
      sear: { ...BAR_SEAR, spacing: 78, intensity: 0.95 },
    },
    ...slices,
  ];
}
