import { systemClock } from '@/services/device/systemClock';

const mockCalendar = { timeZone: '' };

jest.mock('expo-localization', () => ({ getCalendars: () => [mockCalendar] }));
jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));

test('the time zone follows a change of the system’s', () => {
  mockCalendar.timeZone = 'Europe/Warsaw';
  expect(systemClock.getTimeZone()).toBe('Europe/Warsaw');
  mockCalendar.timeZone = 'Asia/Tokyo';
  expect(systemClock.getTimeZone()).toBe('Asia/Tokyo');
});

test('a time zone name that Intl rejects is replaced by Intl’s default', () => {
  mockCalendar.timeZone = 'Asia/Unlisted';
  expect(systemClock.getTimeZone()).toBe(new Intl.DateTimeFormat().resolvedOptions().timeZone);
});
