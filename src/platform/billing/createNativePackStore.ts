import type { Clock } from '../../core/Clock';
import { SECOND_MS } from '../../core/duration';
import { createEmitter } from '../../core/Emitter';
import { PAID_PACKS } from '../../packs/FoodPack';
import type { Ownership, PackStore, PurchaseChange } from '../../packs/PackStore';
import type { Spec } from '../spec/NativeGrillDevice';
import { assertSuccess, type BillingResult, parseBillingResult } from './BillingResult';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
const PACK_IDS = PAID_PACKS.map(({ id }) => id);

type BillingModule = Pick<
  Spec,
  | 'queryProducts'
  | 'purchaseProduct'
  | 'queryPurchases'
  | 'finishPurchase'
  | 'startPurchaseUpdates'
  | 'onPurchasesUpdated'
>;

/** Returns the ids of the packs that have a purchase in `state`. */
function findPackIds({ purchases }: BillingResult, state: PurchaseChange['state']): string[] {
  return PACK_IDS.filter((packId) =>
    purchases.some((purchase) => purchase.productId === packId && purchase.state === state),
  );
}

function findPurchaseState(result: BillingResult, packId: string) {
  const states = ['purchased', 'pending'] as const;
  return states.find((state) => findPackIds(result, state).includes(packId));
}

/** The PackStore on StoreKit 2 and Play Billing. */
export function createNativePackStore(nativeModule: BillingModule, clock: Clock): PackStore {
  const changes = createEmitter<PurchaseChange>();
  /** StoreKit reports a pending purchase once and never lists it, so it is remembered here. */
  const unlistedPendingIds = new Set<string>();

  function applyTimeout(methodName: string, response: Promise<string>): Promise<string> {
    return new Promise((resolve, reject) => {
      const cancelTimeout = clock.scheduleTimeout(
        () => reject(new Error(`${methodName} timed out after ${REQUEST_TIMEOUT_MS} ms`)),
        REQUEST_TIMEOUT_MS,
      );
      response.finally(cancelTimeout).then(resolve, reject);
    });
  }

  /** Parses a response, then reports and finishes each completed purchase in it. */
  function receivePurchases(responseJson: string): BillingResult {
    const result = parseBillingResult(responseJson);
    for (const { productId, purchaseToken, state, isFinished } of result.purchases) {
      if (!PACK_IDS.includes(productId)) continue;
      if (state === 'purchased') {
        unlistedPendingIds.delete(productId);
        changes.emit({ packId: productId, state });
      }
      const isFinal = state === 'purchased' || state === 'revoked';
      // After a failure the purchase stays unfinished, so the next query repeats this call.
      if (isFinal && !isFinished) void nativeModule.finishPurchase(purchaseToken);
    }
    return result;
  }

  /**
   * Also the reachability check. Offline, `queryPurchases` succeeds from a cache that may be
   * incomplete, so its response alone must not lock a pack.
   */
  async function queryProducts(): Promise<BillingResult> {
    const response = applyTimeout('queryProducts', nativeModule.queryProducts(PACK_IDS));
    const result = parseBillingResult(await response);
    assertSuccess('queryProducts', result);
    return result;
  }

  async function queryPurchases(): Promise<BillingResult> {
    const response = applyTimeout('queryPurchases', nativeModule.queryPurchases(false));
    return receivePurchases(await response);
  }

  function getOwnership(result: BillingResult): Ownership {
    assertSuccess('queryPurchases', result);
    return {
      owned: findPackIds(result, 'purchased'),
      pending: [...findPackIds(result, 'pending'), ...unlistedPendingIds],
    };
  }

  nativeModule.onPurchasesUpdated((responseJson) => {
    const result = receivePurchases(responseJson);
    for (const state of ['pending', 'revoked'] as const) {
      for (const packId of findPackIds(result, state)) changes.emit({ packId, state });
    }
  });
  nativeModule.startPurchaseUpdates();

  return {
    onChange: changes.subscribe,

    async listPacks() {
      const [{ products }, result] = await Promise.all([queryProducts(), queryPurchases()]);
      const prices = Object.fromEntries(
        products.map(({ productId, displayPrice }) => [productId, displayPrice]),
      );
      return { ...getOwnership(result), prices };
    },

    async purchase(packId) {
      // The payment sheet has no timeout, so an unresponsive store must be detected before it.
      await queryProducts();
      const result = receivePurchases(await nativeModule.purchaseProduct(packId));
      if (result.outcome === 'cancelled') return 'cancelled';
      if (result.outcome === 'pending') {
        unlistedPendingIds.add(packId);
        return 'pending';
      }
      if (result.outcome !== 'already_owned') assertSuccess('purchaseProduct', result);

      // Play's ITEM_ALREADY_OWNED omits the existing purchase, which may still be pending.
      const state =
        findPurchaseState(result, packId) ?? findPurchaseState(await queryPurchases(), packId);
      if (state === undefined) {
        throw new Error(`purchaseProduct returned ${result.code}, but ${packId} has no purchase`);
      }
      return state;
    },

    async restore() {
      const { code } = await queryProducts();
      const hasSignInPrompt = code.startsWith('storekit:');
      const response = nativeModule.queryPurchases(true);
      const result = receivePurchases(
        await (hasSignInPrompt ? response : applyTimeout('queryPurchases', response)),
      );
      return result.outcome === 'cancelled' ? 'cancelled' : getOwnership(result);
    },
  };
}
