import { createTube } from './toolkit/createTube';
import type { FoodLayer, PickColor } from './toolkit/FoodLayer';
import { BAR_SEAR, BONE, SMOOTH_SKIN } from './toolkit/materials';
import { fillPath } from './toolkit/paint';
import { traceFlecks } from './toolkit/textures';

const LINK = createTube('-205,26 -105,-12 0,-24 105,-12 205,26', [47, 52, 53, 52, 47]);
const TWISTED_ENDS = 'M-236 34L-270 42Q-274 58-258 68L-236 46ZM236 34L270 42Q274 58 258 68L236 46Z';

export function drawSausages(pickColor: PickColor): FoodLayer[] {
  return ['translate(288 150) rotate(-12)', 'translate(314 276) rotate(-12)'].flatMap(
    (transform) => [
      { outline: TWISTED_ENDS, color: pickColor('#dba091', '#8d431c'), material: BONE, transform },
      {
        outline: LINK.outline,
        color: pickColor('#e3928a', '#cc7234'),
        markup:
          fillPath(traceFlecks(1500, 9), pickColor('#c9625f', '#a84a20'), {
            opacity: 0.6,
            blur: 1.5,
          }) +
          fillPath(traceFlecks(1900, 6), pickColor('#fadfd0', '#e8a55c'), {
            opacity: 0.7,
            blur: 1,
          }) +
          fillPath(traceFlecks(500, 3.6), '#4a4a1e', { opacity: 0.55 }),
        material: { ...SMOOTH_SKIN, bevel: 52, warp: 2.5, bumpHeight: 1, browning: 0.75 },
        sear: { ...BAR_SEAR, angles: [18] },
        transform,
      },
    ],
  );
}
