import { defineConfig } from '@playwright/test';

import { basePlaywrightConfig } from '../support/browser/playwrightConfig';
import { SCREENSHOT_LOCALE, SCREENSHOT_WIDTH } from './captureScreen';

export default defineConfig(basePlaywrightConfig, {
  use: {
    locale: SCREENSHOT_LOCALE,
    viewport: { width: SCREENSHOT_WIDTH, height: Math.round(SCREENSHOT_WIDTH * (844 / 390)) },
    contextOptions: { reducedMotion: 'reduce' },
  },
});
