import { openUserDatabase } from '@/data/openUserDatabase';
import { loadActivity, loadCardStatistics } from '@/data/statisticsQueries';
import { DAY_MS } from '@/domain/localDate';
import { createCourse } from '@/tests/support/createCourse';
import { openLocalDevice } from '@/tests/support/localDevice';
import { addCourse, CATALOG_COURSE, createSchedule } from '@/tests/support/syncFixtures';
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

describe.each(['queued', 'synced'])('with %s cards', (cardState) => {
  async function loadStatistics(cards) {
    const { device, database } = await openLocalDevice({ time: NOW, timeZone: 'Europe/Berlin' });
    await addCourse(database, cards.length, (index) => cards[index]);
    if (cardState === 'synced') await database.sync();
    return loadCardStatistics(database, { today: '2026-03-28' }, device.clock);
  }

  test('every card has exactly one maturity', async () => {
    const { maturityCounts } = await loadStatistics([
      { schedule: createSchedule({ intervalDays: 20 }) },
      { schedule: createSchedule({ intervalDays: 21 }) },
      { schedule: createSchedule({ intervalDays: 1, state: 'learning' }) },
      { schedule: createSchedule({ intervalDays: 90 }), isSuspended: true },
      { schedule: null },
    ]);
    expect(maturityCounts).toEqual({ young: 1, mature: 1, learning: 1, suspended: 1, new: 1 });
  });

  test('the forecast uses local days across a daylight-saving change', async () => {
    const dueTimes = [
      '2026-03-27T23:59+01:00',
      '2026-03-28T00:00+01:00',
      '2026-03-29T23:59+02:00',
      '2026-03-30T00:00+02:00',
      '2026-04-26T23:59+02:00',
      '2026-04-27T00:00+02:00',
    ];
    const { forecast } = await loadStatistics(
      dueTimes.map((time) => ({ schedule: createSchedule({ dueAt: Date.parse(time) }) })),
    );
    expect(forecast).toEqual({ overdueCount: 1, dueCounts: [1, 1, 1, ...Array(26).fill(0), 1] });
  });

  test('the forecast leaves out suspended cards', async () => {
    const { forecast } = await loadStatistics([{ schedule: createSchedule(), isSuspended: true }]);
    expect(forecast.overdueCount).toBe(0);
  });

  test('the hardest cards are the five with the most lapses', async () => {
    const { hardestCards } = await loadStatistics(
      [0, 1, 2, 3, 9, 80, 200].map((lapses) => ({ schedule: createSchedule({ lapses }) })),
    );
    expect(hardestCards.map((card) => card.lapses)).toEqual([200, 80, 9, 3, 2]);
  });
});
