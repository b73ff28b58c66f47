import { type DeviceDailyStats, getDeviceStatsId, mergeDeviceStats } from '@/domain/dailyStats';
import type { Entitlement } from '@/domain/entitlement';
import type { ReviewItem } from '@/domain/reviewItem';
import type { ReviewLog } from '@/domain/reviewLog';
import {
  acceptEdit,
  acceptLog,
  type ServerDocumentStore,
  type StoredReviewLog,
} from '@/domain/sync/acceptChanges';
import type { DirectChange, Edit } from '@/domain/sync/changes';
import {
  type Cursor,
  PULL_PAGE_SIZE,
  PULLED_COLLECTIONS,
  type PulledDocuments,
  type PullRequest,
  type PullResponse,
  type SyncEditsResponse,
  type SyncLogsResponse,
} from '@/domain/sync/contracts';
import type { CardDocument, CourseDocument, Enrollment, ProfileDocument } from '@/domain/sync/documents';
import { applyFieldPatch } from '@/domain/sync/fieldPatch';
import { createIntroDocuments } from '@/domain/sync/introDocuments';
import type { SyncBackend } from '@/services/syncBackend';

/** A commit number stands in for the commit timestamp. */
class FakeCollection<Document> extends Map<string, Document> {
  private readonly commitNumbers = new Map<string, number>();
  /** The id that each commit wrote. Commit 1 is at index 0. */
  private readonly committedIds: string[] = [];

  override set(id: string, document: Document): this {
    if (document === this.get(id)) return this;
    this.delete(id);
    this.commitNumbers.set(id, this.committedIds.push(id));
    return super.set(id, document);
  }

  listChanges(after: Cursor | undefined, limit: number): { document: Document; cursor: Cursor }[] {
    const changes = [];
    for (
      let index = after?.seconds ?? 0;
      index < this.committedIds.length && changes.length < limit;
      index++
    ) {
      const documentId = this.committedIds[index];
      const document = this.get(documentId);
      if (document && this.commitNumbers.get(documentId) === index + 1) {
        changes.push({ document, cursor: { seconds: index + 1, nanoseconds: 0, documentId } });
      }
    }
    return changes;
  }
}

class FakeAccount {
  profile: ProfileDocument | null = null;
  entitlements: Entitlement[] = [];
  readonly courses = new FakeCollection<CourseDocument>();
  readonly cards = new FakeCollection<CardDocument>();
  readonly reviewItems = new FakeCollection<ReviewItem>();
  readonly enrollments = new FakeCollection<Enrollment>();
  readonly dailyReviewStats = new FakeCollection<DeviceDailyStats>();
  readonly reviewLogs = new Map<string, StoredReviewLog>();

  readonly store: ServerDocumentStore = {
    getCourse: (courseId) => this.courses.get(courseId),
    setCourse: (course) => this.courses.set(course.id, course),
    getCard: ({ cardId }) => this.cards.get(cardId),
    setCard: (card) => this.cards.set(card.id, card),
    getReviewItem: ({ cardId }) => this.reviewItems.get(cardId),
    setReviewItem: (item) => this.reviewItems.set(item.cardId, item),
    deleteReviewItem: ({ cardId }) => this.reviewItems.delete(cardId),
    getLog: (logId) => this.reviewLogs.get(logId),
    setLog: (log) => this.reviewLogs.set(log.id, log),
    listLogs: (reviewItemId) =>
      [...this.reviewLogs.values()].filter((log) => log.reviewItemId === reviewItemId),
  };

  deleteCourseDocuments(courseId: string): void {
    for (const collection of [this.cards, this.reviewItems]) {
      for (const [id, document] of collection) if (document.courseId === courseId) collection.delete(id);
    }
  }
}

/** The server's merge rules over documents in memory, for tests and benchmarks that need no emulator. */
export class FakeSyncBackend implements SyncBackend {
  pageSize: number = PULL_PAGE_SIZE;
  private readonly accounts = new Map<string, FakeAccount>();

  constructor(private readonly getTime: () => number) {}

  getAccount(userId: string): FakeAccount {
    const account = this.accounts.get(userId) ?? new FakeAccount();
    this.accounts.set(userId, account);
    return account;
  }

  async startIntro(userId: string): Promise<void> {
    const account = this.getAccount(userId);
    if (account.profile) return;
    const { profile, entitlement } = createIntroDocuments(userId, this.getTime());
    account.profile = profile;
    account.entitlements = [...account.entitlements, entitlement];
  }

  async syncLogs(userId: string, logs: readonly ReviewLog[]): Promise<SyncLogsResponse> {
    for (const log of logs) acceptLog(this.getAccount(userId).store, log);
    return { acceptedLogIds: logs.map((log) => log.id), rejectedLogs: [] };
  }

  async syncEdits(userId: string, edits: readonly Edit[]): Promise<SyncEditsResponse> {
    const account = this.getAccount(userId);
    const rejectedEdits = edits
      .map((edit, index) => ({ index, reason: acceptEdit(account.store, edit) }))
      .filter(({ reason }) => reason !== 'accepted');
    for (const edit of edits) if (edit.type === 'deleteCourse') account.deleteCourseDocuments(edit.courseId);
    return { rejectedEdits };
  }

  async writeDirectChange(userId: string, change: DirectChange): Promise<'accepted' | 'rejected'> {
    const account = this.getAccount(userId);
    if (change.type === 'updateProfile') {
      account.profile &&= applyFieldPatch(account.profile, change);
    } else if (change.type === 'updateEnrollment') {
      const enrollment = account.enrollments.get(change.enrollment.courseId) ?? change.enrollment;
      account.enrollments.set(enrollment.courseId, applyFieldPatch(enrollment, change));
    } else {
      const id = getDeviceStatsId(change.stats);
      account.dailyReviewStats.set(id, mergeDeviceStats(account.dailyReviewStats.get(id), change.stats));
    }
    return 'accepted';
  }

  async pullChanges(userId: string, { position, includeTotalCount }: PullRequest): Promise<PullResponse> {
    const account = this.getAccount(userId);
    const cursors = { ...position.cursors };
    const documents: Record<string, unknown[]> = {};
    let totalCount = 0;
    let hasMorePages = false;
    for (const collection of PULLED_COLLECTIONS) {
      const changes = account[collection].listChanges(
        cursors[collection],
        includeTotalCount ? Infinity : this.pageSize,
      );
      const page = changes.slice(0, this.pageSize);
      documents[collection] = page.map((change) => change.document);
      if (page.length > 0) cursors[collection] = page[page.length - 1].cursor;
      totalCount += changes.length;
      hasMorePages ||= page.length === this.pageSize;
    }
    return {
      serverTime: this.getTime(),
      profile: account.profile,
      entitlements: account.entitlements,
      documents: documents as PulledDocuments,
      position: { cursors, revision: hasMorePages ? null : 0 },
      totalCount: hasMorePages && includeTotalCount ? totalCount : null,
    };
  }
}
