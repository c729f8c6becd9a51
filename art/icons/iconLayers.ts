import { LOGO_PATHS, LOGO_STROKE_WIDTH } from './logoPaths';

const { ring, elapsedArc, crown, legs, bowl, flame, flameCore } = LOGO_PATHS;

function drawStroke(path: string, paint: string): string {
  return `<path d="${path}" fill="none" stroke="${paint}" stroke-width="${LOGO_STROKE_WIDTH}" stroke-linecap="round"/>`;
}

const background = `
  <radialGradient id="backdrop" gradientUnits="userSpaceOnUse" cx="0" cy="-40" r="720">
    <stop stop-color="#5A200A"/><stop offset=".5" stop-color="#28150D"/><stop offset="1" stop-color="#120E0C"/>
  </radialGradient>
  <rect x="-1000" y="-1000" width="2000" height="2000" fill="url(#backdrop)"/>`;

const foreground = `
  <linearGradient id="flame" x2="0" y2="1"><stop stop-color="#FF6A1F"/><stop offset="1" stop-color="#FFC933"/></linearGradient>
  <linearGradient id="bowl" x2=".3" y2="1"><stop stop-color="#FF9040"/><stop offset="1" stop-color="#F0520F"/></linearGradient>
  ${drawStroke(legs + crown + ring, '#FFF6EC')}
  ${drawStroke(elapsedArc, '#FFF6EC')}
  <path d="${bowl}" fill="url(#bowl)"/>
  <path d="${flame}" fill="url(#flame)"/>
  <path d="${flameCore}" fill="#FFF6EC"/>`;

const monochrome = `${drawStroke(legs + crown + ring, '#FFFFFF')}<path d="${bowl}${flame}" fill="#FFFFFF"/>`;

/** SVG markup in the coordinates of `LOGO_PATHS`, keyed by Android adaptive icon layer. */
export const ICON_LAYERS = { background, foreground, monochrome };
