import { addDays, countDaysBetween, type LocalDate } from '@/domain/localDate';
import type { BacklogPlan } from '@/domain/user';

import { type BacklogState, canClearWorkload, createWorkload, type Workload } from './simulation';

const MIN_BACKLOG_COUNT = 100;
const LARGE_BACKLOG_COUNT = 500;
const VERY_LARGE_BACKLOG_COUNT = 3000;
const MIN_MISSED_DAY_COUNT = 3;
const LIMIT_STEP = 5;
/** Plans allow for poor recall after a break. */
const PLANNED_REVIEWS_PER_FAILURE = 4;
/** More lenient than planning, so that ordinary variation does not mark a plan as behind schedule. */
const CHECKED_REVIEWS_PER_FAILURE = 8;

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

/** Doubles the limit until it suffices, then bisects. The result is always a limit that the simulation passed. */
function findDailyReviewLimit(workload: Workload): number {
  const isSufficient = (stepCount: number): boolean =>
    canClearWorkload(workload, stepCount * LIMIT_STEP, PLANNED_REVIEWS_PER_FAILURE);

  let upperStepCount = 1;
  while (!isSufficient(upperStepCount)) upperStepCount *= 2;
  let lowerStepCount = upperStepCount / 2;
  while (upperStepCount - lowerStepCount > 1) {
    const middleStepCount = Math.floor((lowerStepCount + upperStepCount) / 2);
    if (isSufficient(middleStepCount)) upperStepCount = middleStepCount;
    else lowerStepCount = middleStepCount;
  }
  return upperStepCount * LIMIT_STEP;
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
  const endDates = new Set(listPlanDayCounts(totalDueCount).map((dayCount) => addDays(today, dayCount - 1)));
  if (activePlan) endDates.add(activePlan.endDate);

  const plans: BacklogPlan[] = [];
  for (const endDate of [...endDates].sort()) {
    const dailyReviewLimit = findDailyReviewLimit(createWorkload(state, countPlanDays(today, endDate)));
    const isLighter = plans.every((plan) => dailyReviewLimit < plan.dailyReviewLimit);
    if (isLighter || endDate === activePlan?.endDate) {
      plans.push({ dailyReviewLimit, startDate: activePlan?.startDate ?? today, endDate });
    }
  }
  return plans;
}

/** Whether the limit of `activePlan` still clears every card by its end date. */
export function isPlanOnSchedule(state: BacklogState, activePlan: BacklogPlan): boolean {
  const workload = createWorkload(state, countPlanDays(state.today, activePlan.endDate));
  return canClearWorkload(workload, activePlan.dailyReviewLimit, CHECKED_REVIEWS_PER_FAILURE);
}
