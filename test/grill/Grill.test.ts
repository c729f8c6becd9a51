import { TWELVE_FOOD_IDS } from '../support/foodIds';
import { launchTestApp } from '../support/TestApp';

let app;
let grill;
beforeEach(async () => {
  app = await launchTestApp();
  grill = app.services.grill;
});

describe('slots', () => {
  it('reject a 13th item', async () => {
    for (const foodId of [...TWELVE_FOOD_IDS, 'steak']) await app.startFood(foodId);
    expect(grill.items.get()).toHaveLength(12);
  });

  it('swap when an item moves onto another', async () => {
    const [steak, corn] = [
      app.getItem(await app.startFood('steak')),
      app.getItem(await app.startFood('corn')),
    ];
    grill.items.moveItem(steak.id, corn.slotIndex);
    expect(grill.items.get()).toMatchObject([
      { slotIndex: corn.slotIndex },
      { slotIndex: steak.slotIndex },
    ]);
  });
});

it('shows a message after an extra flip', async () => {
  grill.items.flipItem(await app.startFood('steak'));
  expect(app.getToast().message).toBe('Extra flip. The timer carries on.');
});

describe.each(['flipItem', 'takeOffItem'])('Undo of %s', (methodName) => {
  const readState = () => [grill.items.get(), grill.restingItems.get(), app.listScheduledAlarms()];
  let itemId;
  beforeEach(async () => {
    itemId = await app.startFood('steak');
    await app.advanceSeconds(238);
  });

  it('restores the timer and the alarms exactly', async () => {
    const expectedState = readState();
    grill.items[methodName](itemId);
    await app.advanceSeconds(1);

    app.getToast().action.onPress();
    await app.flushTasks();

    expect(readState()).toEqual(expectedState);
  });

  it('rings an alarm that became due before the undo', async () => {
    grill.items[methodName](itemId);
    await app.advanceSeconds(3);

    app.getToast().action.onPress();
    await app.flushTasks();

    expect(app.audio.playAlarmSound.mock.calls).toEqual([['alarm_flip', 1]]);
  });

  it('is invalidated on entering the background', async () => {
    grill.items[methodName](itemId);
    await app.setAppState('background');
    expect(app.getToast()).toBeNull();
  });

  it('is invalidated when another item is placed', async () => {
    grill.items[methodName](itemId);
    await app.startFood('corn');
    expect(app.getToast()).toBeNull();
  });
});

describe('resting', () => {
  it('ends with one gentle alert', async () => {
    grill.items.takeOffItem(await app.startFood('steak'));
    await app.advanceSeconds(400);
    expect(app.audio.playAlarmSound.mock.calls).toEqual([['alarm_gentle', 1]]);
  });

  it('is scheduled for the background', async () => {
    grill.items.takeOffItem(await app.startFood('steak'));
    await app.flushTasks();
    expect(app.listScheduledAlarms()).toEqual([['Steak is ready to serve', 300]]);
  });

  it('does not follow Remove', async () => {
    grill.items.removeItem(await app.startFood('steak'));
    expect(grill.restingItems.get()).toEqual([]);
  });

  it('is removed 30 minutes after it ends', async () => {
    grill.items.takeOffItem(await app.startFood('steak'));
    await app.advanceSeconds(35 * 60);
    expect(grill.restingItems.get()).toEqual([]);
  });
});

describe('a rating', () => {
  function takeOffAndRateItem(itemId, rating) {
    grill.items.takeOffItem(itemId);
    grill.restingItems.rateItem(itemId, rating);
  }

  it.each([
    ['steak', 'underdone', 264_000],
    ['steak', 'just_right', 240_000],
    ['steak', 'overdone', 216_000],
    ['burger', 'overdone', 300_000],
  ])('of %s as %s makes its next side %i ms', async (foodId, rating, expected) => {
    takeOffAndRateItem(await app.startFood(foodId), rating);
    expect(app.getItem(await app.startFood(foodId)).sideTargetMs).toBe(expected);
  });

  it('counts once for items that cooked together', async () => {
    for (const itemId of [await app.startFood('steak'), await app.startFood('steak')])
      takeOffAndRateItem(itemId, 'underdone');
    expect(app.getItem(await app.startFood('steak')).timePercent).toBe(110);
  });
});

describe('preheat', () => {
  it.each([
    ['gas', 900],
    ['charcoal', 1800],
  ])('of a %s grill rings after %i s', async (grillType, seconds) => {
    app.services.settings.grillType.set(grillType);
    grill.preheat.startPreheat();
    await app.flushTasks();
    expect(app.listScheduledAlarms()).toEqual([['The grill is hot', seconds]]);
  });

  it('ends when food starts', async () => {
    grill.preheat.startPreheat();
    await app.startFood('steak');
    expect(grill.preheat.isActive.get()).toBe(false);
  });
});

describe('ambient sound', () => {
  it('follows the item count', async () => {
    await app.startFood('steak');
    await app.startFood('corn');
    expect(app.audio.startAmbientSound.mock.calls).toEqual([[1 / 12], [2 / 12]]);
  });

  it('has a burst on placing and on flipping', async () => {
    grill.items.flipItem(await app.startFood('steak'));
    expect(app.audio.triggerSizzleBurst).toHaveBeenCalledTimes(2);
  });

  it('stops in the background', async () => {
    await app.startFood('steak');
    await app.setAppState('background');
    expect(app.audio.stopAmbientSound).toHaveBeenCalledTimes(1);
  });
});

it('keeps the screen awake only while food cooks', async () => {
  grill.items.removeItem(await app.startFood('steak'));
  expect(app.device.setKeepAwake.mock.calls).toEqual([[true], [false]]);
});
