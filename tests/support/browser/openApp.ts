import path from 'node:path';

import { expect } from '@playwright/test';

import { readEmulatorPorts } from '@/dev/launcher/emulatorEnvironment';
import { PREVIEW_DIRECTORY } from '@/dev/launcher/projectPaths';
import { createOnboardedUser, createTestDevice, TEST_PASSWORD } from '@/tests/support/testDevice';

export async function openApp(page) {
  await page.addInitScript((ports) => (window.emulatorPorts = ports), readEmulatorPorts());
  await page.goto('/');
}

export async function signIn(page, email, password = TEST_PASSWORD) {
  await page.getByTestId('welcome-sign-in').click();
  await page.getByTestId('email-input').fill(email);
  await page.getByTestId('password-input').fill(password);
  await page.getByTestId('password-input').press('Enter');
}

/** Opens the app on Home. Takes the options of createTestDevice and createOnboardedUser. */
export async function openSignedInApp(page, options = {}) {
  const [user] = await Promise.all([createOnboardedUser(createTestDevice(options), options), openApp(page)]);
  await signIn(page, user.email);
  await expect(page.getByTestId('home-screen')).toBeVisible();
  return user;
}

/** An installed app starts without a connection. The preview's files come from the disk to match that. */
export async function reloadOffline(page) {
  // Chromium treats a page without a server address as public, and then blocks its loopback requests.
  await page.context().grantPermissions(['local-network-access']);
  await page.route(`${process.env.PREVIEW_URL}/**`, (route) => {
    const { pathname } = new URL(route.request().url());
    return route.fulfill({
      path: path.join(PREVIEW_DIRECTORY, pathname === '/' ? 'index.html' : decodeURI(pathname)),
    });
  });
  await page.reload();
}
