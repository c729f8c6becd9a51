import type { AlarmScheduler } from '../alarms/AlarmScheduler';
import type { CorePlatform } from '../core/Core';
import type { ReadableStore } from '../core/Store';
import type { PackStore } from '../packs/PackStore';
import type { PostureSensor } from '../posture/PostureSensor';
import type { PlatformViews } from '../ui/PlatformViews';

/** Everything that the app needs from the device. Each entry point supplies its own. */
export interface Platform extends CorePlatform {
  alarmScheduler: AlarmScheduler;
  packStore: PackStore;
  postureSensor: PostureSensor;
  fontScale: ReadableStore<number>;
  /** Returns a number from 0 up to, but excluding, 1. */
  generateRandom: () => number;
  views: PlatformViews;
}
