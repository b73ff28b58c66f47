import { expect, test } from '@playwright/test';

import { CONSENTED_PROFILE, createKitchen, setAiUsage } from '@/tests/support/ai/aiAccount';
import { holdMicrophone, longPressWord, sendChatMessage, submitText } from '@/tests/support/browser/ai';
import { installFakeVoices } from '@/tests/support/browser/installFakeVoices';
import { openSignedInApp } from '@/tests/support/browser/openApp';

import { captureScreen, t } from './captureScreen';

function pressButton(page, key) {
  return page
    .getByRole('button', { name: t(key), exact: true })
    .last()
    .click();
}

async function closeOverlay(page, key) {
  await pressButton(page, key);
  await expect(page.locator('[aria-modal]')).toHaveCount(0);
}

function waitForText(page, key) {
  return expect(page.getByText(t(key), { exact: true }).last()).toBeVisible();
}

async function openHub(page, options = {}) {
  await installFakeVoices(page);
  await openSignedInApp(page, { profile: CONSENTED_PROFILE, ...options });
  await page.getByRole('tab', { name: t('shell.tabs.ai'), exact: true }).click();
}

async function startConversation(page) {
  await pressButton(page, 'ai.hub.startConversation');
  await page.getByTestId('start-conversation').click();
}

/** Captures the screen while the call of `functionName` that `sendRequest` makes is held back. */
async function captureWhilePending(page, functionName, name, sendRequest) {
  let resolveRoute;
  const heldRoute = new Promise((resolve) => (resolveRoute = resolve));
  await page.route(`**/${functionName}`, resolveRoute, { times: 1 });
  await sendRequest();
  const route = await heldRoute;
  await captureScreen(page, name);
  await route.continue();
}

async function captureOffline(page, name) {
  await page.context().setOffline(true);
  await waitForText(page, 'ai.offline.message');
  await captureScreen(page, name);
  await page.context().setOffline(false);
}

test('hub, conversation and assistant', async ({ page, context }) => {
  await context.grantPermissions(['microphone']);
  await openHub(page, {
    profile: {},
    prepare: (account) => Promise.all([createKitchen(account), setAiUsage(account.userId, 'free', 0)]),
  });
  await waitForText(page, 'ai.hub.noChats');
  await captureScreen(page, 'ai-hub-empty');

  await pressButton(page, 'ai.hub.startConversation');
  await page.getByRole('radio', { name: t('ai.conversation.ownScenario') }).click();
  await page.getByTestId('start-conversation').click();
  await captureScreen(page, 'ai-setup-own-scenario');
  await page.getByRole('radio', { name: t('ai.scenarios.cafe') }).click();
  await captureScreen(page, 'ai-setup');
  await page.getByTestId('start-conversation').click();
  await expect(page.getByTestId('practice-word')).toHaveCount(3);
  await captureScreen(page, 'ai-conversation-empty');

  await pressButton(page, 'ai.conversation.letAiStart');
  await waitForText(page, 'ai.consent.title');
  await captureScreen(page, 'ai-consent');
  await closeOverlay(page, 'ai.consent.accept');
  await expect(page.getByTestId('ai-reply')).toBeVisible();
  await captureWhilePending(page, 'aiRequest', 'ai-conversation-waiting', () =>
    submitText(page, 'Yo quiere un café'),
  );
  await expect(page.getByTestId('correction')).toBeVisible();
  await page
    .getByRole('button', { name: t('ai.chat.showTranslation') })
    .first()
    .click();
  await captureScreen(page, 'ai-conversation');

  await longPressWord(page, 'buena');
  await page.getByRole('button', { name: 'elección' }).click();
  await captureScreen(page, 'ai-save-phrase');
  await closeOverlay(page, 'common.close');
  await pressButton(page, 'ai.recording.speak');
  await expect(page.getByTestId('recording-timer')).toBeVisible();
  await captureScreen(page, 'ai-conversation-recording');
  await pressButton(page, 'ai.recording.cancel');
  await submitText(page, '/fail');
  await waitForText(page, 'ai.refusals.no_reply');
  await captureScreen(page, 'ai-conversation-failed');
  await page.getByTestId('ai-input').clear();
  await captureOffline(page, 'ai-conversation-offline');
  await pressButton(page, 'common.back');

  await page.getByTestId('open-assistant').click();
  await captureScreen(page, 'ai-assistant-empty');
  await pressButton(page, 'common.back');
  await page.getByRole('tab').first().click();
  await pressButton(page, 'home.review.start');
  await pressButton(page, 'study.menu.askAssistant');
  await expect(page.getByTestId('context-card')).toBeVisible();
  await captureScreen(page, 'ai-assistant-card');
  await sendChatMessage(page, t('ai.assistant.suggestions.examples'));
  await captureScreen(page, 'ai-assistant-answer');
  await pressButton(page, 'common.back');
  await pressButton(page, 'common.close');

  await page.getByRole('tab').last().click();
  await expect(page.getByTestId('recent-thread')).toHaveCount(2);
  await captureScreen(page, 'ai-hub');
  await captureOffline(page, 'ai-hub-offline');
});

