interface PaintOptions {
  opacity?: number;
  /** Standard deviation of a Gaussian blur. */
  blur?: number;
}

function paintPath(path: string, attributes: string, { opacity = 1, blur }: PaintOptions): string {
  const element = `<path d="${path}" ${attributes} opacity="${opacity}"/>`;
  if (!blur) return element;
  // The default filter region follows the bounding box and would clip the blur of a thin path.
  const region = 'filterUnits="userSpaceOnUse" x="-400" y="-400" width="1200" height="1000"';
  const filter = `<filter id="blur${blur}" ${region}><feGaussianBlur stdDeviation="${blur}"/></filter>`;
  return `${filter}<g filter="url(#blur${blur})">${element}</g>`;
}

export function fillPath(path: string, color: string, options: PaintOptions = {}): string {
  return paintPath(path, `fill="${color}"`, options);
}

export function strokePath(
  path: string,
  color: string,
  width: number,
  options: PaintOptions = {},
): string {
  const stroke = `stroke="${color}" stroke-width="${width}"`;
  return paintPath(
    path,
    `fill="none" ${stroke} stroke-linecap="round" stroke-linejoin="round"`,
    options,
  );
}

/** Returns relief markup for a groove along `path`. `depth` runs from 0 to 1. */
export function carveGroove(path: string, width: number, depth: number): string {
  return strokePath(path, 'black', width, { opacity: depth, blur: width / 2.5 });
}

/** Returns relief markup for a raised area inside `path`. `height` runs from 0 to 1. */
export function raiseArea(path: string, blur: number, height: number): string {
  return fillPath(path, 'white', { opacity: height, blur });
}
