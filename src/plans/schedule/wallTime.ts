import { MINUTE_MS } from '../../core/duration';

export interface TimeOfDay {
  hour: number;
  minute: number;
}

export function getTimeOfDay(wallMs: number): TimeOfDay {
  const date = new Date(wallMs);
  return { hour: date.getHours(), minute: date.getMinutes() };
}

/** Uses calendar arithmetic, because a day with a daylight saving change is not 24 hours long. */
export function getNextOccurrenceMs({ hour, minute }: TimeOfDay, nowWallMs: number): number {
  const now = new Date(nowWallMs);
  const getOccurrenceMs = (dayOffset: number) =>
    new Date(now.getFullYear(), now.getMonth(), now.getDate() + dayOffset, hour, minute).getTime();
  return getOccurrenceMs(getOccurrenceMs(0) > nowWallMs ? 0 : 1);
}

export function isAfterToday(wallMs: number, nowWallMs: number): boolean {
  return wallMs >= getNextOccurrenceMs({ hour: 0, minute: 0 }, nowWallMs);
}

/** "18:20" or "6:20 PM". */
export function formatTimeOfDay(wallMs: number, is24HourClock: boolean): string {
  const { hour, minute } = getTimeOfDay(wallMs);
  const padNumber = (value: number) => String(value).padStart(2, '0');
  if (is24HourClock) return `${padNumber(hour)}:${padNumber(minute)}`;
  return `${hour % 12 || 12}:${padNumber(minute)} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** "40 min", "1 h" or "1 h 5 min", rounded up. */
export function formatMinutes(durationMs: number): string {
  const totalMinutes = Math.ceil(durationMs / MINUTE_MS);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
