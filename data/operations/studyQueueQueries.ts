import { mergeSortedItems } from '@/data/collections';
import type { LocalState } from '@/data/LocalState';
import type { UserDatabase } from '@/data/userDatabase';
import type { CourseView } from '@/data/view/CourseView';
import type { CardReference } from '@/domain/card';
import { compareDueCards, composeStudyQueue, type DueCard } from '@/domain/studyQueue';

import { listUnlockedCourseViews } from './progressQueries';
import { getStudyDay } from './studyDay';

/** Oldest first. Once `maxCount` cards are found, a course is searched only for older ones. */
function listOldestDueCards(
  courseViews: readonly CourseView[],
  maxDueAt: number,
  maxCount: number,
): DueCard[] {
  const sources = courseViews
    .map(({ progress }) => ({ progress, minDueAt: Math.min(progress.getDueTimeLowerBound(), maxDueAt + 1) }))
    .sort((first, second) => first.minDueAt - second.minDueAt);

  let oldestCards: DueCard[] = [];
  for (const { progress, minDueAt } of sources) {
    const filter = { maxDueAt: oldestCards[maxCount - 1]?.dueAt ?? maxDueAt, requiredCount: maxCount };
    if (minDueAt > filter.maxDueAt) break;
    const cards = progress.listScheduledCards(filter).sort(compareDueCards);
    oldestCards = mergeSortedItems(oldestCards, cards, compareDueCards).slice(0, maxCount);
  }
  return oldestCards;
}

async function listNewCards(courseView: CourseView, limit: number): Promise<CardReference[]> {
  await courseView.loadCards();
  const seenCardIds = courseView.progress.collectSeenCardIds();
  const newCards: CardReference[] = [];
  for (const { id, courseId } of courseView.listCards()) {
    if (newCards.length === limit) break;
    if (!seenCardIds.has(id)) newCards.push({ courseId, cardId: id });
  }
  return newCards;
}

export function createStudyQueueQueries(state: LocalState): Pick<UserDatabase, 'buildStudyQueue'> {
  const { clock } = state;

  return {
    buildStudyQueue: ({ courseId, includeDueLaterToday } = {}, maxDueCount = Infinity) =>
      state.runExclusive(async () => {
        const now = clock.getTime();
        const { dayEndsAt, allowance } = getStudyDay(state, now);
        const courseViews = listUnlockedCourseViews(state, courseId === undefined ? undefined : [courseId]);
        const maxDueAt = includeDueLaterToday ? dayEndsAt - 1 : now;
        const dueCards = listOldestDueCards(courseViews, maxDueAt, Math.min(maxDueCount, allowance.dueCount));
        if (dueCards.length === maxDueCount) return composeStudyQueue(dueCards, [], 0);

        // The courses take turns, so those after the first `newCount` give no card and are not read.
        const sourceViews = courseViews
          .filter((courseView) => courseView.getTotals(now, dayEndsAt).totals.unseenCount > 0)
          .slice(0, allowance.newCount);
        const newCardsByCourse: CardReference[][] = [];
        for (const courseView of sourceViews) {
          newCardsByCourse.push(await listNewCards(courseView, allowance.newCount));
          await clock.yieldToEventLoop();
        }
        return composeStudyQueue(dueCards, newCardsByCourse, allowance.newCount);
      }),
  };
}
