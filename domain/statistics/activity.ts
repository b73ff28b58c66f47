import {
  addReviewTotals,
  type DailyStats,
  EMPTY_REVIEW_TOTALS,
  type ReviewTotals,
} from '@/domain/dailyStats';
import { addDays, type LocalDate, MINUTE_MS } from '@/domain/localDate';

import { getMonthStart } from './calendar';

export const PERIODS = ['week', 'month', 'year', 'all'] as const;

export type Period = (typeof PERIODS)[number];

/** The totals of a day, a month or a year. */
interface ActivityBucket {
  readonly startDate: LocalDate;
  readonly totals: ReviewTotals;
}

export interface Activity {
  readonly buckets: readonly ActivityBucket[];
  readonly totals: ReviewTotals;
  readonly activeDayCount: number;
}

function listTrailingDates(count: number, getDate: (offset: number) => LocalDate): LocalDate[] {
  return Array.from({ length: count }, (_, index) => getDate(index + 1 - count));
}

/** Days for a week or a month, months for a year, and years since `firstDate` for `all`. Ascending. */
export function listBucketStartDates(period: Period, today: LocalDate, firstDate: LocalDate): LocalDate[] {
  switch (period) {
    case 'week':
      return listTrailingDates(7, (offset) => addDays(today, offset));
    case 'month':
      return listTrailingDates(30, (offset) => addDays(today, offset));
    case 'year':
      return listTrailingDates(12, (offset) => getMonthStart(today, offset));
    case 'all': {
      const year = parseInt(today, 10);
      return listTrailingDates(year - parseInt(firstDate, 10) + 1, (offset) => `${year + offset}-01-01`);
    }
  }
}

/** `dailyStats` is ascending and has no date before the first of `startDates`. */
export function summarizeActivity(
  startDates: readonly LocalDate[],
  dailyStats: readonly DailyStats[],
): Activity {
  const buckets = startDates.map((startDate) => ({ startDate, totals: EMPTY_REVIEW_TOTALS }));
  let totals = EMPTY_REVIEW_TOTALS;
  let bucketIndex = 0;
  for (const stats of dailyStats) {
    while (bucketIndex + 1 < startDates.length && startDates[bucketIndex + 1] <= stats.date) bucketIndex++;
    buckets[bucketIndex].totals = addReviewTotals(buckets[bucketIndex].totals, stats);
    totals = addReviewTotals(totals, stats);
  }
  return { buckets, totals, activeDayCount: dailyStats.length };
}

/** The share of passed reviews among those of cards that were already learned. Null without such a review. */
export function getRetention({ learnedCount, learnedPassedCount }: ReviewTotals): number | null {
  return learnedCount > 0 ? learnedPassedCount / learnedCount : null;
}

/** Any positive duration counts as at least one minute. */
export function roundToMinutes(durationMs: number): number {
  return durationMs > 0 ? Math.max(1, Math.round(durationMs / MINUTE_MS)) : 0;
}
