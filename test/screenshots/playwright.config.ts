import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';
import { SCREEN_SETUPS } from './screenSetups';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: 'captureScreenshots.ts',
  outputDir: `../../${baseConfig.outputDir}`,
  reporter: 'dot',
  webServer: { ...baseConfig.webServer, cwd: '../..' },
  projects: Object.keys(SCREEN_SETUPS).map((name) => ({ name })),
});
