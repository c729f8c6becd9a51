import type { ReadableStore } from '../src/core/Store';
import type { PostureReading, PostureSensor } from '../src/posture/PostureSensor';
import type { Size } from '../src/ui/useLayoutSize';

export const FAKE_POSTURES = ['flat', 'l_shape', 'tent'] as const;
export type FakePosture = (typeof FAKE_POSTURES)[number];

function buildReading(posture: FakePosture, { width, height }: Size): PostureReading {
  const flatReading = {
    angleDegrees: null,
    fold: null,
    gravity: null,
    isLandscape: width > height,
    isMultiWindow: false,
  };
  if (posture === 'flat') return flatReading;
  if (posture === 'tent') {
    // The hinge, along the window's long edge, is level.
    const gravity = flatReading.isLandscape ? { x: 0, y: 0.9, z: 0.5 } : { x: -0.9, y: 0, z: 0.5 };
    return { ...flatReading, angleDegrees: 60, gravity };
  }
  const bounds = { x: 0, y: height / 2, width, height: 0 };
  return {
    ...flatReading,
    angleDegrees: 90,
    fold: { state: 'half_opened', orientation: 'horizontal', bounds },
  };
}

/** Reports the sensor values of a foldable in `posture`, with a window of `windowSize`. */
export function createFakePostureSensor(
  posture: ReadableStore<FakePosture>,
  windowSize: ReadableStore<Size>,
): PostureSensor {
  return {
    subscribe(listener) {
      const emitReading = () => listener(buildReading(posture.get(), windowSize.get()));
      posture.subscribe(emitReading);
      windowSize.subscribe(emitReading);
      emitReading();
    },
  };
}
