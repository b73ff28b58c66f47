import type { DocumentData } from 'firebase-admin/firestore';

import type { ReviewItem } from '@/domain/reviewItem';

/** In Firestore the schedule's fields are at the top level. An item without a schedule has only `state: 'new'`. */
export function toReviewItemDocument({ schedule, ...fields }: ReviewItem, userId: string): DocumentData {
  return { id: fields.cardId, userId, ...fields, ...(schedule ?? { state: 'new' }) };
}

export function fromReviewItemDocument(data: DocumentData): ReviewItem {
  const { cardId, courseId, orderStamp, lastLogId, isSuspended, suspensionStamp } = data;
  const { repetitions, easiness, intervalDays, dueAt, lastGrade, lapses, state } = data;
  const schedule =
    dueAt === undefined ? null : { repetitions, easiness, intervalDays, dueAt, lastGrade, lapses, state };
  return { cardId, courseId, schedule, orderStamp, lastLogId, isSuspended, suspensionStamp };
}
