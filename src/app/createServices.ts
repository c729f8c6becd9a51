import { createAlarms } from '../alarms/Alarms';
import { createCatalog } from '../catalog/Catalog';
import { createCore } from '../core/Core';
import { createGame } from '../game/Game';
import { createGrillAlarmSource } from '../grill/alarms/createGrillAlarmSource';
import { createItemEventSource } from '../grill/events/createItemEventSource';
import { createEventQueue } from '../grill/events/EventQueue';
import { createGrill } from '../grill/Grill';
import { createPacks } from '../packs/Packs';
import { createPlans } from '../plans/Plans';
import { createPostureStore } from '../posture/PostureStore';
import { createSettings } from '../settings/Settings';
import type { Platform } from './Platform';

export type Services = ReturnType<typeof createServices>;

/** Creates the app's services. They live outside React and are shared by all screens. */
export function createServices(platform: Platform) {
  const core = createCore(platform);
  const settings = createSettings(core);
  const packs = createPacks(core, platform.packStore);
  const catalog = createCatalog(core, packs);
  const grill = createGrill(core, settings, catalog);
  const plans = createPlans({ core, settings, catalog, grill });

  const eventQueue = createEventQueue(core, grill.undo, [
    createItemEventSource(grill.items, catalog, settings),
    grill.preheat.eventSource,
    plans.eventSource,
  ]);

  // Created after the features that it serves, because it applies queued actions at once.
  const alarms = createAlarms({
    core,
    settings,
    scheduler: platform.alarmScheduler,
    sources: [
      createGrillAlarmSource({ grill, catalog, settings, successor: plans.successor }),
      grill.preheat.alarmSource,
      plans.alarmSource,
    ],
    applyAction: grill.items.applyAlarmAction,
  });

  return {
    core,
    settings,
    packs,
    catalog,
    grill,
    plans,
    eventQueue,
    alarms,
    posture: createPostureStore(core, platform.postureSensor),
    game: createGame({ core, grill, alarms, generateRandom: platform.generateRandom }),
    fontScale: platform.fontScale,
    views: platform.views,
  };
}
