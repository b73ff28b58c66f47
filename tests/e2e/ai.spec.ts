import { expect, test } from '@playwright/test';

import { CONSENTED_PROFILE, countAiRequests, createKitchen } from '@/tests/support/ai/aiAccount';
import { holdMicrophone, longPressWord, sendChatMessage } from '@/tests/support/browser/ai';
import { clickButton } from '@/tests/support/browser/clickButton';
import { openSignedInApp } from '@/tests/support/browser/openApp';

const WEBM_SIGNATURE = '1a45dfa3';

async function completeTurn(page) {
  const user = await openSignedInApp(page, { profile: CONSENTED_PROFILE, prepare: createKitchen });
  await page.getByRole('tab', { name: 'AI' }).click();
  await clickButton(page, 'Start a conversation');
  await page.getByTestId('start-conversation').click();
  await sendChatMessage(page, 'Yo quiere un café');
  return user;
}

test('a turn reads top to bottom', async ({ page }) => {
  await completeTurn(page);

  const [messageBox, correctionBox, replyBox] = await Promise.all(
    ['user-message', 'correction', 'ai-reply'].map((testId) => page.getByTestId(testId).boundingBox()),
  );
  expect(correctionBox.y).toBeGreaterThan(messageBox.y);
  expect(replyBox.y).toBeGreaterThan(correctionBox.y);
});

test('a long-pressed phrase becomes the fourth card of Kitchen', async ({ page }) => {
  const { userId } = await completeTurn(page);

  await longPressWord(page, 'quieres');
  await clickButton(page, 'tomar');
  await clickButton(page, 'Add to flashcards');
  await page.getByRole('dialog').getByRole('button', { name: 'Kitchen' }).click();
  await expect(page.getByTestId('card-back-input')).toHaveValue('you want to drink');
  await page.getByTestId('save-card').click();
  await clickButton(page, 'Back');
  await page.getByRole('tab', { name: 'My courses' }).click();

  await page.getByTestId('own-course').getByText('Kitchen').click();
  await expect(page.getByText('4 cards', { exact: true })).toBeVisible();
  await expect(page.getByText('quieres tomar', { exact: true })).toBeVisible();
  expect(await countAiRequests(userId)).toBe(1);
});

test('a held recording is uploaded, translated and kept in the history', async ({ page, context }) => {
  await context.grantPermissions(['microphone']);
  await openSignedInApp(page, { profile: CONSENTED_PROFILE });
  await page.getByRole('tab', { name: 'AI' }).click();
  await page.getByTestId('open-translator').click();
  const upload = page.waitForRequest(
    (request) => request.url().endsWith('/translate') && request.method() === 'POST',
  );

  await holdMicrophone(page);
  await page.mouse.up();

  const recording = Buffer.from((await upload).postDataJSON().data.audioBase64, 'base64');
  expect(recording.subarray(0, 4).toString('hex')).toBe(WEBM_SIGNATURE);
  await expect(page.getByTestId('translated')).toContainText('¿Dónde está la estación?');

  await page.reload();
  await page.getByRole('tab', { name: 'AI' }).click();
  await page.getByTestId('open-translator').click();
  await expect(page.getByTestId('transcript')).toContainText('Where is the station?');
});
