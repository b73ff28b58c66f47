import { expoNotifications } from '@/services/device/expoNotifications';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo-linking', () => ({}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { CALENDAR: 'calendar', DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const { Platform } = jest.requireMock('react-native');
const library = jest.requireMock('expo-notifications');

const TRIGGER = {
  date: '2026-03-02',
  time: { hour: 19, minute: 5 },
  firesAt: Date.parse('2026-03-02T19:05Z'),
};
const TEXT = { title: 'Title', body: 'Body', channelName: 'Channel' };

function getLastCallOrder(mockFunction) {
  return mockFunction.mock.invocationCallOrder.at(-1);
}

afterEach(() => jest.resetAllMocks());

test.each([
  ['ios', { type: 'calendar', year: 2026, month: 3, day: 2, hour: 19, minute: 5, repeats: false }],
  ['android', { type: 'date', date: TRIGGER.firesAt, channelId: 'reminders' }],
])('a reminder on %s uses the trigger type of that platform', async (platform, trigger) => {
  Platform.OS = platform;
  await expoNotifications.scheduleReminders([TRIGGER], TEXT);
  expect(library.scheduleNotificationAsync.mock.calls).toEqual([
    [{ content: { title: 'Title', body: 'Body', sound: true }, trigger }],
  ]);
});

test('clearing waits for scheduling that is in progress', async () => {
  await Promise.all([
    expoNotifications.scheduleReminders([TRIGGER, TRIGGER], TEXT),
    expoNotifications.clearReminders(),
  ]);
  expect(getLastCallOrder(library.cancelAllScheduledNotificationsAsync)).toBeGreaterThan(
    getLastCallOrder(library.scheduleNotificationAsync),
  );
});

test('on Android the channel is created before the permission request', async () => {
  Platform.OS = 'android';
  library.requestPermissionsAsync.mockResolvedValue({ status: 'granted' });
  expect(await expoNotifications.requestPermission('Channel')).toBe(true);
  expect(getLastCallOrder(library.setNotificationChannelAsync)).toBeLessThan(
    getLastCallOrder(library.requestPermissionsAsync),
  );
});

test('the tap that started the app is reported and cleared', () => {
  library.getLastNotificationResponse.mockReturnValue({});
  const listener = jest.fn();
  expoNotifications.subscribeToTaps(listener);
  expect(listener).toHaveBeenCalledTimes(1);
  expect(library.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});
