import type { Sharp } from 'sharp';
import { rasterizeSvg } from '../common/rasterizeSvg';

const DOME = 'M48 268C48 158 116 80 210 80S372 158 372 268Q210 292 48 268Z';

const DEFINITIONS = `<defs>
  <radialGradient id="dome" cx=".36" cy=".26" r=".8">
    <stop stop-color="#FFF0B0"/><stop offset=".25" stop-color="#F7C84C"/><stop offset=".6" stop-color="#C4871A"/><stop offset="1" stop-color="#5E3506"/>
  </radialGradient>
  <linearGradient id="brass">
    <stop stop-color="#7C4C0C"/><stop offset=".14" stop-color="#E2AA36"/><stop offset=".3" stop-color="#FFF3BE"/><stop offset=".46" stop-color="#EBB63E"/>
    <stop offset=".8" stop-color="#7C4A0A"/><stop offset=".93" stop-color="#D98A26"/><stop offset="1" stop-color="#6A3C08"/>
  </linearGradient>
  <linearGradient id="base">
    <stop stop-color="#2A2320"/><stop offset=".28" stop-color="#6A5E57"/><stop offset=".5" stop-color="#40362F"/><stop offset=".86" stop-color="#241D1A"/><stop offset="1" stop-color="#43301F"/>
  </linearGradient>
  <clipPath id="domeClip"><path d="${DOME}"/></clipPath>
  <filter id="softBlur" filterUnits="userSpaceOnUse"><feGaussianBlur stdDeviation="7"/></filter>
  <filter id="fineBlur" filterUnits="userSpaceOnUse"><feGaussianBlur stdDeviation="2"/></filter>
</defs>`;

const BASE = `
  <ellipse cx="210" cy="328" rx="190" ry="16" opacity=".6" filter="url(#softBlur)"/>
  <path d="M20 298V316C20 350 400 350 400 316V298Z" fill="url(#base)"/>
  <ellipse cx="210" cy="298" rx="190" ry="23" fill="#4A3F38" stroke="#8B7A6C" stroke-opacity=".6" stroke-width="2"/>
  <ellipse cx="212" cy="294" rx="162" ry="17" fill="#0C0806" filter="url(#fineBlur)"/>`;

const PLUNGER = `
  <rect x="200" y="36" width="20" height="44" fill="url(#brass)"/>
  <rect x="200" y="42" width="20" height="10" fill="#3C2204" opacity=".55" filter="url(#fineBlur)"/>
  <path d="M180 85Q182 68 210 68T240 85Q210 92 180 85Z" fill="url(#brass)"/>
  <rect x="168" y="16" width="84" height="28" rx="14" fill="url(#brass)"/>
  <ellipse cx="207" cy="22" rx="29" ry="4" fill="#FFF8D8" opacity=".8" filter="url(#fineBlur)"/>`;

const REFLECTIONS = `<g clip-path="url(#domeClip)">
  <g filter="url(#softBlur)">
    <path d="M44 214Q200 250 318 206Q312 150 276 108Q350 150 362 246Q210 278 44 246Z" fill="#4A2803" opacity=".5"/>
    <path d="M300 108Q368 168 370 268" fill="none" stroke="#FF9B3D" stroke-width="15" opacity=".85"/>
    <path d="M56 262Q190 284 330 266" fill="none" stroke="#FFD866" stroke-width="12" opacity=".7"/>
  </g>
  <g filter="url(#fineBlur)" fill="#FFFDF0">
    <path d="M98 176C112 136 142 110 178 102Q186 106 180 113C154 126 136 150 126 180Q110 184 98 176Z" opacity=".9"/>
    <path d="M93 191Q106 198 122 195L118 214Q102 216 89 209Z" opacity=".55"/>
  </g>
</g>`;

const LIP = `
  <path d="M46 262Q210 290 374 262Q386 268 382 279C330 306 90 306 38 279Q34 268 46 262Z" fill="url(#brass)"/>
  <path d="M48 262Q210 290 372 262" fill="none" stroke="#5A3405" stroke-width="2.5" opacity=".6"/>
  <path d="M44 267Q210 297 376 267" fill="none" stroke="#FFF3BE" stroke-width="2" opacity=".5"/>`;

export function renderBell(): Sharp {
  return rasterizeSvg(
    420,
    360,
    `${DEFINITIONS}${BASE}<path d="${DOME}" fill="url(#dome)"/>${REFLECTIONS}${LIP}${PLUNGER}`,
  );
}
