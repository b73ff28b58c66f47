import { isPlanOnSchedule, proposeBacklogPlans } from '@/domain/backlog/planning';
import type { BacklogState } from '@/domain/backlog/simulation';
import { addReviewTotals, EMPTY_REVIEW_TOTALS, type ReviewTotals } from '@/domain/dailyStats';
import { addDays, type LocalDate } from '@/domain/localDate';
import { type BacklogPlan, isBacklogPlanActive } from '@/domain/user';
import type { Clock } from '@/services/clock';

import { listUnlockedItems } from './listUnlockedItems';
import type { StudyOverview, UserDatabase, UserSnapshot } from './userDatabase';

const SPEED_SAMPLE_DAY_COUNT = 90;
const DEFAULT_REVIEW_DURATION_MS = 8000;
const MIN_SPEED_SAMPLE_REVIEW_COUNT = 20;

export interface BacklogProposals {
  readonly plans: readonly BacklogPlan[];
  /** The user's recent average. */
  readonly reviewDurationMs: number;
}

export interface BacklogProgress {
  /** Reviews of due cards since the plan started. */
  readonly reviewedCount: number;
  readonly isOnSchedule: boolean;
}

interface Backlog extends BacklogState {
  readonly totalDueCount: number;
  readonly activePlan: BacklogPlan | null;
}

export function getActiveBacklogPlan(
  { profile }: UserSnapshot,
  { today }: StudyOverview,
): BacklogPlan | null {
  const plan = profile?.backlogPlan ?? null;
  return isBacklogPlanActive(plan, today.date) ? plan : null;
}

async function loadBacklog(database: UserDatabase, clock: Clock): Promise<Backlog> {
  const items = await database.listReviewItems();
  const overview = database.getStudyOverview(clock.getTime());
  return {
    items: listUnlockedItems(items, overview),
    today: overview.today.date,
    timeZone: clock.getTimeZone(),
    reviewedTodayCount: overview.today.dueCount,
    totalDueCount: overview.total.totalDueCount,
    activePlan: getActiveBacklogPlan(database.getSnapshot(), overview),
  };
}

async function loadTotals(
  database: UserDatabase,
  startDate: LocalDate,
  endDate: LocalDate,
): Promise<ReviewTotals> {
  const dailyStats = await database.listDailyStats({ startDate, endDate });
  return dailyStats.reduce((totals, stats) => addReviewTotals(totals, stats), EMPTY_REVIEW_TOTALS);
}

export async function loadBacklogProposals(database: UserDatabase, clock: Clock): Promise<BacklogProposals> {
  const backlog = await loadBacklog(database, clock);
  const { today, totalDueCount, activePlan } = backlog;
  const { elapsedMs, reviewCount } = await loadTotals(
    database,
    addDays(today, -SPEED_SAMPLE_DAY_COUNT),
    today,
  );
  return {
    plans: proposeBacklogPlans(backlog, totalDueCount, activePlan),
    reviewDurationMs:
      reviewCount >= MIN_SPEED_SAMPLE_REVIEW_COUNT ? elapsedMs / reviewCount : DEFAULT_REVIEW_DURATION_MS,
  };
}

/** Resolves to null without an active plan. */
export async function loadBacklogProgress(
  database: UserDatabase,
  clock: Clock,
): Promise<BacklogProgress | null> {
  const backlog = await loadBacklog(database, clock);
  const { today, activePlan } = backlog;
  if (!activePlan) return null;
  const { dueCount } = await loadTotals(database, activePlan.startDate, today);
  return { reviewedCount: dueCount, isOnSchedule: isPlanOnSchedule(backlog, activePlan) };
}
