import type { ReviewLog } from '@/domain/reviewLog';
import type { DirectChange, Edit } from '@/domain/sync/changes';
import type { PullRequest, PullResponse, SyncEditsResponse, SyncLogsResponse } from '@/domain/sync/contracts';

/**
 * Every method is safe to repeat. It rejects with a BackendError if the request fails, and if `userId` is not the
 * signed-in user, so that one account's changes can never reach another account.
 */
export interface SyncBackend {
  /** Creates the user document and the intro entitlement, unless they exist. */
  startIntro(userId: string): Promise<void>;
  syncLogs(userId: string, logs: readonly ReviewLog[]): Promise<SyncLogsResponse>;
  syncEdits(userId: string, edits: readonly Edit[]): Promise<SyncEditsResponse>;
  /** `rejected` means that the change is invalid, so repeating it cannot succeed. */
  writeDirectChange(userId: string, change: DirectChange): Promise<'accepted' | 'rejected'>;
  pullChanges(userId: string, request: PullRequest): Promise<PullResponse>;
}
