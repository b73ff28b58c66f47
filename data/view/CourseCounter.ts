import { type DueKey, NEW_KEY, SUSPENDED_NEW_KEY } from '@/data/checkpoint/progressRow';
import type { CardTotals } from '@/domain/studyQueue';

/** A multiset of due keys. Of the due times it keeps only those before `dayEndsAt`, sorted. */
class DueKeySet {
  studiedCount: number = 0;
  suspendedNewCount: number = 0;
  readonly dueTimes: number[];

  constructor(
    private readonly dayEndsAt: number,
    keyLists: readonly (readonly DueKey[])[],
  ) {
    const dueTimes = keyLists.flatMap((keys) => this.countKeys(keys));
    // A typed array sorts numbers without calling a comparator, which is what a sort costs in an interpreter.
    this.dueTimes = Array.from(new Float64Array(dueTimes).sort());
  }

  addKey(key: DueKey): void {
    for (const dueAt of this.countKeys([key])) this.dueTimes.splice(this.countDueTimes(dueAt), 0, dueAt);
  }

  /** How many due times are at or before `time`. */
  countDueTimes(time: number): number {
    let lowIndex = 0;
    let highIndex = this.dueTimes.length;
    while (lowIndex < highIndex) {
      const middleIndex = (lowIndex + highIndex) >>> 1;
      if (this.dueTimes[middleIndex] <= time) lowIndex = middleIndex + 1;
      else highIndex = middleIndex;
    }
    return lowIndex;
  }

  /** Adds `keys` to the counts and returns their due times before `dayEndsAt`. Start-up runs it on every item. */
  private countKeys(keys: readonly DueKey[]): number[] {
    const { dayEndsAt } = this;
    const dueTimes: number[] = [];
    this.studiedCount += keys.length;
    for (let index = 0, keyCount = keys.length; index < keyCount; index++) {
      const key = keys[index];
      if (key >= dayEndsAt) continue;
      if (key >= 0) dueTimes.push(key);
      else if (key === NEW_KEY || key === SUSPENDED_NEW_KEY) this.studiedCount--;
      if (key === SUSPENDED_NEW_KEY) this.suspendedNewCount++;
    }
    return dueTimes;
  }
}

/**
 * One course's counts for one day, as the due keys that its items have had minus those that were replaced. A
 * grade therefore updates the counts without visiting the other items.
 */
export class CourseCounter {
  private readonly addedKeys: DueKeySet;
  private readonly replacedKeys: DueKeySet;

  constructor(
    readonly dayEndsAt: number,
    addedKeyLists: readonly (readonly DueKey[])[],
    replacedKeys: readonly DueKey[],
  ) {
    this.addedKeys = new DueKeySet(dayEndsAt, addedKeyLists);
    this.replacedKeys = new DueKeySet(dayEndsAt, [replacedKeys]);
  }

  replaceKey(previousKey: DueKey, key: DueKey): void {
    this.replacedKeys.addKey(previousKey);
    this.addedKeys.addKey(key);
  }

  getTotals(now: number, cardCount: number): CardTotals {
    const { addedKeys, replacedKeys } = this;
    const dueCount = addedKeys.countDueTimes(now) - replacedKeys.countDueTimes(now);
    const studiedCount = addedKeys.studiedCount - replacedKeys.studiedCount;
    const suspendedNewCount = addedKeys.suspendedNewCount - replacedKeys.suspendedNewCount;
    return {
      dueCount,
      dueLaterTodayCount: addedKeys.dueTimes.length - replacedKeys.dueTimes.length - dueCount,
      unseenCount: Math.max(0, cardCount - studiedCount - suspendedNewCount),
      studiedCount,
    };
  }

  /** No card falls due after `now` and before the returned time. */
  getNextChangeTime(now: number): number {
    return this.addedKeys.dueTimes[this.addedKeys.countDueTimes(now)] ?? this.dayEndsAt;
  }
}
