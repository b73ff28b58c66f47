import { openUserDatabase } from '@/data/openUserDatabase';
import { DAY_MS, MINUTE_MS } from '@/domain/localDate';
import { getStreakLength } from '@/domain/streak';
import { openLocalDevice } from '@/tests/support/localDevice';
import { addCourse, createSchedule, gradeCard, START_TIME } from '@/tests/support/syncFixtures';

const listCardIds = (references) => references.map((reference) => reference.cardId);

test('a card graded on Monday at 22:15 is due later on Tuesday, and can be reviewed at 07:30', async () => {
  const { database, device } = await openLocalDevice({ time: Date.parse('2026-03-02T22:15:00Z') });
  const { cards } = await addCourse(database, 1);
  await gradeCard(database, cards[0], 4);
  device.clock.setTime(Date.parse('2026-03-03T07:30:00Z'));

  expect(database.getStudyOverview(device.clock.getTime()).total).toMatchObject({
    dueCount: 0,
    dueLaterTodayCount: 1,
  });
  expect(await database.buildStudyQueue()).toEqual([]);
  expect(await database.buildStudyQueue({ includeDueLaterToday: true })).toMatchObject(cards);
});

test('the daily goal renews at local midnight after a day of 25 hours', async () => {
  const { database } = await openLocalDevice({
    time: Date.parse('2026-10-25T00:05:00+02:00'),
    timeZone: 'Europe/Berlin',
  });
  await addCourse(database, 30);
  for (const entry of await database.buildStudyQueue()) await gradeCard(database, entry, 4);

  expect(database.getStudyOverview(Date.parse('2026-10-25T23:30:00+01:00')).total.newCount).toBe(0);
  expect(database.getStudyOverview(Date.parse('2026-10-26T00:00:00+01:00')).total.newCount).toBe(10);
});

test('without a restart, the counts and the queue hold the 12 cards that are due the next day', async () => {
  const { database, device } = await openLocalDevice();
  const { cards } = await addCourse(database, 12);
  for (const card of cards) await gradeCard(database, card, 4);
  expect(database.getStudyOverview(START_TIME).total.dueCount).toBe(0);
  device.clock.setTime(START_TIME + DAY_MS);

  expect(database.getStudyOverview(START_TIME + DAY_MS).total.dueCount).toBe(12);
  expect(listCardIds(await database.buildStudyQueue()).sort()).toEqual(listCardIds(cards).sort());
});

test('a card counts as due from its dueAt, which ends the validity of the overview', async () => {
  const { database } = await openLocalDevice();
  const dueAt = START_TIME + MINUTE_MS;
  await addCourse(database, 1, () => ({ schedule: createSchedule({ dueAt }) }));
  await database.sync();

  expect(database.getStudyOverview(dueAt - 1)).toMatchObject({ total: { dueCount: 0 }, validUntil: dueAt });
  expect(database.getStudyOverview(dueAt)).toMatchObject({
    total: { dueCount: 1 },
    validUntil: Date.parse('2026-03-03'),
  });
});

test('reviews just after midnight in Athens take a streak of 5 to 6', async () => {
  const startTime = Date.parse('2026-03-07T00:10:00+02:00');
  const { database, device } = await openLocalDevice({ timeZone: 'Europe/Athens' });
  const { cards } = await addCourse(database, 20);
  for (let dayIndex = 0; dayIndex < 5; dayIndex++) {
    device.clock.setTime(START_TIME + dayIndex * DAY_MS);
    await gradeCard(database, cards[0], 4);
  }
  expect(getStreakLength(database.getSnapshot().activeDates, '2026-03-07')).toBe(5);

  for (const [index, card] of cards.entries()) {
    device.clock.setTime(startTime + index * MINUTE_MS);
    await gradeCard(database, card, 4);
  }

  expect(getStreakLength(database.getSnapshot().activeDates, '2026-03-07')).toBe(6);
});

