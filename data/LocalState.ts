import pLimit from 'p-limit';

import { deriveId } from '@/domain/ids';
import type { Change } from '@/domain/sync/changes';
import type { Clock } from '@/services/clock';

import {
  type Checkpoint,
  type CheckpointServices,
  commitCheckpoint,
  createEmptyCheckpoint,
  loadCheckpoint,
  removeReplacedData,
} from './checkpoint/checkpoint';
import { DatabaseStorage, type StorageDependencies } from './DatabaseStorage';
import { Outbox, type SealedChanges } from './outbox/Outbox';
import { isCorruptDataError, UserDatabaseError } from './userDatabaseError';
import { SnapshotPublisher } from './view/SnapshotPublisher';
import { UserView } from './view/UserView';

export interface LocalDependencies extends StorageDependencies {
  readonly clock: Clock;
}

/**
 * Owns the checkpoint, the outbox and the view of both. A checkpoint is written under a lock of its own and takes
 * the view's lock only to replace the view, so a grade does not wait for a pull's writes.
 */
export class LocalState implements CheckpointServices {
  readonly storage: DatabaseStorage;
  readonly clock: Clock;
  readonly outbox: Outbox;
  readonly publisher: SnapshotPublisher;
  view: UserView;
  hasCorruptData: boolean = false;
  isDisposed: boolean = false;
  private checkpoint: Checkpoint;
  private readonly runWithViewLock = pLimit(1);
  private readonly runWithCheckpointLock = pLimit(1);

  constructor(private readonly dependencies: LocalDependencies) {
    this.storage = new DatabaseStorage(dependencies);
    this.clock = dependencies.clock;
    this.outbox = new Outbox(this.storage, this.clock);
    this.publisher = new SnapshotPublisher(dependencies.userId);
    this.checkpoint = createEmptyCheckpoint(this, this.createId());
    this.view = new UserView(this, this.checkpoint);
  }

  createId(): string {
    return deriveId(this.dependencies.createUuid());
  }

  /**
   * If a stored value is invalid, the view stays empty and nothing is overwritten. Showing the rest would present
   * studied cards as new, and grading those would replace their schedules on the server.
   */
  async loadStoredData(): Promise<void> {
    await this.outbox.loadEntries();
    try {
      if (this.outbox.unreadableEntryCount > 0) {
        throw new UserDatabaseError(
          'corrupt_data',
          `${this.outbox.unreadableEntryCount} outbox entries are invalid`,
        );
      }
      this.checkpoint = (await loadCheckpoint(this)) ?? this.checkpoint;
      await this.rebuildView();
    } catch (error) {
      // Any error but a failed read comes from the stored values, such as a change that cannot be applied.
      if (error instanceof UserDatabaseError && !isCorruptDataError(error)) throw error;
      console.warn('The stored data is invalid', error);
      this.reportCorruptData();
    }
  }

  /** Runs `task` while nothing else reads or changes the view or the outbox. */
  runExclusive<Result>(task: (view: UserView) => Result | Promise<Result>): Promise<Result> {
    return this.runGuarded(() => this.runWithViewLock(() => task(this.view)));
  }

  /** Stores `changes` as one outbox entry, then shows them. Call it inside `runExclusive`. */
  async commitChanges(changes: readonly Change[]): Promise<void> {
    await this.outbox.appendEntry(changes);
    await this.view.applyChanges(changes);
    this.publisher.publishView(this.view, this.outbox.entryCount, changes);
  }

  /** Commits the checkpoint that `update` returns, then removes `answeredChanges`, which it must reflect. */
  updateCheckpoint(
    update: (checkpoint: Checkpoint) => Checkpoint | Promise<Checkpoint>,
    answeredChanges?: SealedChanges,
  ): Promise<void> {
    return this.runGuarded(() =>
      this.runWithCheckpointLock(async () => {
        if (this.hasCorruptData) throw new UserDatabaseError('corrupt_data', 'The stored data needs repair');
        await this.replaceCheckpoint(await update(this.checkpoint), answeredChanges);
      }),
    );
  }

  /** The device takes a new id, because it no longer knows the daily totals that it wrote under the old one. */
  resetCheckpoint(): Promise<void> {
    return this.runGuarded(() =>
      this.runWithCheckpointLock(async () => {
        this.outbox.discardInvalidChanges();
        await this.replaceCheckpoint(createEmptyCheckpoint(this, this.createId()));
        this.hasCorruptData = false;
      }),
    );
  }

  /** Calls that were made earlier still complete. */
  async dispose(): Promise<void> {
    this.isDisposed = true;
    await this.runWithCheckpointLock(() => this.runWithViewLock(() => undefined));
  }

  private async replaceCheckpoint(checkpoint: Checkpoint, answeredChanges?: SealedChanges): Promise<void> {
    const previousCheckpoint = this.checkpoint;
    await commitCheckpoint(this.storage, checkpoint);
    this.checkpoint = checkpoint;
    await this.clock.yieldToEventLoop();
    await this.runWithViewLock(async () => {
      try {
        if (answeredChanges) await this.outbox.removeChanges(answeredChanges);
      } finally {
        await this.rebuildView();
      }
    });
    await removeReplacedData(this.storage, previousCheckpoint, checkpoint);
  }

  private async rebuildView(): Promise<void> {
    this.view = await UserView.buildView(this, this.checkpoint, this.outbox.listChanges(), this.view);
    this.publisher.publishView(this.view, this.outbox.entryCount);
  }

  private async runGuarded<Result>(task: () => Promise<Result>): Promise<Result> {
    if (this.isDisposed) throw new UserDatabaseError('disposed', 'The database has been disposed of');
    try {
      return await task();
    } catch (error) {
      if (isCorruptDataError(error)) this.reportCorruptData();
      throw error;
    }
  }

  private reportCorruptData(): void {
    this.hasCorruptData = true;
    this.publisher.publishSyncStatus({ errorCode: 'corrupt_data', queuedCount: this.outbox.entryCount });
  }
}
