import path from 'node:path';

import { expect } from '@playwright/test';

import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { ARTIFACTS_DIRECTORY } from '@/dev/launcher/projectPaths';
import { createTranslate } from '@/locales/createTranslate';

import { findLayoutViolations } from './findLayoutViolations';

export const SCREENSHOT_LOCALE = process.env.SCREENSHOT_LOCALE ?? 'en';
export const SCREENSHOT_WIDTH = Number(process.env.SCREENSHOT_WIDTH ?? 390);
export const SCREENSHOT_TEXT_SCALE = Number(process.env.SCREENSHOT_TEXT_SCALE ?? 1);

const OUTPUT_DIRECTORY = path.join(
  ARTIFACTS_DIRECTORY,
  'screenshots',
  `${SCREENSHOT_LOCALE}-${SCREENSHOT_WIDTH}-x${SCREENSHOT_TEXT_SCALE}`,
);

/** Specs find controls through translation keys, so that they run in every interface language. */
export const t = createTranslate(SCREENSHOT_LOCALE);

// Runs in the page. react-native-web does not implement `adjustsFontSizeToFit`.
function shrinkAdjustableText() {
  for (const element of document.querySelectorAll<HTMLElement>('[data-adjusts-font-size=true]')) {
    if (element.scrollWidth <= element.clientWidth) continue;
    const fontSize = parseFloat(getComputedStyle(element).fontSize);
    element.style.fontSize = `${(fontSize * (element.clientWidth - 1)) / element.scrollWidth}px`;
  }
}

function waitForPaint(page) {
  return page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
}

/** Saves the current screen as NAME.dark.png and NAME.light.png. A layout violation fails the test at its end. */
export async function captureScreen(page, name) {
  await page.evaluate(() => document.fonts.ready);
  await page.evaluate(shrinkAdjustableText);
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await waitForPaint(page);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}.${colorScheme}.png`),
      animations: 'disabled',
    });
  }
  const violations = await page.evaluate(findLayoutViolations, MIN_TOUCH_SIZE);
  expect.soft(violations, `Layout violations in ${name}`).toEqual([]);
}
