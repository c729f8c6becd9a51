import { readFileSync } from 'node:fs';
import { BUNDLED_FOODS } from '../../src/catalog/bundledFoods';
import { PAID_PACKS } from '../../src/packs/FoodPack';

describe('PAID_PACKS', () => {
  it('matches the non-consumable products of the StoreKit configuration', () => {
    const { products } = JSON.parse(readFileSync('ios/FoodPacks.storekit', 'utf8'));

    expect(products.map(({ productID, type }) => [productID, type])).toEqual(
      PAID_PACKS.map(({ id }) => [id, 'NonConsumable']),
    );
  });

  it.each(PAID_PACKS)('illustrates $id with one of its own foods', ({ id, artId }) => {
    expect(BUNDLED_FOODS.find((food) => food.artId === artId).packId).toBe(id);
  });
});
