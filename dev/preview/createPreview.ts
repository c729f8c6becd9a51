import { createRandom } from '../../scripts/createRandom';
import { createServices } from '../../src/app/createServices';
import type { AppState } from '../../src/core/Device';
import { createEmitter } from '../../src/core/Emitter';
import { createStore, deriveStore } from '../../src/core/Store';
import { createFakeAlarmSystem, OPERATING_SYSTEMS } from '../alarms/FakeAlarmSystem';
import { createFakeClock } from '../FakeClock';
import { createFakePackStore, STORE_BEHAVIORS } from '../FakePackStore';
import { createFakePostureSensor, FAKE_POSTURES } from '../FakePostureSensor';
import { createFaultyDatabase } from '../FaultyDatabase';
import { createPreviewAudio } from './createPreviewAudio';
import { computeViewport, DEVICE_NAMES } from './devices';
import { openPreviewDatabase } from './openPreviewDatabase';
import { PreviewLottiePlayer } from './PreviewLottiePlayer';
import { PreviewTimePicker } from './PreviewTimePicker';

const MIN_FRAME_WINDOW = { width: 1000, height: 600 };
const query = new URLSearchParams(location.search);

function readOption<Value extends string>(name: string, values: readonly Value[]): Value | null {
  return values.find((value) => value === query.get(name)) ?? null;
}

function createLocalStore<Value>(key: string, defaultValue: Value) {
  const storedJson = localStorage.getItem(key);
  const store = createStore(storedJson === null ? defaultValue : (JSON.parse(storedJson) as Value));
  store.subscribe(() => localStorage.setItem(key, JSON.stringify(store.get())));
  return store;
}

/** The clock continues across a reload, including the time that was skipped. */
function createPersistentClock() {
  const speed = Number(query.get('speed') ?? 1);
  const dateMs = Date.now();
  const reading = createLocalStore('clock', {
    wallMs: new Date(query.get('now') ?? dateMs).getTime(),
    dateMs,
  });
  const clock = createFakeClock(
    reading.get().wallMs + (dateMs - reading.get().dateMs) * speed,
    speed,
  );
  addEventListener('pagehide', () =>
    reading.set({ wallMs: clock.getWallMs(), dateMs: Date.now() }),
  );
  return clock;
}

export type Preview = Awaited<ReturnType<typeof createPreview>>;

/** Creates the app's services on fakes that the query parameters configure. */
export async function createPreview() {
  const database = createFaultyDatabase(await openPreviewDatabase());
  database.faults.shouldFailOpen = query.get('database') === 'unopenable';
  const clock = createPersistentClock();
  const audio = createPreviewAudio();
  const appState = createStore<AppState>('active');
  const posture = createStore(readOption('posture', FAKE_POSTURES) ?? 'flat');
  const storeBehavior = readOption('store', STORE_BEHAVIORS) ?? 'available';
  const packStore = createFakePackStore(
    storeBehavior,
    createLocalStore('purchases', ['pack_seafood']),
  );

  const resizes = createEmitter();
  addEventListener('resize', () => resizes.emit());
  const deviceName = createStore(readOption('device', DEVICE_NAMES));
  const hasFrame = deriveStore(
    [resizes],
    () =>
      query.get('frame') !== 'none' &&
      innerWidth >= MIN_FRAME_WINDOW.width &&
      innerHeight >= MIN_FRAME_WINDOW.height,
  );
  const viewport = deriveStore([hasFrame, deviceName], () =>
    computeViewport(deviceName.get(), hasFrame.get()),
  );

  const os = readOption('os', OPERATING_SYSTEMS) ?? 'android';
  const alarmSystem = createFakeAlarmSystem({
    os,
    clock,
    isAppInForeground: () => appState.get() !== 'background',
  });
  alarmSystem.permissions.allowsNotifications = query.get('notifications') !== 'denied';
  if (query.get('notifications') === 'inexact') alarmSystem.permissions.alarmClockAccess = 'denied';
  alarmSystem.onPresented(({ soundName }) => soundName && audio.playAlarmSound(soundName, 1));
  // The preview has no permission prompt; the query parameter or the panel is the answer.
  alarmSystem.permissions.hasAnsweredPrompt = true;

  // The user leaves the app to change a system setting.
  function setNotificationsAllowed(isAllowed: boolean): void {
    appState.set('background');
    alarmSystem.permissions.allowsNotifications = isAllowed;
    appState.set('active');
  }

  const services = createServices({
    clock,
    audio,
    appState,
    packStore,
    openDatabase: database.openDatabase,
    alarmScheduler: alarmSystem.createScheduler(),
    postureSensor: createFakePostureSensor(posture, viewport),
    fontScale: createStore(Number(query.get('fontScale') ?? 1)),
    generateRandom: query.has('seed') ? createRandom(Number(query.get('seed'))) : Math.random,
    views: { TimePicker: PreviewTimePicker, LottiePlayer: PreviewLottiePlayer },
    logError: console.warn,
    device: {
      is24HourClock: () => query.get('hours') !== '12',
      getPreferredUnits: () => 'C',
      setKeepAwake() {},
      playHaptic() {},
      announceText() {},
    },
  });

  return {
    services,
    setNotificationsAllowed,
    clock,
    appState,
    posture,
    packStore,
    storeBehavior,
    alarmSystem,
    database,
    deviceName,
    hasFrame,
    viewport,
  };
}
