import {
  buildPurchase,
  deferNextResponse,
  encodeResponse,
  launchBillingApp,
  PACK_ID,
  PURCHASE_TOKEN,
  STORE_CODES,
  TIMEOUT_SECONDS,
} from './BillingTestApp';

const FINISHED_PURCHASE = buildPurchase({ isFinished: true });

describe.each(Object.entries(STORE_CODES))('listing packs on %s', (storeName, codes) => {
  const launchAppWithOwnedPack = () => launchBillingApp(storeName, [FINISHED_PURCHASE]);

  it('provides the localized price', async () => {
    const { app } = await launchBillingApp(storeName);

    expect(app.services.packs.prices.get()[PACK_ID]).toBe('2,99 €');
  });

  it('unlocks a purchase that completed while the app was closed', async () => {
    const { getStatus } = await launchBillingApp(storeName, [buildPurchase()]);

    expect(getStatus()).toBe('owned');
  });

  it('finishes a purchase that completed while the app was closed', async () => {
    const { nativeModule } = await launchBillingApp(storeName, [buildPurchase()]);

    expect(nativeModule.finishPurchase).toHaveBeenCalledWith(PURCHASE_TOKEN);
  });

  it('does not finish a finished purchase', async () => {
    const { nativeModule } = await launchAppWithOwnedPack();

    expect(nativeModule.finishPurchase).not.toHaveBeenCalled();
  });

  it('repeats finishPurchase while the purchase is unfinished', async () => {
    const { nativeModule, returnToForeground } = await launchBillingApp(storeName, [
      buildPurchase(),
    ]);

    await returnToForeground();

    expect(nativeModule.finishPurchase).toHaveBeenCalledTimes(2);
  });

  it('ignores an unknown productId', async () => {
    const { app, nativeModule } = await launchBillingApp(storeName, [
      buildPurchase({ productId: 'pack_unknown' }),
    ]);

    expect(app.services.packs.ownedPacks.get()).toEqual([]);
    expect(nativeModule.finishPurchase).not.toHaveBeenCalled();
  });

  it('never shows the sign-in prompt', async () => {
    const { nativeModule } = await launchBillingApp(storeName);

    expect(nativeModule.queryPurchases.mock.calls).toEqual([[false]]);
  });

  it('locks a refunded pack after a successful response', async () => {
    const { nativeModule, returnToForeground, getStatus } = await launchAppWithOwnedPack();
    nativeModule.queryPurchases.mockResolvedValue(encodeResponse(codes.success));

    await returnToForeground();

    expect(getStatus()).toBe('locked');
  });

  it('keeps the timer of a refunded food running', async () => {
    const { app, nativeModule, restartProcess, getStatus } = await launchAppWithOwnedPack();
    const itemId = await app.startFood('t_bone', { doneness: 'medium' });
    nativeModule.queryPurchases.mockResolvedValue(encodeResponse(codes.success));

    await restartProcess();
    await app.advanceSeconds(240);

    expect(getStatus()).toBe('locked');
    expect(app.getItem(itemId).state).toBe('flip_due');
  });

  it.each(['queryProducts', 'queryPurchases'])(
    'keeps cached ownership without a message when %s is offline',
    async (methodName) => {
      const { nativeModule, returnToForeground, getStatus, getMessage } =
        await launchAppWithOwnedPack();
      nativeModule.queryPurchases.mockResolvedValue(encodeResponse(codes.success));
      nativeModule[methodName].mockResolvedValue(encodeResponse(codes.offline));

      await returnToForeground();

      expect(getStatus()).toBe('owned');
      expect(getMessage()).toBeNull();
    },
  );

  it('does not delay the launch', async () => {
    const { app, nativeModule, restartProcess, getStatus } = await launchAppWithOwnedPack();
    deferNextResponse(nativeModule.queryPurchases);

    await restartProcess();

    expect(app.services.packs.refreshState.get()).toBe('loading');
    expect(getStatus()).toBe('owned');
  });

  it('keeps cached ownership after a timeout', async () => {
    const { app, nativeModule, returnToForeground, getStatus } = await launchAppWithOwnedPack();
    deferNextResponse(nativeModule.queryPurchases);

    await returnToForeground();
    await app.advanceSeconds(TIMEOUT_SECONDS);

    expect(app.services.packs.refreshState.get()).toBe('failed');
    expect(getStatus()).toBe('owned');
  });
});

describe('Play Billing', () => {
  it('lists a purchase that is still pending at launch', async () => {
    const { getStatus } = await launchBillingApp('play', [buildPurchase({ state: 'pending' })]);

    expect(getStatus()).toBe('pending');
  });

  it('does not lock an owned pack with a late pending update', async () => {
    const { nativeModule, getStatus } = await launchBillingApp('play', [FINISHED_PURCHASE]);

    nativeModule.emitPurchase(buildPurchase({ state: 'pending' }));

    expect(getStatus()).toBe('owned');
  });
});

describe('StoreKit', () => {
  it.each([
    ['locked', []],
    ['owned', [buildPurchase({ purchaseToken: 'token-2' })]],
  ])(
    'takes the status %s from the entitlements after a revocation',
    async (expectedStatus, entitlements) => {
      const { app, nativeModule, getStatus } = await launchBillingApp('storekit', [
        FINISHED_PURCHASE,
      ]);
      nativeModule.queryPurchases.mockResolvedValue(
        encodeResponse('storekit:success', entitlements),
      );

      nativeModule.emitPurchase(buildPurchase({ state: 'revoked' }));
      await app.flushTasks();

      expect(getStatus()).toBe(expectedStatus);
    },
  );

  it('finishes a revoked transaction, so that it is not delivered again', async () => {
    const { nativeModule } = await launchBillingApp('storekit');

    nativeModule.emitPurchase(buildPurchase({ state: 'revoked' }));

    expect(nativeModule.finishPurchase).toHaveBeenCalledWith(PURCHASE_TOKEN);
  });

  it('unlocks verified entitlements and locks nothing when one is unverified', async () => {
    const { app, nativeModule, returnToForeground } = await launchBillingApp('storekit', [
      FINISHED_PURCHASE,
    ]);
    nativeModule.queryPurchases.mockResolvedValue(
      encodeResponse('storekit:unverified', [buildPurchase({ productId: 'pack_seafood' })]),
    );

    await returnToForeground();

    expect(app.services.packs.ownedPacks.get()).toEqual([{ id: PACK_ID }, { id: 'pack_seafood' }]);
  });
});
