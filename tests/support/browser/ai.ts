import { expect } from '@playwright/test';

export async function submitText(page, text) {
  await page.getByTestId('ai-input').fill(text);
  await page.getByTestId('ai-send').click();
}

/** Sends `text` and waits for one more reply. */
export async function sendChatMessage(page, text) {
  const replyCount = await page.getByTestId('ai-reply').count();
  await submitText(page, text);
  await expect(page.getByTestId('ai-reply')).toHaveCount(replyCount + 1);
}

/** Holds `word` until its sheet opens. */
export async function longPressWord(page, word) {
  await page.getByTestId('reply-word').filter({ hasText: word }).first().hover();
  await page.mouse.down();
  await expect(page.getByTestId('selected-phrase')).toHaveText(word);
  await page.mouse.up();
}

/** Presses the translator's microphone until the timer has passed one second. `page.mouse.up()` releases it. */
export async function holdMicrophone(page) {
  await page.getByTestId('hold-to-record').hover();
  await page.mouse.down();
  await expect(page.getByTestId('recording-timer')).toHaveText(/^0:(?!00)/);
}
