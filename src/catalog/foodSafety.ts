import { formatTemperature, type Units } from '../settings/units';
import type { Doneness, Food, SafetyClass } from './Food';

/** USDA minimum internal temperatures. Vegetarian food has none. */
export const MIN_SAFE_TEMP_C: Record<SafetyClass, number | null> = {
  whole_cut: 63,
  poultry: 74,
  minced_meat: 71,
  sausage: 71,
  pork: 63,
  fish: 63,
  shellfish: 63,
  vegetarian: null,
};

/** The end point of the estimate for food that has no target of its own. */
const DEFAULT_TARGET_TEMP_C = 85;

const HIGH_RISK_CLASSES: SafetyClass[] = ['poultry', 'minced_meat', 'sausage', 'pork'];

/** High-risk food needs a thermometer check, and its time is never shortened. */
export function isHighRisk(food: Food): boolean {
  return HIGH_RISK_CLASSES.includes(food.safetyClass);
}

export function getTargetTempC(food: Food, doneness: Doneness): number {
  return food.targetTempC[doneness] ?? MIN_SAFE_TEMP_C[food.safetyClass] ?? DEFAULT_TARGET_TEMP_C;
}

/** Returns the warning for a doneness below the safe minimum, or null. */
export function getDonenessWarning(food: Food, doneness: Doneness, units: Units): string | null {
  const minSafeTempC = MIN_SAFE_TEMP_C[food.safetyClass];
  if (minSafeTempC === null || getTargetTempC(food, doneness) >= minSafeTempC) return null;
  return `Below the USDA minimum of ${formatTemperature(minSafeTempC, units)}`;
}

/** Returns what to verify before taking the food off, or null. */
export function getReadyCheck(food: Food, doneness: Doneness, units: Units): string | null {
  if (!isHighRisk(food)) return food.visualCue;
  return `Check it's ${formatTemperature(getTargetTempC(food, doneness), units)} inside`;
}
