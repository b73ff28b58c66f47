import type { Card, CardReference, CardText, CardTextInput } from '@/domain/card';
import type { CourseFields, CourseMetadata, UserCourse } from '@/domain/course';
import type { DailyStats, ReviewTotals } from '@/domain/dailyStats';
import type { Entitlement } from '@/domain/entitlement';
import type { LocalDate } from '@/domain/localDate';
import type { ReviewItem, ReviewProgress } from '@/domain/reviewItem';
import type { ReviewLog } from '@/domain/reviewLog';
import type { Grade, Schedule } from '@/domain/scheduler';
import type { MaturityCounts } from '@/domain/statistics/cardStatistics';
import type { DueCard, StudyCounts, StudyQueueEntry } from '@/domain/studyQueue';
import type { ProfileFields, UserProfile } from '@/domain/user';

import type { StorageErrorCode } from './userDatabaseError';

export type SyncErrorCode = StorageErrorCode | 'offline' | 'server_unavailable' | 'unauthenticated';

export type SyncOutcome =
  { readonly status: 'synced' } | { readonly status: 'failed'; readonly errorCode: SyncErrorCode };

export interface Progress {
  readonly completedCount: number;
  readonly totalCount: number;
}

export interface SyncStatus {
  readonly isSyncing: boolean;
  /** Changes that only this device is known to hold. An import counts as one. */
  readonly queuedCount: number;
  /** Changes that the server refused as invalid since the database was opened. */
  readonly rejectedCount: number;
  readonly lastSyncedAt: number | null;
  /** Documents pulled so far, during a pull of more than one page, such as a new device's. */
  readonly restoreProgress: Progress | null;
  /** Why the last sync failed. `corrupt_data` stays until `repairLocalData` succeeds. */
  readonly errorCode: SyncErrorCode | null;
}

/** Immutable. Each part, and each course, keeps its identity until its value changes. */
export interface UserSnapshot {
  readonly userId: string;
  /** Null until this device's first pull. */
  readonly profile: UserProfile | null;
  readonly entitlements: readonly Entitlement[];
  /** 0 until the first pull. See `createAccessContext`. */
  readonly lastServerTime: number;
  /** Own and enrolled courses, locked ones included, oldest first. */
  readonly courses: readonly UserCourse[];
  /** The dates with at least one review, on any device. See `getStreakLength`. */
  readonly activeDates: ReadonlySet<LocalDate>;
  readonly syncStatus: SyncStatus;
  /** Grows whenever counts, cards, review items or statistics may have changed: query them again. */
  readonly revision: number;
}

export interface StudyOverview {
  /** Over the courses that are not locked. */
  readonly total: StudyCounts;
  /** Has every course of the snapshot. A locked course has no due or new cards. */
  readonly byCourseId: ReadonlyMap<string, StudyCounts & { readonly isLocked: boolean }>;
  readonly today: DailyStats;
  /** Until then no card falls due, no entitlement starts or ends, and the date stays the same. */
  readonly validUntil: number;
}

export interface CardWithReviewItem {
  readonly card: Card;
  /** Null if the card has never been graded or suspended. */
  readonly reviewItem: ReviewItem | null;
}

export interface StudyQueueOptions {
  /** Defaults to every course. */
  readonly courseId?: string;
  readonly includeDueLaterToday?: boolean;
}

/** A card that has a schedule and is not suspended. */
export interface ScheduledCard extends DueCard {
  /** A count above 74 can be reported as 74. */
  readonly lapses: number;
}

export interface ScheduledCardQuery {
  /** Defaults to every course. */
  readonly courseIds?: readonly string[];
  readonly maxDueAt?: number;
  readonly minLapses?: number;
  /** Selects about one in `sampleStep` of the matches, evenly spaced by due time. Defaults to 1. */
  readonly sampleStep?: number;
}

export interface GradeInput extends CardReference {
  readonly grade: Grade;
  readonly elapsedMs: number;
}

/** The result of a grade, with what `undoReview` needs to revert it. */
export interface ReviewReceipt {
  readonly log: ReviewLog;
  readonly reviewItem: ReviewItem;
  readonly previousProgress: ReviewProgress;
  readonly deviceId: string;
  readonly addedTotals: ReviewTotals;
}

export interface ImportedCard extends CardTextInput {
  /** Identifies the card in its source. A course holds at most one card for each key. */
  readonly sourceKey: string;
  readonly schedule?: Schedule | null;
  readonly isSuspended?: boolean;
}

export interface ImportOptions {
  readonly signal?: AbortSignal;
  readonly onProgress?: (progress: Progress) => void;
}

export type ImportOutcome =
  | { readonly status: 'imported'; readonly addedCount: number; readonly existingCount: number }
  | { readonly status: 'cancelled' };

export interface CatalogCards {
  readonly courseId: string;
  readonly version: number;
  readonly cards: readonly Omit<Card, 'courseId'>[];
}

export interface DailyStatsQuery {
  readonly startDate: LocalDate;
  /** Inclusive. */
  readonly endDate: LocalDate;
  readonly courseId?: string;
}

