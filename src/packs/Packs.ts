import type { Core } from '../core/Core';
import { createRequiredContext } from '../core/createRequiredContext';
import { createStore } from '../core/Store';
import { formatCount } from '../ui/formatCount';
import { PAID_PACKS } from './FoodPack';
import { createPackStatuses } from './PackStatuses';
import type { PackListing, PackStore, PurchaseChange } from './PackStore';

type UserRequest = 'purchase' | 'restore';

export type Packs = ReturnType<typeof createPacks>;

/** Keeps the ownership cache equal to the store, and runs the user's Buy and Restore requests. */
export function createPacks(core: Core, packStore: PackStore) {
  const { appState, toast, logError } = core;
  const statuses = createPackStatuses(core.storage);
  const prices = createStore<PackListing['prices']>({});
  const refreshState = createStore<'loading' | 'succeeded' | 'failed'>('loading');
  const activeRequest = createStore<UserRequest | null>(null);
  let refreshCount = 0;

  /** Updates ownership and prices. A failure keeps both, and shows no message. */
  async function refreshPacks(): Promise<void> {
    const refreshNumber = ++refreshCount;
    const applyOwnership = statuses.beginOwnershipUpdate();
    refreshState.set('loading');
    try {
      const listing = await packStore.listPacks();
      applyOwnership(listing);
      prices.set(listing.prices);
      refreshState.set('succeeded');
    } catch (cause) {
      logError('PackStore.listPacks failed', cause);
      if (refreshNumber === refreshCount) refreshState.set('failed');
    }
  }

  /** Ignores the call while another request is active, which covers a double tap. */
  async function runUserRequest(request: UserRequest, sendRequest: () => Promise<void>) {
    if (activeRequest.get() !== null) return;
    activeRequest.set(request);
    try {
      await sendRequest();
    } catch (cause) {
      logError(`PackStore.${request} failed`, cause);
      toast.set({ message: 'Store unavailable, try later' });
    } finally {
      activeRequest.set(null);
    }
  }

  function announceUnlock(packId: string): void {
    const pack = PAID_PACKS.find(({ id }) => id === packId);
    if (pack) toast.set({ message: `${pack.name} unlocked` });
  }

  async function sendPurchaseRequest(packId: string): Promise<void> {
    const result = await packStore.purchase(packId);
    if (result === 'cancelled') return;
    applyChange({ packId, state: result });
    if (result === 'purchased') announceUnlock(packId);
  }

  async function sendRestoreRequest(): Promise<void> {
    const applyOwnership = statuses.beginOwnershipUpdate();
    const result = await packStore.restore();
    if (result === 'cancelled') return;
    applyOwnership(result);
    const ownedCount = result.owned.length;
    toast.set({
      message:
        ownedCount === 0
          ? 'No purchases to restore'
          : `${formatCount(ownedCount, 'pack')} restored`,
    });
  }

  function applyChange({ packId, state }: PurchaseChange): void {
    switch (state) {
      case 'purchased':
        if (statuses.isPending(packId)) announceUnlock(packId);
        statuses.setStatus(packId, 'owned');
        break;
      case 'pending':
        if (!statuses.ownedPacks.findRow(packId)) statuses.setStatus(packId, 'pending');
        break;
      case 'revoked':
        // Only the complete listing shows whether another purchase still covers the pack.
        void refreshPacks();
    }
  }

  packStore.onChange(applyChange);
  appState.subscribe(() => {
    if (appState.get() === 'active') void refreshPacks();
  });
  void refreshPacks();

  return {
    ownedPacks: statuses.ownedPacks,
    paidPacks: statuses.paidPacks,
    prices,
    refreshState,
    activeRequest,
    refreshPacks,
    buyPack: (packId: string) => runUserRequest('purchase', () => sendPurchaseRequest(packId)),
    restorePacks: () => runUserRequest('restore', sendRestoreRequest),
  };
}

export const [PacksContext, usePacks] = createRequiredContext<Packs>('PacksContext');
