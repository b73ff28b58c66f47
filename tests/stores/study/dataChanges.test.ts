import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/localDate';
import { flushPromises } from '@/tests/support/flushPromises';
import { addCatalogCourse, openStudyDevice, startStudySession } from '@/tests/support/studySession';
import { addCourse, createSchedule, gradeCard, START_TIME } from '@/tests/support/syncFixtures';

describe('a change on another device', () => {
  async function startWithTwoDevices() {
    const device = await openStudyDevice();
    const course = await addCourse(device.database, 3);
    await device.database.sync();
    const otherDevice = await openStudyDevice(device.syncBackend);

    async function changeOnOtherDevice(applyChange) {
      await applyChange(otherDevice.database);
      await otherDevice.database.sync();
      await device.database.sync();
      await flushPromises();
    }
    return { ...device, ...course, changeOnOtherDevice, session: await startStudySession(device) };
  }

  test('that deletes the current card shows the next one with a notice', async () => {
    const { session, courseId, cards, changeOnOtherDevice } = await startWithTwoDevices();
    session.showAnswer();
    await changeOnOtherDevice((database) => database.deleteCards(courseId, [cards[0].cardId]));
    expect(session.getFront()).toBe('front 1');
    expect(session.getState()).toMatchObject({ isAnswerShown: false, notice: { code: 'card_deleted' } });
  });

  test('that reviews the current card shows the next one with a notice', async () => {
    const { session, cards, changeOnOtherDevice } = await startWithTwoDevices();
    await changeOnOtherDevice((database) => gradeCard(database, cards[0], 4));
    expect(session.getFront()).toBe('front 1');
    expect(session.getState().notice).toEqual({ code: 'card_not_due' });
  });

  test.each([
    ['deletes', (database, { courseId, cardId }) => database.deleteCards(courseId, [cardId])],
    ['suspends', (database, { courseId, cardId }) => database.setCardsSuspended(courseId, [cardId], true)],
    ['reviews', (database, reference) => gradeCard(database, reference, 4)],
  ])('that %s a later card removes it from the queue', async (_name, applyChange) => {
    const { session, cards, changeOnOtherDevice } = await startWithTwoDevices();
    await changeOnOtherDevice((database) => applyChange(database, cards[1]));
    expect(await session.gradeCards([4, 4])).toEqual(['front 0', 'front 2']);
    expect(session.getFront()).toBeNull();
  });

  test('that edits the current card updates it and keeps its answer shown', async () => {
    const { session, cards, changeOnOtherDevice } = await startWithTwoDevices();
    session.showAnswer();
    await changeOnOtherDevice((database) => database.updateCard(cards[0], { back: 'edited' }));
    expect(session.getState()).toMatchObject({
      isAnswerShown: true,
      currentCard: { card: { back: 'edited' } },
    });
  });

  test('to another card keeps the identity of the current card, so that its media does not restart', async () => {
    const { session, cards, changeOnOtherDevice } = await startWithTwoDevices();
    const { card } = session.getState().currentCard;
    await changeOnOtherDevice((database) => database.updateCard(cards[1], { back: 'edited' }));
    expect(session.getState().currentCard.card).toBe(card);
  });

  test('that deletes the course ends the study session', async () => {
    const { session, courseId, changeOnOtherDevice } = await startWithTwoDevices();
    await changeOnOtherDevice((database) => database.deleteCourse(courseId));
    expect(session.getState()).toMatchObject({ status: 'ready', currentCard: null });
  });

  test('that arrives together with a grade does not apply the grade to the next card', async () => {
    const { session, database, courseId, cards } = await startWithTwoDevices();
    session.showAnswer();
    await Promise.all([database.deleteCards(courseId, [cards[0].cardId]), session.actions.gradeCard(4)]);
    expect(session.getFront()).toBe('front 1');
    expect(database.listQueuedLogs()).toEqual([]);
  });
});

describe('a course whose access ends during the study session', () => {
  const INTRO_ENDS_AT = START_TIME + 3 * DAY_MS;

  async function expireAccessOffline() {
    const device = await openStudyDevice();
    await addCatalogCourse(device.database, { premium: true });
    device.clock.setTime(INTRO_ENDS_AT - MINUTE_MS);
    await addCourse(device.database, 1);
    device.database.setOnline(false);
    const session = await startStudySession(device);
    await session.gradeCards([1]);
    device.clock.advanceTime(INTRO_ENDS_AT - device.clock.getTime());
    await flushPromises();
    return { ...device, session };
  }

  test('leaves the queue at endsAt, while the other courses stay', async () => {
    const { session } = await expireAccessOffline();
    expect(session.getState().notice).toEqual({ code: 'course_locked' });
    expect(await session.gradeCards([4])).toEqual(['front 0']);
    expect(session.getFront()).toBeNull();
  });

  test('stays out of the queue after an undo', async () => {
    const { session } = await expireAccessOffline();
    await session.actions.undoLastAction();
    expect(session.getFront()).toBe('front 0');
  });

  test('returns with its failed card once the user subscribes', async () => {
    const { session, database, account, userId } = await expireAccessOffline();
    await session.gradeCards([4]);
    const period = { startsAt: START_TIME, endsAt: INTRO_ENDS_AT + DAY_MS };
    account.entitlements = [
      { id: 'plan', userId, kind: 'subscription', courseId: null, state: 'active', ...period },
    ];
    database.setOnline(true);
    await database.sync();
    await flushPromises();
    expect(await session.gradeCards([4, 4, 4])).toEqual(['word 1', 'word 2', 'word 0']);
  });
});

describe('an empty study session', () => {
  test('starts when cards arrive', async () => {
    const device = await openStudyDevice();
    const session = await startStudySession(device);
    expect(session.getState()).toMatchObject({ status: 'ready', currentCard: null });
    await addCatalogCourse(device.database);
    await flushPromises();
    expect(session.getFront()).toBe('word 0');
  });

  test.each([
    [false, null],
    [true, 'front 0'],
  ])('with includeDueLaterToday %s shows %s', async (includeDueLaterToday, expectedFront) => {
    const device = await openStudyDevice();
    await addCourse(device.database, 1, () => ({
      schedule: createSchedule({ dueAt: START_TIME + HOUR_MS }),
    }));
    const session = await startStudySession(device, { includeDueLaterToday });
    expect(session.getFront()).toBe(expectedFront);
  });
});
