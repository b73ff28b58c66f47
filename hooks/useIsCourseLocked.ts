import { createAccessContext, hasCourseAccess } from '@/domain/access';
import type { CourseMetadata } from '@/domain/course';

import { useUserData } from './useUserData';

/** Works for any catalog course, enrolled or not. */
export function useIsCourseLocked(course: CourseMetadata): boolean {
  return useUserData((state) => !hasCourseAccess(course, createAccessContext(state, state.now)));
}
