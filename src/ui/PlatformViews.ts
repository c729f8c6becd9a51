import type { AnimationObject } from 'lottie-react-native';
import type { ComponentType } from 'react';
import { createRequiredContext } from '../core/createRequiredContext';

export interface TimePickerProps {
  /** The initially selected time of day, as wall-clock epoch milliseconds. */
  initialWallMs: number;
  is24HourClock: boolean;
  onConfirm: (time: { hour: number; minute: number }) => void;
  onCancel: () => void;
}

export interface LottiePlayerProps {
  source: AnimationObject;
  isPlaying: boolean;
  isLooping: boolean;
  speed: number;
  /** Called when an animation that does not loop reaches its end. */
  onFinish: () => void;
}

/** The components that each entry point supplies. */
export interface PlatformViews {
  /** Presents itself over the screen for as long as it is mounted. */
  TimePicker: ComponentType<TimePickerProps>;
  /** Fills its parent. */
  LottiePlayer: ComponentType<LottiePlayerProps>;
}

export const [PlatformViewsContext, usePlatformViews] =
  createRequiredContext<PlatformViews>('PlatformViewsContext');
