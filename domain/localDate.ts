import { z } from 'zod';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MAX_TIMESTAMP = Date.UTC(9999, 0, 1);

/** Every UTC offset in use is a multiple of 15 minutes, between -12 and +14 hours. */
const OFFSET_STEP_MS = 15 * MINUTE_MS;
const MAX_OFFSET_MS = 15 * HOUR_MS;

/** A calendar date as `YYYY-MM-DD`. Dates compare correctly as strings. */
export type LocalDate = string;

export const localDateSchema = z.iso.date();
/** Epoch milliseconds. */
export const timestampSchema = z.int().min(0).max(MAX_TIMESTAMP);

const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();
const dayStartTimes = new Map<string, number>();

function getDateFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formattersByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' });
  formattersByTimeZone.set(timeZone, formatter);
  return formatter;
}

/** Throws a RangeError if `timeZone` is not an IANA time zone name. */
export function getLocalDate(time: number, timeZone: string): LocalDate {
  const [month, day, year] = getDateFormatter(timeZone).format(time).split('/');
  return `${year}-${month}-${day}`;
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Negative if `endDate` is before `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** 0 is Sunday, as in Date.getDay. */
export function getWeekdayIndex(date: LocalDate): number {
  return new Date(date).getUTCDay();
}

/** Uses bisection, because some daylight-saving changes skip 00:00. */
function findDayStartTime(date: LocalDate, timeZone: string): number {
  let earlierStep = (Date.parse(date) - MAX_OFFSET_MS) / OFFSET_STEP_MS;
  let laterStep = (Date.parse(date) + MAX_OFFSET_MS) / OFFSET_STEP_MS;
  while (laterStep - earlierStep > 1) {
    const middleStep = Math.floor((earlierStep + laterStep) / 2);
    if (getLocalDate(middleStep * OFFSET_STEP_MS, timeZone) < date) earlierStep = middleStep;
    else laterStep = middleStep;
  }
  return laterStep * OFFSET_STEP_MS;
}

/** The first instant of `date`. Cached, because every grade needs it and Intl calls are slow on Hermes. */
export function getDayStartTime(date: LocalDate, timeZone: string): number {
  const cacheKey = `${date} ${timeZone}`;
  const startTime = dayStartTimes.get(cacheKey) ?? findDayStartTime(date, timeZone);
  dayStartTimes.set(cacheKey, startTime);
  return startTime;
}

/** The first instant of the local date after the one that contains `time`. */
export function getNextDayStartTime(time: number, timeZone: string): number {
  return getDayStartTime(addDays(getLocalDate(time, timeZone), 1), timeZone);
}
