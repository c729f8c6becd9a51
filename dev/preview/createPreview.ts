import { createServices } from '../../src/app/createServices';
import type { AppState } from '../../src/core/Device';
import { createEmitter } from '../../src/core/Emitter';
import { createStore, deriveStore } from '../../src/core/Store';
import { createFakeAlarmSystem, OPERATING_SYSTEMS } from '../alarms/FakeAlarmSystem';
import { createFakeClock } from '../FakeClock';
import { createFakePackStore, STORE_BEHAVIORS } from '../FakePackStore';
import { createFakePostureSensor, FAKE_POSTURES } from '../FakePostureSensor';
import { createPreviewAudio } from './createPreviewAudio';
import { computeViewport, DEVICE_NAMES } from './devices';
import { openPreviewDatabase } from './openPreviewDatabase';
import { PreviewTimePicker } from './PreviewTimePicker';
import { createRandom } from '../../art/foods/toolkit/createRandom';
import { createFaultyDatabase } from '../FaultyDatabase';

const MIN_FRAME_WINDOW = { width: 1000, height: 600 };
const query = new URLSearchParams(location.search);

function readOption<Value extends string>(name: string, values: readonly Value[]): Value | null {
  return values.find((value) => value === query.get(name)) ?? null;
}

/** The clock continues across a reload, including the time that was skipped. */
function createPersistentClock() {
  const speed = Number(query.get('speed') ?? 1);
  const stored = JSON.parse(localStorage.getItem('clock') ?? 'null') as {
    wallMs: number;
    dateMs: number;
  } | null;
  const firstWallMs = new Date(query.get('now') ?? Date.now()).getTime();
  const clock = createFakeClock(
    stored ? stored.wallMs + (Date.now() - stored.dateMs) * speed : firstWallMs,
    speed,
  );
  addEventListener('pagehide', () =>
    localStorage.setItem(
      'clock',
      JSON.stringify({ wallMs: clock.getWallMs(), dateMs: Date.now() }),
    ),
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
  const packStore = createFakePackStore(storeBehavior);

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
    TimePicker: PreviewTimePicker,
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
