import { createTube } from './toolkit/createTube';
import type { FoodLayer, PickColor } from './toolkit/FoodLayer';
import { BAR_SEAR, LEAF, POULTRY } from './toolkit/materials';
import { carveGroove, fillPath, strokePath } from './toolkit/paint';
import { createList } from './toolkit/paths';
import { BLACK_PEPPER, CHOPPED_HERBS, traceVeins } from './toolkit/textures';

const LOIN = createTube('104,318 230,246 390,190 548,96', [70, 86, 84, 72, 52, 20]);

export function drawPorkTenderloin(pickColor: PickColor): FoodLayer[] {
  const tiePositions = createList(5, (index) => 0.08 + index * 0.17);
  const ties = tiePositions.map((position) => LOIN.traceAcross(position)).join('');
  const fibres = traceVeins({ count: 420, angle: -26, spread: 7, length: 150, width: 4 });
  return [
    {
      outline: LOIN.outline,
      color: pickColor('#da7f80', '#d08a48'),
      markup:
        fillPath(fibres, pickColor('#f8d6d0', '#e8b470'), { opacity: 0.5 }) +
        strokePath(LOIN.traceAlong(-0.3, 0.05, 0.55), pickColor('#f6e0dc', '#e6b068'), 20, {
          opacity: 0.55,
          blur: 7,
        }) +
        BLACK_PEPPER +
        CHOPPED_HERBS,
      relief: carveGroove(ties, 16, 0.6),
      material: { ...POULTRY, bevel: 80, grainAngle: -26, grainStretch: 3, browning: 1 },
      sear: { ...BAR_SEAR, angles: [25], intensity: 0.85 },
    },
    {
      outline: tiePositions
        .map((position) => {
          const spine = [-1, -0.6, 0, 0.6, 1].map((offset) =>
            LOIN.getPoint(position + 0.04 * (1 - offset ** 2), offset),
          );
          return createTube(spine.join(' '), [4, 4]).outline;
        })
        .join(''),
      color: pickColor('#faf2e0', '#f0dcb0'),
      material: LEAF,
    },
  ];
}
