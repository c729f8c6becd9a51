import fc from 'fast-check';
import { HOUR_MS } from '../../src/core/duration';
import { TWELVE_FOOD_IDS } from '../support/foodIds';

const pickFrom = (values, choice) => values[choice % values.length];

function buildItemOperation(methodName) {
  return ({ services }, choice) => {
    const item = pickFrom(services.grill.items.get(), choice);
    if (item) services.grill.items[methodName](item.id, choice % 12);
  };
}

function respondToNotification({ alarmSystem }, choice) {
  const notification = pickFrom(alarmSystem.delivered.get(), choice);
  if (!notification) return;
  const actionTypes = alarmSystem.findTemplate(notification)?.actions.map(({ type }) => type) ?? [];
  alarmSystem.selectAction(notification, pickFrom([...actionTypes, 'silence'], choice));
}

/** Failed writes are retried on entering the background, which precedes a termination. */
export async function closeApp(app) {
  app.database.faults.shouldFailWrites = false;
  await app.setAppState('background');
  await app.terminateProcess();
}

/** Each operation takes the app and an arbitrary integer. Time moves in whole seconds. */
export const OPERATIONS = {
  addFoods(app, choice) {
    for (let index = 0; index <= choice % 5; index++) {
      app.services.grill.addFood(
        app.buildSelection(pickFrom(TWELVE_FOOD_IDS, choice + index)),
        choice % 7 > 0,
      );
    }
  },
  startItem: buildItemOperation('startItem'),
  flipItem: buildItemOperation('flipItem'),
  extendItem: buildItemOperation('extendItem'),
  pauseItem: buildItemOperation('pauseItem'),
  resumeItem: buildItemOperation('resumeItem'),
  moveItem: buildItemOperation('moveItem'),
  takeOffItem: buildItemOperation('takeOffItem'),
  removeItem: buildItemOperation('removeItem'),
  confirmNextEvent: (app) => app.confirmNextEvent(),
  pressToastAction: (app) => app.getToast()?.action?.onPress(),
  silenceAlarms: (app) => app.services.alarms.silenceAlarms(),
  advanceTime: (app, choice) => app.advanceSeconds(choice % 300),
  async shiftWallClock(app, choice) {
    await app.setAppState('background');
    app.time.shiftWallClock(pickFrom([HOUR_MS, -HOUR_MS], choice));
    await app.setAppState('active');
  },
  toggleWriteFailure({ database: { faults } }) {
    faults.shouldFailWrites = !faults.shouldFailWrites;
  },

  savePlan(app, choice) {
    const steps = [0, 1, 2].map((offset) => pickFrom(TWELVE_FOOD_IDS, choice + offset));
    const plan = app.buildPlan(steps, { mode: pickFrom(['sequential', 'together'], choice) });
    if (app.services.plans.editor.savePlan(plan).type === 'saved') app.expectedPlans.push(plan);
  },
  deletePlan(app, choice) {
    const plan = pickFrom(app.expectedPlans, choice);
    if (plan) app.services.plans.deletePlan(plan.id);
    if (!app.database.faults.shouldFailWrites)
      app.expectedPlans = app.expectedPlans.filter((other) => other !== plan);
  },
  runPlan(app, choice) {
    const plan = pickFrom(app.expectedPlans, choice);
    if (plan) app.services.plans.startRun(plan);
  },

  async lockPhone(app, choice) {
    await app.setAppState('background');
    await app.advanceSeconds(choice % 400);
    respondToNotification(app, choice);
    await app.setAppState('active');
  },
  async restartApp(app, choice) {
    await closeApp(app);
    if (choice % 3 === 0) app.time.rebootDevice();
    await app.advanceSeconds(choice % 400);
    respondToNotification(app, choice);
    await app.launchProcess();
  },
};

export const operationSequences = fc.array(
  fc.tuple(fc.constantFrom(...Object.keys(OPERATIONS)), fc.nat(9999)),
  { minLength: 30, maxLength: 50 },
);
