import sharp, { type Sharp } from 'sharp';

export function rasterizeSvg(
  width: number,
  height: number,
  markup: string,
  viewBox = `0 0 ${width} ${height}`,
): Sharp {
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="${viewBox}">${markup}</svg>`,
    ),
  );
}