test('right-to-left conversation at the fair-use limit', async ({ page }) => {
  await openHub(page, {
    profile: { ...CONSENTED_PROFILE, targetLang: 'ar' },
    prepare: ({ userId }) => setAiUsage(userId, 'premium', 299),
  });
  await startConversation(page);
  await sendChatMessage(page, 'صباح الخير!');
  await captureScreen(page, 'ai-conversation-arabic');
  await submitText(page, 'شكرًا');
  await waitForText(page, 'ai.quota.fairUseTitle');
  await captureScreen(page, 'ai-fair-use-limit');
});

test('used-up free quota', async ({ page }) => {
  await openHub(page, { prepare: ({ userId }) => setAiUsage(userId, 'free', 10) });
  await expect(page.getByTestId('ai-quota')).toBeVisible();
  await captureScreen(page, 'ai-hub-quota-used');
  await pressButton(page, 'ai.quota.upgrade');
  await expect(page.getByTestId('paywall-screen')).toBeVisible();
  await captureScreen(page, 'paywall-ai-quota');
});

test('Japanese conversation and card generation', async ({ page }) => {
  await openHub(page, { profile: { ...CONSENTED_PROFILE, targetLang: 'ja' } });
  await startConversation(page);
  await sendChatMessage(page, 'こんにちは');
  await longPressWord(page, '飲みます');
  await captureScreen(page, 'ai-save-word-japanese');
  await closeOverlay(page, 'common.close');
  await pressButton(page, 'common.back');

  await page.getByTestId('open-generate').click();
  await captureScreen(page, 'ai-generate-topic');
  await page.getByRole('radio', { name: t('ai.generate.text.name') }).click();
  await page.getByTestId('generate-cards').click();
  await captureScreen(page, 'ai-generate-text-invalid');
  await page.getByTestId('card-source-input').fill('今日はいい天気です。駅はどこですか？');
  await captureWhilePending(page, 'generateCards', 'ai-generate-waiting', () =>
    page.getByTestId('generate-cards').click(),
  );
  await page.getByRole('checkbox').nth(1).click();
  await captureScreen(page, 'ai-generate-review');
});

test('translator', async ({ page, context }) => {
  await context.grantPermissions(['microphone']);
  await openHub(page);
  await page.getByTestId('open-translator').click();
  await waitForText(page, 'ai.translator.emptyTitle');
  await captureScreen(page, 'ai-translator-empty');

  await holdMicrophone(page);
  await captureScreen(page, 'ai-translator-recording');
  await captureWhilePending(page, 'translate', 'ai-translator-waiting', () => page.mouse.up());
  await pressButton(page, 'ai.recording.type');
  await submitText(page, 'The weather is nice today.');
  await expect(page.getByTestId('translation')).toHaveCount(2);
  await pressButton(page, 'ai.recording.speak');
  await captureScreen(page, 'ai-translator');
  await captureOffline(page, 'ai-translator-offline');

  await context.clearPermissions();
  await page.getByTestId('hold-to-record').click({ delay: 200 });
  await waitForText(page, 'ai.recording.denied');
  await captureScreen(page, 'ai-translator-denied');
});
