import {
  createAnimatedProperty,
  createStaticProperty,
  roundPoint,
  type Point,
  type Sample,
} from './property';
import type { Shape } from './shape';

export const FRAME_RATE = 60;

interface Pose {
  position: Point;
  /** From 0 to 1. */
  opacity: number;
  /** Factors for x and y; [1, 1] by default. */
  scale?: Point;
  /** Clockwise degrees; 0 by default. */
  rotation?: number;
}

export interface Layer {
  name: string;
  /** Front to back. */
  shapes: Shape[];
  /** The layer is drawn only between the first and the last sample. */
  samples: Sample[];
  getPose(progress: number): Pose;
}

interface Composition {
  name: string;
  size: number;
  frameCount: number;
  /** Front to back. */
  layers: Layer[];
}

const SHAPE_LAYER_TYPE = 4;

function serializeLayer({ name, shapes, samples, getPose }: Layer, index: number) {
  const frames = samples.map((sample) => sample.frame);
  return {
    ty: SHAPE_LAYER_TYPE,
    nm: `${name} ${index + 1}`,
    ind: index + 1,
    ddd: 0,
    sr: 1,
    st: 0,
    ip: Math.min(...frames),
    // The out point is exclusive; without the extra frame a loop would blink on its last frame.
    op: Math.max(...frames) + 1,
    ks: {
      a: createStaticProperty([0, 0]),
      p: createAnimatedProperty(samples, (progress) => roundPoint(getPose(progress).position)),
      s: createAnimatedProperty(samples, (progress) => {
        const [scaleX, scaleY] = getPose(progress).scale ?? [1, 1];
        return roundPoint([scaleX * 100, scaleY * 100]);
      }),
      r: createAnimatedProperty(samples, (progress) => [
        Math.round(getPose(progress).rotation ?? 0),
      ]),
      o: createAnimatedProperty(samples, (progress) => [
        Math.round(getPose(progress).opacity * 100),
      ]),
    },
    shapes,
  };
}

/** Returns the Lottie document of a square composition with a transparent background. */
export function createAnimation({ name, size, frameCount, layers }: Composition) {
  return {
    v: '5.12.0',
    nm: name,
    fr: FRAME_RATE,
    ip: 0,
    op: frameCount,
    w: size,
    h: size,
    ddd: 0,
    assets: [],
    layers: layers.map(serializeLayer),
  };
}
