import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { ARTIFACTS_DIRECTORY } from '@/dev/launcher/projectPaths';

export const basePlaywrightConfig = defineConfig({
  outputDir: path.join(ARTIFACTS_DIRECTORY, 'playwright'),
  reporter: 'list',
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    actionTimeout: 30_000,
    baseURL: process.env.PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'UTC',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH,
      args: [
        '--use-fake-device-for-media-stream',
        '--autoplay-policy=no-user-gesture-required',
        '--disable-quic',
      ],
    },
  },
});
