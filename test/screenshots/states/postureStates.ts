import { changePosture } from '../../posture/changePosture';
import { TWELVE_FOOD_IDS } from '../../support/foodIds';
import type { ScreenStates } from '../ScreenState';

function sendToAllItems(app, methodName) {
  return app.page.evaluate((method) => {
    const { core, grill } = preview.services;
    for (const { id } of grill.items.get()) grill.items[method](id);
    core.toast.set(null);
  }, methodName);
}

async function cookDinner(app, seconds = 138) {
  await app.startFoods(['steak'], { label: 'Sam' });
  await app.startFoods(['chicken_breast', 'sausages', 'pork_chop']);
  await app.skipSeconds(seconds);
}

/** Opens the Distance View after `prepareGrill`. */
function buildDistanceState(prepareGrill) {
  return {
    async prepare(app) {
      await prepareGrill(app);
      await app.tapButton('Distance View');
    },
  };
}

export const postureStates: ScreenStates = {
  'home-counting': { hasMotion: true, prepare: cookDinner },
  'distance-empty': buildDistanceState(() => {}),
  'distance-counting': buildDistanceState(cookDinner),
  'distance-preheating': buildDistanceState(async (app) => {
    await app.tapButton(/^Preheat/);
    await app.skipSeconds(180);
  }),
  'distance-hot': buildDistanceState(async (app) => {
    await app.tapButton(/^Preheat/);
    await app.skipSeconds(1805);
  }),
  'distance-placed': buildDistanceState((app) => app.addFood('Steak', 'Place')),
  'distance-paused': buildDistanceState(async (app) => {
    await cookDinner(app);
    await sendToAllItems(app, 'pauseItem');
  }),
  'distance-flip-due': buildDistanceState((app) => cookDinner(app, 246)),
  'distance-ready': buildDistanceState(async (app) => {
    await app.startFoods(['chicken_breast']);
    await app.skipSeconds(450);
    await sendToAllItems(app, 'flipItem');
    await app.skipSeconds(455);
  }),
  'distance-overdone': buildDistanceState(async (app) => {
    await app.startFoods(TWELVE_FOOD_IDS);
    await app.skipSeconds(1000);
  }),
  'distance-longest-name': buildDistanceState((app) =>
    app.startFoods(['chicken_breast', 'chicken_drumsticks'], {
      quantity: 12,
      label: 'Grandmother Margaret',
    }),
  ),
  'distance-tent-undo': {
    async prepare(app) {
      await cookDinner(app, 240);
      await changePosture(app, 'tent');
      await app.tapButton('Flipped');
    },
  },
};
