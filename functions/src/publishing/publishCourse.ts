import type { DocumentSnapshot } from 'firebase-admin/firestore';

import type { RequestOf } from '@/domain/callable';
import { cardTextSchema } from '@/domain/card';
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

const ABSENT_TEXT_FIELDS = { description: '', example: '', note: '' };

function isCourseDeleted(course: DocumentSnapshot): boolean {
  return !course.exists || course.get('isDeleted') === true;
}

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
  if (isCourseDeleted(course)) return { status: 'not_found' };

  // Ordering leaves out the tombstones, which have no position.
  const cardsQuery = userReference
    .collection('cards')
    .where('courseId', '==', courseId)
    .orderBy('position')
    .limit(MAX_CATALOG_CARD_COUNT + 1);
  // Counting costs one read per 1,000 cards, so a refusal for size reads none of them.
  const countStatus = checkPublishedCardCount((await cardsQuery.count().get()).data().count);
  if (countStatus) return { status: countStatus };
  if (!(await consumeRateLimit(dependencies, PUBLICATION_RATE_LIMIT, userId))) {
    return { status: 'rate_limited' };
  }

  const { docs: cards } = await cardsQuery.get();
  const outcome = await publishCourseContent(dependencies, {
    userId,
    authorName: profile.get('displayName') ?? '',
    course: { ...courseFieldsSchema.parse({ ...ABSENT_TEXT_FIELDS, ...course.data() }), id: courseId },
    level,
    cards: cards.map((card) => ({
      ...cardTextSchema.parse({ ...ABSENT_TEXT_FIELDS, ...card.data() }),
      id: card.id,
    })),
  });

  // A deletion of the course during this call found nothing to unpublish.
  if (isCourseDeleted(await course.ref.get())) {
    await unpublishCourse(firestore, userId, courseId);
    return { status: 'not_found' };
  }
  return outcome;
}
