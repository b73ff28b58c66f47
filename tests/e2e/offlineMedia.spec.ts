import { expect, test } from '@playwright/test';

import {
  downloadOpenCourse,
  openCourseDetail,
  recordFinishedPlaybacks,
} from '@/tests/support/browser/catalog';
import { openSignedInApp, reloadOffline } from '@/tests/support/browser/openApp';
import { importTestCourse } from '@/tests/support/catalog';

/** Downloads a course of `cardKind`, restarts the app offline and opens the first card. */
async function studyOffline(page, cardKind) {
  const { title } = await importTestCourse({ cardKind, cardCount: 4, title: `Offline ${cardKind}` });
  const playbacks = await recordFinishedPlaybacks(page);
  await openSignedInApp(page, { profile: { nativeLang: 'pl', targetLang: 'en' } });
  await openCourseDetail(page, title);
  await downloadOpenCourse(page);

  await page.context().setOffline(true);
  await reloadOffline(page);
  await page.getByRole('button', { name: 'Review now' }).click();
  return playbacks;
}

test('a downloaded image shows and its audio plays to the end offline', async ({ page }) => {
  const playbacks = await studyOffline(page, 'image');
  await expect(page.getByTestId('study-card').locator('img').first()).toHaveJSProperty('naturalWidth', 96);

  await page.getByTestId('show-answer').click();
  await page.getByRole('button', { name: 'Play audio' }).click();

  await expect.poll(() => playbacks[0]?.uri ?? '').toMatch(/^blob:/);
  expect(playbacks[0].durationSeconds).toBeGreaterThan(0.3);
});

test('a downloaded video plays to the end by itself offline', async ({ page }) => {
  const playbacks = await studyOffline(page, 'video');

  await expect.poll(() => playbacks[0]?.uri ?? '').toMatch(/^blob:/);
  expect(playbacks[0].videoWidth).toBe(160);
});
