import { z } from 'zod';

import { forEachSlice } from '@/data/collections';
import {
  type DatabaseStorage,
  type FileReference,
  fileReferenceSchema,
  parseStoredJson,
} from '@/data/DatabaseStorage';
import type { Change } from '@/domain/sync/changes';
import type { Clock } from '@/services/clock';

export const OUTBOX_DIRECTORY = 'outbox';

const MAX_INLINE_CHANGE_COUNT = 20;
const CHANGES_PER_FILE_LINE = 1000;

/** The changes of one user action, which are stored together or not at all. */
export interface OutboxEntry {
  readonly changes: readonly Change[];
  /** Holds the changes if there are too many for a segment, as after an import. */
  readonly file: FileReference | null;
}

// A change is validated before it is stored and again by the server. Start-up checks only the shape.
const changeListSchema = z.custom<Change[]>(
  (value) => Array.isArray(value) && value.every((change) => typeof change?.type === 'string'),
);
const lineSchema = z.union([changeListSchema, fileReferenceSchema]);

export async function createOutboxEntry(
  storage: DatabaseStorage,
  clock: Clock,
  changes: readonly Change[],
): Promise<OutboxEntry> {
  if (changes.length <= MAX_INLINE_CHANGE_COUNT) return { changes, file: null };
  const lines: string[] = [];
  await forEachSlice(clock, changes, CHANGES_PER_FILE_LINE, (slice) => lines.push(JSON.stringify(slice)));
  return { changes, file: await storage.createFile(OUTBOX_DIRECTORY, lines.join('\n')) };
}

export function formatOutboxLine({ changes, file }: OutboxEntry): string {
  return JSON.stringify(file ?? changes);
}

export async function readOutboxEntry(
  storage: DatabaseStorage,
  clock: Clock,
  line: string,
): Promise<OutboxEntry> {
  const content = parseStoredJson(line, lineSchema, 'outbox entry');
  if (Array.isArray(content)) return { changes: content, file: null };

  const changes: Change[] = [];
  for (const fileLine of (await storage.readFile(content)).split('\n')) {
    changes.push(...parseStoredJson(fileLine, changeListSchema, content.path));
    await clock.yieldToEventLoop();
  }
  return { changes, file: content };
}
