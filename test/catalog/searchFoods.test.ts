import { BUNDLED_FOODS } from '../../src/catalog/bundledFoods';
import { searchFoods } from '../../src/catalog/searchFoods';

const searchIds = (query) => searchFoods(BUNDLED_FOODS, query).map(({ id }) => id);

it.each([
  ['STEAK', 'steak'],
  ['  chicken   breast ', 'chicken_breast'],
  ['breast chicken', 'chicken_breast'],
  ['sálmón', 'salmon'],
  ['entrecote', 'ribeye'],
  ['prawns', 'shrimp'],
  ['courgette', 'zucchini'],
  ['bratwurst', 'sausages'],
  ['hotdog', 'hot_dog'],
  ['rib eye', 'ribeye'],
  ['burgers', 'burger'],
  ['tbone', 't_bone'],
  ['veg', 'corn'],
])('finds a match for "%s": %s', (query, expectedId) => {
  expect(searchIds(query)).toContain(expectedId);
});

it('returns every food for a blank query', () => {
  expect(searchIds('  ')).toHaveLength(BUNDLED_FOODS.length);
});

it.each(['venison', '(*', 'x'.repeat(5000)])('returns nothing for unmatched query %#', (query) => {
  expect(searchIds(query)).toEqual([]);
});
