/** A rectangle in window coordinates, in density-independent pixels. */
export interface HingeBounds {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Raw sensor values. Each field is null when the device does not report it. */
export interface PostureReading {
  /** 0 is closed and 180 is flat. Some devices continue to 360, back to back. */
  angleDegrees: number | null;
  /** The fold that crosses the app's window. */
  fold: {
    state: 'flat' | 'half_opened';
    orientation: 'horizontal' | 'vertical';
    bounds: HingeBounds;
  } | null;
  /**
   * The unit vector that points up, in the axes of the window as currently rotated: x to the
   * right, y to the top, z out of the display. Rounded to 0.1; reported only with a hinge angle.
   */
  gravity: { x: number; y: number; z: number } | null;
  isLandscape: boolean;
  isMultiWindow: boolean;
}

export interface PostureSensor {
  /** Calls `listener` with the current reading and with every change. */
  subscribe(listener: (reading: PostureReading) => void): void;
}
