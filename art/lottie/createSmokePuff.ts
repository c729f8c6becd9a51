import { createRandom, type Random } from '../scene/createRandom';
import { createAnimation, type Layer } from './createAnimation';
import { createSoftDisc } from './shape';
import { easeOut, getEnvelope, sampleInterval } from './timeline';

const SIZE = 256;
const FRAME_COUNT = 54;
const CLOUD_COUNT = 12;

function createCloudLayer(random: Random, index: number): Layer {
  const angle = ((index + random(-0.3, 0.3)) / CLOUD_COUNT) * 2 * Math.PI;
  const travel = random(26, 48);
  const rise = random(8, 26);
  const spin = random(-90, 90);
  return {
    name: 'cloud',
    shapes: [createSoftDisc(random(26, 40), '#F6F0EA', '#D6CEC8', random(0.5, 0.75))],
    samples: sampleInterval(random(1, 5), FRAME_COUNT - random(2, 12), 9),
    getPose(progress) {
      const distance = 38 + travel * easeOut(progress);
      const scale = 0.4 + 0.45 * easeOut(progress) + 0.2 * progress;
      return {
        position: [
          SIZE / 2 + distance * Math.cos(angle),
          SIZE / 2 + 6 + 0.74 * distance * Math.sin(angle) - rise * progress ** 2,
        ],
        scale: [scale, 0.8 * scale],
        rotation: 30 * index + spin * progress,
        opacity: getEnvelope(progress, 0.12, 0.25),
      };
    },
  };
}

export function createSmokePuff() {
  const random = createRandom(8);
  return createAnimation({
    name: 'smoke_puff',
    size: SIZE,
    frameCount: FRAME_COUNT,
    layers: Array.from({ length: CLOUD_COUNT }, (_, index) => createCloudLayer(random, index)),
  });
}
