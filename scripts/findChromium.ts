import { execSync } from 'node:child_process';

/** Returns the path in `CHROMIUM_PATH`, or else that of `chromium` on the PATH. */
export function findChromium(): string {
  return process.env.CHROMIUM_PATH ?? execSync('command -v chromium', { encoding: 'utf8' }).trim();
}
