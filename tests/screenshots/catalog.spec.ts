import { expect, test } from '@playwright/test';

import { buildPublisherCourses } from '@/content/buildPublisherCourses';
import { PREVIEW_CARD_COUNT } from '@/domain/catalog/catalogEntry';
import { DAY_MS } from '@/domain/localDate';
import { importCourse, importCourses } from '@/functions/src/catalog/importCourse';
import { importCourseOnSale, prepareFreeUser, replaceIntro } from '@/tests/support/billing/accessFixtures';
import { openCourseDetail } from '@/tests/support/browser/catalog';
import { openSignedInApp } from '@/tests/support/browser/openApp';
import { publishTestCourse } from '@/tests/support/catalog';
import { createStudiedCourse } from '@/tests/support/createStudiedCourse';
import { server } from '@/tests/support/server';

import { captureScreen, t } from './captureScreen';
import {
  captureScrolledTo,
  captureWhenVisible,
  captureWithTestId,
  captureWithText,
  closeOverlay,
  openTab,
  pressButton,
  pressRow,
  suspendRequests,
} from './pageActions';

const CATALOG_QUERY = /documents:runQuery/;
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

test('catalog, filters and a locked course', async ({ page }) => {
  await openSignedInApp(page, {
    profile: PROFILE,
    prepare: ({ userId }) => replaceIntro(userId, { endsAt: Date.now() - DAY_MS }),
  });
  await captureWithTestId(page, 'recommended-course', 'catalog-recommendation');
  await openTab(page, 'catalog');
  await captureWithTestId(page, 'catalog-row', 'catalog');

  await page.getByTestId('filter-series').click();
  await captureWhenVisible(page, page.getByRole('radio'), 'catalog-series-filter');
  await page.getByRole('radio', { name: t('catalog.series.business') }).click();
  await expect(page.locator('[aria-modal]')).toHaveCount(0);
  await captureWithText(page, 'catalog.empty.title', 'catalog-no-results');
  await pressButton(page, 'catalog.filters.clear');

  await openCourseDetail(page, findCourse('picture').manifest.title);
  for (let index = 0; index < PREVIEW_CARD_COUNT; index++) {
    await expect(page.getByTestId('preview-card').nth(index).locator('img')).not.toHaveJSProperty(
      'naturalWidth',
      0,
    );
  }
  await captureScreen(page, 'course-detail-locked');
});

test('a course on sale', async ({ page, context }) => {
  const course = await importCourseOnSale({
    title: 'Italian Grammar',
    series: 'grammar',
    level: 'B2',
    langFrom: 'en',
    langTo: 'it',
  });
  await openSignedInApp(page, { profile: { targetLang: 'it' }, prepare: prepareFreeUser(course) });
  await openCourseDetail(page, course.title);
  await captureWithText(page, 'catalog.detail.buy', 'course-detail-on-sale');
  await context.setOffline(true);
  await captureWithText(page, 'catalog.offline', 'course-detail-offline');
});

test('a user course whose author is blocked, and its withdrawal', async ({ page }) => {
  const course = await publishTestCourse({ title: 'At the harbour', langFrom: 'en', langTo: 'nl' });
  await openSignedInApp(page, { profile: { targetLang: 'nl' } });
  await openCourseDetail(page, course.title);
  await page.getByTestId('course-detail-menu').click();
  await captureWithText(page, 'catalog.blocking.block', 'course-detail-menu');
  await pressRow(page, 'catalog.blocking.block');
  await captureWithText(page, 'catalog.blocking.message', 'course-detail-block-author');
  await closeOverlay(page, 'catalog.blocking.confirm');
  await captureWithText(page, 'catalog.blocking.blockedNotice', 'course-detail-blocked');
  await pressButton(page, 'common.back');
  await captureScrolledTo(page, 'catalog.blocking.unblockAll', 'catalog-blocked-authors');
  await pressButton(page, 'catalog.blocking.unblockAll');

  await expect(page.getByTestId('catalog-screen').getByRole('progressbar')).toHaveCount(0);
  await server.firestore.doc(`courses/${course.id}`).update({ published: false });
  await page.getByTestId('catalog-row').click();
  await captureWithText(page, 'catalog.detail.withdrawnTitle', 'course-detail-withdrawn');
});

test('download states', async ({ page }) => {
  const source = findCourse('abroad');
  await openSignedInApp(page, { profile: PROFILE });
  await openCourseDetail(page, source.manifest.title);
  await captureWithTestId(page, 'start-course', 'course-detail');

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
  await captureWithTestId(page, 'retry-course', 'course-detail-download-failed');

  await page.unrouteAll();
  await page.getByTestId('retry-course').click();
  await captureWithTestId(page, 'download-state-ready', 'course-detail-downloaded');

  await importCourse(server, { ...source, cards: source.cards.slice(0, -1) });
  await pressButton(page, 'common.back');
  await page.getByTestId('catalog-row').click();
  await captureWithTestId(page, 'update-course', 'course-detail-update');

  await page.getByTestId('course-detail-menu').click();
  await pressButton(page, 'reports.titles.course');
  await pressButton(page, 'reports.categories.incorrect');
  await captureScreen(page, 'report-course');
});

test('catalog while loading, after a failure, without courses and offline', async ({ page, context }) => {
  await openSignedInApp(page, { profile: { targetLang: 'sw' } });
  const settleQueries = await suspendRequests(page, CATALOG_QUERY);
  await openTab(page, 'catalog');
  await captureWithTestId(page, 'catalog-screen', 'catalog-loading');
  await settleQueries('abort');
  await captureWithText(page, 'catalog.loadFailed', 'catalog-failed');
  await pressButton(page, 'common.retry');
  await captureWithText(page, 'catalog.empty.languageTitle', 'catalog-empty-language');
  await context.setOffline(true);
  await captureWithText(page, 'catalog.offline', 'catalog-offline');
});

test('publishing', async ({ page }) => {
  await openSignedInApp(page, {
    prepare: async (user) => {
      await createStudiedCourse(user, { title: 'Kitchen', cardCount: 4 });
      await createStudiedCourse(user, { title: 'Everyday verbs', cardCount: 12 });
    },
  });
  await openTab(page, 'myCourses');
  await page.getByTestId('my-courses-screen').getByText('Kitchen').click();
  await page.getByTestId('publish-switch').click();
  await captureWhenVisible(page, page.getByRole('alert'), 'publish-blocked');
  await pressButton(page, 'common.back');

  await page.getByTestId('my-courses-screen').getByText('Everyday verbs').click();
  await page.getByTestId('publish-switch').click();
  await page.getByLabel(t('publishing.displayName')).fill('Maya');
  await page.getByTestId('accept-publishing-terms').click();
  await captureScreen(page, 'publish-form');
  await page.getByTestId('confirm-publish').click();
  await expect(page.getByTestId('confirm-publish')).toBeHidden();
  await captureScreen(page, 'publish-done');
});
