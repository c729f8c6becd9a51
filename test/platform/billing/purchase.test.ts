import {
  buildPurchase,
  deferNextResponse,
  encodeResponse,
  launchBillingApp,
  PACK_ID,
  PURCHASE_TOKEN,
  STORE_CODES,
  TIMEOUT_SECONDS,
  UNAVAILABLE_MESSAGE,
} from './BillingTestApp';

describe.each(Object.entries(STORE_CODES))('a purchase on %s', (storeName, codes) => {
  it('unlocks the pack', async () => {
    const { tapBuy, getStatus, getMessage } = await launchBillingApp(storeName);

    await tapBuy();

    expect(getStatus()).toBe('owned');
    expect(getMessage()).toBe('Butcher’s pack unlocked');
  });

  it('is finished', async () => {
    const { nativeModule, tapBuy } = await launchBillingApp(storeName);

    await tapBuy();

    expect(nativeModule.finishPurchase.mock.calls).toEqual([[PURCHASE_TOKEN]]);
  });

  it('is cached for an offline launch', async () => {
    const { nativeModule, tapBuy, restartProcess, getStatus } = await launchBillingApp(storeName);
    await tapBuy();

    nativeModule.queryProducts.mockResolvedValue(encodeResponse(codes.offline));
    nativeModule.queryPurchases.mockResolvedValue(encodeResponse(codes.offline));
    await restartProcess();

    expect(getStatus()).toBe('owned');
  });

  it('unlocks the pack without waiting for finishPurchase', async () => {
    const { nativeModule, tapBuy, getMessage } = await launchBillingApp(storeName);
    deferNextResponse(nativeModule.finishPurchase);

    await tapBuy();

    expect(getMessage()).toBe('Butcher’s pack unlocked');
  });

  it('changes nothing and shows no message when cancelled', async () => {
    const { nativeModule, tapBuy, getStatus, getMessage } = await launchBillingApp(storeName);
    nativeModule.purchaseProduct.mockResolvedValue(encodeResponse(codes.cancelled));

    await tapBuy();

    expect(getStatus()).toBe('locked');
    expect(getMessage()).toBeNull();
  });

  it.each(['queryProducts', 'purchaseProduct'])('fails when %s is offline', async (methodName) => {
    const { nativeModule, tapBuy, getStatus, getMessage } = await launchBillingApp(storeName);
    nativeModule[methodName].mockResolvedValue(encodeResponse(codes.offline));

    await tapBuy();

    expect(getStatus()).toBe('locked');
    expect(getMessage()).toBe(UNAVAILABLE_MESSAGE);
  });

  it('times out before the payment sheet when the store does not respond', async () => {
    const { app, nativeModule, tapBuy, getMessage } = await launchBillingApp(storeName);
    deferNextResponse(nativeModule.queryProducts);

    await tapBuy();
    await app.advanceSeconds(TIMEOUT_SECONDS);

    expect(getMessage()).toBe(UNAVAILABLE_MESSAGE);
    expect(nativeModule.purchaseProduct).not.toHaveBeenCalled();
  });

  it('has no timeout in the payment sheet', async () => {
    const { app, nativeModule, tapBuy, getStatus } = await launchBillingApp(storeName);
    const closeSheet = deferNextResponse(nativeModule.purchaseProduct);

    await tapBuy();
    await app.advanceSeconds(3600);
    closeSheet(encodeResponse(codes.success, [buildPurchase()]));
    await app.flushTasks();

    expect(getStatus()).toBe('owned');
  });

  it('starts once when Buy is tapped twice', async () => {
    const { nativeModule, tapBuy } = await launchBillingApp(storeName);

    await Promise.all([tapBuy(), tapBuy()]);

    expect(nativeModule.purchaseProduct.mock.calls).toEqual([[PACK_ID]]);
  });

  it('can be retried after a failure', async () => {
    const { nativeModule, tapBuy, getStatus } = await launchBillingApp(storeName);
    nativeModule.purchaseProduct.mockResolvedValueOnce(encodeResponse(codes.offline));
    await tapBuy();

    await tapBuy();

    expect(getStatus()).toBe('owned');
  });

  it('is not undone by a listing that was requested earlier', async () => {
    const { app, nativeModule, tapBuy, returnToForeground, getStatus } =
      await launchBillingApp(storeName);
    const resolveListing = deferNextResponse(nativeModule.queryPurchases);
    await returnToForeground();

    await tapBuy();
    resolveListing(encodeResponse(codes.success));
    await app.flushTasks();

    expect(getStatus()).toBe('owned');
  });
});

describe.each([
  ['play', encodeResponse('play:0', [buildPurchase({ state: 'pending' })])],
  ['storekit', encodeResponse('storekit:pending')],
])('a pending purchase on %s', (storeName, pendingResponse) => {
  async function startPendingPurchase() {
    const billingApp = await launchBillingApp(storeName);
    billingApp.nativeModule.purchaseProduct.mockResolvedValue(pendingResponse);
    await billingApp.tapBuy();
    return billingApp;
  }

  it('is neither unlocked nor finished', async () => {
    const { nativeModule, getStatus } = await startPendingPurchase();

    expect(getStatus()).toBe('pending');
    expect(nativeModule.finishPurchase).not.toHaveBeenCalled();
  });

  it('is unlocked by a purchase update', async () => {
    const { nativeModule, getStatus, getMessage } = await startPendingPurchase();

    nativeModule.emitPurchase(buildPurchase());

    expect(getStatus()).toBe('owned');
    expect(getMessage()).toBe('Butcher’s pack unlocked');
  });

  it('is finished after a purchase update', async () => {
    const { nativeModule } = await startPendingPurchase();

    nativeModule.emitPurchase(buildPurchase());

    expect(nativeModule.finishPurchase).toHaveBeenCalledWith(PURCHASE_TOKEN);
  });
});

describe('the response code of purchaseProduct', () => {
  it.each([
    ['purchased', 'owned'],
    ['pending', 'pending'],
    ['unspecified', 'locked'],
  ])('ITEM_ALREADY_OWNED with a %s purchase gives the status %s', async (state, expectedStatus) => {
    const { nativeModule, tapBuy, getStatus } = await launchBillingApp('play');
    nativeModule.purchaseProduct.mockResolvedValue(encodeResponse('play:7'));
    nativeModule.queryPurchases.mockResolvedValue(
      encodeResponse('play:0', [buildPurchase({ state })]),
    );

    await tapBuy();

    expect(getStatus()).toBe(expectedStatus);
  });

  it('storekit:pending persists after a listing, which omits pending purchases', async () => {
    const { nativeModule, tapBuy, returnToForeground, getStatus } =
      await launchBillingApp('storekit');
    nativeModule.purchaseProduct.mockResolvedValue(encodeResponse('storekit:pending'));
    await tapBuy();

    await returnToForeground();

    expect(getStatus()).toBe('pending');
  });

  it.each([
    'play:-1',
    'play:2',
    'play:3',
    'play:4',
    'play:5',
    'play:6',
    'storekit:unverified',
    'storekit:productNotFound',
  ])('%s is a failure', async (code) => {
    const { nativeModule, tapBuy, getMessage } = await launchBillingApp(code.split(':')[0]);
    nativeModule.purchaseProduct.mockResolvedValue(encodeResponse(code));

    await tapBuy();

    expect(getMessage()).toBe(UNAVAILABLE_MESSAGE);
  });
});
