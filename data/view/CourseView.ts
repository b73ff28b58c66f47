import { CardTable } from '@/data/checkpoint/CardTable';
import type { Checkpoint, CheckpointServices } from '@/data/checkpoint/checkpoint';
import { mergeSortedCards } from '@/data/checkpoint/mergeSortedCards';
import { type DueKey, getDueKey } from '@/data/checkpoint/progressRow';
import type { ProgressSection } from '@/data/checkpoint/ProgressSection';
import type { ProgressTable } from '@/data/checkpoint/ProgressTable';
import type { ReviewItem } from '@/domain/reviewItem';
import type { CardDocument, OwnCard } from '@/domain/sync/documents';
import type { Clock } from '@/services/clock';

import { CourseCounter } from './CourseCounter';

const ITEMS_PER_SLICE = 2000;

/** One course's cards and review items: those of the checkpoint, with the outbox's on top. */
export class CourseView {
  cardCount: number;
  /** An estimate: it counts one byte for each character of the cards' JSON. */
  sizeBytes: number;
  private readonly clock: Clock;
  private readonly progress: ProgressTable;
  private readonly storedCards: CardTable;
  private readonly hasOrphanItems: boolean;
  private readonly pendingCards = new Map<string, CardDocument>();
  /** Null for a deleted item. */
  private readonly pendingItems = new Map<string, ReviewItem | null>();
  private sortedCards: readonly OwnCard[] | null = null;
  private counter: CourseCounter | null = null;

  constructor(
    { storage, clock }: CheckpointServices,
    checkpoint: Checkpoint,
    readonly courseId: string,
  ) {
    const storedCourse = checkpoint.storedCourses.get(courseId);
    this.clock = clock;
    this.progress = checkpoint.progress;
    this.storedCards = storedCourse?.cards ?? new CardTable(storage, clock);
    this.hasOrphanItems = storedCourse?.hasOrphanItems ?? true;
    this.cardCount = this.storedCards.cardCount;
    this.sizeBytes = this.storedCards.files.reduce((sum, file) => sum + file.length, 0);
  }

  /** Must resolve before any method that reads or changes cards. */
  loadCards(): Promise<void> {
    return this.storedCards.loadCards();
  }

  getCard(cardId: string): CardDocument | undefined {
    return this.pendingCards.get(cardId) ?? this.storedCards.getCard(cardId);
  }

  getLiveCard(cardId: string): OwnCard | undefined {
    const card = this.getCard(cardId);
    return card?.isDeleted === false ? card : undefined;
  }

  setCard(card: CardDocument): void {
    const countChange = Number(!card.isDeleted) - Number(this.getLiveCard(card.id) !== undefined);
    this.pendingCards.set(card.id, card);
    this.cardCount += countChange;
    if (countChange > 0) this.sizeBytes += JSON.stringify(card).length;
    this.sortedCards = null;
    if (countChange !== 0) this.counter = null;
  }

  listCards(): readonly OwnCard[] {
    this.sortedCards ??= mergeSortedCards(this.storedCards.listCards(), this.pendingCards);
    return this.sortedCards;
  }

  getItem(cardId: string): ReviewItem | undefined {
    if (this.pendingItems.has(cardId)) return this.pendingItems.get(cardId) ?? undefined;
    return this.progress.getItem({ courseId: this.courseId, cardId });
  }

  setItem(cardId: string, item: ReviewItem | null): void {
    if (this.counter && this.isCounted(cardId)) {
      this.counter.addItems(getDueKey(this.getItem(cardId)), -1);
      this.counter.addItems(getDueKey(item), 1);
    }
    this.pendingItems.set(cardId, item);
  }

  /** The items of existing cards, by card id. */
  collectItems(): Promise<Map<string, ReviewItem>> {
    return this.collectValues(
      (section) => section.listItems(),
      (item) => item,
    );
  }

  /** Like `collectItems`, but decodes no row. */
  collectDueKeys(): Promise<Map<string, DueKey>> {
    return this.collectValues((section) => section.listDueKeys(), getDueKey);
  }

  /** Needs the cards loaded only if the course has orphan items. */
  getCounter(now: number, dayEndsAt: number): CourseCounter {
    if (!this.counter?.coversTime(now, dayEndsAt)) this.counter = this.createCounter(now, dayEndsAt);
    return this.counter;
  }

  /** An item counts only while its card exists. A queued item's card is assumed to until the cards are loaded. */
  private isCounted(cardId: string): boolean {
    return !this.storedCards.isLoaded || this.getLiveCard(cardId) !== undefined;
  }

  private createCounter(now: number, dayEndsAt: number): CourseCounter {
    const { courseId, hasOrphanItems } = this;
    const counter = new CourseCounter(now, dayEndsAt);
    for (const section of this.progress.listSections(courseId)) {
      counter.addSection(section);
      if (!hasOrphanItems) continue;
      section.listCardIds().forEach((cardId, index) => {
        if (!this.isCounted(cardId) && !this.pendingItems.has(cardId))
          counter.addItems(section.getDueKey(index), -1);
      });
    }
    for (const [cardId, item] of this.pendingItems) {
      counter.addItems(getDueKey(this.progress.getItem({ courseId, cardId })), -1);
      if (this.isCounted(cardId)) counter.addItems(getDueKey(item), 1);
    }
    return counter;
  }

  private async collectValues<Value>(
    listStoredValues: (section: ProgressSection) => readonly Value[],
    getPendingValue: (item: ReviewItem) => Value,
  ): Promise<Map<string, Value>> {
    const values = new Map<string, Value>();
    let sliceItemCount = 0;
    for (const section of this.progress.listSections(this.courseId)) {
      const storedValues = listStoredValues(section);
      section.listCardIds().forEach((cardId, index) => {
        if (this.isCounted(cardId)) values.set(cardId, storedValues[index]);
      });
      sliceItemCount += storedValues.length;
      if (sliceItemCount >= ITEMS_PER_SLICE) {
        sliceItemCount = 0;
        await this.clock.yieldToEventLoop();
      }
    }
    for (const [cardId, item] of this.pendingItems) {
      if (item && this.isCounted(cardId)) values.set(cardId, getPendingValue(item));
    }
    return values;
  }
}
