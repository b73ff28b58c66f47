import type { CardTable } from '@/data/checkpoint/CardTable';
import { mergeSortedCards } from '@/data/checkpoint/mergeSortedCards';
import { getDueKey } from '@/data/checkpoint/progressCells';
import type { StoredCourse } from '@/data/checkpoint/storedCourse';
import type { ReviewItem } from '@/domain/reviewItem';
import type { CardDocument, OwnCard } from '@/domain/sync/documents';

import { CourseCounter, type TimedTotals } from './CourseCounter';
import { ProgressView } from './ProgressView';

function toLiveCard(card: CardDocument | undefined): OwnCard | undefined {
  return card?.isDeleted === false ? card : undefined;
}

/** One course's cards and counts: those of the checkpoint, with the outbox's changes on top. */
export class CourseView {
  cardCount: number;
  /** An estimate: it counts one byte for each character of the cards' JSON. */
  sizeBytes: number;
  /** Change it through `setItem`, which keeps the counts current. */
  readonly progress: ProgressView;
  private readonly storedCards: CardTable;
  private readonly pendingCards = new Map<string, CardDocument>();
  private sortedCards: readonly OwnCard[] | null = null;
  private counter: CourseCounter | null = null;
  private hasChanges = false;

  constructor(
    readonly courseId: string,
    private readonly storedCourse: StoredCourse,
  ) {
    const { cards, progress, hasOrphanItems } = storedCourse;
    this.storedCards = cards;
    this.progress = new ProgressView(progress, hasOrphanItems, (cardId) => this.hasCard(cardId));
    this.cardCount = cards.layout.cardCount;
    this.sizeBytes = cards.layout.files.reduce((sum, file) => sum + file.length, 0);
  }

  isUnchangedViewOf(storedCourse: StoredCourse | undefined): boolean {
    return !this.hasChanges && storedCourse === this.storedCourse;
  }

  /** Must resolve before any synchronous method that reads or changes cards. */
  loadCards(): Promise<void> {
    return this.storedCards.loadCards();
  }

  async loadLiveCard(cardId: string): Promise<OwnCard | undefined> {
    return toLiveCard(this.pendingCards.get(cardId) ?? (await this.storedCards.loadCard(cardId)));
  }

  getCard(cardId: string): CardDocument | undefined {
    return this.pendingCards.get(cardId) ?? this.storedCards.getCard(cardId);
  }

  getLiveCard(cardId: string): OwnCard | undefined {
    return toLiveCard(this.getCard(cardId));
  }

  setCard(card: CardDocument): void {
    const countChange = Number(!card.isDeleted) - Number(this.getLiveCard(card.id) !== undefined);
    this.hasChanges = true;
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

  setItem(cardId: string, item: ReviewItem | null): void {
    if (this.counter && this.hasCard(cardId)) {
      this.counter.addItems(getDueKey(this.progress.getItem(cardId)), -1);
      this.counter.addItems(getDueKey(item), 1);
    }
    this.hasChanges = true;
    this.progress.setItem(cardId, item);
  }

  /** Needs the cards loaded only if the course has orphan items. */
  getTotals(now: number, dayEndsAt: number): TimedTotals {
    if (!this.counter?.coversTime(now, dayEndsAt)) {
      const counter = new CourseCounter(this.cardCount, now, dayEndsAt);
      // Without cards, as in a locked course on a new device, every item would be decoded only to be left out.
      if (this.cardCount > 0) this.progress.fillCounter(counter);
      this.counter = counter;
    }
    return this.counter.getTotals(now);
  }

  /** A queued item's card is assumed to exist until the cards are loaded. */
  private hasCard(cardId: string): boolean {
    return !this.storedCards.isLoaded || this.getLiveCard(cardId) !== undefined;
  }
}
