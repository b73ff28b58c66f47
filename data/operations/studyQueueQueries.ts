import { sortInSlices } from '@/data/collections';
import type { LocalState } from '@/data/LocalState';
import type { StudyQueueOptions, UserDatabase } from '@/data/userDatabase';
import type { CourseView } from '@/data/view/CourseView';
import type { CardReference } from '@/domain/card';
import { compareDueCards, composeStudyQueue, type DueCard } from '@/domain/studyQueue';

import { collectScheduledCards, listUnlockedCourseViews } from './progressQueries';
import { getStudyDay, type StudyDay } from './studyDay';

type StudyQueueQueries = Pick<UserDatabase, 'buildStudyQueue' | 'findFirstDueCard'>;

const CARDS_PER_SLICE = 3000;

interface QueueScope extends StudyDay {
  readonly now: number;
  readonly maxDueAt: number;
  readonly courseViews: readonly CourseView[];
}

function getQueueScope(
  state: LocalState,
  { courseId, includeDueLaterToday }: StudyQueueOptions = {},
): QueueScope {
  const now = state.clock.getTime();
  const studyDay = getStudyDay(state, now);
  return {
    ...studyDay,
    now,
    maxDueAt: includeDueLaterToday ? studyDay.dayEndsAt - 1 : now,
    courseViews: listUnlockedCourseViews(state, courseId === undefined ? undefined : [courseId]),
  };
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

export function createStudyQueueQueries(state: LocalState): StudyQueueQueries {
  const { clock } = state;

  return {
    buildStudyQueue: (options) =>
      state.runExclusive(async () => {
        const { now, dayEndsAt, maxDueAt, allowance, courseViews } = getQueueScope(state, options);
        const filter = { maxDueAt, requiredCount: allowance.dueCount };
        const dueCards = await collectScheduledCards(clock, courseViews, filter);

        // The courses take turns, so those after the first `newCount` give no card and are not read.
        const sourceViews = courseViews
          .filter((courseView) => courseView.getTotals(now, dayEndsAt).totals.unseenCount > 0)
          .slice(0, allowance.newCount);
        const newCardsByCourse: CardReference[][] = [];
        for (const courseView of sourceViews) {
          newCardsByCourse.push(await listNewCards(courseView, allowance.newCount));
          await clock.yieldToEventLoop();
        }
        const sortedDueCards = await sortInSlices(clock, dueCards, CARDS_PER_SLICE, compareDueCards);
        return composeStudyQueue(sortedDueCards, newCardsByCourse, allowance);
      }),

    findFirstDueCard: (options) =>
      state.runExclusive(() => {
        const scope = getQueueScope(state, options);
        if (scope.allowance.dueCount === 0) return null;

        let firstCard: DueCard | null = null;
        for (const { progress } of scope.courseViews) {
          const maxDueAt: number = firstCard?.dueAt ?? scope.maxDueAt;
          if (progress.getDueTimeLowerBound() > maxDueAt) continue;
          for (const card of progress.listScheduledCards({ maxDueAt, requiredCount: 1 })) {
            if (!firstCard || compareDueCards(card, firstCard) < 0) firstCard = card;
          }
        }
        return firstCard && { courseId: firstCard.courseId, cardId: firstCard.cardId };
      }),
  };
}
