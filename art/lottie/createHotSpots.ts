import { createRandom, type Random } from '../../scripts/createRandom';
import { createAnimation, FRAME_RATE, type Layer } from './createAnimation';
import { createSpark } from './createSpark';
import type { Point } from './property';
import { createSoftDisc } from './shape';
import { getEnvelope, sampleLoop } from './timeline';

const FRAME_COUNT = 8 * FRAME_RATE;
const SPOT_CENTERS: Point[] = [
  [178, 150],
  [322, 356],
  [340, 176],
  [172, 338],
];
const SPARK_COUNT = 8;
const SPARK_DUTY_CYCLE = 0.25;

function createSpotLayer([x, y]: Point, index: number): Layer {
  return {
    name: 'hot spot',
    shapes: [createSoftDisc(78, '#FF5C05', '#FF4000', 0.36)],
    samples: sampleLoop(FRAME_COUNT, 24, index / SPOT_CENTERS.length),
    getPose(progress) {
      const angle = Math.PI * progress + 2 * index;
      const intensity = getEnvelope(progress, 0.4, 0.5);
      const flicker = 0.9 + 0.1 * Math.sin(progress * 12 * Math.PI);
      return {
        position: [x + 40 * Math.cos(angle), y + 34 * Math.sin(angle)],
        scale: [0.7 + 0.4 * intensity, 0.6 + 0.3 * intensity],
        rotation: 50 * index + 60 * progress,
        opacity: intensity * flicker,
      };
    },
  };
}

function createSparkLayer(getRandom: Random, index: number): Layer {
  const [x, y] = [getRandom(130, 382), getRandom(220, 440)];
  const drift = getRandom(-36, 36);
  const riseDistance = getRandom(110, 170);
  return {
    name: 'spark',
    shapes: createSpark(getRandom(1.8, 2.6), getRandom(4, 7)),
    samples: sampleLoop(FRAME_COUNT, 40, (index + getRandom(0, 0.7)) / SPARK_COUNT),
    getPose(progress) {
      const age = Math.min(1, progress / SPARK_DUTY_CYCLE);
      const swayAngle = 6 * age + index;
      return {
        position: [x + drift * age + 9 * Math.sin(swayAngle), y - riseDistance * age],
        rotation: 0.4 * drift + 22 * Math.cos(swayAngle),
        opacity: getEnvelope(age, 0.1, 0.45),
      };
    },
  };
}

export function createHotSpots() {
  const getRandom = createRandom(21);
  const sparks = Array.from({ length: SPARK_COUNT }, (_, index) =>
    createSparkLayer(getRandom, index),
  );
  return createAnimation({
    name: 'hot_spots',
    size: 512,
    frameCount: FRAME_COUNT,
    layers: [...sparks, ...SPOT_CENTERS.map(createSpotLayer)],
  });
}
