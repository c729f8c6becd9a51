import { createTube } from './toolkit/createTube';
import type { FoodLayer, PickColor } from './toolkit/FoodLayer';
import { BAR_SEAR, LEAF, MEAT, POULTRY } from './toolkit/materials';
import { carveGroove, fillPath, strokePath } from './toolkit/paint';
import { traceEllipse } from './toolkit/paths';
import {
  BLACK_PEPPER,
  CHOPPED_HERBS,
  paintMarbling,
  SALT_FLAKES,
  traceVeins,
} from './toolkit/textures';

const LOIN = createTube('96,226 230,176 380,138 520,82', [78, 88, 86, 82, 72, 52]);
const TIE_POSITIONS = [0.08, 0.33, 0.58, 0.83];
const MEDALLION = traceEllipse([0, 0], 92, 76);

function traceTie(position: number): string {
  const spine = [-1, -0.6, 0, 0.6, 1].map((offset) =>
    LOIN.getPoint(position + 0.04 * (1 - offset ** 2), offset),
  );
  return createTube(spine.join(' '), [3.6, 3.6]).outline;
}

export function drawPorkTenderloin(pickColor: PickColor): FoodLayer[] {
  const ties = TIE_POSITIONS.map(traceTie).join('');
  const fibres = traceVeins({ count: 420, angle: -20, spread: 7, length: 150, width: 4 });
  const crustColor = pickColor('#d67a7c', '#c06c38');
  const medallions = ['translate(478 274) rotate(-20)', 'translate(344 318) rotate(10)'].map(
    (transform) => ({
      outline: MEDALLION,
      color: pickColor('#e69692', '#e6a08c'),
      markup:
        strokePath(MEDALLION, pickColor('#de8888', '#dcb492'), 52, { blur: 10 }) +
        paintMarbling(pickColor('#f8d6d0', '#f4d4bc'), 40, 0.6) +
        strokePath(MEDALLION, pickColor('#d47678', '#8c421c'), 18, { blur: 2.5 }) +
        BLACK_PEPPER,
      material: { ...MEAT, bevel: 10, thickness: 22, bumpHeight: 1.5, bumpSize: 10, browning: 0.2 },
      transform,
    }),
  );
  return [
    {
      outline: LOIN.outline,
      color: crustColor,
      markup:
        fillPath(fibres, pickColor('#f8d6d0', '#e0a060'), { opacity: 0.5 }) +
        strokePath(LOIN.traceAlong(-0.3, 0.05, 0.55), pickColor('#f6e0dc', '#e0a058'), 20, {
          opacity: 0.55,
          blur: 7,
        }) +
        BLACK_PEPPER +
        CHOPPED_HERBS +
        SALT_FLAKES,
      relief: carveGroove(ties, 14, 0.7),
      material: { ...POULTRY, bevel: 80, bumpHeight: 2.3, grainAngle: -20, browning: 1 },
      sear: { ...BAR_SEAR, angles: [25], intensity: 0.85 },
    },
    { outline: ties, color: pickColor('#faf2e0', '#f0dcb0'), material: LEAF },
    ...medallions,
  ];
}
