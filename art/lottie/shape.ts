import { createGradientFill, type Fill } from './fill';
import {
  createStaticProperty,
  roundPoint,
  type AnimatedProperty,
  type BezierPath,
  type Point,
  type StaticProperty,
} from './property';

// `ty` is the first key of every shape item: lottie-android skips the keys that precede it.

export type Geometry =
  | { ty: 'el'; p: StaticProperty<Point>; s: StaticProperty<Point> }
  | { ty: 'rc'; p: StaticProperty<Point>; s: StaticProperty<Point>; r: StaticProperty<number> }
  | { ty: 'sh'; ks: AnimatedProperty<BezierPath> };

interface GroupTransform {
  ty: 'tr';
  a: StaticProperty<Point>;
  p: StaticProperty<Point>;
  s: StaticProperty<Point>;
  r: StaticProperty<number>;
  o: StaticProperty<number>;
}

export interface Shape {
  ty: 'gr';
  it: [Geometry, Fill, GroupTransform];
}

const ORIGIN = createStaticProperty<Point>([0, 0]);

const IDENTITY_TRANSFORM: GroupTransform = {
  ty: 'tr',
  a: ORIGIN,
  p: ORIGIN,
  s: createStaticProperty([100, 100]),
  r: createStaticProperty(0),
  o: createStaticProperty(100),
};

export function createEllipse(size: Point): Geometry {
  return { ty: 'el', p: ORIGIN, s: createStaticProperty(roundPoint(size)) };
}

export function createRectangle(size: Point, cornerRadius: number): Geometry {
  return {
    ty: 'rc',
    p: ORIGIN,
    s: createStaticProperty(roundPoint(size)),
    r: createStaticProperty(cornerRadius),
  };
}

export function createShape(geometry: Geometry, fill: Fill): Shape {
  return { ty: 'gr', it: [geometry, fill, IDENTITY_TRANSFORM] };
}

/** A disc whose alpha falls from `alpha` to 0 along an approximate Gaussian curve. */
export function createSoftDisc(
  radius: number,
  innerColor: string,
  outerColor: string,
  alpha: number,
): Shape {
  return createShape(
    createEllipse([2 * radius, 2 * radius]),
    createGradientFill('radial', roundPoint([radius, 0]), [
      [0, innerColor, alpha],
      [0.2, innerColor, alpha * 0.86],
      [0.45, outerColor, alpha * 0.46],
      [0.65, outerColor, alpha * 0.18],
      [0.82, outerColor, alpha * 0.05],
      [1, outerColor, 0],
    ]),
  );
}
