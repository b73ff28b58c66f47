import { expect, test } from '@playwright/test';

import { DAY_MS } from '@/domain/localDate';
import { PULL_PAGE_SIZE } from '@/domain/sync/contracts';
import { ENDONYMS } from '@/locales/languageNames';
import { openApp, openSignedInApp, signIn } from '@/tests/support/browser/openApp';
import { server } from '@/tests/support/server';
import { addCourse } from '@/tests/support/syncFixtures';
import {
  createOnboardedUser,
  createTestDevice,
  createTestEmail,
  TEST_PASSWORD,
} from '@/tests/support/testDevice';

import { captureScreen, t } from './captureScreen';
import { captureWhenVisible, captureWithText, pressButton, suspendRequests } from './pageActions';

test('welcome and sign-in', async ({ page, context }) => {
  const email = createTestEmail();
  await openApp(page);
  await expect(page.getByTestId('welcome-screen')).toBeVisible();
  await captureScreen(page, 'welcome');

  await page.getByRole('button', { name: t('welcome.language') }).click();
  await expect(page.getByRole('radio').first()).toBeVisible();
  await captureScreen(page, 'welcome-language');
  await pressButton(page, 'common.close');

  await signIn(page, email);
  await captureWithText(page, 'welcome.errors.invalid_credentials', 'welcome-sign-in-refused');

  await context.setOffline(true);
  await pressButton(page, 'welcome.signIn.submit');
  await captureWithText(page, 'welcome.errors.unreachable', 'welcome-sign-in-offline');
  await context.setOffline(false);

  await pressButton(page, 'welcome.forgotPassword');
  await pressButton(page, 'welcome.resetPassword.submit');
  await captureWhenVisible(page, page.getByText(email), 'welcome-reset-password');
});

test('an expired sign-in', async ({ page }) => {
  const { userId } = await openSignedInApp(page);
  await server.auth.updateUser(userId, { disabled: true });
  // The server refuses the token refresh that follows the ID token's expiry.
  await page.clock.install({ time: Date.now() + DAY_MS });
  await page.getByTestId('sync-status').click();
  await captureWithText(page, 'welcome.sessionExpired', 'welcome-session-expired');
});

test('registration and onboarding', async ({ page, context }) => {
  await openApp(page);
  await pressButton(page, 'welcome.createAccount');
  await pressButton(page, 'welcome.register.submit');
  await captureWithText(page, 'welcome.errors.invalid_email', 'welcome-register-invalid');

  const settleRequests = await suspendRequests(page, '**/startIntro');
  await page.getByTestId('email-input').fill(createTestEmail());
  await page.getByTestId('password-input').fill(TEST_PASSWORD);
  await pressButton(page, 'welcome.register.submit');
  await captureWithText(page, 'onboarding.restore.title', 'restore');
  await context.setOffline(true);
  await settleRequests('abort');
  await captureWithText(page, 'onboarding.restore.failedTitle', 'restore-offline');
  await context.setOffline(false);

  await expect(page.getByRole('radio').first()).toBeVisible();
  await captureScreen(page, 'onboarding-native-language');
  await pressButton(page, 'common.back');
  await captureScreen(page, 'onboarding-sign-out');
  await pressButton(page, 'common.cancel');
  await pressButton(page, 'common.continue');

  await page.getByRole('radio').first().click();
  await captureScreen(page, 'onboarding-target-language');
  await page.getByRole('textbox').pressSequentially('swahili');
  await expect(page.getByRole('radio')).toContainText([ENDONYMS.sw]);
  await captureScreen(page, 'onboarding-language-search');
  await pressButton(page, 'common.continue');
  await captureScreen(page, 'onboarding-level');
  await pressButton(page, 'common.continue');
  await captureScreen(page, 'onboarding-daily-goal');
  await pressButton(page, 'onboarding.finish');

  await expect(page.getByTestId('home-screen')).toBeVisible();
});

test('the restore progress on a new device', async ({ page }) => {
  const { email } = await createOnboardedUser(createTestDevice(), {
    prepare: ({ database }) => addCourse(database, 1.5 * PULL_PAGE_SIZE),
  });
  const settleRequests = await suspendRequests(page, '**/pullChanges');
  // The latest route takes precedence, so only the first page is delivered.
  await page.route('**/pullChanges', (route) => route.continue(), { times: 1 });
  await openApp(page);
  await signIn(page, email);
  await captureWithText(page, 'sync.restoring', 'restore-progress');

  await settleRequests('continue');
  await expect(page.getByTestId('home-screen')).toBeVisible();
});
