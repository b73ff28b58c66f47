import { groupItems } from '@/data/collections';
import { type DeviceDailyStats, getDeviceStatsId, mergeDeviceStats } from '@/domain/dailyStats';
import type { Change, ChangeOfType, DirectChange } from '@/domain/sync/changes';
import { MAX_UPLOAD_BATCH_SIZE } from '@/domain/sync/contracts';
import type { SyncBackend } from '@/services/syncBackend';

type CallableChange = Exclude<Change, DirectChange>;

export interface UploadRequest {
  readonly changes: readonly Change[];
  /** Resolves to the number of changes that the server rejected. */
  readonly send: (backend: SyncBackend, userId: string) => Promise<number>;
}

function isCallableChange(change: Change): change is CallableChange {
  return (
    change.type !== 'updateProfile' &&
    change.type !== 'updateEnrollment' &&
    change.type !== 'updateDailyStats'
  );
}

/** Splits `changes` into runs of reviews and runs of edits, keeping their order. */
function splitIntoBatches(changes: readonly CallableChange[]): CallableChange[][] {
  const batches: CallableChange[][] = [];
  for (const change of changes) {
    const batch = batches.at(-1);
    const isSameKind = (batch?.[0].type === 'addReview') === (change.type === 'addReview');
    if (batch && isSameKind && batch.length < MAX_UPLOAD_BATCH_SIZE) batch.push(change);
    else batches.push([change]);
  }
  return batches;
}

function createBatchRequest(changes: readonly CallableChange[]): UploadRequest {
  return {
    changes,
    async send(backend, userId) {
      const logs = changes.filter((change) => change.type === 'addReview').map((change) => change.log);
      if (logs.length > 0) return (await backend.syncLogs(userId, logs)).rejectedLogs.length;
      const edits = changes.filter((change) => change.type !== 'addReview');
      return (await backend.syncEdits(userId, edits)).rejectedEdits.length;
    },
  };
}

function createDirectRequest(changes: readonly Change[], combinedChange: DirectChange): UploadRequest {
  return {
    changes,
    send: async (backend, userId) =>
      Number((await backend.writeDirectChange(userId, combinedChange)) === 'rejected'),
  };
}

/** Every grade queues its date's totals, and one write of the latest ones stands for them all. */
function createStatsRequest(changes: readonly ChangeOfType<'updateDailyStats'>[]): UploadRequest {
  const stats: DeviceDailyStats = changes.map((change) => change.stats).reduce(mergeDeviceStats);
  return createDirectRequest(changes, { type: 'updateDailyStats', stats });
}

/** Reviews and edits in their order, then the documents that the device writes directly. */
export function planUpload(changes: readonly Change[]): UploadRequest[] {
  const statsChanges = changes.filter((change) => change.type === 'updateDailyStats');
  return [
    ...splitIntoBatches(changes.filter(isCallableChange)).map(createBatchRequest),
    ...changes
      .filter((change) => change.type === 'updateProfile' || change.type === 'updateEnrollment')
      .map((change) => createDirectRequest([change], change)),
    ...[...groupItems(statsChanges, (change) => getDeviceStatsId(change.stats)).values()].map(
      createStatsRequest,
    ),
  ];
}
