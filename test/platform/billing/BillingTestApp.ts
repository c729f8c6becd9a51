import { createEmitter } from '../../../src/core/Emitter';
import { createNativePackStore } from '../../../src/platform/billing/createNativePackStore';
import { launchTestApp } from '../../support/TestApp';

export const STORE_CODES = {
  play: { success: 'play:0', cancelled: 'play:1', offline: 'play:12' },
  storekit: {
    success: 'storekit:success',
    cancelled: 'storekit:userCancelled',
    offline: 'storekit:error',
  },
};

export const PACK_ID = 'pack_butcher';
export const PURCHASE_TOKEN = 'token-1';
export const TIMEOUT_SECONDS = 15;
export const UNAVAILABLE_MESSAGE = 'Store unavailable, try later';

export function buildPurchase(overrides = {}) {
  return {
    productId: PACK_ID,
    purchaseToken: PURCHASE_TOKEN,
    state: 'purchased',
    isFinished: false,
    ...overrides,
  };
}

export function encodeResponse(code, purchases = [], products = []) {
  return JSON.stringify({ code, purchases, products });
}

/** A reachable store in which the user has `purchases`, and in which a purchase succeeds. */
function createNativeModuleMock(successCode, purchases) {
  const updates = createEmitter<string>();
  const buildProduct = (productId) => ({ productId, displayPrice: '2,99 €' });
  const nativeModule = {
    queryProducts: jest.fn(async (ids) => encodeResponse(successCode, [], ids.map(buildProduct))),
    queryPurchases: jest.fn(async () => encodeResponse(successCode, purchases)),
    purchaseProduct: jest.fn(async () => encodeResponse(successCode, [buildPurchase()])),
    finishPurchase: jest.fn(async () => encodeResponse(successCode)),
    startPurchaseUpdates: jest.fn(),
    onPurchasesUpdated: updates.subscribe,
    emitPurchase(purchase) {
      expect(nativeModule.startPurchaseUpdates).toHaveBeenCalled();
      updates.emit(encodeResponse(successCode, [purchase]));
    },
  };
  return nativeModule;
}

/** Launches the real services on the production adapter; only the native module is a mock. */
export async function launchBillingApp(storeName, purchases = []) {
  const nativeModule = createNativeModuleMock(STORE_CODES[storeName].success, purchases);
  const app = await launchTestApp();

  async function restartProcess() {
    app.packStore = createNativePackStore(nativeModule, app.manualClock.createProcessClock());
    await app.restartProcess();
  }

  await restartProcess();
  return {
    app,
    nativeModule,
    restartProcess,
    async tapBuy() {
      void app.services.packs.buyPack(PACK_ID);
      await app.flushTasks();
    },
    async tapRestore() {
      void app.services.packs.restorePacks();
      await app.flushTasks();
    },
    async returnToForeground() {
      await app.setAppState('background');
      await app.setAppState('active');
    },
    getStatus: () => app.services.packs.paidPacks.get().find(({ id }) => id === PACK_ID).status,
    getMessage: () => app.getToast()?.message ?? null,
  };
}

/** Leaves the next call of `mock` unresolved. Returns the function that resolves it. */
export function deferNextResponse(mock) {
  let resolveResponse;
  mock.mockReturnValueOnce(new Promise((resolve) => (resolveResponse = resolve)));
  return resolveResponse;
}
