import { addDays, countDaysBetween, getWeekdayIndex, type LocalDate } from '@/domain/localDate';

export const MAX_INTENSITY = 4;

export interface CalendarDay {
  readonly date: LocalDate;
  readonly dayOfMonth: number;
  readonly reviewCount: number;
  /** From 0, without a review, to MAX_INTENSITY for the busiest days of the month. */
  readonly intensity: number;
}

/** The first date of the month that is `monthOffset` months after the month of `date`. */
export function getMonthStart(date: LocalDate, monthOffset: number = 0): LocalDate {
  const [year, month] = date.split('-').map(Number);
  return new Date(Date.UTC(year, month - 1 + monthOffset, 1)).toISOString().slice(0, 10);
}

export function getMonthEnd(date: LocalDate): LocalDate {
  return addDays(getMonthStart(date, 1), -1);
}

/** Rows of seven cells. A cell outside the month is null. */
export function buildCalendarWeeks(
  monthStart: LocalDate,
  firstWeekdayIndex: number,
  dailyStats: readonly { date: LocalDate; reviewCount: number }[],
): (CalendarDay | null)[][] {
  const reviewCounts = new Map(dailyStats.map(({ date, reviewCount }) => [date, reviewCount]));
  const maxReviewCount = Math.max(1, ...reviewCounts.values());
  const dayCount = countDaysBetween(monthStart, getMonthStart(monthStart, 1));
  const leadingCellCount = (getWeekdayIndex(monthStart) - firstWeekdayIndex + 7) % 7;

  function createCell(dayIndex: number): CalendarDay | null {
    if (dayIndex < 0 || dayIndex >= dayCount) return null;
    const date = addDays(monthStart, dayIndex);
    const reviewCount = reviewCounts.get(date) ?? 0;
    const intensity = Math.ceil((reviewCount / maxReviewCount) * MAX_INTENSITY);
    return { date, dayOfMonth: dayIndex + 1, reviewCount, intensity };
  }

  return Array.from({ length: Math.ceil((leadingCellCount + dayCount) / 7) }, (_, rowIndex) =>
    Array.from({ length: 7 }, (_, columnIndex) => createCell(rowIndex * 7 + columnIndex - leadingCellCount)),
  );
}
