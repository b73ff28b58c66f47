import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/localDate';
import { TRANSITION_MS } from '@/stores/study/studyStore';
import { flushPromises } from '@/tests/support/flushPromises';
import { openStudyDevice, startStudySession } from '@/tests/support/studySession';
import { addCourse, createSchedule, START_TIME } from '@/tests/support/syncFixtures';

async function startOfflineSession(cardCount, getOverrides = undefined) {
  const device = await openStudyDevice();
  const course = await addCourse(device.database, cardCount, getOverrides);
  device.database.setOnline(false);
  return { ...device, ...course, session: await startStudySession(device) };
}

describe('order', () => {
  test('shows due cards, oldest first, and then new cards', async () => {
    const { session } = await startOfflineSession(4, (index) =>
      index >= 2 ? { schedule: createSchedule({ dueAt: START_TIME - index * DAY_MS }) } : {},
    );
    expect(await session.gradeCards([4, 4, 4, 4])).toEqual(['front 3', 'front 2', 'front 0', 'front 1']);
    expect(session.getFront()).toBeNull();
  });

  test('repeats a failed card until it passes, and applies the rule to each grade', async () => {
    const { session, database, cards } = await startOfflineSession(2);
    expect(await session.gradeCards([2, 3, 0, 3])).toEqual(['front 0', 'front 1', 'front 0', 'front 0']);
    expect(session.getFront()).toBeNull();
    const { reviewItem } = await database.getCard(cards[0]);
    expect(reviewItem.schedule).toMatchObject({ repetitions: 1, lapses: 2, easiness: 1.3 });
  });

  test('moves without grading and returns to the skipped card at the end', async () => {
    const { session, database } = await startOfflineSession(3);
    session.showAnswer();
    await session.actions.moveToCard(1);
    expect(session.getState().isAnswerShown).toBe(false);
    expect(database.listQueuedLogs()).toEqual([]);
    expect(await session.gradeCards([4, 4, 4])).toEqual(['front 1', 'front 2', 'front 0']);
  });
});

describe('taps', () => {
  test('ignores a grade while the answer is hidden', async () => {
    const { session, database } = await startOfflineSession(2);
    await session.actions.gradeCard(4);
    expect(database.listQueuedLogs()).toEqual([]);
  });

  test('keeps the next answer hidden when a grade is tapped twice', async () => {
    const { session, clock } = await startOfflineSession(2);
    session.showAnswer();
    await session.actions.gradeCard(4);
    clock.advanceTime(80);
    session.actions.showAnswer();
    expect(session.getFront()).toBe('front 1');
    expect(session.getState().isAnswerShown).toBe(false);
  });
});

describe('totals', () => {
  test('count a card by its first grade', async () => {
    const { session } = await startOfflineSession(3);
    await session.gradeCards([5, 1, 4, 2, 4]);
    expect(session.getState().totals).toMatchObject({
      reviewCount: 5,
      completedCount: 3,
      recalledCount: 2,
      failedCount: 1,
      failedCards: [{ front: 'front 1' }],
    });
  });

  test.each([
    [4000, 4000 + TRANSITION_MS],
    [HOUR_MS, 2 * MINUTE_MS],
    [-HOUR_MS, 0],
  ])('a clock change of %i ms on a card counts as %i ms', async (changeMs, expectedMs) => {
    const { session, clock, database } = await startOfflineSession(2);
    clock.setTime(START_TIME + changeMs);
    await session.gradeCards([4]);
    expect(database.listQueuedLogs()).toMatchObject([{ elapsedMs: expectedMs }]);
    expect(session.getState().totals.elapsedMs).toBe(expectedMs);
  });
});

test('offers a break after every 25th grade', async () => {
  const { session, clock } = await startOfflineSession(60, () => ({ schedule: createSchedule() }));
  const breakReviewCounts = [];
  for (let reviewCount = 1; reviewCount <= 60; reviewCount++) {
    await session.gradeCards([4]);
    if (!session.getState().isBreakOffered) continue;
    breakReviewCounts.push(reviewCount);
    session.actions.dismissBreak();
    clock.advanceTime(TRANSITION_MS);
  }
  expect(breakReviewCounts).toEqual([25, 50]);
});

describe('undo', () => {
  test('reverts every grade of the study session, latest first', async () => {
    const { session, database, cards } = await startOfflineSession(2);
    await session.gradeCards([1, 4, 4]);
    const restoredFronts = [];
    while (session.getState().canUndo) {
      await session.actions.undoLastAction();
      restoredFronts.push(session.getFront());
    }
    expect(restoredFronts).toEqual(['front 0', 'front 1', 'front 0']);
    expect(database.listQueuedLogs()).toEqual([]);
    expect((await database.getCard(cards[0])).reviewItem?.schedule ?? null).toBeNull();
    expect(session.getState()).toMatchObject({
      isAnswerShown: true,
      totals: { reviewCount: 0, failedCount: 0 },
      queue: { counts: { new: 2, repeat: 0 } },
    });
  });

  test('resumes a suspended card', async () => {
    const { session, database, cards } = await startOfflineSession(2);
    expect(await session.actions.suspendCard()).toBe(true);
    expect(session.getFront()).toBe('front 1');
    await session.actions.undoLastAction();
    expect(session.getFront()).toBe('front 0');
    expect((await database.getCard(cards[0])).reviewItem?.isSuspended).toBeFalsy();
  });
});

describe('storage faults', () => {
  test('a grade that cannot be stored leaves the card and its answer on screen', async () => {
    const { session, keyValueStorage } = await startOfflineSession(2);
    keyValueStorage.capacityBytes = 0;
    await session.gradeCards([4]);
    expect(session.getFront()).toBe('front 0');
    expect(session.getState()).toMatchObject({
      isAnswerShown: true,
      canUndo: false,
      notice: { code: 'grade_not_stored', errorCode: 'storage_full' },
    });
  });

  test('an undo that cannot be stored can be repeated', async () => {
    const { session, keyValueStorage } = await startOfflineSession(2);
    await session.gradeCards([4]);
    keyValueStorage.capacityBytes = 0;
    await session.actions.undoLastAction();
    expect(session.getState().notice).toMatchObject({ code: 'change_not_stored' });
    keyValueStorage.capacityBytes = Infinity;
    await session.actions.undoLastAction();
    expect(session.getFront()).toBe('front 0');
  });

  test('a failure to read the next card keeps the grade and the repeat of the failed card', async () => {
    const { session, database } = await startOfflineSession(2);
    const warnSpy = jest.spyOn(console, 'warn').mockImplementation();
    const getCardSpy = jest.spyOn(database, 'getCard').mockRejectedValue(new Error('EIO'));
    await session.gradeCards([1]);
    await flushPromises();
    expect(session.getState().status).toBe('failed');
    getCardSpy.mockRestore();
    warnSpy.mockRestore();
    await session.actions.retryLoading();
    expect(await session.gradeCards([4, 4])).toEqual(['front 1', 'front 0']);
  });
});

test('leaving a study session uploads its logs without waiting for the debounce', async () => {
  const device = await openStudyDevice();
  await addCourse(device.database, 2);
  await device.database.sync();
  const session = await startStudySession(device);
  await session.gradeCards([4]);
  await flushPromises();
  expect(device.account.reviewLogs.size).toBe(0);
  session.endSession();
  await flushPromises();
  expect(device.account.reviewLogs.size).toBe(1);
});
