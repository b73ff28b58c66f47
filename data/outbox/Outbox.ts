import type { DatabaseStorage } from '@/data/DatabaseStorage';
import { isCorruptDataError } from '@/data/userDatabaseError';
import type { Change } from '@/domain/sync/changes';
import type { Clock } from '@/services/clock';

import {
  createOutboxEntry,
  formatOutboxLine,
  OUTBOX_DIRECTORY,
  type OutboxEntry,
  readOutboxEntry,
} from './outboxEntry';

const KEY_PREFIX = 'outbox/';
/** An append rewrites its segment, and a new segment rewrites the list of keys on iOS. This balances the two. */
const MAX_SEGMENT_LENGTH = 4096;

interface Segment {
  readonly index: number;
  readonly entries: OutboxEntry[];
}

/** The changes that were queued when a sync began. */
export interface SealedChanges {
  readonly changes: readonly Change[];
  readonly lastSegmentIndex: number;
}

/** The device's own changes, in order. Each segment is one key with one entry a line. Writes must not overlap. */
export class Outbox {
  entryCount: number = 0;
  /** Entries that failed validation when the outbox was loaded. */
  unreadableEntryCount: number = 0;
  private segments: Segment[] = [];
  private lastSegmentIndex = -1;
  /** The stored text of the last segment, or null if it takes no more entries. */
  private openSegmentText: string | null = null;

  constructor(
    private readonly storage: DatabaseStorage,
    private readonly clock: Clock,
  ) {}

  async loadEntries(): Promise<void> {
    const indexes = (await this.storage.listKeys(KEY_PREFIX))
      .map((key) => Number(key.slice(KEY_PREFIX.length)))
      .sort((first, second) => first - second);
    const texts = await this.storage.readValues(indexes.map((index) => KEY_PREFIX + index));

    for (const [position, text] of texts.entries()) {
      const segment = this.addSegment(indexes[position]);
      // A listed key has no value on iOS if a kill interrupted its removal.
      for (const line of text?.split('\n') ?? []) {
        try {
          segment.entries.push(await readOutboxEntry(this.storage, this.clock, line));
          this.entryCount++;
        } catch (error) {
          if (!isCorruptDataError(error)) throw error;
          this.unreadableEntryCount++;
        }
      }
    }
  }

  listChanges(): Change[] {
    return this.listEntries().flatMap((entry) => entry.changes);
  }

  /** Commits `changes` with one atomic write of one key. */
  async appendEntry(changes: readonly Change[]): Promise<void> {
    const entry = await createOutboxEntry(this.storage, this.clock, changes);
    const line = formatOutboxLine(entry);
    const isNewSegment = this.openSegmentText === null || this.openSegmentText.length >= MAX_SEGMENT_LENGTH;
    const index = isNewSegment ? this.lastSegmentIndex + 1 : this.lastSegmentIndex;
    const text = isNewSegment ? line : `${this.openSegmentText}\n${line}`;

    await this.storage.writeValue(KEY_PREFIX + index, text);

    const segment = isNewSegment ? this.addSegment(index) : this.segments[this.segments.length - 1];
    segment.entries.push(entry);
    this.entryCount++;
    this.openSegmentText = text;
  }

  /** Sends later entries to a new segment, so that the returned changes can be removed as whole segments. */
  sealChanges(): SealedChanges {
    this.openSegmentText = null;
    return { changes: this.listChanges(), lastSegmentIndex: this.lastSegmentIndex };
  }

  async removeChanges({ lastSegmentIndex }: SealedChanges): Promise<void> {
    const removedSegments = this.segments.filter((segment) => segment.index <= lastSegmentIndex);
    if (removedSegments.length === 0) return;

    // Oldest first, so that an interruption never leaves a review without the undo that followed it.
    await this.storage.removeValues(removedSegments.map((segment) => KEY_PREFIX + segment.index));
    this.segments = this.segments.slice(removedSegments.length);
    const entries = this.listEntries();
    this.entryCount = entries.length;
    await this.storage.deleteUnreferencedFiles(
      OUTBOX_DIRECTORY,
      entries.flatMap((entry) => entry.file ?? []),
    );
  }

  private listEntries(): OutboxEntry[] {
    return this.segments.flatMap((segment) => segment.entries);
  }

  private addSegment(index: number): Segment {
    const segment = { index, entries: [] };
    this.segments.push(segment);
    this.lastSegmentIndex = index;
    return segment;
  }
}
