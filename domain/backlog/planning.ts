import { addDays, countDaysBetween, type LocalDate } from '@/domain/localDate';
import type { BacklogPlan } from '@/domain/user';

import { type BacklogState, canClearWorkload, createWorkload, type Workload } from './simulation';

const MIN_BACKLOG_COUNT = 100;
const LARGE_BACKLOG_COUNT = 500;
const VERY_LARGE_BACKLOG_COUNT = 3000;
const MIN_MISSED_DAY_COUNT = 3;
const LIMIT_STEP = 5;
const LIMIT_GROWTH_FACTOR = 1.05;
/**
 * From poor recall after a break to perfect recall. Better recall does not always need a lower limit: cards
 * that are reviewed together fall due together, and such a peak can move onto the last day.
 */
const REVIEWS_PER_FAILURE_SCENARIOS = [3, 4, 6, 10, Infinity];

/** A user who studies daily can have MIN_BACKLOG_COUNT cards due without being behind. */
export function shouldOfferBacklogPlan(
  totalDueCount: number,
  activeDates: ReadonlySet<LocalDate>,
  today: LocalDate,
): boolean {
  if (totalDueCount < MIN_BACKLOG_COUNT) return false;
  const lastWeekDates = Array.from({ length: 7 }, (_, index) => addDays(today, -1 - index));
  const missedDayCount = lastWeekDates.filter((date) => !activeDates.has(date)).length;
  return totalDueCount >= LARGE_BACKLOG_COUNT || missedDayCount >= MIN_MISSED_DAY_COUNT;
}

/** Includes both dates. */
export function countPlanDays(firstDate: LocalDate, lastDate: LocalDate): number {
  return countDaysBetween(firstDate, lastDate) + 1;
}

function listPlanDayCounts(totalDueCount: number): number[] {
  if (totalDueCount < LARGE_BACKLOG_COUNT) return [3, 7, 14];
  return totalDueCount < VERY_LARGE_BACKLOG_COUNT ? [7, 14, 30] : [14, 30, 60];
}

/** The end dates to propose, ascending. */
export function listPlanEndDates(
  today: LocalDate,
  totalDueCount: number,
  activePlan: BacklogPlan | null,
): LocalDate[] {
  const endDates = new Set(listPlanDayCounts(totalDueCount).map((dayCount) => addDays(today, dayCount - 1)));
  if (activePlan) endDates.add(activePlan.endDate);
  return [...endDates].sort();
}

function roundUpLimit(limit: number): number {
  return Math.max(1, Math.ceil(limit / LIMIT_STEP)) * LIMIT_STEP;
}

/** Searches upward for a limit that passes every scenario. Peaks make the outcome non-monotonic, so it cannot bisect. */
function findDailyReviewLimit(workload: Workload): number {
  const { schedulesByDay, sampleWeight } = workload;
  const isSufficient = (limit: number): boolean =>
    REVIEWS_PER_FAILURE_SCENARIOS.every((scenario) => canClearWorkload(workload, limit, scenario));

  let limit = roundUpLimit((schedulesByDay.flat().length * sampleWeight) / schedulesByDay.length);
  while (!isSufficient(limit)) limit = roundUpLimit(limit * LIMIT_GROWTH_FACTOR);
  return limit;
}

/**
 * Plans from the fastest to the slowest, each with a lower limit than the one before. With `activePlan` they keep
 * its start date, and one keeps its end date.
 */
export function proposeBacklogPlans(
  state: BacklogState,
  totalDueCount: number,
  activePlan: BacklogPlan | null,
): BacklogPlan[] {
  const { today } = state;
  const plans: BacklogPlan[] = [];
  for (const endDate of listPlanEndDates(today, totalDueCount, activePlan)) {
    const dailyReviewLimit = findDailyReviewLimit(createWorkload(state, countPlanDays(today, endDate)));
    const isLighter = plans.every((plan) => dailyReviewLimit < plan.dailyReviewLimit);
    if (isLighter || endDate === activePlan?.endDate) {
      plans.push({ dailyReviewLimit, startDate: activePlan?.startDate ?? today, endDate });
    }
  }
  return plans;
}

/** Whether the limit of `activePlan` still clears every card by its end date in some scenario. */
export function isPlanOnSchedule(state: BacklogState, activePlan: BacklogPlan): boolean {
  const workload = createWorkload(state, countPlanDays(state.today, activePlan.endDate));
  return REVIEWS_PER_FAILURE_SCENARIOS.some((scenario) =>
    canClearWorkload(workload, activePlan.dailyReviewLimit, scenario),
  );
}
