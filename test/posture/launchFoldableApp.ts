import { launchTestApp } from '../support/TestApp';
import { FLAT_READING } from './readings';

/** Launches a test app whose posture sensor the test controls. */
export async function launchFoldableApp(initialReading = FLAT_READING) {
  let emitReading;
  const postureSensor = {
    subscribe(listener) {
      emitReading = listener;
      listener(initialReading);
    },
  };
  const app = await launchTestApp({ platform: { postureSensor } });
  return Object.assign(app, {
    /** Emits `reading`, then advances the clock by `durationMs`. */
    async holdReading(reading, durationMs = 1000) {
      emitReading(reading);
      await app.manualClock.advanceMs(durationMs);
    },
  });
}
