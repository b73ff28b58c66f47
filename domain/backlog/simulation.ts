import { findDayIndex, listDayBoundaries } from '@/domain/dayRange';
import type { LocalDate } from '@/domain/localDate';
import type { ReviewItem } from '@/domain/reviewItem';
import { type Schedule, scheduleReview } from '@/domain/scheduler';

/** The cards that a plan must review. Each entry of `schedulesByDay` is one day of the plan. */
export interface Workload {
  /** Index 0 holds the cards that are due today or earlier. */
  readonly schedulesByDay: readonly (readonly Schedule[])[];
  /** How many cards each schedule represents. */
  readonly sampleWeight: number;
  /** The part of today's limit that is already used. */
  readonly reviewedTodayCount: number;
}

export interface BacklogState {
  readonly items: readonly ReviewItem[];
  /** How many cards each of `items` represents. Defaults to 1. */
  readonly itemWeight?: number;
  readonly today: LocalDate;
  readonly timeZone: string;
  readonly reviewedTodayCount: number;
}

export function createWorkload(
  { items, itemWeight = 1, today, timeZone, reviewedTodayCount }: BacklogState,
  dayCount: number,
): Workload {
  const dayBoundaries = listDayBoundaries(today, dayCount, timeZone);
  const schedules: Schedule[] = [];
  for (const { schedule, isSuspended } of items) {
    if (schedule && !isSuspended && schedule.dueAt < dayBoundaries[dayCount]) schedules.push(schedule);
  }

  const schedulesByDay = Array.from({ length: dayCount }, (): Schedule[] => []);
  for (const schedule of schedules) {
    schedulesByDay[Math.max(0, findDayIndex(schedule.dueAt, dayBoundaries))].push(schedule);
  }
  return {
    sampleWeight: itemWeight,
    reviewedTodayCount,
    schedulesByDay: schedulesByDay.map((daySchedules) =>
      daySchedules.sort((first, second) => first.dueAt - second.dueAt),
    ),
  };
}

// The search for a limit simulates the same reviews hundreds of times.
const schedulesAfterPass = new WeakMap<Schedule, Schedule>();
const schedulesAfterFailure = new WeakMap<Schedule, Schedule>();

/** A failed card is repeated until it is passed. Only its first review counts against the daily limit. */
function simulateReview(schedule: Schedule, isFailed: boolean): Schedule {
  const cache = isFailed ? schedulesAfterFailure : schedulesAfterPass;
  let nextSchedule = cache.get(schedule);
  if (!nextSchedule) {
    nextSchedule = scheduleReview(isFailed ? scheduleReview(schedule, 2, 0) : schedule, 3, 0);
    cache.set(schedule, nextSchedule);
  }
  return nextSchedule;
}

/**
 * Whether no card is left due after the last day, if the user reaches the limit each day, oldest card first, and
 * fails one review in `reviewsPerFailure`. Cards that fall due meanwhile, or for a second time, are included.
 */
export function canClearWorkload(
  workload: Workload,
  dailyReviewLimit: number,
  reviewsPerFailure: number,
): boolean {
  const schedulesByDay = workload.schedulesByDay.map((schedules) => [...schedules]);
  const queue: Schedule[] = [];
  let reviewCount = 0;
  // The part of a day's limit that is less than one schedule's weight carries over to the next day.
  let sampleLimit = 0;

  schedulesByDay.forEach((daySchedules, dayIndex) => {
    queue.push(...daySchedules);
    const allowance = Math.max(0, dailyReviewLimit - (dayIndex === 0 ? workload.reviewedTodayCount : 0));
    sampleLimit = (sampleLimit % 1) + allowance / workload.sampleWeight;
    for (const schedule of queue.splice(0, Math.floor(sampleLimit))) {
      const nextSchedule = simulateReview(schedule, ++reviewCount % reviewsPerFailure === 0);
      schedulesByDay[dayIndex + Math.max(1, nextSchedule.intervalDays)]?.push(nextSchedule);
    }
  });
  return queue.length === 0;
}
