import { joinHints, joinSubjects } from '../../../src/grill/events/eventAppearances';
import { getEventBatch } from '../../../src/grill/events/EventBatch';
import { TWELVE_FOOD_IDS } from '../../support/foodIds';
import { launchTestApp } from '../../support/TestApp';

let app;
let queue;
beforeEach(async () => {
  app = await launchTestApp();
  queue = app.services.eventQueue;
});

const getFirstBatch = () => getEventBatch(queue.get(), queue.get()[0]);
const listFlipCounts = () => app.services.grill.items.get().map(({ flips }) => flips);

it('sorts a 2:00 side before a 6:00 side that started earlier', async () => {
  await app.startFood('ribeye', { thickness: 'thick', label: '6:00' });
  await app.startFood('ribeye', { thickness: 'thin', doneness: 'rare', label: '2:00' });
  expect(queue.get().map(({ subject }) => subject)).toEqual(['Ribeye · 2:00', 'Ribeye · 6:00']);
});

it('orders overdone, due, placed, upcoming and paused items', async () => {
  app.services.grill.items.pauseItem(await app.startFood('salmon'));
  app.services.grill.addFood(app.buildSelection('corn'), false);
  for (const foodId of ['chicken_breast', 'steak', 'shrimp']) await app.startFood(foodId);
  await app.advanceSeconds(400);
  expect(queue.get().map(({ subject }) => subject)).toEqual([
    'Shrimp',
    'Steak',
    'Corn',
    'Chicken breast',
    'Salmon',
  ]);
});

describe('two flips that are due together', () => {
  beforeEach(async () => {
    for (const foodId of ['steak', 'ribeye', 'burger']) await app.startFood(foodId);
    await app.advanceSeconds(240);
  });

  it('are named together', () => {
    expect(joinSubjects(getFirstBatch())).toBe('Steak and Ribeye');
  });

  it('are confirmed together', () => {
    queue.confirmEvents(getFirstBatch());
    expect(listFlipCounts()).toEqual([1, 1, 0]);
  });

  it('are undone together', () => {
    queue.confirmEvents(getFirstBatch());
    app.getToast().action.onPress();
    expect(listFlipCounts()).toEqual([0, 0, 0]);
  });

  it('ignore the second tap of a double tap', async () => {
    queue.confirmEvents(getFirstBatch());
    await app.advanceSeconds(0.2);
    queue.confirmEvents(getFirstBatch());
    expect(listFlipCounts()).toEqual([1, 1, 0]);
  });
});

it('counts the subjects that do not fit', () => {
  for (const foodId of TWELVE_FOOD_IDS)
    app.services.grill.addFood(app.buildSelection(foodId), false);
  expect(joinSubjects(getFirstBatch())).toBe('Steak, Burger, Chicken breast and 9 more');
});

it('keeps the safety hint when several items come off together', async () => {
  await app.startFood('corn');
  await app.startFood('chicken_breast');
  await app.advanceSeconds(1100);
  expect(joinHints(getFirstBatch())).toBe("Chicken breast: Check it's 74\u00a0°C inside");
});
