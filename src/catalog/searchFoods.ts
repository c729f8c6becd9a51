import type { Food } from './Food';
import { CATEGORY_NAMES } from './foodNames';

/** Splits `text` into lower-case words without accents or punctuation. */
function tokenize(text: string): string[] {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase()
    .split(/[\s.,-]+/)
    .filter((word) => word !== '');
}

/** True when `term` starts at a word of `name`. It may span words: "hotdog" matches "Hot dog". */
function matchesName(term: string, name: string): boolean {
  const words = tokenize(name);
  return words.some((_, index) => words.slice(index).join('').startsWith(term));
}

function matchesFood(term: string, food: Food): boolean {
  const singularTerm = term.length > 3 ? term.replace(/e?s$/, '') : term;
  const names = [food.name, ...food.aliases, CATEGORY_NAMES[food.category]];
  return names.some((name) => matchesName(singularTerm, name));
}

/** Returns the foods whose name, aliases or category match every word of `query`. */
export function searchFoods(foods: Food[], query: string): Food[] {
  const terms = tokenize(query);
  return foods.filter(
    (food) => terms.every((term) => matchesFood(term, food)) || matchesFood(terms.join(''), food),
  );
}