test('reviews on consecutive local dates in Tokyo and Los Angeles make a streak of 2', async () => {
  const { database, device } = await openLocalDevice({
    time: Date.parse('2026-03-02T08:00:00+09:00'),
    timeZone: 'Asia/Tokyo',
  });
  const { cards } = await addCourse(database, 1);
  await gradeCard(database, cards[0], 4);
  await database.sync();
  device.clock.setTimeZone('America/Los_Angeles');
  device.clock.setTime(Date.parse('2026-03-03T18:00:00-08:00'));
  await gradeCard(database, cards[0], 4);

  expect(getStreakLength(database.getSnapshot().activeDates, '2026-03-03')).toBe(2);
});

test('the queue holds due cards, oldest first, then new cards in order up to the daily goal', async () => {
  const { database } = await openLocalDevice();
  const { cards } = await addCourse(database, 20, (index) =>
    index < 3 ? { schedule: createSchedule({ dueAt: START_TIME - index }) } : {},
  );
  await database.updateProfile({ dailyGoal: 5 });
  await gradeCard(database, cards[4], 4);

  expect(await database.buildStudyQueue()).toMatchObject([2, 1, 0, 3, 5, 6, 7].map((index) => cards[index]));
});

test('the courses share the daily goal, unless one course is chosen', async () => {
  const { database } = await openLocalDevice();
  const { courseId } = await addCourse(database, 20);
  await addCourse(database, 20);

  expect((await database.buildStudyQueue()).filter((entry) => entry.courseId === courseId)).toHaveLength(5);
  expect(await database.buildStudyQueue({ courseId })).toMatchObject(Array(10).fill({ courseId }));
});

test("a backlog plan limits each day's due cards and pauses new ones until it ends", async () => {
  const { database } = await openLocalDevice();
  const { cards } = await addCourse(database, 40, (index) =>
    index < 30 ? { schedule: createSchedule() } : {},
  );
  await database.updateProfile({
    backlogPlan: { dailyReviewLimit: 8, startDate: '2026-03-02', endDate: '2026-03-03' },
  });
  // The repeat of a failed card does not use up the limit.
  await gradeCard(database, cards[0], 1);
  await gradeCard(database, cards[0], 4);

  expect(await database.buildStudyQueue()).toHaveLength(7);
  expect(database.getStudyOverview(START_TIME).total).toMatchObject({
    dueCount: 7,
    totalDueCount: 29,
    newCount: 0,
  });
  expect(database.getStudyOverview(START_TIME + DAY_MS).total).toMatchObject({ dueCount: 8, newCount: 0 });
  expect(database.getStudyOverview(START_TIME + 2 * DAY_MS).total).toMatchObject({
    dueCount: 30,
    newCount: 10,
  });
});

test('daily statistics are kept for each date and course', async () => {
  const { database, device } = await openLocalDevice();
  const learned = await addCourse(database, 2, () => ({ schedule: createSchedule() }));
  const { cards: newCards } = await addCourse(database, 1);
  await gradeCard(database, learned.cards[0], 5);
  await gradeCard(database, learned.cards[1], 2);
  await gradeCard(database, newCards[0], 4);
  device.clock.setTime(START_TIME + 90 * DAY_MS);
  await gradeCard(database, newCards[0], 4);
  await database.sync();

  const restarted = await openUserDatabase(device);
  const range = { startDate: '2026-03-01', endDate: '2026-03-02' };
  expect(await restarted.listDailyStats(range)).toEqual([
    {
      date: '2026-03-02',
      reviewCount: 3,
      newCount: 1,
      dueCount: 2,
      learnedCount: 2,
      learnedPassedCount: 1,
      elapsedMs: 9000,
    },
  ]);
  expect(await restarted.listDailyStats({ ...range, courseId: learned.courseId })).toMatchObject([
    { reviewCount: 2 },
  ]);
});
