import { useSyncExternalStore } from 'react';
import { useCatalog } from '../Catalog';
import type { Food } from '../Food';

export function useTimePercent(food: Food): number {
  const { timeAdjustments } = useCatalog();
  return useSyncExternalStore(timeAdjustments.subscribe, () =>
    timeAdjustments.getTimePercent(food),
  );
}
