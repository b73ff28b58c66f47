import { isPlanOnSchedule, listPlanEndDates, proposeBacklogPlans } from '@/domain/backlog/planning';
import type { BacklogState } from '@/domain/backlog/simulation';
import { addReviewTotals, EMPTY_REVIEW_TOTALS, type ReviewTotals } from '@/domain/dailyStats';
import { addDays, getDayStartTime, type LocalDate } from '@/domain/localDate';
import { type BacklogPlan, isBacklogPlanActive } from '@/domain/user';
import type { Clock } from '@/services/clock';

import type { StudyOverview, UserDatabase, UserSnapshot } from './userDatabase';

/** A larger backlog is simulated on a sample of about this many cards. */
const PROPOSAL_SAMPLE_SIZE = 1000;
/** A plan's limit suffices with poor recall, which leaves the daily check a margin for a coarser sample. */
const PROGRESS_SAMPLE_SIZE = 300;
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

export function getActiveBacklogPlan(
  { profile }: UserSnapshot,
  { today }: StudyOverview,
): BacklogPlan | null {
  const plan = profile?.backlogPlan ?? null;
  return isBacklogPlanActive(plan, today.date) ? plan : null;
}

/** Samples the cards that fall due by the end of `endDate`. */
async function loadBacklog(
  database: UserDatabase,
  { today }: StudyOverview,
  endDate: LocalDate,
  timeZone: string,
  sampleSize: number,
): Promise<BacklogState> {
  const endTime = getDayStartTime(addDays(endDate, 1), timeZone);
  const [cardCount] = await database.countCardsDueBefore([endTime]);
  const sampleStep = Math.max(1, Math.round(cardCount / sampleSize));
  const cards = await database.listScheduledCards({ maxDueAt: endTime - 1, sampleStep });
  const items = await database.getReviewItems(cards);
  const itemWeight = items.length > 0 ? cardCount / items.length : 1;
  return { items, itemWeight, today: today.date, timeZone, reviewedTodayCount: today.dueCount };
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
  const overview = database.getStudyOverview(clock.getTime());
  const today = overview.today.date;
  const { totalDueCount } = overview.total;
  const activePlan = getActiveBacklogPlan(database.getSnapshot(), overview);
  const [lastEndDate] = listPlanEndDates(today, totalDueCount, activePlan).slice(-1);
  const backlog = await loadBacklog(
    database,
    overview,
    lastEndDate,
    clock.getTimeZone(),
    PROPOSAL_SAMPLE_SIZE,
  );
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
  const overview = database.getStudyOverview(clock.getTime());
  const activePlan = getActiveBacklogPlan(database.getSnapshot(), overview);
  if (!activePlan) return null;
  const backlog = await loadBacklog(
    database,
    overview,
    activePlan.endDate,
    clock.getTimeZone(),
    PROGRESS_SAMPLE_SIZE,
  );
  const { dueCount } = await loadTotals(database, activePlan.startDate, backlog.today);
  return { reviewedCount: dueCount, isOnSchedule: isPlanOnSchedule(backlog, activePlan) };
}
