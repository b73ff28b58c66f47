import { z } from 'zod';

import { type ReviewLog, reviewLogSchema } from '@/domain/reviewLog';
import { acceptLog } from '@/domain/sync/acceptChanges';
import { syncLogsContract, type SyncLogsResponse } from '@/domain/sync/contracts';
import type { Callable } from '@/functions/src/common/defineCallable';
import type { ServerDependencies } from '@/functions/src/common/serverDependencies';

import { defineSyncCallable } from './defineSyncCallable';
import { runSyncTransaction } from './runSyncTransaction';

const identifiedSchema = z.object({ id: z.string() });

export function createSyncLogs(dependencies: ServerDependencies): Callable {
  return defineSyncCallable(dependencies, syncLogsContract, async (request, userId) => {
    const logs: ReviewLog[] = [];
    const rejectedLogs: SyncLogsResponse['rejectedLogs'] = [];
    for (const payload of request.logs) {
      const result = reviewLogSchema.safeParse(payload);
      if (result.success) {
        logs.push(result.data);
      } else {
        const id = identifiedSchema.safeParse(payload).data?.id ?? null;
        rejectedLogs.push({ id, reason: z.prettifyError(result.error) });
      }
    }

    const logIds = logs.map((log) => log.id);
    const readSet = { logIds, reviewItemIds: logs.map((log) => log.reviewItemId) };
    await runSyncTransaction(dependencies.firestore, userId, readSet, (store) => {
      for (const log of logs) acceptLog(store, log);
    });
    return { acceptedLogIds: logIds, rejectedLogs };
  });
}
