import { addDays, DAY_MS, getDayStartTime, type LocalDate } from './localDate';

/** The first instant of each of `dayCount` days from `startDate`, followed by that of the next day. */
export function listDayBoundaries(startDate: LocalDate, dayCount: number, timeZone: string): number[] {
  return Array.from({ length: dayCount + 1 }, (_, index) =>
    getDayStartTime(addDays(startDate, index), timeZone),
  );
}

/** The index of the day that contains `time`: -1 before the first day, and the day count after the last. */
export function findDayIndex(time: number, dayBoundaries: readonly number[]): number {
  const dayCount = dayBoundaries.length - 1;
  if (time < dayBoundaries[0]) return -1;
  if (time >= dayBoundaries[dayCount]) return dayCount;

  // Daylight saving moves a boundary by far less than half a day.
  const nearestIndex = Math.round((time - dayBoundaries[0]) / DAY_MS);
  return time < dayBoundaries[nearestIndex] ? nearestIndex - 1 : nearestIndex;
}
