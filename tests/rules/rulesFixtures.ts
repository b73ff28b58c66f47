import { EMPTY_REVIEW_TOTALS } from '@/domain/dailyStats';
import { CATALOG_COURSE, START_TIME } from '@/tests/support/syncFixtures';

export const ENROLLMENT_PATH = `enrollments/${CATALOG_COURSE.id}`;
export const ENROLLMENT = {
  courseId: CATALOG_COURSE.id,
  startedAt: START_TIME,
  course: CATALOG_COURSE,
  isActive: true,
  isReversed: false,
  fieldStamps: { isActive: START_TIME },
};

export const DAILY_STATS_PATH = 'dailyReviewStats/2026-03-02_device-1';
export const DAILY_STATS = {
  date: '2026-03-02',
  deviceId: 'device-1',
  courses: [{ ...EMPTY_REVIEW_TOTALS, courseId: 'course-1', revision: 1, reviewCount: 1 }],
};
