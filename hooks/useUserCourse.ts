import type { UserCourse } from '@/domain/course';

import { useUserData } from './useUserData';

/** Undefined if the course has been deleted or left, on this device or another. */
export function useUserCourse(courseId: string | undefined): UserCourse | undefined {
  return useUserData((state) => state.courses.find((course) => course.id === courseId));
}
