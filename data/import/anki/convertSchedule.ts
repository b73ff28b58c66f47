import { DAY_MS } from '@/domain/localDate';
import { INITIAL_EASINESS, MAX_INTERVAL_DAYS, MIN_EASINESS, type Schedule } from '@/domain/scheduler';

import type { AnkiCard } from './collectionQueries';

const NEW_CARD_TYPE = 0;
const REVIEW_CARD_TYPE = 2;
const SUSPENDED_QUEUE = -1;
/** From this many repetitions on, the next interval is the current one times the easiness. */
const MIN_REVIEW_REPETITIONS = 2;
const MAX_EASINESS = 10;
const MAX_ANSWER_COUNT = 100_000;
/** A suspended or buried card's queue no longer gives the unit of `due`, but its magnitude does. */
const MIN_EPOCH_SECONDS = 1_000_000_000;
const MAX_DUE_AT = Date.UTC(2200, 0, 1);

function clampNumber(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

export function isCardSuspended(card: AnkiCard): boolean {
  return card.queue === SUSPENDED_QUEUE;
}

/** Returns null for a new card. Anki counts due days from `collectionCreatedAt`. */
export function convertSchedule(card: AnkiCard, collectionCreatedAt: number): Schedule | null {
  if (card.type === NEW_CARD_TYPE) return null;
  const isReview = card.type === REVIEW_CARD_TYPE;
  const dueAt = card.due >= MIN_EPOCH_SECONDS ? card.due * 1000 : collectionCreatedAt + card.due * DAY_MS;
  // Anki stores 0 until a card leaves its learning steps.
  const easiness = Math.round(card.easinessThousandths / 10) / 100 || INITIAL_EASINESS;
  return {
    // Anki counts every answer and not consecutive passes, so this is an estimate.
    repetitions: isReview
      ? clampNumber(card.answerCount - card.lapses, MIN_REVIEW_REPETITIONS, MAX_ANSWER_COUNT)
      : 0,
    easiness: clampNumber(easiness, MIN_EASINESS, MAX_EASINESS),
    intervalDays: clampNumber(card.intervalDays, 1, MAX_INTERVAL_DAYS),
    dueAt: clampNumber(Math.round(dueAt), 0, MAX_DUE_AT),
    lastGrade: null,
    lapses: clampNumber(card.lapses, 0, MAX_ANSWER_COUNT),
    state: isReview ? 'review' : 'learning',
  };
}
