import * as v from 'valibot';
import { computeCookTime } from '../../src/catalog/cookTime';
import { foodSchema, thicknessSchema } from '../../src/catalog/Food';
import foods from '../../src/catalog/foods.json';

const getFood = (foodId) => foods.find((food) => food.id === foodId);

const buildTestCases = (selectedFoods) => selectedFoods.map((food) => [food.id, food]);

const filterFoodsBySafetyClass = (...safetyClasses) =>
  foods.filter((food) => safetyClasses.includes(food.safetyClass));

const listThicknesses = (food) =>
  thicknessSchema.options.filter((thickness) => food.secondsPerSide[thickness] !== null);

const isStrictlyIncreasing = (values) =>
  values.every((value, index) => index === 0 || value > values[index - 1]);

/** A failure lists the ids of the foods that do not satisfy `predicate`. */
function expectEveryFood(predicate) {
  expect(foods.filter((food) => !predicate(food)).map((food) => food.id)).toEqual([]);
}

describe('records', () => {
  it('satisfies foodSchema with no unknown property', () => {
    expect(v.parse(v.array(foodSchema), foods)).toEqual(foods);
  });

  it.each(['id', 'name'])('has a unique %s for each food', (property) => {
    expect(new Set(foods.map((food) => food[property])).size).toBe(foods.length);
  });

  it('has 20 free foods and 6 in each paid pack', () => {
    const countsByPackId = {};
    for (const { packId } of foods) countsByPackId[packId] = (countsByPackId[packId] ?? 0) + 1;

    expect(countsByPackId).toEqual({
      core: 20,
      pack_seafood: 6,
      pack_butcher: 6,
      pack_vegetarian: 6,
    });
  });

  it('uses id as artId', () => {
    expectEveryFood((food) => food.artId === food.id);
  });

  it('includes defaultDoneness in donenessTargets', () => {
    expectEveryFood((food) => food.donenessTargets.includes(food.defaultDoneness));
  });

  it('has a targetTempC for exactly the donenessTargets', () => {
    expectEveryFood((food) => Object.keys(food.targetTempC).join() === food.donenessTargets.join());
  });

  it('increases targetTempC with doneness', () => {
    expectEveryFood((food) => isStrictlyIncreasing(Object.values(food.targetTempC)));
  });

  it('increases secondsPerSide with thickness', () => {
    expectEveryFood((food) =>
      isStrictlyIncreasing(
        listThicknesses(food).map((thickness) => food.secondsPerSide[thickness]),
      ),
    );
  });

  it('has an increasing thicknessMm for each selectable thickness', () => {
    expectEveryFood((food) =>
      isStrictlyIncreasing(listThicknesses(food).map((thickness) => food.thicknessMm[thickness])),
    );
  });
});

describe('text', () => {
  it('limits name to 15 characters', () => {
    expectEveryFood((food) => food.name.length <= 15);
  });

  it('limits tip to one line of 70 characters', () => {
    expectEveryFood((food) => /^.{1,70}$/.test(food.tip));
  });

  it('has no temperature or length in tip', () => {
    expectEveryFood((food) => !/[\d°]|\b(degrees?|inch(es)?|[cm]m)\b/.test(food.tip));
  });

  it('ends visualCue without a full stop', () => {
    expectEveryFood((food) => !food.visualCue?.endsWith('.'));
  });
});

describe('food safety', () => {
  it('assigns the poultry safetyClass to the poultry category', () => {
    expectEveryFood((food) => (food.category === 'poultry') === (food.safetyClass === 'poultry'));
  });

  it.each([
    ['burger', 'minced_meat'],
    ['sausages', 'sausage'],
    ['hot_dog', 'sausage'],
    ['pork_chop', 'pork'],
    ['pork_tenderloin', 'pork'],
  ])('assigns %s the safetyClass %s', (foodId, expectedSafetyClass) => {
    expect(getFood(foodId).safetyClass).toBe(expectedSafetyClass);
  });

  it.each(buildTestCases(filterFoodsBySafetyClass('poultry')))(
    'offers %s only as done at 74 °C',
    (_, food) => {
      expect(food.targetTempC).toEqual({ done: 74 });
    },
  );

  it.each(['burger', 'sausages'])('offers %s only as done at 71 °C', (foodId) => {
    expect(getFood(foodId).targetTempC).toEqual({ done: 71 });
  });

  it('reheats the precooked hot_dog to 74 °C', () => {
    expect(getFood('hot_dog').targetTempC).toEqual({ done: 74 });
  });

  it.each(buildTestCases(filterFoodsBySafetyClass('pork')))(
    'offers %s at 63 °C or above',
    (_, food) => {
      expect(Math.min(...Object.values(food.targetTempC))).toBeGreaterThanOrEqual(63);
    },
  );

  it.each(buildTestCases(filterFoodsBySafetyClass('pork', 'whole_cut')))(
    'rests %s for at least 180 s',
    (_, food) => {
      expect(food.restSeconds).toBeGreaterThanOrEqual(180);
    },
  );

  it.each(buildTestCases(filterFoodsBySafetyClass('fish', 'shellfish')))(
    'defaults %s to 63 °C',
    (_, food) => {
      expect(food.targetTempC[food.defaultDoneness]).toBe(63);
    },
  );

  it('has a visualCue for exactly the vegetarian foods and shellfish', () => {
    expectEveryFood(
      (food) =>
        ['vegetarian', 'shellfish'].includes(food.safetyClass) === (food.visualCue !== null),
    );
  });
});

describe('times', () => {
  it('has restSeconds in whole minutes', () => {
    expectEveryFood((food) => food.restSeconds % 60 === 0);
  });

  it.each([
    ['steak', 480, 1],
    ['burger', 600, 1],
    ['chicken_breast', 900, 1],
    ['sausages', 1200, 3],
    ['shrimp', 300, 1],
    ['corn', 720, 3],
  ])(
    'cooks %s for %i s with flipsRequired %i by default',
    (foodId, totalSeconds, flipsRequired) => {
      const food = getFood(foodId);

      const cookTime = computeCookTime(food, {
        thickness: 'medium',
        doneness: food.defaultDoneness,
      });

      expect(cookTime).toMatchObject({ totalMs: totalSeconds * 1000, flipsRequired });
    },
  );

  it.each([
    ['steak', 300],
    ['chicken_breast', 300],
    ['sausages', 0],
    ['shrimp', 0],
    ['corn', 0],
  ])('rests %s for %i s', (foodId, expectedRestSeconds) => {
    expect(getFood(foodId).restSeconds).toBe(expectedRestSeconds);
  });
});

describe('steaks', () => {
  it('offers steak at four doneness temperatures', () => {
    expect(getFood('steak').targetTempC).toEqual({
      rare: 50,
      medium_rare: 55,
      medium: 60,
      well_done: 70,
    });
  });

  it('offers steak in three thicknesses', () => {
    expect(getFood('steak').thicknessMm).toEqual({ thin: 19, medium: 25, thick: 38 });
  });

  it('contains the reference ribeye record', () => {
    expect(getFood('ribeye')).toEqual(
      expect.objectContaining({
        name: 'Ribeye',
        category: 'beef',
        packId: 'core',
        secondsPerSide: { thin: 150, medium: 240, thick: 360 },
        flipsRequired: 1,
        targetTempC: { rare: 50, medium: 60, well_done: 70 },
        restSeconds: 300,
      }),
    );
  });
});
