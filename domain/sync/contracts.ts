import { z } from 'zod';

import type { CallableContract, RequestOf, ResponseOf } from '@/domain/callable';
import { deviceDailyStatsSchema } from '@/domain/dailyStats';
import { entitlementSchema } from '@/domain/entitlement';
import { idSchema } from '@/domain/ids';
import { timestampSchema } from '@/domain/localDate';
import { reviewItemSchema } from '@/domain/reviewItem';

import {
  cardDocumentSchema,
  courseDocumentSchema,
  enrollmentSchema,
  profileDocumentSchema,
} from './documents';

export const MAX_UPLOAD_BATCH_SIZE = 500;
/** Documents of each collection in one `pullChanges` response. */
export const PULL_PAGE_SIZE = 1000;
const SYNC_TIMEOUT_MS = 120_000;

const syncRequestSchema = z.object({
  /** The account that the data belongs to. The server refuses it if another user has signed in meanwhile. */
  userId: z.string().optional(),
});

/** The entries are validated one by one, so that an invalid one is rejected alone. */
const batchSchema = z.array(z.unknown()).max(MAX_UPLOAD_BATCH_SIZE).readonly();

export const startIntroContract = {
  name: 'startIntro',
  requestSchema: syncRequestSchema,
  responseSchema: z.object({ introEndsAt: timestampSchema }),
} satisfies CallableContract;

export const syncLogsContract = {
  name: 'syncLogs',
  requestSchema: syncRequestSchema.extend({ logs: batchSchema }),
  responseSchema: z.object({
    acceptedLogIds: z.array(z.string()),
    rejectedLogs: z.array(z.object({ id: z.string().nullable(), reason: z.string() })),
  }),
  timeoutMs: SYNC_TIMEOUT_MS,
} satisfies CallableContract;

export const syncEditsContract = {
  name: 'syncEdits',
  requestSchema: syncRequestSchema.extend({ edits: batchSchema }),
  responseSchema: z.object({ rejectedEdits: z.array(z.object({ index: z.int(), reason: z.string() })) }),
  timeoutMs: SYNC_TIMEOUT_MS,
} satisfies CallableContract;

const pulledDocumentsSchema = z.object({
  courses: z.array(courseDocumentSchema),
  cards: z.array(cardDocumentSchema),
  reviewItems: z.array(reviewItemSchema),
  enrollments: z.array(enrollmentSchema),
  dailyReviewStats: z.array(deviceDailyStatsSchema),
});

export type PulledDocuments = z.infer<typeof pulledDocumentsSchema>;
export type PulledCollection = keyof PulledDocuments;

export const PULLED_COLLECTIONS = pulledDocumentsSchema.keyof().options;

/** The `committedAt` and id of the last document that the device has from one collection. */
const cursorSchema = z.object({
  seconds: z.uint32(),
  nanoseconds: z.int().min(0).max(999_999_999),
  documentId: idSchema,
});

const entitlementVersionSchema = z.object({ checksum: z.string(), readAt: timestampSchema });

export const pullPositionSchema = z.object({
  cursors: z.partialRecord(pulledDocumentsSchema.keyof(), cursorSchema),
  /** The sync head's revision that the cursors have caught up with, or null while pages remain. */
  revision: z.int().nullable(),
  /** Identifies the entitlements that the device has. Absent while there are few enough to send each time. */
  entitlementVersion: entitlementVersionSchema.optional(),
});

export const pullChangesContract = {
  name: 'pullChanges',
  requestSchema: syncRequestSchema.extend({ position: pullPositionSchema, includeTotalCount: z.boolean() }),
  responseSchema: z.object({
    serverTime: timestampSchema,
    profile: profileDocumentSchema.nullable(),
    /** Null if they still match the request's `entitlementVersion`. */
    entitlements: z.array(entitlementSchema).nullable(),
    documents: pulledDocumentsSchema,
    position: pullPositionSchema,
    /** Documents after the request's position. Null unless it was requested and more pages remain. */
    totalCount: z.int().nullable(),
  }),
  timeoutMs: SYNC_TIMEOUT_MS,
} satisfies CallableContract;

export type Cursor = z.infer<typeof cursorSchema>;
export type EntitlementVersion = z.infer<typeof entitlementVersionSchema>;
export type PullPosition = z.infer<typeof pullPositionSchema>;
export type PullRequest = Omit<RequestOf<typeof pullChangesContract>, 'userId'>;
export type PullResponse = ResponseOf<typeof pullChangesContract>;
export type SyncLogsResponse = ResponseOf<typeof syncLogsContract>;
export type SyncEditsResponse = ResponseOf<typeof syncEditsContract>;

export const INITIAL_PULL_POSITION: PullPosition = { cursors: {}, revision: null };
