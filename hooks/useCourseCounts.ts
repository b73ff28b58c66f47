import { useShallow } from 'zustand/react/shallow';

import type { StudyCounts } from '@/domain/studyQueue';

import { useUserData } from './useUserData';

export type CourseCounts = Pick<
  StudyCounts,
  'dueCount' | 'dueLaterTodayCount' | 'newCount' | 'studiedCount'
> & {
  readonly isLocked: boolean;
};

/** A recycled list row may render once more after its course is deleted. */
const MISSING_COURSE_COUNTS: CourseCounts = {
  dueCount: 0,
  dueLaterTodayCount: 0,
  newCount: 0,
  studiedCount: 0,
  isLocked: false,
};

export function useCourseCounts(courseId: string): CourseCounts {
  return useUserData(useShallow((state) => state.overview.byCourseId.get(courseId) ?? MISSING_COURSE_COUNTS));
}
