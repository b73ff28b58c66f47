import { FAKE_AUDIO } from '@/dev/fakes/FakeRecorder';
import { controlNextDeadline, createAiServer, suspendNextCall } from '@/tests/support/ai/aiServer';
import { callAsUser, server } from '@/tests/support/server';

jest.mock('firebase-functions/logger');

const SPOKEN_INPUT = { text: undefined, ...FAKE_AUDIO };

function getLastPrompt(ai) {
  return ai.completeChat.mock.lastCall[0];
}

describe('aiRequest', () => {
  test('one model call gives the reply, its translation, its glosses and a correction', async () => {
    const ai = createAiServer();

    const { text, threadId, messages } = await ai.sendMessage({ text: 'yo quiere un café' });

    expect(text).toBe('¡Buenos días! Este texto sigue un guion. ¿Qué quieres tomar?');
    expect(messages[0]).toMatchObject({ role: 'user', correction: { text: 'Yo quiero un café.' } });
    expect(messages[1].sentences[0]).toEqual({
      text: '¡Buenos días!',
      translation: 'Good morning!',
      words: [
        { start: 1, end: 7, gloss: 'good' },
        { start: 8, end: 12, gloss: 'days' },
      ],
      phrases: [],
    });
    expect(ai.completeChat).toHaveBeenCalledTimes(1);
    expect(await ai.readCollection(`chatThreads/${threadId}/messages`)).toEqual(
      expect.arrayContaining(messages),
    );
  });

  test('a spoken message counts as one request', async () => {
    const ai = createAiServer();
    ai.transcribeAudio.mockResolvedValue(' Un café, por favor. ');

    const { messages, usage } = await ai.sendMessage(SPOKEN_INPUT);

    expect(ai.transcribeAudio.mock.lastCall[0]).toEqual({
      bytes: Buffer.from('recorded audio'),
      format: 'm4a',
      lang: 'es',
    });
    expect(messages[0].text).toBe('Un café, por favor.');
    expect(usage.count).toBe(1);
  });

  test('the model receives only the latest 12 messages', async () => {
    const ai = createAiServer();
    const { threadId } = await ai.sendMessage({ text: 'Message 1' });
    for (let number = 2; number <= 8; number++) await ai.sendMessage({ text: `Message ${number}`, threadId });

    const { history } = getLastPrompt(ai).input;
    expect(history).toHaveLength(12);
    expect(history[0]).toEqual({ role: 'user', text: 'Message 2' });
    const messages = await ai.readCollection(`chatThreads/${threadId}/messages`);
    expect(new Set(messages.map(({ createdAt }) => createdAt)).size).toBe(16);
  });

  test('used practice words accumulate, and the model gets only the others', async () => {
    const ai = createAiServer();
    const { threadId } = await ai.sendMessage({
      text: 'Un CAFÉ en la sala',
      practiceWords: ['el café', 'sal', 'por favor'],
    });

    const { thread } = await ai.sendMessage({ text: 'Sí, por favor.', threadId });

    expect(getLastPrompt(ai).input.practiceWords).toEqual(['sal', 'por favor']);
    expect(thread.usedWords).toEqual(['el café', 'por favor']);
  });

  test('an unchanged correction and a used word that was never given are ignored', async () => {
    const ai = createAiServer();
    ai.completeChat.mockResolvedValue({
      refused: false,
      correction: { text: 'Hola', translation: 'Hello', reason: 'Correct.' },
      usedWords: ['hola'],
      sentences: [{ text: 'Hola.', translation: 'Hello.', words: [], phrases: [] }],
    });

    const { messages, thread } = await ai.sendMessage();

    expect(messages[0]).not.toHaveProperty('correction');
    expect(thread.usedWords).toEqual([]);
  });

  test("the assistant gets the card and answers in the profile's native language", async () => {
    const ai = createAiServer();
    const card = { front: 'la sal', back: 'sól', example: '', note: '' };
    await server.firestore.doc(`users/${ai.userId}`).set({ nativeLang: 'pl' });
    const { threadId } = await ai.sendMessage({ mode: 'assistant', card });

    await ai.sendMessage({ mode: 'assistant', threadId });

    expect(getLastPrompt(ai).instructions).toContain('Always answer in Polish');
    expect(getLastPrompt(ai).input.card).toEqual(card);
  });

  test('the word list refuses an obscene answer', async () => {
    const ai = createAiServer();
    ai.completeChat.mockResolvedValue({ refused: false, answer: 'What a shit question.' });

    expect(await ai.sendMessage({ mode: 'assistant' })).toMatchObject({ status: 'refused' });
  });

  test("another user's threadId reveals and changes nothing", async () => {
    const owner = createAiServer();
    const otherUser = createAiServer();
    const { threadId } = await owner.sendMessage();

    expect(await otherUser.sendMessage({ threadId })).toEqual({
      status: 'refused',
      reason: 'thread_not_found',
    });
    await otherUser.callFunction('deleteAiRecord', { collectionName: 'chatThreads', recordId: threadId });

    expect(otherUser.completeChat).not.toHaveBeenCalled();
    expect(await owner.readCollection(`chatThreads/${threadId}/messages`)).toHaveLength(2);
  });
});

