import type { Core } from '../core/Core';
import { createRequiredContext } from '../core/createRequiredContext';
import { createDeadlineTimer } from '../core/DeadlineTimer';
import { createStore } from '../core/Store';
import { classifyPosture, type Posture } from './classifyPosture';
import type { HingeBounds, PostureReading, PostureSensor } from './PostureSensor';

/** Covers the time that a sensor with 90° steps reports 90 while the phone is being opened. */
const DEBOUNCE_MS = 700;

interface PostureState {
  posture: Posture;
  /** Null unless `posture` is `l_shape`. */
  hingeBounds: HingeBounds | null;
}

/** The debounced posture. The first reading, and new bounds of the same posture, apply at once. */
export function createPostureStore(core: Core, sensor: PostureSensor) {
  const state = createStore<PostureState>({ posture: 'flat', hingeBounds: null });
  /** True once the Distance View has been open during the current tent posture. */
  const isTentHandled = createStore(false);
  const debounceTimer = createDeadlineTimer(core, applyLatestState);
  let latestState = state.get();
  let isFirstReading = true;

  function applyLatestState(): void {
    debounceTimer.scheduleEarliest([]);
    state.set(latestState);
    if (latestState.posture !== 'tent') isTentHandled.set(false);
  }

  function handleReading(reading: PostureReading): void {
    const currentPosture = state.get().posture;
    const pendingPosture = latestState.posture;
    const { posture } = classifyPosture(reading, currentPosture);
    const fold = posture === 'l_shape' ? reading.fold : null;
    latestState = { posture, hingeBounds: fold?.bounds ?? null };

    if (isFirstReading || posture === currentPosture) applyLatestState();
    else if (posture !== pendingPosture)
      debounceTimer.scheduleEarliest([core.clock.getNowMs() + DEBOUNCE_MS]);
    isFirstReading = false;
  }

  sensor.subscribe(handleReading);

  return { get: state.get, subscribe: state.subscribe, isTentHandled };
}

export const [PostureContext, usePostureStore] =
  createRequiredContext<ReturnType<typeof createPostureStore>>('PostureContext');
