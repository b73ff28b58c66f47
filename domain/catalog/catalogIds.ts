import { deriveId } from '@/domain/ids';

// Each kind of id has its own first part, so no input can produce the id of another owner's course or card.

export function getPublisherCourseId(courseKey: string): string {
  return deriveId('publisherCourse', courseKey);
}

/** The id of the catalog's copy of the own course `ownCourseId`. */
export function getPublishedCourseId(userId: string, ownCourseId: string): string {
  return deriveId('userCourse', userId, ownCourseId);
}

export function getCatalogCardId(catalogCourseId: string, cardKey: string): string {
  return deriveId('catalogCard', catalogCourseId, cardKey);
}
