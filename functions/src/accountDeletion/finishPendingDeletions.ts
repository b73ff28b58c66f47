import { HOUR_MS, MINUTE_MS } from '@/domain/localDate';
import type { ServerDependencies } from '@/functions/src/common/serverDependencies';

import { listPendingDeletions, markDeletionFinished } from './deletionMarkers';
import { purgeAccount } from './purgeAccount';

/** A custom token that was issued before the deletion can recreate the Auth user for an hour. */
const LAST_PURGE_DELAY_MS = HOUR_MS + 10 * MINUTE_MS;

/** Purges each pending account again. One account's failure does not stop the others, and is thrown at the end. */
export async function finishPendingDeletions(dependencies: ServerDependencies): Promise<void> {
  const errors: Error[] = [];
  for (const { userId, requestedAt, ...options } of await listPendingDeletions(dependencies.firestore)) {
    const isLastPurge = dependencies.getTime() >= requestedAt + LAST_PURGE_DELAY_MS;
    try {
      await purgeAccount(dependencies, userId, options);
      if (isLastPurge) await markDeletionFinished(dependencies, userId);
    } catch (cause) {
      errors.push(new Error(`The purge of user ${userId} failed: ${String(cause)}`, { cause }));
    }
  }
  if (errors.length > 0) throw new AggregateError(errors, errors.map(({ message }) => message).join('\n'));
}
