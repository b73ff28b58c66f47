import { DAY_MS, MINUTE_MS } from '@/domain/localDate';
import { controlNextDeadline, createAiServer, NOON, suspendNextCall } from '@/tests/support/ai/aiServer';
import { server } from '@/tests/support/server';

jest.mock('firebase-functions/logger');

const NO_REPLY = { status: 'refused', reason: 'no_reply' };

test.each([
  { entitlement: null, limit: 10, tier: 'free' },
  { entitlement: { kind: 'intro' }, limit: 50, tier: 'intro' },
  { entitlement: { kind: 'subscription' }, limit: 300, tier: 'premium' },
])('request $limit of the $tier tier passes and the next does not', async ({ entitlement, limit, tier }) => {
  const ai = createAiServer();
  if (entitlement)
    await ai.writeDocument('entitlements/plan', {
      ...entitlement,
      startsAt: 0,
      endsAt: NOON + DAY_MS,
      state: 'active',
    });
  await ai.setUsage({ count: limit - 1 });

  expect(await ai.sendMessage()).toMatchObject({ status: 'ok', usage: { count: limit } });
  expect(await ai.sendMessage({ tier: 'premium' })).toMatchObject({ status: 'quota_exceeded', tier });
  expect(ai.completeChat).toHaveBeenCalledTimes(1);
});

test('concurrent requests at 9 of 10 admit exactly one', async () => {
  const ai = createAiServer();
  await ai.setUsage({ count: 9, resetsAt: NOON + DAY_MS / 2 });
  // The emulator resolves lock contention slowly, so these requests have no deadline.
  const timeoutSpy = jest
    .spyOn(AbortSignal, 'timeout')
    .mockImplementation(() => new AbortController().signal);

  const responses = await Promise.all([
    ai.sendMessage(),
    ai.translateText(),
    ai.generateCards({ timeZone: 'Pacific/Kiritimati' }),
  ]);
  timeoutSpy.mockRestore();

  expect(responses.map(({ status }) => status).sort()).toEqual(['ok', 'quota_exceeded', 'quota_exceeded']);
  expect(ai.completeChat).toHaveBeenCalledTimes(1);
  expect(await ai.readUsageCounts()).toEqual([10]);
});

test('conversation, assistant, translator and card generation share one counter', async () => {
  const ai = createAiServer();

  await ai.sendMessage();
  await ai.sendMessage({ mode: 'assistant' });
  await ai.translateText();
  await ai.generateCards();

  expect(await ai.readCollection('aiUsage')).toMatchObject([
    { id: '2026-03-02', userId: ai.userId, count: 4 },
  ]);
});

test('the quota resets at local midnight, and a later time zone does not advance it', async () => {
  const ai = createAiServer();
  const timeZone = 'Europe/Warsaw';
  await ai.setUsage({ count: 9 });
  await ai.sendMessage({ timeZone });

  ai.time = Date.parse('2026-03-02T23:59:59.999+01:00');
  expect(await ai.sendMessage({ timeZone })).toMatchObject({
    status: 'quota_exceeded',
    usage: { resetsAt: ai.time + 1 },
  });
  expect(await ai.sendMessage({ timeZone: 'Asia/Tokyo' })).toMatchObject({ status: 'quota_exceeded' });
  ai.time += 1;
  expect(await ai.sendMessage({ timeZone })).toMatchObject({
    status: 'ok',
    usage: { date: '2026-03-03', count: 1 },
  });
});

describe.each(['sendMessage', 'translateText', 'generateCards'])('%s', (methodName) => {
  test.each(['/empty', '/unsafe', '/malformed', '/fail'])(
    'refunds the reply to %s and stores nothing',
    async (text) => {
      const ai = createAiServer();

      expect(await ai[methodName]({ text })).toEqual(NO_REPLY);

      expect(await ai.readCollection('aiUsage')).toMatchObject([{ count: 0, refundCount: 1 }]);
      const collections = await server.firestore.doc(`users/${ai.userId}`).listCollections();
      expect(collections.map(({ id }) => id)).toEqual(['aiUsage']);
    },
  );

  test('refunds a reply that the moderator flags or cannot check', async () => {
    const ai = createAiServer();
    ai.isUnsafe.mockResolvedValueOnce(true).mockRejectedValueOnce(new Error('unreachable'));

    expect([await ai[methodName](), await ai[methodName]()]).toEqual([NO_REPLY, NO_REPLY]);
    expect(await ai.readUsageCounts()).toEqual([0]);
  });

  test('repeats the result for a repeated requestId, even on a full counter', async () => {
    const ai = createAiServer();
    await ai.setUsage({ count: 9 });
    const { audioBase64: _audio, ...firstResponse } = await ai[methodName]({ requestId: 'lost' });

    expect(await ai[methodName]({ requestId: 'lost' })).toMatchObject({ ...firstResponse, status: 'ok' });
    expect(ai.completeChat).toHaveBeenCalledTimes(1);
    expect(await ai.readUsageCounts()).toEqual([10]);
  });
});

test('a model that ignores the deadline is abandoned and refunded', async () => {
  const ai = createAiServer();
  const deadline = controlNextDeadline();
  const suspension = suspendNextCall(ai.completeChat);
  const response = ai.sendMessage();
  const resumeModel = await suspension;

  deadline.abort();
  expect(await response).toEqual(NO_REPLY);
  resumeModel();

  expect(await ai.readUsageCounts()).toEqual([0]);
  expect(await ai.readCollection('chatThreads')).toEqual([]);
});

test('after 30 refunds a request no longer reaches the model', async () => {
  const ai = createAiServer();
  await ai.setUsage({ count: 0, refundCount: 29 });

  expect(await ai.sendMessage({ text: '/fail' })).toEqual(NO_REPLY);
  expect(await ai.sendMessage()).toEqual({ status: 'refused', reason: 'refund_limit' });
  expect(ai.completeChat).toHaveBeenCalledTimes(1);
});

test('a retry during the first attempt waits for its result', async () => {
  const ai = createAiServer();
  const suspension = suspendNextCall(ai.completeChat);
  const firstResponse = ai.sendMessage({ requestId: 'slow' });
  const resumeModel = await suspension;
  const runTransaction = server.firestore.runTransaction.bind(server.firestore);
  jest
    .spyOn(server.firestore, 'runTransaction')
    .mockImplementationOnce((update) => runTransaction(update).finally(resumeModel));

  expect(await ai.sendMessage({ requestId: 'slow' })).toEqual(await firstResponse);
  expect(ai.completeChat).toHaveBeenCalledTimes(1);
  expect(await ai.readUsageCounts()).toEqual([1]);
});

test('a retry takes over the reservation of a crashed attempt', async () => {
  const ai = createAiServer();
  controlNextDeadline();
  const suspension = suspendNextCall(ai.completeChat);
  void ai.sendMessage({ requestId: 'crashed' });
  await suspension;

  ai.time += MINUTE_MS;

  expect(await ai.sendMessage({ requestId: 'crashed' })).toMatchObject({ status: 'ok' });
  expect(await ai.readUsageCounts()).toEqual([1]);
});

test('a reply that arrives after the account was deleted writes nothing', async () => {
  const ai = createAiServer();
  const user = server.firestore.doc(`users/${ai.userId}`);
  const suspension = suspendNextCall(ai.completeChat);
  const response = ai.sendMessage();
  const resumeModel = await suspension;

  await server.firestore.recursiveDelete(user);
  resumeModel();

  await expect(response).rejects.toThrow('NOT_FOUND');
  expect(await user.listCollections()).toEqual([]);
});
