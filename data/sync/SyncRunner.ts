import { storePulledPages } from '@/data/checkpoint/storePulledPages';
import type { LocalState } from '@/data/LocalState';
import type { SealedChanges } from '@/data/outbox/Outbox';
import type { Change } from '@/domain/sync/changes';
import { INITIAL_PULL_POSITION, PULLED_COLLECTIONS, type PullResponse } from '@/domain/sync/contracts';
import type { SyncBackend } from '@/services/syncBackend';

import { planUpload } from './planUpload';

/** A page touches every shard, so a restore that stored each page alone would rewrite them all each time. */
const PAGES_PER_CHECKPOINT = 10;

/** Throws to end a sync before its next request. */
type ThrowIfStopped = () => void;

function countDocuments({ documents }: PullResponse): number {
  return PULLED_COLLECTIONS.reduce((sum, collection) => sum + documents[collection].length, 0);
}

/** One sync: upload the outbox, pull, and only then remove what was uploaded. Runs must not overlap. */
export class SyncRunner {
  /** Lets a retry continue a long upload. After a restart everything is sent again, which changes nothing. */
  private readonly answeredChanges = new WeakSet<Change>();

  constructor(
    private readonly state: LocalState,
    private readonly backend: SyncBackend,
    private readonly userId: string,
  ) {}

  async runSync(throwIfStopped: ThrowIfStopped): Promise<void> {
    const sealedChanges = await this.state.runExclusive(() => this.state.outbox.sealChanges());
    if (this.state.view.checkpoint.account.profile === null) await this.backend.startIntro(this.userId);
    await this.uploadChanges(sealedChanges.changes, throwIfStopped);
    await this.pullChanges(sealedChanges, throwIfStopped);
  }

  async runRepair(throwIfStopped: ThrowIfStopped): Promise<void> {
    // Nothing is discarded unless the server can be reached to replace it.
    await this.backend.pullChanges(this.userId, {
      position: INITIAL_PULL_POSITION,
      includeTotalCount: false,
    });
    await this.state.resetCheckpoint();
    await this.runSync(throwIfStopped);
  }

  private async uploadChanges(changes: readonly Change[], throwIfStopped: ThrowIfStopped): Promise<void> {
    const { publisher } = this.state;
    for (const request of planUpload(changes.filter((change) => !this.answeredChanges.has(change)))) {
      throwIfStopped();
      const rejectedCount = await request.send(this.backend, this.userId);
      for (const change of request.changes) this.answeredChanges.add(change);
      publisher.publishSyncStatus({
        rejectedCount: publisher.snapshot.syncStatus.rejectedCount + rejectedCount,
      });
    }
  }

  private async pullChanges(sealedChanges: SealedChanges, throwIfStopped: ThrowIfStopped): Promise<void> {
    let { position } = this.state.view.checkpoint.account;
    let pages: PullResponse[] = [];
    let completedCount = 0;
    let totalCount: number | null = null;

    for (;;) {
      throwIfStopped();
      const page = await this.backend.pullChanges(this.userId, {
        position,
        includeTotalCount: totalCount === null,
      });
      pages.push(page);
      position = page.position;
      completedCount += countDocuments(page);
      totalCount ??= page.totalCount;
      if (totalCount !== null) {
        const restoreProgress = { completedCount, totalCount: Math.max(totalCount, completedCount) };
        this.state.publisher.publishSyncStatus({ restoreProgress });
      }

      if (position.revision !== null) return this.storePages(pages, sealedChanges);
      if (pages.length === PAGES_PER_CHECKPOINT) {
        await this.storePages(pages);
        pages = [];
      }
    }
  }

  private storePages(pages: readonly PullResponse[], sealedChanges?: SealedChanges): Promise<void> {
    return this.state.updateCheckpoint(
      (checkpoint) => storePulledPages(this.state, checkpoint, pages),
      sealedChanges,
    );
  }
}
