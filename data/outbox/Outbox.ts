import type { DatabaseStorage } from '@/data/DatabaseStorage';
import { isCorruptDataError } from '@/data/userDatabaseError';
import { type Change, changeSchema } from '@/domain/sync/changes';
import type { Clock } from '@/services/clock';

import {
  createOutboxEntry,
  formatOutboxLine,
  OUTBOX_DIRECTORY,
  type OutboxEntry,
  readOutboxEntry,
} from './outboxEntry';

const KEY_PREFIX = 'outbox/';
/** An append rewrites its whole segment. */
const MAX_SEGMENT_LENGTH = 3000;
/** These first segments are emptied and reused, because on iOS adding or removing a key rewrites the list of all keys. */
const REUSED_SEGMENT_COUNT = 8;

interface Segment {
  readonly index: number;
  entries: readonly OutboxEntry[];
}

/** The changes that were queued when a sync began. */
export interface SealedChanges {
  readonly changes: readonly Change[];
  readonly segmentCount: number;
}

/** The device's own changes, in order. Each segment is one key with one entry a line. Writes must not overlap. */
export class Outbox {
  entryCount: number = 0;
  /** Entries that could not be parsed when the outbox was loaded. */
  unreadableEntryCount: number = 0;
  private readonly segments: Segment[] = [];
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
      if (!text?.trim()) continue;
      const entries = await this.readEntries(text);
      this.segments.push({ index: indexes[position], entries });
      this.entryCount += entries.length;
    }
  }

  listChanges(): Change[] {
    return this.listEntries().flatMap((entry) => entry.changes);
  }

  /** Commits `changes` with one atomic write of one key. */
  async appendEntry(changes: readonly Change[]): Promise<void> {
    const entry = await createOutboxEntry(this.storage, this.clock, changes);
    const line = formatOutboxLine(entry);
    const lastSegment = this.segments.at(-1);
    const openSegment = this.openSegmentText === null ? undefined : lastSegment;
    const segment = openSegment ?? { index: (lastSegment?.index ?? -1) + 1, entries: [] };
    const text = openSegment ? `${this.openSegmentText}\n${line}` : line;

    await this.storage.writeValue(KEY_PREFIX + segment.index, text);

    if (!openSegment) this.segments.push(segment);
    segment.entries = [...segment.entries, entry];
    this.entryCount++;
    this.openSegmentText = text.length < MAX_SEGMENT_LENGTH ? text : null;
  }

  /** Sends later entries to a new segment, so that the returned changes can be removed as whole segments. */
  sealChanges(): SealedChanges {
    this.openSegmentText = null;
    return { changes: this.listChanges(), segmentCount: this.segments.length };
  }

  async removeChanges({ segmentCount }: SealedChanges): Promise<void> {
    if (segmentCount === 0) return;
    const removedKeys: string[] = [];
    // Oldest first, so that an interruption never leaves a review without the undo that followed it.
    for (const { index } of this.segments.slice(0, segmentCount)) {
      if (index < REUSED_SEGMENT_COUNT) await this.storage.writeValue(KEY_PREFIX + index, '');
      else removedKeys.push(KEY_PREFIX + index);
    }
    await this.storage.removeValues(removedKeys);

    this.segments.splice(0, segmentCount);
    const entries = this.listEntries();
    this.entryCount = entries.length;
    await this.storage.deleteUnreferencedFiles(
      OUTBOX_DIRECTORY,
      entries.flatMap((entry) => entry.file ?? []),
    );
  }

  /** Validates every change, which loading does not. The next sync removes the discarded ones from the storage. */
  discardInvalidChanges(): void {
    for (const segment of this.segments) {
      segment.entries = segment.entries.map(({ changes, file }) => ({
        changes: changes.filter((change) => changeSchema.safeParse(change).success),
        file,
      }));
    }
  }

  private listEntries(): OutboxEntry[] {
    return this.segments.flatMap((segment) => segment.entries);
  }

  private async readEntries(segmentText: string): Promise<OutboxEntry[]> {
    const entries: OutboxEntry[] = [];
    for (const line of segmentText.split('\n')) {
      try {
        entries.push(await readOutboxEntry(this.storage, this.clock, line));
      } catch (error) {
        if (!isCorruptDataError(error)) throw error;
        this.unreadableEntryCount++;
      }
    }
    return entries;
  }
}
