import * as v from 'valibot';
import type { Storage } from '../core/Storage';
import { createStore, deriveStore } from '../core/Store';
import { createTableStore } from '../core/TableStore';
import { type FoodPack, PAID_PACKS } from './FoodPack';
import type { Ownership } from './PackStore';

export type PackStatus = 'owned' | 'pending' | 'locked';

export interface PackWithStatus extends FoodPack {
  status: PackStatus;
}

function getStatus({ owned, pending }: Ownership, packId: string): PackStatus {
  if (owned.includes(packId)) return 'owned';
  return pending.includes(packId) ? 'pending' : 'locked';
}

/**
 * The status of each paid pack; only `owned` is persisted. Updates carry a sequence number, so
 * that a slow store response cannot overwrite a purchase or a response that is newer.
 */
export function createPackStatuses(storage: Storage) {
  const ownedPacks = createTableStore(storage, 'owned_packs', v.object({ id: v.string() }));
  const pendingPackIds = createStore<string[]>([]);
  const appliedSequenceNumbers = new Map<string, number>();
  let lastSequenceNumber = 0;

  function applyStatus(packId: string, status: PackStatus, sequenceNumber: number): void {
    if (sequenceNumber < (appliedSequenceNumbers.get(packId) ?? 0)) return;
    appliedSequenceNumbers.set(packId, sequenceNumber);

    if (status !== 'owned') ownedPacks.deleteRow(packId);
    else if (!ownedPacks.findRow(packId)) ownedPacks.putRow({ id: packId });

    const otherPendingIds = pendingPackIds.get().filter((id) => id !== packId);
    pendingPackIds.set(status === 'pending' ? [...otherPendingIds, packId] : otherPendingIds);
  }

  return {
    ownedPacks,
    paidPacks: deriveStore([ownedPacks, pendingPackIds], (): PackWithStatus[] => {
      const owned = ownedPacks.get().map(({ id }) => id);
      const ownership = { owned, pending: pendingPackIds.get() };
      return PAID_PACKS.map((pack) => ({ ...pack, status: getStatus(ownership, pack.id) }));
    }),
    isPending: (packId: string) => pendingPackIds.get().includes(packId),
    setStatus(packId: string, status: PackStatus): void {
      applyStatus(packId, status, ++lastSequenceNumber);
    },
    /** Call before sending a request. Returns the function that applies its response. */
    beginOwnershipUpdate(): (ownership: Ownership) => void {
      const sequenceNumber = ++lastSequenceNumber;
      return (ownership) => {
        for (const { id } of PAID_PACKS) applyStatus(id, getStatus(ownership, id), sequenceNumber);
      };
    },
  };
}
