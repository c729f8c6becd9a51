import { createRandom, type Random } from '../scene/createRandom';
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
  { x: -46, y: 52, height: 92 },
  { x: 48, y: 52, height: 100 },
  { x: -58, y: 30, height: 116 },
  { x: 58, y: 28, height: 108 },
  { x: -16, y: 10, height: 104 },
  { x: 22, y: 10, height: 98 },
  { x: -36, y: 14, height: 128 },
  { x: 38, y: 14, height: 132 },
  { x: 2, y: 16, height: 140 },
];

const CORE_STOPS: GradientStop[] = [
  [0, '#FFF6D0', 0],
  [0.25, '#FFF6D0', 0.95],
  [0.65, '#FFDD55', 0.9],
  [1, '#FFB020', 0.3],
];
const BODY_STOPS: GradientStop[] = [
  [0, '#FFB52E', 0],
  [0.2, '#FFB52E', 0.85],
  [0.55, '#FF8418', 0.9],
  [0.8, '#FA5510', 0.8],
  [1, '#E0300A', 0.35],
];

function createTongueLayer(random: Random, { x, y, height }: (typeof TONGUES)[number]): Layer {
  const samples = sampleInterval(random(1, 6), random(34, 44), 9);
  const wavePhase = random(0, 2 * Math.PI);
  const halfWidth = random(17, 22);

  const createFlame = (lengthRatio: number, widthRatio: number, stops: GradientStop[]) => {
    const ribbon = createRibbon(samples, 4, (fraction, progress) => {
      const altitude = fraction * lengthRatio;
      const waveAngle = 7.5 * altitude - 12 * progress + wavePhase;
      const bulge = 0.5 * x * Math.sin(2.2 * altitude);
      // The polynomial peaks at 1 where `fraction` is 1/3, and tapers to a cusp at the tip.
      const profile = 6.75 * fraction * (1 - fraction) ** 2;
      return {
        center: [bulge + 10 * altitude * Math.sin(waveAngle), -height * altitude],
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
      const growth = getEnvelope(progress, 0.3, 0.45);
      return {
        position: [CENTER + x, CENTER + y - 22 * progress ** 4],
        scale: [0.6 + 0.4 * growth, 0.4 + 0.6 * growth],
        opacity: getEnvelope(progress, 0.12, 0.66),
      };
    },
  };
}

function createEmberLayer(random: Random, index: number): Layer {
  const x = -70 + (140 * index) / (EMBER_COUNT - 1);
  const y = random(-46, -10);
  const drift = 0.3 * x + random(-14, 14);
  const rise = random(48, 74);
  return {
    name: 'ember',
    shapes: createSpark(random(2, 3), random(4, 7)),
    samples: sampleInterval(random(12, 26), FRAME_COUNT - random(2, 6), 6),
    getPose: (progress) => ({
      position: [
        CENTER + x + drift * progress + 4 * Math.sin(6 * progress + index),
        CENTER + y - rise * progress,
      ],
      rotation: drift,
      opacity: getEnvelope(progress, 0.15, 0.6),
    }),
  };
}

const FLASH_LAYER: Layer = {
  name: 'flash',
  shapes: [createSoftDisc(CENTER - 2, '#FFB02E', '#FF6410', 1)],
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
  const random = createRandom(4);
  const tongues = TONGUES.map((tongue) => createTongueLayer(random, tongue));
  const embers = Array.from({ length: EMBER_COUNT }, (_, index) => createEmberLayer(random, index));
  return createAnimation({
    name: 'flare_up',
    size: SIZE,
    frameCount: FRAME_COUNT,
    layers: [...embers, ...tongues, FLASH_LAYER],
  });
}
