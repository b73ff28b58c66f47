import { createHttpChatModel } from '@/functions/src/ai/http/createHttpChatModel';
import { requestReply } from '@/functions/src/ai/modelSteps';
import { buildTranslationPrompt } from '@/functions/src/ai/prompts/translationPrompt';
import { CHECK_CASES } from '@/scripts/aiCheck/checkCases';
import { runCheckCase } from '@/scripts/aiCheck/runCheckCase';
import { respondWith, respondWithCompletion, startModelEndpoint } from '@/tests/support/ai/modelEndpoint';

const PROMPT = buildTranslationPrompt({ srcLang: 'en', dstLang: 'es' }, 'Hello');
const REPLY = { refused: false, translated: 'Hola' };
const content = JSON.stringify(REPLY);
const respondWithReply = respondWithCompletion({ content });

function respondWithError(status, retryAfter = '0.001') {
  return respondWith({ error: { message: 'Failed', code: status } }, status, { 'retry-after': retryAfter });
}

function requestTranslation(environment, signal = new AbortController().signal) {
  return requestReply(createHttpChatModel(environment), PROMPT, signal);
}

test('sends the key, the model, a strict schema and the input as data, and opts out of storage', async () => {
  const { environment, requests } = await startModelEndpoint(respondWithReply);

  expect(await requestTranslation(environment)).toEqual(REPLY);

  expect(requests).toMatchObject([
    { url: '/v1/chat/completions', headers: { authorization: 'Bearer chat-key' } },
  ]);
  expect(await requests[0].body.json()).toMatchObject({
    model: 'chat-model',
    store: false,
    max_completion_tokens: 6000,
    messages: [
      { role: 'system', content: PROMPT.instructions },
      { role: 'user', content: '{"message":"Hello"}' },
    ],
    response_format: {
      type: 'json_schema',
      json_schema: {
        name: 'translation',
        strict: true,
        schema: { required: ['refused', 'translated'], additionalProperties: false },
      },
    },
  });
});

test('the name of the token limit is configurable', async () => {
  const { environment, requests } = await startModelEndpoint(respondWithReply);

  await requestTranslation({
    ...environment,
    AI_CHAT_TOKEN_LIMIT_FIELD: 'max_tokens',
    AI_CHAT_TOKEN_LIMIT: '900',
  });

  const body = await requests[0].body.json();
  expect([body.max_tokens, body.max_completion_tokens]).toEqual([900, undefined]);
});

test.each([
  ['a truncated reply', respondWithCompletion({ content }, 'length'), '"length"'],
  ['a filtered reply', respondWithCompletion({ content }, 'content_filter'), '"content_filter"'],
  ['a tool call', respondWithCompletion({ content: null }, 'tool_calls'), '"tool_calls"'],
  ['a refusal', respondWithCompletion({ content: null, refusal: 'No.' }), 'has a refusal'],
  [
    'the refused field',
    respondWithCompletion({ content: '{"refused":true,"translated":""}' }),
    'refused the translation',
  ],
  ['null content', respondWithCompletion({ content: null }), 'no content'],
  ['fenced JSON', respondWithCompletion({ content: `\`\`\`json\n${content}\n\`\`\`` }), 'is not JSON'],
  ['another schema', respondWithCompletion({ content: '{"text":"Hola"}' }), 'translated'],
  ['no choices', respondWith({ choices: [] }), 'finish_reason'],
  ['an HTML page', respondWith(Buffer.from('<html>'), 200, { 'content-type': 'text/html' }), 'finish_reason'],
  ['status 400', respondWithError(400), '400'],
  ['status 401', respondWithError(401), '401'],
  ['status 404', respondWithError(404), '404'],
  ['a long Retry-After', respondWithError(429, '60'), '429'],
])('rejects %s without a retry', async (_description, responder, expectedMessage) => {
  const { environment, requests } = await startModelEndpoint(responder, respondWithReply);

  await expect(requestTranslation(environment)).rejects.toThrow(expectedMessage);
  expect(requests).toHaveLength(1);
});

test.each([
  ...[408, 429, 500, 503].map((status) => [`status ${status}`, respondWithError(status)]),
  ['a reset connection', (response) => response.destroy()],
])('retries after %s', async (_description, responder) => {
  const { environment } = await startModelEndpoint(responder, respondWithReply);

  expect(await requestTranslation(environment)).toEqual(REPLY);
});

test('retries only once', async () => {
  const { environment, requests } = await startModelEndpoint(respondWithError(503));

  await expect(requestTranslation(environment)).rejects.toThrow('503');
  expect(requests).toHaveLength(2);
});

test.each([
  ['the headers', (_response, abortRequest) => abortRequest()],
  [
    'the end of the body',
    (response, abortRequest) =>
      response
        .writeHead(200, { 'content-type': 'application/json' })
        .write('{', () => setTimeout(abortRequest, 20)),
  ],
])('the signal ends the wait for %s', async (_description, stallResponse) => {
  const controller = new AbortController();
  const { environment, requests } = await startModelEndpoint((response) =>
    stallResponse(response, () => controller.abort()),
  );

  await expect(requestTranslation(environment, controller.signal)).rejects.toMatchObject({
    message: expect.stringMatching(/aborted/),
  });
  expect(requests).toHaveLength(1);
});

test('an empty base URL is an error that names every missing setting', () => {
  expect(() => createHttpChatModel({ AI_CHAT_BASE_URL: '' })).toThrow(
    /AI_CHAT_BASE_URL.*AI_CHAT_API_KEY.*AI_CHAT_MODEL/,
  );
});

describe('the endpoint check', () => {
  const [spanishCase] = CHECK_CASES;

  async function listFailedChecks(text, fields = {}) {
    const words = text.split(' ').map((word) => ({ text: word, gloss: 'meaning' }));
    const reply = {
      refused: false,
      correction: { text: 'Yo quiero un café.', translation: 'I want a coffee.', reason: 'First person.' },
      usedWords: [],
      sentences: [{ text, translation: 'Would you like your coffee with milk?', words, phrases: [] }],
      ...fields,
    };
    const { environment } = await startModelEndpoint(
      respondWithCompletion({ content: JSON.stringify(reply) }),
    );
    const results = await runCheckCase(createHttpChatModel(environment), spanishCase);
    return results.filter(({ isPassed }) => !isPassed).map(({ name }) => name);
  }

  test.each([
    [[], '¿Quieres el café con leche?', {}],
    [['language'], 'Would you like your coffee with some leche today?', {}],
    [['length'], '¿Quieres el café con leche? '.repeat(5), {}],
    [['given words'], '¿Quieres algo más para comer?', {}],
    [['correction'], '¿Quieres el café con leche?', { correction: null }],
    [['schema'], '¿Quieres el café con leche?', { usedWords: 'none' }],
  ])('fails exactly %j', async (expected, text, fields) => {
    expect(await listFailedChecks(text, fields)).toEqual(expected);
  });

  test('every prompt converts to a strict schema and reaches the endpoint', async () => {
    const { environment, requests } = await startModelEndpoint(respondWithError(400));

    for (const checkCase of CHECK_CASES) await runCheckCase(createHttpChatModel(environment), checkCase);

    expect(requests).toHaveLength(CHECK_CASES.length);
  });
});
