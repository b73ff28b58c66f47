import type { LocalState } from '@/data/LocalState';
import type { UserDatabase } from '@/data/userDatabase';
import type { ReviewItem } from '@/domain/reviewItem';

import { buildStudyQueue } from './buildStudyQueue';
import { selectCourses } from './operationContext';
import { getStudyOverview } from './studyOverview';

type QueryOperations = Pick<
  UserDatabase,
  | 'getStudyOverview'
  | 'buildStudyQueue'
  | 'getCard'
  | 'listCards'
  | 'listReviewItems'
  | 'listDailyStats'
  | 'listQueuedLogs'
>;

export function createQueryOperations(state: LocalState): QueryOperations {
  return {
    getStudyOverview: (now) => getStudyOverview(state, now),
    buildStudyQueue: (options) => buildStudyQueue(state, options),

    getCard: ({ courseId, cardId }) =>
      state.runExclusive(async (view) => {
        if (selectCourses(state, courseId).length === 0) return null;
        const courseView = await view.loadCourseView(courseId);
        const card = courseView.getLiveCard(cardId);
        return card ? { card, reviewItem: courseView.getItem(cardId) ?? null } : null;
      }),

    listCards: (courseId) =>
      state.runExclusive(async (view) => {
        if (selectCourses(state, courseId).length === 0) return [];
        const courseView = await view.loadCourseView(courseId);
        const items = await courseView.collectItems();
        return courseView.listCards().map((card) => ({ card, reviewItem: items.get(card.id) ?? null }));
      }),

    listReviewItems: (courseId) =>
      state.runExclusive(async (view) => {
        const itemsByCourse: ReviewItem[][] = [];
        for (const course of selectCourses(state, courseId)) {
          const items = await view.getCourseView(course.id).collectItems();
          itemsByCourse.push([...items.values()]);
        }
        return itemsByCourse.flat();
      }),

    listDailyStats: ({ startDate, endDate, courseId }) =>
      state.runExclusive(async ({ stats }) => {
        const dates = [...stats.activeDates].filter((date) => startDate <= date && date <= endDate).sort();
        await stats.loadDates(dates);
        return dates
          .map((date) => stats.getDailyStats(date, courseId))
          .filter((totals) => totals.reviewCount > 0);
      }),

    listQueuedLogs() {
      const changes = state.outbox.listChanges();
      const undoneLogIds = new Set(
        changes.flatMap((change) => (change.type === 'undoReview' ? [change.log.id] : [])),
      );
      return changes.flatMap((change) =>
        change.type === 'addReview' && !undoneLogIds.has(change.log.id) ? [change.log] : [],
      );
    },
  };
}
