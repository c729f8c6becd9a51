import { createRandom } from '../../../scripts/createRandom';
import { createTube } from './createTube';
import type { FoodLayer, PickColor } from './FoodLayer';
import { SMOOTH_SKIN } from './materials';
import { fillPath, raiseArea } from './paint';
import { createList } from './paths';

const COB = createTube('-160,0 0,0 190,0', [74, 84, 86, 83, 75, 56]);
const ROW_COUNT = 8;
const COLUMN_COUNT = 22;
const KERNEL_LENGTH = 0.064;
const RAW_COLORS = ['#fbdc5a', '#f8d244', '#fde888', '#fbdf6c'];
const COOKED_COLORS = ['#ffc824', '#f9b91a', '#ffd446', '#fcc030'];
const CHARRED_COLORS = ['#3f1c0a', '#77370e', '#b4640f', '#d98a16'];

function traceKernel(column: number, row: number): string {
  const getCorner = (along: number, across: number) => {
    const position = (column + along + (row % 2) * 0.4) * KERNEL_LENGTH - 0.22;
    // Rows are foreshortened as they curve away around the cob.
    const offset = 1.06 * Math.sin(((row + across) / ROW_COUNT - 0.5) * 2.7);
    const [, y] = COB.getPoint(Math.max(0, Math.min(1, position)), offset);
    return `${position * 350 - 160} ${y}`;
  };
  const [near, far] = [0.02, 0.98];
  const traceCornerCurve = (corner: string, end: string) => `C${corner} ${corner} ${end}`;
  return (
    `M${getCorner(0.5, near)}` +
    traceCornerCurve(getCorner(far, near), getCorner(far, 0.5)) +
    traceCornerCurve(getCorner(far, far), getCorner(0.5, far)) +
    traceCornerCurve(getCorner(near, far), getCorner(near, 0.5)) +
    traceCornerCurve(getCorner(near, near), getCorner(0.5, near))
  );
}

/** Draws a horizontal corn cob centred on the origin, with its tip on the right. */
export function drawCob(pickColor: PickColor, transform: string): FoodLayer {
  const getRandom = createRandom(11);
  const kernels = createList(ROW_COUNT * COLUMN_COUNT, (index) => {
    const row = index % ROW_COUNT;
    const column = Math.floor(index / ROW_COUNT);
    const isOnBar = (column + row * 0.45) % 4.6 < 1.6;
    const cookedColors = getRandom() < (isOnBar ? 0.82 : 0.04) ? CHARRED_COLORS : COOKED_COLORS;
    const colorIndex = Math.floor(getRandom(0, RAW_COLORS.length));
    return {
      path: traceKernel(column, row),
      color: pickColor(RAW_COLORS[colorIndex]!, cookedColors[colorIndex]!),
    };
  });
  return {
    outline: COB.outline,
    color: pickColor('#dba622', '#b06a0c'),
    markup: kernels.map(({ path, color }) => fillPath(path, color)).join(''),
    relief: raiseArea(kernels.map(({ path }) => path).join(''), 3, 0.85),
    material: { ...SMOOTH_SKIN, bevel: 80, warp: 2, bumpHeight: 0.3, browning: 0.15 },
    transform,
  };
}
