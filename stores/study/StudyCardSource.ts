import type { CardWithReviewItem, StudyQueueOptions, UserDatabase } from '@/data/userDatabase';
import { createAccessContext, hasCourseAccess } from '@/domain/access';
import type { Card } from '@/domain/card';
import { getNextDayStartTime } from '@/domain/localDate';
import { selectImageChoices } from '@/domain/studySession/imageChoices';
import {
  applyCourseLocks,
  createSessionQueue,
  getCurrentEntry,
  moveInQueue,
  removeCurrentEntry,
  type SessionEntry,
  type SessionQueue,
} from '@/domain/studySession/sessionQueue';
import type { Clock } from '@/services/clock';

import type { StudyCard } from './studyState';

/** With fewer cards, the whole queue is built in less than a frame. */
const MIN_PREVIEWED_CARD_COUNT = 2000;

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
  /** No card of the queue had a later `dueAt` when the queue was built. */
  private maxDueAt = 0;

  constructor(dependencies: StudyCardSourceDependencies, options: StudyQueueOptions) {
    this.dependencies = dependencies;
    this.options = options;
  }

  async buildQueue(): Promise<SessionQueue> {
    const { database, clock } = this.dependencies;
    const entries = await database.buildStudyQueue(this.options);
    await clock.yieldToEventLoop();
    return this.createQueue(
      entries.map(({ courseId, cardId, isNew }) => ({ courseId, cardId, kind: isNew ? 'new' : 'due' })),
    );
  }

  /**
   * Resolves to a queue that has only the first card of `buildQueue`, but the counts of all its cards. Resolves to
   * null if no card is due, or if the collection is too small to need it.
   */
  async buildPreviewQueue(): Promise<SessionQueue | null> {
    const { database, clock } = this.dependencies;
    const { courseId, includeDueLaterToday } = this.options;
    const overview = database.getStudyOverview(clock.getTime());
    const counts = courseId === undefined ? overview.total : overview.byCourseId.get(courseId);
    if (!counts || counts.studiedCount + counts.unseenCount < MIN_PREVIEWED_CARD_COUNT) return null;

    const firstCard = await database.findFirstDueCard(this.options);
    if (!firstCard) return null;
    const dueCount = counts.dueCount + (includeDueLaterToday ? counts.dueLaterTodayCount : 0);
    return {
      ...this.createQueue([{ ...firstCard, kind: 'due' }]),
      counts: { due: dueCount, new: counts.newCount, repeat: 0 },
      lockedCourseIds: this.listLockedCourseIds(),
    };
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
      queue = removeCurrentEntry(queue);
    }
    return { queue, currentCard: null, removalReason };
  }

  private createQueue(entries: readonly SessionEntry[]): SessionQueue {
    const { clock } = this.dependencies;
    const now = clock.getTime();
    this.maxDueAt = this.options.includeDueLaterToday ? getNextDayStartTime(now, clock.getTimeZone()) : now;
    return createSessionQueue(entries);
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
