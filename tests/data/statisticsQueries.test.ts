import { openUserDatabase } from '@/data/openUserDatabase';
import { loadActivity, loadCardStatistics } from '@/data/statisticsQueries';
import { DAY_MS } from '@/domain/localDate';
import { createCourse } from '@/tests/support/createCourse';
import { openLocalDevice } from '@/tests/support/localDevice';
import { CATALOG_COURSE } from '@/tests/support/syncFixtures';
import { writeReviewHistory } from '@/tests/support/writeReviewHistory';

const NOW = Date.parse('2026-03-16T09:00Z');

test('the last 30 days are loaded without reading older months', async () => {
  const { device, database } = await openLocalDevice({ time: NOW });
  const courseId = await createCourse(database, [['uno', 'one']]);
  await writeReviewHistory({ device, userId: device.userId }, courseId, {
    '2021-05-01': 10,
    '2026-01-31': 20,
    '2026-03-15': 40,
  });
  await database.sync();
  await database.dispose();

  const restartedDatabase = await openUserDatabase(device);
  const getItem = jest.spyOn(device.keyValueStorage, 'getItem');
  const countOlderReads = () => getItem.mock.calls.filter(([key]) => /2021-05|2026-01/.test(key)).length;

  expect((await loadActivity(restartedDatabase, { today: '2026-03-16' }, 'month')).totals.reviewCount).toBe(
    40,
  );
  expect(countOlderReads()).toBe(0);
  expect((await loadActivity(restartedDatabase, { today: '2026-03-16' }, 'all')).totals.reviewCount).toBe(70);
  expect(countOlderReads()).toBe(2);
});

test('a locked course keeps its maturity counts, and has no forecast and no card text', async () => {
  const { device, database } = await openLocalDevice({ time: NOW });
  const courseId = CATALOG_COURSE.id;
  await database.enrollInCourse({ ...CATALOG_COURSE, premium: true });
  const card = { id: 'card-1', front: 'uno', back: 'one', example: '', note: '', position: 0, updatedAt: 0 };
  await database.appendCatalogCards({ courseId, version: 1, cards: [card] });
  await database.gradeCard({ courseId, cardId: card.id, grade: 1, elapsedMs: 1000 });
  expect(
    (await loadCardStatistics(database, { today: '2026-03-16' }, device.clock)).hardestCards,
  ).toHaveLength(1);

  device.clock.setTime(NOW + 4 * DAY_MS);
  expect(await loadCardStatistics(database, { today: '2026-03-20' }, device.clock)).toMatchObject({
    maturityCounts: { learning: 1 },
    forecast: { overdueCount: 0 },
    hardestCards: [],
  });
});
