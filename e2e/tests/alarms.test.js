const { device, expect: expectElement } = require('detox');
const { skipSeconds, startSteak, STEAK_SIDE_SECONDS } = require('../support/actions');
const { expectVisible, findByText, findTextIn } = require('../support/elements');
const { launchFreshApp } = require('../support/launchFreshApp');
const { runCommand } = require('../support/runCommand');
const { waitForNotification } = require('../support/waitForNotification');

const BANNER_TEXT = 'Alarms only sound while the app is open';
const STEAK_SIDE_MS = STEAK_SIDE_SECONDS * 1000;
const MAX_DELIVERY_LATENCY_MS = 3000;
const REAL_TIME_TEST_TIMEOUT_MS = STEAK_SIDE_MS + 180_000;

test('check 3: the item is due, sounds and vibrates when its side ends', async () => {
  await launchFreshApp();
  await startSteak();
  await skipSeconds(STEAK_SIDE_SECONDS - 1);
  expect(await runCommand('listAudioCalls')).not.toContain('playAlarmSound');

  await skipSeconds(1);

  await expectVisible(findTextIn('grill-item', 'FLIP'));
  const audioCalls = await runCommand('listAudioCalls');
  expect(audioCalls).toContain('playAlarmSound');
  expect(audioCalls).toContain('vibrateAlarm');
});

test(
  'check 4: "Flip Steak" is delivered on time in the background',
  async () => {
    await launchFreshApp();
    // The operating system schedules alarms on the device's clock.
    await runCommand('followDeviceClock');
    const earliestDeliveryMs = Date.now() + STEAK_SIDE_MS;
    await startSteak();
    const latestDeliveryMs = Date.now() + STEAK_SIDE_MS + MAX_DELIVERY_LATENCY_MS;

    await device.sendToHome();

    const deliveredAtMs = await waitForNotification('Flip Steak', latestDeliveryMs);
    expect(deliveredAtMs).not.toBeNull();
    expect(deliveredAtMs).toBeGreaterThanOrEqual(earliestDeliveryMs);
    expect(deliveredAtMs).toBeLessThanOrEqual(latestDeliveryMs);
  },
  REAL_TIME_TEST_TIMEOUT_MS,
);

test('check 5: the banner appears when the first item starts without the permission', async () => {
  await launchFreshApp({ allowsNotifications: false });
  await expectElement(findByText(BANNER_TEXT)).not.toExist();

  await startSteak();

  await expectVisible(findByText(BANNER_TEXT));
});
