import { createTube } from './toolkit/createTube';
import { drawTailFan } from './toolkit/drawTailFan';
import type { FoodLayer, PickColor } from './toolkit/FoodLayer';
import { BAR_SEAR, POULTRY, SMOOTH_SKIN } from './toolkit/materials';
import { carveGroove, fillPath, strokePath } from './toolkit/paint';
import { createList, repeatSvg, traceLine } from './toolkit/paths';
import { CHILLI_FLAKES, CHOPPED_HERBS, traceFlecks } from './toolkit/textures';

const PLATE =
  'M-46-84C-40-110-6-126 30-122C40-112 42-98 44-80Q58 0 44 80C42 98 40 112 30 122C-6 126-40 110-46 84Q-58 0-46-84Z';
const SPINE = createTube('110,286 250,258 400,184', [1, 1]);
const FLESH = createTube('104,286 230,264 356,210', [66, 84, 72, 38]);

export function drawLobsterTail(pickColor: PickColor): FoodLayer[] {
  const shellColor = pickColor('#9c5630', '#e8421c');
  const rimColor = pickColor('#dca050', '#fd9c50');
  const getTransform = (position: number) =>
    `translate(${SPINE.getPoint(position).join(' ')}) rotate(${SPINE.getAngle(position)})`;
  const plates = createList(6, (index) => ({
    outline: PLATE,
    color: shellColor,
    markup:
      strokePath('M-26-110V110', pickColor('#4a3430', '#a81c0e'), 44, { blur: 12 }) +
      strokePath(PLATE, rimColor, 10, { blur: 3 }) +
      fillPath(traceFlecks(2600, 3.6), rimColor, { opacity: 0.7 }),
    material: { ...SMOOTH_SKIN, bevel: 34, browning: 0.35 },
    transform: `${getTransform(1 - index / 5)} scale(.95 ${0.62 + Math.sqrt(index) * 0.21})`,
  }));
  const creases =
    FLESH.traceAlong(0, -0.2, 1) +
    repeatSvg(7, (index) => {
      const side = index % 2 ? 1 : -1;
      return traceLine([
        FLESH.getPoint(index * 0.13, side),
        FLESH.getPoint(index * 0.13 + 0.08, side * 0.55),
      ]);
    });
  return [
    drawTailFan({
      bladeCount: 5,
      color: shellColor,
      tipColor: rimColor,
      transform: `${getTransform(1.03)} scale(1.45)`,
    }),
    ...plates,
    {
      outline: FLESH.outline,
      color: pickColor('#efd9cc', '#fff8e6'),
      markup:
        strokePath(FLESH.traceAlong(0), pickColor('#e8d0c8', '#ffd870'), 50, {
          opacity: 0.7,
          blur: 14,
        }) +
        strokePath(creases, pickColor('#e0907c', '#f8854a'), 10, { opacity: 0.6, blur: 5 }) +
        CHOPPED_HERBS +
        CHILLI_FLAKES,
      relief: carveGroove(creases, 12, 0.4),
      material: { ...POULTRY, bevel: 70, warp: 9, browning: 0.16 },
      sear: { ...BAR_SEAR, width: 13, intensity: 0.4 },
    },
  ];
}
