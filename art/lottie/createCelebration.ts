import { createRandom, type Random } from '../scene/createRandom';
import { createAnimation, FRAME_RATE, type Layer } from './createAnimation';
import { createSpark } from './createSpark';
import { createSolidFill } from './fill';
import type { Point } from './property';
import { createEllipse, createRectangle, createShape, createSoftDisc } from './shape';
import { easeOut, getEnvelope, sampleInterval } from './timeline';

const SIZE = 512;
const FRAME_COUNT = 2 * FRAME_RATE;
const ORIGIN: Point = [256, 236];
const COLORS = ['#FF7A2F', '#FFC933', '#5BD98A'];
const CONFETTI_COUNT_PER_COLOR = 13;
const SPARK_COUNT = 14;

/** `angle` is in clockwise degrees from straight up. */
function getBurstPosition(angle: number, distance: number): Point {
  const radians = (angle * Math.PI) / 180;
  return [ORIGIN[0] + distance * Math.sin(radians), ORIGIN[1] - distance * Math.cos(radians)];
}

function createConfettiLayer(random: Random, color: string, index: number): Layer {
  const angle = -140 + (280 * (index + random(0, 1))) / CONFETTI_COUNT_PER_COLOR;
  const range = random(90, 228);
  const fall = random(70, 100) + 0.5 * (140 - Math.abs(angle));
  const spin = random(-420, 420);
  const tumbleRate = random(8, 14);
  const geometry =
    index % 4 === 0 ? createEllipse([11, 11]) : createRectangle([random(8, 11), random(15, 22)], 2);
  return {
    name: 'confetti',
    shapes: [createShape(geometry, createSolidFill(color))],
    samples: sampleInterval(random(1, 8), FRAME_COUNT - random(2, 18), 12),
    getPose(progress) {
      const [x, y] = getBurstPosition(angle, range * (1 - Math.exp(-7 * progress)));
      return {
        position: [x + 8 * progress * Math.sin(tumbleRate * progress), y + fall * progress ** 2],
        scale: [1, 0.65 + 0.35 * Math.cos(1.6 * tumbleRate * progress)],
        rotation: angle + spin * progress,
        opacity: getEnvelope(progress, 0.05, 0.75),
      };
    },
  };
}

function createSparkLayer(random: Random, index: number): Layer {
  const angle = (360 * (index + random(0, 0.6))) / SPARK_COUNT;
  const range = random(150, 205);
  return {
    name: 'spark',
    shapes: createSpark(3.5, 44),
    samples: sampleInterval(random(1, 5), random(38, 56), 7),
    getPose: (progress) => ({
      position: getBurstPosition(angle, 20 + range * easeOut(progress)),
      scale: [1 - 0.3 * progress, 1.1 - progress],
      rotation: angle,
      opacity: getEnvelope(progress, 0.1, 0.55),
    }),
  };
}

const FLASH_LAYER: Layer = {
  name: 'flash',
  shapes: [createSoftDisc(220, '#FFC933', '#FF7A2F', 0.6)],
  samples: sampleInterval(1, 40, 8),
  getPose: (progress) => ({
    position: ORIGIN,
    scale: [0.3 + 0.7 * easeOut(progress), 0.3 + 0.7 * easeOut(progress)],
    opacity: getEnvelope(progress, 0.12, 0.12),
  }),
};

export function createCelebration() {
  const random = createRandom(17);
  const confetti = COLORS.flatMap((color) =>
    Array.from({ length: CONFETTI_COUNT_PER_COLOR }, (_, index) =>
      createConfettiLayer(random, color, index),
    ),
  );
  const sparks = Array.from({ length: SPARK_COUNT }, (_, index) => createSparkLayer(random, index));
  return createAnimation({
    name: 'celebration',
    size: SIZE,
    frameCount: FRAME_COUNT,
    layers: [...confetti, ...sparks, FLASH_LAYER],
  });
}
