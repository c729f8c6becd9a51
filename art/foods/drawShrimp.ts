import { createTube } from './toolkit/createTube';
import { drawTailFan } from './toolkit/drawTailFan';
import type { FoodLayer, PickColor } from './toolkit/FoodLayer';
import { drawSkewer } from './toolkit/garnishes';
import { BAR_SEAR, SMOOTH_SKIN } from './toolkit/materials';
import { carveGroove, strokePath } from './toolkit/paint';
import { createList, repeatSvg } from './toolkit/paths';
import { BLACK_PEPPER } from './toolkit/textures';

const BODY = createTube('34,-78 -18,-82 -56,-36 -54,28 -18,68 22,72', [30, 42, 42, 35, 25, 14]);

export function drawShrimp(pickColor: PickColor): FoodLayer[] {
  const skewerTransform = 'translate(300 225) rotate(-24)';
  const segments = repeatSvg(6, (index) => BODY.traceAcross(0.12 + index * 0.15));
  const shellColor = pickColor('#84909a', '#f4581e');
  const shrimp = createList(3, (index) => {
    const transform = `${skewerTransform} translate(${index * 176 - 160} 4) scale(1.14 1.36)`;
    return [
      drawTailFan({
        bladeCount: 3,
        color: shellColor,
        tipColor: pickColor('#a8685c', '#d42c12'),
        transform: `${transform} translate(16 74) rotate(6) scale(.62)`,
      }),
      {
        outline: BODY.outline,
        color: pickColor('#e4d2c6', '#ffe6cc'),
        markup:
          strokePath(BODY.traceAlong(0.75), shellColor, 34, { opacity: 0.9, blur: 9 }) +
          strokePath(segments, shellColor, 10, { opacity: 0.85, blur: 3 }) +
          BLACK_PEPPER,
        relief: carveGroove(segments, 5, 0.28),
        material: { ...SMOOTH_SKIN, bevel: 36, browning: 0.22 },
        sear: { ...BAR_SEAR, angles: [60], width: 13, intensity: 0.5 },
        transform,
      },
    ];
  });
  return [drawSkewer(`${skewerTransform} scale(1.08)`), ...shrimp.flat()];
}
