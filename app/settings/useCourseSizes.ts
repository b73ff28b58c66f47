import type { UserCourse } from '@/domain/course';
import { useDownloads } from '@/hooks/useDownloads';
import { useUserData } from '@/hooks/useUserData';

export interface CourseSize {
  readonly course: UserCourse;
  readonly sizeBytes: number;
}

interface CourseSizes {
  readonly courseSizes: readonly CourseSize[];
  readonly totalSizeBytes: number;
}

/** The space that the text and media of each course take on this device. */
export function useCourseSizes(): CourseSizes {
  const courses = useUserData((state) => state.courses);
  const downloads = useDownloads();

  const courseSizes = courses.map((course) => {
    const download = downloads.find((candidate) => candidate.course.id === course.id);
    // Only the size of a finished download includes the text.
    const textSizeBytes = download?.state === 'ready' ? 0 : course.storedSizeBytes;
    return { course, sizeBytes: textSizeBytes + (download?.sizeBytes ?? 0) };
  });
  return { courseSizes, totalSizeBytes: courseSizes.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0) };
}
