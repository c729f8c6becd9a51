import type { Random } from '../../scripts/createRandom';

const LEAF_SPACING = 5.8;

/** SVG markup of a sprig that starts at the origin and extends `length` pixels along +x. */
export function drawRosemary(getRandom: Random, length: number): string {
  const bend = length * 0.16;
  const leafCount = Math.round(length / LEAF_SPACING);
  const leaves = Array.from({ length: leafCount }, (_, index) => {
    const progress = 0.14 + (0.86 * index) / (leafCount - 1);
    const side = index % 2 === 0 ? 1 : -1;
    const angle = side * getRandom(10, 60) * (1 - 0.6 * progress ** 5) - 18 * progress;
    const scale = getRandom(0.8, 1.15) * (1 - 0.35 * progress ** 2);
    const hue = getRandom(84, 112);
    const lightness = getRandom(22, 35);
    return `<g transform="translate(${length * progress} ${-bend * progress ** 2}) rotate(${angle}) scale(${scale} ${side * scale})">
      <path d="M0 0C14-7 44-8 58 2C44 6 16 5 0 0Z" fill="hsl(${hue},32%,${lightness}%)" stroke="#14260F" stroke-opacity=".55"/>
      <path d="M7-1Q32-5 52 0" fill="none" stroke="hsl(${hue},34%,${lightness + 22}%)" stroke-width="1.6" stroke-linecap="round"/>
    </g>`;
  });
  return `<path d="M0 0Q${length / 2} 0 ${length} ${-bend}" fill="none" stroke="#57471F" stroke-width="6" stroke-linecap="round"/>${leaves.join('')}`;
}
