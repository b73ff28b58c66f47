import { listPracticeWords } from '@/data/listPracticeWords';
import { DAY_MS } from '@/domain/localDate';
import { createCourse } from '@/tests/support/createCourse';
import { addCatalogCourse, openStudyDevice } from '@/tests/support/studySession';
import { createSchedule, START_TIME } from '@/tests/support/syncFixtures';

function createRow(front, dueInDays, lapses = 0, fields = {}) {
  return [
    front,
    'meaning',
    { schedule: createSchedule({ dueAt: START_TIME + dueInDays * DAY_MS, lapses }), ...fields },
  ];
}

async function listWords(rows, lang = 'es') {
  const { database } = await openStudyDevice();
  await createCourse(database, rows, { langTo: 'es' });
  return listPracticeWords(database, lang, START_TIME);
}

test('due words come first, each group ordered by lapses and then by due time', async () => {
  const rows = [
    createRow('lapsed once', 3, 1),
    createRow('lapsed often', 5, 9),
    createRow('due today', 0),
    createRow('overdue', -4),
    createRow('due and lapsed', -1, 2),
  ];

  expect(await listWords(rows)).toEqual([
    'due and lapsed',
    'overdue',
    'due today',
    'lapsed often',
    'lapsed once',
  ]);
});

test('new, known, suspended, gap-fill and long cards are left out', async () => {
  const rows = [
    ['new', 'meaning'],
    createRow('known', 5),
    createRow('suspended', -1, 3, { isSuspended: true }),
    createRow('Yo ___ café', -1),
    createRow('x'.repeat(41), -1),
  ];

  expect(await listWords(rows)).toEqual([]);
});

test('at most ten distinct words are listed', async () => {
  const words = Array.from({ length: 12 }, (_, index) => `word ${index}`);
  const rows = words.flatMap((word, index) => [
    createRow(word.toUpperCase(), index - 20),
    createRow(word, index - 20),
  ]);

  expect((await listWords(rows)).map((word) => word.toLowerCase())).toEqual(words.slice(0, 10));
});

test('cards of another language are left out', async () => {
  expect(await listWords([createRow('due', -1)], 'de')).toEqual([]);
});

test('a premium course gives words only until it locks', async () => {
  const { database, clock } = await openStudyDevice();
  const courseId = await addCatalogCourse(database, { premium: true, langTo: 'es' });
  await database.gradeCard({ courseId, cardId: 'catalog-card-0', grade: 1, elapsedMs: 1000 });

  expect(await listPracticeWords(database, 'es', START_TIME)).toEqual(['word 0']);
  clock.setTime(START_TIME + 4 * DAY_MS);
  expect(await listPracticeWords(database, 'es', clock.getTime())).toEqual([]);
});
