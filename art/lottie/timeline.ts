import { mixValues, smoothStep } from '../common/interpolation';
import type { Sample } from './property';

/** Samples one pass of progress from `startFrame` to `endFrame`. */
export function sampleInterval(startFrame: number, endFrame: number, stepCount: number): Sample[] {
  return Array.from({ length: stepCount + 1 }, (_, step) => ({
    frame: Math.round(mixValues(startFrame, endFrame, step / stepCount)),
    progress: step / stepCount,
  }));
}

/**
 * Samples one cycle that starts and ends at progress `phase` (rounded to a step), so the loop has no
 * seam. Progress returns from 1 to 0 within one frame; a layer must be transparent, or in the same
 * pose, at both values.
 */
export function sampleLoop(frameCount: number, stepCount: number, phase: number): Sample[] {
  const firstStep = Math.round(phase * stepCount);
  return sampleInterval(0, frameCount, stepCount).flatMap(({ frame }, step) => {
    const sample = { frame, progress: ((firstStep + step) % stepCount) / stepCount };
    const isRestart = step > 0 && sample.progress === 0;
    return isRestart ? [{ frame: frame - 1, progress: 1 }, sample] : [sample];
  });
}

/** Rises from 0 to 1 until `attackEnd`, holds, and falls to 0 from `releaseStart` to progress 1. */
export function getEnvelope(progress: number, attackEnd: number, releaseStart: number): number {
  return smoothStep(0, attackEnd, progress) * smoothStep(1, releaseStart, progress);
}

/** Deceleration under drag, from 0 to 1. */
export function easeOut(progress: number): number {
  return 1 - (1 - progress) ** 3;
}
