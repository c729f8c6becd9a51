import { createEmitter } from '../src/core/Emitter';
import type { Ownership, PackStore } from '../src/packs/PackStore';

export const STORE_BEHAVIORS = ['available', 'unreachable', 'cancelled', 'pending'] as const;
export type StoreBehavior = (typeof STORE_BEHAVIORS)[number];

export interface FakePackStore extends PackStore {
  setBehavior(behavior: StoreBehavior): void;
  approvePendingPurchases(): void;
}

export function createFakePackStore(_initialBehavior: StoreBehavior = 'available'): FakePackStore {
  const ownership = { owned: ['pack_seafood'], pending: [] };
  return {
    listPacks: () => Promise.resolve({ ...ownership, prices: {} }),
    purchase: () => Promise.resolve('purchased'),
    restore: () => Promise.resolve(ownership),
    onChange: createEmitter<Ownership>().subscribe,
    setBehavior() {},
    approvePendingPurchases() {},
  };
}
