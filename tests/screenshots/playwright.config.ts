import { defineConfig } from '@playwright/test';

import { FONT_SCALE_STORAGE_KEY } from '@/dev/browser/fontScaleStorageKey';

import { basePlaywrightConfig } from '../support/browser/playwrightConfig';
import { SCREENSHOT_LOCALE, SCREENSHOT_TEXT_SCALE, SCREENSHOT_WIDTH } from './captureScreen';

const fontScaleEntry = { name: FONT_SCALE_STORAGE_KEY, value: String(SCREENSHOT_TEXT_SCALE) };

export default defineConfig(basePlaywrightConfig, {
  use: {
    locale: SCREENSHOT_LOCALE,
    viewport: { width: SCREENSHOT_WIDTH, height: Math.round(SCREENSHOT_WIDTH * (844 / 390)) },
    contextOptions: { reducedMotion: 'reduce' },
    storageState: {
      cookies: [],
      origins: [{ origin: process.env.PREVIEW_URL, localStorage: [fontScaleEntry] }],
    },
  },
});
