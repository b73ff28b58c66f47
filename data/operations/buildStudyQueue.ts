import { type DueKey, NEW_KEY } from '@/data/checkpoint/progressRow';
import type { LocalState } from '@/data/LocalState';
import type { StudyQueueOptions } from '@/data/userDatabase';
import type { CourseView } from '@/data/view/CourseView';
import { hasCourseAccess } from '@/domain/access';
import type { CardReference } from '@/domain/card';
import {
  applyDailyAllowance,
  composeStudyQueue,
  type DueCard,
  type StudyQueueEntry,
} from '@/domain/studyQueue';

import { selectCourses } from './operationContext';
import { getStudyDay } from './studyOverview';

function listNewCards(
  courseView: CourseView,
  dueKeys: ReadonlyMap<string, DueKey>,
  limit: number,
): CardReference[] {
  const newCards: CardReference[] = [];
  for (const card of courseView.listCards()) {
    if (newCards.length === limit) break;
    if ((dueKeys.get(card.id) ?? NEW_KEY) === NEW_KEY)
      newCards.push({ courseId: card.courseId, cardId: card.id });
  }
  return newCards;
}

export function buildStudyQueue(
  state: LocalState,
  options: StudyQueueOptions = {},
): Promise<StudyQueueEntry[]> {
  return state.runExclusive(async (view) => {
    const now = state.clock.getTime();
    const { dayEndsAt, allowance, access } = getStudyDay(state, now);
    const latestDueAt = options.includeDueLaterToday ? dayEndsAt - 1 : now;
    const dueCards: DueCard[] = [];
    const newCardsByCourse: CardReference[][] = [];

    for (const course of selectCourses(state, options.courseId)) {
      const courseView = view.getCourseView(course.id);
      const totals = courseView.getCounter(now, dayEndsAt).getTotals(now, courseView.cardCount);
      const { dueCount, dueLaterTodayCount, newCount } = applyDailyAllowance(totals, allowance);
      // The cards of a course with nothing to study are never read.
      if (dueCount + dueLaterTodayCount + newCount === 0 || !hasCourseAccess(course, access)) continue;

      await courseView.loadCards();
      const dueKeys = await courseView.collectDueKeys();
      dueKeys.forEach((dueAt, cardId) => {
        if (dueAt >= 0 && dueAt <= latestDueAt) dueCards.push({ courseId: course.id, cardId, dueAt });
      });
      if (newCount > 0) newCardsByCourse.push(listNewCards(courseView, dueKeys, allowance.newCount));
    }
    return composeStudyQueue(dueCards, newCardsByCourse, allowance);
  });
}
