import { TWELVE_FOOD_IDS } from '../../support/foodIds';
import type { ScreenStates } from '../ScreenState';

const LONGEST_OPTIONS = { quantity: 12, label: 'Grandmother Margaret' };

/** Calls a method of the grill items service for the item of `foodId`. */
function sendCommand(app, methodName, foodId) {
  return app.page.evaluate(
    ([method, id]) => {
      const { items } = preview.services.grill;
      items[method](items.get().find((item) => item.foodId === id).id);
    },
    [methodName, foodId],
  );
}

async function prepareBusyGrill(app) {
  await app.startFoods(['sausages'], { quantity: 6 });
  await app.startFoods(['shrimp', 'corn']);
  await app.startFoods(['ribeye'], { label: 'Ana' });
  await app.startFoods(['burger'], { quantity: 2 });
  await app.skipSeconds(60);
  await app.startFoods(['steak'], { label: 'Sam' });
  await app.skipSeconds(93);
  for (const foodId of ['sausages', 'shrimp', 'corn', 'ribeye', 'burger'])
    await sendCommand(app, 'flipItem', foodId);
  await app.startFoods(['chicken_breast', 'zucchini']);
  await app.skipSeconds(153);
}

async function cookChicken(app, secondsAfterFlip) {
  await app.startFoods(['chicken_breast']);
  await app.skipSeconds(450);
  await app.tapButton('Flipped');
  await app.skipSeconds(secondsAfterFlip);
}

/** Opens the sheet of the only item after `prepareItem`, then taps `buttonName` if given. */
function buildSheetState(prepareItem, buttonName?) {
  return {
    async prepare(app) {
      await prepareItem(app);
      await app.page.evaluate(() => preview.services.alarms.silenceAlarms());
      await app.cards.click();
      if (buttonName) await app.tapButton(buttonName);
    },
  };
}

async function cookSteak(app, seconds = 79) {
  await app.startFoods(['steak'], { label: 'Ana' });
  await app.skipSeconds(seconds);
}

export const grillStates: ScreenStates = {
  'home-empty': { hasMotion: true },
  'home-preheating': { prepare: (app) => app.tapButton(/^Preheat/) },
  'home-placed': { prepare: (app) => app.addFood('Steak', 'Place') },
  'home-three-items': {
    async prepare(app) {
      await app.startFoods(['steak', 'corn', 'sausages']);
      await app.skipSeconds(183);
    },
  },
  'home-dragging': {
    async prepare(app) {
      await app.startFoods(['steak', 'corn', 'sausages', 'shrimp']);
      await app.getCard('Corn').hover();
      await app.page.mouse.down();
      await app.page.waitForTimeout(1000);
      const { x, y, width, height } = await app.screen.getByTestId('grate').boundingBox();
      await app.page.mouse.move(x + width * 0.4, y + height * 0.65, { steps: 4 });
    },
  },
  'home-busy': { hasMotion: true, prepare: prepareBusyGrill },
  'home-full': {
    async prepare(app) {
      await app.startFoods(TWELVE_FOOD_IDS);
      await app.skipSeconds(125);
      await sendCommand(app, 'pauseItem', 'salmon');
      await app.tapButton('Add food');
    },
  },
  'home-overdone': {
    async prepare(app) {
      await app.startFoods(TWELVE_FOOD_IDS);
      await app.skipSeconds(1000);
    },
  },
  'home-ready': { prepare: (app) => cookChicken(app, 455) },
  'home-undo': { prepare: (app) => cookChicken(app, 1) },
  'home-resting': {
    async prepare(app) {
      await cookChicken(app, 450);
      await app.tapButton('Took it off');
      await app.startFoods(['corn']);
    },
  },
  'home-rating': {
    query: { notifications: 'denied' },
    async prepare(app) {
      await app.startFoods(TWELVE_FOOD_IDS);
      await sendCommand(app, 'takeOffItem', 'corn');
      await app.skipSeconds(10);
    },
  },
  'home-longest-names': {
    async prepare(app) {
      await app.startFoods(
        ['chicken_breast', 'chicken_breast', 'turkey_burger', 'chicken_drumsticks'],
        LONGEST_OPTIONS,
      );
      await app.skipSeconds(455);
    },
  },
  'home-inexact-alarms': { query: { notifications: 'inexact' }, prepare: cookSteak },
  'home-silent-mode-offer': { query: { os: 'ios' }, prepare: cookSteak },
  'home-database-unopenable': { query: { database: 'unopenable' }, prepare: cookSteak },
  'home-write-failed': {
    async prepare(app) {
      await app.page.evaluate(() => (preview.database.faults.shouldFailWrites = true));
      await app.tapButton('Start Steak');
    },
  },
  'home-recovery': {
    async prepare(app) {
      await cookSteak(app);
      await app.causeRenderingError();
    },
  },
  'sheet-placed': buildSheetState((app) => app.addFood('Steak', 'Place')),
  'sheet-cooking': buildSheetState(cookSteak),
  'sheet-paused': buildSheetState(cookSteak, 'Pause'),
  'sheet-flip-due': buildSheetState((app) => cookSteak(app, 285)),
  'sheet-ready': buildSheetState((app) => cookChicken(app, 460)),
  'sheet-overdone': buildSheetState((app) => cookSteak(app, 600)),
  'sheet-remove': buildSheetState(cookSteak, 'Remove'),
  'sheet-edit': buildSheetState(cookSteak, 'Edit label and quantity'),
  'sheet-longest-name': buildSheetState((app) =>
    app.startFoods(['chicken_breast'], LONGEST_OPTIONS),
  ),
};
