import * as v from 'valibot';
import { integerSchema } from '../core/schemas';
import type { Storage } from '../core/Storage';
import { createStore, type ReadableStore } from '../core/Store';
import { createTableStore } from '../core/TableStore';
import type { Food } from './Food';
import {
  type FoodSelection,
  foodSelectionSchema,
  getDefaultSelection,
  pickSelection,
} from './FoodSelection';

const RECENT_COUNT = 3;
const COMMON_FOOD_IDS = ['steak', 'burger', 'sausages'];

/** One row per food, with the options it was last used with. */
const usageSchema = v.object({
  ...foodSelectionSchema.entries,
  id: v.string(),
  sequenceNumber: integerSchema,
});

/** The last three of `usableFoods` that the user placed, completed with common foods. */
export function createRecentFoods(storage: Storage, usableFoods: ReadableStore<Food[]>) {
  const usages = createTableStore(storage, 'recent_foods', usageSchema);

  function listLatestSelections(): FoodSelection[] {
    const foods = usableFoods.get();
    const recentUsages = usages
      .get()
      .filter(({ foodId }) => foods.some(({ id }) => id === foodId))
      .sort((a, b) => b.sequenceNumber - a.sequenceNumber);
    const commonFoods = foods.filter(
      ({ id }) => COMMON_FOOD_IDS.includes(id) && !usages.findRow(id),
    );
    const candidates = [
      ...recentUsages.map(pickSelection),
      ...commonFoods.map(getDefaultSelection),
    ];
    return candidates.slice(0, RECENT_COUNT);
  }

  const selections = createStore(listLatestSelections());

  // A food keeps its index while it is recent, so that its button does not move between two taps.
  function updateSelections(): void {
    const latestSelections = listLatestSelections();
    const findSelection = (list: FoodSelection[], foodId: string) =>
      list.find((selection) => selection.foodId === foodId);
    const addedSelections = latestSelections.filter(
      ({ foodId }) => !findSelection(selections.get(), foodId),
    );
    selections.set(
      selections
        .get()
        .flatMap(
          ({ foodId }) => findSelection(latestSelections, foodId) ?? addedSelections.shift() ?? [],
        ),
    );
  }

  usages.subscribe(updateSelections);
  usableFoods.subscribe(updateSelections);

  function recordUsage(selection: FoodSelection): void {
    const sequenceNumber = Math.max(0, ...usages.get().map((usage) => usage.sequenceNumber)) + 1;
    // A label names one portion, so it is not repeated.
    usages.putRow({ ...pickSelection(selection), label: '', id: selection.foodId, sequenceNumber });
  }

  return { get: selections.get, subscribe: selections.subscribe, recordUsage };
}
