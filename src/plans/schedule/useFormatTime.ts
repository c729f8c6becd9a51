import { useCore } from '../../core/Core';
import { useStoreSelector } from '../../core/Store';
import { formatTimeOfDay } from './wallTime';

/** Returns a function that formats a timer time as a time of day in the device's hour format. */
export function useFormatTime(): (timerMs: number) => string {
  const { appState, clock, device } = useCore();
  // The format is a system setting, so it can change only while the app is not active.
  const is24HourClock = useStoreSelector(appState, () => device.is24HourClock());
  return (timerMs) => formatTimeOfDay(clock.toWallMs(timerMs), is24HourClock);
}
