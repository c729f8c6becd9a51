import { HOUR_MS } from '../../src/core/duration';
import { getSideRemainingMs } from '../../src/grill/timer/ItemTimer';
import { launchTestApp } from '../support/TestApp';

let app;
let itemId;
beforeEach(async () => {
  app = await launchTestApp();
  itemId = await app.startFood('steak');
  await app.advanceSeconds(60);
});

const getRemainingSeconds = () =>
  getSideRemainingMs(app.getItem(itemId), app.services.core.clock.getNowMs()) / 1000;

describe.each([HOUR_MS, -HOUR_MS])('a wall clock change of %i ms', (deltaMs) => {
  it('shifts no countdown while the app runs', () => {
    app.manualClock.shiftWallClock(deltaMs);
    expect(getRemainingSeconds()).toBe(180);
  });

  it('shifts no countdown while the process is terminated', async () => {
    await app.terminateProcess();
    app.manualClock.shiftWallClock(deltaMs);
    await app.launchProcess();
    expect(getRemainingSeconds()).toBe(180);
  });

  it('shifts no countdown after a later reboot, once the app has detected it', async () => {
    app.manualClock.shiftWallClock(deltaMs);
    await app.setAppState('background');
    await app.terminateProcess();
    app.manualClock.rebootDevice();
    await app.launchProcess();
    expect(getRemainingSeconds()).toBe(180);
  });
});

describe('after a reboot', () => {
  beforeEach(async () => {
    await app.terminateProcess();
    app.manualClock.rebootDevice();
    await app.advanceSeconds(30);
  });

  it('uses the wall clock', async () => {
    await app.launchProcess();
    expect(getRemainingSeconds()).toBe(150);
  });

  it('clamps a negative wall clock delta', async () => {
    app.manualClock.shiftWallClock(-HOUR_MS);
    await app.launchProcess();
    expect(getRemainingSeconds()).toBe(240);
  });
});
