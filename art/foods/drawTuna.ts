import { createRandom } from './toolkit/createRandom';
import type { FoodLayer, PickColor } from './toolkit/FoodLayer';
import { BAR_SEAR, FISH } from './toolkit/materials';
import { carveGroove, fillPath, raiseArea, strokePath } from './toolkit/paint';
import { repeatSvg, traceEllipse, traceLeaf } from './toolkit/paths';

const OUTLINE =
  'M62 300C90 210 170 96 250 62C290 46 326 58 360 84C440 144 510 220 544 290C560 326 536 346 496 350C370 364 220 364 104 352C66 348 52 332 62 300Z';

export function drawTuna(pickColor: PickColor): FoodLayer[] {
  const getRandom = createRandom(6);
  const muscleBands = repeatSvg(11, (index) =>
    traceEllipse([270, 372], 40 + index * 31, 36 + index * 31),
  );
  const traceSesame = (count: number) =>
    repeatSvg(count, () =>
      traceLeaf([getRandom(50, 550), getRandom(50, 330)], getRandom(0, 360), 14, 7),
    );
  const whiteSesame = traceSesame(110);
  const blackSesame = traceSesame(60);
  return [
    {
      outline: OUTLINE,
      color: pickColor('#b32440', '#bd9474'),
      markup:
        fillPath(traceEllipse([520, 330], 90, 80), pickColor('#781428', '#866048'), { blur: 24 }) +
        strokePath(muscleBands, pickColor('#e4788a', '#dcc0a0'), 3.5, { opacity: 0.6, blur: 1.2 }) +
        strokePath('M90 354C220 368 370 368 510 352', pickColor('#b32440', '#ee5c70'), 20, {
          blur: 2,
        }) +
        fillPath(whiteSesame, '#fcefd0') +
        fillPath(blackSesame, '#1d1412'),
      relief: carveGroove(muscleBands, 5, 0.1) + raiseArea(whiteSesame + blackSesame, 1.2, 0.14),
      material: { ...FISH, thickness: 44, browning: 0.4 },
      sear: { ...BAR_SEAR, spacing: 82, intensity: 0.9 },
      transform: 'rotate(-7 300 225)',
    },
  ];
}
