import type { LocalState } from '@/data/LocalState';
import type { StudyOverview } from '@/data/userDatabase';
import type { TimedTotals } from '@/data/view/CourseCounter';
import { type AccessContext, hasCourseAccess } from '@/domain/access';
import { applyDailyAllowance, type CardTotals } from '@/domain/studyQueue';

import { getStudyDay } from './studyDay';

const NO_CARDS: CardTotals = { dueCount: 0, dueLaterTodayCount: 0, unseenCount: 0, studiedCount: 0 };

function listAccessChangeTimes({ entitlements, now }: AccessContext): number[] {
  return entitlements
    .flatMap(({ startsAt, endsAt }) => [startsAt, endsAt ?? Infinity])
    .filter((time) => time > now);
}

function sumTotals(courseTotals: readonly TimedTotals[]): Omit<TimedTotals, 'validFrom'> {
  const sum = { ...NO_CARDS };
  let earliestExpiry = Infinity;
  for (const { totals, validUntil } of courseTotals) {
    sum.dueCount += totals.dueCount;
    sum.dueLaterTodayCount += totals.dueLaterTodayCount;
    sum.unseenCount += totals.unseenCount;
    sum.studiedCount += totals.studiedCount;
    if (validUntil < earliestExpiry) earliestExpiry = validUntil;
  }
  return { totals: sum, validUntil: earliestExpiry };
}

export function getStudyOverview(state: LocalState, now: number): StudyOverview {
  const { today, dayEndsAt, allowance, access } = getStudyDay(state, now);
  const { courses } = state.publisher.snapshot;
  const courseTotals = courses.map(({ id }) => state.view.getCourseView(id).getTotals(now, dayEndsAt));
  const unlockedSum = sumTotals(courseTotals.filter((_, index) => hasCourseAccess(courses[index], access)));
  let countsByCourseId: StudyOverview['byCourseId'] | undefined;

  return {
    total: applyDailyAllowance(unlockedSum.totals, allowance),
    today,
    validUntil: Math.min(dayEndsAt, unlockedSum.validUntil, ...listAccessChangeTimes(access)),
    // Built on first use, because a study session makes an overview after each grade and never reads this.
    get byCourseId() {
      countsByCourseId ??= new Map(
        courses.map((course, index) => {
          const isLocked = !hasCourseAccess(course, access);
          const { totals } = courseTotals[index];
          const shownTotals = isLocked ? { ...NO_CARDS, studiedCount: totals.studiedCount } : totals;
          return [course.id, { ...applyDailyAllowance(shownTotals, allowance), isLocked }];
        }),
      );
      return countsByCourseId;
    },
  };
}
