import type { LocalDate } from '@/domain/localDate';
import { getPreviousDate, getStreakLength } from '@/domain/streak';

interface StreakSummary {
  readonly currentLength: number;
  readonly longestLength: number;
}

export function summarizeStreaks(activeDates: ReadonlySet<LocalDate>, today: LocalDate): StreakSummary {
  const currentLength = getStreakLength(activeDates, today);
  const dates = [...activeDates].sort();
  let longestLength = currentLength;
  let length = 0;
  dates.forEach((date, index) => {
    length = dates[index - 1] === getPreviousDate(date) ? length + 1 : 1;
    longestLength = Math.max(longestLength, length);
  });
  return { currentLength, longestLength };
}

/** Returns `today` if no earlier date is active. */
export function findFirstActiveDate(activeDates: ReadonlySet<LocalDate>, today: LocalDate): LocalDate {
  return [...activeDates].reduce((firstDate, date) => (date < firstDate ? date : firstDate), today);
}
