import type { Card } from '@/domain/card';
import { type Grade, isPassingGrade } from '@/domain/scheduler';

import type { EntryKind } from './sessionQueue';

const MAX_LISTED_FAILED_CARDS = 5;

export interface SessionTotals {
  /** Every grade, those of repeated cards included. */
  readonly reviewCount: number;
  /** Cards that left the queue with a passing grade. */
  readonly completedCount: number;
  /** Cards whose first grade passed. */
  readonly recalledCount: number;
  /** Cards whose first grade failed. */
  readonly failedCount: number;
  /** The first few of those cards. */
  readonly failedCards: readonly Card[];
  readonly elapsedMs: number;
}

export const EMPTY_SESSION_TOTALS: SessionTotals = {
  reviewCount: 0,
  completedCount: 0,
  recalledCount: 0,
  failedCount: 0,
  failedCards: [],
  elapsedMs: 0,
};

interface SessionReview {
  readonly card: Card;
  readonly kind: EntryKind;
  readonly grade: Grade;
  readonly elapsedMs: number;
}

export function addSessionReview(totals: SessionTotals, review: SessionReview): SessionTotals {
  const isPassed = isPassingGrade(review.grade);
  const updatedTotals = {
    ...totals,
    reviewCount: totals.reviewCount + 1,
    completedCount: totals.completedCount + (isPassed ? 1 : 0),
    elapsedMs: totals.elapsedMs + review.elapsedMs,
  };
  if (review.kind === 'repeat') return updatedTotals;
  if (isPassed) return { ...updatedTotals, recalledCount: totals.recalledCount + 1 };
  return {
    ...updatedTotals,
    failedCount: totals.failedCount + 1,
    failedCards: [...totals.failedCards, review.card].slice(0, MAX_LISTED_FAILED_CARDS),
  };
}

/** The share of cards, from 0 to 1, whose first grade passed. */
export function getRecallRate({ recalledCount, failedCount }: SessionTotals): number {
  return recalledCount / Math.max(1, recalledCount + failedCount);
}
