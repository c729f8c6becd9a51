import { createTube } from './toolkit/createTube';
import type { FoodLayer, PickColor } from './toolkit/FoodLayer';
import { FINE_SEAR, POULTRY } from './toolkit/materials';
import { carveGroove, raiseArea, strokePath } from './toolkit/paint';
import { BLACK_PEPPER, CHILLI_FLAKES, traceFlecks } from './toolkit/textures';

const DRUMETTE = createTube('-96,62 -72,-4 -36,-72', [50, 52, 38, 29]);
const FLAT = createTube('-32,-76 34,-44 98,-6', [29, 42, 40, 24]);
const TIP = createTube('102,-6 92,46 52,104', [22, 23, 16, 5]);
const TRANSFORMS = [
  'translate(166 140) rotate(-8) scale(1.08)',
  'translate(440 290) rotate(8) scale(1.08)',
];

export function drawChickenWings(pickColor: PickColor): FoodLayer[] {
  const joints = DRUMETTE.traceAcross(0.86) + FLAT.traceAcross(0.9);
  return TRANSFORMS.map((transform) => ({
    outline: DRUMETTE.outline + FLAT.outline + TIP.outline + 'M-60-40L20-40L20-8Q-22-24-40 30Z',
    color: pickColor('#f4c4aa', '#e5772a'),
    markup:
      strokePath(
        DRUMETTE.traceAlong(0, 0, 0.5) + TIP.traceAlong(0, 0.4),
        pickColor('#e59a90', '#c8501c'),
        44,
        { opacity: 0.8, blur: 12 },
      ) +
      BLACK_PEPPER +
      CHILLI_FLAKES,
    relief:
      carveGroove(joints + FLAT.traceAlong(0, 0.3, 0.75), 8, 0.22) +
      raiseArea(traceFlecks(3400, 3.4), 1.2, 0.1),
    material: { ...POULTRY, bevel: 46, grainStretch: 1, gloss: 0.9 },
    sear: FINE_SEAR,
    transform,
  }));
}
