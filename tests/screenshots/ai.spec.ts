import { expect, test } from '@playwright/test';

import { CONSENTED_PROFILE, createKitchen, setAiUsage } from '@/tests/support/ai/aiAccount';
import { holdMicrophone, longPressWord, sendChatMessage, submitText } from '@/tests/support/browser/ai';
import { installFakeVoices } from '@/tests/support/browser/installFakeVoices';
import { openSignedInApp } from '@/tests/support/browser/openApp';

import { captureScreen, t } from './captureScreen';
import {
  captureScrolledTo,
  captureWithTestId,
  captureWithText,
  closeOverlay,
  openTab,
  pressButton,
  suspendRequests,
} from './pageActions';

const USER_COLLECTION_QUERY = /users\/[^/]+:runQuery/;
const MESSAGE_QUERY = /chatThreads\/[^/]+:runQuery/;

async function openHub(page, options = {}) {
  await installFakeVoices(page);
  await openSignedInApp(page, { profile: CONSENTED_PROFILE, ...options });
  await openTab(page, 'ai');
}

async function startConversation(page) {
  await pressButton(page, 'ai.hub.startConversation');
  await page.getByTestId('start-conversation').click();
}

/** Captures the screen while the call of `functionName` that `sendRequest` makes is pending. */
async function captureWhilePending(page, functionName, name, sendRequest) {
  const settleRequests = await suspendRequests(page, `**/${functionName}`);
  await Promise.all([page.waitForRequest(`**/${functionName}`), sendRequest()]);
  await captureScreen(page, name);
  await settleRequests('continue');
}

async function captureOffline(page, name) {
  await page.context().setOffline(true);
  await captureWithText(page, 'common.offline.title', name);
  await page.context().setOffline(false);
}

test('hub, conversation and assistant', async ({ page, context }) => {
  await context.grantPermissions(['microphone']);
  await openHub(page, {
    profile: {},
    prepare: (account) => Promise.all([createKitchen(account), setAiUsage(account.userId, 'free', 0)]),
  });
  await captureWithText(page, 'ai.hub.noChats', 'ai-hub-empty');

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
  await captureWithText(page, 'ai.consent.title', 'ai-consent');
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
  await captureWithTestId(page, 'recording-timer', 'ai-conversation-recording');
  await pressButton(page, 'ai.recording.cancel');
  await submitText(page, '/fail');
  await captureWithText(page, 'ai.refusals.no_reply', 'ai-conversation-failed');
  await page.getByTestId('ai-input').clear();
  await captureOffline(page, 'ai-conversation-offline');
  await pressButton(page, 'common.back');

  await page.getByTestId('open-assistant').click();
  await captureScreen(page, 'ai-assistant-empty');
  await pressButton(page, 'common.back');
  await openTab(page, 'home');
  await pressButton(page, 'home.review.start');
  await pressButton(page, 'study.menu.askAssistant');
  await captureWithTestId(page, 'context-card', 'ai-assistant-card');
  await sendChatMessage(page, t('ai.assistant.suggestions.examples'));
  await captureScreen(page, 'ai-assistant-answer');
  await pressButton(page, 'common.back');
  await pressButton(page, 'common.close');

  await openTab(page, 'ai');
  await expect(page.getByTestId('recent-thread')).toHaveCount(2);
  await captureScreen(page, 'ai-hub');
  await captureOffline(page, 'ai-hub-offline');
  await captureScrolledTo(page, 'ai.hub.recent', 'ai-hub-recent');
});

test('chat history while loading, after a failure and offline', async ({ page }) => {
  await openHub(page);
  await pressButton(page, 'ai.hub.startConversation');
  await page.getByRole('radio', { name: t('ai.conversation.ownScenario') }).click();
  await page
    .getByLabel(t('ai.conversation.ownScenarioLabel'))
    .fill(t('ai.conversation.ownScenarioPlaceholder'));
  await page.getByTestId('start-conversation').click();
  await sendChatMessage(page, 'Buenos días');

  await page.reload();
  const settleThreadQueries = await suspendRequests(page, USER_COLLECTION_QUERY);
  await openTab(page, 'ai');
  await captureScrolledTo(page, 'common.loading', 'ai-hub-loading');
  await settleThreadQueries('abort');
  await captureScrolledTo(page, 'ai.history.failed', 'ai-hub-failed');
  await pressButton(page, 'common.retry');

  const settleMessageQueries = await suspendRequests(page, MESSAGE_QUERY);
  await page.getByTestId('recent-thread').click();
  await captureWithTestId(page, 'conversation-screen', 'ai-history-loading');
  await settleMessageQueries('abort');
  await captureWithText(page, 'ai.history.failed', 'ai-history-failed');
  await captureOffline(page, 'ai-history-offline');
  await captureWithTestId(page, 'ai-reply', 'ai-history');
  await pressButton(page, 'ai.chat.delete');
  await captureWithText(page, 'ai.history.deleteMessage', 'ai-delete-chat');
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
  await captureWithText(page, 'ai.quota.fairUseTitle', 'ai-fair-use-limit');
});

test('used-up free quota', async ({ page }) => {
  await openHub(page, { prepare: ({ userId }) => setAiUsage(userId, 'free', 10) });
  await captureWithTestId(page, 'ai-quota', 'ai-hub-quota-used');
  await pressButton(page, 'ai.quota.upgrade');
  await captureWithTestId(page, 'paywall-screen', 'paywall-ai-quota');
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
  await page.getByTestId('add-generated-cards').click();
  await captureWithText(page, 'courseEditor.picker.empty', 'ai-generate-choose-set');
});

test('translator', async ({ page, context }) => {
  await context.grantPermissions(['microphone']);
  await openHub(page);
  await page.getByTestId('open-translator').click();
  await captureWithText(page, 'ai.translator.emptyTitle', 'ai-translator-empty');

  await holdMicrophone(page);
  await captureScreen(page, 'ai-translator-recording');
  await captureWhilePending(page, 'translate', 'ai-translator-waiting', () => page.mouse.up());
  await pressButton(page, 'ai.recording.type');
  await submitText(page, 'The weather is nice today.');
  await expect(page.getByTestId('translation')).toHaveCount(2);
  await pressButton(page, 'ai.recording.speak');
  await captureScreen(page, 'ai-translator');
  await pressButton(page, 'ai.recording.type');
  await submitText(page, '/fail');
  await captureWithText(page, 'ai.refusals.no_reply', 'ai-translator-failed');
  await page.getByTestId('ai-input').clear();
  await pressButton(page, 'ai.recording.speak');
  await captureOffline(page, 'ai-translator-offline');

  await context.clearPermissions();
  await page.getByTestId('hold-to-record').click({ delay: 200 });
  await captureWithText(page, 'ai.recording.denied', 'ai-translator-denied');
});
