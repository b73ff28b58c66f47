import {
  type CollectionReference,
  FieldValue,
  type Firestore,
  Timestamp,
  type WriteBatch,
} from 'firebase-admin/firestore';

import type { AiFailure } from '@/domain/ai/contracts';
import { AI_DEADLINE_MS } from '@/domain/ai/limits';
import {
  type AiUsage,
  DAILY_REFUND_LIMITS,
  getCurrentUsage,
  getRemainingRequestCount,
  type QuotaTier,
  storedAiUsageSchema,
} from '@/domain/ai/quota';
import { DAY_MS, type LocalDate } from '@/domain/localDate';
import { runUserTransaction } from '@/functions/src/common/runUserTransaction';
import type { ServerDependencies } from '@/functions/src/common/serverDependencies';

import type { AiOperation } from './aiOperation';

/** An attempt that has neither a result nor a refund after this long has crashed. */
const LEASE_MS = 2 * AI_DEADLINE_MS;

/** `users/{userId}/aiRequests/{operationId}`, which only the server reads. */
interface RequestDocument {
  readonly recordId: string;
  /** The id of the counter that was charged. */
  readonly usageDate: LocalDate;
  readonly leaseEndsAt: number;
  readonly result: object | null;
  readonly deleteAt: Timestamp;
}

export type Reservation =
  | { readonly status: 'reserved'; readonly usage: AiUsage; readonly usageDate: LocalDate }
  | { readonly status: 'completed'; readonly usage: AiUsage; readonly result: object }
  | AiFailure;

export function getRequestCollection(firestore: Firestore, userId: string): CollectionReference {
  return firestore.collection(`users/${userId}/aiRequests`);
}

function getUsageCollection(firestore: Firestore, userId: string): CollectionReference {
  return firestore.collection(`users/${userId}/aiUsage`);
}

/** Counts `operation` unless an earlier attempt did. Resolves to null while such an attempt is running. */
export function reserveRequest(
  { firestore, getTime }: ServerDependencies,
  { id, userId, timeZone, recordId }: AiOperation,
  tier: QuotaTier,
): Promise<Reservation | null> {
  const requestReference = getRequestCollection(firestore, userId).doc(id);
  const usageCollection = getUsageCollection(firestore, userId);

  return runUserTransaction<Reservation | null>(firestore, userId, async (transaction) => {
    const earlierAttempt = (await transaction.get(requestReference)).data() as RequestDocument | undefined;
    const [latestUsage] = (await transaction.get(usageCollection.orderBy('date', 'desc').limit(1))).docs;
    const now = getTime();
    const usage = getCurrentUsage(
      latestUsage ? storedAiUsageSchema.parse(latestUsage.data()) : null,
      now,
      timeZone,
    );

    if (earlierAttempt) {
      if (earlierAttempt.result) return { status: 'completed', usage, result: earlierAttempt.result };
      if (now < earlierAttempt.leaseEndsAt) return null;
      transaction.update(requestReference, { leaseEndsAt: now + LEASE_MS });
      return { status: 'reserved', usage, usageDate: earlierAttempt.usageDate };
    }

    if (getRemainingRequestCount({ tier, usage }) === 0) return { status: 'quota_exceeded', tier, usage };
    if (usage.refundCount >= DAILY_REFUND_LIMITS[tier]) return { status: 'refused', reason: 'refund_limit' };

    const chargedUsage = { ...usage, count: usage.count + 1 };
    transaction.set(usageCollection.doc(usage.date), { ...chargedUsage, userId });
    transaction.create(requestReference, {
      recordId,
      usageDate: usage.date,
      leaseEndsAt: now + LEASE_MS,
      result: null,
      deleteAt: Timestamp.fromMillis(now + DAY_MS),
    } satisfies RequestDocument);
    return { status: 'reserved', usage: chargedUsage, usageDate: usage.date };
  });
}

/** Commits `batch` with the result. The update fails, and nothing is written, if the account was deleted. */
export async function completeRequest(
  firestore: Firestore,
  { id, userId }: AiOperation,
  batch: WriteBatch,
  result: object,
): Promise<void> {
  await batch.update(getRequestCollection(firestore, userId).doc(id), { result }).commit();
}

export async function refundRequest(
  firestore: Firestore,
  { id, userId }: AiOperation,
  usageDate: LocalDate,
): Promise<void> {
  await firestore
    .batch()
    .delete(getRequestCollection(firestore, userId).doc(id))
    .update(getUsageCollection(firestore, userId).doc(usageDate), {
      count: FieldValue.increment(-1),
      refundCount: FieldValue.increment(1),
    })
    .commit();
}
