import { categorySchema, type Food } from '../Food';
import { CATEGORY_NAMES } from '../foodNames';

export type PickerRow = { type: 'heading'; title: string } | { type: 'food'; food: Food };

/** Groups `foods` under category headings. */
export function buildPickerRows(foods: Food[]): PickerRow[] {
  return categorySchema.options.flatMap((category): PickerRow[] => {
    const foodRows = foods
      .filter((food) => food.category === category)
      .map((food) => ({ type: 'food' as const, food }));
    return foodRows.length === 0
      ? []
      : [{ type: 'heading', title: CATEGORY_NAMES[category] }, ...foodRows];
  });
}
