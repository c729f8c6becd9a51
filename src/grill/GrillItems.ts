import { v4 as generateUuid } from 'uuid';
import type { AlarmActionType } from '../alarms/Alarm';
import type { Catalog } from '../catalog/Catalog';
import type { CookTime } from '../catalog/cookTime';
import { type FoodSelection, pickSelection } from '../catalog/FoodSelection';
import type { Core } from '../core/Core';
import { createDeadlineTimer } from '../core/DeadlineTimer';
import { SECOND_MS } from '../core/duration';
import { createEmitter } from '../core/Emitter';
import { createTableStore } from '../core/TableStore';
import { findFreeSlotIndex } from './grate/slots';
import { type GrillItem, grillItemSchema } from './GrillItem';
import { advanceItem, applyItemEvent, type ItemEventType } from './timer/itemMachine';
import { createItemTimer, getNextDeadline } from './timer/ItemTimer';
import { isExtraFlip } from './timer/timingRules';
import type { Undo } from './Undo';

interface PlacementOptions {
  shouldStart: boolean;
  /** Defaults to now. */
  atMs?: number;
  /** Defaults to the catalog's adjusted time. */
  cookTime?: CookTime;
  /** Defaults to the food's rest time. */
  restMs?: number;
}

export interface ItemRemoval {
  item: GrillItem;
  atMs: number;
  /** False when the user discarded the timer with Remove. */
  isTakenOff: boolean;
}

export type GrillItems = ReturnType<typeof createGrillItems>;

/** The items on the real grill. Every transition is persisted. */
export function createGrillItems(core: Core, catalog: Catalog, undo: Undo) {
  const { storage, clock } = core;
  const items = createTableStore(storage, 'grill_items', catalog.requireKnownFood(grillItemSchema));
  const removals = createEmitter<ItemRemoval>();
  const timer = createDeadlineTimer(core, advanceItems);

  function scheduleNextDeadline(): void {
    timer.scheduleEarliest(items.get().flatMap((item) => getNextDeadline(item) ?? []));
  }

  function saveItem(item: GrillItem): void {
    items.putRow(advanceItem(item, clock.getNowMs()));
  }

  function advanceItems(): void {
    storage.runTransaction(() => items.get().forEach(saveItem));
    scheduleNextDeadline();
  }

  function sendEvent(itemId: string, type: ItemEventType, atMs = clock.getNowMs()): void {
    const item = items.findRow(itemId);
    if (!item) return;
    undo.invalidateUndo();
    saveItem(applyItemEvent(item, type, atMs));
  }

  function playContactFeedback(): void {
    core.audio.triggerSizzleBurst();
    core.device.playHaptic('impact');
  }

  /** Returns the index of a free slot, or shows "Grill is full" and returns null. */
  function requireFreeSlot(): number | null {
    const slotIndex = findFreeSlotIndex(items.get());
    if (slotIndex === null) core.toast.set({ message: 'Grill is full' });
    return slotIndex;
  }

  /** Returns the new item's id, or null when the grill is full. */
  function placeItem(selection: FoodSelection, options: PlacementOptions): string | null {
    const slotIndex = requireFreeSlot();
    if (slotIndex === null) return null;
    const food = catalog.getFood(selection.foodId);
    const atMs = options.atMs ?? clock.getNowMs();
    const cookTime = options.cookTime ?? catalog.getCookTime(selection);
    const item = {
      id: generateUuid(),
      ...pickSelection(selection),
      ...createItemTimer(cookTime, atMs),
      slotIndex,
      restMs: options.restMs ?? food.restSeconds * SECOND_MS,
      timePercent: cookTime.timePercent,
    };
    undo.invalidateUndo();
    saveItem(options.shouldStart ? applyItemEvent(item, 'START', atMs) : item);
    playContactFeedback();
    return item.id;
  }

  function flipItem(itemId: string): void {
    const item = items.findRow(itemId);
    const nowMs = clock.getNowMs();
    const flippedItem = item && applyItemEvent(item, 'FLIP', nowMs);
    if (!item || !flippedItem || flippedItem === item) return;
    const message = isExtraFlip(item, nowMs)
      ? 'Extra flip. The timer carries on.'
      : `Flipped ${catalog.getName(item)}`;
    undo.runUndoable(message, () => saveItem(flippedItem));
    playContactFeedback();
  }

  function deleteItem(itemId: string, isTakenOff: boolean, atMs = clock.getNowMs()): void {
    const item = items.findRow(itemId);
    if (!item) return;
    undo.invalidateUndo();
    storage.runTransaction(() => {
      items.deleteRow(itemId);
      removals.emit({ item, atMs, isTakenOff });
    });
  }

  function takeOffItem(itemId: string): void {
    const item = items.findRow(itemId);
    if (!item) return;
    undo.runUndoable(`Took off ${catalog.getName(item)}`, () => deleteItem(itemId, true));
    core.device.playHaptic('success');
  }

  /** Swaps with the item in `slotIndex`, if there is one. */
  function moveItem(itemId: string, slotIndex: number): void {
    const item = items.findRow(itemId);
    if (!item || item.slotIndex === slotIndex) return;
    const occupant = items.get().find((otherItem) => otherItem.slotIndex === slotIndex);
    undo.invalidateUndo();
    storage.runTransaction(() => {
      if (occupant) items.putRow({ ...occupant, slotIndex: item.slotIndex });
      items.putRow({ ...item, slotIndex });
    });
  }

  function updatePortion(itemId: string, portion: Pick<FoodSelection, 'label' | 'quantity'>): void {
    const item = items.findRow(itemId);
    if (!item) return;
    undo.invalidateUndo();
    items.putRow({ ...item, ...portion });
  }

  function applyAlarmAction(itemId: string, type: AlarmActionType, actionAtMs: number): void {
    // A reboot with the clock set back can leave actionAtMs in the future.
    const atMs = Math.min(actionAtMs, clock.getNowMs());
    if (type === 'take_off') deleteItem(itemId, true, atMs);
    else sendEvent(itemId, type === 'flip' ? 'FLIP' : 'EXTEND', atMs);
  }

  items.subscribe(scheduleNextDeadline);
  core.appState.subscribe(advanceItems);
  advanceItems();

  return {
    get: items.get,
    subscribe: items.subscribe,
    findItem: items.findRow,
    /** Listeners run inside the removal's transaction, so Undo also reverts their writes. */
    onItemRemoved: removals.subscribe,
    requireFreeSlot,
    placeItem,
    startItem: (itemId: string) => sendEvent(itemId, 'START'),
    pauseItem: (itemId: string) => sendEvent(itemId, 'PAUSE'),
    resumeItem: (itemId: string) => sendEvent(itemId, 'RESUME'),
    extendItem: (itemId: string) => sendEvent(itemId, 'EXTEND'),
    removeItem: (itemId: string) => deleteItem(itemId, false),
    flipItem,
    takeOffItem,
    moveItem,
    updatePortion,
    applyAlarmAction,
  };
}
