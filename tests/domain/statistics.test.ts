import { EMPTY_REVIEW_TOTALS } from '@/domain/dailyStats';
import { createReviewItem } from '@/domain/reviewItem';
import { summarizeStreaks } from '@/domain/statistics/activeDates';
import {
  getRetention,
  listBucketStartDates,
  roundToMinutes,
  summarizeActivity,
} from '@/domain/statistics/activity';
import { buildCalendarWeeks } from '@/domain/statistics/calendar';
import { selectHardestCards } from '@/domain/statistics/cardStatistics';
import { createSchedule } from '@/tests/support/syncFixtures';

function createItem(scheduleFields, itemFields = {}) {
  return {
    ...createReviewItem({ courseId: 'course', cardId: 'card' }),
    schedule: createSchedule(scheduleFields),
    ...itemFields,
  };
}

function createDailyStats(reviewCountsByDate: Record<string, number>) {
  return Object.entries(reviewCountsByDate).map(([date, reviewCount]) => ({
    ...EMPTY_REVIEW_TOTALS,
    date,
    reviewCount,
  }));
}

describe('activity', () => {
  test.each([
    ['week', 7, '2026-02-24', '2026-03-02'],
    ['month', 30, '2026-02-01', '2026-03-02'],
    ['year', 12, '2025-04-01', '2026-03-01'],
    ['all', 4, '2023-01-01', '2026-01-01'],
  ] as const)('period %s has %d buckets from %s to %s', (period, ...expected) => {
    const dates = listBucketStartDates(period, '2026-03-02', '2023-11-20');
    expect([dates.length, dates[0], dates.at(-1)]).toEqual(expected);
  });

  test('each day is added to its bucket, and a bucket without reviews is kept', () => {
    const activity = summarizeActivity(
      ['2026-01-01', '2026-02-01', '2026-03-01'],
      createDailyStats({ '2026-01-01': 1, '2026-01-31': 2, '2026-03-01': 4 }),
    );
    expect(activity.buckets.map(({ totals }) => totals.reviewCount)).toEqual([3, 0, 4]);
    expect(activity).toMatchObject({ totals: { reviewCount: 7 }, activeDayCount: 3 });
  });

  test('retention counts only the reviews of learned cards', () => {
    const totals = { ...EMPTY_REVIEW_TOTALS, reviewCount: 50 };
    expect(getRetention(totals)).toBeNull();
    expect(getRetention({ ...totals, learnedCount: 20, learnedPassedCount: 17 })).toBe(0.85);
  });

  test('a short study session rounds to one minute, not to zero', () => {
    expect([0, 5000, 89_000, 90_000].map(roundToMinutes)).toEqual([0, 1, 1, 2]);
  });

  test('the longest streak can be earlier than the current one', () => {
    const dates = new Set(['2026-03-01', '2025-12-31', '2026-01-01', '2025-12-30', '2026-01-03']);
    expect(summarizeStreaks(dates, '2026-03-02')).toEqual({ currentLength: 1, longestLength: 3 });
  });
});

describe('calendar', () => {
  test.each([
    ['2026-02-01', 0, 4, 0, 28],
    ['2026-02-01', 1, 5, 6, 28],
    ['2028-02-01', 6, 5, 3, 29],
  ])(
    '%s with weeks starting on day %d has %d rows and starts in column %d',
    (monthStart, firstWeekdayIndex, ...expected) => {
      const weeks = buildCalendarWeeks(monthStart, firstWeekdayIndex, []);
      expect([weeks.length, weeks[0].findIndex(Boolean), weeks.flat().filter(Boolean).length]).toEqual(
        expected,
      );
    },
  );

  test('intensity is relative to the busiest day, and one review is visible', () => {
    const dailyStats = createDailyStats({
      '2026-02-01': 1,
      '2026-02-03': 100,
      '2026-02-04': 101,
      '2026-02-05': 200,
    });
    expect(buildCalendarWeeks('2026-02-01', 0, dailyStats)[0].map((day) => day.intensity)).toEqual([
      1, 0, 2, 3, 4, 0, 0,
    ]);
  });
});

describe('cards', () => {
  test('the hardest cards are ordered by lapses, then by easiness', () => {
    const items = [
      createItem({ lapses: 1 }, { cardId: 'fourth' }),
      createItem({ lapses: 3, easiness: 2 }, { cardId: 'third' }),
      createItem({ lapses: 0 }, { cardId: 'never failed' }),
      createItem({ lapses: 9 }, { cardId: 'suspended', isSuspended: true }),
      createItem({ lapses: 3, easiness: 1.5 }, { cardId: 'second' }),
      createItem({ lapses: 5 }, { cardId: 'first' }),
    ];
    expect(selectHardestCards(items, 3).map(({ cardId }) => cardId)).toEqual(['first', 'second', 'third']);
    expect(selectHardestCards(items, 10)).toHaveLength(4);
  });
});
