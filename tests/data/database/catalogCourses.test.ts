import { openUserDatabase } from '@/data/openUserDatabase';
import { DAY_MS } from '@/domain/localDate';
import { openLocalDevice } from '@/tests/support/localDevice';
import { CATALOG_COURSE, gradeCard, START_TIME } from '@/tests/support/syncFixtures';

const courseId = CATALOG_COURSE.id;
const INTRO_ENDS_AT = START_TIME + 3 * DAY_MS;

function createPage(version, positions) {
  const text = { front: 'hola', back: 'hello', example: '', note: '', audioId: 'audio-1' };
  return {
    courseId,
    version,
    cards: positions.map((position) => ({ ...text, id: `card-${position}`, position })),
  };
}

/** Enrolls in a course of three cards, and grades the first two. */
async function openEnrolledDevice(overrides = {}) {
  const { database, device } = await openLocalDevice();
  await database.enrollInCourse({ ...CATALOG_COURSE, ...overrides });
  await database.appendCatalogCards(createPage(1, [0, 1]));
  await database.appendCatalogCards(createPage(1, [2]));
  for (const cardId of ['card-0', 'card-1']) await gradeCard(database, { courseId, cardId }, 4);
  await database.sync();
  return { database, device };
}

test('pages add up to the stored course, with their media ids', async () => {
  const { device } = await openEnrolledDevice();

  const database = await openUserDatabase(device);

  expect(database.getSnapshot().courses).toMatchObject([
    { kind: 'catalog', storedVersion: 1, storedCardCount: 3 },
  ]);
  expect((await database.getCard({ courseId, cardId: 'card-2' })).card.audioId).toBe('audio-1');
});

test('a page of another version is refused', async () => {
  const { database } = await openEnrolledDevice();

  await expect(database.appendCatalogCards(createPage(2, [3]))).rejects.toMatchObject({
    code: 'invalid_input',
  });
});

test('a new version keeps the progress of the cards that remain, and counts no other', async () => {
  const { database, device } = await openEnrolledDevice();

  await database.replaceCatalogCards(createPage(2, [1, 2, 3]));

  const restarted = await openUserDatabase(device);
  expect(restarted.getStudyOverview(START_TIME + DAY_MS).total).toMatchObject({
    dueCount: 1,
    unseenCount: 2,
  });
  expect(await restarted.listReviewItems()).toMatchObject([{ cardId: 'card-1' }]);
});

test('a failed replacement leaves the stored version intact', async () => {
  const { database, device } = await openEnrolledDevice();
  device.keyValueStorage.capacityBytes = 0;

  await expect(database.replaceCatalogCards(createPage(2, [7]))).rejects.toMatchObject({
    code: 'storage_full',
  });

  expect(await (await openUserDatabase(device)).listCards(courseId)).toHaveLength(3);
});

test('leaving a course removes its cards, and enrolling again brings its progress back', async () => {
  const { database, device } = await openEnrolledDevice();

  await database.leaveCourse(courseId);
  expect(database.getSnapshot().courses).toEqual([]);
  expect(device.fileStorage.files.size).toBe(0);

  await database.enrollInCourse(CATALOG_COURSE);
  await database.appendCatalogCards(createPage(1, [0, 1, 2]));
  expect(database.getStudyOverview(START_TIME).total.studiedCount).toBe(2);
});

test('an update of the course that arrives while the user is leaving does not enroll again', async () => {
  const { database } = await openEnrolledDevice();

  await Promise.all([database.leaveCourse(courseId), database.updateEnrollment(courseId, { version: 2 })]);

  expect(database.getSnapshot().courses).toEqual([]);
});

test('a premium course locks offline when the intro ends, and keeps its progress', async () => {
  const { database, device } = await openEnrolledDevice({ premium: true });
  expect(database.getStudyOverview(INTRO_ENDS_AT - 1)).toMatchObject({
    total: { dueCount: 2 },
    validUntil: INTRO_ENDS_AT,
  });

  device.clock.setTime(INTRO_ENDS_AT);

  const { total, byCourseId } = database.getStudyOverview(INTRO_ENDS_AT);
  expect(total).toMatchObject({ dueCount: 0, newCount: 0 });
  expect(byCourseId.get(courseId)).toMatchObject({ isLocked: true, studiedCount: 2 });
  expect(await database.buildStudyQueue()).toEqual([]);
  await expect(gradeCard(database, { courseId, cardId: 'card-0' }, 4)).rejects.toMatchObject({
    code: 'course_locked',
  });
});

test('setting the clock back does not reopen a course that expired before the last sync', async () => {
  const { database, device } = await openEnrolledDevice({ premium: true });
  device.clock.setTime(INTRO_ENDS_AT);
  await database.sync();

  expect(database.getStudyOverview(START_TIME).byCourseId.get(courseId).isLocked).toBe(true);
});
