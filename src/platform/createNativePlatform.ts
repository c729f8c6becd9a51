import PushNotificationIOS from '@react-native-community/push-notification-ios';
import {
  AccessibilityInfo,
  AppState,
  Dimensions,
  PermissionsAndroid,
  Platform as OperatingSystem,
} from 'react-native';
import { NitroSQLite } from 'react-native-nitro-sqlite';
import type { Platform } from '../app/Platform';
import { scheduleTimeout } from '../core/Clock';
import { createStore } from '../core/Store';
import { createAndroidAlarmScheduler } from './alarms/createAndroidAlarmScheduler';
import { createIosAlarmScheduler } from './alarms/createIosAlarmScheduler';
import { createNativePackStore } from './billing/createNativePackStore';
import { NativeLottiePlayer } from './NativeLottiePlayer';
import { NativeTimePicker } from './NativeTimePicker';
import { openNitroDatabase } from './openNitroDatabase';
import GrillDevice from './spec/NativeGrillDevice';

function createAppStateStore() {
  // `unknown` and `extension` count as background, where the operating system presents the alarms.
  const normalizeState = (state: string) =>
    state === 'active' || state === 'inactive' ? state : 'background';
  const store = createStore<ReturnType<typeof normalizeState>>(
    normalizeState(AppState.currentState),
  );
  AppState.addEventListener('change', (state) => store.set(normalizeState(state)));
  return store;
}

function createFontScaleStore() {
  const store = createStore(Dimensions.get('window').fontScale);
  Dimensions.addEventListener('change', ({ window }) => store.set(window.fontScale));
  return store;
}

export function createNativePlatform(): Platform {
  const clock = {
    getWallMs: () => Date.now(),
    getMonotonicMs: () => GrillDevice.getMonotonicMs(),
    getBootCount: () => GrillDevice.getBootCount(),
    scheduleTimeout,
  };
  return {
    clock,
    openDatabase: () => openNitroDatabase(NitroSQLite),
    appState: createAppStateStore(),
    fontScale: createFontScaleStore(),
    audio: GrillDevice,
    device: {
      is24HourClock: () => GrillDevice.is24HourClock(),
      getPreferredUnits: () => (GrillDevice.getTemperatureUnit() === 'fahrenheit' ? 'F' : 'C'),
      setKeepAwake: (isEnabled) => GrillDevice.setKeepAwake(isEnabled),
      playHaptic: (kind) => GrillDevice.playHaptic(kind),
      announceText: (text) => AccessibilityInfo.announceForAccessibility(text),
    },
    alarmScheduler:
      OperatingSystem.OS === 'ios'
        ? createIosAlarmScheduler(GrillDevice, PushNotificationIOS)
        : createAndroidAlarmScheduler(GrillDevice, PermissionsAndroid),
    packStore: createNativePackStore(GrillDevice, clock),
    postureSensor: {
      subscribe(listener) {
        GrillDevice.onPostureReading((json) =>
          listener(JSON.parse(json) as Parameters<typeof listener>[0]),
        );
        GrillDevice.startPostureUpdates();
      },
    },
    views: { TimePicker: NativeTimePicker, LottiePlayer: NativeLottiePlayer },
    generateRandom: Math.random,
    logError: console.error,
  };
}
