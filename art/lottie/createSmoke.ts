import { createAnimation, FRAME_RATE, type Layer } from './createAnimation';
import { createRibbon } from './createRibbon';
import { createSolidFill } from './fill';
import type { Point, Sample } from './property';
import { createShape, createSoftDisc, type Shape } from './shape';
import { getEnvelope, sampleLoop } from './timeline';

const FRAME_COUNT = 7 * FRAME_RATE;
const COLOR = '#E8E2DE';
const RISE = 150;
const ORIGINS: Point[] = [
  [180, 400],
  [330, 290],
  [190, 280],
  [320, 400],
];
const STRAND_COUNT = 7;

function createStrand(samples: Sample[], wispIndex: number, strandIndex: number): Shape {
  const spread = strandIndex / (STRAND_COUNT - 1);
  const ribbon = createRibbon(samples, 4, (fraction, progress) => {
    const height = (fraction - 0.5) * (0.7 + 0.3 * spread);
    const wave = Math.sin(8 * height - 5 * progress + 2 * wispIndex + 0.5 * spread);
    return {
      center: [wave * (17 + 18 * height), -230 * height],
      halfWidth: (2.5 + 20 * spread ** 1.5) * Math.sin(Math.PI * fraction) ** 2 * (0.5 + fraction),
    };
  });
  return createShape(ribbon, createSolidFill(COLOR, 0.05 - 0.03 * spread));
}

function createWispLayers([x, y]: Point, wispIndex: number): Layer[] {
  const phase = wispIndex / ORIGINS.length;
  const pathSamples = sampleLoop(FRAME_COUNT, 8, phase);
  const strands = Array.from({ length: STRAND_COUNT }, (_, strandIndex) =>
    createStrand(pathSamples, wispIndex, strandIndex),
  );
  return [
    {
      name: 'wisp',
      shapes: [...strands, createSoftDisc(100, COLOR, COLOR, 0.16)],
      samples: sampleLoop(FRAME_COUNT, 16, phase),
      getPose: (progress) => ({
        position: [x + 24 * progress ** 2, y - RISE * progress],
        scale: [0.6 + 0.8 * progress, 0.75 + 0.3 * progress],
        opacity: getEnvelope(progress, 0.3, 0.45),
      }),
    },
  ];
}

export function createSmoke() {
  return createAnimation({
    name: 'smoke',
    size: 512,
    frameCount: FRAME_COUNT,
    layers: ORIGINS.flatMap(createWispLayers),
  });
}
