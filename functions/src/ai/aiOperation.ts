import { randomUUID } from 'node:crypto';

import type { MeteredRequest } from '@/domain/ai/contracts';
import { AI_DEADLINE_MS } from '@/domain/ai/limits';
import { deriveId } from '@/domain/ids';

/** One request against the quota. */
export interface AiOperation {
  /** The same for every attempt with one `requestId`. */
  readonly id: string;
  readonly userId: string;
  readonly timeZone: string;
  /** The thread or translation that holds the result. A new one takes the operation's id. */
  readonly recordId: string;
  /** Aborts at the deadline. */
  readonly signal: AbortSignal;
}

export function startOperation(
  functionName: string,
  userId: string,
  { requestId = randomUUID(), timeZone, threadId }: MeteredRequest & { readonly threadId?: string },
): AiOperation {
  const id = deriveId(functionName, requestId);
  return { id, userId, timeZone, recordId: threadId ?? id, signal: AbortSignal.timeout(AI_DEADLINE_MS) };
}

/** Rejects at the deadline even if `task` ignores the operation's signal. */
export function runWithinDeadline<Result>(
  { signal }: AiOperation,
  task: () => Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    signal.throwIfAborted();
    signal.addEventListener('abort', () => reject(signal.reason));
    task().then(resolve, reject);
  });
}
