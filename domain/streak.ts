import { addDays, type LocalDate } from './localDate';

/** `addDays` parses and formats a Date, which takes too long for every day of a streak of years. */
export function getPreviousDate(date: LocalDate): LocalDate {
  const day = Number(date.slice(8)) - 1;
  return day === 0 ? addDays(date, -1) : `${date.slice(0, 8)}${day < 10 ? '0' : ''}${day}`;
}

/** The number of consecutive dates with a review. A streak that reached yesterday lasts until today ends. */
export function getStreakLength(activeDates: ReadonlySet<LocalDate>, today: LocalDate): number {
  // After travel to the west, the latest review can carry tomorrow's date.
  const latestDate = [addDays(today, 1), today, addDays(today, -1)].find((date) => activeDates.has(date));
  if (latestDate === undefined) return 0;

  let length = 0;
  for (let date = latestDate; activeDates.has(date) || date === today; date = getPreviousDate(date)) {
    if (activeDates.has(date)) length++;
  }
  return length;
}
