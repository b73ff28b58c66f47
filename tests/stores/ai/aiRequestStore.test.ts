import { FakeNetwork } from '@/dev/fakes/FakeNetwork';
import { getCurrentUsage } from '@/domain/ai/quota';
import { BackendError } from '@/services/backend';
import { createAiRequestStore } from '@/stores/ai/aiRequestStore';
import { createNetworkStore } from '@/stores/networkStore';
import { createUserDataStore } from '@/stores/userDataStore';
import { flushPromises } from '@/tests/support/flushPromises';
import { openStudyDevice } from '@/tests/support/studySession';
import { START_TIME } from '@/tests/support/syncFixtures';

const INTRO_LIMIT = 50;

function createUsage(count) {
  return { ...getCurrentUsage(null, START_TIME, 'UTC'), count };
}

async function createFixture(usedCount = 0) {
  const { database, clock, createUuid, userId } = await openStudyDevice();
  const { signal: disposeSignal } = new AbortController();
  const network = new FakeNetwork();
  const getLatestUsage = jest.fn(async () => createUsage(usedCount));
  const callFunction = jest.fn(async () => ({ status: 'ok', usage: createUsage(usedCount + 1) }));
  const store = createAiRequestStore({
    userId,
    services: { clock, createUuid, aiHistory: { getLatestUsage } },
    networkStore: createNetworkStore(network, disposeSignal),
    userDataStore: createUserDataStore(database, clock, disposeSignal),
    disposeSignal,
  });
  return {
    store,
    clock,
    network,
    getLatestUsage,
    callFunction,
    sendText: (text = 'Hola') => store.getState().sendRequest({ text }, callFunction),
    countRequestIds: () => new Set(callFunction.mock.calls.map(([request]) => request.requestId)).size,
  };
}

test('a full quota calls no function, and frees up at midnight', async () => {
  const { store, clock, callFunction, sendText } = await createFixture(INTRO_LIMIT);

  expect(await sendText()).toMatchObject({ status: 'quota_exceeded', tier: 'intro' });
  expect(callFunction).not.toHaveBeenCalled();

  clock.advanceTime(createUsage(0).resetsAt - START_TIME);
  expect(store.getState().quota.usage.count).toBe(0);
});

test('the retry of a lost reply reuses its id, even if that reply filled the quota', async () => {
  const { store, getLatestUsage, callFunction, sendText, countRequestIds } = await createFixture(
    INTRO_LIMIT - 1,
  );
  callFunction.mockRejectedValueOnce(new BackendError('deadline-exceeded', 'No response'));
  expect(await sendText()).toEqual({ status: 'refused', reason: 'no_reply' });
  getLatestUsage.mockResolvedValue(createUsage(INTRO_LIMIT));
  await store.getState().refreshQuota();

  expect(await sendText()).toMatchObject({ status: 'ok' });
  expect(countRequestIds()).toBe(1);
});

test('edited text, and the same text after a reply, get new ids', async () => {
  const { callFunction, sendText, countRequestIds } = await createFixture();
  callFunction.mockRejectedValueOnce(new BackendError('unavailable', 'No connection'));

  for (const text of ['Hola', 'Sí', 'Sí']) await sendText(text);

  expect(countRequestIds()).toBe(3);
});

test('going offline drops the pending request and blocks the next', async () => {
  const { network, callFunction, sendText } = await createFixture();
  callFunction.mockReturnValue(new Promise(() => undefined));
  const outcome = sendText();
  await flushPromises();

  network.setOnline(false);

  expect([await outcome, await sendText()]).toEqual([{ status: 'offline' }, { status: 'offline' }]);
  expect(callFunction).toHaveBeenCalledTimes(1);
});

test('the server decides if the usage cannot be read', async () => {
  const { getLatestUsage, sendText } = await createFixture();
  getLatestUsage.mockRejectedValue(new BackendError('unavailable', 'No connection'));

  expect(await sendText()).toMatchObject({ status: 'ok' });
});
