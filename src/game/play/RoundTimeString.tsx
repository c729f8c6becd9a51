import { useRoundTick } from '../Game';

/** Like `TickingString`, on the round's clock. */
export function RoundTimeString({ format }: { format: (elapsedMs: number) => string }) {
  return useRoundTick(format);
}
