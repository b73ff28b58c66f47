import type { Callable } from '@/functions/src/common/defineCallable';
import type { ServerDependencies } from '@/functions/src/common/serverDependencies';

import { createPullChanges } from './pullChanges';
import { createSyncEdits } from './syncEdits';
import { createSyncLogs } from './syncLogs';

export function createSyncFunctions(
  dependencies: ServerDependencies,
): Record<'syncLogs' | 'syncEdits' | 'pullChanges', Callable> {
  return {
    syncLogs: createSyncLogs(dependencies),
    syncEdits: createSyncEdits(dependencies),
    pullChanges: createPullChanges(dependencies),
  };
}
