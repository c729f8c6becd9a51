import type { Catalog } from '../../catalog/Catalog';
import { getReadyCheck, isHighRisk } from '../../catalog/foodSafety';
import { deriveStore } from '../../core/Store';
import type { Settings } from '../../settings/Settings';
import { getTakeOffHint, type GrillItem } from '../GrillItem';
import type { GrillItems } from '../GrillItems';
import { getOverdoneAtMs, getSideEndMs, isLastSide } from '../timer/ItemTimer';
import type { CookEvent, CookEventSource } from './CookEvent';

export function createItemEventSource(
  items: GrillItems,
  catalog: Catalog,
  settings: Settings,
): CookEventSource {
  function getItemEvent(item: GrillItem): CookEvent {
    const { id, state } = item;
    const food = catalog.getFood(item.foodId);
    const commonFields = { id, itemId: id, subject: catalog.getName(item), artId: food.artId };
    const takeOffFields = {
      hint: getTakeOffHint(item, food, settings.units.get()),
      safetyHint: isHighRisk(food)
        ? getReadyCheck(food, item.doneness, settings.units.get())
        : null,
      onConfirm: () => items.takeOffItem(id),
    };

    if (state === 'placed')
      return {
        ...commonFields,
        kind: 'start',
        dueAtMs: null,
        onConfirm: () => items.startItem(id),
      };
    if (state === 'paused')
      return {
        ...commonFields,
        kind: 'resume',
        dueAtMs: null,
        onConfirm: () => items.resumeItem(id),
      };
    if (state === 'overdone')
      return {
        ...commonFields,
        ...takeOffFields,
        kind: 'overdone',
        dueAtMs: getOverdoneAtMs(item),
      };
    if (isLastSide(item))
      return { ...commonFields, ...takeOffFields, kind: 'take_off', dueAtMs: getSideEndMs(item) };
    return {
      ...commonFields,
      kind: 'flip',
      dueAtMs: getSideEndMs(item),
      onConfirm: () => items.flipItem(id),
    };
  }

  return deriveStore([items, settings.units, catalog.customFoods], () =>
    items.get().map(getItemEvent),
  );
}
