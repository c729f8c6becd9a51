import type { Food } from './Food';
import { CATEGORY_NAMES } from './foodNames';

/** Splits `text` into lower-case words without accents or punctuation. */
function splitWords(text: string): string[] {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase()
    .split(/[\s.,-]+/)
    .filter((word) => word !== '');
}

const searchKeysByFood = new WeakMap<Food, string[]>();

/** Returns each name from each of its words on, without spaces: "hotdog" and "dog" for "Hot dog". */
function getSearchKeys(food: Food): string[] {
  const searchKeys =
    searchKeysByFood.get(food) ??
    [food.name, ...food.aliases, CATEGORY_NAMES[food.category]]
      .map(splitWords)
      .flatMap((words) => words.map((_, index) => words.slice(index).join('')));
  searchKeysByFood.set(food, searchKeys);
  return searchKeys;
}

function matchesFood(term: string, food: Food): boolean {
  const singularTerm = term.length > 3 ? term.replace(/e?s$/, '') : term;
  return getSearchKeys(food).some((searchKey) => searchKey.startsWith(singularTerm));
}

/** Returns the foods whose name, aliases or category match every word of `query`. */
export function searchFoods(foods: Food[], query: string): Food[] {
  const terms = splitWords(query);
  return foods.filter(
    (food) => terms.every((term) => matchesFood(term, food)) || matchesFood(terms.join(''), food),
  );
}
