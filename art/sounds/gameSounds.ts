import {
  renderBrass,
  renderChime,
  renderMarimba,
  renderNoiseBurst,
  renderServiceBell,
  renderWoodblock,
} from './instruments';
import type { Sound } from './signal';

// No effect uses the alarms' beep timbre or level, so a real alarm stands out during a round.
export const gameSounds: Record<string, Sound> = {
  game_bell: {
    durationSeconds: 1.2,
    peakDbfs: -2,
    clips: [
      { startSeconds: 0, signal: renderNoiseBurst(3000, 0.012), gain: 0.8 },
      { startSeconds: 0, signal: renderWoodblock('A4', 0.05), gain: 0.3 },
      { startSeconds: 0, signal: renderServiceBell('D7', 1.2) },
    ],
  },
  // A ticket printer, then one note.
  game_order: {
    durationSeconds: 0.45,
    peakDbfs: -7,
    clips: [
      ...[0, 0.028, 0.056, 0.084, 0.112].map((startSeconds, index) => ({
        startSeconds,
        signal: renderNoiseBurst(2000 + 200 * index, 0.022),
        gain: 0.8,
      })),
      { startSeconds: 0.15, signal: renderMarimba('C6', 0.3) },
    ],
  },
  game_flip: {
    durationSeconds: 0.32,
    peakDbfs: -6,
    clips: [
      { startSeconds: 0, signal: renderMarimba('D6', 0.12), gain: 0.8 },
      { startSeconds: 0.07, signal: renderMarimba('G6', 0.25) },
    ],
  },
  // A cash register, then a rising arpeggio.
  game_serve: {
    durationSeconds: 0.7,
    peakDbfs: -4,
    clips: [
      { startSeconds: 0, signal: renderNoiseBurst(4000, 0.05), gain: 0.7 },
      { startSeconds: 0.02, signal: renderMarimba('E6', 0.2) },
      { startSeconds: 0.08, signal: renderMarimba('G6', 0.2) },
      { startSeconds: 0.14, signal: renderChime('C7', 0.5), gain: 0.8 },
      { startSeconds: 0.2, signal: renderServiceBell('E7', 0.5), gain: 0.45 },
    ],
  },
  // A steam hiss over a falling semitone.
  game_burnt: {
    durationSeconds: 0.6,
    peakDbfs: -5,
    clips: [
      { startSeconds: 0, signal: renderNoiseBurst(3500, 0.6), gain: 1.8 },
      { startSeconds: 0, signal: renderBrass('G4', 0.16) },
      { startSeconds: 0.18, signal: renderBrass('F#4', 0.38) },
    ],
  },
  game_timeout: {
    durationSeconds: 0.45,
    peakDbfs: -6,
    clips: [
      { startSeconds: 0, signal: renderMarimba('B5', 0.2) },
      { startSeconds: 0.14, signal: renderMarimba('F5', 0.31) },
    ],
  },
  game_tick: {
    durationSeconds: 0.08,
    peakDbfs: -7,
    clips: [{ startSeconds: 0, signal: renderWoodblock('D6', 0.08) }],
  },
  // A descending scale that resolves to the tonic chord.
  game_end: {
    durationSeconds: 1.1,
    peakDbfs: -4,
    clips: [
      { startSeconds: 0, signal: renderMarimba('G6', 0.25) },
      { startSeconds: 0.12, signal: renderMarimba('E6', 0.25) },
      { startSeconds: 0.24, signal: renderMarimba('D6', 0.25) },
      { startSeconds: 0.4, signal: renderMarimba('C6', 0.5), gain: 0.8 },
      ...(['C5', 'E5', 'G5'] as const).map((note) => ({
        startSeconds: 0.4,
        signal: renderChime(note, 0.7),
        gain: 0.35,
      })),
    ],
  },
  // A fanfare: a triplet, then the major chords on the flat sixth, flat seventh and tonic.
  game_best: {
    durationSeconds: 1.6,
    peakDbfs: -3,
    clips: [
      ...[0, 0.11, 0.22].map((startSeconds) => ({
        startSeconds,
        signal: renderBrass('C5', 0.1),
        gain: 1.7,
      })),
      ...(['G#4', 'C5', 'D#5'] as const).map((note) => ({
        startSeconds: 0.33,
        signal: renderBrass(note, 0.21),
      })),
      ...(['A#4', 'D5', 'F5'] as const).map((note) => ({
        startSeconds: 0.55,
        signal: renderBrass(note, 0.21),
      })),
      ...(['C5', 'E5', 'G5'] as const).map((note) => ({
        startSeconds: 0.77,
        signal: renderBrass(note, 0.75),
      })),
      { startSeconds: 0.77, signal: renderChime('C7', 0.83) },
      { startSeconds: 0.88, signal: renderChime('E7', 0.72), gain: 0.8 },
      { startSeconds: 0.99, signal: renderChime('G7', 0.61), gain: 0.6 },
    ],
  },
};
