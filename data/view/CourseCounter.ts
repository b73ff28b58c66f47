import {
  type DueKey,
  NEW_KEY,
  SUSPENDED_NEW_KEY,
  SUSPENDED_STUDIED_KEY,
} from '@/data/checkpoint/progressRow';
import { encodeDueKey, type ProgressSection } from '@/data/checkpoint/ProgressSection';
import { MINUTE_MS } from '@/domain/localDate';
import type { CardTotals } from '@/domain/studyQueue';

const WINDOW_MS = 5 * MINUTE_MS;

/**
 * One course's counts during a short window of time. Only the due times inside the window are kept one by one, so
 * neither building the counts nor updating them after a grade visits every item.
 */
export class CourseCounter {
  private studiedCount = 0;
  private suspendedNewCount = 0;
  private dueBeforeWindowCount = 0;
  private dueBeforeDayEndCount = 0;
  private readonly countsByDueTime = new Map<number, number>();
  private readonly windowEndsAt: number;
  private readonly encodedWindowStart: string;
  private readonly encodedDayEnd: string;

  constructor(
    private readonly windowStartsAt: number,
    private readonly dayEndsAt: number,
  ) {
    this.windowEndsAt = Math.min(windowStartsAt + WINDOW_MS, dayEndsAt);
    this.encodedWindowStart = encodeDueKey(Math.ceil(windowStartsAt));
    this.encodedDayEnd = encodeDueKey(dayEndsAt);
  }

  coversTime(now: number, dayEndsAt: number): boolean {
    return dayEndsAt === this.dayEndsAt && this.windowStartsAt <= now && now < this.windowEndsAt;
  }

  /** A negative `itemCount` removes items. */
  addItems(dueKey: DueKey, itemCount: number): void {
    if (dueKey === NEW_KEY || itemCount === 0) return;
    if (dueKey === SUSPENDED_NEW_KEY) {
      this.suspendedNewCount += itemCount;
      return;
    }
    this.studiedCount += itemCount;
    if (dueKey === SUSPENDED_STUDIED_KEY || dueKey >= this.dayEndsAt) return;

    this.dueBeforeDayEndCount += itemCount;
    if (dueKey < this.windowStartsAt) {
      this.dueBeforeWindowCount += itemCount;
    } else if (dueKey < this.windowEndsAt) {
      this.countsByDueTime.set(dueKey, (this.countsByDueTime.get(dueKey) ?? 0) + itemCount);
    }
  }

  /** Each range of due times outside the window is counted by binary search, and added under one time in it. */
  addSection(section: ProgressSection): void {
    const firstDueIndex = this.addItemsBelow(section, 0, 0);
    const windowStartIndex = section.countItemsBefore(this.encodedWindowStart);
    const windowEndIndex = this.addItemsBelow(section, windowStartIndex, this.windowEndsAt);
    const dayEndIndex = section.countItemsBefore(this.encodedDayEnd);
    this.addItems(0, windowStartIndex - firstDueIndex);
    this.addItems(this.windowEndsAt, dayEndIndex - windowEndIndex);
    this.addItems(this.dayEndsAt, section.itemCount - dayEndIndex);
  }

  getTotals(now: number, cardCount: number): CardTotals {
    let dueCount = this.dueBeforeWindowCount;
    this.countsByDueTime.forEach((itemCount, dueAt) => {
      if (dueAt <= now) dueCount += itemCount;
    });
    return {
      dueCount,
      dueLaterTodayCount: this.dueBeforeDayEndCount - dueCount,
      unseenCount: Math.max(0, cardCount - this.studiedCount - this.suspendedNewCount),
      studiedCount: this.studiedCount,
    };
  }

  /** No card falls due after `now` and before the returned time. */
  getNextChangeTime(now: number): number {
    if (this.getTotals(now, 0).dueLaterTodayCount === 0) return this.dayEndsAt;
    return [...this.countsByDueTime.keys()]
      .filter((dueAt) => dueAt > now)
      .reduce((earliestDueAt, dueAt) => Math.min(earliestDueAt, dueAt), this.windowEndsAt);
  }

  /** Adds the items from `startIndex` whose due key is below `endKey`, and returns the index after them. */
  private addItemsBelow(section: ProgressSection, startIndex: number, endKey: DueKey): number {
    let index = startIndex;
    for (; index < section.itemCount && section.getDueKey(index) < endKey; index++) {
      this.addItems(section.getDueKey(index), 1);
    }
    return index;
  }
}
