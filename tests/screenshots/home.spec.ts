import { expect, test } from '@playwright/test';

import { DAY_MS } from '@/domain/localDate';
import { openSignedInApp } from '@/tests/support/browser/openApp';
import { createStudiedCourse } from '@/tests/support/createStudiedCourse';

import { captureScreen, t } from './captureScreen';

/** Spreads `reviewCount` reviews over the five days before today. */
function createReviewTimes(reviewCount) {
  return Array.from({ length: reviewCount }, (_, index) => Date.now() - (1 + (index % 5)) * DAY_MS);
}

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
  await expect(page.getByText(t('sync.synced'))).toBeAttached();
  await captureScreen(page, 'home');
});

test('home with nothing due, offline', async ({ page, context }) => {
  await openSignedInApp(page, {
    prepare: (user) => createStudiedCourse(user, { cardCount: 3, reviewTimes: Array(3).fill(Date.now()) }),
  });
  await expect(page.getByText(t('sync.synced'))).toBeAttached();
  await context.setOffline(true);
  await expect(page.getByText(t('sync.connectionErrors.offline'))).toBeAttached();
  await captureScreen(page, 'home-done-offline');
});
