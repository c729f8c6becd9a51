import type { FoodLayer, PickColor } from './toolkit/FoodLayer';
import { drawLemonSlice } from './toolkit/garnishes';
import { BAR_SEAR, LEAF, SMOOTH_SKIN } from './toolkit/materials';
import { carveGroove, fillPath, raiseArea, strokePath } from './toolkit/paint';
import { movePoint, repeatSvg, traceEllipse, traceLeaf, traceLine } from './toolkit/paths';

const BODY =
  'M-284 6C-256-48-180-102-70-104C40-106 130-56 206-24L222-22V22L206 24C130 52 50 102-70 102C-170 102-244 66-280 24L-262 14Z';
const FINS =
  'M196-20C232-40 262-78 302-88C292-50 278-22 266 0C278 22 292 50 302 88C262 78 232 40 196 20Z' +
  'M-130-88L-96-148L-80-134L-58-154L-42-136L-18-150L-4-130L20-138L32-118C80-122 124-96 146-42Z' +
  'M50 76L146 42C140 80 116 108 84 122ZM-124 88L-66 92C-56 112-50 130-48 146C-84 138-110 118-124 88Z';
const PECTORAL_FIN = 'M-140 22C-110 12-74 16-44 32C-66 58-106 62-140 40Z';
const GILL = 'M-176-74C-132-36-128 36-180 80';

export function drawWholeFish(pickColor: PickColor): FoodLayer[] {
  const transform = 'translate(300 225) rotate(-22) scale(1 1.12)';
  const scales = repeatSvg(24 * 13, (index) => {
    const column = Math.floor(index / 13);
    return `M${column * 15 - 140} ${(index % 13) * 18 - 117 + (column % 2) * 9}q14 9 0 18`;
  });
  const slashes = repeatSvg(3, (index) =>
    traceLeaf([index * 62 - 14, index * 10 - 66], 108, 126 - index * 24, 16),
  );
  const rays =
    repeatSvg(13, (index) => traceLine([[180, 0], movePoint([180, 0], index * 6.5 - 39, 170)])) +
    repeatSvg(19, (index) => `M${index * 15 - 110} -160l-52 160l70 160`);
  const drawFin = (outline: string, finRays: string) => ({
    outline,
    color: pickColor('#8497a3', '#d09c54'),
    markup: strokePath(finRays, pickColor('#41525f', '#5c3214'), 2.4, { opacity: 0.7 }),
    relief: carveGroove(finRays, 3, 0.14),
    material: { ...LEAF, browning: 0.6 },
    transform,
  });
  return [
    drawLemonSlice(pickColor, 'translate(530 300) scale(.9)'),
    drawLemonSlice(pickColor, 'translate(474 346) scale(.9)'),
    drawFin(FINS, rays),
    {
      outline: BODY,
      color: pickColor('#c3ced4', '#f2cc80'),
      markup:
        strokePath('M-280-20C-160-130 30-130 220-24', pickColor('#3f5a6e', '#8a8a7c'), 84, {
          blur: 20,
        }) +
        strokePath('M-250 50C-140 110 30 104 190 36', pickColor('#f8f6f0', '#f8e6bc'), 60, {
          blur: 16,
        }) +
        strokePath(scales, pickColor('#4b6272', '#7a5226'), 1.5, { opacity: 0.35 }) +
        strokePath(GILL + 'M-282 14L-240 20', pickColor('#4a5560', '#5a3618'), 4, { blur: 1 }) +
        strokePath(slashes, pickColor('#55626e', '#5c2c10'), 6, { blur: 2 }) +
        fillPath(slashes, pickColor('#efb4a8', '#fff4dc')) +
        fillPath(traceEllipse([-218, -16], 19), pickColor('#46545e', '#6a4620'), { blur: 2 }) +
        fillPath(traceEllipse([-218, -16], 15), '#f1e6c4') +
        fillPath(traceEllipse([-218, -16], 9), pickColor('#101418', '#4a4038')),
      relief:
        carveGroove(GILL, 6, 0.35) +
        carveGroove(scales, 2, 0.06) +
        fillPath(slashes, 'black', { opacity: 0.2, blur: 2 }) +
        raiseArea(traceEllipse([-218, -16], 12), 4, 0.25),
      material: { ...SMOOTH_SKIN, bevel: 80, browning: 0.5 },
      sear: { ...BAR_SEAR, angles: [138], spacing: 84, width: 16, intensity: 0.5 },
      transform,
    },
    drawFin(
      PECTORAL_FIN,
      repeatSvg(6, (index) => `M-150 28l110 ${index * 11 - 16}`),
    ),
  ];
}
