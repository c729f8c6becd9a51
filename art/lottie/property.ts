export type Point = [x: number, y: number];

/** A closed cubic Bézier path. Tangents `i` and `o` are relative to the vertices `v`. */
export interface BezierPath {
  c: true;
  v: Point[];
  i: Point[];
  o: Point[];
}

interface Keyframe<Component> {
  t: number;
  s: Component[];
  o: { x: number; y: number };
  i: { x: number; y: number };
}

export interface StaticProperty<Value> {
  a: 0;
  k: Value;
}

export interface AnimatedProperty<Component> {
  a: 1;
  k: Keyframe<Component>[];
}

/** Maps a frame of the animation to a layer's own `progress`, from 0 to 1. */
export interface Sample {
  frame: number;
  progress: number;
}

const LINEAR_EASING = { o: { x: 0, y: 0 }, i: { x: 1, y: 1 } };

export function createStaticProperty<Value>(value: Value): StaticProperty<Value> {
  return { a: 0, k: value };
}

/** Evaluates `getValue` at each sample and omits keyframes that equal both of their neighbours. */
export function createAnimatedProperty<Component>(
  samples: Sample[],
  getValue: (progress: number) => Component[],
): AnimatedProperty<Component> {
  const keyframes = samples.map(({ frame, progress }) => ({
    t: frame,
    s: getValue(progress),
    ...LINEAR_EASING,
  }));
  const values = keyframes.map((keyframe) => JSON.stringify(keyframe.s));
  return {
    a: 1,
    k: keyframes.filter(
      (_, index) => values[index] !== values[index - 1] || values[index] !== values[index + 1],
    ),
  };
}

/** Rounds to a tenth of a pixel, which keeps the JSON small. */
export function roundPoint([x, y]: Point): Point {
  return [Math.round(x * 10) / 10, Math.round(y * 10) / 10];
}
