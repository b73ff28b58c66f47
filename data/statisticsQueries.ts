import type { Card } from '@/domain/card';
import type { UserCourse } from '@/domain/course';
import { listDayBoundaries } from '@/domain/dayRange';
import type { LocalDate } from '@/domain/localDate';
import { findFirstActiveDate } from '@/domain/statistics/activeDates';
import {
  type Activity,
  listBucketStartDates,
  type Period,
  summarizeActivity,
} from '@/domain/statistics/activity';
import { buildCalendarWeeks, type CalendarDay, getMonthEnd } from '@/domain/statistics/calendar';
import {
  buildForecast,
  type Forecast,
  FORECAST_DAY_COUNT,
  type MaturityCounts,
  selectHardestCards,
} from '@/domain/statistics/cardStatistics';
import type { Clock } from '@/services/clock';

import { listMostLapsedCards } from './listMostLapsedCards';
import type { UserDatabase } from './userDatabase';

const HARDEST_CARD_COUNT = 5;

export interface StatisticsScope {
  readonly today: LocalDate;
  /** Defaults to every course. */
  readonly courseId?: string;
}

export interface HardCard {
  readonly card: Card;
  readonly course: UserCourse;
  readonly lapses: number;
}

export interface CardStatistics {
  readonly maturityCounts: MaturityCounts;
  readonly forecast: Forecast;
  readonly hardestCards: readonly HardCard[];
}

export async function loadActivity(
  database: UserDatabase,
  { today, courseId }: StatisticsScope,
  period: Period,
): Promise<Activity> {
  const firstDate = findFirstActiveDate(database.getSnapshot().activeDates, today);
  const startDates = listBucketStartDates(period, today, firstDate);
  const dailyStats = await database.listDailyStats({ startDate: startDates[0], endDate: today, courseId });
  return summarizeActivity(startDates, dailyStats);
}

export async function loadCalendarWeeks(
  database: UserDatabase,
  {
    monthStart,
    firstWeekdayIndex,
    courseId,
  }: { monthStart: LocalDate; firstWeekdayIndex: number; courseId?: string },
): Promise<(CalendarDay | null)[][]> {
  const query = { startDate: monthStart, endDate: getMonthEnd(monthStart), courseId };
  return buildCalendarWeeks(monthStart, firstWeekdayIndex, await database.listDailyStats(query));
}

async function loadHardestCards(database: UserDatabase, courseIds?: readonly string[]): Promise<HardCard[]> {
  const candidates = await listMostLapsedCards(database, { courseIds, minLapses: 1 }, HARDEST_CARD_COUNT);
  const hardestCards: HardCard[] = [];
  for (const lapsedCard of selectHardestCards(
    await database.getReviewItems(candidates),
    HARDEST_CARD_COUNT,
  )) {
    const entry = await database.getCard(lapsedCard);
    const course = database.getSnapshot().courses.find(({ id }) => id === lapsedCard.courseId);
    if (course && entry) hardestCards.push({ card: entry.card, course, lapses: lapsedCard.schedule.lapses });
  }
  return hardestCards;
}

export async function loadCardStatistics(
  database: UserDatabase,
  { today, courseId }: StatisticsScope,
  clock: Clock,
): Promise<CardStatistics> {
  const courseIds = courseId === undefined ? undefined : [courseId];
  const dayBoundaries = listDayBoundaries(today, FORECAST_DAY_COUNT, clock.getTimeZone());
  return {
    maturityCounts: await database.countCardsByMaturity(courseIds),
    forecast: buildForecast(await database.countCardsDueBefore(dayBoundaries, courseIds)),
    hardestCards: await loadHardestCards(database, courseIds),
  };
}
