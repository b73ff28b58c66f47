import { expect, test } from '@playwright/test';

import { buildPublisherCourses } from '@/content/buildPublisherCourses';
import { catalogEntrySchema, toCourseMetadata } from '@/domain/catalog/catalogEntry';
import type { CourseSeries } from '@/domain/catalog/series';
import { DAY_MS } from '@/domain/localDate';
import { readPublishedCourse } from '@/functions/src/catalog/catalogDocuments';
import { importCourse } from '@/functions/src/catalog/importCourse';
import { installFakeVoices } from '@/tests/support/browser/installFakeVoices';
import { openSignedInApp } from '@/tests/support/browser/openApp';
import { gradeCards, pressGrade, showAnswer } from '@/tests/support/browser/study';
import { server } from '@/tests/support/server';

import { captureScreen, t } from './captureScreen';
import { captureWithText, pressButton } from './pageActions';

/** One publisher course of each series. The Chinese and Arabic cards have a phonetic reading. */
const MANIFEST_FIELDS_BY_SERIES = {
  comprehensive: { langFrom: 'en', langTo: 'ja' },
  intensive: { langFrom: 'en', langTo: 'de' },
  examples: { langTo: 'en', level: 'B2' },
  picture: { langTo: 'zh' },
  phrasebook: { langFrom: 'en', langTo: 'ar' },
  abroad: { langFrom: 'en', langTo: 'de' },
  film: { langFrom: 'es' },
  business: { langFrom: 'pl' },
  grammar: { key: 'exam.fce.en.en' },
  kids: { langFrom: 'en', langTo: 'es' },
} satisfies Record<CourseSeries, object>;

let publisherCourses;

test.beforeAll(async () => {
  publisherCourses = await buildPublisherCourses();
});

async function openStudySession(page, series) {
  const manifestFields = Object.entries(MANIFEST_FIELDS_BY_SERIES[series]);
  const { courseId } = await importCourse(
    server,
    publisherCourses.find(
      ({ manifest }) =>
        manifest.series === series && manifestFields.every(([name, value]) => manifest[name] === value),
    ),
  );
  const entry = catalogEntrySchema.parse(await readPublishedCourse(server.firestore, courseId));
  await installFakeVoices(page);
  await openSignedInApp(page, {
    profile: { targetLang: entry.langTo },
    prepare: ({ database }) => database.enrollInCourse(toCourseMetadata(entry)),
  });
  await pressButton(page, 'home.review.start');
}

async function waitForImages(page, expectedCount) {
  const images = page.getByTestId('study-screen').locator('img');
  await expect
    .poll(() => images.evaluateAll((elements) => elements.filter((image) => image.naturalWidth > 0).length))
    .toBe(expectedCount);
}

/** Defers the timers of 1 to 3 seconds that advance a kids card, until the returned function is called. */
async function deferLongTimers(page) {
  await page.addInitScript(`{
    const startTimer = window.setTimeout;
    window.deferredCallbacks = [];
    window.setTimeout = (callback, delayMs) =>
      delayMs > 1000 && delayMs < 3000 && document.querySelector('[data-testid=study-screen]')
        ? -deferredCallbacks.push(callback)
        : startTimer(callback, delayMs);
  }`);
  return () => page.evaluate('deferredCallbacks.splice(0).forEach((callback) => callback())');
}

for (const series of [
  'comprehensive',
  'intensive',
  'examples',
  'phrasebook',
  'abroad',
  'business',
  'grammar',
]) {
  test(`the ${series} series`, async ({ page }) => {
    await openStudySession(page, series);
    await expect(page.getByTestId('card-prompt')).toBeVisible();
    await captureScreen(page, `series-${series}-question`);
    await showAnswer(page);
    await captureScreen(page, `series-${series}-answer`);
  });
}

test('the picture series', async ({ page, context }) => {
  await openStudySession(page, 'picture');
  await waitForImages(page, 1);
  await captureScreen(page, 'series-picture-question');
  await showAnswer(page);
  await waitForImages(page, 1);
  await captureScreen(page, 'series-picture-answer');

  await context.setOffline(true);
  await pressGrade(page, 4);
  await captureWithText(page, 'study.media.imageOffline', 'series-picture-offline');
});

test('the film series', async ({ page, context }) => {
  await openStudySession(page, 'film');
  await expect(page.locator('video')).toHaveJSProperty('ended', true);
  await captureScreen(page, 'series-film-question');
  await pressButton(page, 'study.video.subtitles');
  await captureScreen(page, 'series-film-no-subtitles');
  await showAnswer(page);
  await captureScreen(page, 'series-film-answer');

  await context.setOffline(true);
  await pressGrade(page, 4);
  await captureWithText(page, 'study.media.videoOffline', 'series-film-offline');
});

test('the kids series', async ({ page }) => {
  const runDeferredTimers = await deferLongTimers(page);
  await openStudySession(page, 'kids');
  await waitForImages(page, 1);
  await captureScreen(page, 'series-kids-introduction');
  const answer = await page.locator('[role=img][aria-label]').getAttribute('aria-label');

  await runDeferredTimers();
  await waitForImages(page, 4);
  await captureScreen(page, 'series-kids-question');
  const wrongChoice = page.locator(`[data-testid=image-choice]:not([aria-label="${answer}"])`).first();
  await wrongChoice.click();
  await expect(wrongChoice).toBeDisabled();
  await captureScreen(page, 'series-kids-feedback');
});

test('a course that locks during its session', async ({ page, context }) => {
  await page.clock.install();
  await openStudySession(page, 'business');
  await gradeCards(page, [4]);
  await context.setOffline(true);
  await page.clock.fastForward(4 * DAY_MS);
  await expect(page.getByTestId('study-summary')).toContainText(t('study.locked.message'));
  await captureScreen(page, 'study-summary-locked');

  await pressButton(page, 'common.done');
  await captureWithText(page, 'cardBrowser.locked.message', 'home-locked');
});
