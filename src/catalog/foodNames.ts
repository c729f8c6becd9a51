import { formatThickness, type Units } from '../settings/units';
import { joinDetails } from '../ui/joinDetails';
import type { Category, Doneness, Food, SafetyClass, Thickness } from './Food';
import type { FoodSelection } from './FoodSelection';

export const CATEGORY_NAMES: Record<Category, string> = {
  beef: 'Beef',
  poultry: 'Poultry',
  pork: 'Pork',
  seafood: 'Seafood',
  vegetable: 'Vegetables',
  other: 'Other',
};

export const SAFETY_CLASS_NAMES: Record<SafetyClass, string> = {
  whole_cut: 'Beef or lamb cut',
  poultry: 'Chicken or turkey',
  minced_meat: 'Minced meat',
  sausage: 'Sausage',
  pork: 'Pork cut',
  fish: 'Fish',
  shellfish: 'Shellfish',
  vegetarian: 'Vegetarian',
};

export const THICKNESS_NAMES: Record<Thickness, string> = {
  thin: 'Thin',
  medium: 'Medium',
  thick: 'Thick',
};

export const DONENESS_NAMES: Record<Doneness, string> = {
  rare: 'Rare',
  medium_rare: 'Medium rare',
  medium: 'Medium',
  well_done: 'Well done',
  done: 'Done',
};

/** "Steak ×2 · Sam". */
export function formatSelectionName(food: Food, { quantity, label }: FoodSelection): string {
  const countedName = quantity > 1 ? `${food.name} ×${quantity}` : food.name;
  return label === '' ? countedName : `${countedName} · ${label}`;
}

function describeThickness(food: Food, thickness: Thickness, units: Units): string | null {
  const thicknessMm = food.thicknessMm[thickness];
  if (thicknessMm !== undefined) return formatThickness(thicknessMm, units);
  return thickness === 'medium' ? null : THICKNESS_NAMES[thickness];
}

/** "2.5 cm · Medium rare". Empty for a food without options. */
export function formatOptions(
  food: Food,
  { thickness, doneness }: FoodSelection,
  units: Units,
): string {
  return joinDetails(
    describeThickness(food, thickness, units),
    doneness !== 'done' && DONENESS_NAMES[doneness],
  );
}

/** Like `formatOptions`, without the options that have their default value. */
export function formatChangedOptions(
  food: Food,
  { thickness, doneness }: FoodSelection,
  units: Units,
): string {
  return joinDetails(
    thickness !== 'medium' && describeThickness(food, thickness, units),
    doneness !== food.defaultDoneness && DONENESS_NAMES[doneness],
  );
}

/** "Sam's steak". */
export function formatSpokenName(food: Food, { label }: FoodSelection): string {
  const name = food.name.toLowerCase();
  return label === '' ? `the ${name}` : `${label.replace(/['’]s$/i, '')}'s ${name}`;
}

/** Returns "are" for "Sausages", and "is" for "Steak", "Asparagus" and "Sea bass". */
export function getLinkingVerb(food: Food): 'is' | 'are' {
  return /[^su]s$/i.test(food.name) ? 'are' : 'is';
}
