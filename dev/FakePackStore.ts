import { createEmitter } from '../src/core/Emitter';
import { createStore, type Store } from '../src/core/Store';
import { PAID_PACKS } from '../src/packs/FoodPack';
import type { PackStore, PurchaseChange, PurchaseResult } from '../src/packs/PackStore';

export const STORE_BEHAVIORS = ['available', 'unreachable', 'cancelled', 'pending'] as const;
type StoreBehavior = (typeof STORE_BEHAVIORS)[number];

const PRICES = Object.fromEntries(PAID_PACKS.map(({ id }) => [id, '$2.99']));

interface FakePackStore extends PackStore {
  setBehavior(behavior: StoreBehavior): void;
  approvePendingPurchases(): void;
  refundPurchase(packId: string): void;
}

/** A store without a network. `ownedPackIds` is the store's own record, not the app's cache. */
export function createFakePackStore(
  initialBehavior: StoreBehavior = 'available',
  ownedPackIds: Store<string[]> = createStore(['pack_seafood']),
): FakePackStore {
  const changes = createEmitter<PurchaseChange>();
  const behavior = createStore(initialBehavior);
  const pendingPackIds = new Set<string>();

  const getOwnership = () => ({ owned: ownedPackIds.get(), pending: [...pendingPackIds] });

  function sendResponse<Response>(createResponse: () => Response): Promise<Response> {
    return behavior.get() === 'unreachable'
      ? Promise.reject(new Error('The fake store has the behavior "unreachable"'))
      : Promise.resolve(createResponse());
  }

  function completePurchase(packId: string): void {
    pendingPackIds.delete(packId);
    ownedPackIds.set([...new Set([...ownedPackIds.get(), packId])]);
  }

  function startPurchase(packId: string): PurchaseResult {
    if (behavior.get() === 'cancelled') return 'cancelled';
    if (behavior.get() === 'pending') {
      pendingPackIds.add(packId);
      return 'pending';
    }
    completePurchase(packId);
    return 'purchased';
  }

  return {
    listPacks: () => sendResponse(() => ({ ...getOwnership(), prices: PRICES })),
    purchase: (packId) => sendResponse(() => startPurchase(packId)),
    restore: () => sendResponse(getOwnership),
    onChange: changes.subscribe,
    setBehavior: behavior.set,
    approvePendingPurchases() {
      for (const packId of [...pendingPackIds]) {
        completePurchase(packId);
        changes.emit({ packId, state: 'purchased' });
      }
    },
    refundPurchase(packId) {
      ownedPackIds.set(ownedPackIds.get().filter((id) => id !== packId));
      changes.emit({ packId, state: 'revoked' });
    },
  };
}
