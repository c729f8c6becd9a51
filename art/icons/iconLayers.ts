import { LOGO_PATHS, LOGO_STROKE_WIDTH } from './logoPaths';

const { stopwatch, legs, bowl, flame, flameCore } = LOGO_PATHS;

function drawStrokes(paint: string): string {
  return `<path d="${stopwatch}${legs}" fill="none" stroke="${paint}" stroke-width="${LOGO_STROKE_WIDTH}" stroke-linecap="round"/>`;
}

const background = `
  <radialGradient id="backdrop" gradientUnits="userSpaceOnUse" cx="0" cy="700" r="1200">
    <stop stop-color="#8E2C08"/><stop offset=".42" stop-color="#3E190C"/><stop offset="1" stop-color="#17110E"/>
  </radialGradient>
  <radialGradient id="halo">
    <stop stop-color="#FF5410" stop-opacity=".55"/><stop offset="1" stop-color="#FF5410" stop-opacity="0"/>
  </radialGradient>
  <rect x="-1000" y="-1000" width="2000" height="2000" fill="url(#backdrop)"/>
  <circle r="310" fill="url(#halo)"/>`;

const foreground = `
  <linearGradient id="steel" x2="0" y2="1"><stop offset=".3" stop-color="#FFF6EC"/><stop offset="1" stop-color="#FFE8D0"/></linearGradient>
  <linearGradient id="flame" x2="0" y2="1"><stop stop-color="#FF7A2F"/><stop offset=".85" stop-color="#FFC933"/></linearGradient>
  <linearGradient id="bowl" x2=".2" y2="1"><stop stop-color="#FF8E3C"/><stop offset="1" stop-color="#F2540F"/></linearGradient>
  ${drawStrokes('url(#steel)')}
  <path d="${bowl}" fill="url(#bowl)"/>
  <path d="M-222 168A278 278 0 0 0-104 258" fill="none" stroke="#FFC08A" stroke-width="24" stroke-linecap="round"/>
  <path d="${flame}" fill="url(#flame)"/>
  <path d="${flameCore}" fill="#FFF6EC"/>`;

const monochrome = `${drawStrokes('#FFFFFF')}<path d="${bowl}${flame}${flameCore}" fill="#FFFFFF" fill-rule="evenodd"/>`;

/** SVG markup in the coordinates of `LOGO_PATHS`, keyed by Android adaptive icon layer. */
export const ICON_LAYERS = { background, foreground, monochrome };
