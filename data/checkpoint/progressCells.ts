import { UserDatabaseError } from '@/data/userDatabaseError';
import type { CardReference } from '@/domain/card';
import { DAY_MS } from '@/domain/localDate';
import type { ReviewItem } from '@/domain/reviewItem';
import { type Grade, REVIEW_STATES, type Schedule, toHundredths } from '@/domain/scheduler';
import { getMaturity, type Maturity } from '@/domain/statistics/cardStatistics';

/** All that the counts need of a review item: its `dueAt` if it can fall due, otherwise a constant below. */
export type DueKey = number;

export const SUSPENDED_STUDIED_KEY = -1;
export const SUSPENDED_NEW_KEY = -2;
/** An item that an undo or the end of a suspension has left without a schedule. */
export const NEW_KEY = -3;

const RADIX = 36;
/** Enough base-36 digits for any timestamp. */
export const DUE_KEY_WIDTH = 10;
const MAX_ENCODED_KEY = RADIX ** DUE_KEY_WIDTH - 1;

export const MATURITY_CODES: Readonly<Record<Maturity, string>> = {
  mature: 'm',
  young: 'y',
  learning: 'l',
  suspended: 's',
  new: 'n',
};

/** The lapses cell is one character from "0" to "z", which stands for 74 or more. The row has the exact count. */
const ZERO_LAPSES_CODE = '0'.charCodeAt(0);
const MAX_LAPSES_CODE = 'z'.charCodeAt(0);

/**
 * Base-36 cells: orderStamp, lastLogId and suspensionStamp; then, with a schedule, repetitions, easiness in
 * hundredths, intervalDays, lastGrade, lapses, the index of state and, if the item is suspended, dueAt.
 */
const ROW_PATTERN = /^-?\w+,[\w.:-]*,\w+(,\w+,\w+,\w+,[0-5]?,\w+,[0-3],\w*)?$/;

export function getDueKey(item: ReviewItem | null | undefined): DueKey {
  if (!item?.isSuspended) return item?.schedule?.dueAt ?? NEW_KEY;
  return item.schedule ? SUSPENDED_STUDIED_KEY : SUSPENDED_NEW_KEY;
}

/** The results compare as strings in the order of the keys. `dueKey` may be Infinity. */
export function encodeDueKey(dueKey: DueKey): string {
  return Math.min(Math.ceil(dueKey) - NEW_KEY, MAX_ENCODED_KEY)
    .toString(RADIX)
    .padStart(DUE_KEY_WIDTH, '0');
}

export function decodeDueKey(cell: string): DueKey {
  return parseInt(cell, RADIX) + NEW_KEY;
}

export function decodeLapses(characterCode: number): number {
  return characterCode - ZERO_LAPSES_CODE;
}

/** `orderStamp` is stored relative to the time of the last review, which it nearly always equals. */
function getStampOrigin(schedule: Schedule | null): number {
  return schedule ? schedule.dueAt - schedule.intervalDays * DAY_MS : 0;
}

function encodeRow({ schedule, orderStamp, lastLogId, isSuspended, suspensionStamp }: ReviewItem): string {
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

/** The item's cell in each column of a shard: due key, card id, maturity, lapses and row. */
export function encodeCells(item: ReviewItem): string[] {
  return [
    encodeDueKey(getDueKey(item)),
    item.cardId,
    MATURITY_CODES[getMaturity(item)],
    String.fromCharCode(Math.min(ZERO_LAPSES_CODE + (item.schedule?.lapses ?? 0), MAX_LAPSES_CODE)),
    encodeRow(item),
  ];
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
