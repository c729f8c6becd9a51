import {
  createAnimatedProperty,
  roundPoint,
  type BezierPath,
  type Point,
  type Sample,
} from './property';
import type { Geometry } from './shape';

interface CrossSection {
  center: Point;
  halfWidth: number;
}

const DERIVATIVE_STEP = 0.01;

/** Traces the left edge from base to tip and the right edge back, as cubic Hermite segments. */
function traceOutline(
  segmentCount: number,
  getSection: (fraction: number) => CrossSection,
): BezierPath {
  const path: BezierPath = { c: true, v: [], i: [], o: [] };
  for (const side of [-1, 1]) {
    const getEdgePoint = (edgeFraction: number): Point => {
      const { center, halfWidth } = getSection(side < 0 ? edgeFraction : 1 - edgeFraction);
      return [center[0] + side * halfWidth, center[1]];
    };
    const getTangent = (edgeFraction: number, direction: number): Point => {
      const [x, y] = getEdgePoint(edgeFraction);
      const [nextX, nextY] = getEdgePoint(edgeFraction + direction * DERIVATIVE_STEP);
      const scale = 1 / (3 * segmentCount * DERIVATIVE_STEP);
      return roundPoint([(nextX - x) * scale, (nextY - y) * scale]);
    };
    for (let index = 0; index <= segmentCount; index++) {
      const edgeFraction = index / segmentCount;
      path.v.push(roundPoint(getEdgePoint(edgeFraction)));
      path.i.push(index === 0 ? [0, 0] : getTangent(edgeFraction, -1));
      path.o.push(index === segmentCount ? [0, 0] : getTangent(edgeFraction, 1));
    }
  }
  return path;
}

/** A morphing vertical band. `fraction` runs from 0 at its base to 1 at its tip. */
export function createRibbon(
  samples: Sample[],
  segmentCount: number,
  getSection: (fraction: number, progress: number) => CrossSection,
): Geometry {
  return {
    ty: 'sh',
    ks: createAnimatedProperty(samples, (progress) => [
      traceOutline(segmentCount, (fraction) => getSection(fraction, progress)),
    ]),
  };
}
