import { act, screen, waitFor } from '@testing-library/react-native';

import { BackendError } from '@/services/backend';
import { CONSENTED_PROFILE, countAiRequests, createKitchen, setAiUsage } from '@/tests/support/ai/aiAccount';
import { dispatchEvent, enterText, openTab, pressButton, pressControl } from '@/tests/support/app/controls';
import {
  advanceTime,
  launchSignedInApp,
  restartApp,
  setAppState,
  setOnline,
} from '@/tests/support/app/launchApp';
import { readServerDocuments } from '@/tests/support/app/serverData';
import { showAnswer, waitForPrompt } from '@/tests/support/app/study';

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
  await pressControl('radio', /At a café/);
  await pressButton('Start');
  return user;
}

async function sendMessage(text) {
  await enterText('Message', text);
  await pressButton('Send');
}

async function holdMicrophone(device, durationMs) {
  await dispatchEvent(screen.getByTestId('hold-to-record'), 'pressIn');
  await screen.findByTestId('recording-timer');
  await advanceTime(device, durationMs);
  await dispatchEvent(screen.getByTestId('hold-to-record'), 'pressOut');
}

test('acceptance check 6: offline, Conversation shows the banner and Send is disabled', async () => {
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

test('acceptance check 7: a long-pressed phrase becomes the fourth card of Kitchen without a request', async () => {
  const { callFunction } = await openConversation({ prepare: createKitchen });
  await sendMessage('Hola');

  await dispatchEvent(await screen.findByText('quieres'), 'longPress');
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

test('acceptance check 8: the 11th request of a free user opens the Paywall and is not made', async () => {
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

test('acceptance check 11: a denied microphone shows the text input and a Settings link', async () => {
  const { device } = await openHub();
  device.recorder.promptAnswer = 'denied';
  await pressButton(/^Translator/);
  expect(device.recorder.permission).toBe('undetermined');

  await dispatchEvent(screen.getByTestId('hold-to-record'), 'pressIn');
  await enterText('Text to translate', 'Good morning');
  await pressButton('Translate');
  expect(await screen.findByText('¡Buenos días!')).toBeOnTheScreen();

  await pressButton('Open Settings');
  expect(device.recorder.settingsOpenCount).toBe(1);
  device.recorder.permission = 'granted';
  await setAppState('active');
  expect(await screen.findByTestId('hold-to-record')).toBeOnTheScreen();
});

test('nothing is sent before consent', async () => {
  const { callFunction } = await openConversation({ profile: {} });

  await sendMessage('Hola');
  await pressButton('Not now');
  expect(callFunction).not.toHaveBeenCalled();

  await pressButton('Send');
  await pressButton('Agree and continue');
  expect(await screen.findByLabelText(FIRST_REPLY)).toBeOnTheScreen();
});

test('a subscriber at the fair-use limit is told when it resets', async () => {
  const { callFunction } = await openConversation({
    prepare: ({ userId }) => setAiUsage(userId, 'premium', 299),
  });
  await sendMessage('Hola');
  await screen.findByLabelText(FIRST_REPLY);

  await sendMessage('Un té');
  expect(await screen.findByText(/fair-use limit \(300\)\. It resets on .+ at \d/)).toBeOnTheScreen();
  expect(callFunction).toHaveBeenCalledTimes(1);
});

describe('after a turn of a conversation', () => {
  async function completeTurn() {
    const user = await openConversation({ prepare: createKitchen });
    await screen.findByLabelText('el café');
    await sendMessage('yo quiere un café');
    await screen.findByLabelText(FIRST_REPLY);
    return user;
  }

  test('its correction is saved in one tap', async () => {
    await completeTurn();
    await pressButton('Save as card');

    expect(await screen.findByText(/Corrections \(Spanish\)/)).toBeOnTheScreen();
  });

  test('the thread resumes after a restart, with its saved correction, used words and translation', async () => {
    const { device } = await completeTurn();
    await pressButton('Save as card');
    await screen.findByRole('button', { name: 'Saved' });

    await restartApp(device);
    await openTab('AI');
    await pressButton(/^At a café/);
    await pressButton('Show translation');

    expect(await screen.findByRole('button', { name: 'Saved' })).toBeOnTheScreen();
    expect(screen.getAllByTestId('practice-word').map(({ props }) => props.accessibilityLabel)).toEqual([
      'el café, used',
      'la leche',
      'la cuchara',
    ]);
    expect(screen.getByText(/What do you want to drink\?/)).toBeOnTheScreen();
  });

  test('a resumed thread whose messages fail to load can be retried', async () => {
    const { device } = await completeTurn();
    await pressButton('Back');
    jest.spyOn(device.aiHistory, 'listMessages').mockRejectedValueOnce(new Error('Simulated read failure'));

    await pressButton(/^At a café/);
    await screen.findByText('Couldn’t load your history.');
    await pressButton('Try again');

    expect(await screen.findByTestId('ai-reply')).toBeOnTheScreen();
  });

  test('the thread can be deleted', async () => {
    const { userId } = await completeTurn();
    await pressButton('Delete chat');
    await pressButton('Delete');

    await screen.findByText(/Your conversations and questions will be here/);
    expect(await readServerDocuments(`users/${userId}/chatThreads`)).toEqual([]);
  });

  test('the reply can be reported', async () => {
    const { userId } = await completeTurn();
    for (const name of ['Report', 'Offensive or unsafe', 'Send report']) await pressButton(name);

    await screen.findByText(/^Thank you/);
    const reports = await readServerDocuments('contentReports');
    expect(reports.find(({ reporterId }) => reporterId === userId)).toMatchObject({
      target: { text: FIRST_REPLY },
    });
  });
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
  expect(await act(() => countAiRequests(userId))).toBe(1);
});

test("a spoken message is answered in the device's voice", async () => {
  const { device, userId } = await openConversation();

  await pressButton('Speak instead');
  await screen.findByTestId('recording-timer');
  await advanceTime(device, 2000);
  expect(screen.getByText('0:02')).toBeOnTheScreen();
  await pressButton('Send recording');

  await screen.findByText(/¿Dónde está la estación\?/);
  await waitFor(() => expect(device.textToSpeech.playbacks).toMatchObject([{ text: FIRST_REPLY }]));
  expect(await act(() => countAiRequests(userId))).toBe(1);
});

describe('the translator', () => {
  test('ignores a short press', async () => {
    const { device, callFunction } = await openHub();
    await pressButton(/^Translator/);
    await holdMicrophone(device, 200);

    expect(await screen.findByText(/too short/)).toBeOnTheScreen();
    expect(callFunction).not.toHaveBeenCalled();
  });

  test('shows and plays the translation of a recording', async () => {
    const { device } = await openHub();
    await pressButton(/^Translator/);
    await holdMicrophone(device, 3000);

    expect(await screen.findByTestId('translated')).toHaveTextContent(/¿Dónde está la estación\?/);
    await waitFor(() => expect(device.audioPlayer.playbacks[0].uri).toMatch(/^data:audio\/mpeg;base64,./));
  });

  test('saves the foreign side as the front, also when it is the source', async () => {
    const { device } = await openHub({ prepare: createKitchen });
    await pressButton(/^Translator/);
    await pressButton('Swap languages');
    await holdMicrophone(device, 3000);

    await pressButton('Save as card');
    await pressButton(/^Kitchen/);
    expect(await screen.findByTestId('card-front-input')).toHaveDisplayValue(/¿Dónde está la estación\?/);
  });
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
  await pressButton('Make cards with AI');
  await enterText('Topic', 'Travel');
  await pressButton('Make cards');

  await screen.findByText('20 of 20 selected');
  await pressButton('Select none');
  await pressControl('checkbox', /station/);
  await pressButton('Edit “Dónde”');
  await enterText('Front (Spanish)', '¿dónde?');
  await pressButton('Save');
  await pressButton('Add 2 cards');

  expect(await screen.findByText('5 cards')).toBeOnTheScreen();
  expect(await screen.findByText('¿dónde?')).toBeOnTheScreen();
  expect(await act(() => countAiRequests(userId))).toBe(1);
});
