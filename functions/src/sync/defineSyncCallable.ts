import { HttpsError } from 'firebase-functions/https';
import type { z } from 'zod';

import type { CallableContract, RequestOf, ResponseOf } from '@/domain/callable';
import { type Callable, defineCallable } from '@/functions/src/common/defineCallable';
import type { ServerDependencies } from '@/functions/src/common/serverDependencies';

interface SyncContract extends CallableContract {
  readonly requestSchema: z.ZodType<{ userId?: string }>;
}

const SYNC_OPTIONS = {
  // Deleting the largest course removes 200,000 documents. A call that times out resumes when repeated.
  timeoutSeconds: 300,
  // A page of a restore holds up to 5,000 documents.
  memory: '1GiB',
  concurrency: 20,
} as const;

/** Defines a callable that refuses a request made for another account than the caller's. */
export function defineSyncCallable<Contract extends SyncContract>(
  dependencies: ServerDependencies,
  contract: Contract,
  handler: (request: RequestOf<Contract>, userId: string) => Promise<ResponseOf<Contract>>,
): Callable {
  return defineCallable(
    dependencies,
    contract,
    (request, { userId }) => {
      if (request.userId !== undefined && request.userId !== userId) {
        throw new HttpsError('permission-denied', 'userId is not the uid of the ID token');
      }
      return handler(request, userId);
    },
    SYNC_OPTIONS,
  );
}
