import { createRandom } from '../../scripts/createRandom';
import type { FoodLayer, PickColor } from './toolkit/FoodLayer';
import { BAR_SEAR, SLICE } from './toolkit/materials';
import { fillPath, strokePath } from './toolkit/paint';
import { movePoint, repeatSvg, traceLeaf } from './toolkit/paths';

const HOLE = 'M-48 0A48 48 0 1 0 48 0A48 48 0 1 0-48 0Z';
const LOBE_COUNT = 15;

export function drawPineapple(pickColor: PickColor): FoodLayer[] {
  const getRandom = createRandom(9);
  const lobes = repeatSvg(
    LOBE_COUNT,
    (index) => `A74 74 0 0 1 ${movePoint([0, 0], ((index + 1) * 360) / LOBE_COUNT, 160).join(' ')}`,
  );
  const outline = `M160 0${lobes}Z${HOLE}`;
  const traceFibres = () =>
    repeatSvg(110, () => {
      const angle = getRandom(0, 360);
      return traceLeaf(
        movePoint([0, 0], angle, getRandom(50, 116)),
        angle,
        getRandom(36, 76),
        getRandom(2, 6),
      );
    });
  return ['translate(400 164) scale(1 .92) rotate(40)', 'translate(196 262) scale(1 .92)'].map(
    (transform) => {
      const darkFibres = traceFibres();
      return {
        outline,
        color: pickColor('#fcdc48', '#fdc62c'),
        markup:
          strokePath(HOLE, pickColor('#fef3b0', '#ffe488'), 44, { blur: 10 }) +
          fillPath(darkFibres, pickColor('#eab41c', '#e49612'), { opacity: 0.6 }) +
          fillPath(traceFibres(), pickColor('#fff6b8', '#ffe88c'), { opacity: 0.7 }),
        relief: fillPath(darkFibres, 'black', { opacity: 0.12, blur: 1.2 }),
        material: {
          ...SLICE,
          bevel: 9,
          thickness: 26,
          bumpHeight: 0.9,
          gloss: 0.8,
          browning: 0.32,
        },
        sear: { ...BAR_SEAR, spacing: 64, width: 16, intensity: 0.72 },
        transform,
      };
    },
  );
}
