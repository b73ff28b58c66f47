import { expect, test } from '@playwright/test';

import { openApp, openSignedInApp, signIn } from '@/tests/support/browser/openApp';
import { createStudiedCourse } from '@/tests/support/createStudiedCourse';
import { createOnboardedUser, createTestDevice } from '@/tests/support/testDevice';

import { t } from './captureScreen';
import { injectFault } from './injectFault';
import { captureWithText, openTab, pressButton, pressRow } from './pageActions';

test('a screen that throws while rendering', async ({ page }) => {
  await openSignedInApp(page);
  // The import screen rounds its size limits as it renders.
  const removeFault = await injectFault(page, 'Math.ceil', 'Injected rendering error');
  await pressRow(page, 'home.empty.import');
  await captureWithText(page, 'shell.crash.title', 'recovery-crash');

  await removeFault();
  await pressButton(page, 'common.retry');
  await expect(page.getByText(t('import.source.fileTitle'))).toBeVisible();
});

test('local data that cannot be opened', async ({ page }) => {
  const [{ email }] = await Promise.all([createOnboardedUser(createTestDevice()), openApp(page)]);
  await expect(page.getByTestId('welcome-screen')).toBeVisible();
  const removeFault = await injectFault(page, 'Storage.prototype.getItem', 'EIO');
  await signIn(page, email);
  await captureWithText(page, 'shell.openFailed.title', 'recovery-open-failed');

  await removeFault();
  await pressButton(page, 'common.retry');
  await expect(page.getByTestId('home-screen')).toBeVisible();
});

test('cards that cannot be read', async ({ page }) => {
  await openSignedInApp(page, {
    prepare: (user) => createStudiedCourse(user, { title: 'Kitchen', cardCount: 3, reviewTimes: [] }),
  });
  await expect(page.getByText(t('sync.synced'))).toBeAttached();
  // The reload empties the in-memory cache of cards.
  await page.reload();
  await expect(page.getByText(t('sync.synced'))).toBeAttached();
  await injectFault(page, 'CacheStorage.prototype.match', 'EIO');

  await pressButton(page, 'home.review.start');
  await captureWithText(page, 'study.loadFailed.title', 'study-load-failed');
  await pressButton(page, 'common.close');
  await openTab(page, 'myCourses');
  await page.getByTestId('own-course').getByText('Kitchen').click();
  await captureWithText(page, 'courseEditor.loadFailed', 'editor-load-failed');
});
