import 'react-native-get-random-values';
import { Dimensions } from 'react-native';
import { createFakeClock } from '../dev/FakeClock';
import { createFakePackStore } from '../dev/FakePackStore';
import { createFakePostureSensor } from '../dev/FakePostureSensor';
import { createRandom } from '../scripts/createRandom';
import { SECOND_MS } from '../src/core/duration';
import { createStore } from '../src/core/Store';
import { getNextOccurrenceMs } from '../src/plans/schedule/wallTime';
import { createNativePlatform } from '../src/platform/createNativePlatform';
import { startApp } from '../src/platform/navigation/startApp';
import { createAlertRecorder } from './app/createAlertRecorder';
import { registerCommands } from './app/registerCommands';

const GAME_SEED = 1;

const nativePlatform = createNativePlatform();
const recorder = createAlertRecorder(nativePlatform);
const clock = createFakeClock(Date.now(), 0);
const posture = createStore('flat');

function skipToWallMs(wallMs) {
  clock.skipAhead(wallMs - clock.getWallMs());
}

registerCommands({
  skipSeconds: (seconds) => clock.skipAhead(seconds * SECOND_MS),
  skipToTimeOfDay: (time) => skipToWallMs(getNextOccurrenceMs(time, clock.getWallMs())),
  followDeviceClock() {
    skipToWallMs(Date.now());
    clock.setSpeed(1);
  },
  setPosture: posture.set,
  listAudioCalls: () => recorder.audioCalls,
  listIosNotifications: () => recorder.iosNotifications,
});

startApp({
  ...nativePlatform,
  clock,
  packStore: createFakePackStore('unreachable'),
  postureSensor: createFakePostureSensor(posture, createStore(Dimensions.get('window'))),
  generateRandom: createRandom(GAME_SEED),
  device: { ...nativePlatform.device, is24HourClock: () => true, getPreferredUnits: () => 'C' },
  audio: recorder.audio,
  alarmScheduler: recorder.alarmScheduler,
});
