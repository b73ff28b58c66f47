import type { CardReference } from '@/domain/card';
import { findDayIndex, listDayBoundaries } from '@/domain/dayRange';
import type { LocalDate } from '@/domain/localDate';
import { getReviewState, type ReviewItem } from '@/domain/reviewItem';
import type { Schedule } from '@/domain/scheduler';

export const MATURE_INTERVAL_DAYS = 21;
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

export interface LapsedCard extends CardReference {
  readonly schedule: Schedule;
}

function getMaturity(item: ReviewItem): Maturity {
  const state = getReviewState(item);
  if (state !== 'review') return state;
  return (item.schedule?.intervalDays ?? 0) >= MATURE_INTERVAL_DAYS ? 'mature' : 'young';
}

/** Those of `cardCount` cards that have no item are new. */
export function countByMaturity(items: readonly ReviewItem[], cardCount: number): MaturityCounts {
  const counts = {
    mature: 0,
    young: 0,
    learning: 0,
    suspended: 0,
    new: Math.max(0, cardCount - items.length),
  };
  for (const item of items) counts[getMaturity(item)]++;
  return counts;
}

export function buildForecast(items: readonly ReviewItem[], today: LocalDate, timeZone: string): Forecast {
  const dayBoundaries = listDayBoundaries(today, FORECAST_DAY_COUNT, timeZone);
  const dueCounts = new Array<number>(FORECAST_DAY_COUNT).fill(0);
  let overdueCount = 0;
  for (const { schedule, isSuspended } of items) {
    if (!schedule || isSuspended) continue;
    const dayIndex = findDayIndex(schedule.dueAt, dayBoundaries);
    if (dayIndex < 0) overdueCount++;
    else if (dayIndex < FORECAST_DAY_COUNT) dueCounts[dayIndex]++;
  }
  return { overdueCount, dueCounts };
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
