import { clamp } from '../core/clamp';

/** Slightly more than the display font's mean advance in mixed-case text. */
const MEAN_ADVANCE_EM = 0.43;

/** Returns the font size, from `minSize` to `maxSize`, at which `title` fills one line of `width`. */
export function fitTitleSize(
  title: string,
  width: number,
  minSize: number,
  maxSize: number,
): number {
  return clamp(width / (title.length * MEAN_ADVANCE_EM), minSize, maxSize);
}
