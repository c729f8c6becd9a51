import { renderBeep, renderChime } from './instruments';
import type { Sound } from './signal';

/** Every pattern ends before this, and the remaining silence separates the repetitions. */
const LOOP_SECONDS = 2;

// The loud alarms keep their fundamentals between 1 and 4 kHz, where a phone speaker is efficient
// and hearing is most sensitive.
export const alarmSounds: Record<string, Sound> = {
  // Four short-long pairs, each a rising fifth.
  alarm_flip: {
    durationSeconds: LOOP_SECONDS,
    peakDbfs: -1,
    clips: [0, 0.5, 1, 1.5].flatMap((startSeconds) => [
      { startSeconds, signal: renderBeep('A6', 0.11) },
      { startSeconds: startSeconds + 0.125, signal: renderBeep('E7', 0.22) },
    ]),
  },
  // A bugle call on a major triad that ends on a sustained note.
  alarm_ready: {
    durationSeconds: LOOP_SECONDS,
    peakDbfs: -1,
    clips: [
      { startSeconds: 0, signal: renderBeep('C6', 0.15) },
      { startSeconds: 0.16, signal: renderBeep('E6', 0.15) },
      { startSeconds: 0.32, signal: renderBeep('G6', 0.15) },
      { startSeconds: 0.48, signal: renderBeep('C7', 0.29) },
      { startSeconds: 0.8, signal: renderBeep('G6', 0.15) },
      { startSeconds: 0.96, signal: renderBeep('C7', 0.85) },
    ],
  },
  // Seven rapid triplets, each a falling diminished triad.
  alarm_overdone: {
    durationSeconds: LOOP_SECONDS,
    peakDbfs: -1,
    clips: [0, 0.27, 0.54, 0.81, 1.08, 1.35, 1.62].flatMap((startSeconds) => [
      { startSeconds, signal: renderBeep('G#7', 0.08) },
      { startSeconds: startSeconds + 0.09, signal: renderBeep('F7', 0.08) },
      { startSeconds: startSeconds + 0.18, signal: renderBeep('D7', 0.08) },
    ]),
  },
  alarm_gentle: {
    durationSeconds: LOOP_SECONDS,
    peakDbfs: -3,
    clips: [
      { startSeconds: 0, signal: renderChime('G5', 1.5), gain: 0.8 },
      { startSeconds: 0.25, signal: renderChime('E6', 1.5), gain: 0.8 },
      { startSeconds: 0.5, signal: renderChime('C6', 1.4) },
    ],
  },
};
