import { createList, movePoint, type Point, traceLine } from './paths';

const SAMPLE_COUNT = 48;
const CAP_SAMPLE_COUNT = 16;

/** Evaluates the Catmull-Rom spline through `values` at `position`, from 0 to 1. */
function interpolateSpline(values: number[], position: number): number {
  const scaled = position * (values.length - 1);
  const index = Math.max(0, Math.min(values.length - 2, Math.floor(scaled)));
  const t = scaled - index;
  const start = values[index]!;
  const end = values[index + 1]!;
  const startSlope = (end - (values[index - 1] ?? 2 * start - end)) / 2;
  const endSlope = ((values[index + 2] ?? 2 * end - start) - start) / 2;
  return (
    start +
    startSlope * t +
    (3 * (end - start) - 2 * startSlope - endSlope) * t ** 2 +
    (2 * (start - end) + startSlope + endSlope) * t ** 3
  );
}

export type Tube = ReturnType<typeof createTube>;

/**
 * Creates a curved shape of varying radius around `spine`, an SVG point list ("x,y x,y").
 * A `position` runs from 0 to 1 along the spine and an `offset` from -1 (left) to 1 (right).
 */
export function createTube(spine: string, radii: [number, number, ...number[]]) {
  const coordinates = spine.split(/[ ,]/).map(Number);
  const xValues = coordinates.filter((_, index) => index % 2 === 0);
  const yValues = coordinates.filter((_, index) => index % 2 === 1);
  const getRadius = (position: number) => interpolateSpline(radii, position);
  const getCenter = (position: number): Point => [
    interpolateSpline(xValues, position),
    interpolateSpline(yValues, position),
  ];

  function getAngle(position: number): number {
    const [startX, startY] = getCenter(position - 0.02);
    const [endX, endY] = getCenter(position + 0.02);
    return (Math.atan2(endY - startY, endX - startX) * 180) / Math.PI;
  }

  const getPoint = (position: number, offset = 0) =>
    movePoint(getCenter(position), getAngle(position) + 90, offset * getRadius(position));

  const sampleSide = (offset: number, start: number, end: number) =>
    createList(SAMPLE_COUNT + 1, (index) =>
      getPoint(start + ((end - start) * index) / SAMPLE_COUNT, offset),
    );

  const sampleCap = (position: number, startAngle: number) =>
    createList(CAP_SAMPLE_COUNT, (index) => {
      const angle = getAngle(position) + startAngle + (180 * index) / CAP_SAMPLE_COUNT;
      return movePoint(getCenter(position), angle, getRadius(position));
    });

  const perimeter = [
    sampleSide(-1, 0, 1),
    sampleCap(1, -90),
    sampleSide(1, 1, 0),
    sampleCap(0, 90),
  ];

  return {
    outline: `${traceLine(perimeter.flat())}Z`,
    getPoint,
    getAngle,
    traceAlong: (offset: number, start = 0, end = 1) => traceLine(sampleSide(offset, start, end)),
    /** `curvature` bends the line towards the end of the spine, as a fraction of the radius. */
    traceAcross(position: number, curvature = 0.5) {
      const control = movePoint(
        getCenter(position),
        getAngle(position),
        curvature * getRadius(position),
      );
      const [start, end] = [getPoint(position, -1.1), getPoint(position, 1.1)];
      return `M${start.join(' ')}Q${control.join(' ')} ${end.join(' ')}`;
    },
  };
}
