import type { Device } from './Device';

export interface WakeLock {
  /** The screen stays on while at least one holder holds the lock. */
  setHeld(holderName: string, isHeld: boolean): void;
}

export function createWakeLock(device: Device): WakeLock {
  const holderNames = new Set<string>();
  return {
    setHeld(holderName, isHeld) {
      if (holderNames.has(holderName) === isHeld) return;
      if (isHeld) holderNames.add(holderName);
      else holderNames.delete(holderName);
      device.setKeepAwake(holderNames.size > 0);
    },
  };
}
