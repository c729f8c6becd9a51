export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;

function formatSeconds(totalSeconds: number): string {
  const seconds = Math.max(0, totalSeconds);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** "4:00". Rounds up, so that a countdown shows 0:00 only when it has ended. */
export function formatCountdown(remainingMs: number): string {
  return formatSeconds(Math.ceil(remainingMs / SECOND_MS));
}

/** "+0:45". */
export function formatOvertime(overtimeMs: number): string {
  return `+${formatSeconds(Math.floor(overtimeMs / SECOND_MS))}`;
}
