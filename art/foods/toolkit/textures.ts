import { createRandom, type Random } from '../../../scripts/createRandom';
import { fillPath } from './paint';
import { createList, movePoint, type Point, repeatSvg, traceLine } from './paths';

/** Covers layers drawn around the origin as well as layers drawn on the canvas. */
const pickPoint = (getRandom: Random): Point => [getRandom(-300, 620), getRandom(-200, 470)];

interface VeinOptions {
  count: number;
  angle: number;
  /** Maximum deviation from `angle`, in degrees. */
  spread: number;
  length: number;
  width: number;
}

/** Traces scattered tapering lines for marbling and muscle fibres. */
export function traceVeins({ count, angle, spread, length, width }: VeinOptions): string {
  const getRandom = createRandom(count + angle);
  return repeatSvg(count, () => {
    const scale = 0.35 + getRandom() ** 3;
    let point = pickPoint(getRandom);
    const spine = createList(7, (index) => {
      point = movePoint(point, angle + getRandom(-spread, spread), (length * scale) / 6);
      const taper = Math.sin((index * Math.PI) / 6);
      return { point, radius: (width / 2) * scale * taper * getRandom(0.3, 1.3) };
    });
    const sampleSide = (angleOffset: number) =>
      spine.map((node) => movePoint(node.point, angle + angleOffset, node.radius));
    return `${traceLine([...sampleSide(-90), ...sampleSide(90).reverse()])}Z`;
  });
}

/** Paints blurred fat under coarse and fine veins that run along `angle`. */
export function paintMarbling(color: string, angle: number, opacity: number): string {
  const coarse = traceVeins({ count: 330, angle, spread: 50, length: 84, width: 6 });
  const fine = traceVeins({ count: 1500, angle, spread: 75, length: 32, width: 3.4 });
  return (
    fillPath(coarse, color, { opacity: opacity * 0.6, blur: 4 }) +
    fillPath(coarse, color, { opacity: opacity * 0.8, blur: 0.7 }) +
    fillPath(fine, color, { opacity: opacity * 0.5, blur: 0.5 })
  );
}

/** Traces scattered irregular specks whose radius is at most `size`. */
export function traceFlecks(count: number, size: number): string {
  const getRandom = createRandom(count);
  return repeatSvg(count, () => {
    const center = pickPoint(getRandom);
    const radius = size * getRandom(0.35, 1);
    const rotation = getRandom(0, 360);
    const corners = createList(5, (index) =>
      movePoint(center, rotation + index * 72, radius * getRandom(0.4, 1)),
    );
    return `${traceLine(corners)}Z`;
  });
}

export const BLACK_PEPPER = fillPath(traceFlecks(800, 3.3), '#24130c', { opacity: 0.8 });
export const SALT_FLAKES = fillPath(traceFlecks(170, 3.4), '#fff8ee', { opacity: 0.8 });
export const CHILLI_FLAKES = fillPath(traceFlecks(300, 4.6), '#c22d10', { opacity: 0.85 });
export const CHOPPED_HERBS =
  fillPath(traceFlecks(190, 7.5), '#3f7a22') + fillPath(traceFlecks(230, 5), '#62982c');
