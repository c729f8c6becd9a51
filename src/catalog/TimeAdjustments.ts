import * as v from 'valibot';
import { clamp } from '../core/clamp';
import { integerSchema } from '../core/schemas';
import type { Storage } from '../core/Storage';
import { createTableStore } from '../core/TableStore';
import type { Food } from './Food';
import { isHighRisk } from './foodSafety';

export const TIME_PERCENT_STEP = 10;
export const MAX_TIME_PERCENT = 200;

export function getMinTimePercent(food: Food): number {
  return isHighRisk(food) ? 100 : 70;
}

/** "+10%" for 110. */
export function formatAdjustment(timePercent: number): string {
  return `${timePercent < 100 ? '−' : '+'}${Math.abs(timePercent - 100)}%`;
}

const adjustmentSchema = v.object({ id: v.string(), timePercent: integerSchema });

/** Each food's cook time on the user's grill, as a percentage of the catalog time. */
export function createTimeAdjustments(storage: Storage) {
  const adjustments = createTableStore(storage, 'time_adjustments', adjustmentSchema);
  return {
    subscribe: adjustments.subscribe,
    // Clamps on reading, because editing a custom food can raise its minimum.
    getTimePercent(food: Food): number {
      const timePercent = adjustments.findRow(food.id)?.timePercent ?? 100;
      return clamp(timePercent, getMinTimePercent(food), MAX_TIME_PERCENT);
    },
    setTimePercent(food: Food, timePercent: number): void {
      adjustments.putRow({ id: food.id, timePercent });
    },
  };
}
