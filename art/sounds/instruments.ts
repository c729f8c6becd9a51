import { createRandom } from '../../scripts/createRandom';
import { getNoteFrequencyHz, type Note } from './getNoteFrequencyHz';
import { applyFades, createSignal, SAMPLE_RATE_HZ, type Signal } from './signal';

interface SinePartial {
  /** Frequency relative to the fundamental. */
  ratio: number;
  gain: number;
  /** Time constant of the exponential decay. */
  decaySeconds: number;
}

// Few harmonics keep the crest factor low, so the tone is as loud as its peak level allows.
const BEEP_PARTIALS: SinePartial[] = [
  { ratio: 1, gain: 1, decaySeconds: 3 },
  { ratio: 2, gain: 0.2, decaySeconds: 0.6 },
  { ratio: 3, gain: 0.28, decaySeconds: 0.6 },
];

const MARIMBA_PARTIALS: SinePartial[] = [
  { ratio: 1, gain: 1, decaySeconds: 0.11 },
  { ratio: 2, gain: 0.2, decaySeconds: 0.06 },
  { ratio: 4, gain: 0.35, decaySeconds: 0.03 },
  { ratio: 9.9, gain: 0.1, decaySeconds: 0.008 },
];

const CHIME_PARTIALS: SinePartial[] = [
  { ratio: 1, gain: 1, decaySeconds: 0.45 },
  { ratio: 1.003, gain: 0.2, decaySeconds: 0.6 },
  { ratio: 2, gain: 0.25, decaySeconds: 0.25 },
  { ratio: 4.02, gain: 0.07, decaySeconds: 0.08 },
];

// A metal dome's modes are inharmonic, and come in detuned pairs that beat.
const SERVICE_BELL_PARTIALS: SinePartial[] = [
  { ratio: 1, gain: 1, decaySeconds: 0.38 },
  { ratio: 1.0028, gain: 0.4, decaySeconds: 0.42 },
  { ratio: 2.51, gain: 0.55, decaySeconds: 0.18 },
  { ratio: 2.516, gain: 0.3, decaySeconds: 0.2 },
  { ratio: 4.38, gain: 0.3, decaySeconds: 0.07 },
  { ratio: 6.51, gain: 0.15, decaySeconds: 0.03 },
];

const WOODBLOCK_PARTIALS: SinePartial[] = [
  { ratio: 1, gain: 1, decaySeconds: 0.014 },
  { ratio: 1.58, gain: 0.5, decaySeconds: 0.008 },
  { ratio: 2.73, gain: 0.35, decaySeconds: 0.004 },
];

const BRASS_PARTIALS: SinePartial[] = [1, 0.8, 0.62, 0.42, 0.26, 0.15, 0.08, 0.04].flatMap(
  (gain, index) => {
    const ratio = index + 1;
    const decaySeconds = 1.8 / Math.sqrt(ratio);
    // The detuned copy adds a chorus effect.
    return [
      { ratio, gain, decaySeconds },
      { ratio: ratio * 1.004, gain: 0.35 * gain, decaySeconds },
    ];
  },
);

function renderPartials(partials: SinePartial[], note: Note, durationSeconds: number): Signal {
  const frequencyHz = getNoteFrequencyHz(note);
  // Partials above the Nyquist frequency would alias.
  const bandLimitedPartials = partials.filter(
    ({ ratio }) => ratio * frequencyHz < SAMPLE_RATE_HZ / 2,
  );
  return createSignal(durationSeconds, (timeSeconds) => {
    const phase = 2 * Math.PI * frequencyHz * timeSeconds;
    let sum = 0;
    for (const { ratio, gain, decaySeconds } of bandLimitedPartials) {
      sum += gain * Math.exp(-timeSeconds / decaySeconds) * Math.sin(ratio * phase);
    }
    return sum;
  });
}

export function renderBeep(note: Note, durationSeconds: number): Signal {
  return applyFades(
    renderPartials(BEEP_PARTIALS, note, durationSeconds),
    0.004,
    durationSeconds / 5,
  );
}

export function renderBrass(note: Note, durationSeconds: number): Signal {
  return applyFades(
    renderPartials(BRASS_PARTIALS, note, durationSeconds),
    0.02,
    durationSeconds / 3,
  );
}

function createPercussionRenderer(partials: SinePartial[], attackSeconds: number) {
  return (note: Note, durationSeconds: number): Signal =>
    applyFades(
      renderPartials(partials, note, durationSeconds),
      attackSeconds,
      durationSeconds * 0.7,
    );
}

export const renderMarimba = createPercussionRenderer(MARIMBA_PARTIALS, 0.002);
export const renderChime = createPercussionRenderer(CHIME_PARTIALS, 0.006);
export const renderServiceBell = createPercussionRenderer(SERVICE_BELL_PARTIALS, 0.0005);
export const renderWoodblock = createPercussionRenderer(WOODBLOCK_PARTIALS, 0.0005);

/** Decaying band-pass noise. The seed is fixed so that the files are reproducible. */
export function renderNoiseBurst(centerHz: number, durationSeconds: number): Signal {
  const getRandom = createRandom(centerHz);
  const coefficient = 2 * Math.sin((Math.PI * centerHz) / SAMPLE_RATE_HZ);
  let lowPass = 0;
  let bandPass = 0;

  const signal = createSignal(durationSeconds, (timeSeconds) => {
    // A Chamberlin state-variable filter, which is stable for centerHz below 6000.
    lowPass += coefficient * bandPass;
    bandPass += coefficient * (getRandom(-1, 1) - lowPass - 0.7 * bandPass);
    return bandPass * Math.exp((-2.5 * timeSeconds) / durationSeconds);
  });
  return applyFades(signal, durationSeconds / 20, durationSeconds / 2);
}
