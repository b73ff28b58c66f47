import {
  doc,
  getDoc,
  increment,
  runTransaction,
  serverTimestamp,
  type Transaction,
} from 'firebase/firestore/lite';
import type { z } from 'zod';

import { deviceDailyStatsSchema, getDeviceStatsId, mergeDeviceStats } from '@/domain/dailyStats';
import type { ChangeOfType, DirectChange } from '@/domain/sync/changes';
import {
  pullChangesContract,
  startIntroContract,
  syncEditsContract,
  syncLogsContract,
} from '@/domain/sync/contracts';
import { enrollmentSchema, getSyncHeadPath, parseProfileDocument } from '@/domain/sync/documents';
import { applyFieldPatch } from '@/domain/sync/fieldPatch';
import { profileFieldsSchema } from '@/domain/user';
import { BackendError } from '@/services/backend';
import type { SyncBackend } from '@/services/syncBackend';

import { createFirebaseBackend } from './firebaseBackend';
import type { FirebaseClient } from './firebaseClient';
import { runBackendRequest } from './runBackendRequest';

interface WriteContext {
  readonly firestore: FirebaseClient['firestore'];
  readonly transaction: Transaction;
  readonly userId: string;
}

async function mergeProfile(
  { firestore, transaction, userId }: WriteContext,
  change: ChangeOfType<'updateProfile'>,
): Promise<void> {
  const snapshot = await transaction.get(doc(firestore, 'users', userId));
  const profile = parseProfileDocument(userId, snapshot.data() ?? {});
  const mergedProfile = applyFieldPatch(profile, change);
  if (mergedProfile === profile) return;
  transaction.update(snapshot.ref, {
    ...profileFieldsSchema.parse(mergedProfile),
    fieldStamps: mergedProfile.fieldStamps,
  });
}

async function mergePulledDocument<Document extends object>(
  { firestore, transaction, userId }: WriteContext,
  path: string,
  schema: z.ZodType<Document>,
  merge: (current: Document | undefined) => Document,
): Promise<void> {
  const [head, snapshot] = await Promise.all([
    transaction.get(doc(firestore, getSyncHeadPath(userId))),
    transaction.get(doc(firestore, 'users', userId, path)),
  ]);
  const currentDocument = schema.safeParse(snapshot.data()).data;
  const mergedDocument = merge(currentDocument);
  if (mergedDocument === currentDocument) return;
  transaction.set(snapshot.ref, { ...mergedDocument, committedAt: serverTimestamp() });
  transaction.set(head.ref, { revision: increment(1) }, { merge: true });
}

function mergeDirectChange(context: WriteContext, change: DirectChange): Promise<void> {
  switch (change.type) {
    case 'updateProfile':
      return mergeProfile(context, change);
    case 'updateEnrollment':
      return mergePulledDocument(
        context,
        `enrollments/${change.enrollment.courseId}`,
        enrollmentSchema,
        (current) => applyFieldPatch(current ?? change.enrollment, change),
      );
    case 'updateDailyStats':
      return mergePulledDocument(
        context,
        `dailyReviewStats/${getDeviceStatsId(change.stats)}`,
        deviceDailyStatsSchema,
        (current) => mergeDeviceStats(current, change.stats),
      );
  }
}

export function createFirebaseSyncBackend(client: FirebaseClient): SyncBackend {
  const { firestore } = client;
  const backend = createFirebaseBackend(client);

  return {
    async startIntro(userId) {
      await backend.callFunction(startIntroContract, { userId });
    },
    syncLogs: (userId, logs) => backend.callFunction(syncLogsContract, { userId, logs }),
    syncEdits: (userId, edits) => backend.callFunction(syncEditsContract, { userId, edits }),
    pullChanges: (userId, request) => backend.callFunction(pullChangesContract, { userId, ...request }),

    async writeDirectChange(userId, change) {
      try {
        await runBackendRequest(
          client,
          runTransaction(firestore, (transaction) =>
            mergeDirectChange({ firestore, transaction, userId }, change),
          ),
        );
        return 'accepted';
      } catch (error) {
        if (!(error instanceof BackendError && error.code === 'permission-denied')) throw error;
        // The rules deny an invalid document and an ended auth session alike. Only the latter also denies a read.
        await runBackendRequest(client, getDoc(doc(firestore, getSyncHeadPath(userId))));
        return 'rejected';
      }
    },
  };
}
