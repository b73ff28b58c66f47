import type { CardReference } from './card';
import type { ReviewTotals } from './dailyStats';
import type { LocalDate } from './localDate';
import { isBacklogPlanActive, type ProfileFields } from './user';

/** How many more cards of each kind the user gets today, over all courses. */
export interface DailyAllowance {
  /** Infinity without an active backlog plan. */
  readonly dueCount: number;
  readonly newCount: number;
}

/** Card counts before the daily allowance is applied. */
export interface CardTotals {
  readonly dueCount: number;
  readonly dueLaterTodayCount: number;
  /** Cards that have never been graded and are not suspended. */
  readonly unseenCount: number;
  /** Cards that have a schedule, suspended ones included. */
  readonly studiedCount: number;
}

export interface StudyCounts extends CardTotals {
  /** The new cards that a study session started now would hold. */
  readonly newCount: number;
  /** `dueCount` without a backlog plan's limit. */
  readonly totalDueCount: number;
}

export interface DueCard extends CardReference {
  readonly dueAt: number;
}

export interface StudyQueueEntry extends CardReference {
  readonly isNew: boolean;
}

export function getDailyAllowance(
  { dailyGoal, backlogPlan }: Pick<ProfileFields, 'dailyGoal' | 'backlogPlan'>,
  today: LocalDate,
  todayTotals: ReviewTotals,
): DailyAllowance {
  if (backlogPlan && isBacklogPlanActive(backlogPlan, today)) {
    return { dueCount: Math.max(0, backlogPlan.dailyReviewLimit - todayTotals.dueCount), newCount: 0 };
  }
  return { dueCount: Infinity, newCount: Math.max(0, dailyGoal - todayTotals.newCount) };
}

export function applyDailyAllowance(totals: CardTotals, allowance: DailyAllowance): StudyCounts {
  const dueCount = Math.min(totals.dueCount, allowance.dueCount);
  return {
    ...totals,
    dueCount,
    dueLaterTodayCount: Math.min(totals.dueLaterTodayCount, allowance.dueCount - dueCount),
    newCount: Math.min(totals.unseenCount, allowance.newCount),
    totalDueCount: totals.dueCount,
  };
}

/** Shares `limit` evenly among the courses, so that a long course does not keep the others from starting. */
function selectNewCards(
  newCardsByCourse: readonly (readonly CardReference[])[],
  limit: number,
): CardReference[] {
  return newCardsByCourse
    .flatMap((cards, courseIndex) => cards.slice(0, limit).map((card, rank) => ({ card, rank, courseIndex })))
    .sort((first, second) => first.rank - second.rank || first.courseIndex - second.courseIndex)
    .slice(0, limit)
    .sort((first, second) => first.courseIndex - second.courseIndex || first.rank - second.rank)
    .map(({ card }) => card);
}

/** Oldest first. */
export function compareDueCards(first: DueCard, second: DueCard): number {
  return first.dueAt - second.dueAt || (first.cardId < second.cardId ? -1 : 1);
}

/** Due cards, then new cards. Each list of `newCardsByCourse` is in its course's order. */
export function composeStudyQueue(
  sortedDueCards: readonly DueCard[],
  newCardsByCourse: readonly (readonly CardReference[])[],
  maxNewCount: number,
): StudyQueueEntry[] {
  const dueEntries = sortedDueCards.map(({ courseId, cardId }) => ({ courseId, cardId, isNew: false }));
  const newEntries = selectNewCards(newCardsByCourse, maxNewCount).map((card) => ({
    ...card,
    isNew: true,
  }));
  return [...dueEntries, ...newEntries];
}
