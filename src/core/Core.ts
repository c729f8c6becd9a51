import type { Clock } from './Clock';
import { createRequiredContext } from './createRequiredContext';
import type { Database } from './Database';
import type { AppState, AudioOutput, Device } from './Device';
import { createStorage, type StorageFailure } from './Storage';
import { createStore, type ReadableStore } from './Store';
import { createTicker } from './Ticker';
import { createTimerClock } from './TimerClock';
import { createWakeLock } from './WakeLock';

export interface CorePlatform {
  clock: Clock;
  openDatabase(): Database;
  appState: ReadableStore<AppState>;
  device: Device;
  audio: AudioOutput;
  /** Writes to the device's log. Nothing leaves the device. */
  logError(message: string, cause: unknown): void;
}

interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
}

const STORAGE_FAILURE_MESSAGES: Record<StorageFailure['type'], string> = {
  open: 'Couldn’t open your saved data',
  read: 'Some saved data couldn’t be read. It has been kept.',
  write: 'Couldn’t save. Your timers are still running.',
};

export type Core = ReturnType<typeof createCore>;

export function createCore(platform: CorePlatform) {
  const { appState, device, audio, logError } = platform;
  const toast = createStore<Toast | null>(null);
  const storage = createStorage(platform.openDatabase, ({ type, cause }) => {
    logError(`Database ${type} failed`, cause);
    toast.set({ message: STORAGE_FAILURE_MESSAGES[type] });
  });
  const clock = createTimerClock(platform.clock, storage);

  // Records any wall clock change, and retries failed writes, before the process can be terminated.
  appState.subscribe(clock.saveAnchor);

  return {
    appState,
    device,
    audio,
    logError,
    storage,
    clock,
    toast,
    ticker: createTicker(clock),
    wakeLock: createWakeLock(device),
  };
}

export const [CoreContext, useCore] = createRequiredContext<Core>('CoreContext');
