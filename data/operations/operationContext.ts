import { z } from 'zod';

import type { LocalState } from '@/data/LocalState';
import { UserDatabaseError } from '@/data/userDatabaseError';
import type { CourseView } from '@/data/view/CourseView';
import type { UserView } from '@/data/view/UserView';
import type { UserCourse } from '@/domain/course';
import type { Change } from '@/domain/sync/changes';
import type { OwnCard, OwnCourse } from '@/domain/sync/documents';

export interface OperationContext {
  readonly state: LocalState;
  /** Validates and stores `changes` as one outbox entry, and schedules a sync. Call it inside `runExclusive`. */
  readonly commitChanges: (changes: readonly Change[]) => Promise<void>;
}

export function parseInput<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (!result.success) throw new UserDatabaseError('invalid_input', z.prettifyError(result.error));
  return result.data;
}

/** The own and enrolled courses, or those of them that `courseIds` lists. */
export function selectCourses(state: LocalState, courseIds?: readonly string[]): readonly UserCourse[] {
  const { courses } = state.publisher.snapshot;
  const selectedIds = new Set(courseIds);
  return courseIds ? courses.filter((course) => selectedIds.has(course.id)) : courses;
}

export function findCourse(state: LocalState, courseId: string): UserCourse | undefined {
  return state.publisher.snapshot.courses.find((course) => course.id === courseId);
}

export function requireCourse(state: LocalState, courseId: string): UserCourse {
  const course = findCourse(state, courseId);
  if (!course) throw new UserDatabaseError('not_found', `No own or enrolled course has the id ${courseId}`);
  return course;
}

export function requireOwnCourse(view: UserView, courseId: string): OwnCourse {
  const course = view.courses.get(courseId);
  if (!course || course.isDeleted)
    throw new UserDatabaseError('not_found', `No own course has the id ${courseId}`);
  return course;
}

export function loadOwnCourseView(view: UserView, courseId: string): Promise<CourseView> {
  return view.loadCourseView(requireOwnCourse(view, courseId).id);
}

export async function requireCard(courseView: CourseView, cardId: string): Promise<OwnCard> {
  const card = await courseView.loadLiveCard(cardId);
  if (!card) throw new UserDatabaseError('not_found', `Course ${courseView.courseId} has no card ${cardId}`);
  return card;
}
