import { z } from 'zod';
import type { Core } from '../core/Core';
import { createRequiredContext } from '../core/createRequiredContext';
import { createTableStore } from '../core/TableStore';
import type { Ownership, PackStore } from './PackStore';

export type Packs = ReturnType<typeof createPacks>;

export function createPacks({ storage }: Core, packStore: PackStore) {
  const ownedPacks = createTableStore(storage, 'owned_packs', z.object({ id: z.string() }));

  function cacheOwnership({ owned }: Ownership): void {
    storage.runTransaction(() => {
      for (const { id } of ownedPacks.get()) if (!owned.includes(id)) ownedPacks.deleteRow(id);
      for (const id of owned) if (!ownedPacks.findRow(id)) ownedPacks.putRow({ id });
    });
  }

  packStore.onChange(cacheOwnership);

  return { ownedPacks };
}

export const [PacksContext, usePacks] = createRequiredContext<Packs>('PacksContext');
