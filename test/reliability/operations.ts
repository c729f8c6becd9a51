import fc from 'fast-check';
import { HOUR_MS } from '../../src/core/duration';
import { TWELVE_FOOD_IDS } from '../support/foodIds';

const selectElement = (values, operand) => values[operand % values.length];

function buildItemOperation(methodName) {
  return ({ services }, operand) => {
    const item = selectElement(services.grill.items.get(), operand);
    if (item) services.grill.items[methodName](item.id, operand % 12);
  };
}

function respondToNotification({ alarmSystem }, operand) {
  const notification = selectElement(alarmSystem.delivered.get(), operand);
  if (!notification) return;
  const actionTypes = alarmSystem.findTemplate(notification)?.actions.map(({ type }) => type) ?? [];
  alarmSystem.selectAction(notification, selectElement([...actionTypes, 'silence'], operand));
}

/** Failed writes are retried on entering the background, which precedes a termination. */
export async function terminateApp(app) {
  app.database.faults.shouldFailWrites = false;
  await app.setAppState('background');
  await app.terminateProcess();
}

/** Each operation takes `app` and a random integer `operand`. Time advances in whole seconds. */
export const OPERATIONS = {
  addFoods(app, operand) {
    for (let index = 0; index <= operand % 5; index++) {
      app.services.grill.addFood(
        app.buildSelection(selectElement(TWELVE_FOOD_IDS, operand + index)),
        operand % 7 > 0,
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
  advanceTime: (app, operand) => app.advanceSeconds(operand % 300),
  shiftWallClock: (app, operand) =>
    app.shiftWallClockInBackground(selectElement([HOUR_MS, -HOUR_MS], operand)),
  toggleWriteFailure({ database: { faults } }) {
    faults.shouldFailWrites = !faults.shouldFailWrites;
  },

  savePlan(app, operand) {
    const steps = [0, 1, 2].map((offset) => selectElement(TWELVE_FOOD_IDS, operand + offset));
    const plan = app.buildPlan(steps, { mode: selectElement(['sequential', 'together'], operand) });
    if (app.services.plans.editor.savePlan(plan).type === 'saved') app.expectedPlans.push(plan);
  },
  deletePlan(app, operand) {
    const plan = selectElement(app.expectedPlans, operand);
    if (plan) app.services.plans.deletePlan(plan.id);
    if (!app.database.faults.shouldFailWrites)
      app.expectedPlans = app.expectedPlans.filter((other) => other !== plan);
  },
  runPlan(app, operand) {
    const plan = selectElement(app.expectedPlans, operand);
    if (plan) app.services.plans.startRun(plan);
  },

  async suspendAndResumeApp(app, operand) {
    await app.setAppState('background');
    await app.advanceSeconds(operand % 400);
    respondToNotification(app, operand);
    await app.setAppState('active');
  },
  async restartApp(app, operand) {
    await terminateApp(app);
    if (operand % 3 === 0) app.manualClock.rebootDevice();
    await app.advanceSeconds(operand % 400);
    respondToNotification(app, operand);
    await app.launchProcess();
  },
};

export const operationSequences = fc.array(
  fc.tuple(fc.constantFrom(...Object.keys(OPERATIONS)), fc.nat(9999)),
  { minLength: 30, maxLength: 50 },
);
