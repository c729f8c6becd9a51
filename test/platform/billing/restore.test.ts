import {
  buildPurchase,
  deferNextResponse,
  encodeResponse,
  launchBillingApp,
  STORE_CODES,
  TIMEOUT_SECONDS,
  UNAVAILABLE_MESSAGE,
} from './BillingTestApp';

describe.each(Object.entries(STORE_CODES))('restoring on %s', (storeName, codes) => {
  it('synchronizes with the store', async () => {
    const { nativeModule, tapRestore } = await launchBillingApp(storeName);

    await tapRestore();

    expect(nativeModule.queryPurchases).toHaveBeenLastCalledWith(true);
  });

  it('unlocks the purchases', async () => {
    const { nativeModule, tapRestore, getStatus, getMessage } = await launchBillingApp(storeName);
    nativeModule.queryPurchases.mockResolvedValue(encodeResponse(codes.success, [buildPurchase()]));

    await tapRestore();

    expect(getStatus()).toBe('owned');
    expect(getMessage()).toBe('1 pack restored');
  });

  it('shows a message when there is no purchase', async () => {
    const { tapRestore, getMessage } = await launchBillingApp(storeName);

    await tapRestore();

    expect(getMessage()).toBe('No purchases to restore');
  });

  it('fails offline, although queryPurchases would succeed from an empty cache', async () => {
    const { nativeModule, tapRestore, getStatus, getMessage } = await launchBillingApp(storeName, [
      buildPurchase(),
    ]);
    nativeModule.queryProducts.mockResolvedValue(encodeResponse(codes.offline));
    nativeModule.queryPurchases.mockResolvedValue(encodeResponse(codes.success));

    await tapRestore();

    expect(getMessage()).toBe(UNAVAILABLE_MESSAGE);
    expect(getStatus()).toBe('owned');
  });
});

describe('the sign-in prompt', () => {
  it('changes nothing and shows no message when cancelled', async () => {
    const { nativeModule, tapRestore, getStatus, getMessage } = await launchBillingApp('storekit', [
      buildPurchase(),
    ]);
    nativeModule.queryPurchases.mockResolvedValue(encodeResponse('storekit:userCancelled'));

    await tapRestore();

    expect(getStatus()).toBe('owned');
    expect(getMessage()).toBeNull();
  });

  it.each([
    ['exempts storekit from the timeout', 'storekit', null],
    ['does not exist on play, which times out', 'play', UNAVAILABLE_MESSAGE],
  ])('%s', async (_title, storeName, expectedMessage) => {
    const { app, nativeModule, tapRestore, getMessage } = await launchBillingApp(storeName);
    deferNextResponse(nativeModule.queryPurchases);

    await tapRestore();
    await app.advanceSeconds(TIMEOUT_SECONDS);

    expect(getMessage()).toBe(expectedMessage);
  });
});
