import { TWELVE_FOOD_IDS } from '../support/foodIds';
import { launchPlanApp } from './planFixtures';

const STEPS = ['steak', 'salmon', 'corn'];

let app;
beforeEach(async () => {
  app = await launchPlanApp();
});

const takeOffFirstItem = () => app.services.grill.items.takeOffItem(app.getFirstItem().id);

describe('starting', () => {
  it('starts the timer of the first step only', async () => {
    await app.runPlan([{ foodId: 'steak', quantity: 2, label: 'Sam', restMinutes: 7 }, 'corn']);
    expect(app.services.grill.items.get()).toMatchObject([
      { foodId: 'steak', state: 'cooking', quantity: 2, label: 'Sam', restMs: 420_000 },
    ]);
  });

  it('is refused on a full grill', async () => {
    for (const foodId of TWELVE_FOOD_IDS) await app.startFood(foodId);
    await app.runPlan(STEPS);
    expect(app.getRun()).toBeNull();
    expect(app.getToast().message).toBe('Grill is full');
  });

  it('is refused when a pack has been revoked', async () => {
    app.services.packs.ownedPacks.putRow({ id: 'pack_butcher' });
    const plan = await app.savePlan(['lamb_chop']);
    app.services.packs.ownedPacks.deleteRow('pack_butcher');
    expect(app.services.plans.startRun(plan)).toBe(false);
    expect(app.getToast().message).toBe('Unlock pack');
  });

  it('is allowed after the eat-at time', async () => {
    const plan = await app.savePlan(STEPS, { eatAt: '17:05' });
    await app.advanceClockTo('17:10');
    expect(app.services.plans.startRun(plan)).toBe(true);
  });

  it('applies the time adjustments', async () => {
    const { catalog } = app.services;
    catalog.timeAdjustments.setTimePercent(catalog.getFood('steak'), 150);
    await app.runPlan(STEPS);
    expect(app.getFirstItem().totalTargetMs).toBe(720_000);
  });

  it('runs a step whose custom food has been deleted', async () => {
    const food = {
      id: 'elk',
      name: 'Elk',
      category: 'other',
      safetyClass: 'whole_cut',
      secondsPerSide: 100,
      flipsRequired: 1,
      restMinutes: 0,
      artId: 'steak',
    };
    app.services.catalog.customFoods.putRow({ ...food, isDeleted: false });
    await app.savePlan(['elk']);
    app.services.catalog.customFoods.putRow({ ...food, isDeleted: true });
    await app.restartProcess();
    app.services.plans.startRun(app.listPlans()[0]);
    expect(app.listGrillFoods()).toEqual(['elk']);
  });

  it('replaces another run', async () => {
    await app.runPlan(STEPS);
    const secondPlan = await app.runPlan(['shrimp']);
    expect(app.getRun().planId).toBe(secondPlan.id);
  });

  it('keeps the items of a replaced run', async () => {
    await app.runPlan(STEPS);
    await app.runPlan(['shrimp']);
    expect(app.listGrillFoods()).toEqual(['steak', 'shrimp']);
  });
});

