import type { LocalState } from '@/data/LocalState';
import type { StudyOverview } from '@/data/userDatabase';
import { type AccessContext, createAccessContext, hasCourseAccess } from '@/domain/access';
import type { DailyStats } from '@/domain/dailyStats';
import { addDays, getDayStartTime, getLocalDate } from '@/domain/localDate';
import {
  applyDailyAllowance,
  type CardTotals,
  type DailyAllowance,
  getDailyAllowance,
} from '@/domain/studyQueue';
import { DEFAULT_PROFILE_FIELDS } from '@/domain/user';

const NO_CARDS: CardTotals = { dueCount: 0, dueLaterTodayCount: 0, unseenCount: 0, studiedCount: 0 };

export interface StudyDay {
  readonly today: DailyStats;
  /** The first instant of tomorrow. */
  readonly dayEndsAt: number;
  readonly allowance: DailyAllowance;
  readonly access: AccessContext;
}

export function getStudyDay({ clock, view, publisher }: LocalState, now: number): StudyDay {
  const timeZone = clock.getTimeZone();
  const today = view.stats.getDailyStats(getLocalDate(now, timeZone));
  return {
    today,
    dayEndsAt: getDayStartTime(addDays(today.date, 1), timeZone),
    allowance: getDailyAllowance(view.profile ?? DEFAULT_PROFILE_FIELDS, today.date, today),
    access: createAccessContext(publisher.snapshot, now),
  };
}

function addCardTotals(first: CardTotals, second: CardTotals): CardTotals {
  return {
    dueCount: first.dueCount + second.dueCount,
    dueLaterTodayCount: first.dueLaterTodayCount + second.dueLaterTodayCount,
    unseenCount: first.unseenCount + second.unseenCount,
    studiedCount: first.studiedCount + second.studiedCount,
  };
}

function listAccessChangeTimes({ entitlements, now }: AccessContext): number[] {
  return entitlements
    .flatMap(({ startsAt, endsAt }) => [startsAt, endsAt ?? Infinity])
    .filter((time) => time > now);
}

export function getStudyOverview(state: LocalState, now: number): StudyOverview {
  const { today, dayEndsAt, allowance, access } = getStudyDay(state, now);
  const courses = state.publisher.snapshot.courses.map((course) => {
    const courseView = state.view.getCourseView(course.id);
    const counter = courseView.getCounter(now, dayEndsAt);
    const totals = counter.getTotals(now, courseView.cardCount);
    const isLocked = !hasCourseAccess(course, access);
    return {
      id: course.id,
      isLocked,
      totals: isLocked ? { ...NO_CARDS, studiedCount: totals.studiedCount } : totals,
      nextChangeTime: counter.getNextChangeTime(now),
    };
  });

  const openTotals = courses.filter((course) => !course.isLocked).map((course) => course.totals);
  return {
    total: applyDailyAllowance(openTotals.reduce(addCardTotals, NO_CARDS), allowance),
    byCourseId: new Map(
      courses.map(({ id, totals, isLocked }) => [
        id,
        { ...applyDailyAllowance(totals, allowance), isLocked },
      ]),
    ),
    today,
    validUntil: Math.min(
      dayEndsAt,
      ...courses.map((course) => course.nextChangeTime),
      ...listAccessChangeTimes(access),
    ),
  };
}
