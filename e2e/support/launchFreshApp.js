const { device } = require('detox');
const { expectVisible, findByLabel } = require('./elements');
const { runAdbShell } = require('./runAdbShell');

/** Detox grants every permission on installation. `user-fixed` denies requests without a prompt. */
function denyAndroidNotifications() {
  const permission = 'com.grilltimer android.permission.POST_NOTIFICATIONS';
  runAdbShell(`pm revoke ${permission}`);
  runAdbShell(`pm set-permission-flags ${permission} user-fixed`);
}

/** Reinstalls the app and waits for Home. The app's clock is stopped. */
async function launchFreshApp({ allowsNotifications = true } = {}) {
  await device.terminateApp();
  await device.uninstallApp();
  await device.installApp();
  if (!allowsNotifications && device.getPlatform() === 'android') denyAndroidNotifications();
  await device.launchApp({
    newInstance: true,
    // Only iOS applies this option.
    permissions: { notifications: allowsNotifications ? 'YES' : 'NO' },
    // The grate animates continuously, so Detox must not wait for the app to become idle.
    launchArgs: { detoxEnableSynchronization: 0 },
  });
  await expectVisible(findByLabel('Add food'));
}

module.exports = { launchFreshApp };