describe('advancing', () => {
  let plan;
  beforeEach(async () => {
    plan = await app.runPlan(STEPS);
  });

  it('never starts the next step automatically', async () => {
    await app.advanceSeconds(3600);
    expect(app.listGrillFoods()).toEqual(['steak']);
  });

  it.each(['takeOffItem', 'removeItem'])('starts the next step on %s', (methodName) => {
    app.services.grill.items[methodName](app.getFirstItem().id);
    expect(app.listGrillFoods()).toEqual(['salmon']);
  });

  it('ignores the removal of an item that is not a step', async () => {
    app.services.grill.items.takeOffItem(await app.startFood('burger'));
    expect(app.listGrillFoods()).toEqual(['steak']);
  });

  it('advances in one database transaction', () => {
    const writeCount = app.database.getWriteCount();
    takeOffFirstItem();
    expect(app.database.getWriteCount()).toBe(writeCount + 1);
  });

  it('finishes after the last step', () => {
    STEPS.forEach(takeOffFirstItem);
    expect(app.getRun().state).toBe('finished');
  });

  it('closes a finished run an hour after the last rest', async () => {
    STEPS.forEach(takeOffFirstItem);
    await app.advanceClockTo('18:05');
    expect(app.services.plans.hasRun.get()).toBe(false);
  });

  it.each([0, 2])('restores step index %i, its timer and its alarms on Undo', async (stepIndex) => {
    const readState = () => [app.getRun(), app.services.grill.items.get(), app.listAlarmTimes()];
    STEPS.slice(0, stepIndex).forEach(takeOffFirstItem);
    await app.advanceSeconds(60);
    const expected = readState();
    takeOffFirstItem();
    await app.flushTasks();
    app.getToast().action.onPress();
    await app.restartProcess();
    expect(readState()).toEqual(expected);
  });

  it('keeps its snapshot when the plan is edited', async () => {
    await app.savePlan(['burger', 'shrimp'], { id: plan.id });
    takeOffFirstItem();
    expect(app.listGrillFoods()).toEqual(['salmon']);
  });

  it('restores the run with a full grate after the process is terminated', async () => {
    for (const foodId of TWELVE_FOOD_IDS.slice(1)) await app.startFood(foodId);
    const expectedRun = app.getRun();
    await app.restartProcess();
    expect([app.getRun(), app.listGrillFoods()]).toEqual([expectedRun, TWELVE_FOOD_IDS]);
  });

  it('continues after a restart', async () => {
    await app.restartProcess();
    takeOffFirstItem();
    expect(app.listGrillFoods()).toEqual(['salmon']);
  });

  it('can continue when the row of the current item is invalid', async () => {
    app.database.executeStatement({ sql: "UPDATE grill_items SET state = 'x'" });
    await app.restartProcess();
    app.services.plans.runner.putOnNextSteps();
    expect(app.listGrillFoods()).toEqual(['salmon']);
  });

  it('postpones the projected dinner time while the current step is paused', async () => {
    app.services.grill.items.pauseItem(app.getFirstItem().id);
    await app.advanceSeconds(120);
    expect(app.getDinnerTime()).toBe('17:32');
  });

  it('starts the next step at the time of a notification action', async () => {
    await app.terminateProcess();
    await app.advanceSeconds(490);
    await app.selectNotificationAction('take_off');
    expect(app.listAlarmTimes(/Flip/)).toEqual(['17:13:10 Flip Salmon']);
    await app.advanceSeconds(100);
    await app.launchProcess();
    expect(app.listAlarmTimes(/Flip/)).toEqual(['17:13:10 Flip Salmon']);
  });

  it('does not notify the successor store when only a timer changes', () => {
    const listener = jest.fn();
    app.services.plans.successor.subscribe(listener);
    app.services.grill.items.extendItem(app.getFirstItem().id);
    expect(listener).not.toHaveBeenCalled();
  });

  describe.each(['endRun', 'deletePlan', 'deleteAllPlans'])('%s', (methodName) => {
    beforeEach(() => {
      app.services.plans[methodName](plan.id);
    });

    it('abandons the run', () => {
      expect(app.getRun()).toBeNull();
    });

    it('keeps the timer running', () => {
      expect(app.getFirstItem().state).toBe('cooking');
    });
  });

  it('keeps the run when deleting all plans fails', () => {
    app.database.faults.shouldFailWrites = true;
    expect(app.services.plans.deleteAllPlans()).toBe(false);
    expect(app.getRun().state).toBe('running');
  });

  it('invalidates Undo when the run is abandoned', () => {
    takeOffFirstItem();
    app.services.plans.endRun();
    expect(app.getToast()).toBeNull();
  });
});

it('continues a run whose pack is revoked', async () => {
  app.services.packs.ownedPacks.putRow({ id: 'pack_butcher' });
  await app.runPlan(['corn', 'lamb_chop']);
  app.services.packs.ownedPacks.deleteRow('pack_butcher');
  takeOffFirstItem();
  expect(app.listGrillFoods()).toEqual(['lamb_chop']);
});

it('gives a step the time adjustment that its cook time was computed with', async () => {
  await app.runPlan(['steak', 'steak']);
  const { catalog } = app.services;
  catalog.timeAdjustments.setTimePercent(catalog.getFood('steak'), 110);
  takeOffFirstItem();
  expect(app.getFirstItem()).toMatchObject({ sideTargetMs: 240_000, timePercent: 100 });
});
