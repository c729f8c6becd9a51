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

/** The platform's store. Each promise rejects when the store is unavailable. */
export interface PackStore {
  listPacks(): Promise<PackListing>;
  purchase(packId: string): Promise<PurchaseResult>;
  restore(): Promise<Ownership>;
  /** Reports the complete ownership after a change that no call above returned. */
  onChange(listener: (ownership: Ownership) => void): Unsubscribe;
}
