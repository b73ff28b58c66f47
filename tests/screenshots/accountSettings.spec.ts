import { test } from '@playwright/test';

import { giveBillingData } from '@/tests/support/billing/giveBillingData';
import { addVirtualAuthenticator, enterLatestCode } from '@/tests/support/browser/accounts';
import { openSignedInApp } from '@/tests/support/browser/openApp';

import { t } from './captureScreen';
import {
  captureWithTestId,
  captureWithText,
  failNextCall,
  pressButton,
  pressRow,
  stubNextCall,
} from './pageActions';

test('passkeys', async ({ page, context }) => {
  await addVirtualAuthenticator(page);
  const { email } = await openSignedInApp(page);
  await failNextCall(page, 'getSignInMethods');
  await pressButton(page, 'home.profile');
  await pressRow(page, 'passkeys.title');
  await captureWithText(page, 'welcome.errors.unreachable', 'accounts-passkeys-failed');
  await context.setOffline(true);
  await captureWithText(page, 'passkeys.offline', 'accounts-passkeys-offline');
  await context.setOffline(false);
  await captureWithText(page, 'passkeys.emptyTitle', 'accounts-passkeys-empty');

  await pressButton(page, 'passkeys.add');
  await captureWithText(page, 'signIn.email.sendToMe', 'accounts-passkeys-confirm-email');
  await pressButton(page, 'signIn.email.sendToMe');
  await captureWithText(page, 'signIn.email.codeHint', 'accounts-passkeys-confirm-code');
  await enterLatestCode(page, email);
  await captureWithTestId(page, 'remove-passkey', 'accounts-passkeys-list');
  await context.setOffline(true);
  await captureWithText(page, 'common.offline.message', 'accounts-passkeys-list-offline');
  await context.setOffline(false);

  await pressButton(page, 'passkeys.add');
  await captureWithText(page, 'signIn.errors.passkey_exists', 'accounts-passkeys-duplicate');
  await page.getByTestId('remove-passkey').click();
  await captureWithText(page, 'passkeys.removal.title', 'accounts-passkeys-remove');
});

test('deleting the account', async ({ page, context }) => {
  const { email } = await openSignedInApp(page);
  await pressButton(page, 'home.profile');
  await pressRow(page, 'deleteAccount.title');
  await captureWithText(page, 'deleteAccount.summaryTitle', 'accounts-delete');
  await context.setOffline(true);
  await captureWithText(page, 'deleteAccount.offline', 'accounts-delete-offline');
  await context.setOffline(false);

  await page.getByTestId('deletion-confirmation-input').fill(t('deleteAccount.confirmationWord'));
  await failNextCall(page, 'deleteAccount');
  await pressButton(page, 'deleteAccount.submit');
  await captureWithText(page, 'deleteAccount.failed', 'accounts-delete-failed');

  await stubNextCall(page, 'deleteAccount', { status: 'reauthentication_required' });
  await pressButton(page, 'deleteAccount.submit');
  await captureWithText(page, 'signIn.email.sendToMe', 'accounts-delete-reauthentication');
  await pressButton(page, 'signIn.email.sendToMe');
  await enterLatestCode(page, email);
  await captureWithText(page, 'deleteAccount.done', 'accounts-deleted');
});

test('deleting the account of a subscriber', async ({ page }) => {
  await openSignedInApp(page, { prepare: ({ userId }) => giveBillingData(userId) });
  await pressButton(page, 'home.profile');
  await pressRow(page, 'deleteAccount.title');
  await captureWithText(page, 'deleteAccount.subscription.title', 'accounts-delete-subscriber');
});
