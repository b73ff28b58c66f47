import pLimit from 'p-limit';

import type { LocalState } from '@/data/LocalState';
import type { SyncErrorCode, SyncOutcome } from '@/data/userDatabase';
import { UserDatabaseError } from '@/data/userDatabaseError';
import { MINUTE_MS } from '@/domain/localDate';
import type { Change } from '@/domain/sync/changes';
import { BackendError } from '@/services/backend';
import type { CancelTimer } from '@/services/clock';

import type { SyncRunner } from './SyncRunner';

export const EDIT_SYNC_DELAY_MS = 2000;
/** Reviews come in long runs, so they are collected for longer than edits. */
export const REVIEW_SYNC_DELAY_MS = 2 * MINUTE_MS;
const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

function getSyncErrorCode(error: unknown): SyncErrorCode {
  if (error instanceof UserDatabaseError) {
    if (error.code === 'disposed') return 'unauthenticated';
    return error.code === 'storage_full' || error.code === 'corrupt_data' ? error.code : 'storage_failed';
  }
  if (error instanceof BackendError) {
    const isAuthError = error.code === 'unauthenticated' || error.code === 'permission-denied';
    return isAuthError ? 'unauthenticated' : 'server_unavailable';
  }
  console.warn('Sync failed with an unexpected error', error);
  return 'server_unavailable';
}

/** Decides when to sync: on request, after changes, on reconnection, and after a failure with exponential back-off. */
export class SyncScheduler {
  private readonly runWithLock = pLimit(1);
  private isOnline = true;
  private failureCount = 0;
  private timer: { readonly delayMs: number; readonly cancel: CancelTimer } | null = null;
  /** A sync that has not begun, and so will include every change made until now. */
  private waitingSync: Promise<SyncOutcome> | null = null;

  constructor(
    private readonly state: LocalState,
    private readonly runner: SyncRunner,
  ) {}

  syncNow(): Promise<SyncOutcome> {
    this.waitingSync ??= this.runWithLock(() => {
      this.waitingSync = null;
      if (this.state.hasCorruptData) return { status: 'failed', errorCode: 'corrupt_data' } as const;
      return this.runAttempt(() => this.runner.runSync(() => this.throwIfStopped()));
    });
    return this.waitingSync;
  }

  repairNow(): Promise<SyncOutcome> {
    return this.runWithLock(() => this.runAttempt(() => this.runner.runRepair(() => this.throwIfStopped())));
  }

  /** While the back-off lasts, `changes` wait for the next retry. */
  scheduleUpload(changes: readonly Change[]): void {
    if (this.failureCount > 0) return;
    const isReview = changes[0].type === 'addReview' || changes[0].type === 'undoReview';
    this.scheduleSync(isReview ? REVIEW_SYNC_DELAY_MS : EDIT_SYNC_DELAY_MS);
  }

  /** A running timer is never extended, so continuous changes cannot postpone a sync. */
  scheduleSync(delayMs: number): void {
    if (!this.isOnline || this.state.isDisposed || (this.timer && this.timer.delayMs <= delayMs)) return;
    this.cancelTimer();
    this.timer = { delayMs, cancel: this.state.clock.startTimer(() => void this.syncNow(), delayMs) };
  }

  setOnline(isOnline: boolean): void {
    if (isOnline === this.isOnline) return;
    this.isOnline = isOnline;
    this.failureCount = 0;
    this.cancelTimer();
    this.publishErrorCode(isOnline ? null : 'offline');
    if (isOnline) void this.syncNow();
  }

  cancelTimer(): void {
    this.timer?.cancel();
    this.timer = null;
  }

  private async runAttempt(attempt: () => Promise<void>): Promise<SyncOutcome> {
    this.cancelTimer();
    const previousFailureCount = this.failureCount;
    this.failureCount = 0;
    try {
      this.throwIfStopped();
      this.state.publisher.publishSyncStatus({ isSyncing: true });
      await attempt();
      this.publishErrorCode(this.isOnline ? null : 'offline');
      return { status: 'synced' };
    } catch (error) {
      const errorCode = this.isOnline ? getSyncErrorCode(error) : 'offline';
      this.failureCount = previousFailureCount + 1;
      this.cancelTimer();
      this.scheduleSync(Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** previousFailureCount));
      this.publishErrorCode(errorCode);
      return { status: 'failed', errorCode };
    } finally {
      this.state.publisher.publishSyncStatus({ isSyncing: false, restoreProgress: null });
    }
  }

  private publishErrorCode(errorCode: SyncErrorCode | null): void {
    this.state.publisher.publishSyncStatus({
      errorCode: this.state.hasCorruptData ? 'corrupt_data' : errorCode,
    });
  }

  private throwIfStopped(): void {
    if (this.state.isDisposed) throw new UserDatabaseError('disposed', 'The database has been disposed of');
    if (!this.isOnline) throw new BackendError('unavailable', 'The device is offline');
  }
}
