import type { Checkpoint, CheckpointServices } from '@/data/checkpoint/checkpoint';
import { getStoredCourse } from '@/data/checkpoint/storedCourse';
import { forEachSlice } from '@/data/collections';
import { addDays, getLocalDate, type LocalDate } from '@/domain/localDate';
import { applyDocumentEdit, applyReview, applyUndo, type DocumentStore } from '@/domain/sync/applyChanges';
import type { Change } from '@/domain/sync/changes';
import type { CourseDocument, Enrollment, ProfileDocument } from '@/domain/sync/documents';
import { applyFieldPatch } from '@/domain/sync/fieldPatch';

import { CourseView } from './CourseView';
import { StatsView } from './StatsView';

const CHANGES_PER_SLICE = 1000;
const CARD_EDIT_TYPES: ReadonlySet<Change['type']> = new Set(['createCard', 'updateCard', 'deleteCard']);

/** What the screens show: a checkpoint with the outbox's changes applied on top, in memory. */
export class UserView {
  profile: ProfileDocument | null;
  readonly courses: Map<string, CourseDocument>;
  readonly enrollments: Map<string, Enrollment>;
  readonly stats: StatsView;
  private readonly courseViews = new Map<string, CourseView>();

  private readonly documentStore: DocumentStore = {
    getCourse: (courseId) => this.courses.get(courseId),
    setCourse: (course) => this.courses.set(course.id, course),
    getCard: ({ courseId, cardId }) => this.getCourseView(courseId).getCard(cardId),
    setCard: (card) => this.getCourseView(card.courseId).setCard(card),
    getReviewItem: ({ courseId, cardId }) => this.getCourseView(courseId).progress.getItem(cardId),
    setReviewItem: (item) => this.getCourseView(item.courseId).setItem(item.cardId, item),
    deleteReviewItem: ({ courseId, cardId }) => this.getCourseView(courseId).setItem(cardId, null),
  };

  constructor(
    private readonly services: CheckpointServices,
    readonly checkpoint: Checkpoint,
  ) {
    const { profile, courses, enrollments } = checkpoint.account;
    this.profile = profile;
    this.courses = new Map(courses.map((course) => [course.id, course]));
    this.enrollments = new Map(enrollments.map((enrollment) => [enrollment.courseId, enrollment]));
    this.stats = new StatsView(checkpoint);
  }

  /** Loads what the synchronous counts need, and applies `changes`. Unchanged courses keep their counts. */
  static async buildView(
    services: CheckpointServices,
    checkpoint: Checkpoint,
    changes: readonly Change[],
    previousView: UserView,
  ): Promise<UserView> {
    const today = getLocalDate(services.clock.getTime(), services.clock.getTimeZone());
    // Midnight or travel can make an adjacent date today's while this view is in use.
    await checkpoint.stats.loadDates([addDays(today, -1), addDays(today, 1)]);
    for (const { cards, hasOrphanItems } of checkpoint.storedCourses.values()) {
      if (hasOrphanItems) await cards.loadCards();
    }
    const view = new UserView(services, checkpoint);
    for (const [courseId, courseView] of previousView.courseViews) {
      if (courseView.isUnchangedViewOf(checkpoint.storedCourses.get(courseId))) {
        view.courseViews.set(courseId, courseView);
      }
    }
    await view.applyChanges(changes);
    return view;
  }

  getCourseView(courseId: string): CourseView {
    let courseView = this.courseViews.get(courseId);
    if (!courseView) {
      courseView = new CourseView(courseId, getStoredCourse(this.services, this.checkpoint, courseId));
      this.courseViews.set(courseId, courseView);
    }
    return courseView;
  }

  async loadCourseView(courseId: string): Promise<CourseView> {
    const courseView = this.getCourseView(courseId);
    await courseView.loadCards();
    return courseView;
  }

  async applyChanges(changes: readonly Change[]): Promise<void> {
    const editedCourseIds = new Set<string>();
    const dates: LocalDate[] = [];
    for (const change of changes) {
      if (change.type === 'updateDailyStats') dates.push(change.stats.date);
      else if ('cardId' in change && CARD_EDIT_TYPES.has(change.type)) editedCourseIds.add(change.courseId);
    }
    await this.stats.loadDates(dates);
    for (const courseId of editedCourseIds) await this.loadCourseView(courseId);

    await forEachSlice(this.services.clock, changes, CHANGES_PER_SLICE, (slice) => {
      for (const change of slice) this.applyChange(change);
    });
  }

  private applyChange(change: Change): void {
    switch (change.type) {
      case 'addReview':
        applyReview(this.documentStore, change.log);
        break;
      case 'undoReview':
        applyUndo(this.documentStore, change.log, change.previousProgress);
        break;
      case 'updateDailyStats':
        this.stats.mergeStats(change.stats);
        break;
      case 'updateProfile':
        this.profile &&= applyFieldPatch(this.profile, change);
        break;
      case 'updateEnrollment': {
        const { courseId } = change.enrollment;
        this.enrollments.set(
          courseId,
          applyFieldPatch(this.enrollments.get(courseId) ?? change.enrollment, change),
        );
        break;
      }
      default:
        applyDocumentEdit(this.documentStore, change);
    }
  }
}
