import { createTube } from './toolkit/createTube';
import { drawTailFan } from './toolkit/drawTailFan';
import type { FoodLayer, PickColor } from './toolkit/FoodLayer';
import { BAR_SEAR, POULTRY, SMOOTH_SKIN } from './toolkit/materials';
import { carveGroove, fillPath, strokePath } from './toolkit/paint';
import { createList, repeatSvg } from './toolkit/paths';
import { CHILLI_FLAKES, CHOPPED_HERBS, traceFlecks } from './toolkit/textures';

const PLATE =
  'M-44-92C-30-112-4-128 30-134C26-116 36-102 40-84Q56 0 40 84C36 102 26 116 30 134C-4 128-30 112-44 92Q-56 0-44-92Z';
const FLESH = createTube('-196,0 -70,0 84,0', [62, 76, 62, 30]);

export function drawLobsterTail(pickColor: PickColor): FoodLayer[] {
  const transform = 'translate(290 225) rotate(-16)';
  const shellColor = pickColor('#5e4630', '#dc3416');
  const rimColor = pickColor('#c4843c', '#fb8a3c');
  const plates = createList(6, (index) => ({
    outline: PLATE,
    color: shellColor,
    markup:
      strokePath('M-30-100V100', pickColor('#26343c', '#a81c0e'), 44, { blur: 12 }) +
      strokePath(PLATE, rimColor, 9, { blur: 3 }) +
      fillPath(traceFlecks(1400, 3.4), rimColor, { opacity: 0.7 }),
    material: { ...SMOOTH_SKIN, bevel: 26, browning: 0.25 },
    transform: `${transform} translate(${112 - index * 62} 0) scale(.9 ${0.6 + Math.sqrt(index) * 0.21})`,
  }));
  const creases =
    FLESH.traceAlong(0, -0.2, 1) + repeatSvg(6, (index) => FLESH.traceAcross(index * 0.17, 0.7));
  return [
    drawTailFan({
      bladeCount: 5,
      color: shellColor,
      tipColor: rimColor,
      transform: `${transform} translate(124 0) scale(1.55)`,
    }),
    ...plates,
    {
      outline: FLESH.outline,
      color: pickColor('#ebdfda', '#fff5e2'),
      markup:
        strokePath(creases, pickColor('#c79c9c', '#f8854a'), 13, { opacity: 0.7, blur: 5 }) +
        CHOPPED_HERBS +
        CHILLI_FLAKES,
      relief: carveGroove(creases, 10, 0.4),
      material: { ...POULTRY, bevel: 46, warp: 9, browning: 0.2 },
      sear: { ...BAR_SEAR, width: 14, intensity: 0.4 },
      transform,
    },
  ];
}
