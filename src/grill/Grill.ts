import type { Catalog } from '../catalog/Catalog';
import type { FoodSelection } from '../catalog/FoodSelection';
import type { Core } from '../core/Core';
import { createRequiredContext } from '../core/createRequiredContext';
import { deriveStore } from '../core/Store';
import type { Settings } from '../settings/Settings';
import { createAmbientSound } from './AmbientSound';
import { createGrillItems } from './GrillItems';
import { createPreheat } from './Preheat';
import { createRestingItems } from './RestingItems';
import { isRunning } from './timer/ItemTimer';
import { createUndo } from './Undo';

export type Grill = ReturnType<typeof createGrill>;

export function createGrill(core: Core, settings: Settings, catalog: Catalog) {
  const undo = createUndo(core);
  const items = createGrillItems(core, catalog, undo);
  const restingItems = createRestingItems(core, catalog, items);
  const preheat = createPreheat(core, settings, items);
  const ambientSound = createAmbientSound(core, settings);
  const isCooking = deriveStore(
    [items, preheat.isActive],
    () => items.get().some(isRunning) || preheat.isActive.get(),
  );

  function updateDevice(): void {
    ambientSound.setItemCount('grill', items.get().filter(isRunning).length);
    core.wakeLock.setHeld('grill', isCooking.get() && settings.shouldKeepAwake.get());
  }

  isCooking.subscribe(updateDevice);
  settings.shouldKeepAwake.subscribe(updateDevice);
  updateDevice();

  return {
    items,
    restingItems,
    preheat,
    undo,
    ambientSound,
    /** Places food that the user picked, and makes it a recent food. False when the grill is full. */
    addFood(selection: FoodSelection, shouldStart: boolean): boolean {
      const isPlaced = items.placeItem(selection, { shouldStart }) !== null;
      if (isPlaced) catalog.recentFoods.recordUsage(selection);
      return isPlaced;
    },
  };
}

export const [GrillContext, useGrill] = createRequiredContext<Grill>('GrillContext');
