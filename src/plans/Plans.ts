import type { AlarmSource } from '../alarms/AlarmSource';
import type { Catalog } from '../catalog/Catalog';
import type { Core } from '../core/Core';
import { createRequiredContext } from '../core/createRequiredContext';
import { createStore, type ReadableStore } from '../core/Store';
import type { Successor } from '../grill/alarms/createGrillAlarmSource';
import type { CookEventSource } from '../grill/events/CookEvent';
import type { Grill } from '../grill/Grill';
import type { Settings } from '../settings/Settings';

export type Plans = ReturnType<typeof createPlans>;

export function createPlans(_dependencies: {
  core: Core;
  settings: Settings;
  catalog: Catalog;
  grill: Grill;
}) {
  return {
    alarmSource: createStore([]) as AlarmSource,
    eventSource: createStore([]) as CookEventSource,
    successor: createStore(null) as ReadableStore<Successor | null>,
    hasRun: createStore(false) as ReadableStore<boolean>,
    planCount: createStore(0) as ReadableStore<number>,
    deleteAllPlans: (): boolean => true,
  };
}

export const [PlansContext, usePlans] = createRequiredContext<Plans>('PlansContext');
