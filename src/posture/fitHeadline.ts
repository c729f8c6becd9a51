/** Metrics of Barlow Condensed Bold, in em. */
const CAP_HEIGHT_EM = 0.7;
const NARROW_ADVANCES_EM: Record<string, number> = {
  ':': 0.28,
  ' ': 0.2,
  I: 0.24,
  F: 0.42,
  L: 0.43,
};
/** The advance of a tabular digit, and an upper bound for the capitals of the event keywords. */
const DEFAULT_ADVANCE_EM = 0.5;

export interface HeadlineLimits {
  maxWidth: number;
  /** The height of the glyphs, not of the line. */
  maxHeight: number;
  /** How far the glyphs may be condensed before they lose height. The default, 1, is not at all. */
  minScaleX?: number;
}

/** Returns the largest setting of `text`, in digits and capitals, that stays within the limits. */
export function fitHeadline(text: string, { maxWidth, maxHeight, minScaleX = 1 }: HeadlineLimits) {
  const widthEm = [...text].reduce(
    (sum, character) => sum + (NARROW_ADVANCES_EM[character] ?? DEFAULT_ADVANCE_EM),
    0,
  );
  const fontSize = Math.min(maxHeight / CAP_HEIGHT_EM, maxWidth / (widthEm * minScaleX));
  const width = Math.min(maxWidth, widthEm * fontSize);
  return {
    fontSize,
    width,
    height: fontSize * CAP_HEIGHT_EM,
    scaleX: width / (widthEm * fontSize),
  };
}
