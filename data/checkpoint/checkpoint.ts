import { z } from 'zod';

import { type DatabaseStorage, fileReferenceSchema, parseStoredJson } from '@/data/DatabaseStorage';
import { entitlementSchema } from '@/domain/entitlement';
import { idSchema } from '@/domain/ids';
import { INITIAL_PULL_POSITION, pullPositionSchema } from '@/domain/sync/contracts';
import { courseDocumentSchema, enrollmentSchema, profileDocumentSchema } from '@/domain/sync/documents';
import type { Clock } from '@/services/clock';

import { CARD_DIRECTORY, CardTable } from './CardTable';
import { ProgressTable } from './ProgressTable';
import { StatsTable } from './StatsTable';

const METADATA_KEY = 'metadata';

const accountSchema = z.object({
  deviceId: idSchema,
  position: pullPositionSchema,
  lastServerTime: z.number(),
  lastSyncedAt: z.number().nullable(),
  profile: profileDocumentSchema.nullable(),
  entitlements: z.array(entitlementSchema),
  courses: z.array(courseDocumentSchema),
  enrollments: z.array(enrollmentSchema),
  activeDayMasks: z.record(z.string(), z.int()),
});

const metadataSchema = z.object({
  account: accountSchema,
  shardCount: z.int().min(0),
  storedCourses: z.array(
    z.object({
      courseId: idSchema,
      files: z.array(fileReferenceSchema).readonly(),
      cardCount: z.int().min(0),
      version: z.int().nullable(),
      hasOrphanItems: z.boolean(),
    }),
  ),
});

export interface StoredCourse {
  readonly cards: CardTable;
  /** Null for an own course. */
  readonly version: number | null;
  /** Whether some review item has no card here. The counts then need the cards to tell which items count. */
  readonly hasOrphanItems: boolean;
}

export interface CheckpointServices {
  readonly storage: DatabaseStorage;
  readonly clock: Clock;
}

/**
 * Everything that came from the server. The metadata key holds `account` and names the shards and card files,
 * so writing it commits the cursors together with the data that they cover. Shards and months can be ahead of
 * the cursors after an interruption, which the next pull makes good.
 */
export interface Checkpoint {
  readonly account: Readonly<z.infer<typeof accountSchema>>;
  readonly storedCourses: ReadonlyMap<string, StoredCourse>;
  readonly progress: ProgressTable;
  readonly stats: StatsTable;
}

export function createEmptyCheckpoint({ storage, clock }: CheckpointServices, deviceId: string): Checkpoint {
  return {
    account: {
      deviceId,
      position: INITIAL_PULL_POSITION,
      lastServerTime: 0,
      lastSyncedAt: null,
      profile: null,
      entitlements: [],
      courses: [],
      enrollments: [],
      activeDayMasks: {},
    },
    storedCourses: new Map(),
    progress: new ProgressTable(storage, clock),
    stats: new StatsTable(storage, clock),
  };
}

/** Resolves to null if nothing has been pulled yet. */
export async function loadCheckpoint({ storage, clock }: CheckpointServices): Promise<Checkpoint | null> {
  const [text] = await storage.readValues([METADATA_KEY]);
  if (text === null) return null;

  const { account, shardCount, storedCourses } = parseStoredJson(text, metadataSchema, METADATA_KEY);
  return {
    account,
    storedCourses: new Map(
      storedCourses.map(({ courseId, files, cardCount, version, hasOrphanItems }) => [
        courseId,
        { cards: new CardTable(storage, clock, files, cardCount), version, hasOrphanItems },
      ]),
    ),
    progress: await ProgressTable.loadTable(storage, clock, shardCount),
    stats: new StatsTable(storage, clock, Object.keys(account.activeDayMasks)),
  };
}

export function commitCheckpoint(storage: DatabaseStorage, checkpoint: Checkpoint): Promise<void> {
  const metadata: z.infer<typeof metadataSchema> = {
    account: checkpoint.account,
    shardCount: checkpoint.progress.shardCount,
    storedCourses: [...checkpoint.storedCourses].map(([courseId, { cards, version, hasOrphanItems }]) => ({
      courseId,
      files: cards.files,
      cardCount: cards.cardCount,
      version,
      hasOrphanItems,
    })),
  };
  return storage.writeValue(METADATA_KEY, JSON.stringify(metadata));
}

/** Removes the shards and files that `current` no longer names. Call it once nothing reads `previous`. */
export async function removeReplacedData(
  storage: DatabaseStorage,
  previous: Checkpoint,
  current: Checkpoint,
): Promise<void> {
  if (current.progress !== previous.progress) await current.progress.removeOtherTables();

  const [previousFiles, currentFiles] = [previous, current].map(({ storedCourses }) =>
    [...storedCourses.values()].flatMap((course) => course.cards.files),
  );
  const hasSameFiles =
    previousFiles.length === currentFiles.length &&
    previousFiles.every((file, index) => file === currentFiles[index]);
  if (!hasSameFiles) await storage.deleteUnreferencedFiles(CARD_DIRECTORY, currentFiles);
}
