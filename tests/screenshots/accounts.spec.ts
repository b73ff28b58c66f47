import { expect, test } from '@playwright/test';

import { HOUR_MS } from '@/domain/localDate';
import { createTestPhoneNumber, getOtherCode } from '@/tests/support/accounts/inbox';
import { giveBillingData } from '@/tests/support/billing/giveBillingData';
import {
  addVirtualAuthenticator,
  enterLatestCode,
  openSignInMethod,
  submitDestination,
} from '@/tests/support/browser/accounts';
import { openApp, openSignedInApp } from '@/tests/support/browser/openApp';
import { createTestEmail } from '@/tests/support/testDevice';

import { captureScreen, t } from './captureScreen';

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

function stubNextCall(page, functionName, result) {
  return page.route(`**/${functionName}`, (route) => route.fulfill({ json: { result } }), { times: 1 });
}

function failNextCall(page, functionName) {
  return page.route(`**/${functionName}`, (route) => route.abort(), { times: 1 });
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

test('passkeys', async ({ page, context }) => {
  await addVirtualAuthenticator(page);
  const { email } = await openSignedInApp(page);
  await failNextCall(page, 'getSignInMethods');
  await clickButton(page, 'home.profile');
  await clickButton(page, 'passkeys.title');
  await captureWithText(page, t('welcome.errors.unreachable'), 'accounts-passkeys-failed');
  await context.setOffline(true);
  await captureWithText(page, t('passkeys.offline'), 'accounts-passkeys-offline');
  await context.setOffline(false);
  await captureWithText(page, t('passkeys.emptyTitle'), 'accounts-passkeys-empty');

  await clickButton(page, 'passkeys.add');
  await captureWithText(page, t('signIn.email.sendToMe'), 'accounts-passkeys-confirm-email');
  await clickButton(page, 'signIn.email.sendToMe');
  await captureWithText(page, t('signIn.email.codeHint'), 'accounts-passkeys-confirm-code');
  await enterLatestCode(page, email);
  await captureWithText(page, t('passkeys.neverUsed'), 'accounts-passkeys-list');

  await clickButton(page, 'passkeys.add');
  await captureWithText(page, t('signIn.errors.passkey_exists'), 'accounts-passkeys-duplicate');
  await page.getByTestId('remove-passkey').click();
  await captureWithText(page, t('passkeys.removal.title'), 'accounts-passkeys-remove');
});

test('deleting the account', async ({ page, context }) => {
  const { email } = await openSignedInApp(page);
  await clickButton(page, 'home.profile');
  await clickButton(page, 'deleteAccount.title');
  await captureWithText(page, t('deleteAccount.summaryTitle'), 'accounts-delete');
  await context.setOffline(true);
  await captureWithText(page, t('deleteAccount.offline'), 'accounts-delete-offline');
  await context.setOffline(false);

  await page.getByTestId('deletion-confirmation-input').fill(t('deleteAccount.confirmationWord'));
  await failNextCall(page, 'deleteAccount');
  await clickButton(page, 'deleteAccount.submit');
  await captureWithText(page, t('deleteAccount.failed'), 'accounts-delete-failed');

  await stubNextCall(page, 'deleteAccount', { status: 'reauthentication_required' });
  await clickButton(page, 'deleteAccount.submit');
  await captureWithText(page, t('signIn.email.sendToMe'), 'accounts-delete-reauthentication');
  await clickButton(page, 'signIn.email.sendToMe');
  await enterLatestCode(page, email);
  await captureWithText(page, t('deleteAccount.done'), 'accounts-deleted');
});

test('deleting the account of a subscriber', async ({ page }) => {
  await openSignedInApp(page, { prepare: ({ userId }) => giveBillingData(userId) });
  await clickButton(page, 'home.profile');
  await clickButton(page, 'deleteAccount.title');
  await captureWithText(page, t('deleteAccount.subscription.title'), 'accounts-delete-subscriber');
});
