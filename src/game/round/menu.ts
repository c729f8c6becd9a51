import { BUNDLED_FOODS } from '../../catalog/bundledFoods';
import { computeCookTime, type CookTime } from '../../catalog/cookTime';
import { type Doneness, type Food, thicknessSchema } from '../../catalog/Food';
import { MINUTE_MS } from '../../core/duration';
import { FREE_PACK_ID } from '../../packs/FoodPack';

// At 30× these totals give a ready window of 3.2 to 6 seconds.
const MIN_TOTAL_MS = 8 * MINUTE_MS;
const MAX_TOTAL_MS = 15 * MINUTE_MS;

export interface Dish {
  food: Food;
  doneness: Doneness;
  cookTime: CookTime;
}

function listDishes(food: Food): Dish[] {
  return thicknessSchema.options
    .filter((thickness) => food.secondsPerSide[thickness] !== null)
    .flatMap((thickness) =>
      food.donenessTargets.map((doneness) => ({
        food,
        doneness,
        cookTime: computeCookTime(food, { thickness, doneness }),
      })),
    )
    .filter(({ cookTime }) => cookTime.totalMs >= MIN_TOTAL_MS && cookTime.totalMs <= MAX_TOTAL_MS);
}

/** Grouped by food, so that a food with many options is not ordered more often. */
const DISHES_BY_FOOD = BUNDLED_FOODS.filter(({ packId }) => packId === FREE_PACK_ID)
  .map(listDishes)
  .filter((dishes) => dishes.length > 0);

function pickElement<Element>(elements: Element[], fraction: number): Element {
  const element = elements[Math.floor(fraction * elements.length)];
  if (element === undefined) {
    throw new RangeError(`fraction must be in [0, 1), received ${fraction}`);
  }
  return element;
}

export function pickDish(generateRandom: () => number): Dish {
  return pickElement(pickElement(DISHES_BY_FOOD, generateRandom()), generateRandom());
}
