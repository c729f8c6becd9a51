import type { EdgeInsets } from 'react-native-safe-area-context';
import type { Size } from '../../src/ui/useLayoutSize';

export interface Viewport extends Size {
  insets: EdgeInsets;
}

function createViewport(width: number, height: number, insets: Partial<EdgeInsets>): Viewport {
  return { width, height, insets: { top: 0, right: 0, bottom: 0, left: 0, ...insets } };
}

export const DEVICES = {
  phone: createViewport(390, 844, { top: 47, bottom: 34 }),
  small_phone: createViewport(360, 640, { top: 24 }),
  narrow_phone: createViewport(320, 640, { top: 24 }),
  landscape: createViewport(844, 390, { left: 47, right: 24, bottom: 21 }),
  foldable: createViewport(673, 841, { top: 28, bottom: 16 }),
  flip_phone: createViewport(412, 1004, { top: 32, bottom: 16 }),
  tablet: createViewport(1180, 820, { top: 24, bottom: 20 }),
};

export type DeviceName = keyof typeof DEVICES;
export const DEVICE_NAMES = Object.keys(DEVICES) as DeviceName[];

const FRAME_MARGIN = 40;

/** In the frame the app has the device's size. Without it, the app fills the window. */
export function computeViewport(deviceName: DeviceName | null, hasFrame: boolean): Viewport {
  if (!hasFrame)
    return createViewport(innerWidth, innerHeight, deviceName ? DEVICES[deviceName].insets : {});
  const device = DEVICES[deviceName ?? 'phone'];
  return { ...device, height: Math.min(device.height, innerHeight - FRAME_MARGIN) };
}
