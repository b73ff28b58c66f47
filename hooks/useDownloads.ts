import { useMemo } from 'react';

import type { Download } from '@/data/downloads/DownloadManager';
import type { UserCourse } from '@/domain/course';

import { useDownloadsState } from './useDownloadsState';
import { useUserData } from './useUserData';

export type CourseDownload = Download & { readonly course: UserCourse };

/** Lists the enrolled courses that have a running, finished or failed download. */
export function useDownloads(): CourseDownload[] {
  const courses = useUserData((state) => state.courses);
  const downloads = useDownloadsState((state) => state.downloads);

  return useMemo(
    () =>
      courses.flatMap((course) => {
        const download = downloads.get(course.id);
        return download ? { ...download, course } : [];
      }),
    [courses, downloads],
  );
}