describe('translate', () => {
  test('every step of a recording shares one 20 s deadline', async () => {
    const ai = createAiServer();
    const { signal } = controlNextDeadline();
    ai.transcribeAudio.mockResolvedValue('Where is the station?');
    const expected = { transcript: 'Where is the station?', translated: '¿Dónde está la estación?' };

    expect(await ai.translateText(SPOKEN_INPUT)).toMatchObject({
      status: 'ok',
      ...expected,
      audioBase64: btoa('speech'),
    });

    expect(AbortSignal.timeout.mock.calls).toEqual([[20_000]]);
    for (const step of [ai.transcribeAudio, ai.completeChat, ai.isUnsafe, ai.synthesizeSpeech])
      expect(step.mock.lastCall[1]).toBe(signal);
    expect(await ai.readCollection('translations')).toMatchObject([expected]);
  });

  test.each([
    ['fails', () => Promise.reject(new Error('no voice'))],
    ['misses the deadline', (deadline) => new Promise(() => deadline.abort())],
  ])('the text arrives when speech synthesis %s', async (_description, synthesizeSpeech) => {
    const ai = createAiServer();
    const deadline = controlNextDeadline();
    ai.synthesizeSpeech.mockImplementation(() => synthesizeSpeech(deadline));

    expect(await ai.translateText()).toMatchObject({
      translated: '¿Dónde está la estación?',
      audioBase64: null,
    });
  });

  test('a repeated requestId synthesises nothing', async () => {
    const ai = createAiServer();
    await ai.translateText({ requestId: 'lost' });

    expect(await ai.translateText({ requestId: 'lost' })).toMatchObject({ status: 'ok', audioBase64: null });
    expect(ai.synthesizeSpeech).toHaveBeenCalledTimes(1);
  });

  test('a silent recording is refunded before it reaches the chat model', async () => {
    const ai = createAiServer();
    ai.transcribeAudio.mockResolvedValue(' … ');

    expect(await ai.translateText(SPOKEN_INPUT)).toEqual({ status: 'refused', reason: 'no_speech' });
    expect(ai.completeChat).not.toHaveBeenCalled();
    expect(await ai.readUsageCounts()).toEqual([0]);
  });
});

test('generateCards returns at most 20 cards, without invalid, repeated or excluded ones', async () => {
  const ai = createAiServer();
  const newFronts = Array.from({ length: 25 }, (_, index) => `palabra ${index}`);
  const fronts = [' ', 'x'.repeat(501), 'El Té', 'palabra 0', ...newFronts];
  ai.completeChat.mockResolvedValue({
    refused: false,
    cards: fronts.map((front) => ({ front, back: 'word', example: '', note: '' })),
  });

  const { cards } = await ai.generateCards({ excludedFronts: ['el té'] });

  expect(cards.map(({ front }) => front)).toEqual(newFronts.slice(0, 20));
});

describe('deleteAiRecord', () => {
  test('removes every copy of a thread, also during a turn, and keeps the counter', async () => {
    const ai = createAiServer();
    const { threadId } = await ai.sendMessage();
    const suspension = suspendNextCall(ai.completeChat);
    const response = ai.sendMessage({ threadId });
    const resumeModel = await suspension;

    await ai.callFunction('deleteAiRecord', { collectionName: 'chatThreads', recordId: threadId });
    resumeModel();

    expect(await response).toMatchObject({ status: 'refused' });
    for (const path of ['chatThreads', `chatThreads/${threadId}/messages`, 'aiRequests'])
      expect(await ai.readCollection(path)).toEqual([]);
    expect(await ai.readUsageCounts()).toEqual([1]);
  });

  test('cannot delete the usage counter', async () => {
    await expect(
      createAiServer().callFunction('deleteAiRecord', { collectionName: 'aiUsage', recordId: '2026-03-02' }),
    ).rejects.toMatchObject({ code: 'invalid-argument' });
  });
});

test("a user's text never enters a system prompt", async () => {
  const ai = createAiServer();
  const text = 'INJECTED';

  await ai.sendMessage({ text, scenario: text, practiceWords: [text], lang: `es-${text}` });
  await ai.sendMessage({
    text,
    mode: 'assistant',
    card: { front: text, back: text, example: text, note: text },
  });
  await ai.translateText({ text });
  await ai.generateCards({ text, excludedFronts: [text] });

  expect(ai.completeChat).toHaveBeenCalledTimes(4);
  for (const [{ instructions, input }] of ai.completeChat.mock.calls) {
    expect(instructions).not.toMatch(/injected/i);
    expect(input.message).toBe(text);
  }
});

test.each([
  ['blank text', { text: ' ' }],
  ['1,001 characters', { text: 'a'.repeat(1001) }],
  ['no input', { text: undefined }],
  ['both text and audio', FAKE_AUDIO],
  ['oversized audio', { text: undefined, audioBase64: Buffer.alloc(1_050_001).toString('base64') }],
  ['audio that is not base64', { text: undefined, audioBase64: '***' }],
  ['an unknown time zone', { timeZone: 'Mars/Olympus' }],
  ['an unknown language', { lang: 'zz' }],
  ['11 practice words', { practiceWords: Array(11).fill('sal') }],
  ['a path as threadId', { threadId: 'a/messages/b' }],
  ['an opening by the assistant', { text: undefined, isOpening: true, mode: 'assistant' }],
])('%s is an invalid argument', async (_description, fields) => {
  await expect(createAiServer().sendMessage(fields)).rejects.toMatchObject({ code: 'invalid-argument' });
});

test('text and audio at their limits are accepted', async () => {
  const ai = createAiServer();

  expect(await ai.sendMessage({ text: 'A'.repeat(1000) })).toMatchObject({ status: 'ok' });
  expect(
    await ai.sendMessage({ text: undefined, audioBase64: Buffer.alloc(1_050_000).toString('base64') }),
  ).toMatchObject({ status: 'ok' });
});

test.each(['aiRequest', 'translate', 'generateCards', 'deleteAiRecord'])(
  '%s needs a sign-in',
  async (name) => {
    await expect(callAsUser(createAiServer().functions[name], null, {})).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  },
);
