import type { ComponentType } from 'react';
import { createRequiredContext } from '../core/createRequiredContext';

export interface TimePickerProps {
  /** The initially selected time of day, as wall-clock epoch milliseconds. */
  initialWallMs: number;
  is24HourClock: boolean;
  onConfirm: (time: { hour: number; minute: number }) => void;
  onCancel: () => void;
}

/** The platform's time picker. It presents itself over the screen for as long as it is mounted. */
export const [PickersContext, usePickers] = createRequiredContext<{
  TimePicker: ComponentType<TimePickerProps>;
}>('PickersContext');
