import {
  addDays,
  countDaysBetween,
  getDayStartTime,
  getLocalDate,
  getWeekdayIndex,
} from '@/domain/localDate';

test.each([
  ['Europe/Berlin', '2026-10-25', '2026-10-24T22:00:00Z'],
  ['Europe/Berlin', '2026-10-26', '2026-10-25T23:00:00Z'],
  ['Asia/Kathmandu', '2026-03-02', '2026-03-01T18:15:00Z'],
  ['Pacific/Kiritimati', '2026-01-01', '2025-12-31T10:00:00Z'],
  ['Pacific/Pago_Pago', '2026-01-01', '2026-01-01T11:00:00Z'],
  // The clocks went from 23:59 to 01:00.
  ['America/Sao_Paulo', '2018-11-04', '2018-11-04T03:00:00Z'],
])('in %s, %s starts at %s', (timeZone, date, expected) => {
  const startTime = Date.parse(expected);

  expect(getDayStartTime(date, timeZone)).toBe(startTime);
  expect(getLocalDate(startTime, timeZone)).toBe(date);
  expect(getLocalDate(startTime - 1, timeZone)).toBe(addDays(date, -1));
});

test('date arithmetic crosses a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
  expect(countDaysBetween('2028-02-28', '2028-03-01')).toBe(2);
});

test('Sunday has the weekday index 0', () => {
  expect(getWeekdayIndex('2026-10-25')).toBe(0);
});
