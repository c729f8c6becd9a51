import fc from 'fast-check';
import { advanceItem, applyItemEvent } from '../../src/grill/timer/itemMachine';
import { getNextDeadline, isRunning } from '../../src/grill/timer/ItemTimer';
import { launchPlanApp } from '../plans/planFixtures';
import { terminateApp, OPERATIONS, operationSequences } from './operations';

/** Runs seeded operation sequences, and calls `checkInvariant` after every operation. */
function assertInvariant(os, checkInvariant) {
  const property = fc.asyncProperty(operationSequences, async (sequence) => {
    const app = Object.assign(await launchPlanApp({ os }), { expectedPlans: [] });
    for (const [operationName, operand] of sequence) {
      const previousItems = app.services.grill.items.get();
      await OPERATIONS[operationName](app, operand);
      await app.flushTasks();
      await checkInvariant(app, { operationName, previousItems });
    }
  });
  return fc.assert(property, { seed: 2027, numRuns: 12, endOnFailure: true });
}

/** Advances `item` through the machine, flipping at each flip deadline. Returns its deadlines. */
function simulateDeadlines(item) {
  const deadlinesMs = [];
  let timer = { ...item, state: 'cooking' };
  while (getNextDeadline(timer) !== null) {
    const atMs = getNextDeadline(timer);
    deadlinesMs.push(atMs);
    timer = advanceItem(timer, atMs);
    const isFlipExpected =
      timer.state === 'flip_due' &&
      timer.totalElapsedMs + atMs - timer.measuredAtMs < timer.totalTargetMs;
    if (isFlipExpected) timer = { ...applyItemEvent(timer, 'FLIP', atMs), state: 'cooking' };
  }
  return deadlinesMs;
}

/** "groupId wallSeconds" for each future alarm of the cooking and resting items. */
function listExpectedAlarms({ services: { grill, core } }) {
  return [
    ...grill.items
      .get()
      .filter(isRunning)
      .flatMap((item) => simulateDeadlines(item).map((atMs) => [item.id, atMs])),
    ...grill.restingItems.get().map(({ id, restedAtMs }) => [id, restedAtMs]),
  ]
    .filter(([, atMs]) => atMs > core.clock.getNowMs())
    .map(([id, atMs]) => `${id} ${Math.ceil(core.clock.toWallMs(atMs) / 1000)}`)
    .sort();
}

/** Omits the plan run's own alarms, and the notifications that repeat an alarm on iOS. */
function listPlatformAlarms(app) {
  const { groups, clockAnchor } = app.alarmSystem.getSchedule();
  const formatKey = (groupId, wallMs) => `${groupId} ${Math.ceil(wallMs / 1000)}`;
  const firstAlarms = groups.flatMap(({ id, alarms }) =>
    alarms.map(({ fireAtMs }) => [id, fireAtMs - clockAnchor.timerMs + clockAnchor.wallMs]),
  );
  const repeatKeys = new Set(
    firstAlarms.flatMap(([id, wallMs]) =>
      [20, 40, 60, 80, 100].map((seconds) => formatKey(id, wallMs + seconds * 1000)),
    ),
  );
  for (const [id, wallMs] of firstAlarms) repeatKeys.delete(formatKey(id, wallMs));
  return app.alarmSystem.pending
    .get()
    .filter(({ groupId }) => groupId !== app.getRun()?.id)
    .map(({ groupId, fireAtWallMs }) => formatKey(groupId, fireAtWallMs))
    .filter((key) => !repeatKeys.has(key))
    .sort();
}

const sortById = (records) => [...records].sort((a, b) => a.id.localeCompare(b.id));

describe.each(['android', 'ios'])(
  'on %s, after any user action, restart, clock change or failed write',
  (os) => {
    it('the scheduled alarms equal the expected alarms', () =>
      assertInvariant(os, (app) =>
        expect(listPlatformAlarms(app)).toEqual(listExpectedAlarms(app)),
      ));

    it('an item leaves the grate only by Remove, by Undo or to rest', () =>
      assertInvariant(os, (app, { operationName, previousItems }) => {
        const { items, restingItems } = app.services.grill;
        const ids = [...items.get(), ...restingItems.get()].map(({ id }) => id);
        const missingCount = previousItems.filter(({ id }) => !ids.includes(id)).length;
        expect(missingCount).toBeLessThanOrEqual(
          ['removeItem', 'pressToastAction'].includes(operationName) ? 1 : 0,
        );
      }));
  },
);

describe('after any user action, restart, clock change or failed write', () => {
  it('iOS has at most 64 pending requests', () =>
    assertInvariant('ios', (app) =>
      expect(app.listScheduledAlarms().length).toBeLessThanOrEqual(64),
    ));

  it('no item or slot is duplicated', () =>
    assertInvariant('android', ({ services: { grill } }) => {
      const keys = [
        ...grill.items.get().flatMap(({ id, slotIndex }) => [id, slotIndex]),
        ...grill.restingItems.get().map(({ id }) => id),
      ];
      expect(keys).toHaveLength(new Set(keys).size);
    }));

  it('every cooking step of the run has its item', () =>
    assertInvariant('android', (app) => {
      const cookingSteps =
        app.getRun()?.steps.filter(({ itemId, endedAtMs }) => itemId && endedAtMs === null) ?? [];
      expect(cookingSteps.filter(({ itemId }) => !app.getItem(itemId))).toEqual([]);
    }));

  it('the stored plans are those that were saved and not deleted', () =>
    assertInvariant('android', (app) =>
      expect(sortById(app.listPlans())).toEqual(sortById(app.expectedPlans)),
    ));

  it('a restart restores the same state', () =>
    assertInvariant('android', async (app) => {
      const readState = () => [
        app.services.grill.items.get(),
        app.services.grill.restingItems.get(),
        app.getRun(),
      ];
      const expectedState = readState();
      await terminateApp(app);
      await app.launchProcess();
      expect(readState()).toEqual(expectedState);
    }));
});
