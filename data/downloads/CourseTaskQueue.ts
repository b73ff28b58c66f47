import pLimit, { type Limit } from 'p-limit';

import { getOrCreate } from '@/data/collections';

import { assertNotAborted } from './downloadError';

/** Runs the tasks of one course in order, so that no two of them write its cards or files at once. */
export class CourseTaskQueue {
  private readonly queuesByCourseId = new Map<string, Limit>();
  private readonly controllersByCourseId = new Map<string, AbortController>();
  private readonly disposeSignal: AbortSignal;

  constructor(disposeSignal: AbortSignal) {
    this.disposeSignal = disposeSignal;
    disposeSignal.addEventListener('abort', () => {
      this.controllersByCourseId.forEach((controller) => controller.abort());
    });
  }

  enqueueTask(courseId: string, task: (signal: AbortSignal) => Promise<void>): Promise<void> {
    const runExclusively = getOrCreate(this.queuesByCourseId, courseId, () => pLimit(1));
    const controller = getOrCreate(this.controllersByCourseId, courseId, () => new AbortController());

    return runExclusively(() => {
      assertNotAborted(this.disposeSignal);
      return task(controller.signal);
    });
  }

  /** Aborts the signal of the course's running and waiting tasks, and enqueues `task` after them. */
  preemptTasks(courseId: string, task: () => Promise<void>): Promise<void> {
    this.controllersByCourseId.get(courseId)?.abort();
    this.controllersByCourseId.delete(courseId);
    return this.enqueueTask(courseId, task);
  }
}
