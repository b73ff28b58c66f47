import { z } from 'zod';

import { addDays, DAY_MS, getDayStartTime, HOUR_MS, type LocalDate, MINUTE_MS } from './localDate';

export const timeOfDaySchema = z.object({ hour: z.int().min(0).max(23), minute: z.int().min(0).max(59) });

export type TimeOfDay = Readonly<z.infer<typeof timeOfDaySchema>>;

function formatClockTime(time: number, timeZone: string): string {
  return new Intl.DateTimeFormat('en-GB', { timeZone, hour: '2-digit', minute: '2-digit' }).format(time);
}

/** The first instant at which clocks show the time on `date`. A time that daylight saving skips moves later. */
export function getZonedTime(date: LocalDate, { hour, minute }: TimeOfDay, timeZone: string): number {
  const offsetMs = hour * HOUR_MS + minute * MINUTE_MS;
  const timeFromDayStart = getDayStartTime(date, timeZone) + offsetMs;
  const timeFromDayEnd = getDayStartTime(addDays(date, 1), timeZone) - DAY_MS + offsetMs;
  if (timeFromDayStart === timeFromDayEnd) return timeFromDayStart;

  const expectedText = formatClockTime(offsetMs, 'UTC');
  const candidateTimes = [timeFromDayStart, timeFromDayEnd];
  return candidateTimes.find((time) => formatClockTime(time, timeZone) === expectedText) ?? timeFromDayStart;
}

/** A value for a time picker whose time zone is set to UTC. Its date is arbitrary. */
export function toUtcDate({ hour, minute }: TimeOfDay): Date {
  return new Date(Date.UTC(2001, 0, 1, hour, minute));
}

export function getUtcTimeOfDay(date: Date): TimeOfDay {
  return { hour: date.getUTCHours(), minute: date.getUTCMinutes() };
}
