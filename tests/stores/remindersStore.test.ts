import { createStore } from 'zustand/vanilla';

import { FakeNotifications } from '@/dev/fakes/FakeNotifications';
import { DAY_MS } from '@/domain/localDate';
import { clearRemindersWhileSignedOut, createRemindersStore } from '@/stores/remindersStore';
import { createUserDataStore } from '@/stores/userDataStore';
import { createCourse } from '@/tests/support/createCourse';
import { flushPromises } from '@/tests/support/flushPromises';
import { openLocalDevice } from '@/tests/support/localDevice';

const TEXT = { title: 'Title', body: 'Body', channelName: 'Channel' };

async function loadStore(dependencies) {
  const store = createRemindersStore(dependencies);
  store.getState().setReminderText(TEXT);
  await flushPromises();
  return store;
}

/** Monday morning, with one new card and with reminders accepted. */
async function createFixture({ promptAnswer = 'granted' } = {}) {
  const { device, database } = await openLocalDevice({ time: Date.parse('2026-03-02T08:00Z') });
  await createCourse(database, [['uno', 'one']]);
  const notifications = Object.assign(new FakeNotifications(), { promptAnswer });
  const disposeController = new AbortController();
  const dependencies = {
    userId: device.userId,
    services: { ...device, notifications },
    userDataStore: createUserDataStore(database, device.clock, disposeController.signal),
    disposeSignal: disposeController.signal,
  };
  const store = await loadStore(dependencies);
  await store.getState().enableReminders();
  return { ...device, database, notifications, store, dependencies, disposeController };
}

afterEach(() => jest.restoreAllMocks());

test("finishing the day removes today's reminder, and undoing the last grade restores it", async () => {
  const { database, notifications } = await createFixture();
  const [entry] = await database.buildStudyQueue();

  const receipt = await database.gradeCard({ ...entry, grade: 4, elapsedMs: 1000 });
  expect(notifications.pendingReminders[0].date).toBe('2026-03-03');
  await database.undoReview(receipt);
  expect(notifications.pendingReminders[0].date).toBe('2026-03-02');
});

test('a change that leaves the day unfinished does not schedule again', async () => {
  const { database, notifications } = await createFixture();
  const scheduleReminders = jest.spyOn(notifications, 'scheduleReminders');
  await createCourse(database, [['dos', 'two']]);
  expect(scheduleReminders).not.toHaveBeenCalled();
});

test('the triggers are extended on a later day', async () => {
  const { clock, notifications } = await createFixture();
  clock.advanceTime(10 * DAY_MS);
  expect(notifications.pendingReminders.at(-1).date).toBe('2026-04-08');
});

test('a reminder keeps its local time after a change of time zone', async () => {
  const { clock, notifications, store } = await createFixture();
  clock.setTimeZone('America/New_York');
  await store.getState().refreshReminders();
  expect(notifications.pendingReminders[0].firesAt).toBe(Date.parse('2026-03-02T19:00-05:00'));
});

test('new text replaces that of the pending reminders', async () => {
  const { notifications, store } = await createFixture();
  store.getState().setReminderText({ ...TEXT, title: 'Titel' });
  expect(notifications.pendingReminders[0].title).toBe('Titel');
});

test('after a refusal, reminders start when the permission is granted', async () => {
  const { notifications, store } = await createFixture({ promptAnswer: 'denied' });
  expect(notifications.pendingReminders).toEqual([]);

  notifications.permission = 'granted';
  await store.getState().refreshReminders();
  expect(notifications.pendingReminders).toHaveLength(28);
});

test('disabling cancels every reminder', async () => {
  const { notifications, store } = await createFixture();
  await store.getState().disableReminders();
  expect(notifications.pendingReminders).toEqual([]);
});

test('the settings are restored for the same account only', async () => {
  const { dependencies } = await createFixture();
  expect((await loadStore(dependencies)).getState().settings.status).toBe('enabled');
  expect((await loadStore({ ...dependencies, userId: 'user-2' })).getState().settings.status).toBe(
    'undecided',
  );
});

test('a scheduling failure is reported until a refresh succeeds', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { notifications, store } = await createFixture();
  notifications.isFailing = true;
  await store.getState().updateWeekdays([1], { isEnabled: false });
  expect(store.getState().hasSchedulingFailed).toBe(true);

  notifications.isFailing = false;
  await store.getState().refreshReminders();
  expect(store.getState().hasSchedulingFailed).toBe(false);
  expect(notifications.pendingReminders).toHaveLength(24);
});

test('a storage failure is reported until a refresh stores the settings', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { dependencies, keyValueStorage, store } = await createFixture();
  keyValueStorage.capacityBytes = 0;
  await store.getState().disableReminders();
  expect(store.getState().hasStorageFailed).toBe(true);

  keyValueStorage.capacityBytes = Infinity;
  await store.getState().refreshReminders();
  expect((await loadStore(dependencies)).getState().settings.status).toBe('disabled');
});

test('closing the app keeps the reminders, and signing out clears them', async () => {
  const { notifications, disposeController } = await createFixture();
  const authStore = createStore(() => ({
    user: { id: 'user-1', email: null, phoneNumber: null },
    isAuthSessionExpired: false,
    signOut: jest.fn(),
  }));
  clearRemindersWhileSignedOut(notifications, authStore);

  disposeController.abort();
  expect(notifications.pendingReminders).toHaveLength(28);
  authStore.setState({ user: null });
  expect(notifications.pendingReminders).toEqual([]);
});
