import { createTube } from './toolkit/createTube';
import { drawTailFan } from './toolkit/drawTailFan';
import type { FoodLayer, PickColor } from './toolkit/FoodLayer';
import { drawSkewer } from './toolkit/garnishes';
import { BAR_SEAR, SMOOTH_SKIN } from './toolkit/materials';
import { carveGroove, strokePath } from './toolkit/paint';
import { createList, repeatSvg } from './toolkit/paths';
import { BLACK_PEPPER } from './toolkit/textures';

const BODY = createTube('34,-78 -18,-82 -56,-36 -54,28 -18,68 22,72', [31, 39, 37, 31, 22, 13]);

export function drawShrimp(pickColor: PickColor): FoodLayer[] {
  const skewerTransform = 'translate(300 225) rotate(-22)';
  const segments = repeatSvg(6, (index) => BODY.traceAcross(0.12 + index * 0.15));
  const shellColor = pickColor('#788c9c', '#f4581e');
  const shrimp = createList(3, (index) => {
    const transform = `${skewerTransform} translate(${index * 166 - 152} 4) scale(1.06 1.16)`;
    return [
      drawTailFan({
        bladeCount: 3,
        color: shellColor,
        tipColor: pickColor('#4c5c70', '#d42c12'),
        transform: `${transform} translate(16 74) rotate(-28) scale(.62)`,
      }),
      {
        outline: BODY.outline,
        color: pickColor('#dcdcd8', '#ffe6cc'),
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
