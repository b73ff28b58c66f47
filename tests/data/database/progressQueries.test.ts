// The queries read index columns and correct them for queued changes. Each is compared with a scan of every card.
import { openUserDatabase } from '@/data/openUserDatabase';
import { DAY_MS, HOUR_MS } from '@/domain/localDate';
import { getMaturity } from '@/domain/statistics/cardStatistics';
import { compareDueCards } from '@/domain/studyQueue';
import { openLocalDevice } from '@/tests/support/localDevice';
import { addCatalogCourse } from '@/tests/support/studySession';
import { addCourse, createSchedule, gradeCard, readUserData, START_TIME } from '@/tests/support/syncFixtures';

const NOW = START_TIME + 2 * DAY_MS;

function createCardFields(index) {
  const dueAt = START_TIME + ((index * 37) % 50) * 5 * HOUR_MS;
  const schedule = createSchedule({ dueAt, lapses: index % 9, intervalDays: index % 40 });
  return { schedule: index % 7 === 3 ? null : schedule, isSuspended: index % 11 === 5 };
}

/** Has several shards and card files, an item without a card, and queued changes of the earliest due cards. */
async function createChangedDevice() {
  const { database, device } = await openLocalDevice();
  await addCourse(database, 40, createCardFields);
  const { courseId, cards } = await addCourse(database, 600, createCardFields);
  const catalogCourseId = await addCatalogCourse(database);
  await gradeCard(database, { courseId: catalogCourseId, cardId: 'catalog-card-2' }, 1);
  await database.sync();
  await addCatalogCourse(database, { version: 2, cardCount: 2 });

  const queue = await database.buildStudyQueue();
  for (const [index, entry] of queue.entries()) await gradeCard(database, entry, index % 6);
  await database.undoReview(await gradeCard(database, cards[598], 4));
  await database.setCardsSuspended(courseId, [cards[1].cardId], true);
  await database.setCardsSuspended(courseId, [cards[5].cardId], false);
  await database.deleteCards(courseId, [cards[23].cardId]);
  device.clock.setTime(NOW);
  return { database, device };
}

describe.each(['queued', 'synced'])('after a restart with the changes %s', (changeState) => {
  let database;
  let entries;
  let scheduledCards;

  beforeAll(async () => {
    const previousLaunch = await createChangedDevice();
    entries = (await readUserData(previousLaunch.database)).cards.flat();
    scheduledCards = entries
      .filter(({ reviewItem }) => reviewItem?.schedule && !reviewItem.isSuspended)
      .map(({ reviewItem: { courseId, cardId, schedule } }) => ({
        courseId,
        cardId,
        dueAt: schedule.dueAt,
        lapses: schedule.lapses,
      }))
      .sort(compareDueCards);
    if (changeState === 'synced') await previousLaunch.database.sync();
    database = await openUserDatabase(previousLaunch.device);
  });

  test.each([1, 30])('buildStudyQueue stops after the %d oldest due cards', async (maxDueCount) => {
    expect((await database.buildStudyQueue({}, maxDueCount)).map((entry) => entry.cardId)).toEqual(
      scheduledCards.slice(0, maxDueCount).map((card) => card.cardId),
    );
  });

  test('listScheduledCards samples about one in sampleStep cards', async () => {
    const sample = await database.listScheduledCards({ sampleStep: 5 });
    expect(scheduledCards).toEqual(expect.arrayContaining(sample));
    expect(sample.length / scheduledCards.length).toBeCloseTo(1 / 5, 1);
  });

  test('listScheduledCards applies both filters', async () => {
    const maxDueAt = START_TIME + 50 * HOUR_MS;
    expect((await database.listScheduledCards({ maxDueAt, minLapses: 1 })).sort(compareDueCards)).toEqual(
      scheduledCards.filter((card) => card.dueAt <= maxDueAt && card.lapses >= 1),
    );
  });

  test('countCardsDueBefore excludes a card that is due at the time', async () => {
    const times = [0, 5, 24, 25, 1000].map((hours) => START_TIME + hours * HOUR_MS);
    expect(await database.countCardsDueBefore(times)).toEqual(
      times.map((time) => scheduledCards.filter((card) => card.dueAt < time).length),
    );
  });

  test('countCardsByMaturity counts every card once', async () => {
    const expectedCounts = { mature: 0, young: 0, learning: 0, suspended: 0, new: 0 };
    for (const { reviewItem } of entries) expectedCounts[reviewItem ? getMaturity(reviewItem) : 'new']++;
    expect(await database.countCardsByMaturity()).toEqual(expectedCounts);
  });

  test('buildStudyQueue has every due card, oldest first', async () => {
    const dueEntries = (await database.buildStudyQueue()).filter((entry) => !entry.isNew);
    expect(dueEntries.map((entry) => entry.cardId)).toEqual(
      scheduledCards.filter((card) => card.dueAt <= NOW).map((card) => card.cardId),
    );
  });
});
