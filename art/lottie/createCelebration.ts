import { createRandom, type Random } from '../../scripts/createRandom';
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

function createConfettiLayer(getRandom: Random, color: string, index: number): Layer {
  const angle = -140 + (280 * (index + getRandom(0, 1))) / CONFETTI_COUNT_PER_COLOR;
  const burstRadius = getRandom(60, 226);
  const fallDistance = getRandom(70, 100) + 0.5 * (140 - Math.abs(angle));
  const spinDegrees = getRandom(-420, 420);
  const tumbleRate = getRandom(8, 14);
  const geometry =
    index % 4 === 0
      ? createEllipse([13, 13])
      : createRectangle([getRandom(9, 12), getRandom(20, 30)], 2);
  return {
    name: 'confetti',
    shapes: [createShape(geometry, createSolidFill(color))],
    samples: sampleInterval(getRandom(1, 8), FRAME_COUNT - getRandom(2, 12), 12),
    getPose(progress) {
      const [x, y] = getBurstPosition(angle, burstRadius * (1 - Math.exp(-7 * progress)));
      return {
        position: [
          x + 8 * progress * Math.sin(tumbleRate * progress),
          y + fallDistance * progress ** 2,
        ],
        scale: [1, 0.65 + 0.35 * Math.cos(1.6 * tumbleRate * progress)],
        rotation: angle + spinDegrees * progress,
        opacity: getEnvelope(progress, 0.05, 0.8),
      };
    },
  };
}

function createSparkLayer(getRandom: Random, index: number): Layer {
  const angle = (360 * (index + getRandom(0, 0.6))) / SPARK_COUNT;
  const burstRadius = getRandom(150, 205);
  return {
    name: 'spark',
    shapes: createSpark(3.5, 44),
    samples: sampleInterval(getRandom(1, 5), getRandom(38, 56), 7),
    getPose: (progress) => ({
      position: getBurstPosition(angle, 20 + burstRadius * easeOut(progress)),
      scale: [1 - 0.3 * progress, 1.1 - progress],
      rotation: angle,
      opacity: getEnvelope(progress, 0.1, 0.55),
    }),
  };
}

const FLASH_LAYER: Layer = {
  name: 'flash',
  shapes: [createSoftDisc(220, '#FF8A24', '#FF5A14', 0.6)],
  samples: sampleInterval(1, 40, 8),
  getPose: (progress) => ({
    position: ORIGIN,
    scale: [0.3 + 0.7 * easeOut(progress), 0.3 + 0.7 * easeOut(progress)],
    opacity: getEnvelope(progress, 0.12, 0.12),
  }),
};

export function createCelebration() {
  const getRandom = createRandom(17);
  const confetti = COLORS.flatMap((color) =>
    Array.from({ length: CONFETTI_COUNT_PER_COLOR }, (_, index) =>
      createConfettiLayer(getRandom, color, index),
    ),
  );
  const sparks = Array.from({ length: SPARK_COUNT }, (_, index) =>
    createSparkLayer(getRandom, index),
  );
  return createAnimation({
    name: 'celebration',
    size: SIZE,
    frameCount: FRAME_COUNT,
    layers: [...confetti, ...sparks, FLASH_LAYER],
  });
}
