import { ICON_LAYERS } from './iconLayers';

const MASK_SIZE = 1100;
const CORNER_RADII = { roundedSquare: 240, circle: MASK_SIZE / 2 };

/** SVG markup of the complete icon, for hosts that apply no mask of their own. */
export function drawMaskedIcon(mask: keyof typeof CORNER_RADII): string {
  return `
    <clipPath id="mask"><rect x="${-MASK_SIZE / 2}" y="${-MASK_SIZE / 2}" width="${MASK_SIZE}" height="${MASK_SIZE}" rx="${CORNER_RADII[mask]}"/></clipPath>
    <g clip-path="url(#mask)">${ICON_LAYERS.background}${ICON_LAYERS.foreground}</g>`;
}
