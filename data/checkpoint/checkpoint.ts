import { z } from 'zod';

import { type DatabaseStorage, parseStoredJson } from '@/data/DatabaseStorage';
import { entitlementSchema } from '@/domain/entitlement';
import { idSchema } from '@/domain/ids';
import { INITIAL_PULL_POSITION, pullPositionSchema } from '@/domain/sync/contracts';
import { courseDocumentSchema, enrollmentSchema, profileDocumentSchema } from '@/domain/sync/documents';
import type { Clock } from '@/services/clock';

import { CARD_DIRECTORY, cardLayoutSchema, CardTable } from './CardTable';
import { loadProgressTables, removeOtherShards } from './ProgressTable';
import { StatsTable } from './StatsTable';
import type { StoredCourse } from './storedCourse';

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
  storedCourses: z.array(
    z.object({
      courseId: idSchema,
      cardLayout: cardLayoutSchema,
      shardCount: z.int().min(0),
      version: z.int().nullable(),
      hasOrphanItems: z.boolean(),
    }),
  ),
});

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
    stats: new StatsTable(storage, clock),
  };
}

/** Resolves to null if nothing has been pulled yet. */
export async function loadCheckpoint(services: CheckpointServices): Promise<Checkpoint | null> {
  const { storage, clock } = services;
  const [text] = await storage.readValues([METADATA_KEY]);
  if (text === null) return null;

  const { account, storedCourses } = parseStoredJson(text, metadataSchema, METADATA_KEY);
  const tables = await loadProgressTables(storage, storedCourses);
  return {
    account,
    storedCourses: new Map(
      storedCourses.map(({ courseId, cardLayout, version, hasOrphanItems }, index) => [
        courseId,
        { cards: new CardTable(services, cardLayout), progress: tables[index], version, hasOrphanItems },
      ]),
    ),
    stats: new StatsTable(storage, clock, Object.keys(account.activeDayMasks)),
  };
}

export function commitCheckpoint(storage: DatabaseStorage, checkpoint: Checkpoint): Promise<void> {
  const metadata: z.infer<typeof metadataSchema> = {
    account: checkpoint.account,
    storedCourses: [...checkpoint.storedCourses.values()].map(
      ({ cards, progress, version, hasOrphanItems }) => ({
        courseId: progress.courseId,
        cardLayout: cards.layout,
        shardCount: progress.shardCount,
        version,
        hasOrphanItems,
      }),
    ),
  };
  return storage.writeValue(METADATA_KEY, JSON.stringify(metadata));
}

/** Removes the shards and files that `current` no longer names. Call it once nothing reads `previous`. */
export async function removeReplacedData(
  storage: DatabaseStorage,
  previous: Checkpoint,
  current: Checkpoint,
): Promise<void> {
  const previousCourses = [...previous.storedCourses.values()];
  const courses = [...current.storedCourses.values()];
  const hasChanged = (getValue: (course: StoredCourse) => unknown): boolean =>
    courses.length !== previousCourses.length ||
    courses.some((course, index) => getValue(course) !== getValue(previousCourses[index]));

  if (hasChanged(({ progress }) => `${progress.courseId}/${progress.shardCount}`)) {
    await removeOtherShards(
      storage,
      courses.map((course) => course.progress),
    );
  }
  if (hasChanged((course) => course.cards)) {
    await storage.deleteUnreferencedFiles(
      CARD_DIRECTORY,
      courses.flatMap((course) => course.cards.listFiles()),
    );
  }
}
