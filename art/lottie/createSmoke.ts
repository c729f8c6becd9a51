import { createAnimation, FRAME_RATE, type Layer } from './createAnimation';
import { createRibbon } from './createRibbon';
import { createSolidFill } from './fill';
import type { Point, Sample } from './property';
import { createShape, createSoftDisc, type Shape } from './shape';
import { getEnvelope, sampleLoop } from './timeline';

const FRAME_COUNT = 7 * FRAME_RATE;
const COLOR = '#E6E6EA';
const WISP_LENGTH = 270;
const RISE = 120;
const ORIGINS: Point[] = [
  [160, 396],
  [330, 262],
  [206, 272],
  [304, 400],
];
const STRAND_COUNT = 7;

/** Lottie has no portable blur, so translucent strands of increasing width form the soft edge. */
function createStrand(samples: Sample[], wispIndex: number, strandIndex: number): Shape {
  const spread = strandIndex / (STRAND_COUNT - 1);
  const phase = 2.3 * wispIndex + 0.4 * Math.sin(2.4 * strandIndex);
  const frequency = 9 + 0.7 * wispIndex;
  const ribbon = createRibbon(samples, 5, (fraction, progress) => {
    const sway = (9 + 24 * fraction) * Math.sin(frequency * fraction - 4.5 * progress + phase);
    const profile = Math.sin(Math.PI * fraction) ** 2 * (0.4 + 1.2 * fraction);
    return {
      center: [sway, WISP_LENGTH * (0.5 - fraction)],
      halfWidth: (3.5 + 21 * spread ** 1.5) * profile,
    };
  });
  return createShape(ribbon, createSolidFill(COLOR, 0.1 - 0.08 * spread));
}

function createWispLayer([x, y]: Point, wispIndex: number): Layer {
  const phase = wispIndex / ORIGINS.length;
  const pathSamples = sampleLoop(FRAME_COUNT, 8, phase);
  const strands = Array.from({ length: STRAND_COUNT }, (_, strandIndex) =>
    createStrand(pathSamples, wispIndex, strandIndex),
  );
  return {
    name: 'wisp',
    shapes: [...strands, createSoftDisc(115, COLOR, COLOR, 0.08)],
    samples: sampleLoop(FRAME_COUNT, 16, phase),
    getPose: (progress) => ({
      position: [x + 24 * progress ** 2, y - RISE * progress],
      scale: [0.6 + 0.9 * progress, 0.75 + 0.3 * progress],
      opacity: getEnvelope(progress, 0.28, 0.5),
    }),
  };
}

export function createSmoke() {
  return createAnimation({
    name: 'smoke',
    size: 512,
    frameCount: FRAME_COUNT,
    layers: ORIGINS.map(createWispLayer),
  });
}
