import { Timestamp } from 'firebase-admin/firestore';

import { deriveId } from '@/domain/ids';

import type { ServerDependencies } from './serverDependencies';

export interface RateLimit {
  readonly action: string;
  readonly maxCount: number;
  /** The window starts at the first counted attempt. */
  readonly windowMs: number;
}

/**
 * Counts one attempt by `subject`, such as a user id, and resolves to false if the limit is already reached.
 * The counter stores only a hash of `subject`, and a TTL policy on `deleteAt` removes it.
 */
export function consumeRateLimit(
  { firestore, getTime }: ServerDependencies,
  { action, maxCount, windowMs }: RateLimit,
  subject: string,
): Promise<boolean> {
  const reference = firestore.doc(`rateLimits/${deriveId(action, subject)}`);
  return firestore.runTransaction(async (transaction) => {
    const counter = (await transaction.get(reference)).data();
    const now = getTime();
    if (!counter || counter.deleteAt.toMillis() <= now) {
      transaction.set(reference, { count: 1, deleteAt: Timestamp.fromMillis(now + windowMs) });
      return true;
    }
    if (counter.count >= maxCount) return false;
    transaction.update(reference, { count: counter.count + 1 });
    return true;
  });
}
