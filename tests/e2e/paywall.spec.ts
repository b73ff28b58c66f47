import { expect, test } from '@playwright/test';

import { importCourseOnSale, prepareFreeUser } from '@/tests/support/billing/accessFixtures';
import { enableFakeStorePanel, pressFakeStoreControl } from '@/tests/support/browser/fakeStorePanel';
import { openSignedInApp } from '@/tests/support/browser/openApp';

test('a pending subscription survives a reload, opens the course when approved, and locks it when refunded', async ({
  page,
}) => {
  const course = await importCourseOnSale({ title: 'Business English', cardCount: 3 });
  await enableFakeStorePanel(page);
  await openSignedInApp(page, { prepare: prepareFreeUser(course) });
  await page.getByRole('button', { name: course.title }).click();
  await pressFakeStoreControl(page, 'stay_pending');
  await page.getByRole('button', { name: 'Start free trial' }).click();
  await expect(page.getByText('Your payment is pending')).toBeVisible();

  await page.reload();
  await expect(page.getByText('Your access has ended')).toBeVisible();
  await pressFakeStoreControl(page, 'Approve');
  await expect(page.getByLabel('New cards: 3')).toBeVisible();

  await pressFakeStoreControl(page, 'Refund');
  await expect(page.getByText('Your access has ended')).toBeVisible();
  await expect(page.getByLabel('New cards: 3')).toBeHidden();
});
