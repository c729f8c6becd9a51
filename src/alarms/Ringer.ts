import type { Core } from '../core/Core';
import { MINUTE_MS } from '../core/duration';
import { createStore } from '../core/Store';
import type { Settings } from '../settings/Settings';
import { createAlarmPlayer } from './AlarmPlayer';
import { type DueAlarm, includesAlarm } from './DueAlarm';

export const RING_DURATION_MS = 2 * MINUTE_MS;

interface RingingAlarm extends DueAlarm {
  expiresAtMs: number;
}

/** Tracks the alarms that repeat until the user reacts, and drives their playback. */
export function createRinger(core: Core, settings: Settings) {
  const player = createAlarmPlayer(core, settings);
  const ringingAlarms = createStore<RingingAlarm[]>([]);
  const getNewestContent = () => ringingAlarms.get().at(-1)?.content;

  return {
    ringingAlarms,

    /** Alerts about `alarms` with a single tone. */
    startRinging(alarms: DueAlarm[]): void {
      const repeatingAlarms = alarms.filter(({ content }) => content.isRepeating);
      const leadingAlarm = repeatingAlarms.at(-1) ?? alarms.at(-1);
      if (!leadingAlarm) return;

      for (const { content } of alarms) {
        if (content.isRepeating) core.device.announceText(content.title);
        else core.toast.set({ message: content.title });
      }
      const spokenTexts = alarms.map(({ content }) => content.spokenText);
      player.startPlayback(leadingAlarm.content, spokenTexts, getNewestContent);

      const expiresAtMs = core.clock.getNowMs() + RING_DURATION_MS;
      const addedAlarms = repeatingAlarms.map((alarm) => ({ ...alarm, expiresAtMs }));
      if (addedAlarms.length > 0) ringingAlarms.set([...ringingAlarms.get(), ...addedAlarms]);
    },

    /** Stops every alarm that has expired or is not in `dueAlarms`. */
    retainAlarms(dueAlarms: DueAlarm[]): void {
      const nowMs = core.clock.getNowMs();
      const retainedAlarms = ringingAlarms
        .get()
        .filter((alarm) => nowMs < alarm.expiresAtMs && includesAlarm(dueAlarms, alarm));
      if (retainedAlarms.length === ringingAlarms.get().length) return;
      if (retainedAlarms.length === 0) player.stopPlayback();
      ringingAlarms.set(retainedAlarms);
    },

    suspendPlayback: player.stopPlayback,

    resumePlayback(): void {
      const content = getNewestContent();
      if (content) player.startPlayback(content, [], getNewestContent);
    },
  };
}
