import type { CardWithReviewItem, StudyQueueOptions, UserDatabase } from '@/data/userDatabase';
import { createAccessContext, hasCourseAccess } from '@/domain/access';
import type { Card } from '@/domain/card';
import { getNextDayStartTime } from '@/domain/localDate';
import { selectImageChoices } from '@/domain/studySession/imageChoices';
import {
  appendEntries,
  applyCourseLocks,
  createSessionQueue,
  type EntryCounts,
  getCurrentEntry,
  getLoadedLength,
  moveInQueue,
  needsMoreEntries,
  removeCurrentEntry,
  type SessionEntry,
  type SessionQueue,
} from '@/domain/studySession/sessionQueue';
import type { Clock } from '@/services/clock';

import type { StudyCard } from './studyState';

/** A queue with more due cards is loaded only as far as the user gets. */
const QUEUE_PAGE_SIZE = 50;

export interface StudyCardSourceDependencies {
  readonly database: UserDatabase;
  readonly clock: Clock;
  /** Returns a number from 0 up to 1. */
  readonly getRandomNumber: () => number;
}

export interface LoadedCard {
  readonly queue: SessionQueue;
  readonly currentCard: StudyCard | null;
  /** Why the entry that was current is not, unless its course is locked. */
  readonly removalReason: 'card_deleted' | 'card_not_due' | null;
}

/** Reads a study session's cards. A sync or an expiry can outdate the queue, so each is checked in its turn. */
export class StudyCardSource {
  private readonly dependencies: StudyCardSourceDependencies;
  private readonly options: StudyQueueOptions;
  /** No card of the queue had a later `dueAt` when it was loaded. */
  private maxDueAt = 0;
  private hasSeveralPages = false;
  /** Cards that the database listed but could not find. A later page must not bring them back. */
  private readonly missingCardIds = new Set<string>();

  constructor(dependencies: StudyCardSourceDependencies, options: StudyQueueOptions) {
    this.dependencies = dependencies;
    this.options = options;
  }

  buildQueue(): Promise<SessionQueue> {
    this.missingCardIds.clear();
    return this.loadNextPage({ ...createSessionQueue([]), lockedCourseIds: this.listLockedCourseIds() });
  }

  /** Reads the next card's file while the user looks at the current card. Never rejects. */
  async preloadNextCard(queue: SessionQueue): Promise<void> {
    const { database, clock } = this.dependencies;
    await clock.yieldToEventLoop();
    const nextEntry = getCurrentEntry(moveInQueue(queue, 1));
    // A failure recurs, and is reported, in the card's own turn.
    if (nextEntry) await database.getCard(nextEntry).catch(() => null);
  }

  /** Loads the current card, first removing the entries that can no longer be studied. */
  async loadCurrentCard(initialQueue: SessionQueue): Promise<LoadedCard> {
    const { database } = this.dependencies;
    let queue = applyCourseLocks(initialQueue, this.listLockedCourseIds());
    const hasOutdatedCounts = queue !== initialQueue && this.hasSeveralPages;
    if (hasOutdatedCounts || needsMoreEntries(queue)) queue = await this.loadNextPage(queue);
    let removalReason: LoadedCard['removalReason'] = null;

    for (let entry = getCurrentEntry(queue); entry; entry = getCurrentEntry(queue)) {
      const { courseId, cardId, kind } = entry;
      const course = database.getSnapshot().courses.find(({ id }) => id === courseId);
      const storedCard = course && (await database.getCard({ courseId, cardId }));
      if (storedCard && this.isStillDue(entry, storedCard)) {
        const { card, reviewItem } = storedCard;
        const choices = course.cardKind === 'kids' ? await this.loadChoices(card) : [];
        const schedule = reviewItem?.schedule ?? null;
        return { queue, currentCard: { card, course, kind, schedule, choices }, removalReason };
      }
      removalReason ??= storedCard ? 'card_not_due' : 'card_deleted';
      if (!storedCard) this.missingCardIds.add(cardId);
      queue = removeCurrentEntry(queue);
      if (needsMoreEntries(queue)) queue = await this.loadNextPage(queue);
    }
    return { queue, currentCard: null, removalReason };
  }

  /** The database's queue has lost the graded cards, and still starts with the others that are loaded. */
  private async loadNextPage(queue: SessionQueue): Promise<SessionQueue> {
    const { database, clock } = this.dependencies;
    const maxDueCount = getLoadedLength(queue) + this.missingCardIds.size + QUEUE_PAGE_SIZE;
    const storedEntries = await database.buildStudyQueue(this.options, maxDueCount);
    const now = clock.getTime();
    this.maxDueAt = this.options.includeDueLaterToday ? getNextDayStartTime(now, clock.getTimeZone()) : now;

    const entries = storedEntries
      .filter(({ cardId }) => !this.missingCardIds.has(cardId))
      .map(({ courseId, cardId, isNew }): SessionEntry => ({
        courseId,
        cardId,
        kind: isNew ? 'new' : 'due',
      }));
    if (storedEntries.filter(({ isNew }) => !isNew).length < maxDueCount)
      return appendEntries(queue, entries);
    this.hasSeveralPages = true;
    return appendEntries(queue, entries, this.countUnloadedEntries(maxDueCount, now));
  }

  private countUnloadedEntries(loadedDueCount: number, now: number): EntryCounts | undefined {
    const { courseId, includeDueLaterToday } = this.options;
    const overview = this.dependencies.database.getStudyOverview(now);
    const counts = courseId === undefined ? overview.total : overview.byCourseId.get(courseId);
    if (!counts) return undefined;
    const dueCount = counts.dueCount + (includeDueLaterToday ? counts.dueLaterTodayCount : 0);
    return { due: Math.max(0, dueCount - loadedDueCount), new: counts.newCount, repeat: 0 };
  }

  private listLockedCourseIds(): string[] {
    const snapshot = this.dependencies.database.getSnapshot();
    const accessContext = createAccessContext(snapshot, this.dependencies.clock.getTime());
    return snapshot.courses.filter((course) => !hasCourseAccess(course, accessContext)).map(({ id }) => id);
  }

  private isStillDue({ kind }: SessionEntry, { reviewItem }: CardWithReviewItem): boolean {
    if (reviewItem?.isSuspended) return false;
    return kind === 'repeat' || !reviewItem?.schedule || reviewItem.schedule.dueAt <= this.maxDueAt;
  }

  private async loadChoices(card: Card): Promise<Card[]> {
    const { database, getRandomNumber } = this.dependencies;
    return selectImageChoices(card, await database.listCardsWithoutItems(card.courseId), getRandomNumber);
  }
}
