import { forEachSlice } from '@/data/collections';
import type { LocalState } from '@/data/LocalState';
import type { CardWithReviewItem, UserDatabase } from '@/data/userDatabase';

import { findCourse } from './operationContext';
import { getStudyOverview } from './studyOverview';

type QueryOperations = Pick<
  UserDatabase,
  'getStudyOverview' | 'getCard' | 'listCards' | 'listCardsWithoutItems' | 'listDailyStats' | 'listQueuedLogs'
>;

const CARDS_PER_SLICE = 10_000;

export function createQueryOperations(state: LocalState): QueryOperations {
  return {
    getStudyOverview: (now) => getStudyOverview(state, now),

    getCard: ({ courseId, cardId }) =>
      state.runExclusive(async (view) => {
        if (!findCourse(state, courseId)) return null;
        const courseView = view.getCourseView(courseId);
        const card = await courseView.loadLiveCard(cardId);
        return card ? { card, reviewItem: courseView.progress.getItem(cardId) ?? null } : null;
      }),

    listCards: (courseId) =>
      state.runExclusive(async (view) => {
        if (!findCourse(state, courseId)) return [];
        const courseView = await view.loadCourseView(courseId);
        const findItem = await courseView.progress.loadItemLookup(state.clock);
        const entries: CardWithReviewItem[] = [];
        await forEachSlice(state.clock, courseView.listCards(), CARDS_PER_SLICE, (cards) => {
          for (const card of cards) entries.push({ card, reviewItem: findItem(card.id) });
        });
        return entries;
      }),

    listCardsWithoutItems: (courseId) =>
      state.runExclusive(async (view) =>
        findCourse(state, courseId) ? (await view.loadCourseView(courseId)).listCards() : [],
      ),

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
