import type { RequestOf } from '@/domain/callable';
import { cardTextSchema } from '@/domain/card';
import { compareCardPositions } from '@/domain/cardOrder';
import { MAX_CATALOG_CARD_COUNT } from '@/domain/catalog/courseCards';
import {
  checkPublishedCardCount,
  MAX_PUBLICATIONS_PER_DAY,
  type publishCourseContract,
  type PublishOutcome,
} from '@/domain/catalog/publishing';
import { courseFieldsSchema } from '@/domain/course';
import { DAY_MS } from '@/domain/localDate';
import { consumeRateLimit, type RateLimit } from '@/functions/src/common/consumeRateLimit';
import type { ServerDependencies } from '@/functions/src/common/serverDependencies';

import { publishCourseContent } from './publishCourseContent';
import { unpublishCourse } from './unpublishCourse';

const PUBLICATION_RATE_LIMIT: RateLimit = {
  action: 'publishCourse',
  maxCount: MAX_PUBLICATIONS_PER_DAY,
  windowMs: DAY_MS,
};

/** Publishes the server's copy of one of the user's own courses. */
export async function publishCourse(
  dependencies: ServerDependencies,
  userId: string,
  { courseId, level }: RequestOf<typeof publishCourseContract>,
): Promise<PublishOutcome> {
  const { firestore } = dependencies;
  const userReference = firestore.doc(`users/${userId}`);
  const [profile, course] = await firestore.getAll(
    userReference,
    userReference.collection('courses').doc(courseId),
  );
  if (course.get('isDeleted') !== false) return { status: 'not_found' };

  const cardsQuery = userReference
    .collection('cards')
    .where('courseId', '==', courseId)
    .where('isDeleted', '==', false)
    .limit(MAX_CATALOG_CARD_COUNT + 1);
  // Counting costs one read per 1,000 cards, so a refusal for size reads none of them.
  const countStatus = checkPublishedCardCount((await cardsQuery.count().get()).data().count);
  if (countStatus) return { status: countStatus };
  if (!(await consumeRateLimit(dependencies, PUBLICATION_RATE_LIMIT, userId)))
    return { status: 'rate_limited' };

  const { docs: cardSnapshots } = await cardsQuery.get();
  const outcome = await publishCourseContent(dependencies, {
    userId,
    authorName: profile.get('displayName') ?? '',
    course: { ...courseFieldsSchema.parse(course.data()), id: courseId },
    level,
    cards: cardSnapshots
      .map((card) => ({ ...cardTextSchema.parse(card.data()), id: card.id, position: card.get('position') }))
      .sort(compareCardPositions),
  });

  // A deletion of the course during this call found nothing to unpublish.
  if ((await course.ref.get()).get('isDeleted') !== false) {
    await unpublishCourse(firestore, userId, courseId);
    return { status: 'not_found' };
  }
  return outcome;
}
