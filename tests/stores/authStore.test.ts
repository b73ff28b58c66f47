import { FakeKeyValueStorage } from '@/dev/fakes/FakeKeyValueStorage';
import { loadAuthStore } from '@/stores/authStore';

const USER = { id: 'user-1', email: 'user@wordtide.test', phoneNumber: null };

async function loadStore(keyValueStorage = new FakeKeyValueStorage()) {
  let reportUser;
  const auth = {
    subscribe(listener) {
      reportUser = listener;
      return jest.fn();
    },
    signOut: async () => reportUser(null),
  };
  const store = await loadAuthStore({ auth, keyValueStorage }, new AbortController().signal);
  return { store, reportUser, keyValueStorage };
}

test('opens with the stored user before the Auth SDK reports one', async () => {
  const { reportUser, keyValueStorage } = await loadStore();
  reportUser(USER);

  const { store } = await loadStore(keyValueStorage);

  expect(store.getState().user).toEqual(USER);
});

test('marks an auth session that ends by itself as expired', async () => {
  const { store, reportUser } = await loadStore();
  reportUser(USER);

  reportUser(null);

  expect(store.getState()).toMatchObject({ user: null, isAuthSessionExpired: true });
});

test('does not mark a sign-out as expired', async () => {
  const { store, reportUser } = await loadStore();
  reportUser(USER);

  await store.getState().signOut();

  expect(store.getState()).toMatchObject({ user: null, isAuthSessionExpired: false });
});

test('stays signed out after a restart', async () => {
  const firstLaunch = await loadStore();
  firstLaunch.reportUser(USER);
  await firstLaunch.store.getState().signOut();

  const { store } = await loadStore(firstLaunch.keyValueStorage);

  expect(store.getState().user).toBeNull();
});
