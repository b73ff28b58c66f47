import { randomUUID } from 'node:crypto';

import { fakeChatModel, fakeTranscriber } from '@/dev/functions/scriptedModel/fakeModels';
import { createAiFunctions } from '@/functions/src/ai/createAiFunctions';
import { wordListModerator } from '@/functions/src/ai/wordListModerator';
import { callAsUser, readCollection, server } from '@/tests/support/server';

export const TODAY = '2026-03-02';
export const NOON = Date.parse(`${TODAY}T12:00Z`);

/** The AI functions for one new user, with the scripted models as mocks and a settable `time`. */
export function createAiServer() {
  const userId = randomUUID();
  const models = {
    completeChat: jest.fn(fakeChatModel.completeChat),
    transcribeAudio: jest.fn(fakeTranscriber.transcribeAudio),
    isUnsafe: jest.fn(wordListModerator.isUnsafe),
    synthesizeSpeech: jest.fn(async () => ({ bytes: Buffer.from('speech'), contentType: 'audio/mpeg' })),
  };
  const functions = createAiFunctions({
    ...server,
    getTime: () => aiServer.time,
    chatModel: models,
    transcriber: models,
    moderator: models,
    speechSynthesizer: models,
  });

  function callFunction(name, request) {
    return callAsUser(functions[name], userId, { timeZone: 'UTC', ...request });
  }

  const aiServer = {
    ...models,
    userId,
    functions,
    time: NOON,
    callFunction,
    sendMessage: (fields = {}) =>
      callFunction('aiRequest', { mode: 'conversation', lang: 'es', level: 'A1', text: 'Hola', ...fields }),
    translateText: (fields = {}) =>
      callFunction('translate', { srcLang: 'en', dstLang: 'es', text: 'Where is the station?', ...fields }),
    generateCards: ({ text = 'Coffee', sourceKind = 'topic', ...fields } = {}) =>
      callFunction('generateCards', {
        source: { sourceKind, text, lang: 'es', level: 'A1' },
        nativeLang: 'en',
        ...fields,
      }),
    writeDocument: (path, data) => server.firestore.doc(`users/${userId}/${path}`).set(data),
    readCollection: (path) => readCollection(`users/${userId}/${path}`),
    setUsage: (fields) => aiServer.writeDocument(`aiUsage/${TODAY}`, { userId, date: TODAY, ...fields }),
    readUsageCounts: async () => (await aiServer.readCollection('aiUsage')).map(({ count }) => count),
  };
  return aiServer;
}

/** Suspends the next call of `mock`. Resolves, once that call has begun, to the function that resumes it. */
export function suspendNextCall(mock) {
  const implementation = mock.getMockImplementation();
  return new Promise((resolveResume) => {
    mock.mockImplementationOnce(async (...callArguments) => {
      await new Promise((resume) => resolveResume(resume));
      return implementation(...callArguments);
    });
  });
}

/** Replaces the next request's deadline with the returned controller. */
export function controlNextDeadline() {
  const controller = new AbortController();
  jest.spyOn(AbortSignal, 'timeout').mockClear().mockReturnValueOnce(controller.signal);
  return controller;
}
