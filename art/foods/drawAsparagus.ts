import type { FoodLayer, PickColor } from './toolkit/FoodLayer';
import { BAR_SEAR, SMOOTH_SKIN } from './toolkit/materials';
import { carveGroove, fillPath, raiseArea, strokePath } from './toolkit/paint';
import { repeatSvg, traceLeaf } from './toolkit/paths';

const STALK =
  'M-250-19C-100-22 60-16 176-13C196-26 236-22 272 0C236 22 196 26 176 13C60 14-100 17-250 20Q-256 0-250-19Z';
const TRANSFORMS = [
  'translate(270 140) rotate(-25)',
  'translate(298 180) rotate(-21)',
  'translate(298 234) rotate(-18)',
  'translate(322 278) rotate(-14)',
  'translate(320 332) rotate(-10)',
];

export function drawAsparagus(pickColor: PickColor): FoodLayer[] {
  const tipScales = repeatSvg(11, (index) => {
    const side = (index % 3) - 1;
    return traceLeaf(
      [238 - index * 6.5, side * (3 + index * 0.7)],
      side * (index * 2.4 - 6),
      36,
      13,
    );
  });
  return TRANSFORMS.map((transform, spearIndex) => {
    const bracts = repeatSvg(5, (index) => {
      const side = (index + spearIndex) % 2 ? 1 : -1;
      return `M${index * 66 - 160 + spearIndex * 7} ${side * 19}l28 ${side * -9}l-26 ${side * -11}Z`;
    });
    return {
      outline: STALK,
      color: pickColor('#74b23a', '#84b430'),
      markup:
        strokePath('M-270 0H-215', pickColor('#e0e4b0', '#cfc878'), 70, { blur: 22 }) +
        strokePath('M205 0H280', pickColor('#4d6a3c', '#5a7a28'), 60, { blur: 12 }) +
        fillPath(tipScales, pickColor('#6c9a42', '#7aa234')) +
        strokePath(tipScales, pickColor('#5c3c5e', '#3a2c16'), 2.2, { opacity: 0.8 }) +
        fillPath(bracts, pickColor('#6c5a5c', '#4c4a1c'), { opacity: 0.85 }),
      relief: raiseArea(bracts, 1, 0.12) + carveGroove(tipScales, 3, 0.2),
      material: { ...SMOOTH_SKIN, bevel: 22, warp: 2.4, bumpHeight: 0.4, gloss: 0.55 },
      sear: { ...BAR_SEAR, angles: [10], width: 14, intensity: 0.75 },
      transform: `${transform} scale(1 1.22)`,
    };
  });
}
