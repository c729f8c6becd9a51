import { useTick } from '../core/useTick';

/** A string for use inside `Text`. A tick renders only this leaf, not the styled text around it. */
export function TickingString({ format }: { format: (nowMs: number) => string }) {
  return useTick(format);
}
