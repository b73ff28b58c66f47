import { expect, test } from '@playwright/test';

import { clickButton } from '@/tests/support/browser/clickButton';
import { openApp, reloadOffline } from '@/tests/support/browser/openApp';
import { gradeCards } from '@/tests/support/browser/study';
import { readCollection, server } from '@/tests/support/server';
import { createTestEmail, TEST_PASSWORD } from '@/tests/support/testDevice';

const WORD_LIST = 'la cuchara\tspoon\nel tenedor\tfork\nel cuchillo\tknife\nla olla\tpot\nel horno\toven';

test('a new user imports a list, studies it offline, and the logs reach the server', async ({
  page,
  context,
}) => {
  const email = createTestEmail();
  async function readServerGrades() {
    const { uid } = await server.auth.getUserByEmail(email);
    const logs = await readCollection(`users/${uid}/reviewLogs`);
    return logs.sort((first, second) => first.reviewedAt - second.reviewedAt).map((log) => log.grade);
  }

  await test.step('register and onboard', async () => {
    await openApp(page);
    await clickButton(page, 'Create account');
    await page.getByTestId('email-input').fill(email);
    await page.getByTestId('password-input').fill(TEST_PASSWORD);
    await page.getByTestId('password-input').press('Enter');
    await clickButton(page, 'Continue');
    await page.getByRole('textbox').fill('Spanish');
    await page.getByRole('radio', { name: /Spanish/ }).click();
    await clickButton(page, 'Continue');
    await clickButton(page, 'Continue');
    await clickButton(page, 'Start learning');
  });

  await test.step('import pasted text', async () => {
    await page.getByRole('button', { name: 'Import your cards' }).click();
    await page.getByRole('textbox', { name: 'Or paste a list' }).fill(WORD_LIST);
    await clickButton(page, 'Continue');
    await clickButton(page, 'Import 5 cards');
  });

  await test.step('study offline', async () => {
    await context.setOffline(true);
    await clickButton(page, 'Study now');
    await expect(page.getByTestId('card-prompt')).toHaveText('la cuchara');
    await gradeCards(page, [5, 2, 4]);
  });

  await test.step('reload and finish, still offline', async () => {
    await reloadOffline(page);
    await expect(page.getByLabel('New cards: 2')).toBeVisible();
    await clickButton(page, 'Review now');
    await expect(page.getByTestId('card-prompt')).toHaveText('la olla');
    await gradeCards(page, [1, 3, 4]);
    await expect(page.getByTestId('study-summary')).toContainText('2 cards studied');
    expect(await readServerGrades()).toEqual([]);
  });

  await test.step('reconnect', async () => {
    await context.setOffline(false);
    await expect(page.getByTestId('study-summary')).toContainText('Everything is synced');
    expect(await readServerGrades()).toEqual([5, 2, 4, 1, 3, 4]);
  });
});
