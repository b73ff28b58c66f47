import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@/domain/localDate';
import { readPublishedCourse } from '@/functions/src/catalog/catalogDocuments';
import { withdrawCourse } from '@/functions/src/catalog/withdrawCourse';
import { createPublishingFunctions } from '@/functions/src/publishing/createPublishingFunctions';
import { createSyncFunctions } from '@/functions/src/sync/createSyncFunctions';
import { fetchCards, importTestCourse, publishTestCourse } from '@/tests/support/catalog';
import { callAsUser, readCollection, server } from '@/tests/support/server';

const SYNC_FIELDS = { isReversed: false, createdAt: 0, updatedAt: 0, fieldStamps: {} };

/** Writes an own course as syncEdits would. The cards' positions run against their ids. */
async function createOwnCourse({
  courseId = randomUUID(),
  cardCount = 10,
  displayName = 'Ola',
  course,
  card,
} = {}) {
  const userId = randomUUID();
  const user = server.firestore.doc(`users/${userId}`);
  const batch = server.firestore.batch().set(user, { displayName });
  const courseFields = { title: 'Kitchen', description: '', langFrom: 'en', langTo: 'es', isDeleted: false };
  batch.set(user.collection('courses').doc(courseId), {
    ...courseFields,
    ...SYNC_FIELDS,
    id: courseId,
    ...course,
  });
  for (let index = 0; index < cardCount; index++) {
    const text = { front: `front ${index}`, back: 'back', example: '', note: '' };
    batch.set(user.collection('cards').doc(`card-${index}`), {
      ...text,
      ...SYNC_FIELDS,
      id: `card-${index}`,
      courseId,
      isDeleted: false,
      position: -index,
      ...card,
    });
  }
  await batch.commit();

  function callFunction(name, time = Date.now()) {
    return callAsUser(createPublishingFunctions({ ...server, getTime: () => time })[name], userId, {
      courseId,
    });
  }
  return {
    user,
    publish: (time) => callFunction('publishCourse', time),
    unpublish: () => callFunction('unpublishCourse'),
  };
}

async function readCourseDocuments(courseId) {
  return [
    await readPublishedCourse(server.firestore, courseId),
    await readCollection(`courses/${courseId}/cardPages`),
  ];
}

test.each([
  ['4 cards', { cardCount: 4 }, 'insufficient_card_count'],
  ['9 cards', { cardCount: 9 }, 'insufficient_card_count'],
  ['10 cards', {}, 'published'],
  ['10 deleted cards', { card: { isDeleted: true, position: undefined } }, 'insufficient_card_count'],
  [
    'none of the optional fields',
    {
      course: { isDeleted: undefined, description: undefined },
      card: { isDeleted: undefined, example: undefined, note: undefined },
    },
    'published',
  ],
  ['a tombstone', { course: { isDeleted: true } }, 'not_found'],
  ['no display name', { displayName: '' }, 'published'],
  ['an e-mail address as the name', { displayName: 'ola@example.com' }, 'invalid_author_name'],
  ['an objectionable name', { displayName: 'Asshole' }, 'objectionable_content'],
  ['an objectionable title', { course: { title: 'Mierda' } }, 'objectionable_content'],
  ['an objectionable note', { card: { note: 'oh shit' } }, 'objectionable_content'],
  ['too much text', { cardCount: 100, card: { note: '語'.repeat(4000) } }, 'too_large'],
])('the status for a course with %s', async (_description, options, status) => {
  const { user, publish } = await createOwnCourse(options);

  expect(await publish()).toMatchObject({ status });
  const catalogCopies = await server.firestore.collection('courses').where('ownerId', '==', user.id).get();
  expect(catalogCopies.size).toBe(status === 'published' ? 1 : 0);
});

test('only text is copied, in the order of the positions', async () => {
  const { user, publish } = await createOwnCourse({
    course: { premium: true, source: 'publisher', productId: 'course.film' },
    card: { videoId: `${'a'.repeat(32)}.mp4`, speech: { text: 'free synthesis', lang: 'en' } },
  });
  const { catalogCourseId } = await publish();

  expect(await readPublishedCourse(server.firestore, catalogCourseId)).toMatchObject({
    premium: false,
    source: 'user',
    productId: null,
    ownerId: user.id,
    authorName: 'Ola',
  });
  expect((await fetchCards(catalogCourseId))[0]).toEqual({
    id: expect.any(String),
    courseId: catalogCourseId,
    position: 0,
    front: 'front 9',
    back: 'back',
    example: '',
    note: '',
  });
});

test.each([
  ['a premium course', () => importTestCourse({ premium: true })],
  ["another author's course", () => publishTestCourse()],
])('a course with the id of %s changes nothing of it', async (_description, createTarget) => {
  const { id: targetId } = await createTarget();
  const documentsBefore = await readCourseDocuments(targetId);

  const outcome = await (await createOwnCourse({ courseId: targetId })).publish();

  expect(outcome.status).toBe('published');
  expect(await readCourseDocuments(targetId)).toEqual(documentsBefore);
});

test('two authors with the same course and card ids share no catalog id', async () => {
  const courseId = randomUUID();
  const cardIds = new Set();
  for (const { publish } of [await createOwnCourse({ courseId }), await createOwnCourse({ courseId })]) {
    for (const card of await fetchCards((await publish()).catalogCourseId)) cardIds.add(card.id);
  }

  expect(cardIds.size).toBe(20);
});

test('an edit stays private until it is published as a new version with the same card ids', async () => {
  const { user, publish } = await createOwnCourse();
  const { catalogCourseId } = await publish();
  await user.collection('cards').doc('card-9').update({ back: 'edited' });
  const [publishedCard] = await fetchCards(catalogCourseId);
  expect(publishedCard.back).toBe('back');

  expect(await publish()).toMatchObject({ catalogCourseId, version: 2 });
  expect((await fetchCards(catalogCourseId))[0]).toEqual({ ...publishedCard, back: 'edited' });
});

test('unpublishing deletes the text, and the next version continues the numbering', async () => {
  const { publish, unpublish } = await createOwnCourse();
  const { catalogCourseId } = await publish();

  await unpublish();

  expect(await readCourseDocuments(catalogCourseId)).toEqual([null, []]);
  expect(await publish()).toMatchObject({ version: 2 });
});

test('deleting a published course withdraws it', async () => {
  const courseId = randomUUID();
  const { user, publish } = await createOwnCourse({ courseId });
  const { catalogCourseId } = await publish();

  await callAsUser(createSyncFunctions(server).syncEdits, user.id, {
    edits: [{ type: 'deleteCourse', courseId }],
  });

  expect(await readCourseDocuments(catalogCourseId)).toEqual([null, []]);
});

test('a publication that is in progress when the account is deleted writes nothing', async () => {
  const userId = randomUUID();
  await server.firestore.doc(`deletedUsers/${userId}`).set({});

  await expect(publishTestCourse({ userId })).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('the author cannot undo a takedown by unpublishing', async () => {
  const { publish, unpublish } = await createOwnCourse();
  await withdrawCourse(server.firestore, (await publish()).catalogCourseId, { isTakenDown: true });

  await unpublish();

  expect(await publish()).toEqual({ status: 'taken_down' });
});

test('the 21st publication within a day is refused', async () => {
  const startTime = Date.now();
  const { publish } = await createOwnCourse();
  for (let count = 0; count < 20; count++) expect((await publish(startTime)).status).toBe('published');

  expect((await publish(startTime + DAY_MS - 1)).status).toBe('rate_limited');
  expect((await publish(startTime + DAY_MS)).status).toBe('published');
});
