/** A rectangle of pixels. A field holds one number per pixel of a region, row by row. */
export interface Region {
  left: number;
  top: number;
  width: number;
  height: number;
}

export function createField(
  { width, height }: Region,
  getValue: (index: number, column: number, row: number) => number,
): Float32Array {
  const field = new Float32Array(width * height);
  for (let row = 0, index = 0; row < height; row++) {
    for (let column = 0; column < width; column++, index++) {
      field[index] = getValue(index, column, row);
    }
  }
  return field;
}

function blurRowsAndTranspose(field: Float32Array, width: number, radius: number): Float32Array {
  const height = field.length / width;
  const output = new Float32Array(field.length);
  for (let row = 0; row < height; row++) {
    const start = row * width;
    let sum = field[start]! * (2 * radius + 1);
    for (let column = -radius; column < width; column++) {
      sum += field[start + Math.min(width - 1, column + radius)]!;
      sum -= field[start + Math.max(0, column - radius - 1)]!;
      if (column >= 0) output[column * height + row] = sum / (2 * radius + 1);
    }
  }
  return output;
}

/** Approximates a Gaussian blur with three box blurs of `radius` pixels. */
export function blurField(field: Float32Array, region: Region, radius: number): Float32Array {
  let output = field;
  for (let pass = 0; pass < 3; pass++) {
    output = blurRowsAndTranspose(output, region.width, Math.round(radius));
    output = blurRowsAndTranspose(output, region.height, Math.round(radius));
  }
  return output;
}

/** Computes the Euclidean distance from each pixel to the nearest target pixel, up to `limit`. */
export function computeDistanceField(
  region: Region,
  limit: number,
  isTarget: (index: number) => boolean,
): Float32Array {
  const { width } = region;
  const vertical = createField(region, (index) => (isTarget(index) ? 0 : limit));
  for (let index = width; index < vertical.length; index++) {
    vertical[index] = Math.min(vertical[index]!, vertical[index - width]! + 1);
  }
  for (let index = vertical.length - width - 1; index >= 0; index--) {
    vertical[index] = Math.min(vertical[index]!, vertical[index + width]! + 1);
  }
  return createField(region, (index, column) => {
    let squaredDistance = vertical[index]! * vertical[index]!;
    for (let step = 1; step * step < squaredDistance; step++) {
      const left = column >= step ? vertical[index - step]! : limit;
      const right = column + step < width ? vertical[index + step]! : limit;
      const nearest = Math.min(left, right);
      squaredDistance = Math.min(squaredDistance, nearest * nearest + step * step);
    }
    return Math.sqrt(squaredDistance);
  });
}
