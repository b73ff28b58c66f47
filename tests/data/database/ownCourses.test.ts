import { openUserDatabase } from '@/data/openUserDatabase';
import { MAX_CARDS_PER_COURSE } from '@/domain/course';
import { openLocalDevice } from '@/tests/support/localDevice';
import {
  addCourse,
  COURSE_FIELDS,
  createImportedCards,
  createSchedule,
  gradeCard,
} from '@/tests/support/syncFixtures';

async function listFronts(database, courseId) {
  return (await database.listCards(courseId)).map(({ card }) => card.front);
}

test('added, edited, moved and deleted cards survive a restart', async () => {
  const { database, device } = await openLocalDevice();
  const { courseId, cards } = await addCourse(database, 3);
  const { id: cardId } = await database.addCard(courseId, { front: ' la olla ', back: 'pot' });
  await database.moveCard({ courseId, cardId }, 1);
  await database.updateCard(cards[0], { front: 'el vaso' });
  await database.deleteCards(courseId, [cards[1].cardId]);

  const restarted = await openUserDatabase(device);

  expect(await listFronts(restarted, courseId)).toEqual(['el vaso', 'la olla', 'front 2']);
  expect(restarted.getSnapshot().courses).toMatchObject([{ kind: 'own', title: 'Kitchen', cardCount: 3 }]);
});

test.each([
  [
    'a title of 81 characters',
    (database) => database.createCourse({ ...COURSE_FIELDS, title: 'a'.repeat(81) }),
  ],
  [
    'a front of 501 characters',
    (database, card) => database.addCard(card.courseId, { front: 'a'.repeat(501), back: 'b' }),
  ],
  ['a blank back', (database, card) => database.updateCard(card, { back: ' ' })],
])('%s is refused and queues nothing', async (_name, makeChange) => {
  const { database } = await openLocalDevice();
  const { cards } = await addCourse(database, 1);
  await database.sync();

  await expect(makeChange(database, cards[0])).rejects.toMatchObject({ code: 'invalid_input' });
  expect(database.getSnapshot().syncStatus.queuedCount).toBe(0);
});

test("deleting a course removes its cards and review items from the device's storage", async () => {
  const { database, device } = await openLocalDevice();
  const { courseId, cards } = await addCourse(database, 1);
  const { log } = await gradeCard(database, cards[0], 4);
  await database.sync();

  await database.deleteCourse(courseId);
  expect(await database.listReviewItems()).toEqual([]);
  expect(await database.getCard(cards[0])).toBeNull();
  await database.sync();

  const storedEntries = await device.keyValueStorage.multiGet(await device.keyValueStorage.getAllKeys());
  expect(storedEntries.join()).not.toContain(log.id);
  expect(device.fileStorage.files.size).toBe(0);
});

describe('importCards', () => {
  test('queues any number of cards as one entry, with their schedules and suspension', async () => {
    const { database, device } = await openLocalDevice();
    const courseId = await database.createCourse(COURSE_FIELDS);
    await database.sync();
    const cards = createImportedCards(1200, (index) => ({
      schedule: createSchedule(),
      isSuspended: index === 0,
    }));

    await database.importCards(courseId, cards);

    const restarted = await openUserDatabase(device);
    expect(restarted.getSnapshot().syncStatus.queuedCount).toBe(1);
    await restarted.sync();
    expect(await listFronts(restarted, courseId)).toEqual(cards.map((card) => card.front));
    expect(await restarted.buildStudyQueue()).toHaveLength(1199);
  });

  test('adds only the source keys that the course lacks', async () => {
    const { database } = await openLocalDevice();
    const { courseId } = await addCourse(database, 3);
    const cards = createImportedCards(5);

    expect(
      await database.countExistingSourceKeys(
        courseId,
        cards.map((card) => card.sourceKey),
      ),
    ).toBe(3);
    expect(await database.importCards(courseId, cards)).toEqual({
      status: 'imported',
      addedCount: 2,
      existingCount: 3,
    });
  });

  test('brings a deleted card back as a new card that the server keeps', async () => {
    const { database } = await openLocalDevice();
    const { courseId, cards } = await addCourse(database, 2);
    await database.deleteCards(courseId, [cards[0].cardId]);
    await database.sync();

    await database.importCards(courseId, createImportedCards(2));
    await database.sync();

    expect(await listFronts(database, courseId)).toEqual(['front 1', 'front 0']);
  });

  test('adds nothing when it is cancelled', async () => {
    const { database } = await openLocalDevice();
    const courseId = await database.createCourse(COURSE_FIELDS);
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };

    expect(await database.importCards(courseId, createImportedCards(300), options)).toEqual({
      status: 'cancelled',
    });
    expect(await database.listCards(courseId)).toEqual([]);
  });

  test('refuses more cards than a course holds', async () => {
    const { database } = await openLocalDevice();
    const courseId = await database.createCourse(COURSE_FIELDS);
    const cards = createImportedCards(MAX_CARDS_PER_COURSE + 1);

    await expect(database.importCards(courseId, cards)).rejects.toMatchObject({
      code: 'card_limit_exceeded',
    });
  });
});
