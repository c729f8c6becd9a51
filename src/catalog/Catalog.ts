import * as v from 'valibot';
import type { Core } from '../core/Core';
import { createRequiredContext } from '../core/createRequiredContext';
import type { Schema } from '../core/schemas';
import { deriveStore } from '../core/Store';
import { createTableStore } from '../core/TableStore';
import { isPackUnlocked } from '../packs/FoodPack';
import type { Packs } from '../packs/Packs';
import { BUNDLED_FOODS } from './bundledFoods';
import { computeCookTime, type CookTime } from './cookTime';
import { convertCustomFood, customFoodSchema } from './CustomFood';
import type { Food } from './Food';
import { formatSelectionName } from './foodNames';
import type { FoodSelection } from './FoodSelection';
import { createRecentFoods } from './RecentFoods';
import { createTimeAdjustments } from './TimeAdjustments';

export type Catalog = ReturnType<typeof createCatalog>;

export function createCatalog({ storage }: Core, { ownedPacks }: Packs) {
  const customFoods = createTableStore(storage, 'custom_foods', customFoodSchema);
  const timeAdjustments = createTimeAdjustments(storage);

  /** The foods that the picker shows, locked ones included. */
  const listedFoods = deriveStore([customFoods], () => [
    ...BUNDLED_FOODS,
    ...customFoods
      .get()
      .filter(({ isDeleted }) => !isDeleted)
      .map(convertCustomFood),
  ]);
  const isUnlocked = (food: Food) => isPackUnlocked(food.packId, ownedPacks.get());
  const usableFoods = deriveStore([listedFoods, ownedPacks], () =>
    listedFoods.get().filter(isUnlocked),
  );

  /** Finds deleted custom foods too. */
  function findFood(foodId: string): Food | undefined {
    const customFood = customFoods.findRow(foodId);
    return customFood
      ? convertCustomFood(customFood)
      : BUNDLED_FOODS.find(({ id }) => id === foodId);
  }

  function getFood(foodId: string): Food {
    const food = findFood(foodId);
    if (!food) throw new RangeError(`foodId must be in the catalog, received ${foodId}`);
    return food;
  }

  return {
    listedFoods,
    usableFoods,
    customFoods,
    timeAdjustments,
    recentFoods: createRecentFoods(storage, usableFoods),
    getFood,
    isUnlocked,
    getName: (selection: FoodSelection) =>
      formatSelectionName(getFood(selection.foodId), selection),
    /** Includes the user's time adjustment. */
    getCookTime(selection: FoodSelection): CookTime {
      const food = getFood(selection.foodId);
      return computeCookTime(food, selection, timeAdjustments.getTimePercent(food));
    },
    /** Extends a row schema to reject an unknown `foodId`, so that `getFood` cannot throw later. */
    requireKnownFood<Row extends FoodSelection>(schema: Schema<Row>): Schema<Row> {
      return v.pipe(
        schema,
        v.check(({ foodId }) => findFood(foodId) !== undefined, 'foodId must be in the catalog'),
      );
    },
  };
}

export const [CatalogContext, useCatalog] = createRequiredContext<Catalog>('CatalogContext');
