import type { CardWithReviewItem } from '@/data/userDatabase';
import { getReviewState, type ReviewItem } from '@/domain/reviewItem';
import { REVIEW_STATES } from '@/domain/scheduler';

const HIGH_LAPSE_COUNT = 8;

export const CARD_FILTERS = ['all', 'due', ...REVIEW_STATES, 'highLapse'] as const;

export type CardFilter = (typeof CARD_FILTERS)[number];

export function hasHighLapseCount(reviewItem: ReviewItem | null): boolean {
  return (reviewItem?.schedule?.lapses ?? 0) >= HIGH_LAPSE_COUNT;
}

/** Lists, for every filter, the `entries` that pass it, in their order. */
export function groupCardsByFilter(
  entries: readonly CardWithReviewItem[],
  now: number,
): Record<CardFilter, readonly CardWithReviewItem[]> {
  const groups: Record<Exclude<CardFilter, 'all'>, CardWithReviewItem[]> = {
    due: [],
    new: [],
    learning: [],
    review: [],
    suspended: [],
    highLapse: [],
  };
  for (const entry of entries) {
    const { reviewItem } = entry;
    groups[getReviewState(reviewItem)].push(entry);
    if (reviewItem?.schedule && !reviewItem.isSuspended && reviewItem.schedule.dueAt <= now)
      groups.due.push(entry);
    if (hasHighLapseCount(reviewItem)) groups.highLapse.push(entry);
  }
  return { ...groups, all: entries };
}
