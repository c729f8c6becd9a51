import { createAnimation, FRAME_RATE, type Layer } from './createAnimation';
import type { Point } from './property';
import { createSoftDisc } from './shape';
import { getEnvelope, sampleLoop } from './timeline';

const FRAME_COUNT = 6 * FRAME_RATE;
const RADIUS = 180;
const CENTERS: Point[] = [
  [216, 182],
  [322, 262],
  [210, 330],
];

function createGlowLayer(position: Point, index: number): Layer {
  return {
    name: 'glow',
    shapes: [createSoftDisc(RADIUS, '#FF4A00', '#FF3C00', 0.2)],
    samples: sampleLoop(FRAME_COUNT, 18, index / CENTERS.length),
    getPose(progress) {
      const pulse = getEnvelope(progress, 0.45, 0.45);
      const scale = 0.85 + 0.15 * pulse;
      return { position, scale: [scale, scale], opacity: 0.12 + 0.88 * pulse };
    },
  };
}

export function createCoalGlow() {
  return createAnimation({
    name: 'coal_glow',
    size: 512,
    frameCount: FRAME_COUNT,
    layers: CENTERS.map(createGlowLayer),
  });
}
