import type { Core } from '../core/Core';
import type { Settings } from '../settings/Settings';
import type { AlarmContent } from './Alarm';

const SOUND_DURATION_MS = 2000;
const SPEECH_DURATION_MS = 4000;
const REPEAT_INTERVAL_MS = 3000;
/** The gain at volume 0, so that the lowest setting is still audible. */
const MIN_GAIN = 0.25;

export function getAlarmGain(settings: Settings): number {
  return MIN_GAIN + (1 - MIN_GAIN) * settings.alarmVolume.get();
}

/** Plays alarms while the app is in the foreground: a tone, the spoken texts, then repeats. */
export function createAlarmPlayer({ audio, clock }: Core, settings: Settings) {
  let cancelTimeout: (() => void) | null = null;

  function playTone(alarm: AlarmContent): void {
    audio.playAlarmSound(alarm.soundName, getAlarmGain(settings));
    if (settings.shouldVibrate.get()) audio.vibrateAlarm();
  }

  function scheduleRepeat(delayMs: number, getRingingAlarm: () => AlarmContent | undefined): void {
    cancelTimeout = clock.scheduleTimeout(() => {
      const alarm = getRingingAlarm();
      cancelTimeout = null;
      if (!alarm) return;
      playTone(alarm);
      scheduleRepeat(REPEAT_INTERVAL_MS, getRingingAlarm);
    }, delayMs);
  }

  return {
    /** Plays `alarm`, then repeats the result of `getRingingAlarm` until that is undefined. */
    startPlayback(
      alarm: AlarmContent,
      spokenTexts: string[],
      getRingingAlarm: () => AlarmContent | undefined,
    ): void {
      cancelTimeout?.();
      playTone(alarm);
      if (!settings.shouldSpeakAlerts.get() || spokenTexts.length === 0) {
        return scheduleRepeat(REPEAT_INTERVAL_MS, getRingingAlarm);
      }
      cancelTimeout = clock.scheduleTimeout(() => {
        audio.speakText(spokenTexts.join('. '), getAlarmGain(settings));
        scheduleRepeat(SPEECH_DURATION_MS * spokenTexts.length, getRingingAlarm);
      }, SOUND_DURATION_MS);
    },
    stopPlayback(): void {
      if (cancelTimeout === null) return;
      cancelTimeout();
      cancelTimeout = null;
      audio.stopAlarmOutput();
    },
  };
}
