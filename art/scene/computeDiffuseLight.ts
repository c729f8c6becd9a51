// Unit vector toward the light: top left, as in the food illustrations.
const LIGHT = { x: -0.36, y: -0.58, z: 0.73 };

/** Lambert shading, from 0 to 1, of the height field `getHeight` at (`x`, `y`). */
export function computeDiffuseLight(
  getHeight: (x: number, y: number) => number,
  x: number,
  y: number,
): number {
  const slopeX = (getHeight(x + 1, y) - getHeight(x - 1, y)) / 2;
  const slopeY = (getHeight(x, y + 1) - getHeight(x, y - 1)) / 2;
  return Math.max(
    0,
    (LIGHT.z - slopeX * LIGHT.x - slopeY * LIGHT.y) / Math.hypot(slopeX, slopeY, 1),
  );
}
