import { createRandom, type Random } from '../../scripts/createRandom';
import { createAnimation, type Layer } from './createAnimation';
import { createSoftDisc } from './shape';
import { easeOut, getEnvelope, sampleInterval } from './timeline';

const SIZE = 256;
const FRAME_COUNT = 54;
const CLOUD_COUNT = 12;

function createCloudLayer(getRandom: Random, index: number): Layer {
  const angle = ((index + getRandom(-0.3, 0.3)) / CLOUD_COUNT) * 2 * Math.PI;
  const travelDistance = getRandom(28, 42);
  const riseDistance = getRandom(8, 26);
  const spinDegrees = getRandom(-90, 90);
  return {
    name: 'cloud',
    shapes: [createSoftDisc(getRandom(38, 48), '#F6F0EA', '#D6CEC8', getRandom(0.5, 0.75))],
    samples: sampleInterval(getRandom(1, 5), FRAME_COUNT - getRandom(2, 12), 9),
    getPose(progress) {
      const distance = 42 + travelDistance * easeOut(progress);
      const scale = 0.55 + 0.45 * easeOut(progress);
      return {
        position: [
          SIZE / 2 + distance * Math.cos(angle),
          SIZE / 2 + 6 + 0.8 * distance * Math.sin(angle) - riseDistance * progress ** 2,
        ],
        scale: [scale, 0.8 * scale],
        rotation: 30 * index + spinDegrees * progress,
        opacity: getEnvelope(progress, 0.12, 0.35),
      };
    },
  };
}

export function createSmokePuff() {
  const getRandom = createRandom(8);
  return createAnimation({
    name: 'smoke_puff',
    size: SIZE,
    frameCount: FRAME_COUNT,
    layers: Array.from({ length: CLOUD_COUNT }, (_, index) => createCloudLayer(getRandom, index)),
  });
}
