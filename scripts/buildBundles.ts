import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

// Builds each platform's release bundle and Hermes bytecode, and checks the size limits.

const MAX_BYTECODE_BYTES = 4_500_000;
const MAX_ASSET_BYTES = 6_000_000;
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;

function checkSize(name: string, byteCount: number, maxByteCount: number): void {
  console.log(`${name}: ${(byteCount / 1e6).toFixed(2)} MB`);
  if (byteCount > maxByteCount) {
    throw new RangeError(`${name} must be at most ${maxByteCount} bytes, received ${byteCount}`);
  }
}

for (const platform of ['android', 'ios']) {
  const outputDirectory = join('build', 'bundles', platform);
  const bundlePath = join(outputDirectory, 'index.bundle');
  const bytecodePath = join(outputDirectory, 'index.hbc');
  mkdirSync(outputDirectory, { recursive: true });

  // The same options as the Gradle and Xcode release builds.
  const bundleOptions = [
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--assets-dest=${outputDirectory}`,
  ];
  execFileSync('react-native', ['bundle', ...bundleOptions], { stdio: 'inherit' });
  execFileSync(
    HERMESC_PATH,
    ['-emit-binary', '-O', '-w', '-output-source-map', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
  checkSize(`${platform} bytecode`, statSync(bytecodePath).size, MAX_BYTECODE_BYTES);
}

const assetByteCount = readdirSync('assets', { recursive: true, withFileTypes: true })
  .filter((entry) => entry.isFile())
  .reduce((total, entry) => total + statSync(join(entry.parentPath, entry.name)).size, 0);
checkSize('Art, fonts and sounds', assetByteCount, MAX_ASSET_BYTES);
