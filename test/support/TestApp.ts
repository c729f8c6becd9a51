import { createRandom } from '../../scripts/createRandom';
import { createFakeAlarmSystem } from '../../dev/alarms/FakeAlarmSystem';
import { createFakePackStore } from '../../dev/FakePackStore';
import { createServices } from '../../src/app/createServices';
import { getDefaultSelection } from '../../src/catalog/FoodSelection';
import { createStore } from '../../src/core/Store';
import { NativeLottiePlayer } from '../../src/platform/NativeLottiePlayer';
import { NativeTimePicker } from '../../src/platform/NativeTimePicker';
import { createTestDatabase } from './createTestDatabase';
import { createManualClock } from './ManualClock';

function createAudioMock() {
  return {
    playAlarmSound: jest.fn(),
    vibrateAlarm: jest.fn(),
    speakText: jest.fn(),
    stopAlarmOutput: jest.fn(),
    playSoundEffect: jest.fn(),
    startAmbientSound: jest.fn(),
    stopAmbientSound: jest.fn(),
    triggerSizzleBurst: jest.fn(),
  };
}

function createDeviceMock() {
  return {
    is24HourClock: jest.fn(() => true),
    getPreferredUnits: jest.fn(() => 'C'),
    setKeepAwake: jest.fn(),
    playHaptic: jest.fn(),
    announceText: jest.fn(),
  };
}

/**
 * Launches the real services on SQLite and the production alarm adapter of `os`, at the local time
 * `now`. `platform` overrides parts of the platform. `app.services` changes with each launch.
 */
export async function launchTestApp({
  os = 'android',
  now = '2027-06-05T17:00',
  platform = {},
} = {}) {
  const initialWallMs = new Date(now).getTime();
  const manualClock = createManualClock(initialWallMs);
  const alarmSystem = createFakeAlarmSystem({
    os,
    clock: manualClock.createProcessClock(),
    isAppInForeground: () => !app.clock.isSuspended && app.appState.get() !== 'background',
  });
  const describeNotification = ({ title, fireAtWallMs }) => [
    title,
    (fireAtWallMs - initialWallMs) / 1000,
  ];

  const app = {
    manualClock,
    alarmSystem,
    database: await createTestDatabase(),
    audio: createAudioMock(),
    device: createDeviceMock(),
    packStore: createFakePackStore(),
    logError: jest.fn(),
    presentedNotifications: [],
    clock: null,
    appState: null,
    services: null as ReturnType<typeof createServices>,

    advanceSeconds: (seconds) => manualClock.advanceMs(seconds * 1000),
    /** Lets pending promises and due timeouts run. */
    flushTasks: () => manualClock.advanceMs(0),

    /** Returns the platform of a new process. */
    createPlatform() {
      app.clock = manualClock.createProcessClock();
      app.appState = createStore('active');
      return {
        clock: app.clock,
        appState: app.appState,
        audio: app.audio,
        device: app.device,
        packStore: app.packStore,
        logError: app.logError,
        openDatabase: app.database.openDatabase,
        alarmScheduler: alarmSystem.createScheduler(),
        postureSensor: { subscribe() {} },
        fontScale: createStore(1),
        generateRandom: createRandom(1),
        views: { TimePicker: NativeTimePicker, LottiePlayer: NativeLottiePlayer },
        ...platform,
      };
    },

    async launchProcess() {
      app.services = createServices(app.createPlatform());
      await app.flushTasks();
    },

    async terminateProcess() {
      await app.flushTasks();
      app.clock.isSuspended = true;
      alarmSystem.detachApp();
    },

    async restartProcess() {
      await app.terminateProcess();
      await app.launchProcess();
    },

    /** In the background, JavaScript timeouts stop but native events still arrive. */
    async setAppState(state) {
      await app.flushTasks();
      app.clock.isSuspended = state === 'background';
      app.appState.set(state);
      await app.flushTasks();
    },

    /** Changes the wall clock as a user does, in the system settings. */
    async shiftWallClockInBackground(deltaMs) {
      await app.setAppState('background');
      manualClock.shiftWallClock(deltaMs);
      await app.setAppState('active');
    },

    /** Revokes the permission as a user does, in the system settings. */
    async revokeNotificationPermission() {
      await app.setAppState('background');
      alarmSystem.permissions.allowsNotifications = false;
      await app.setAppState('active');
    },

    buildSelection: (foodId, options = {}) => ({
      ...getDefaultSelection(app.services.catalog.getFood(foodId)),
      ...options,
    }),

    /** Returns the new item's id. */
    async startFood(foodId, options = {}) {
      const itemId = app.services.grill.items.placeItem(app.buildSelection(foodId, options), {
        shouldStart: true,
      });
      await app.flushTasks();
      return itemId;
    },

    getItem: (itemId) => app.services.grill.items.findItem(itemId),
    getToast: () => app.services.core.toast.get(),

    /** `[title, seconds after now]` of each notification that the platform has yet to deliver. */
    listScheduledAlarms: () => alarmSystem.pending.get().map(describeNotification),
    /** `[title, seconds after now]` of each notification that the platform has presented. */
    listPresentedAlarms: () => app.presentedNotifications.map(describeNotification),

    /** Selects a button of the newest notification. */
    async selectNotificationAction(type) {
      alarmSystem.selectAction(alarmSystem.delivered.get().at(-1), type);
      await app.flushTasks();
    },
  };

  alarmSystem.onPresented((notification) => app.presentedNotifications.push(notification));
  await app.launchProcess();
  return app;
}
