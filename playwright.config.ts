import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/findChromium';

const port = 4173;
const outputDirectory = 'build/browser';
const viteOptions = `--outDir ../${outputDirectory}/preview --logLevel error`;

export default defineConfig({
  testDir: 'test',
  testMatch: '**/*.spec.ts',
  outputDir: `${outputDirectory}/results`,
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL: `http://localhost:${port}`,
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    timezoneId: 'America/New_York',
    actionTimeout: 15_000,
    // The fire is drawn without a GPU here; a test of motion turns it back on.
    contextOptions: { reducedMotion: 'reduce' },
  },
  webServer: {
    command: `vite build ${viteOptions} && vite preview ${viteOptions} --port ${port} --strictPort`,
    port,
    timeout: 180_000,
  },
});
