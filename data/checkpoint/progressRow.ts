import { UserDatabaseError } from '@/data/userDatabaseError';
import type { CardReference } from '@/domain/card';
import { DAY_MS } from '@/domain/localDate';
import type { ReviewItem } from '@/domain/reviewItem';
import { type Grade, REVIEW_STATES, type Schedule, toHundredths } from '@/domain/scheduler';

/** All that the counts need of a review item: its `dueAt` if it can fall due, otherwise a constant below. */
export type DueKey = number;

export const SUSPENDED_STUDIED_KEY = -1;
export const SUSPENDED_NEW_KEY = -2;
/** An item that an undo or the end of a suspension has left without a schedule. */
export const NEW_KEY = -3;

export const RADIX = 36;
/**
 * Base-36 cells: orderStamp, lastLogId and suspensionStamp; then, with a schedule, repetitions, easiness in
 * hundredths, intervalDays, lastGrade, lapses, the index of state and, if the item is suspended, dueAt.
 */
const ROW_PATTERN = /^-?\w+,[\w.:-]*,\w+(,\w+,\w+,\w+,[0-5]?,\w+,[0-3],\w*)?$/;

export function getDueKey(item: ReviewItem | null | undefined): DueKey {
  if (!item?.isSuspended) return item?.schedule?.dueAt ?? NEW_KEY;
  return item.schedule ? SUSPENDED_STUDIED_KEY : SUSPENDED_NEW_KEY;
}

/** `orderStamp` is stored relative to the time of the last review, which it nearly always equals. */
function getStampOrigin(schedule: Schedule | null): number {
  return schedule ? schedule.dueAt - schedule.intervalDays * DAY_MS : 0;
}

export function encodeRow({
  schedule,
  orderStamp,
  lastLogId,
  isSuspended,
  suspensionStamp,
}: ReviewItem): string {
  const cells = [orderStamp - getStampOrigin(schedule), lastLogId, suspensionStamp];
  if (schedule) {
    cells.push(
      schedule.repetitions,
      toHundredths(schedule.easiness),
      schedule.intervalDays,
      schedule.lastGrade ?? '',
      schedule.lapses,
      REVIEW_STATES.indexOf(schedule.state),
      isSuspended ? schedule.dueAt : '',
    );
  }
  return cells.map((cell) => (typeof cell === 'number' ? cell.toString(RADIX) : cell)).join(',');
}

function decodeSchedule(cells: readonly string[], dueKey: DueKey): Schedule {
  const [repetitions, easinessHundredths, intervalDays, lastGrade, lapses, stateIndex, dueAt] = cells;
  return {
    repetitions: parseInt(repetitions, RADIX),
    easiness: parseInt(easinessHundredths, RADIX) / 100,
    intervalDays: parseInt(intervalDays, RADIX),
    dueAt: dueAt === '' ? dueKey : parseInt(dueAt, RADIX),
    lastGrade: lastGrade === '' ? null : (Number(lastGrade) as Grade),
    lapses: parseInt(lapses, RADIX),
    state: REVIEW_STATES[Number(stateIndex)],
  };
}

export function decodeRow({ courseId, cardId }: CardReference, dueKey: DueKey, row: string): ReviewItem {
  if (Number.isNaN(dueKey) || !ROW_PATTERN.test(row)) {
    throw new UserDatabaseError('corrupt_data', `The progress row of card ${cardId} is invalid: ${row}`);
  }
  const cells = row.split(',');
  const schedule = cells.length > 3 ? decodeSchedule(cells.slice(3), dueKey) : null;
  const [relativeOrderStamp, lastLogId, suspensionStamp] = cells;
  return {
    cardId,
    courseId,
    schedule,
    orderStamp: parseInt(relativeOrderStamp, RADIX) + getStampOrigin(schedule),
    lastLogId,
    isSuspended: dueKey === SUSPENDED_STUDIED_KEY || dueKey === SUSPENDED_NEW_KEY,
    suspensionStamp: parseInt(suspensionStamp, RADIX),
  };
}
