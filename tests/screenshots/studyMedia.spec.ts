import { readFileSync } from 'node:fs';

import { icons } from '@iconify-json/fluent-emoji-flat';
import { expect, test } from '@playwright/test';
import { Resvg } from '@resvg/resvg-js';

import { toCourseMetadata } from '@/domain/catalog/catalogEntry';
import { DAY_MS } from '@/domain/localDate';
import { installFakeVoices } from '@/tests/support/browser/installFakeVoices';
import { openSignedInApp } from '@/tests/support/browser/openApp';
import { gradeCards, pressGrade, showAnswer } from '@/tests/support/browser/study';
import { importTestCourse } from '@/tests/support/catalog';
import { addCourse } from '@/tests/support/syncFixtures';

import { captureScreen, t } from './captureScreen';

const ANIMALS = { penguin: 'el pingüino', fox: 'el zorro', turtle: 'la tortuga', rabbit: 'el conejo' };

function createAnimalCourse(getBack) {
  const renderEmoji = (name) =>
    new Resvg(
      `<svg xmlns="http://www.w3.org/2000/svg" width="384" viewBox="0 0 32 32" height="384">${icons.icons[name].body}</svg>`,
      {
        font: { loadSystemFonts: false },
      },
    )
      .render()
      .asPng();
  const names = Object.keys(ANIMALS);
  return {
    title: 'Animals',
    langTo: 'es',
    cards: names.map((name) => ({
      key: name,
      front: ANIMALS[name],
      back: getBack(name),
      imageFile: `${name}-emoji.png`,
    })),
    mediaFiles: new Map(names.map((name) => [`${name}-emoji.png`, renderEmoji(name)])),
  };
}

async function openCatalogSession(page, courseOptions, ownCardCount = 0) {
  const entry = await importTestCourse({ langFrom: 'en', ...courseOptions });
  await installFakeVoices(page);
  await openSignedInApp(page, {
    prepare: async ({ database, device }) => {
      await database.enrollInCourse(toCourseMetadata(entry));
      device.clock.setTime(Date.now());
      if (ownCardCount > 0) await addCourse(database, ownCardCount, () => ({ front: 'la cuchara' }));
    },
  });
  await expect(page.getByText(t('home.courses.new', { count: entry.cardCount }))).toBeVisible();
}

function startStudying(page) {
  return page.getByRole('button', { name: t('home.review.start') }).click();
}

async function waitForImages(page, expectedCount) {
  const images = page.getByTestId('study-screen').locator('img');
  await expect
    .poll(() => images.evaluateAll((elements) => elements.filter((image) => image.naturalWidth > 0).length))
    .toBe(expectedCount);
}

/** Holds back the timers of 1 to 3 seconds that advance a kids card, until the returned function is called. */
async function holdLongTimers(page) {
  await page.evaluate(`{
    const startTimer = window.setTimeout;
    window.heldCallbacks = [];
    window.setTimeout = (callback, delayMs) =>
      delayMs > 1000 && delayMs < 3000 ? -heldCallbacks.push(callback) : startTimer(callback, delayMs);
    undefined;
  }`);
  return () => page.evaluate('heldCallbacks.splice(0).forEach((callback) => callback())');
}

test('picture cards', async ({ page, context }) => {
  await openCatalogSession(page, {
    ...createAnimalCourse((name) => ANIMALS[name]),
    cardKind: 'image',
    langFrom: 'es',
  });
  await startStudying(page);
  await waitForImages(page, 1);
  await captureScreen(page, 'study-picture-question');
  await showAnswer(page);
  await waitForImages(page, 1);
  await captureScreen(page, 'study-picture-answer');

  await context.setOffline(true);
  await pressGrade(page, 4);
  await expect(page.getByText(t('study.media.imageOffline'))).toBeVisible();
  await captureScreen(page, 'study-picture-offline');
});

test('film cards', async ({ page, context }) => {
  const lines = [
    ['e1-01', 'Excuse me, is this Gull Bay?', 'Perdone, ¿es esto Gull Bay?'],
    ['e1-02', 'Yes, it is. Welcome! I’m Ben.', 'Sí, así es. ¡Bienvenida! Soy Ben.'],
  ];
  await openCatalogSession(page, {
    title: 'Gull Bay',
    cardKind: 'video',
    langFrom: 'es',
    cards: lines.map(([key, front, back]) => ({ key, front, back, videoFile: `${key}.mp4` })),
    mediaFiles: new Map(lines.map(([key]) => [`${key}.mp4`, readFileSync(`content/media/film/${key}.mp4`)])),
  });
  await startStudying(page);
  await expect(page.locator('video')).toHaveJSProperty('ended', true);
  await captureScreen(page, 'study-film-question');
  await page.getByRole('button', { name: t('study.video.subtitles') }).click();
  await captureScreen(page, 'study-film-no-subtitles');
  await showAnswer(page);
  await captureScreen(page, 'study-film-answer');

  await context.setOffline(true);
  await pressGrade(page, 4);
  await expect(page.getByText(t('study.media.videoOffline'))).toBeVisible();
  await captureScreen(page, 'study-film-offline');
});

test('kids cards', async ({ page }) => {
  await openCatalogSession(page, { ...createAnimalCourse((name) => name), cardKind: 'kids' });
  const runHeldTimers = await holdLongTimers(page);
  await startStudying(page);
  await waitForImages(page, 1);
  await captureScreen(page, 'study-kids-introduction');
  await runHeldTimers();
  await waitForImages(page, 4);
  await captureScreen(page, 'study-kids-question');
  await page.getByRole('button', { name: 'fox' }).click();
  await expect(page.getByRole('button', { name: 'fox' })).toBeDisabled();
  await captureScreen(page, 'study-kids-feedback');
});

test('a course that locks', async ({ page, context }) => {
  await page.clock.install();
  await openCatalogSession(page, { title: 'Business English', premium: true, cardCount: 4 }, 1);
  await startStudying(page);
  await gradeCards(page, [4]);
  await context.setOffline(true);
  await page.clock.fastForward(4 * DAY_MS);
  await expect(page.getByTestId('study-screen').getByText(t('study.locked.message'))).toBeVisible();
  await captureScreen(page, 'study-course-locked');
  await gradeCards(page, [4]);
  await captureScreen(page, 'study-summary-locked');
});
