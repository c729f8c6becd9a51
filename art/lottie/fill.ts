import { createStaticProperty, type Point, type StaticProperty } from './property';

/** `color` is #RRGGBB; `offset` and `alpha` are from 0 to 1. */
export type GradientStop = [offset: number, color: string, alpha: number];

interface SolidFill {
  ty: 'fl';
  c: StaticProperty<number[]>;
  o: StaticProperty<number>;
  r: typeof NONZERO_FILL_RULE;
}

interface GradientFill {
  ty: 'gf';
  t: number;
  s: StaticProperty<Point>;
  e: StaticProperty<Point>;
  g: { p: number; k: StaticProperty<number[]> };
  o: StaticProperty<number>;
  r: typeof NONZERO_FILL_RULE;
}

export type Fill = SolidFill | GradientFill;

const NONZERO_FILL_RULE = 1;
const GRADIENT_TYPES = { linear: 1, radial: 2 };

function roundFraction(value: number): number {
  return Number(value.toFixed(3));
}

function parseColor(color: string): number[] {
  return [...Buffer.from(color.slice(1), 'hex')].map((channel) => roundFraction(channel / 255));
}

export function createSolidFill(color: string, alpha = 1): Fill {
  return {
    ty: 'fl',
    c: createStaticProperty([...parseColor(color), 1]),
    o: createStaticProperty(Math.round(alpha * 100)),
    r: NONZERO_FILL_RULE,
  };
}

/** The gradient runs from the origin of its group to `end`. */
export function createGradientFill(
  type: keyof typeof GRADIENT_TYPES,
  end: Point,
  stops: GradientStop[],
): Fill {
  const colorStops = stops.flatMap(([offset, color]) => [offset, ...parseColor(color)]);
  const alphaStops = stops.flatMap(([offset, , alpha]) => [offset, roundFraction(alpha)]);
  return {
    ty: 'gf',
    t: GRADIENT_TYPES[type],
    s: createStaticProperty([0, 0]),
    e: createStaticProperty(end),
    // lottie-android parses in key order and needs the stop count `p` before `k`.
    g: { p: stops.length, k: createStaticProperty([...colorStops, ...alphaStops]) },
    o: createStaticProperty(100),
    r: NONZERO_FILL_RULE,
  };
}
