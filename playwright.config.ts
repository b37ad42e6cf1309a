import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/findChromium';

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: 'out/playwright',
  globalSetup: require.resolve('./test/e2e/support/globalSetup.ts'),
  fullyParallel: true,
  workers: '100%',
  forbidOnly: true,
  reporter: 'dot',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: process.env.SONDA_PREVIEW_URL,
    viewport: { width: 1000, height: 904 },
    locale: 'en-US',
    // Opening a browser window costs more than most tests do.
    reuseContext: true,
    // Vite would otherwise compress the bundle again for each page load.
    extraHTTPHeaders: { 'Accept-Encoding': 'identity' },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
  },
});
