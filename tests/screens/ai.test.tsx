import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { BackendError } from '@/services/backend';
import { CONSENTED_PROFILE, countAiRequests, createKitchen, setAiUsage } from '@/tests/support/ai/aiAccount';
import {
  advanceTime,
  enterText,
  launchSignedInApp,
  openTab,
  pressButton,
  restartApp,
  setAppState,
  setOnline,
} from '@/tests/support/launchApp';
import { pressRole } from '@/tests/support/library';
import { readCollection } from '@/tests/support/server';
import { showAnswer, waitForPrompt } from '@/tests/support/study';

const FIRST_REPLY = '¡Buenos días! Este texto sigue un guion. ¿Qué quieres tomar?';

async function openHub(options = {}) {
  const user = await launchSignedInApp({ profile: CONSENTED_PROFILE, ...options });
  const callFunction = jest.spyOn(user.device.backend, 'callFunction');
  await openTab('AI');
  await screen.findByText(/Your conversations and questions will be here/);
  return { ...user, callFunction };
}

async function openConversation(options = {}) {
  const user = await openHub(options);
  await pressButton('Start a conversation');
  await pressRole('radio', /At a café/);
  await pressButton('Start');
  return user;
}

async function sendMessage(text) {
  await enterText('Message', text);
  await pressButton('Send');
}

function fireEventOn(element, eventName) {
  return act(async () => void fireEvent(element, eventName));
}

async function holdMicrophone(device, durationMs) {
  await fireEventOn(screen.getByTestId('hold-to-record'), 'pressIn');
  await screen.findByTestId('recording-timer');
  await advanceTime(device, durationMs);
  await fireEventOn(screen.getByTestId('hold-to-record'), 'pressOut');
}

test('acceptance 6: offline, Conversation shows the banner and Send is disabled', async () => {
  const { device } = await openHub();
  await setOnline(device, false);

  await pressButton('Start a conversation');
  await pressButton('Start');
  await enterText('Message', 'Hola');

  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  await setOnline(device, true);
  expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
});

test('acceptance 7: a long-pressed phrase becomes the fourth card of Kitchen without a request', async () => {
  const { callFunction } = await openConversation({ prepare: createKitchen });
  await sendMessage('Hola');

  await fireEventOn(await screen.findByText('quieres'), 'longPress');
  await pressButton('tomar');
  await pressButton('Add to flashcards');
  await pressButton(/^Kitchen/);
  expect(await screen.findByTestId('card-front-input')).toHaveDisplayValue('quieres tomar');
  expect(screen.getByTestId('card-back-input')).toHaveDisplayValue('you want to drink');
  expect(screen.getByTestId('card-example-input')).toHaveDisplayValue('¿Qué quieres tomar?');
  await pressButton('Add card');
  await pressButton('Back');
  await openTab('My courses');
  await pressButton(/^Kitchen/);

  expect(await screen.findByText('4 cards')).toBeOnTheScreen();
  expect(callFunction).toHaveBeenCalledTimes(1);
});

test('acceptance 8: the 11th request of a free user opens the Paywall and is not made', async () => {
  const { callFunction } = await openConversation({
    prepare: ({ userId }) => setAiUsage(userId, 'free', 10),
  });

  await sendMessage('Hola');

  expect(await screen.findByTestId('paywall-screen')).toBeOnTheScreen();
  expect(callFunction).not.toHaveBeenCalledWith(
    expect.objectContaining({ name: 'aiRequest' }),
    expect.anything(),
  );
  await pressButton('Close');
  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Hola');
});

test('acceptance 11: a denied microphone shows the text input and a Settings link', async () => {
  const { device } = await openHub();
  device.recorder.promptAnswer = 'denied';
  await pressButton(/^Translator/);
  expect(device.recorder.permission).toBe('undetermined');

  await fireEventOn(screen.getByTestId('hold-to-record'), 'pressIn');
  await enterText('Text to translate', 'Good morning');
  await pressButton('Translate');
  expect(await screen.findByText('¡Buenos días!')).toBeOnTheScreen();

  await pressButton('Open Settings');
  expect(device.recorder.settingsOpenCount).toBe(1);
  device.recorder.permission = 'granted';
  await setAppState('active');
  expect(await screen.findByTestId('hold-to-record')).toBeOnTheScreen();
});

test('nothing is sent before consent, and a subscriber at the limit is told when it resets', async () => {
  const { callFunction } = await openConversation({
    profile: {},
    prepare: ({ userId }) => setAiUsage(userId, 'premium', 299),
  });

  await sendMessage('Hola');
  await pressButton('Not now');
  expect(callFunction).not.toHaveBeenCalled();
  await pressButton('Send');
  await pressButton('Agree and continue');
  await screen.findByLabelText(FIRST_REPLY);

  await sendMessage('Un té');
  expect(await screen.findByText(/fair-use limit \(300\)\. It resets on .+ at \d/)).toBeOnTheScreen();
  expect(callFunction).toHaveBeenCalledTimes(1);
});

