import type { Firestore } from 'firebase-admin/firestore';

import { getPublishedCourseId } from '@/domain/catalog/catalogIds';
import { withdrawCourse } from '@/functions/src/catalog/withdrawCourse';

/** Withdraws the catalog's copy of the own course `courseId`. Does nothing if there is none. */
export async function unpublishCourse(firestore: Firestore, userId: string, courseId: string): Promise<void> {
  await withdrawCourse(firestore, getPublishedCourseId(userId, courseId));
}
