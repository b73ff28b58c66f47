import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';

import { deleteAccountContract, getAccountStatusContract } from '@/domain/account/deletion';
import { FUNCTIONS_REGION } from '@/domain/callable';
import { type Callable, definePublicCallable } from '@/functions/src/common/defineCallable';
import type { ServerDependencies } from '@/functions/src/common/serverDependencies';

import { deleteAccount } from './deleteAccount';
import { finishPendingDeletions } from './finishPendingDeletions';
import { getAccountStatus } from './getAccountStatus';

const PURGE_OPTIONS = { timeoutSeconds: 540, memory: '512MiB' } as const;

interface AccountDeletionFunctions {
  readonly deleteAccount: Callable;
  readonly getAccountStatus: Callable;
  readonly finishPendingDeletions: ScheduleFunction;
}

export function createAccountDeletionFunctions(dependencies: ServerDependencies): AccountDeletionFunctions {
  return {
    deleteAccount: definePublicCallable(
      deleteAccountContract,
      (request, context) => deleteAccount(dependencies, request, context),
      PURGE_OPTIONS,
    ),
    getAccountStatus: definePublicCallable(getAccountStatusContract, ({ userId }) =>
      getAccountStatus(dependencies, userId),
    ),
    finishPendingDeletions: onSchedule(
      { ...PURGE_OPTIONS, region: FUNCTIONS_REGION, schedule: 'every 15 minutes' },
      () => finishPendingDeletions(dependencies),
    ),
  };
}
