import type { ScheduleFilter } from '@/data/checkpoint/ProgressTable';
import { forEachSlice } from '@/data/collections';
import type { LocalState } from '@/data/LocalState';
import type { ScheduledCard, UserDatabase } from '@/data/userDatabase';
import type { CourseView } from '@/data/view/CourseView';
import type { ProgressView } from '@/data/view/ProgressView';
import { createAccessContext, hasCourseAccess } from '@/domain/access';
import type { ReviewItem } from '@/domain/reviewItem';
import type { Clock } from '@/services/clock';

import { selectCourses } from './operationContext';

type ProgressQueries = Pick<
  UserDatabase,
  'listReviewItems' | 'getReviewItems' | 'listScheduledCards' | 'countCardsDueBefore' | 'countCardsByMaturity'
>;

const COURSES_PER_SLICE = 50;
const ITEMS_PER_SLICE = 200;

/** `courseIds` defaults to every course. */
export function listUnlockedCourseViews(state: LocalState, courseIds?: readonly string[]): CourseView[] {
  const access = createAccessContext(state.publisher.snapshot, state.clock.getTime());
  return selectCourses(state, courseIds)
    .filter((course) => hasCourseAccess(course, access))
    .map((course) => state.view.getCourseView(course.id));
}

async function collectScheduledCards(
  clock: Clock,
  courseViews: readonly CourseView[],
  filter: Partial<ScheduleFilter>,
): Promise<ScheduledCard[]> {
  const cards: ScheduledCard[] = [];
  await forEachSlice(clock, courseViews, COURSES_PER_SLICE, (slice) => {
    for (const { progress } of slice)
      for (const card of progress.listScheduledCards(filter)) cards.push(card);
  });
  return cards;
}

/** Adds up, index by index, the `length` counts that `countItems` returns for each course. */
async function sumCounts(
  clock: Clock,
  courseViews: readonly CourseView[],
  length: number,
  countItems: (progress: ProgressView) => number[],
): Promise<number[]> {
  const sums = new Array<number>(length).fill(0);
  await forEachSlice(clock, courseViews, COURSES_PER_SLICE, (slice) => {
    for (const { progress } of slice) countItems(progress).forEach((count, index) => (sums[index] += count));
  });
  return sums;
}

export function createProgressQueries(state: LocalState): ProgressQueries {
  const { clock } = state;

  return {
    listReviewItems: () =>
      state.runExclusive(async (view) => {
        const itemsByCourse: ReviewItem[][] = [];
        for (const course of selectCourses(state)) {
          itemsByCourse.push(await view.getCourseView(course.id).progress.listItems(clock));
          await clock.yieldToEventLoop();
        }
        return itemsByCourse.flat();
      }),

    getReviewItems: (references) =>
      state.runExclusive(async (view) => {
        const items: ReviewItem[] = [];
        await forEachSlice(clock, references, ITEMS_PER_SLICE, (slice) => {
          for (const { courseId, cardId } of slice) {
            const item = view.getCourseView(courseId).progress.getItem(cardId);
            if (item) items.push(item);
          }
        });
        return items;
      }),

    listScheduledCards: ({ courseIds, ...filter }) =>
      state.runExclusive(() =>
        collectScheduledCards(clock, listUnlockedCourseViews(state, courseIds), filter),
      ),

    countCardsDueBefore: (times, courseIds) =>
      state.runExclusive(() =>
        sumCounts(clock, listUnlockedCourseViews(state, courseIds), times.length, (progress) =>
          progress.countDueBefore(times),
        ),
      ),

    countCardsByMaturity: (courseIds) =>
      state.runExclusive(async (view) => {
        const courses = selectCourses(state, courseIds);
        const maturities = ['mature', 'young', 'learning', 'suspended'] as const;
        const [mature, young, learning, suspended] = await sumCounts(
          clock,
          courses.map((course) => view.getCourseView(course.id)),
          maturities.length,
          (progress) => progress.countByMaturity(maturities),
        );
        const cardCount = courses.reduce((sum, course) => sum + course.cardCount, 0);
        const newCount = Math.max(0, cardCount - mature - young - learning - suspended);
        return { mature, young, learning, suspended, new: newCount };
      }),
  };
}
