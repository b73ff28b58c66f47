import { expect } from '@playwright/test';

import { readLatestCode } from '@/tests/support/accounts/inbox';

export async function addVirtualAuthenticator(page) {
  const devToolsSession = await page.context().newCDPSession(page);
  await devToolsSession.send('WebAuthn.enable');
  await devToolsSession.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
      automaticPresenceSimulation: true,
    },
  });
}

export async function openSignInMethod(page, testId) {
  await page.getByTestId('welcome-sign-in').click();
  await page.getByTestId(testId).click();
}

export async function submitDestination(page, address) {
  await page.getByTestId('destination-input').fill(address);
  await page.getByTestId('destination-input').press('Enter');
}

export async function enterLatestCode(page, address, transformCode = (code) => code) {
  await expect(page.getByTestId('code-input')).toBeVisible();
  await page.getByTestId('code-input').fill(transformCode(await readLatestCode(address)));
}
