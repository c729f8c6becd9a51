import * as v from 'valibot';
import type { Catalog } from '../catalog/Catalog';
import { isHighRisk } from '../catalog/foodSafety';
import { foodSelectionSchema, pickSelection } from '../catalog/FoodSelection';
import { TIME_PERCENT_STEP } from '../catalog/TimeAdjustments';
import type { Core } from '../core/Core';
import { createDeadlineTimer } from '../core/DeadlineTimer';
import { formatCountdown, MINUTE_MS } from '../core/duration';
import { integerSchema, nonNegativeIntegerSchema, positiveIntegerSchema } from '../core/schemas';
import { createTableStore } from '../core/TableStore';
import type { GrillItems } from './GrillItems';

/** How long a served item stays in the strip to be rated. */
const RATING_WINDOW_MS = 30 * MINUTE_MS;

const RATING_STEPS = { underdone: 1, just_right: 0, overdone: -1 };
export type Rating = keyof typeof RATING_STEPS;

const restingItemSchema = v.object({
  ...foodSelectionSchema.entries,
  /** The id that the item had on the grill. */
  id: v.string(),
  restMs: nonNegativeIntegerSchema,
  timePercent: positiveIntegerSchema,
  restedAtMs: integerSchema,
});

export type RestingItem = v.InferOutput<typeof restingItemSchema>;

/** Food that came off the grill: it rests, and can then be rated. */
export function createRestingItems(core: Core, catalog: Catalog, grillItems: GrillItems) {
  const items = createTableStore(
    core.storage,
    'resting_items',
    catalog.requireKnownFood(restingItemSchema),
  );
  const getExpiryMs = (item: RestingItem) => item.restedAtMs + RATING_WINDOW_MS;
  const timer = createDeadlineTimer(core, deleteExpiredItems);

  function scheduleExpiry(): void {
    timer.scheduleEarliest(items.get().map(getExpiryMs));
  }

  function deleteExpiredItems(): void {
    for (const item of items.get())
      if (getExpiryMs(item) <= core.clock.getNowMs()) items.deleteRow(item.id);
    scheduleExpiry();
  }

  /** Adjusts from the time that the item was cooked with, so rating three steaks counts once. */
  function rateItem(itemId: string, rating: Rating): void {
    const item = items.findRow(itemId);
    if (!item) return;
    const food = catalog.getFood(item.foodId);
    const requestedPercent = item.timePercent + RATING_STEPS[rating] * TIME_PERCENT_STEP;
    core.storage.runTransaction(() => {
      catalog.timeAdjustments.setTimePercent(food, requestedPercent);
      items.deleteRow(itemId);
      const sideTime = `${formatCountdown(catalog.getCookTime(item).sideMs)} per side`;
      const isClampedForSafety = isHighRisk(food) && requestedPercent < 100;
      core.toast.set({
        message: isClampedForSafety
          ? `${food.name}: keeping ${sideTime}, for safety`
          : `${food.name}: ${sideTime} next time`,
      });
    });
  }

  grillItems.onItemRemoved(({ item, atMs, isTakenOff }) => {
    if (!isTakenOff) return;
    const { id, restMs, timePercent } = item;
    items.putRow({ id, ...pickSelection(item), restMs, timePercent, restedAtMs: atMs + restMs });
  });
  items.subscribe(scheduleExpiry);
  deleteExpiredItems();

  return { get: items.get, subscribe: items.subscribe, rateItem, dismissItem: items.deleteRow };
}
