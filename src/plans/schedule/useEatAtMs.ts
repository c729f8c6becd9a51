import { useCore } from '../../core/Core';
import { useStoreSelector } from '../../core/Store';
import type { Plan } from '../Plan';

/** Returns the plan's eat-at time in timer time, following changes of the wall clock. */
export function useEatAtMs({ eatAtWallMs }: Plan): number | null {
  const { appState, clock } = useCore();
  return useStoreSelector(appState, () =>
    eatAtWallMs === null ? null : clock.toTimerMs(eatAtWallMs),
  );
}
