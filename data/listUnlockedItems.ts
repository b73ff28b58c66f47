import type { ReviewItem } from '@/domain/reviewItem';

import type { StudyOverview } from './userDatabase';

/** The cards of a locked course never fall due, and their text is not shown. */
export function listUnlockedItems(items: readonly ReviewItem[], { byCourseId }: StudyOverview): ReviewItem[] {
  return items.filter((item) => !byCourseId.get(item.courseId)?.isLocked);
}
