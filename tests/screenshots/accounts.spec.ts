import { expect, test } from '@playwright/test';

import { HOUR_MS } from '@/domain/localDate';
import { createTestPhoneNumber, getOtherCode } from '@/tests/support/accounts/inbox';
import {
  addVirtualAuthenticator,
  enterLatestCode,
  openSignInMethod,
  submitDestination,
} from '@/tests/support/browser/accounts';
import { openApp } from '@/tests/support/browser/openApp';
import { createTestEmail } from '@/tests/support/testDevice';

import { captureScreen, t } from './captureScreen';
import { failNextCall, stubNextCall } from './pageActions';

function clickButton(page, key, parameters = undefined) {
  return page
    .getByRole('button', { name: t(key, parameters) })
    .last()
    .click();
}

async function captureWithText(page, text, name) {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, name);
}

test('sign-in by e-mailed code', async ({ page }) => {
  const email = createTestEmail();
  await openApp(page);
  await openSignInMethod(page, 'email-code-sign-in');
  await captureWithText(page, t('signIn.email.title'), 'accounts-email');

  await stubNextCall(page, 'sendSignInCode', { status: 'rate_limited', retryAfterMs: 3 * HOUR_MS });
  await submitDestination(page, email);
  await captureWithText(page, t('signIn.code.enterEarlierCode'), 'accounts-email-rate-limited');

  await submitDestination(page, email);
  await captureWithText(page, t('signIn.email.codeTitle'), 'accounts-email-code');
  await enterLatestCode(page, email, getOtherCode);
  await captureWithText(page, t('signIn.errors.wrong_code'), 'accounts-email-code-wrong');
});

test('sign-in by phone', async ({ page, context }) => {
  await openApp(page);
  await openSignInMethod(page, 'phone-code-sign-in');
  await captureWithText(page, t('signIn.phone.title'), 'accounts-phone');
  await submitDestination(page, '+44 74');
  await captureWithText(page, t('signIn.phone.invalid'), 'accounts-phone-invalid');

  await submitDestination(page, createTestPhoneNumber());
  await expect(page.getByTestId('code-input')).toBeVisible();
  await context.setOffline(true);
  await captureWithText(page, t('common.offline.title'), 'accounts-phone-code-offline');
});

test('sign-in by passkey', async ({ page }) => {
  await addVirtualAuthenticator(page);
  await openApp(page);
  await openSignInMethod(page, 'passkey-sign-in');
  await expect(page.getByRole('button', { name: t('signIn.passkey.submit') })).toBeEnabled();
  await captureScreen(page, 'accounts-passkey-sign-in');

  await failNextCall(page, 'startPasskeySignIn');
  await clickButton(page, 'signIn.passkey.submit');
  await captureWithText(page, t('welcome.errors.unreachable'), 'accounts-passkey-sign-in-failed');
});
