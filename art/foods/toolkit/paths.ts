export type Point = readonly [x: number, y: number];

export function createList<Item>(count: number, createItem: (index: number) => Item): Item[] {
  return Array.from({ length: count }, (_, index) => createItem(index));
}

/** Concatenates SVG elements or path data. */
export function repeatSvg(count: number, createSvg: (index: number) => string): string {
  return createList(count, createSvg).join('');
}

export function movePoint([x, y]: Point, degrees: number, distance: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return [x + Math.cos(radians) * distance, y + Math.sin(radians) * distance];
}

export function traceLine(points: Point[]): string {
  return `M${points.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

/** Traces a straight line from the origin. */
export function traceRay(degrees: number, length: number): string {
  return `M0 0L${movePoint([0, 0], degrees, length).join(' ')}`;
}

export function traceEllipse([x, y]: Point, radiusX: number, radiusY = radiusX): string {
  const arc = `A${radiusX} ${radiusY} 0 1 1`;
  return `M${x - radiusX} ${y}${arc} ${x + radiusX} ${y}${arc} ${x - radiusX} ${y}Z`;
}

/** Traces a rounded rectangle centred on the origin. */
export function traceBlock(width: number, height: number, radius: number): string {
  const [x, y] = [width / 2, height / 2];
  return (
    `M${radius - x} ${-y}H${x - radius}Q${x} ${-y} ${x} ${radius - y}` +
    `V${y - radius}Q${x} ${y} ${x - radius} ${y}H${radius - x}Q${-x} ${y} ${-x} ${y - radius}` +
    `V${radius - y}Q${-x} ${-y} ${radius - x} ${-y}Z`
  );
}

/** Traces a shape that is pointed at both ends. */
export function traceLeaf(base: Point, degrees: number, length: number, width: number): string {
  const middle = movePoint(base, degrees, length / 2);
  const left = movePoint(middle, degrees - 90, width).join(' ');
  const right = movePoint(middle, degrees + 90, width).join(' ');
  const tip = movePoint(base, degrees, length).join(' ');
  return `M${base.join(' ')}Q${left} ${tip}Q${right} ${base.join(' ')}Z`;
}
