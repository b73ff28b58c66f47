import { z } from 'zod';

import { idSchema } from './ids';
import { type LocalDate, localDateSchema } from './localDate';
import type { ReviewLog } from './reviewLog';
import { isPassingGrade } from './scheduler';

const countSchema = z.int().min(0);

const reviewTotalsSchema = z.object({
  reviewCount: countSchema,
  /** First reviews of a card. They use up the daily goal. */
  newCount: countSchema,
  /** Reviews of cards due on that date or earlier, so no repeat of a failed card. They use up a backlog plan's limit. */
  dueCount: countSchema,
  /** Reviews of cards in the `review` state. Retention is `learnedPassedCount / learnedCount`. */
  learnedCount: countSchema,
  learnedPassedCount: countSchema,
  elapsedMs: countSchema,
});

export type ReviewTotals = Readonly<z.infer<typeof reviewTotalsSchema>>;

/** One device's absolute totals for one date. `revision` grows with each change, undo included. */
export const deviceDailyStatsSchema = z.object({
  date: localDateSchema,
  deviceId: idSchema,
  courses: z.array(reviewTotalsSchema.extend({ courseId: idSchema, revision: countSchema })),
});

export type DeviceDailyStats = Readonly<z.infer<typeof deviceDailyStatsSchema>>;

/** The totals of one date, summed over devices. */
export interface DailyStats extends ReviewTotals {
  readonly date: LocalDate;
}

export const EMPTY_REVIEW_TOTALS: ReviewTotals = {
  reviewCount: 0,
  newCount: 0,
  dueCount: 0,
  learnedCount: 0,
  learnedPassedCount: 0,
  elapsedMs: 0,
};

/** A `sign` of -1 subtracts `second`. */
export function addReviewTotals(first: ReviewTotals, second: ReviewTotals, sign: 1 | -1 = 1): ReviewTotals {
  return {
    reviewCount: first.reviewCount + sign * second.reviewCount,
    newCount: first.newCount + sign * second.newCount,
    dueCount: first.dueCount + sign * second.dueCount,
    learnedCount: first.learnedCount + sign * second.learnedCount,
    learnedPassedCount: first.learnedPassedCount + sign * second.learnedPassedCount,
    elapsedMs: first.elapsedMs + sign * second.elapsedMs,
  };
}

/** What `log` adds to its date's totals. `dayEndsAt` is the first instant after `log.localDate`. */
export function getLogTotals(
  { previousSchedule, grade, elapsedMs }: ReviewLog,
  dayEndsAt: number,
): ReviewTotals {
  const isLearned = previousSchedule?.state === 'review';
  return {
    reviewCount: 1,
    newCount: Number(previousSchedule === null),
    dueCount: Number(previousSchedule !== null && previousSchedule.dueAt < dayEndsAt),
    learnedCount: Number(isLearned),
    learnedPassedCount: Number(isLearned && isPassingGrade(grade)),
    elapsedMs,
  };
}

/** Sums all courses, or only `courseId`. */
export function sumDeviceStats(deviceStats: readonly DeviceDailyStats[], courseId?: string): ReviewTotals {
  return deviceStats
    .flatMap((stats) => stats.courses)
    .filter((totals) => courseId === undefined || totals.courseId === courseId)
    .reduce<ReviewTotals>((sum, totals) => addReviewTotals(sum, totals), EMPTY_REVIEW_TOTALS);
}

export function getDeviceStatsId({ date, deviceId }: DeviceDailyStats): string {
  return `${date}_${deviceId}`;
}

/** Keeps each course's highest revision. Returns `current` itself if `incoming` adds nothing. */
export function mergeDeviceStats(
  current: DeviceDailyStats | undefined,
  incoming: DeviceDailyStats,
): DeviceDailyStats {
  if (!current) return incoming;
  const totalsByCourseId = new Map(current.courses.map((totals) => [totals.courseId, totals]));
  const laterTotals = incoming.courses.filter(
    (totals) => totals.revision > (totalsByCourseId.get(totals.courseId)?.revision ?? -1),
  );
  if (laterTotals.length === 0) return current;
  for (const totals of laterTotals) totalsByCourseId.set(totals.courseId, totals);
  return { ...current, courses: [...totalsByCourseId.values()] };
}
