/** Covers the range of a phone speaker in 73% of the file size of 44.1 kHz. */
export const SAMPLE_RATE_HZ = 32000;

/** Mono samples at `SAMPLE_RATE_HZ`. */
export type Signal = Float64Array;

interface Clip {
  startSeconds: number;
  signal: Signal;
  gain?: number;
}

export interface Sound {
  durationSeconds: number;
  peakDbfs: number;
  clips: Clip[];
}

function getSampleCount(seconds: number): number {
  return Math.round(seconds * SAMPLE_RATE_HZ);
}

export function createSignal(
  durationSeconds: number,
  getSample: (timeSeconds: number) => number,
): Signal {
  return Float64Array.from({ length: getSampleCount(durationSeconds) }, (_, index) =>
    getSample(index / SAMPLE_RATE_HZ),
  );
}

/** Fades both ends of `signal` linearly to 0, so that it starts and stops without a click. */
export function applyFades(signal: Signal, attackSeconds: number, releaseSeconds: number): Signal {
  return signal.map((sample, index) => {
    const attackGain = index / getSampleCount(attackSeconds);
    const releaseGain = (signal.length - 1 - index) / getSampleCount(releaseSeconds);
    return sample * Math.min(1, attackGain, releaseGain);
  });
}

/** Sums `clips` and normalizes the result to `peakDbfs`. */
export function mixSound({ durationSeconds, peakDbfs, clips }: Sound): Signal {
  const mix = new Float64Array(getSampleCount(durationSeconds));
  for (const { startSeconds, signal, gain = 1 } of clips) {
    const offset = getSampleCount(startSeconds);
    if (offset + signal.length > mix.length) {
      throw new RangeError(
        `The clip at startSeconds ${startSeconds} exceeds durationSeconds ${durationSeconds}`,
      );
    }
    signal.forEach((sample, index) => {
      mix[offset + index] = (mix[offset + index] ?? 0) + gain * sample;
    });
  }

  const peak = mix.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  return mix.map((sample) => (sample / peak) * 10 ** (peakDbfs / 20));
}
