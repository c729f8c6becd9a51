const { execFileSync } = require('node:child_process');
const path = require('node:path');
const { device } = require('detox');

/** Runs `command` on the emulator under test, and returns its standard output. */
function runAdbShell(command) {
  const adbPath = path.join(process.env.ANDROID_SDK_ROOT, 'platform-tools', 'adb');
  return execFileSync(adbPath, ['-s', device.id, 'shell', command], {
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
}

module.exports = { runAdbShell };
