import { forEachSlice } from '@/data/collections';
import type { UserDatabase } from '@/data/userDatabase';
import { UserDatabaseError } from '@/data/userDatabaseError';
import type { UserView } from '@/data/view/UserView';
import { hasCourseAccess } from '@/domain/access';
import { addReviewTotals, EMPTY_REVIEW_TOTALS, getLogTotals, type ReviewTotals } from '@/domain/dailyStats';
import { applyReviewLog, createReviewItem } from '@/domain/reviewItem';
import { MAX_ELAPSED_MS, type ReviewLog } from '@/domain/reviewLog';
import type { Change } from '@/domain/sync/changes';

import { type OperationContext, requireCard, requireCourse } from './operationContext';
import { getStudyDay } from './studyDay';

const CARDS_PER_SLICE = 500;

type ReviewOperations = Pick<UserDatabase, 'gradeCard' | 'undoReview' | 'setCardsSuspended'>;

/** Records the absolute totals of `deviceId` for the date and course of `log`, so that a repeat adds nothing. */
async function createStatsChange(
  view: UserView,
  deviceId: string,
  { localDate: date, courseId }: ReviewLog,
  updateTotals: (totals: ReviewTotals) => ReviewTotals,
): Promise<Change> {
  await view.stats.loadDates([date]);
  const current = view.stats
    .getDeviceStats(date, deviceId)
    ?.courses.find((totals) => totals.courseId === courseId);
  const totals = {
    ...updateTotals(current ?? EMPTY_REVIEW_TOTALS),
    courseId,
    revision: (current?.revision ?? 0) + 1,
  };
  return { type: 'updateDailyStats', stats: { date, deviceId, courses: [totals] } };
}

export function createReviewOperations({ state, commitChanges }: OperationContext): ReviewOperations {
  const undoneLogIds = new Set<string>();

  return {
    gradeCard: ({ courseId, cardId, grade, elapsedMs }) =>
      state.runExclusive(async (view) => {
        const reviewedAt = state.clock.getTime();
        const { today, dayEndsAt, access } = getStudyDay(state, reviewedAt);
        if (!hasCourseAccess(requireCourse(state, courseId), access)) {
          throw new UserDatabaseError('course_locked', `No entitlement covers course ${courseId}`);
        }
        const courseView = view.getCourseView(courseId);
        await requireCard(courseView, cardId);

        const item = courseView.progress.getItem(cardId) ?? createReviewItem({ courseId, cardId });
        const log: ReviewLog = {
          id: state.createId(),
          reviewItemId: cardId,
          courseId,
          grade,
          reviewedAt,
          orderStamp: Math.max(reviewedAt, item.orderStamp + 1),
          localDate: today.date,
          elapsedMs: Math.round(Math.min(Math.max(elapsedMs, 0), MAX_ELAPSED_MS)),
          previousSchedule: item.schedule,
        };
        const { deviceId } = view.checkpoint.account;
        const addedTotals = getLogTotals(log, dayEndsAt);
        await commitChanges([
          { type: 'addReview', log },
          await createStatsChange(view, deviceId, log, (totals) => addReviewTotals(totals, addedTotals)),
        ]);

        const previousProgress = {
          schedule: item.schedule,
          orderStamp: item.orderStamp,
          lastLogId: item.lastLogId,
        };
        return { log, reviewItem: applyReviewLog(item, log), previousProgress, deviceId, addedTotals };
      }),

    undoReview: ({ log, previousProgress, deviceId, addedTotals }) =>
      state.runExclusive(async (view) => {
        if (undoneLogIds.has(log.id)) return;
        await commitChanges([
          { type: 'undoReview', log, previousProgress },
          await createStatsChange(view, deviceId, log, (totals) => addReviewTotals(totals, addedTotals, -1)),
        ]);
        undoneLogIds.add(log.id);
      }),

    setCardsSuspended: (courseId, cardIds, isSuspended) =>
      state.runExclusive(async (view) => {
        const now = state.clock.getTime();
        const courseView = await view.loadCourseView(requireCourse(state, courseId).id);
        const changes: Change[] = [];
        await forEachSlice(state.clock, cardIds, CARDS_PER_SLICE, (slice) => {
          for (const cardId of slice) {
            const item = courseView.progress.getItem(cardId) ?? createReviewItem({ courseId, cardId });
            if (item.isSuspended === isSuspended || !courseView.getLiveCard(cardId)) continue;
            const stamp = Math.max(now, item.suspensionStamp + 1);
            changes.push({ type: 'setSuspension', courseId, cardId, isSuspended, stamp });
          }
        });
        await commitChanges(changes);
      }),
  };
}
