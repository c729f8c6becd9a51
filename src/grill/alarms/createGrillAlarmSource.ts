import type { AlarmGroup } from '../../alarms/Alarm';
import { type AlarmSource, buildSingleAlarmGroup } from '../../alarms/AlarmSource';
import type { Catalog } from '../../catalog/Catalog';
import type { CookTime } from '../../catalog/cookTime';
import type { FoodSelection } from '../../catalog/FoodSelection';
import { deriveStore, type ReadableStore } from '../../core/Store';
import type { Settings } from '../../settings/Settings';
import type { Grill } from '../Grill';
import type { GrillItem } from '../GrillItem';
import { applyItemEvent } from '../timer/itemMachine';
import { createItemTimer, isRunning } from '../timer/ItemTimer';
import { isLastSideShort } from '../timer/timingRules';
import { getAlarmContents } from './alarmContents';
import { buildItemAlarmGroup, type TakeOffAlarm } from './buildItemAlarmGroup';
import { projectAlarms } from './projectAlarms';

/** Food that starts cooking when the item `afterItemId` is taken off. */
export interface Successor {
  afterItemId: string;
  selection: FoodSelection;
  cookTime: CookTime;
}

interface Dependencies {
  grill: Grill;
  catalog: Catalog;
  settings: Settings;
  successor: ReadableStore<Successor | null>;
}

/** The alarms of the items that are cooking or resting. */
export function createGrillAlarmSource({
  grill,
  catalog,
  settings,
  successor,
}: Dependencies): AlarmSource {
  const getContents = (selection: FoodSelection, shouldCheckBothSides = false) =>
    getAlarmContents(
      catalog.getFood(selection.foodId),
      selection,
      settings.units.get(),
      shouldCheckBothSides,
    );

  function getTakeOffAlarms(item: GrillItem): TakeOffAlarm[] {
    const restAlarms =
      item.restMs > 0 ? [{ delayMs: item.restMs, content: getContents(item).rested }] : [];
    const nextFood = successor.get();
    if (nextFood?.afterItemId !== item.id) return restAlarms;

    const contents = getContents(nextFood.selection);
    const timerFromZero = applyItemEvent(createItemTimer(nextFood.cookTime, 0), 'START', 0);
    const successorAlarms = projectAlarms('', timerFromZero).map(({ kind, fireAtMs }) => ({
      delayMs: fireAtMs,
      content: contents[kind],
    }));
    return [...restAlarms, ...successorAlarms];
  }

  // Sampling the follow-ups is the costly part, so one item's transition does not repeat it for all.
  let groupCache = new WeakMap<GrillItem, AlarmGroup>();
  const cacheDependencies = [settings.units, catalog.customFoods, successor];
  for (const store of cacheDependencies) store.subscribe(() => (groupCache = new WeakMap()));

  function getItemGroup(item: GrillItem): AlarmGroup {
    const group =
      groupCache.get(item) ??
      buildItemAlarmGroup(item, getContents(item, isLastSideShort(item)), getTakeOffAlarms(item));
    groupCache.set(item, group);
    return group;
  }

  return deriveStore([grill.items, grill.restingItems, ...cacheDependencies], () => [
    ...grill.items.get().filter(isRunning).map(getItemGroup),
    ...grill.restingItems
      .get()
      .filter(({ restMs }) => restMs > 0)
      .map((item) => buildSingleAlarmGroup(item.id, item.restedAtMs, getContents(item).rested)),
  ]);
}
