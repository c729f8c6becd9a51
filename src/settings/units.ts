import { useStore } from '../core/Store';
import { useSettings } from './Settings';

/** `F` also selects inches. */
export type Units = 'C' | 'F';

const MM_PER_INCH = 25.4;
const QUARTER_GLYPHS = ['', '¼', '½', '¾'];

export function useUnits(): Units {
  return useStore(useSettings().units);
}

/** Rounds °C before converting, so that a displayed 50 °C always becomes 122 °F. */
export function convertTemperature(celsius: number, units: Units): number {
  const roundedCelsius = Math.round(celsius);
  return units === 'C' ? roundedCelsius : Math.round((roundedCelsius * 9) / 5 + 32);
}

/** "50°". */
export function formatDegrees(celsius: number, units: Units): string {
  return `${convertTemperature(celsius, units)}°`;
}

/** "74 °C". */
export function formatTemperature(celsius: number, units: Units): string {
  return `${convertTemperature(celsius, units)}\u00a0°${units}`;
}

/** "2.5 cm" to the nearest half centimetre, or "1½ in" to the nearest quarter inch. */
export function formatThickness(thicknessMm: number, units: Units): string {
  if (units === 'C') return `${Math.round(thicknessMm / 5) / 2}\u00a0cm`;
  const quarterCount = Math.round((thicknessMm / MM_PER_INCH) * 4);
  return `${Math.floor(quarterCount / 4) || ''}${QUARTER_GLYPHS[quarterCount % 4]}\u00a0in`;
}
