import { EMPTY_CATALOG_FILTERS } from '@/domain/catalog/catalogQuery';
import { withdrawCourse } from '@/functions/src/catalog/withdrawCourse';
import { importTestCourse, publishTestCourse } from '@/tests/support/catalog';
import { server } from '@/tests/support/server';
import { createTestDevice, createTestEmail, TEST_PASSWORD } from '@/tests/support/testDevice';

// No other test file has courses in Welsh or Irish.
const WELSH_FILTERS = { ...EMPTY_CATALOG_FILTERS, langTo: 'cy' };

const { auth, catalog } = createTestDevice();
let withdrawnCourse;

beforeAll(async () => {
  await auth.registerWithPassword(createTestEmail(), TEST_PASSWORD, 'en');
  [withdrawnCourse] = await Promise.all([
    importTestCourse({ langTo: 'cy', title: 'Withdrawn' }),
    importTestCourse({ langTo: 'cy', title: 'Pierwsze słowa' }),
    importTestCourse({
      langTo: 'cy',
      title: 'Gramadeg',
      langFrom: 'cy',
      series: 'grammar',
      level: 'B1',
      premium: true,
    }),
    importTestCourse({ langTo: 'cy', title: 'Dla dzieci', cardKind: 'kids', premium: true }),
    importTestCourse({ langTo: 'cy', title: '威尔士语旅行会话', langFrom: 'zh', series: 'phrasebook' }),
    publishTestCourse({ langTo: 'cy', title: 'Moje słowa' }),
  ]);
  await withdrawCourse(server.firestore, withdrawnCourse.id);
});

test.each([
  [{}, ['Pierwsze słowa', '威尔士语旅行会话', 'Dla dzieci', 'Gramadeg', 'Moje słowa']],
  [{ langFrom: 'zh' }, ['威尔士语旅行会话', 'Gramadeg']],
  [{ searchText: 'SLOW' }, ['Pierwsze słowa', 'Moje słowa']],
  [{ searchText: 'słowa m' }, ['Moje słowa']],
  [{ searchText: '旅行' }, ['威尔士语旅行会话']],
  [{ series: 'grammar' }, ['Gramadeg']],
  [{ level: 'A1', premium: true }, ['Dla dzieci']],
  [{ source: 'user' }, ['Moje słowa']],
  [{ isKidsOnly: true }, ['Dla dzieci']],
  [
    { searchText: 'slowa', langFrom: 'pl', level: 'A1', premium: false, source: 'publisher' },
    ['Pierwsze słowa'],
  ],
  [{ isKidsOnly: true, premium: false }, []],
])('the filters %j list %j', async (filters, expectedTitles) => {
  const { entries } = await catalog.listEntries({ ...WELSH_FILTERS, ...filters }, null);

  expect(entries.map((entry) => entry.title)).toEqual(expectedTitles);
});

test('courses with the same title and level are each listed once, 30 a page', async () => {
  await Promise.all(Array.from({ length: 32 }, () => importTestCourse({ langTo: 'ga', cardCount: 1 })));
  const filters = { ...EMPTY_CATALOG_FILTERS, langTo: 'ga' };

  const firstPage = await catalog.listEntries(filters, null);
  const secondPage = await catalog.listEntries(filters, firstPage.nextCursor);

  expect([firstPage.entries.length, secondPage.entries.length, secondPage.nextCursor]).toEqual([30, 2, null]);
  expect(new Set([...firstPage.entries, ...secondPage.entries].map(({ id }) => id)).size).toBe(32);
});

test('the entry of a withdrawn or unknown course is null', async () => {
  expect(await catalog.getEntry(withdrawnCourse.id)).toBeNull();
  expect(await catalog.getEntry('unknown')).toBeNull();
});
