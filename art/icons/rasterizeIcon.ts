import type { Sharp } from 'sharp';
import { rasterizeSvg } from '../common/rasterizeSvg';
import { LOGO_DIAMETER } from './logoPaths';

/** Renders a square PNG of `size` pixels; `logoRatio` is the logo's diameter divided by `size`. */
export function rasterizeIcon(markup: string, size: number, logoRatio: number): Sharp {
  const extent = LOGO_DIAMETER / logoRatio;
  return rasterizeSvg(size, size, markup, `${-extent / 2} ${-extent / 2} ${extent} ${extent}`).png({
    compressionLevel: 9,
    adaptiveFiltering: true,
  });
}
