import { randomUUID } from 'node:crypto';

import { readPublishedCourse } from '@/functions/src/catalog/catalogDocuments';
import { importCourse } from '@/functions/src/catalog/importCourse';
import { revokeTakedown, withdrawCourse } from '@/functions/src/catalog/withdrawCourse';
import { fetchCards, importTestCourse } from '@/tests/support/catalog';
import { createCardSources, createCourseSource, TEST_VIDEO } from '@/tests/support/courseSources';
import { readCollection, server } from '@/tests/support/server';

test('an entry has the counts and the first five cards', async () => {
  const entry = await importTestCourse({ cardKind: 'kids', cardCount: 7 });

  expect(entry).toMatchObject({ source: 'publisher', version: 1, cardCount: 7, kids: true, hasAudio: true });
  expect(entry.previewCards.map(({ front }) => front)).toEqual([
    'word 1',
    'word 2',
    'word 3',
    'word 4',
    'word 5',
  ]);
});

test('a repeated import writes nothing', async () => {
  const source = createCourseSource({ cardKind: 'image' });
  const { courseId } = await importCourse(server, source);
  const reference = server.firestore.doc(`courses/${courseId}`);
  const { updateTime } = await reference.get();

  expect(await importCourse(server, source)).toEqual({ courseId, status: 'unchanged', version: 1 });
  expect((await reference.get()).updateTime).toEqual(updateTime);
});

test('a change of price keeps the version', async () => {
  const key = randomUUID();
  await importTestCourse({ key });

  expect(await importTestCourse({ key, premium: true })).toMatchObject({ premium: true, version: 1 });
});

test('a corrected card keeps its id in a new version, and the old pages are deleted', async () => {
  const key = randomUUID();
  const { id: courseId } = await importTestCourse({ key, cardCount: 150 });
  const [, originalCard] = await fetchCards(courseId);

  const entry = await importTestCourse({ key, cards: [{ key: 'card-2', front: 'corrected', back: 'b' }] });

  expect(entry.version).toBe(2);
  expect(await fetchCards(courseId)).toMatchObject([{ id: originalCard.id, front: 'corrected' }]);
  expect(await readCollection(`courses/${courseId}/cardPages`)).toHaveLength(1);
});

test('a file that several cards use counts once in the size', async () => {
  const { sizeBytes } = await importTestCourse({ cardKind: 'video', cardCount: 3 });

  expect(Math.floor(sizeBytes / TEST_VIDEO.length)).toBe(1);
});

test.each([
  ['the front by default', {}, 'cat en'],
  ['the given text', { speech: { text: 'ねこ', lang: 'ja' } }, 'ねこ ja'],
  ['nothing for a gap', { front: 'A ___ purrs.' }, undefined],
  ['nothing if speech is null', { speech: null }, undefined],
])('a card speaks %s', async (_description, fields, expectedSpeech) => {
  const entry = await importTestCourse({ cards: [{ key: 'cat', front: 'cat', back: 'kot', ...fields }] });
  const [{ audioUrl }] = await fetchCards(entry.id);

  const query = audioUrl && new URL(audioUrl).searchParams;
  expect(query && `${query.get('text')} ${query.get('lang')}`).toBe(expectedSpeech);
});

test("another course's product id is refused", async () => {
  const options = { premium: true, productId: `course.${randomUUID().slice(0, 8)}` };
  const { id } = await importTestCourse(options);

  await expect(importTestCourse(options)).rejects.toThrow(`already belongs to course ${id}`);
});

test('a page that would exceed the document limit is refused', async () => {
  const cards = createCardSources(100).map((card) => ({ ...card, note: '語'.repeat(4000) }));

  await expect(importTestCourse({ cards })).rejects.toThrow('1000000 in one page');
});

test('a course that was taken down returns only after the takedown is revoked', async () => {
  const source = createCourseSource();
  const { courseId } = await importCourse(server, source);
  await withdrawCourse(server.firestore, courseId, { isTakenDown: true });

  expect(await importCourse(server, source)).toEqual({ courseId, status: 'taken_down' });
  expect(await readPublishedCourse(server.firestore, courseId)).toBeNull();

  await revokeTakedown(server.firestore, courseId);
  expect(await importCourse(server, source)).toEqual({ courseId, status: 'updated', version: 2 });
});
