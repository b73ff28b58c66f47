import { getHashIndex } from '@/data/checkpoint/getHashIndex';
import { getDueKey, NEW_KEY, SUSPENDED_NEW_KEY } from '@/data/checkpoint/progressCells';
import type { ProgressTable, ScheduleFilter } from '@/data/checkpoint/ProgressTable';
import type { ScheduledCard } from '@/data/userDatabase';
import type { ReviewItem } from '@/domain/reviewItem';
import { getMaturity, type Maturity } from '@/domain/statistics/cardStatistics';
import type { Clock } from '@/services/clock';

import type { CourseCounter } from './CourseCounter';

/** An item that a count over the stored table lacks (1) or must not include (-1). */
interface CountCorrection {
  readonly item: ReviewItem;
  readonly sign: 1 | -1;
}

function sumCorrections(
  corrections: readonly CountCorrection[],
  isMatch: (item: ReviewItem) => boolean,
): number {
  return corrections.reduce((sum, { item, sign }) => (isMatch(item) ? sum + sign : sum), 0);
}

/** One course's stored review items, with the outbox's on top. An item counts only while its card exists. */
export class ProgressView {
  /** Null for a deleted item. */
  private readonly pendingItems = new Map<string, ReviewItem | null>();

  constructor(
    private readonly table: ProgressTable,
    private readonly hasOrphanItems: boolean,
    private readonly hasCard: (cardId: string) => boolean,
  ) {}

  getItem(cardId: string): ReviewItem | undefined {
    if (this.pendingItems.has(cardId)) return this.pendingItems.get(cardId) ?? undefined;
    return this.table.getItem(cardId);
  }

  setItem(cardId: string, item: ReviewItem | null): void {
    this.pendingItems.set(cardId, item);
  }

  /** Resolves to a faster `getItem`, for callers that look up every card. */
  async loadItemLookup(clock: Clock): Promise<(cardId: string) => ReviewItem | null> {
    const storedItems = await this.table.loadItems(clock);
    return (cardId) => (this.pendingItems.has(cardId) ? this.pendingItems : storedItems).get(cardId) ?? null;
  }

  async listItems(clock: Clock): Promise<ReviewItem[]> {
    const storedItems = [...(await this.table.loadItems(clock)).values()];
    return storedItems
      .filter(({ cardId }) => this.isStoredItemCurrent(cardId))
      .concat(this.listPendingItems());
  }

  listScheduledCards({
    maxDueAt = Infinity,
    minLapses = 0,
    requiredCount = Infinity,
    sampleStep = 1,
  }: Partial<ScheduleFilter>): ScheduledCard[] {
    const cards = this.table.listScheduledCards(
      { maxDueAt, minLapses, requiredCount, sampleStep },
      (cardId) => this.isStoredItemCurrent(cardId),
    );
    for (const { courseId, cardId, schedule, isSuspended } of this.listPendingItems()) {
      if (getHashIndex(cardId, sampleStep) !== 0) continue;
      if (schedule && !isSuspended && schedule.dueAt <= maxDueAt && schedule.lapses >= minLapses) {
        cards.push({ courseId, cardId, dueAt: schedule.dueAt, lapses: schedule.lapses });
      }
    }
    return cards;
  }

  /** No card is due earlier. The card that was due then may have been graded since. */
  getDueTimeLowerBound(): number {
    let earliestTime = this.table.getEarliestDueTime();
    this.pendingItems.forEach((item) => {
      earliestTime = Math.min(earliestTime, item?.schedule?.dueAt ?? Infinity);
    });
    return earliestTime;
  }

  /** The cards that are not new, because they have a schedule or are suspended. */
  collectSeenCardIds(): ReadonlySet<string> {
    const cardIds = new Set(this.table.listCardIds(SUSPENDED_NEW_KEY));
    for (const [cardId, item] of this.pendingItems) {
      if (getDueKey(item) === NEW_KEY) cardIds.delete(cardId);
      else cardIds.add(cardId);
    }
    return cardIds;
  }

  countByMaturity(maturities: readonly Maturity[]): number[] {
    const corrections = this.listCorrections();
    return maturities.map(
      (maturity) =>
        this.table.countItemsOfMaturity(maturity) +
        sumCorrections(corrections, (item) => getMaturity(item) === maturity),
    );
  }

  countDueBefore(times: readonly number[]): number[] {
    const corrections = this.listCorrections();
    const [unscheduledCount, ...counts] = [0, ...times].map(
      (time) =>
        this.table.countItemsBefore(time) + sumCorrections(corrections, (item) => getDueKey(item) < time),
    );
    return counts.map((count) => count - unscheduledCount);
  }

  fillCounter(counter: CourseCounter): void {
    counter.addTable(this.table);
    for (const { item, sign } of this.listCorrections()) counter.addItems(getDueKey(item), sign);
  }

  private isStoredItemCurrent(cardId: string): boolean {
    return !this.pendingItems.has(cardId) && (!this.hasOrphanItems || this.hasCard(cardId));
  }

  private listPendingItems(): ReviewItem[] {
    return [...this.pendingItems.values()].filter(
      (item): item is ReviewItem => item !== null && this.hasCard(item.cardId),
    );
  }

  private listCorrections(): CountCorrection[] {
    const corrections = this.listPendingItems().map((item): CountCorrection => ({ item, sign: 1 }));
    const outdatedCardIds = this.hasOrphanItems
      ? this.table.listCardIds(NEW_KEY).filter((cardId) => !this.isStoredItemCurrent(cardId))
      : this.pendingItems.keys();
    for (const cardId of outdatedCardIds) {
      const item = this.table.getItem(cardId);
      if (item) corrections.push({ item, sign: -1 });
    }
    return corrections;
  }
}
