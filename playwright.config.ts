import { defineConfig } from '@playwright/test';

import { findChromium } from './test/e2e/support/findChromium';

// Not the ports of `npm run dev`, so both can run at once. `export:preview` embeds API_PORT.
const API_PORT = 8001;
const PREVIEW_PORT = 8082;

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: 'build/playwright',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: `http://127.0.0.1:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    reducedMotion: 'reduce',
    permissions: ['camera'],
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--use-fake-device-for-media-stream'] },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'captureScreenshots.ts', use: { deviceScaleFactor: 2 } },
    { name: 'benchmark', testDir: 'test/benchmarks', testMatch: '*.benchmark.ts' },
  ],
  webServer: [
    {
      command: `npm run -s dev:server -- --host 127.0.0.1 --port ${API_PORT}`,
      url: `http://127.0.0.1:${API_PORT}/health`,
    },
    {
      command: `npx sirv dev/dist --single --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
      port: PREVIEW_PORT,
    },
  ],
});
