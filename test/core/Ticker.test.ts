import { launchTestApp } from '../support/TestApp';

it('ticks on the whole seconds before the next deadline', async () => {
  const app = await launchTestApp();
  const { ticker } = app.services.core;
  await app.advanceSeconds(0.3);
  const startedAtMs = app.getItem(await app.startFood('steak')).startedAtMs;
  const offsetsMs = [];
  ticker.subscribe(() => offsetsMs.push(ticker.get() - startedAtMs));

  await app.advanceSeconds(2.5);

  expect(offsetsMs).toEqual([1000, 2000]);
});

it('has no timeout after its last listener unsubscribes', async () => {
  const app = await launchTestApp();
  const unsubscribe = app.services.core.ticker.subscribe(() => {});
  unsubscribe();
  expect(app.clock.getTimeoutCount()).toBe(0);
});
