import fc from 'fast-check';

import { getCurrentUsage, getQuotaTier } from '@/domain/ai/quota';
import { HOUR_MS } from '@/domain/localDate';

const START_TIME = Date.parse('2026-06-01T00:00Z');
const WEEK_HOUR_COUNT = 7 * 24;
const TIME_ZONES = Array.from({ length: 27 }, (_, index) => `Etc/GMT${index < 14 ? '' : '+'}${index - 14}`);

/** Counts the counters opened by one request an hour, in the zone that `selectTimeZone` picks. */
function countDailyQuotas(homeTimeZone, selectTimeZone = () => homeTimeZone) {
  let usage = getCurrentUsage(null, START_TIME, homeTimeZone);
  const dates = [usage.date];
  for (let hourIndex = 0; hourIndex < WEEK_HOUR_COUNT; hourIndex++) {
    const now = START_TIME + hourIndex * HOUR_MS;
    const fullUsage = { ...usage, count: 10 };
    usage = getCurrentUsage(
      fullUsage,
      now,
      selectTimeZone(hourIndex, (timeZone) => getCurrentUsage(fullUsage, now, timeZone).resetsAt),
    );
    if (usage.count === 0) dates.push(usage.date);
  }
  expect(dates).toEqual([...new Set(dates)].sort());
  return dates.length;
}

test('always claiming the zone with the earliest reset gains nothing over a week', () => {
  const selectEarliestZone = (_hourIndex, getResetTime) =>
    TIME_ZONES.reduce((best, timeZone) => (getResetTime(timeZone) < getResetTime(best) ? timeZone : best));

  for (const homeTimeZone of ['Etc/GMT+12', 'Etc/GMT+0', 'Etc/GMT-14']) {
    expect(countDailyQuotas(homeTimeZone, selectEarliestZone)).toBe(countDailyQuotas(homeTimeZone));
  }
});

test('no sequence of time zones gains a quota over a week', () => {
  const timeZone = fc.constantFrom(...TIME_ZONES);
  const hourlyZones = fc.array(timeZone, { minLength: WEEK_HOUR_COUNT, maxLength: WEEK_HOUR_COUNT });

  fc.assert(
    fc.property(timeZone, hourlyZones, (homeTimeZone, zones) => {
      expect(countDailyQuotas(homeTimeZone, (hourIndex) => zones[hourIndex])).toBeLessThanOrEqual(
        countDailyQuotas(homeTimeZone),
      );
    }),
    { seed: 1, numRuns: 50 },
  );
});

test.each([
  ['a 23-hour day', '2026-03-28T12:00Z', '2026-03-29T12:00Z', 'Europe/Berlin', '2026-03-30T00:00+02:00'],
  ['a 25-hour day', '2026-10-24T12:00Z', '2026-10-25T12:00Z', 'Europe/Berlin', '2026-10-26T00:00+01:00'],
  [
    'the day after travel west',
    '2026-06-01T12:00Z',
    '2026-06-02T16:00Z',
    'America/New_York',
    '2026-06-03T00:00-04:00',
  ],
  [
    'the day after travel east',
    '2026-06-01T12:00Z',
    '2026-06-02T03:00Z',
    'Asia/Tokyo',
    '2026-06-04T00:00+09:00',
  ],
  [
    'two days after travel east',
    '2026-06-01T12:00Z',
    '2026-06-03T03:00Z',
    'Asia/Tokyo',
    '2026-06-04T00:00+09:00',
  ],
])(
  'from Berlin, the counter of %s resets at a local midnight',
  (_description, firstTime, secondTime, timeZone, expected) => {
    const firstUsage = getCurrentUsage(null, Date.parse(firstTime), 'Europe/Berlin');

    expect(getCurrentUsage(firstUsage, Date.parse(secondTime), timeZone).resetsAt).toBe(Date.parse(expected));
  },
);

test.each([
  [[], 'free'],
  [[{ kind: 'intro' }], 'intro'],
  [[{ kind: 'intro', endsAt: START_TIME }], 'free'],
  [[{ kind: 'intro' }, { kind: 'trial' }], 'premium'],
  [[{ kind: 'subscription', state: 'cancelled' }], 'premium'],
  [[{ kind: 'code' }], 'premium'],
  [[{ kind: 'code', courseId: 'course' }], 'free'],
  [[{ kind: 'purchase', courseId: 'course', endsAt: null }], 'free'],
])('entitlements %j give the %s tier', (fieldsList, expected) => {
  const entitlements = fieldsList.map((fields) => ({
    courseId: null,
    startsAt: 0,
    endsAt: START_TIME + 1,
    state: 'active',
    ...fields,
  }));

  expect(getQuotaTier(entitlements, START_TIME)).toBe(expected);
});
