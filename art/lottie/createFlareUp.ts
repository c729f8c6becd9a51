import { createRandom, type Random } from '../../scripts/createRandom';
import { createAnimation, type Layer } from './createAnimation';
import { createRibbon } from './createRibbon';
import { createSpark } from './createSpark';
import { createGradientFill, type GradientStop } from './fill';
import { createShape, createSoftDisc } from './shape';
import { easeOut, getEnvelope, sampleInterval } from './timeline';

const SIZE = 256;
const CENTER = SIZE / 2;
const FRAME_COUNT = 54;
const EMBER_COUNT = 10;

// Front to back. `x` and `y` locate the base relative to the centre, where the food covers it.
const TONGUES = [
  { x: -2, y: 58, height: 112 },
  { x: -26, y: 54, height: 96 },
  { x: 24, y: 56, height: 88 },
  { x: -50, y: 46, height: 84 },
  { x: 48, y: 46, height: 104 },
  { x: -56, y: 28, height: 118 },
  { x: 60, y: 28, height: 96 },
  { x: 18, y: 14, height: 108 },
  { x: -30, y: 16, height: 118 },
  { x: 38, y: 18, height: 134 },
  { x: -6, y: 20, height: 144 },
];

const CORE_STOPS: GradientStop[] = [
  [0, '#FFD54A', 0],
  [0.12, '#FFD54A', 0.1],
  [0.42, '#FFF2B8', 0.85],
  [0.7, '#FFD54A', 0.8],
  [1, '#FFA81E', 0.2],
];
const BODY_STOPS: GradientStop[] = [
  [0, '#FF7A14', 0],
  [0.08, '#FF7A14', 0.1],
  [0.32, '#FFA524', 0.8],
  [0.58, '#FF7A14', 0.88],
  [0.82, '#FA500E', 0.75],
  [1, '#E0300A', 0.3],
];

function createTongueLayer(getRandom: Random, { x, y, height }: (typeof TONGUES)[number]): Layer {
  const samples = sampleInterval(getRandom(1, 6), getRandom(36, 45), 9);
  const wavePhase = getRandom(0, 2 * Math.PI);
  const halfWidth = getRandom(17, 22);

  const createFlame = (lengthRatio: number, widthRatio: number, stops: GradientStop[]) => {
    const ribbon = createRibbon(samples, 4, (fraction, progress) => {
      const altitude = fraction * lengthRatio;
      const waveAngle = 7.5 * altitude - 12 * progress + wavePhase;
      const bulge = 0.5 * x * Math.sin(2.2 * altitude);
      // The polynomial peaks at 1 where `fraction` is 1/3, and tapers to a cusp at the tip.
      const profile = 6.75 * fraction * (1 - fraction) ** 2;
      return {
        center: [bulge + 12 * altitude * Math.sin(waveAngle), -height * altitude],
        halfWidth: halfWidth * widthRatio * profile,
      };
    });
    return createShape(
      ribbon,
      createGradientFill('linear', [0, -Math.round(height * lengthRatio)], stops),
    );
  };

  return {
    name: 'tongue',
    shapes: [createFlame(0.72, 0.55, CORE_STOPS), createFlame(1, 1, BODY_STOPS)],
    samples,
    getPose(progress) {
      const growth = getEnvelope(progress, 0.28, 0.55);
      return {
        position: [CENTER + x, CENTER + y - 22 * progress ** 4],
        scale: [0.45 + 0.55 * growth, 0.4 + 0.6 * growth],
        opacity: getEnvelope(progress, 0.12, 0.76),
      };
    },
  };
}

function createEmberLayer(getRandom: Random, index: number): Layer {
  const x = -70 + (140 * index) / (EMBER_COUNT - 1);
  const y = getRandom(-46, -10);
  const drift = 0.3 * x + getRandom(-14, 14);
  const riseDistance = getRandom(48, 74);
  return {
    name: 'ember',
    shapes: createSpark(getRandom(2, 3), getRandom(4, 7)),
    samples: sampleInterval(getRandom(12, 26), FRAME_COUNT - getRandom(2, 6), 6),
    getPose: (progress) => ({
      position: [
        CENTER + x + drift * progress + 4 * Math.sin(6 * progress + index),
        CENTER + y - riseDistance * progress,
      ],
      rotation: drift,
      opacity: getEnvelope(progress, 0.15, 0.6),
    }),
  };
}

const FLASH_LAYER: Layer = {
  name: 'flash',
  shapes: [createSoftDisc(CENTER - 2, '#FF9A1F', '#FF5A08', 1)],
  samples: sampleInterval(1, 48, 10),
  getPose(progress) {
    const scale = 0.7 + 0.3 * easeOut(progress);
    return {
      position: [CENTER, CENTER],
      scale: [scale, scale],
      opacity: getEnvelope(progress, 0.15, 0.4),
    };
  },
};

export function createFlareUp() {
  const getRandom = createRandom(4);
  const tongues = TONGUES.map((tongue) => createTongueLayer(getRandom, tongue));
  const embers = Array.from({ length: EMBER_COUNT }, (_, index) =>
    createEmberLayer(getRandom, index),
  );
  return createAnimation({
    name: 'flare_up',
    size: SIZE,
    frameCount: FRAME_COUNT,
    layers: [...embers, ...tongues, FLASH_LAYER],
  });
}
