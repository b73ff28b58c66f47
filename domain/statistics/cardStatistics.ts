import type { CardReference } from '@/domain/card';
import { getReviewState, type ReviewItem } from '@/domain/reviewItem';
import type { Schedule } from '@/domain/scheduler';

const MATURE_INTERVAL_DAYS = 21;
export const FORECAST_DAY_COUNT = 30;
export const MATURITIES = ['mature', 'young', 'learning', 'suspended', 'new'] as const;

export type Maturity = (typeof MATURITIES)[number];
export type MaturityCounts = Readonly<Record<Maturity, number>>;

export interface Forecast {
  /** Cards that were due before today. */
  readonly overdueCount: number;
  /** Cards by the day of their next review. Index 0 is today. */
  readonly dueCounts: readonly number[];
}

interface LapsedCard extends CardReference {
  readonly schedule: Schedule;
}

/** The device stores each item's maturity, so a change of this rule needs a new storage format. */
export function getMaturity(item: ReviewItem): Maturity {
  const state = getReviewState(item);
  if (state !== 'review') return state;
  return (item.schedule?.intervalDays ?? 0) >= MATURE_INTERVAL_DAYS ? 'mature' : 'young';
}

/** `boundaryCounts` has the number of cards due before the start of today, and before the end of each day. */
export function buildForecast(boundaryCounts: readonly number[]): Forecast {
  const [overdueCount, ...dayEndCounts] = boundaryCounts;
  return { overdueCount, dueCounts: dayEndCounts.map((count, index) => count - boundaryCounts[index]) };
}

function compareByDifficulty(first: Schedule, second: Schedule): number {
  return second.lapses - first.lapses || first.easiness - second.easiness;
}

/** The cards with the most lapses, then the lowest easiness. Suspended cards are left out. */
export function selectHardestCards(items: readonly ReviewItem[], maxCount: number): LapsedCard[] {
  let hardestCards: LapsedCard[] = [];
  for (const { courseId, cardId, schedule, isSuspended } of items) {
    if (!schedule?.lapses || isSuspended) continue;
    const lastCard = hardestCards[maxCount - 1];
    if (lastCard && compareByDifficulty(schedule, lastCard.schedule) >= 0) continue;
    hardestCards = [...hardestCards, { courseId, cardId, schedule }]
      .sort((first, second) => compareByDifficulty(first.schedule, second.schedule))
      .slice(0, maxCount);
  }
  return hardestCards;
}
