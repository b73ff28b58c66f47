import path from 'node:path';

import { ARTIFACTS_DIRECTORY } from '@/dev/launcher/projectPaths';
import { createTranslate } from '@/locales/createTranslate';

export const SCREENSHOT_LOCALE = process.env.SCREENSHOT_LOCALE ?? 'en';
export const SCREENSHOT_WIDTH = Number(process.env.SCREENSHOT_WIDTH ?? 390);
const TEXT_SCALE = Number(process.env.SCREENSHOT_TEXT_SCALE ?? 1);

const OUTPUT_DIRECTORY = path.join(
  ARTIFACTS_DIRECTORY,
  'screenshots',
  `${SCREENSHOT_LOCALE}-${SCREENSHOT_WIDTH}-x${TEXT_SCALE}`,
);

/** Specs find controls through translation keys, so that they run in every interface language. */
export const t = createTranslate(SCREENSHOT_LOCALE);

// Runs in the page. A browser has no system text size, so this multiplies the size of each text element.
function scaleText(factor) {
  const elements = [...document.querySelectorAll('[dir], input, textarea')].filter(
    (element) =>
      element.matches('input, textarea') ||
      [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE),
  );
  const sizes = elements.map((element) => {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontFamily, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
  });
  for (const { element, fontFamily, fontSize, lineHeight } of sizes) {
    if (/ionicons/i.test(fontFamily)) continue;
    element.style.fontSize = `${fontSize * factor}px`;
    if (lineHeight) element.style.lineHeight = `${lineHeight * factor}px`;
  }
}

function waitForPaint(page) {
  return page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
}

/** Saves the current screen as NAME.dark.png and NAME.light.png. */
export async function captureScreen(page, name) {
  await page.evaluate(() => document.fonts.ready);
  if (TEXT_SCALE !== 1) await page.evaluate(scaleText, TEXT_SCALE);
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await waitForPaint(page);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}.${colorScheme}.png`),
      animations: 'disabled',
    });
  }
  if (TEXT_SCALE !== 1) await page.evaluate(scaleText, 1 / TEXT_SCALE);
}
