import { type Change, changeSchema } from '@/domain/sync/changes';
import { createFieldPatch } from '@/domain/sync/fieldPatch';
import type { SyncBackend } from '@/services/syncBackend';

import { forEachSlice } from './collections';
import { type LocalDependencies, LocalState } from './LocalState';
import { createCardOperations } from './operations/cardOperations';
import { createCourseOperations } from './operations/courseOperations';
import { createEnrollmentOperations } from './operations/enrollmentOperations';
import { createImportOperations } from './operations/importOperations';
import { parseInput } from './operations/operationContext';
import { createProgressQueries } from './operations/progressQueries';
import { createQueryOperations } from './operations/queryOperations';
import { createReviewOperations } from './operations/reviewOperations';
import { createStudyQueueQueries } from './operations/studyQueueQueries';
import { SyncRunner } from './sync/SyncRunner';
import { SyncScheduler } from './sync/SyncScheduler';
import type { UserDatabase } from './userDatabase';
import { UserDatabaseError } from './userDatabaseError';

const VALIDATED_CHANGES_PER_SLICE = 250;

export interface UserDatabaseDependencies extends LocalDependencies {
  readonly syncBackend: SyncBackend;
}

/**
 * Reads the account's stored data and schedules a sync. Rejects only if the storage cannot be read; invalid
 * stored data is reported as the sync status `corrupt_data`. Open at most one database for an account at a time.
 */
export async function openUserDatabase(dependencies: UserDatabaseDependencies): Promise<UserDatabase> {
  const { userId, syncBackend, clock } = dependencies;
  const state = new LocalState(dependencies);
  await state.loadStoredData();
  const scheduler = new SyncScheduler(state, new SyncRunner(state, syncBackend, userId));
  scheduler.scheduleSync(0);

  async function commitChanges(changes: readonly Change[]): Promise<void> {
    if (changes.length === 0) return;
    const validChanges: Change[] = [];
    await forEachSlice(clock, changes, VALIDATED_CHANGES_PER_SLICE, (slice) => {
      for (const change of slice) validChanges.push(parseInput(changeSchema, change));
    });
    await state.commitChanges(validChanges);
    scheduler.scheduleUpload(validChanges);
  }

  const context = { state, commitChanges };
  return {
    getSnapshot: () => state.publisher.snapshot,
    subscribe: (listener) => state.publisher.subscribe(listener),
    ...createQueryOperations(state),
    ...createProgressQueries(state),
    ...createStudyQueueQueries(state),
    ...createReviewOperations(context),
    ...createCourseOperations(context),
    ...createEnrollmentOperations(context),
    ...createCardOperations(context),
    ...createImportOperations(context),

    updateProfile: (changes) =>
      state.runExclusive(async ({ profile }) => {
        if (!profile) throw new UserDatabaseError('not_found', 'The profile has not been pulled yet');
        const patch = createFieldPatch(profile, changes, clock.getTime());
        if (patch) await commitChanges([{ type: 'updateProfile', ...patch }]);
      }),

    sync: () => scheduler.syncNow(),
    setOnline: (isOnline) => scheduler.setOnline(isOnline),
    repairLocalData: () => scheduler.repairNow(),
    dispose() {
      scheduler.cancelTimer();
      return state.dispose();
    },
  };
}
