import { createRandom } from '../../../scripts/createRandom';
import type { FoodLayer } from './FoodLayer';
import { BAR_SEAR, MINCE } from './materials';
import { fillPath, strokePath } from './paint';
import { movePoint, repeatSvg, traceEllipse } from './paths';
import { traceFlecks } from './textures';

interface Patty {
  color: string;
  leanColor: string;
  fatColor: string;
  /** SVG elements painted last. */
  seasoning: string;
}

function traceStrands(count: number): string {
  const getRandom = createRandom(count);
  return repeatSvg(count, () => {
    const angle = getRandom(0, 360);
    const control = movePoint([0, 0], angle, 13).join(' ');
    const end = movePoint([0, 0], angle + getRandom(-60, 60), getRandom(10, 26)).join(' ');
    return `M${getRandom(-220, 220)} ${getRandom(-200, 200)}q${control} ${end}`;
  });
}

/** Draws a patty of minced meat centred on the origin. */
export function drawPatty({ color, leanColor, fatColor, seasoning }: Patty): FoodLayer {
  const leanStrands = traceStrands(300);
  const fattyStrands = traceStrands(260);
  return {
    outline: traceEllipse([0, 0], 205, 180),
    color,
    markup:
      strokePath(leanStrands, leanColor, 9, { opacity: 0.7, blur: 1.5 }) +
      strokePath(fattyStrands, fatColor, 6, { opacity: 0.4, blur: 1.5 }) +
      fillPath(traceFlecks(1300, 5), fatColor, { opacity: 0.8, blur: 0.8 }) +
      seasoning,
    relief: [leanStrands, fattyStrands]
      .map((strands) => strokePath(strands, 'white', 9, { opacity: 0.15, blur: 2.2 }))
      .join(''),
    material: MINCE,
    sear: { ...BAR_SEAR, spacing: 80, width: 25 },
  };
}
