import { publishCourseContract, unpublishCourseContract } from '@/domain/catalog/publishing';
import { type Callable, defineCallable } from '@/functions/src/common/defineCallable';
import type { ServerDependencies } from '@/functions/src/common/serverDependencies';

import { publishCourse } from './publishCourse';
import { unpublishCourse } from './unpublishCourse';

export function createPublishingFunctions(
  dependencies: ServerDependencies,
): Record<'publishCourse' | 'unpublishCourse', Callable> {
  return {
    publishCourse: defineCallable(
      dependencies,
      publishCourseContract,
      (request, { userId }) => publishCourse(dependencies, userId, request),
      // A call holds up to 10,000 cards in memory.
      { memory: '1GiB', concurrency: 4 },
    ),
    unpublishCourse: defineCallable(
      dependencies,
      unpublishCourseContract,
      async ({ courseId }, { userId }) => {
        await unpublishCourse(dependencies.firestore, userId, courseId);
        return {};
      },
    ),
  };
}
