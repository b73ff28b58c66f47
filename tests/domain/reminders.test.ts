import { DEFAULT_REMINDER_SETTINGS, listReminderTriggers } from '@/domain/reminders';
import { getZonedTime } from '@/domain/timeOfDay';

const ENABLED_SETTINGS = { ...DEFAULT_REMINDER_SETTINGS, status: 'enabled' as const };
const MONDAY_MORNING = { now: Date.parse('2026-03-02T08:00Z'), timeZone: 'UTC', isTodayFinished: false };

test.each([
  ['an ordinary day', 'Asia/Kathmandu', '2026-03-02', 19, 0, '2026-03-02T19:00+05:45'],
  ['after clocks go forward', 'Europe/Berlin', '2026-03-29', 19, 0, '2026-03-29T19:00+02:00'],
  ['before clocks go forward', 'Europe/Berlin', '2026-03-29', 0, 30, '2026-03-29T00:30+01:00'],
  ['a skipped time', 'Europe/Berlin', '2026-03-29', 2, 30, '2026-03-29T03:30+02:00'],
  ['after clocks go back', 'Europe/Berlin', '2026-10-25', 19, 0, '2026-10-25T19:00+01:00'],
  ['a repeated time', 'Europe/Berlin', '2026-10-25', 2, 30, '2026-10-25T02:30+02:00'],
  ['a day without midnight', 'America/Santiago', '2026-09-06', 19, 0, '2026-09-06T19:00-03:00'],
])('getZonedTime: %s', (_name, timeZone, date, hour, minute, expectedTime) => {
  expect(getZonedTime(date, { hour, minute }, timeZone)).toBe(Date.parse(expectedTime));
});

test('triggers cover four weeks', () => {
  const dates = listReminderTriggers(ENABLED_SETTINGS, MONDAY_MORNING).map(({ date }) => date);
  expect([dates.length, dates[0], dates.at(-1)]).toEqual([28, '2026-03-02', '2026-03-29']);
});

test.each([
  ['the day is finished', { isTodayFinished: true }],
  ['its time has passed', { now: Date.parse('2026-03-02T19:00Z') }],
])('today has no trigger if %s', (_name, changes) => {
  expect(listReminderTriggers(ENABLED_SETTINGS, { ...MONDAY_MORNING, ...changes })[0].date).toBe(
    '2026-03-03',
  );
});

test('only enabled weekdays have a trigger, each at its own time', () => {
  const weekdays = ENABLED_SETTINGS.weekdays.map((_, index) => ({
    isEnabled: index === 0 || index === 3,
    time: { hour: 7 + index, minute: 15 },
  }));
  const triggers = listReminderTriggers({ ...ENABLED_SETTINGS, weekdays }, MONDAY_MORNING);

  expect(triggers).toHaveLength(8);
  expect(triggers.slice(0, 2).map(({ firesAt }) => firesAt)).toEqual([
    Date.parse('2026-03-04T10:15Z'),
    Date.parse('2026-03-08T07:15Z'),
  ]);
});

test.each(['undecided', 'disabled'] as const)('status %s has no triggers', (status) => {
  expect(listReminderTriggers({ ...ENABLED_SETTINGS, status }, MONDAY_MORNING)).toEqual([]);
});
