const { setTimeout: sleep } = require('node:timers/promises');
const { device } = require('detox');
const { runAdbShell } = require('./runAdbShell');
const { runCommand } = require('./runCommand');

const POLL_INTERVAL_MS = 500;

async function pollAndroidNotifications(title, deadlineMs) {
  while (Date.now() < deadlineMs) {
    const dump = runAdbShell('dumpsys notification --noredact');
    if (dump.includes(`android.title=String (${title})`)) return Date.now();
    await sleep(POLL_INTERVAL_MS);
  }
  return null;
}

/** Only the app can list its delivered notifications, so it is resumed after `deadlineMs`. */
async function readIosNotifications(title, deadlineMs) {
  await sleep(deadlineMs - Date.now());
  await device.launchApp({ newInstance: false });
  const deliveryTimesMs = (await runCommand('listIosNotifications'))
    .filter((notification) => notification.title === title)
    .map(({ date }) => Date.parse(date));
  return deliveryTimesMs.length > 0 ? Math.min(...deliveryTimesMs) : null;
}

/**
 * Returns the epoch milliseconds at which the system first delivered a notification with `title`,
 * or null if it delivered none by `deadlineMs`. The app must be in the background.
 */
function waitForNotification(title, deadlineMs) {
  return device.getPlatform() === 'android'
    ? pollAndroidNotifications(title, deadlineMs)
    : readIosNotifications(title, deadlineMs);
}

module.exports = { waitForNotification };
