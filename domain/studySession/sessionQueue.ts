import type { CardReference } from '@/domain/card';

/** A failed card returns after this many other cards, so that a long queue does not postpone it for hours. */
const REPEAT_DISTANCE = 5;

export const ENTRY_KINDS = ['due', 'new', 'repeat'] as const;

/** `repeat` is a card that was failed earlier in this study session. */
export type EntryKind = (typeof ENTRY_KINDS)[number];

export interface SessionEntry extends CardReference {
  readonly kind: EntryKind;
}

/**
 * The cards that a study session has left: `head`, followed by `tail` from `tailIndex` on. An update
 * copies only `head`, which holds the entries near the current one, so its cost is independent of the
 * queue's length, and undo can keep every earlier queue.
 */
export interface SessionQueue {
  readonly head: readonly SessionEntry[];
  readonly tail: readonly SessionEntry[];
  readonly tailIndex: number;
  /** An index into `head`. The entries before it were skipped. */
  readonly currentIndex: number;
  readonly counts: Readonly<Record<EntryKind, number>>;
  readonly lockedCourseIds: readonly string[];
  /** The entries removed because their course is locked. They return if it is unlocked. */
  readonly lockedEntries: readonly SessionEntry[];
}

export function createSessionQueue(entries: readonly SessionEntry[]): SessionQueue {
  const counts = { due: 0, new: 0, repeat: 0 };
  for (const entry of entries) counts[entry.kind]++;
  const head = entries.slice(0, 1);
  return {
    head,
    tail: entries,
    tailIndex: head.length,
    currentIndex: 0,
    counts,
    lockedCourseIds: [],
    lockedEntries: [],
  };
}

export function getQueueLength({ head, tail, tailIndex }: SessionQueue): number {
  return head.length + tail.length - tailIndex;
}

export function getCurrentEntry({ head, currentIndex }: SessionQueue): SessionEntry | null {
  return head[currentIndex] ?? null;
}

function extendHead(queue: SessionQueue, minLength: number): SessionQueue {
  const { head, tail, tailIndex } = queue;
  if (head.length >= minLength) return queue;
  const movedEntries = tail.slice(tailIndex, tailIndex + minLength - head.length);
  return { ...queue, head: [...head, ...movedEntries], tailIndex: tailIndex + movedEntries.length };
}

/** An `index` past the end selects the first entry, which brings back the skipped cards. */
function selectIndex(queue: SessionQueue, index: number): SessionQueue {
  const currentIndex = index < getQueueLength(queue) ? index : 0;
  return { ...extendHead(queue, currentIndex + 1), currentIndex };
}

export type QueueStep = -1 | 1;

export function canMoveInQueue(queue: SessionQueue, step: QueueStep): boolean {
  const index = queue.currentIndex + step;
  return index >= 0 && index < getQueueLength(queue);
}

export function moveInQueue(queue: SessionQueue, step: QueueStep): SessionQueue {
  return canMoveInQueue(queue, step) ? selectIndex(queue, queue.currentIndex + step) : queue;
}

export function removeCurrentEntry(queue: SessionQueue): SessionQueue {
  const entry = getCurrentEntry(queue);
  if (!entry) return queue;
  const head = queue.head.filter((otherEntry) => otherEntry !== entry);
  const counts = { ...queue.counts, [entry.kind]: queue.counts[entry.kind] - 1 };
  return selectIndex({ ...queue, head, counts }, queue.currentIndex);
}

export function requeueCurrentEntry(queue: SessionQueue): SessionQueue {
  const entry = getCurrentEntry(queue);
  if (!entry) return queue;
  const remainder = removeCurrentEntry(queue);
  const repeatIndex = remainder.currentIndex + REPEAT_DISTANCE;
  const { head, counts, ...otherFields } = extendHead(remainder, repeatIndex);
  return {
    ...otherFields,
    head: [...head.slice(0, repeatIndex), { ...entry, kind: 'repeat' }, ...head.slice(repeatIndex)],
    counts: { ...counts, repeat: counts.repeat + 1 },
  };
}

/** Sets aside the entries of `lockedCourseIds` and appends those of courses that are no longer locked. */
export function applyCourseLocks(queue: SessionQueue, lockedCourseIds: readonly string[]): SessionQueue {
  if (lockedCourseIds.join() === queue.lockedCourseIds.join()) return queue;

  const isUnlocked = (entry: SessionEntry): boolean => !lockedCourseIds.includes(entry.courseId);
  const entries = queue.head.concat(queue.tail.slice(queue.tailIndex), queue.lockedEntries);
  const lockedEntries = entries.filter((entry) => !isUnlocked(entry));
  const skippedCount = queue.head.slice(0, queue.currentIndex).filter(isUnlocked).length;
  return selectIndex(
    { ...createSessionQueue(entries.filter(isUnlocked)), lockedCourseIds, lockedEntries },
    skippedCount,
  );
}
