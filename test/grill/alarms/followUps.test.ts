import fc from 'fast-check';
import { evaluateFollowUps } from '../../../dev/alarms/evaluateFollowUps';
import { BUNDLED_FOODS } from '../../../src/catalog/bundledFoods';
import { getDefaultSelection } from '../../../src/catalog/FoodSelection';
import { getAlarmContents } from '../../../src/grill/alarms/alarmContents';
import { buildItemAlarmGroup } from '../../../src/grill/alarms/buildItemAlarmGroup';
import { projectAlarms } from '../../../src/grill/alarms/projectAlarms';
import { applyItemEvent } from '../../../src/grill/timer/itemMachine';
import { createItemTimer } from '../../../src/grill/timer/ItemTimer';

const MAX_ROUNDING_ERROR_MS = 5;
const EVENT_TYPES = { flip: 'FLIP', extend: 'EXTEND' };
const [food] = BUNDLED_FOODS;
const contents = getAlarmContents(food, getDefaultSelection(food), 'C');

const responses = fc.record({
  type: fc.constantFrom('flip', 'flip', 'extend'),
  ignoredAlarmCount: fc.constantFrom(0, 0, 0, 1, 2, 3),
  /** When the user responds, in thousandths of the time until the next alarm. */
  delayPermille: fc.integer({ min: 0, max: 999 }),
});

it('yields the alarms of the item machine after any sequence of notification actions', () => {
  const sideDurations = fc.integer({ min: 10_000, max: 900_000 });
  const property = fc.property(
    sideDurations,
    fc.integer({ min: 1, max: 3 }),
    fc.array(responses, { minLength: 1 }),
    (sideMs, flipsRequired, sequence) => {
      const timer = createItemTimer(
        { sideMs, flipsRequired, totalMs: sideMs * (flipsRequired + 1) },
        0,
      );
      let item = { id: 'item', ...applyItemEvent(timer, 'START', 0) };
      const group = buildItemAlarmGroup(item, contents, []);
      let nativeAlarms = group.alarms;

      for (const { type, ignoredAlarmCount, delayPermille } of sequence) {
        const [alarm, nextAlarm] = nativeAlarms.slice(
          Math.min(ignoredAlarmCount, nativeAlarms.length - 1),
        );
        const action = group.templates[alarm.templateId].actions.find(
          (candidate) => candidate.type === type,
        );
        if (!action) continue;
        const windowMs = nextAlarm ? nextAlarm.fireAtMs - alarm.fireAtMs : 600_000;
        const atMs = alarm.fireAtMs + Math.floor((windowMs * delayPermille) / 1000);

        item = applyItemEvent(item, EVENT_TYPES[type], atMs);
        nativeAlarms = evaluateFollowUps(action.followUps, atMs);

        const expectedAlarms = projectAlarms('item', item);
        expect(nativeAlarms.map(({ templateId }) => templateId)).toEqual(
          expectedAlarms.map(({ templateId }) => templateId),
        );
        const errorsMs = nativeAlarms.map(({ fireAtMs }, index) =>
          Math.abs(fireAtMs - expectedAlarms[index].fireAtMs),
        );
        expect(Math.max(...errorsMs)).toBeLessThanOrEqual(MAX_ROUNDING_ERROR_MS);
      }
    },
  );
  fc.assert(property, { seed: 2027, numRuns: 300 });
});
