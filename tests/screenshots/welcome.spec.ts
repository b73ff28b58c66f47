import { expect, test } from '@playwright/test';

import { ENDONYMS } from '@/locales/languageNames';
import { openApp, signIn } from '@/tests/support/browser/openApp';
import { createTestEmail, TEST_PASSWORD } from '@/tests/support/testDevice';

import { captureScreen, t } from './captureScreen';

function clickButton(page, key) {
  return page.getByRole('button', { name: t(key), exact: true }).click();
}

test('welcome and sign-in', async ({ page }) => {
  await openApp(page);
  await expect(page.getByTestId('welcome-screen')).toBeVisible();
  await captureScreen(page, 'welcome');

  await page.getByRole('button', { name: t('welcome.language') }).click();
  await expect(page.getByRole('radio').first()).toBeVisible();
  await captureScreen(page, 'welcome-language');
  await clickButton(page, 'common.close');

  await signIn(page, createTestEmail());
  await expect(page.getByText(t('welcome.errors.invalid_credentials'))).toBeVisible();
  await captureScreen(page, 'welcome-sign-in-refused');

  await clickButton(page, 'welcome.forgotPassword');
  await captureScreen(page, 'welcome-reset-password');
});

test('registration and onboarding', async ({ page }) => {
  await openApp(page);
  await clickButton(page, 'welcome.createAccount');
  await clickButton(page, 'welcome.register.submit');
  await expect(page.getByText(t('welcome.errors.invalid_email'))).toBeVisible();
  await captureScreen(page, 'welcome-register-invalid');

  const introRoute = new Promise((resolve) => page.route('**/startIntro', resolve, { times: 1 }));
  await page.getByTestId('email-input').fill(createTestEmail());
  await page.getByTestId('password-input').fill(TEST_PASSWORD);
  await clickButton(page, 'welcome.register.submit');
  await expect(page.getByText(t('onboarding.restore.title'))).toBeVisible();
  await captureScreen(page, 'restore');
  await (await introRoute).continue();

  await expect(page.getByRole('radio').first()).toBeVisible();
  await captureScreen(page, 'onboarding-native-language');
  await clickButton(page, 'common.back');
  await captureScreen(page, 'onboarding-sign-out');
  await clickButton(page, 'common.cancel');
  await clickButton(page, 'common.continue');

  await page.getByRole('radio').first().click();
  await captureScreen(page, 'onboarding-target-language');
  await page.getByRole('textbox').pressSequentially('swahili');
  await expect(page.getByRole('radio')).toContainText([ENDONYMS.sw]);
  await captureScreen(page, 'onboarding-language-search');
  await clickButton(page, 'common.continue');
  await captureScreen(page, 'onboarding-level');
  await clickButton(page, 'common.continue');
  await captureScreen(page, 'onboarding-daily-goal');
  await clickButton(page, 'onboarding.finish');

  await expect(page.getByTestId('home-screen')).toBeVisible();
  await captureScreen(page, 'home-empty');
});
