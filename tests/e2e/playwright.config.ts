import { defineConfig } from '@playwright/test';

import { basePlaywrightConfig } from '../support/browser/playwrightConfig';
import { getMiddayTimeZone } from '../support/getMiddayTimeZone';

export default defineConfig(basePlaywrightConfig, { use: { timezoneId: getMiddayTimeZone() } });
