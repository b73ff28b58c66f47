import { expect, test } from '@playwright/test';

import { openUserDatabase } from '@/data/openUserDatabase';
import { DAY_MS } from '@/domain/localDate';
import { openSignedInApp } from '@/tests/support/browser/openApp';
import { importTestCourse } from '@/tests/support/catalog';
import { createStudiedCourse } from '@/tests/support/createStudiedCourse';

import { t } from './captureScreen';
import { injectFault } from './injectFault';
import {
  captureScrolledTo,
  captureWithTestId,
  captureWithText,
  pressButton,
  suspendRequests,
} from './pageActions';

/** Spreads `reviewCount` reviews over the five days before today. */
function createReviewTimes(reviewCount) {
  return Array.from({ length: reviewCount }, (_, index) => Date.now() - (1 + (index % 5)) * DAY_MS);
}

test('the empty state stays in position when the recommendation arrives', async ({ page }) => {
  const languages = { langFrom: 'en', langTo: 'sv' };
  await importTestCourse({ ...languages, title: 'Swedish: first words' });
  const settleRequests = await suspendRequests(page, '**/documents:runQuery*');
  await openSignedInApp(page, { profile: { targetLang: languages.langTo } });
  await captureWithText(page, 'sync.synced', 'home-empty');
  const importRow = page.getByText(t('home.empty.import'));
  const initialBounds = await importRow.boundingBox();

  await settleRequests('continue');
  await captureWithTestId(page, 'recommended-course', 'home-empty-recommendation');
  expect(await importRow.boundingBox()).toEqual(initialBounds);
});

test('home with cards due', async ({ page }) => {
  const endOfYesterday = new Date().setUTCHours(0, 0, 0, -1);
  await openSignedInApp(page, {
    prepare: async (user) => {
      await createStudiedCourse(user, {
        title: 'Everyday verbs',
        cardCount: 40,
        reviewTimes: createReviewTimes(17),
      });
      await createStudiedCourse(user, {
        title: 'Kitchen',
        cardCount: 10,
        reviewTimes: [...createReviewTimes(6), endOfYesterday, endOfYesterday],
      });
    },
  });
  await captureWithText(page, 'sync.synced', 'home');
  await captureScrolledTo(page, 'home.streak.extend', 'home-courses');
});

test('home with nothing due, offline', async ({ page, context }) => {
  await openSignedInApp(page, {
    prepare: (user) => createStudiedCourse(user, { cardCount: 3, reviewTimes: Array(3).fill(Date.now()) }),
  });
  await expect(page.getByText(t('sync.synced'))).toBeAttached();
  await context.setOffline(true);
  await captureWithText(page, 'sync.connectionErrors.offline', 'home-done-offline');
});

test('home with a full disk', async ({ page }) => {
  const {
    userId,
    prepared: { device, courseId },
  } = await openSignedInApp(page, {
    prepare: async (user) => ({ ...user, courseId: await createStudiedCourse(user, { cardCount: 3 }) }),
  });
  await expect(page.getByText(t('sync.synced'))).toBeAttached();
  const otherDatabase = await openUserDatabase({ ...device, userId });
  await otherDatabase.addCard(courseId, { front: 'la cuchara', back: 'spoon' });
  await otherDatabase.sync();

  const removeFault = await injectFault(page, 'Cache.prototype.put', 'ENOSPC');
  await page.getByTestId('sync-status').click();
  await captureWithText(page, 'sync.storageErrors.storage_full.title', 'home-storage-error');

  await removeFault();
  await pressButton(page, 'common.retry');
  await expect(page.getByText(t('sync.synced'))).toBeAttached();
});
