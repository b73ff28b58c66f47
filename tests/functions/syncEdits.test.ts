import { randomUUID } from 'node:crypto';

import { MAX_CARD_EXAMPLE_LENGTH, MAX_CARD_NOTE_LENGTH, MAX_CARD_SIDE_LENGTH } from '@/domain/card';
import { createSyncFunctions } from '@/functions/src/sync/createSyncFunctions';
import { callAsUser, readCollection, server } from '@/tests/support/server';
import { COURSE_FIELDS, createLog, createSchedule, START_TIME } from '@/tests/support/syncFixtures';

const { syncEdits, syncLogs } = createSyncFunctions(server);
const CARD = { courseId: 'course-1', cardId: 'card-1' };
const CREATE_COURSE = {
  type: 'createCourse',
  courseId: 'course-1',
  fields: COURSE_FIELDS,
  createdAt: START_TIME,
};
const CARD_FIELDS = { front: 'la olla', back: 'pot', example: '', note: '', position: 1 };
const CREATE_CARD = { type: 'createCard', ...CARD, fields: CARD_FIELDS, createdAt: START_TIME };
let userId;

beforeEach(() => {
  userId = randomUUID();
});

const sendEdits = (...edits) => callAsUser(syncEdits, userId, { edits });
const sendLogs = (...logs) => callAsUser(syncLogs, userId, { logs });
const readDocuments = (name) => readCollection(`users/${userId}/${name}`);

test('rejects each invalid edit alone', async () => {
  const response = await sendEdits(
    CREATE_COURSE,
    { ...CREATE_CARD, cardId: 'long', fields: { ...CARD_FIELDS, front: 'a'.repeat(501) } },
    { ...CREATE_CARD, cardId: 'orphan', courseId: 'missing' },
    CREATE_CARD,
  );

  expect(response.rejectedEdits).toEqual([
    { index: 1, reason: expect.stringContaining('too_long') },
    { index: 2, reason: 'unknown_course' },
  ]);
  expect(await readDocuments('cards')).toMatchObject([{ id: 'card-1', front: 'la olla' }]);
});

test('no commit of a full request could exceed 4 MiB with cards of the largest size', async () => {
  const maxCardBytes = 4 * (2 * MAX_CARD_SIDE_LENGTH + MAX_CARD_EXAMPLE_LENGTH + MAX_CARD_NOTE_LENGTH);
  await sendEdits(CREATE_COURSE);
  await sendEdits(
    ...Array.from({ length: 500 }, (_, index) => ({ ...CREATE_CARD, cardId: `card-${index}` })),
  );

  const commitTimes = (await readDocuments('cards')).map((card) => card.committedAt.valueOf());
  expect(commitTimes).toHaveLength(500);
  for (const commitTime of new Set(commitTimes)) {
    expect(commitTimes.filter((time) => time === commitTime).length * maxCardBytes).toBeLessThan(4 * 2 ** 20);
  }
});

test('stores only the allow-listed fields of a course', async () => {
  await sendEdits({ ...CREATE_COURSE, fields: { ...COURSE_FIELDS, premium: true } });

  const [course] = await readDocuments('courses');
  expect(course).toMatchObject(COURSE_FIELDS);
  expect(course).not.toHaveProperty('premium');
});

test('deleting a card removes its text and review item, and a repeated creation does not revive it', async () => {
  await sendEdits(CREATE_COURSE, CREATE_CARD);
  await sendLogs(createLog());
  await sendEdits({ type: 'deleteCard', ...CARD });
  await sendEdits(CREATE_CARD, {
    type: 'updateCard',
    ...CARD,
    fields: { back: 'pan' },
    stamp: START_TIME + 1,
  });

  expect(await readDocuments('cards')).toEqual([
    { id: 'card-1', courseId: 'course-1', isDeleted: true, committedAt: expect.anything() },
  ]);
  expect(await readDocuments('reviewItems')).toEqual([]);
});

test('deleting a course removes its cards and review items, and no others', async () => {
  await sendEdits(CREATE_COURSE, CREATE_CARD);
  await sendLogs(createLog(), createLog({ id: 'log-2', reviewItemId: 'card-2', courseId: 'course-2' }));
  await sendEdits(
    { type: 'deleteCourse', courseId: 'course-1' },
    { type: 'deleteCourse', courseId: 'course-2' },
  );

  expect(await readDocuments('courses')).toMatchObject([{ id: 'course-1', isDeleted: true }]);
  expect(await readDocuments('cards')).toEqual([]);
  expect(await readDocuments('reviewItems')).toMatchObject([{ id: 'card-2' }]);
});

test("an undo returns the item to another device's review", async () => {
  const undoneLog = createLog({ id: 'undone', grade: 0, reviewedAt: START_TIME + 1 });
  await sendLogs(createLog({ id: 'kept', grade: 5 }), undoneLog);
  await sendEdits({ type: 'undoReview', log: undoneLog });

  expect(await readDocuments('reviewItems')).toMatchObject([{ lastLogId: 'kept', lastGrade: 5, lapses: 0 }]);
});

test('an undo returns the item to its imported schedule, and a repeat of the log stays void', async () => {
  const schedule = createSchedule();
  const log = createLog({ grade: 0, previousSchedule: schedule });
  await sendEdits(CREATE_COURSE, { ...CREATE_CARD, importedItem: { schedule, isSuspended: false } });
  await sendLogs(log);
  await sendEdits({ type: 'undoReview', log });
  await sendLogs(log);

  expect(await readDocuments('reviewItems')).toMatchObject([schedule]);
  expect(await readDocuments('reviewLogs')).toMatchObject([{ isVoided: true }]);
});
