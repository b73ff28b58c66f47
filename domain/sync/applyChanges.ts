import type { CardReference } from '@/domain/card';
import {
  applyReviewLog,
  applySuspension,
  createReviewItem,
  type ReviewItem,
  type ReviewProgress,
} from '@/domain/reviewItem';
import type { ReviewLog } from '@/domain/reviewLog';

import type { ChangeOfType, DocumentEdit } from './changes';
import type { CardDocument, CourseDocument } from './documents';
import { applyFieldPatch } from './fieldPatch';

/** One user's documents in memory. The device and the server each implement it, and share the functions below. */
export interface DocumentStore {
  getCourse(courseId: string): CourseDocument | undefined;
  setCourse(course: CourseDocument): void;
  getCard(reference: CardReference): CardDocument | undefined;
  setCard(card: CardDocument): void;
  getReviewItem(reference: CardReference): ReviewItem | undefined;
  setReviewItem(item: ReviewItem): void;
  deleteReviewItem(reference: CardReference): void;
}

export type EditStatus = 'accepted' | 'unknown_course' | 'unknown_card';

function getLogCardReference(log: ReviewLog): CardReference {
  return { courseId: log.courseId, cardId: log.reviewItemId };
}

function updateReviewItem(
  store: DocumentStore,
  reference: CardReference,
  update: (item: ReviewItem) => ReviewItem,
): void {
  const item = store.getReviewItem(reference) ?? createReviewItem(reference);
  const updatedItem = update(item);
  if (updatedItem !== item) store.setReviewItem(updatedItem);
}

export function applyReview(store: DocumentStore, log: ReviewLog): void {
  updateReviewItem(store, getLogCardReference(log), (item) => applyReviewLog(item, log));
}

/** Returns the item to `remainingProgress`, unless a later log already decides it. */
export function applyUndo(store: DocumentStore, log: ReviewLog, remainingProgress: ReviewProgress): void {
  updateReviewItem(store, getLogCardReference(log), (item) =>
    item.lastLogId === log.id ? { ...item, ...remainingProgress } : item,
  );
}

function applyCourseEdit(
  store: DocumentStore,
  edit: ChangeOfType<'createCourse' | 'updateCourse' | 'deleteCourse'>,
): EditStatus {
  const id = edit.courseId;
  const course = store.getCourse(id);
  if (edit.type === 'createCourse') {
    const { fields, createdAt } = edit;
    if (!course)
      store.setCourse({ ...fields, id, isDeleted: false, isReversed: false, createdAt, fieldStamps: {} });
    return 'accepted';
  }
  if (!course) return 'unknown_course';
  if (!course.isDeleted) {
    store.setCourse(edit.type === 'deleteCourse' ? { id, isDeleted: true } : applyFieldPatch(course, edit));
  }
  return 'accepted';
}

function createCard(store: DocumentStore, edit: ChangeOfType<'createCard'>): void {
  const { cardId, courseId, fields, createdAt, importedItem } = edit;
  store.setCard({ ...fields, id: cardId, courseId, isDeleted: false, updatedAt: createdAt, fieldStamps: {} });
  if (!importedItem) return;
  // Imported values have the stamp 0, so every review and every change of suspension outranks them.
  updateReviewItem(store, edit, (item) => ({
    ...applySuspension(item, importedItem.isSuspended, 0),
    schedule: item.schedule ?? importedItem.schedule,
  }));
}

function applyCardEdit(
  store: DocumentStore,
  edit: ChangeOfType<'createCard' | 'updateCard' | 'deleteCard'>,
): EditStatus {
  const course = store.getCourse(edit.courseId);
  if (!course) return 'unknown_course';
  if (course.isDeleted) return 'accepted';

  const card = store.getCard(edit);
  if (!card && edit.type === 'createCard') {
    createCard(store, edit);
    return 'accepted';
  }
  if (card?.courseId !== edit.courseId) return 'unknown_card';
  if (card.isDeleted) return 'accepted';

  if (edit.type === 'updateCard') {
    const patchedCard = applyFieldPatch(card, edit);
    if (patchedCard !== card)
      store.setCard({ ...patchedCard, updatedAt: Math.max(card.updatedAt, edit.stamp) });
  } else if (edit.type === 'deleteCard') {
    store.deleteReviewItem(edit);
    store.setCard({ id: card.id, courseId: card.courseId, isDeleted: true });
  }
  return 'accepted';
}

/** An edit of something deleted is accepted and has no effect. */
export function applyDocumentEdit(store: DocumentStore, edit: DocumentEdit): EditStatus {
  switch (edit.type) {
    case 'createCourse':
    case 'updateCourse':
    case 'deleteCourse':
      return applyCourseEdit(store, edit);
    case 'createCard':
    case 'updateCard':
    case 'deleteCard':
      return applyCardEdit(store, edit);
    case 'setSuspension':
      updateReviewItem(store, edit, (item) => applySuspension(item, edit.isSuspended, edit.stamp));
      return 'accepted';
  }
}
