import { createRandom } from '../../scripts/createRandom';
import { createTube } from './toolkit/createTube';
import type { FoodLayer, PickColor } from './toolkit/FoodLayer';
import { BAR_SEAR, LEAF, SMOOTH_SKIN } from './toolkit/materials';
import { carveGroove, fillPath, raiseArea, strokePath } from './toolkit/paint';
import { movePoint, repeatSvg, traceEllipse } from './toolkit/paths';

const OUTLINE =
  'M0-122C30-152 104-152 120-84C132-30 116 50 98 108C86 150 48 154 32 134C18 160-22 160-36 134C-54 154-90 146-100 104C-116 44-132-30-120-86C-104-152-30-152 0-122Z';
const CAVITY =
  'M0-92C30-122 86-124 97-76C106-26 92 48 76 100C68 126 46 122 30 104C14 132-18 132-34 104C-52 124-72 120-78 96C-92 44-106-28-97-78C-86-124-30-122 0-92Z';
const STEM = createTube('0,-122 2,-158 24,-188', [22, 12, 13]);
const CREASES = 'M-22-112C-52-40-48 60-36 134M22-112C52-40 46 60 32 134';

export function drawBellPepper(pickColor: PickColor): FoodLayer[] {
  const getRandom = createRandom(3);
  const openHalfTransform = 'translate(428 238) rotate(14)';
  const domedHalfTransform = 'translate(178 246) rotate(-13)';
  const seeds = repeatSvg(26, () =>
    traceEllipse(movePoint([0, -78], getRandom(0, 180), getRandom(24, 50)), 6, 7),
  );
  const drawStem = (transform: string) => ({
    outline: STEM.outline + traceEllipse([0, -124], 40, 15),
    color: pickColor('#56992f', '#62822a'),
    relief: carveGroove(STEM.traceAlong(0.2), 4, 0.2),
    material: { ...LEAF, bevel: 13, warp: 4 },
    transform,
  });
  return [
    {
      outline: OUTLINE,
      color: pickColor('#ffd226', '#fdc220'),
      markup:
        fillPath(CAVITY, pickColor('#f0a50e', '#e8960e'), { blur: 3 }) +
        strokePath(CREASES, '#ffe88a', 9, { opacity: 0.8, blur: 3 }) +
        fillPath(traceEllipse([0, -82], 40, 38), '#f7eab0', { blur: 3 }) +
        fillPath(seeds, '#fff8d8'),
      relief:
        fillPath(CAVITY, 'black', { opacity: 0.8, blur: 6 }) +
        raiseArea(traceEllipse([0, -82], 40, 40), 7, 0.5) +
        raiseArea(seeds, 1.4, 0.2),
      material: { ...SMOOTH_SKIN, bevel: 12, thickness: 12, browning: 0.25 },
      sear: { ...BAR_SEAR, intensity: 0.55 },
      transform: openHalfTransform,
    },
    drawStem(openHalfTransform),
    {
      outline: OUTLINE,
      color: pickColor('#d3241a', '#d83416'),
      relief: carveGroove(CREASES, 22, 0.75),
      material: { ...SMOOTH_SKIN, bevel: 110, bumpHeight: 0.5, gloss: 1 },
      sear: BAR_SEAR,
      transform: domedHalfTransform,
    },
    drawStem(domedHalfTransform),
  ];
}
