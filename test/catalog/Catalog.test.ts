import { getDonenessWarning, getReadyCheck } from '../../src/catalog/foodSafety';
import { launchTestApp } from '../support/TestApp';

const DUCK = {
  id: 'duck',
  name: 'Duck',
  category: 'poultry',
  safetyClass: 'poultry',
  secondsPerSide: 300,
  flipsRequired: 1,
  restMinutes: 5,
  artId: 'chicken_breast',
  isDeleted: false,
};

let app;
let catalog;
beforeEach(async () => {
  app = await launchTestApp();
  catalog = app.services.catalog;
});

describe('cook time', () => {
  it.each([
    ['rare', 384_000],
    ['medium_rare', 432_000],
    ['medium', 480_000],
    ['well_done', 576_000],
  ])('of a %s steak is %i ms', (doneness, expected) => {
    expect(catalog.getCookTime(app.buildSelection('steak', { doneness })).totalMs).toBe(expected);
  });

  it.each([
    ['steak', 10, 70],
    ['steak', 300, 200],
    ['chicken_breast', 90, 100],
    ['burger', 90, 100],
    ['sausages', 90, 100],
    ['pork_chop', 90, 100],
  ])('of %s adjusted to %i%% is limited to %i%%', (foodId, timePercent, expected) => {
    catalog.timeAdjustments.setTimePercent(catalog.getFood(foodId), timePercent);
    expect(catalog.timeAdjustments.getTimePercent(catalog.getFood(foodId))).toBe(expected);
  });
});

describe('food safety', () => {
  it.each([
    ['chicken_breast', 'C', "Check it's 74\u00a0°C inside"],
    ['chicken_breast', 'F', "Check it's 165\u00a0°F inside"],
    ['burger', 'C', "Check it's 71\u00a0°C inside"],
  ])('names the temperature of %s in °%s', (foodId, units, expected) => {
    expect(getReadyCheck(catalog.getFood(foodId), 'done', units)).toBe(expected);
  });

  it('names a visual cue for a vegetable', () => {
    expect(getReadyCheck(catalog.getFood('corn'), 'done', 'C')).toMatch('Kernels');
  });

  it.each([
    ['medium', 'Below the USDA minimum of 63\u00a0°C'],
    ['well_done', null],
  ])('gives a %s steak the warning %s', (doneness, expected) => {
    expect(getDonenessWarning(catalog.getFood('steak'), doneness, 'C')).toBe(expected);
  });
});

describe('recent foods', () => {
  const listRecentIds = () => app.services.catalog.recentFoods.get().map(({ foodId }) => foodId);
  const addFood = (foodId, options = {}) =>
    app.services.grill.addFood(app.buildSelection(foodId, options), true);

  it('are three common foods on a fresh install', () => {
    expect(listRecentIds()).toEqual(['steak', 'burger', 'sausages']);
  });

  it('are the last three distinct foods after a restart', async () => {
    for (const foodId of ['corn', 'salmon', 'shrimp', 'onion', 'onion']) addFood(foodId);
    await app.restartProcess();
    expect(listRecentIds()).toEqual(['onion', 'shrimp', 'salmon']);
  });

  it('keep their index when one is used again', () => {
    addFood('sausages');
    expect(listRecentIds()).toEqual(['steak', 'burger', 'sausages']);
  });

  it('keep their options but not their label', () => {
    addFood('steak', { thickness: 'thick', quantity: 2, label: 'Sam' });
    expect(catalog.recentFoods.get()[0]).toMatchObject({
      thickness: 'thick',
      quantity: 2,
      label: '',
    });
  });

  it('omit a deleted custom food', () => {
    catalog.customFoods.putRow(DUCK);
    addFood('duck');
    catalog.customFoods.putRow({ ...DUCK, isDeleted: true });
    expect(listRecentIds()).toEqual(['steak', 'burger', 'sausages']);
  });
});

describe('a custom food', () => {
  beforeEach(() => catalog.customFoods.putRow(DUCK));

  it('takes its safe temperature from its safety class', () => {
    expect(getReadyCheck(catalog.getFood('duck'), 'done', 'C')).toBe(
      "Check it's 74\u00a0°C inside",
    );
  });

  it.each([{ isDeleted: true }, { secondsPerSide: 60 }])(
    'keeps its running timer after the change %o',
    async (changes) => {
      await app.startFood('duck');
      catalog.customFoods.putRow({ ...DUCK, ...changes });
      await app.restartProcess();
      expect(app.listScheduledAlarms()[0]).toEqual(['Flip Duck', 300]);
    },
  );
});
