import { openUserDatabase } from '@/data/openUserDatabase';
import { openLocalDevice } from '@/tests/support/localDevice';
import { addCourse, createSchedule, gradeCard, START_TIME } from '@/tests/support/syncFixtures';

test('grade 4 on three due dates, with a restart after each, gives the intervals 1, 6 and 15', async () => {
  const { database, device } = await openLocalDevice();
  const { cards } = await addCourse(database, 1);

  for (const expectedIntervalDays of [1, 6, 15]) {
    const { reviewItem } = await gradeCard(await openUserDatabase(device), cards[0], 4);
    expect(reviewItem.schedule.intervalDays).toBe(expectedIntervalDays);
    device.clock.setTime(reviewItem.schedule.dueAt);
  }
});

test('a grade is one storage write', async () => {
  const { database, device } = await openLocalDevice();
  const { cards } = await addCourse(database, 1);
  const setItem = jest.spyOn(device.keyValueStorage, 'setItem');

  await gradeCard(database, cards[0], 4);

  expect(setItem).toHaveBeenCalledTimes(1);
});

test.each([false, true])(
  'an undo restores the card, the counts and the streak (synced: %s)',
  async (isSynced) => {
    const { database } = await openLocalDevice();
    const { cards } = await addCourse(database, 1);
    const overview = database.getStudyOverview(START_TIME);
    const receipt = await gradeCard(database, cards[0], 0);
    if (isSynced) await database.sync();

    await database.undoReview(receipt);
    await database.undoReview(receipt);

    expect(database.getStudyOverview(START_TIME)).toEqual(overview);
    expect(await database.buildStudyQueue()).toEqual([{ ...cards[0], isNew: true }]);
    expect(database.getSnapshot().activeDates.size).toBe(0);
    expect(database.listQueuedLogs()).toEqual([]);
  },
);

test('suspended cards leave the counts and the queue, and return with their schedule', async () => {
  const { database } = await openLocalDevice();
  const { courseId, cards } = await addCourse(database, 2, (index) =>
    index === 0 ? { schedule: createSchedule() } : {},
  );
  const cardIds = cards.map((card) => card.cardId);

  await database.setCardsSuspended(courseId, cardIds, true);
  await database.sync();
  expect(database.getStudyOverview(START_TIME).total).toMatchObject({
    dueCount: 0,
    newCount: 0,
    studiedCount: 1,
  });
  expect(await database.buildStudyQueue()).toEqual([]);

  await database.setCardsSuspended(courseId, cardIds, false);
  expect(database.getStudyOverview(START_TIME).total).toMatchObject({ dueCount: 1, newCount: 1 });
  expect((await database.getCard(cards[0])).reviewItem.schedule).toEqual(createSchedule());
});

test('a grade and a sync keep the identity of the parts of the snapshot that they do not change', async () => {
  const { database } = await openLocalDevice();
  const { cards } = await addCourse(database, 2);
  await gradeCard(database, cards[0], 4);
  await database.sync();
  const previous = database.getSnapshot();

  await gradeCard(database, cards[1], 4);
  await database.sync();

  const current = database.getSnapshot();
  expect(current.revision).toBeGreaterThan(previous.revision);
  for (const part of ['profile', 'entitlements', 'courses', 'activeDates'])
    expect(current[part]).toBe(previous[part]);
});
