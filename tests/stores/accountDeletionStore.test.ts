import { setImmediate as flushTasks } from 'node:timers/promises';

import { createStore } from 'zustand/vanilla';

import { getUserKeyPrefix, listStoredUserIds } from '@/data/userStorage';
import { FakeFileStorage } from '@/dev/fakes/FakeFileStorage';
import { FakeKeyValueStorage } from '@/dev/fakes/FakeKeyValueStorage';
import { FakeSharing } from '@/dev/fakes/FakeSharing';
import { BackendError } from '@/services/backend';
import { createAccountDeletionStore } from '@/stores/account/accountDeletionStore';

/** Starts signed out, with the data of two accounts whose ids are their statuses on the server. */
async function startStore({ isOnline }) {
  const keyValueStorage = new FakeKeyValueStorage();
  await keyValueStorage.multiSet(
    ['active', 'deleted'].map((userId) => [`${getUserKeyPrefix(userId)}key`, '1']),
  );
  const networkStore = createStore(() => ({ isOnline }));
  const backend = {
    async callFunction(_contract, { userId }) {
      if (!networkStore.getState().isOnline) throw new BackendError('unavailable', 'No connection');
      return { status: userId };
    },
  };

  createAccountDeletionStore(
    {
      services: { backend, keyValueStorage, fileStorage: new FakeFileStorage(), sharing: new FakeSharing() },
      networkStore,
      authStore: createStore(() => ({ user: null })),
      userSessionStore: createStore(() => ({ switchUserSession: async () => undefined })),
    },
    new AbortController().signal,
  );
  await flushTasks();
  return { keyValueStorage, networkStore };
}

test("start-up removes a deleted account's data and keeps a signed-out account's", async () => {
  const { keyValueStorage } = await startStore({ isOnline: true });

  expect(await listStoredUserIds(keyValueStorage)).toEqual(['active']);
});

test('nothing is removed until the server can be reached', async () => {
  const { keyValueStorage, networkStore } = await startStore({ isOnline: false });
  expect(await listStoredUserIds(keyValueStorage)).toEqual(['active', 'deleted']);

  networkStore.setState({ isOnline: true });
  await flushTasks();

  expect(await listStoredUserIds(keyValueStorage)).toEqual(['active']);
});
