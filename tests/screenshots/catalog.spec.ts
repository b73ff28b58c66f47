import { expect, test } from '@playwright/test';

import { buildPublisherCourses } from '@/content/buildPublisherCourses';
import { PREVIEW_CARD_COUNT } from '@/domain/catalog/catalogEntry';
import { DAY_MS } from '@/domain/localDate';
import { importCourse, importCourses } from '@/functions/src/catalog/importCourse';
import { openCourseDetail } from '@/tests/support/browser/catalog';
import { openSignedInApp } from '@/tests/support/browser/openApp';
import { publishTestCourse } from '@/tests/support/catalog';
import { createStudiedCourse } from '@/tests/support/createStudiedCourse';
import { server } from '@/tests/support/server';

import { captureScreen, t } from './captureScreen';

const PROFILE = { nativeLang: 'en', targetLang: 'fr' };

let frenchCourses;

test.beforeAll(async () => {
  frenchCourses = (await buildPublisherCourses()).filter(
    ({ manifest }) => manifest.langTo === 'fr' && ['en', 'fr'].includes(manifest.langFrom),
  );
  await importCourses(server, frenchCourses);
  await publishTestCourse({ title: 'At the bakery', authorName: 'Maya', langFrom: 'en', langTo: 'fr' });
});

function findCourse(series) {
  return frenchCourses.find(({ manifest }) => manifest.series === series);
}

function clickButton(page, key) {
  return page.getByRole('button', { name: t(key), exact: true }).click();
}

async function captureWhenVisible(page, locator, name) {
  await expect(locator.filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name);
}

test('catalog, filters and a locked course', async ({ page }) => {
  await openSignedInApp(page, {
    profile: PROFILE,
    prepare: ({ userId }) =>
      server.firestore.doc(`users/${userId}/entitlements/intro`).update({ endsAt: Date.now() - DAY_MS }),
  });
  await captureWhenVisible(page, page.getByTestId('recommended-course'), 'catalog-recommendation');
  await page.getByRole('tab', { name: t('shell.tabs.catalog') }).click();
  await captureWhenVisible(page, page.getByTestId('catalog-row'), 'catalog');

  await page.getByTestId('filter-series').click();
  await captureWhenVisible(page, page.getByRole('radio'), 'catalog-series-filter');
  await page.getByRole('radio', { name: t('catalog.series.business') }).click();
  await expect(page.getByRole('radio')).toHaveCount(0);
  await captureWhenVisible(page, page.getByText(t('catalog.empty.title')), 'catalog-no-results');
  await clickButton(page, 'catalog.filters.clear');

  await openCourseDetail(page, findCourse('picture').manifest.title);
  for (let index = 0; index < PREVIEW_CARD_COUNT; index++) {
    await expect(page.getByTestId('preview-card').nth(index).locator('img')).not.toHaveJSProperty(
      'naturalWidth',
      0,
    );
  }
  await captureScreen(page, 'course-detail-locked');
});

test('download states', async ({ page }) => {
  const source = findCourse('abroad');
  await openSignedInApp(page, { profile: PROFILE });
  await openCourseDetail(page, source.manifest.title);
  await captureWhenVisible(page, page.getByTestId('start-course'), 'course-detail');

  let requestCount = 0;
  let dropConnection;
  const connectionLoss = new Promise((resolve) => (dropConnection = resolve));
  await page.route('**/getMedia/**', (route) =>
    ++requestCount <= 40 ? route.continue() : connectionLoss.then(() => route.abort()),
  );
  await page.getByTestId('download-course').click();
  await expect.poll(() => requestCount).toBeGreaterThan(45);
  await captureScreen(page, 'course-detail-downloading');
  dropConnection();
  await captureWhenVisible(page, page.getByTestId('retry-course'), 'course-detail-download-failed');

  await page.unrouteAll();
  await page.getByTestId('retry-course').click();
  await captureWhenVisible(page, page.getByTestId('download-state-ready'), 'course-detail-downloaded');

  await importCourse(server, { ...source, cards: source.cards.slice(0, -1) });
  await clickButton(page, 'common.back');
  await page.getByTestId('catalog-row').click();
  await captureWhenVisible(page, page.getByTestId('update-course'), 'course-detail-update');

  await page.getByTestId('course-detail-menu').click();
  await clickButton(page, 'reports.titles.course');
  await clickButton(page, 'reports.categories.incorrect');
  await captureScreen(page, 'report-course');
});

test('catalog without courses, and offline', async ({ page, context }) => {
  await openSignedInApp(page, { profile: { targetLang: 'sw' } });
  await page.getByRole('tab', { name: t('shell.tabs.catalog') }).click();
  await captureWhenVisible(page, page.getByText(t('catalog.empty.languageTitle')), 'catalog-empty-language');
  await context.setOffline(true);
  await captureWhenVisible(page, page.getByText(t('catalog.offline')), 'catalog-offline');
});

test('publishing', async ({ page }) => {
  await openSignedInApp(page, {
    prepare: async (user) => {
      await createStudiedCourse(user, { title: 'Kitchen', cardCount: 4 });
      await createStudiedCourse(user, { title: 'Everyday verbs', cardCount: 12 });
    },
  });
  await page.getByRole('tab', { name: t('shell.tabs.myCourses') }).click();
  await page.getByTestId('my-courses-screen').getByText('Kitchen').click();
  await page.getByTestId('publish-switch').click();
  await captureWhenVisible(page, page.getByRole('alert'), 'publish-blocked');
  await clickButton(page, 'common.back');

  await page.getByTestId('my-courses-screen').getByText('Everyday verbs').click();
  await page.getByTestId('publish-switch').click();
  await page.getByLabel(t('publishing.displayName')).fill('Maya');
  await page.getByTestId('accept-publishing-terms').click();
  await captureScreen(page, 'publish-form');
  await page.getByTestId('confirm-publish').click();
  await expect(page.getByTestId('confirm-publish')).toBeHidden();
  await captureScreen(page, 'publish-done');
});
