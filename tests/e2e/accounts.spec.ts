import { expect, test } from '@playwright/test';

import { findDocumentPaths } from '@/tests/support/accounts/emulatorAdmin';
import { createTestPhoneNumber } from '@/tests/support/accounts/inbox';
import {
  addVirtualAuthenticator,
  enterLatestCode,
  openSignInMethod,
  submitDestination,
} from '@/tests/support/browser/accounts';
import { clickButton } from '@/tests/support/browser/clickButton';
import { openApp, openSignedInApp } from '@/tests/support/browser/openApp';
import { createTestEmail } from '@/tests/support/testDevice';

for (const [channel, createAddress] of Object.entries({
  email: createTestEmail,
  phone: createTestPhoneNumber,
})) {
  test(`a new user signs in with the code sent by ${channel}`, async ({ page }) => {
    const address = createAddress();
    await openApp(page);

    await openSignInMethod(page, `${channel}-code-sign-in`);
    await submitDestination(page, address);
    await enterLatestCode(page, address);

    await expect(page.getByRole('radio', { name: 'English' })).toBeVisible();
  });
}

test('a passkey signs in once per assertion, and the account is then deleted without a trace', async ({
  page,
}) => {
  await addVirtualAuthenticator(page);
  const { email, userId } = await openSignedInApp(page);

  await test.step('add a passkey', async () => {
    await clickButton(page, 'Profile');
    await clickButton(page, /^Passkeys/);
    await clickButton(page, 'Add a passkey');
    await clickButton(page, 'Email me a code');
    await enterLatestCode(page, email);
    await expect(page.getByText('Not used yet')).toBeVisible();
  });

  await test.step('sign in on a new installation, and replay the assertion', async () => {
    await page.evaluate(() => localStorage.clear());
    await page.reload();
    const [request] = await Promise.all([
      page.waitForRequest('**/finishPasskeySignIn'),
      openSignInMethod(page, 'passkey-sign-in'),
    ]);
    await expect(page.getByTestId('home-screen')).toBeVisible();

    const replayResponse = await page.request.post(request.url(), { data: request.postDataJSON() });
    expect(await replayResponse.json()).toEqual({ result: { status: 'passkey_failed' } });
  });

  await test.step('delete the account', async () => {
    await clickButton(page, 'Profile');
    await clickButton(page, /^Delete account/);
    await page.getByTestId('deletion-confirmation-input').fill('DELETE');
    await clickButton(page, 'Delete my account');

    await expect(page.getByText('Your account has been deleted.')).toBeVisible();
    await expect.poll(() => findDocumentPaths([userId, email])).toEqual([`deletedUsers/${userId}`]);
    await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(userId);
  });
});
