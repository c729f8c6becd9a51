import { createRandom } from '../../scripts/createRandom';
import type { FoodLayer, PickColor } from './toolkit/FoodLayer';
import { BONE, FINE_SEAR, FISH } from './toolkit/materials';
import { carveGroove, fillPath, strokePath } from './toolkit/paint';
import { movePoint, repeatSvg, traceEllipse, traceLeaf, traceRay } from './toolkit/paths';

const RIB_COUNT = 13;
const SHELL_RADIUS = 290;
const TRANSFORMS = [
  'translate(204 186) scale(.86)',
  'translate(490 200) scale(.86)',
  'translate(374 322) scale(.9)',
];

const getRibAngle = (index: number) => -134 + (index * 88) / RIB_COUNT;

/** The hinge is at the origin and the ribs fan upwards. */
function drawShell(): FoodLayer {
  const getRimPoint = (index: number) =>
    movePoint(
      [0, 0],
      getRibAngle(index),
      SHELL_RADIUS - 30 + 70 * Math.sin((index * Math.PI) / RIB_COUNT),
    ).join(' ');
  const rim = `M${getRimPoint(0)}${repeatSvg(RIB_COUNT, (index) => `A26 26 0 0 1 ${getRimPoint(index + 1)}`)}`;
  const grooves = repeatSvg(RIB_COUNT + 3, (index) => traceRay(getRibAngle(index - 1), 340));
  return {
    outline: `${rim}Q180-110 70-56L80 0H-80L-70-56Q-180-110 ${getRimPoint(0)}Z`,
    color: '#ecc4a8',
    markup:
      strokePath(rim, '#d4705a', 70, { blur: 18 }) +
      strokePath(grooves, '#a44c40', 5, { opacity: 0.5, blur: 2 }),
    relief: carveGroove(grooves, 10, 0.4),
    material: { ...BONE, thickness: 6, browning: 0.15 },
    transform: 'translate(226 368) rotate(-8)',
  };
}

export function drawScallops(pickColor: PickColor): FoodLayer[] {
  const getRandom = createRandom(8);
  const scallops = TRANSFORMS.map((transform) => {
    const splits = repeatSvg(5, (index) => {
      const angle = index * 72 + getRandom(-25, 25);
      return traceLeaf(
        movePoint([0, 0], angle, getRandom(56, 80)),
        angle + getRandom(-16, 16),
        64,
        5,
      );
    });
    const chives = repeatSvg(7, () =>
      traceLeaf([getRandom(-50, 50), getRandom(-44, 36)], getRandom(0, 360), 16, 6),
    );
    return {
      outline: traceEllipse([0, 0], 116, 96),
      color: pickColor('#f8e8d6', '#fff2d8'),
      markup:
        fillPath(traceEllipse([0, -3], 104, 82), pickColor('#f4dcc4', '#eaa63e'), { blur: 5 }) +
        strokePath(traceEllipse([0, -3], 86, 64), pickColor('#f4dcc4', '#a44c12'), 22, {
          opacity: 0.85,
          blur: 8,
        }) +
        fillPath(splits, pickColor('#f4dcc4', '#fde8bc'), { opacity: 0.8, blur: 1 }) +
        fillPath(chives, '#4c8e2a'),
      relief: fillPath(splits, 'black', { opacity: 0.14, blur: 2.4 }),
      material: {
        ...FISH,
        bevel: 20,
        thickness: 40,
        warp: 4,
        bumpSize: 12,
        gloss: 0.95,
        browning: 0.2,
      },
      sear: { ...FINE_SEAR, spacing: 60, intensity: 0.55 },
      transform,
    };
  });
  return [drawShell(), ...scallops];
}
