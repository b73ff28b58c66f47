import { z } from 'zod';

import type { CardReference } from './card';
import { idSchema } from './ids';
import { timestampSchema } from './localDate';
import type { ReviewLog } from './reviewLog';
import { type ReviewState, scheduleReview, scheduleSchema } from './scheduler';

/** The part of a review item that its latest log decides. */
export const reviewProgressSchema = z.object({
  /** Null while the card is new. */
  schedule: scheduleSchema.nullable(),
  /** 0 without a log, so an imported schedule ranks below every review. */
  orderStamp: timestampSchema,
  /** Empty without a log. */
  lastLogId: idSchema.or(z.literal('')),
});

export const reviewItemSchema = reviewProgressSchema.extend({
  cardId: idSchema,
  courseId: idSchema,
  isSuspended: z.boolean(),
  suspensionStamp: timestampSchema,
});

export type ReviewProgress = Readonly<z.infer<typeof reviewProgressSchema>>;
export type ReviewItem = Readonly<z.infer<typeof reviewItemSchema>>;

export function createReviewItem({ courseId, cardId }: CardReference): ReviewItem {
  return {
    cardId,
    courseId,
    schedule: null,
    orderStamp: 0,
    lastLogId: '',
    isSuspended: false,
    suspensionStamp: 0,
  };
}

export function getReviewState(item: ReviewItem | null): ReviewState {
  return item?.isSuspended ? 'suspended' : (item?.schedule?.state ?? 'new');
}

/** The log with the greatest (`orderStamp`, id) decides, so arrival order and repeats change nothing. */
export function applyReviewLog<Progress extends ReviewProgress>(
  progress: Progress,
  log: ReviewLog,
): Progress {
  const isLater =
    log.orderStamp === progress.orderStamp
      ? log.id > progress.lastLogId
      : log.orderStamp > progress.orderStamp;
  if (!isLater) return progress;
  const schedule = scheduleReview(log.previousSchedule, log.grade, log.reviewedAt);
  return { ...progress, schedule, orderStamp: log.orderStamp, lastLogId: log.id };
}

/** At equal stamps suspension wins, so that every arrival order gives the same item. */
export function applySuspension(item: ReviewItem, isSuspended: boolean, stamp: number): ReviewItem {
  const isLater =
    stamp === item.suspensionStamp ? isSuspended && !item.isSuspended : stamp > item.suspensionStamp;
  return isLater ? { ...item, isSuspended, suspensionStamp: stamp } : item;
}
