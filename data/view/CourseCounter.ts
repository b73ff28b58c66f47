import {
  type DueKey,
  NEW_KEY,
  SUSPENDED_NEW_KEY,
  SUSPENDED_STUDIED_KEY,
} from '@/data/checkpoint/progressCells';
import type { ProgressTable } from '@/data/checkpoint/ProgressTable';
import { MINUTE_MS } from '@/domain/localDate';
import type { CardTotals } from '@/domain/studyQueue';

const WINDOW_MS = 5 * MINUTE_MS;

/** No card falls due after `validFrom` and before `validUntil`. */
export interface TimedTotals {
  readonly totals: CardTotals;
  readonly validFrom: number;
  readonly validUntil: number;
}

/**
 * One course's counts during a short window of time. Only the due times inside the window are kept one by one, so
 * neither building the counts nor updating them after a grade visits every item.
 */
export class CourseCounter {
  private studiedCount = 0;
  private suspendedNewCount = 0;
  private dueBeforeWindowCount = 0;
  private dueBeforeDayEndCount = 0;
  private latestTotals: TimedTotals | null = null;
  private readonly countsByDueTime = new Map<number, number>();
  private readonly windowEndsAt: number;

  constructor(
    private readonly cardCount: number,
    private readonly windowStartsAt: number,
    private readonly dayEndsAt: number,
  ) {
    this.windowEndsAt = Math.min(windowStartsAt + WINDOW_MS, dayEndsAt);
  }

  coversTime(now: number, dayEndsAt: number): boolean {
    return dayEndsAt === this.dayEndsAt && this.windowStartsAt <= now && now < this.windowEndsAt;
  }

  /** A negative `itemCount` removes items. */
  addItems(dueKey: DueKey, itemCount: number): void {
    if (dueKey === NEW_KEY || itemCount === 0) return;
    this.latestTotals = null;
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

  /** Each range of due keys outside the window is counted by binary search, and added under its first key. */
  addTable(table: ProgressTable): void {
    const { windowStartsAt, windowEndsAt, dayEndsAt } = this;
    let remainingCount = table.itemCount;
    for (const startKey of [
      dayEndsAt,
      windowEndsAt,
      windowStartsAt,
      0,
      SUSPENDED_STUDIED_KEY,
      SUSPENDED_NEW_KEY,
    ]) {
      if (remainingCount === 0) return;
      const itemCount = remainingCount - table.countItemsBefore(startKey);
      remainingCount -= itemCount;
      if (startKey !== windowStartsAt) {
        this.addItems(startKey, itemCount);
      } else if (itemCount > 0) {
        for (const dueKey of table.listDueKeys(windowStartsAt, windowEndsAt)) this.addItems(dueKey, 1);
      }
    }
  }

  getTotals(now: number): TimedTotals {
    if (!this.latestTotals || now < this.latestTotals.validFrom || now >= this.latestTotals.validUntil) {
      this.latestTotals = this.computeTotals(now);
    }
    return this.latestTotals;
  }

  private computeTotals(now: number): TimedTotals {
    let dueCount = this.dueBeforeWindowCount;
    let nextDueTime = this.windowEndsAt;
    this.countsByDueTime.forEach((itemCount, dueAt) => {
      if (dueAt <= now) dueCount += itemCount;
      else nextDueTime = Math.min(nextDueTime, dueAt);
    });
    const totals = {
      dueCount,
      dueLaterTodayCount: this.dueBeforeDayEndCount - dueCount,
      unseenCount: Math.max(0, this.cardCount - this.studiedCount - this.suspendedNewCount),
      studiedCount: this.studiedCount,
    };
    return {
      totals,
      validFrom: now,
      validUntil: totals.dueLaterTodayCount > 0 ? nextDueTime : this.dayEndsAt,
    };
  }
}