/**
 * One account's data on this device. Only `sync` and `repairLocalData` use the network.
 *
 * A change resolves once it is stored and visible in the snapshot. A failed call rejects with a
 * UserDatabaseError and changes nothing. The methods do not depend on `this`.
 */
export interface UserDatabase {
  getSnapshot(): UserSnapshot;
  subscribe(listener: () => void): () => void;
  /** Synchronous, and cheap enough to call after every grade. */
  getStudyOverview(now: number): StudyOverview;

  /** A result that reaches `maxDueCount` due cards ends there, without the new cards. */
  buildStudyQueue(options?: StudyQueueOptions, maxDueCount?: number): Promise<StudyQueueEntry[]>;
  /** Resolves to null if the card or its course no longer exists. */
  getCard(reference: CardReference): Promise<CardWithReviewItem | null>;
  gradeCard(input: GradeInput): Promise<ReviewReceipt>;
  /** Undo several grades of one card from the latest to the earliest. A repeated undo does nothing. */
  undoReview(receipt: ReviewReceipt): Promise<void>;
  setCardsSuspended(courseId: string, cardIds: readonly string[], isSuspended: boolean): Promise<void>;

  /** Resolves to the course's id. */
  createCourse(fields: CourseFields): Promise<string>;
  updateCourse(courseId: string, changes: Partial<CourseFields>): Promise<void>;
  deleteCourse(courseId: string): Promise<void>;
  /** For own and catalog courses. */
  setCourseReversed(courseId: string, isReversed: boolean): Promise<void>;

  /** The cards of an own or catalog course, in order. Empty for an unknown course. Does not check access. */
  listCards(courseId: string): Promise<CardWithReviewItem[]>;
  /** Like `listCards`, and much faster for a large course. */
  listCardsWithoutItems(courseId: string): Promise<readonly Card[]>;
  addCard(courseId: string, text: CardTextInput): Promise<Card>;
  /** Writes only the fields that differ, so another device's edit of another field survives. */
  updateCard(reference: CardReference, changes: Partial<CardText>): Promise<void>;
  deleteCards(courseId: string, cardIds: readonly string[]): Promise<void>;
  /** `targetIndex` is the card's index in `listCards` after the move. */
  moveCard(reference: CardReference, targetIndex: number): Promise<void>;
  /** Appends the cards whose source key the course lacks: all of them, or none. */
  importCards(
    courseId: string,
    cards: readonly ImportedCard[],
    options?: ImportOptions,
  ): Promise<ImportOutcome>;
  countExistingSourceKeys(courseId: string, sourceKeys: readonly string[]): Promise<number>;

  /** Enrolls, or updates the enrollment's copy of `course`. */
  enrollInCourse(course: CourseMetadata): Promise<void>;
  /** Updates the enrollment's copy of a course. Does nothing if the user has left the course. */
  updateEnrollment(courseId: string, changes: Partial<CourseMetadata>): Promise<void>;
  /** Removes the course's cards from this device. Its progress returns with the next enrollment. */
  leaveCourse(courseId: string): Promise<void>;
  /** Adds a page to the stored version; a repeated page changes nothing. Rejects if another version is stored. */
  appendCatalogCards(page: CatalogCards): Promise<void>;
  /** Replaces the stored cards in one step. Cards that keep their id keep their progress. */
  replaceCatalogCards(content: CatalogCards): Promise<void>;

  updateProfile(changes: Partial<ProfileFields>): Promise<void>;
  /** The dates of the range that have a review, ascending. Reads only the months of the range. */
  listDailyStats(query: DailyStatsQuery): Promise<DailyStats[]>;
  /** The items of all existing cards, in no particular order, locked courses included. Decodes every item. */
  listReviewItems(): Promise<ReviewItem[]>;
  /** Leaves out the cards that have no item. */
  getReviewItems(references: readonly CardReference[]): Promise<ReviewItem[]>;
  /** In no particular order. Locked courses are left out. */
  listScheduledCards(query: ScheduledCardQuery): Promise<ScheduledCard[]>;
  /** Resolves to a count for each of `times`. Locked courses are left out. */
  countCardsDueBefore(times: readonly number[], courseIds?: readonly string[]): Promise<number[]>;
  /** Locked courses are included. */
  countCardsByMaturity(courseIds?: readonly string[]): Promise<MaturityCounts>;
  /** The logs that are not known to be on the server, undone ones excluded. */
  listQueuedLogs(): ReviewLog[];

  /** Uploads every change made before the call, then pulls. Never rejects for a network or storage fault. */
  sync(): Promise<SyncOutcome>;
  /** The database starts online. Going online starts a sync. */
  setOnline(isOnline: boolean): void;
  /** The remedy for `corrupt_data`: keeps readable unsynced changes and pulls everything else again. */
  repairLocalData(): Promise<SyncOutcome>;
  /** Stops syncing and resolves once no write is in progress. Unsynced changes stay on the device. */
  dispose(): Promise<void>;
}
