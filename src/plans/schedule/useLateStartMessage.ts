import { useTick } from '../../core/useTick';
import { useFormatTime } from './useFormatTime';

/** Returns "Start now; dinner at 19:12" once the start time has passed, and null until then. */
export function useLateStartMessage(eatAtMs: number | null, durationMs: number): string | null {
  const formatTime = useFormatTime();
  return useTick((nowMs) => {
    const dinnerAtMs = nowMs + durationMs;
    const isLate = eatAtMs !== null && dinnerAtMs > eatAtMs;
    return isLate ? `Start now; dinner at ${formatTime(dinnerAtMs)}` : null;
  });
}