test('a due word is ticked and a correction is saved in one tap; the thread resumes and can be deleted', async () => {
  const { device, userId } = await openConversation({ prepare: createKitchen });
  await screen.findByRole('button', { name: 'el café' });
  await sendMessage('yo quiere un café');
  await pressButton('Save as card');
  await screen.findByText(/Corrections \(Spanish\)/);

  await restartApp(device);
  await openTab('AI');
  await pressButton(/^At a café/);
  await screen.findByRole('button', { name: 'Saved' });
  expect(screen.getAllByTestId('practice-word').map(({ props }) => props.accessibilityLabel)).toEqual([
    'el café, used',
    'la leche',
    'la cuchara',
  ]);
  await pressButton('Show translation');
  expect(screen.getByText(/What do you want to drink\?/)).toBeOnTheScreen();

  await pressButton('Delete chat');
  await pressButton('Delete');
  await screen.findByText(/Your conversations and questions will be here/);
  expect(await readCollection(`users/${userId}/chatThreads`)).toEqual([]);
});

test('a lost reply and a lost connection keep the typed text, and the retry is not counted again', async () => {
  const { device, userId, callFunction } = await openConversation();
  callFunction.mockImplementationOnce(async (contract, request) => {
    await device.backend.callFunction(contract, request);
    throw new BackendError('unavailable', 'The response was lost');
  });

  await sendMessage('Hola');
  await screen.findByText("Couldn't answer, try again");
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hola');

  callFunction.mockReturnValueOnce(new Promise(() => undefined));
  await pressButton('Send');
  await setOnline(device, false);
  await screen.findByText('You’re offline, so that wasn’t answered.');
  await setOnline(device, true);
  await pressButton('Send');

  await screen.findByLabelText(FIRST_REPLY);
  expect(await countAiRequests(userId)).toBe(1);
});

test("a spoken message is answered in the device's voice, and the reply can be reported", async () => {
  const { device, userId } = await openConversation();

  await pressButton('Speak instead');
  await screen.findByTestId('recording-timer');
  await advanceTime(device, 2000);
  expect(screen.getByText('0:02')).toBeOnTheScreen();
  await pressButton('Send recording');

  await screen.findByText(/¿Dónde está la estación\?/);
  await waitFor(() => expect(device.textToSpeech.playbacks).toMatchObject([{ text: FIRST_REPLY }]));
  expect(await countAiRequests(userId)).toBe(1);

  await pressButton('Report');
  await fireEventOn(await screen.findByText('Offensive or unsafe'), 'press');
  await pressButton('Send report');
  await screen.findByText(/^Thank you/);
  expect(
    (await readCollection('contentReports')).find(({ reporterId }) => reporterId === userId),
  ).toMatchObject({ target: { text: FIRST_REPLY } });
});

test('the translator ignores a short press, plays a recorded translation and saves the foreign side as the front', async () => {
  const { device, callFunction } = await openHub({ prepare: createKitchen });
  await pressButton(/^Translator/);
  await pressButton('Swap languages');

  await holdMicrophone(device, 200);
  await screen.findByText(/too short/);
  expect(callFunction).not.toHaveBeenCalled();

  await holdMicrophone(device, 3000);
  expect(await screen.findByTestId('translated')).toHaveTextContent(/Where is the station\?/);
  await waitFor(() => expect(device.audioPlayer.playbacks[0].uri).toMatch(/^data:audio\/mpeg;base64,./));
  await pressButton('Save as card');
  await pressButton(/^Kitchen/);
  expect(await screen.findByTestId('card-front-input')).toHaveDisplayValue(/¿Dónde está la estación\?/);
});

test('the assistant opens with the studied card and returns to it', async () => {
  const { device } = await launchSignedInApp({ profile: CONSENTED_PROFILE, prepare: createKitchen });
  await pressButton('Review now');
  await waitForPrompt('el café');
  await showAnswer(device);

  await pressButton('Ask the assistant');
  await screen.findByTestId('context-card');
  await pressButton(/Explain the grammar/);
  await screen.findByText(/“el café” means “coffee”/);
  await pressButton('Back');

  expect(await screen.findByTestId('card-answer')).toHaveTextContent('coffee');
});

test('the editor adds the generated cards that stay selected, with their edits, for one request', async () => {
  const { userId } = await launchSignedInApp({ profile: CONSENTED_PROFILE, prepare: createKitchen });
  await openTab('My courses');
  await pressButton(/^Kitchen/);
  await pressButton(/with AI/i);
  await enterText('Topic', 'Travel');
  await pressButton('Make cards');

  await screen.findByText('20 of 20 selected');
  await pressButton('Select none');
  await pressRole('checkbox', /station/);
  await pressButton('Edit “Dónde”');
  await enterText('Front (Spanish)', '¿dónde?');
  await pressButton('Save');
  await pressButton('Add 2 cards');

  expect(await screen.findByText('5 cards')).toBeOnTheScreen();
  expect(await screen.findByText('¿dónde?')).toBeOnTheScreen();
  expect(await countAiRequests(userId)).toBe(1);
});
