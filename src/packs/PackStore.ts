import type { Unsubscribe } from '../core/Emitter';

/** What the store knows about the user's packs, by pack id. */
export interface Ownership {
  owned: string[];
  /** Purchases that wait for approval or payment. */
  pending: string[];
}

export interface PackListing extends Ownership {
  /** The localized price of each pack that is on sale, by pack id. */
  prices: Record<string, string>;
}

export type PurchaseResult = 'purchased' | 'cancelled' | 'pending';

export interface PurchaseChange {
  packId: string;
  /** `revoked` describes one purchase; the user may have bought the pack again since. */
  state: 'purchased' | 'pending' | 'revoked';
}

/** The platform's store. Each promise rejects when the store is unavailable. */
export interface PackStore {
  listPacks(): Promise<PackListing>;
  purchase(packId: string): Promise<PurchaseResult>;
  /** Resolves with `cancelled` when the user dismisses the store's sign-in prompt. */
  restore(): Promise<Ownership | 'cancelled'>;
  /** Reports purchases as the store delivers them, possibly more than once. */
  onChange(listener: (change: PurchaseChange) => void): Unsubscribe;
}
