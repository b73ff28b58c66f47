import type { CardReference } from '@/domain/card';

/** A failed card returns after this many other cards, so that a long queue does not postpone it for hours. */
const REPEAT_DISTANCE = 5;

export const ENTRY_KINDS = ['due', 'new', 'repeat'] as const;

/** `repeat` is a card that was failed earlier in this study session. */
export type EntryKind = (typeof ENTRY_KINDS)[number];

export type EntryCounts = Readonly<Record<EntryKind, number>>;

const NO_ENTRIES: EntryCounts = { due: 0, new: 0, repeat: 0 };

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
  /** Includes the entries after `tail`, which have not been loaded yet. */
  readonly counts: EntryCounts;
  readonly lockedCourseIds: readonly string[];
  /** The entries removed because their course is locked. They return if it is unlocked. */
  readonly lockedEntries: readonly SessionEntry[];
}

function countEntries(
  entries: readonly SessionEntry[],
  initialCounts: EntryCounts = NO_ENTRIES,
): EntryCounts {
  const counts = { ...initialCounts };
  for (const entry of entries) counts[entry.kind]++;
  return counts;
}

export function createSessionQueue(entries: readonly SessionEntry[]): SessionQueue {
  const head = entries.slice(0, 1);
  return {
    head,
    tail: entries,
    tailIndex: head.length,
    currentIndex: 0,
    counts: countEntries(entries),
    lockedCourseIds: [],
    lockedEntries: [],
  };
}

export function getQueueLength({ counts }: SessionQueue): number {
  return counts.due + counts.new + counts.repeat;
}

export function getLoadedLength({ head, tail, tailIndex }: SessionQueue): number {
  return head.length + tail.length - tailIndex;
}

/** Whether the next move, removal or requeue could reach an entry that has not been loaded. */
export function needsMoreEntries(queue: SessionQueue): boolean {
  return getLoadedLength(queue) < Math.min(getQueueLength(queue), queue.currentIndex + 1 + REPEAT_DISTANCE);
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

/** Appends those of `entries` that the queue lacks. `unloadedCounts` counts the entries that follow them. */
export function appendEntries(
  queue: SessionQueue,
  entries: readonly SessionEntry[],
  unloadedCounts?: EntryCounts,
): SessionQueue {
  const loadedTail = queue.tail.slice(queue.tailIndex);
  const loadedCardIds = new Set([...queue.head, ...loadedTail].map(({ cardId }) => cardId));
  const tail = loadedTail.concat(entries.filter(({ cardId }) => !loadedCardIds.has(cardId)));
  const counts = countEntries([...queue.head, ...tail], unloadedCounts);
  return selectIndex({ ...queue, tail, tailIndex: 0, counts }, queue.currentIndex);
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

/**
 * Sets aside the entries of `lockedCourseIds` and appends those of courses that are no longer locked. After a
 * change of the locks, the result counts only its loaded entries.
 */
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
