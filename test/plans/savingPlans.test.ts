import { launchPlanApp, parseTime } from './planFixtures';

let app;
beforeEach(async () => {
  app = await launchPlanApp();
});

const trySavePlan = (steps, fields = {}) =>
  app.services.plans.editor.savePlan(app.buildPlan(steps, fields));
const countStepRows = () =>
  app.database.executeStatement({ sql: 'SELECT id FROM plan_steps' }).length;

describe('validation', () => {
  it.each([
    ['   ', 'Give the plan a name'],
    ['x'.repeat(41), 'Use 40 characters or fewer'],
  ])('rejects the name "%s"', (name, expected) => {
    expect(trySavePlan(['steak'], { name }).errors).toEqual({ name: expected });
  });

  it.each([
    [0, 'Add at least one step'],
    [16, 'A plan holds up to 15 steps'],
  ])('rejects %i steps', (stepCount, expected) => {
    expect(trySavePlan(Array(stepCount).fill('corn')).errors).toEqual({ steps: expected });
  });

  it('accepts 15 steps', () => {
    expect(trySavePlan(Array(15).fill('corn')).type).toBe('saved');
  });

  it('accepts a name of 40 code points', () => {
    expect(trySavePlan(['corn'], { name: '🔥'.repeat(40) }).type).toBe('saved');
  });

  it.each([-1, 31, 1.5, NaN])('rejects restMinutes %s and names the range', (restMinutes) => {
    expect(trySavePlan([{ foodId: 'steak', restMinutes }]).errors).toEqual({
      steps: 'Rest must be 0 to 30 minutes',
    });
  });

  it.each([0, 30])('accepts restMinutes %i', (restMinutes) => {
    expect(trySavePlan([{ foodId: 'steak', restMinutes }]).type).toBe('saved');
  });

  it('rejects an eat-at time that is not in the future', () => {
    expect(trySavePlan(['steak'], { eatAt: '17:00' }).errors.eatAt).toMatch(/has passed/);
  });

  it('rejects a step whose pack is not owned', () => {
    expect(trySavePlan(['lamb_chop']).errors).toEqual({ steps: 'Unlock pack' });
  });

  it('rejects more than 12 items on the grate at once', () => {
    expect(trySavePlan(Array(13).fill('corn'), { mode: 'together' }).errors).toEqual({
      steps: 'The grill holds 12 items at once, and this plan needs 13',
    });
  });

  it('accepts 13 together steps when one comes off before the last goes on', () => {
    expect(trySavePlan([...Array(12).fill('steak'), 'shrimp'], { mode: 'together' }).type).toBe(
      'saved',
    );
  });
});

describe('storage', () => {
  it('restores a plan with its steps in order after a restart', async () => {
    const plan = await app.savePlan(['corn', { foodId: 'steak', quantity: 2, label: "Sam's" }], {
      eatAt: '19:00',
    });
    await app.restartProcess();
    expect(app.listPlans()).toEqual([plan]);
  });

  it('normalizes the name', async () => {
    await app.savePlan(['corn'], { name: '  Cafe\u0301   night ' });
    expect(app.listPlans()[0].name).toBe('Café night');
  });

  it('keeps the previous version when a statement of the save fails', async () => {
    const plan = await app.savePlan(['corn']);
    const result = trySavePlan([{ foodId: 'steak', label: null }], {
      id: plan.id,
      name: 'Renamed',
    });
    expect(result).toEqual({ type: 'write_failed' });
    expect(app.listPlans()).toEqual([plan]);
  });

  describe('with an invalid row', () => {
    let validPlan;
    beforeEach(async () => {
      const invalidPlan = await app.savePlan(['corn']);
      validPlan = await app.savePlan(['steak']);
      app.database.executeStatement({
        sql: "UPDATE plans SET mode = 'x' WHERE id = ?",
        params: [invalidPlan.id],
      });
    });

    it('lists only the valid plans', () => {
      expect(app.listPlans()).toEqual([validPlan]);
    });

    it('does not delete the row when the list loads', () => {
      app.services.plans.loadNextPage();
      expect(app.services.plans.planCount.get()).toBe(2);
      expect(app.database.executeStatement({ sql: 'SELECT id FROM plans' })).toHaveLength(2);
    });
  });

  it('loads the list one page at a time', () => {
    for (let index = 0; index < 70; index++) trySavePlan(['corn']);
    expect([1, 2, 3, 4].map(() => app.listPlans().length)).toEqual([30, 60, 70, 70]);
  });

  it('reads no more rows at launch with 60 plans than with 20', async () => {
    async function countLaunchRows(addedPlanCount) {
      for (let index = 0; index < addedPlanCount; index++)
        trySavePlan(['corn'], { eatAt: '19:00' });
      await app.terminateProcess();
      const executeStatement = jest.fn(app.database.executeStatement);
      app.database.openDatabase = () => ({
        executeStatement,
        executeBatch: app.database.executeBatch,
      });
      await app.launchProcess();
      return executeStatement.mock.results.flatMap(({ value }) => value).length;
    }
    const rowCountWith20Plans = await countLaunchRows(20);
    expect(await countLaunchRows(40)).toBe(rowCountWith20Plans);
  });

  it('deletes the steps with their plan', async () => {
    const plan = await app.savePlan(['corn', 'steak']);
    app.services.plans.deletePlan(plan.id);
    expect(countStepRows()).toBe(0);
  });

  it('duplicates a plan without its eat-at time', async () => {
    const plan = await app.savePlan(['corn'], { eatAt: '19:00' });
    app.services.plans.editor.duplicatePlan(plan);
    expect(app.listPlans()).toMatchObject([
      { name: 'Dinner copy', eatAtWallMs: null, steps: [{ foodId: 'corn' }] },
      plan,
    ]);
  });

  it('truncates the name of a duplicate to the length limit', async () => {
    const plan = await app.savePlan(['corn'], { name: 'x'.repeat(40) });
    app.services.plans.editor.duplicatePlan(plan);
    expect(app.listPlans().map(({ name }) => name)).toEqual([`${'x'.repeat(35)} copy`, plan.name]);
  });

  it('proposes the next occurrence of an eat-at time that has passed', async () => {
    const plan = await app.savePlan(['corn'], { eatAt: '19:00' });
    await app.advanceClockTo('20:00');
    expect(app.services.plans.editor.createDraft(plan.id).eatAtWallMs).toBe(
      parseTime('19:00') + 86_400_000,
    );
  });
});
