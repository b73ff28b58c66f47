import type { Card } from '@/domain/card';
import type { UserCourse } from '@/domain/course';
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
  countByMaturity,
  type Forecast,
  type MaturityCounts,
  selectHardestCards,
} from '@/domain/statistics/cardStatistics';
import type { Clock } from '@/services/clock';

import { listUnlockedItems } from './listUnlockedItems';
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

export async function loadCardStatistics(
  database: UserDatabase,
  { today, courseId }: StatisticsScope,
  clock: Clock,
): Promise<CardStatistics> {
  const items = await database.listReviewItems(courseId);
  const courses = database
    .getSnapshot()
    .courses.filter(({ id }) => courseId === undefined || id === courseId);
  const cardCount = courses.reduce((sum, course) => sum + course.cardCount, 0);
  const maturityCounts = countByMaturity(items, cardCount);

  await clock.yieldToEventLoop();
  const unlockedItems = listUnlockedItems(items, database.getStudyOverview(clock.getTime()));
  const forecast = buildForecast(unlockedItems, today, clock.getTimeZone());

  const hardestCards: HardCard[] = [];
  for (const lapsedCard of selectHardestCards(unlockedItems, HARDEST_CARD_COUNT)) {
    const course = courses.find(({ id }) => id === lapsedCard.courseId);
    const entry = await database.getCard(lapsedCard);
    if (course && entry) hardestCards.push({ card: entry.card, course, lapses: lapsedCard.schedule.lapses });
  }
  return { maturityCounts, forecast, hardestCards };
}
