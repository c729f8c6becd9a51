import { mixValues } from '../common/interpolation';

/** sRGB channels from 0 to 255. */
export type Rgb = readonly [red: number, green: number, blue: number];

export function mixColors(start: Rgb, end: Rgb, fraction: number): Rgb {
  return [
    mixValues(start[0], end[0], fraction),
    mixValues(start[1], end[1], fraction),
    mixValues(start[2], end[2], fraction),
  ];
}

export function scaleColor([red, green, blue]: Rgb, factor: number): Rgb {
  return [red * factor, green * factor, blue * factor];
}

export function addColors(first: Rgb, second: Rgb): Rgb {
  return [first[0] + second[0], first[1] + second[1], first[2] + second[2]];
}
