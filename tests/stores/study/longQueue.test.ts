import { getQueueLength } from '@/domain/studySession/sessionQueue';
import { getSessionLength } from '@/stores/study/studyState';
import { flushPromises } from '@/tests/support/flushPromises';
import { openStudyDevice, startStudySession } from '@/tests/support/studySession';
import { addCourse, createSchedule, START_TIME } from '@/tests/support/syncFixtures';

/** Starts a study session of 2,000 due and 3 new cards, whose queue is built only after `finishQueue`. */
async function startWithDelayedQueue() {
  const device = await openStudyDevice();
  const { database } = device;
  await addCourse(database, 2003, (index) => ({
    schedule: index < 2000 ? createSchedule({ dueAt: START_TIME - index }) : null,
  }));
  const entries = await database.buildStudyQueue();
  let resolveQueue;
  jest.spyOn(database, 'buildStudyQueue').mockReturnValue(new Promise((resolve) => (resolveQueue = resolve)));

  async function finishQueue() {
    resolveQueue(entries);
    await flushPromises();
  }
  return { ...(await startStudySession(device)), finishQueue };
}

test('the oldest card and the length of the queue are shown before the queue is built', async () => {
  const session = await startWithDelayedQueue();

  expect([session.getFront(), getSessionLength(session.getState())]).toEqual(['front 1999', 2003]);
});

test('the arrival of the queue leaves the card on screen as it is', async () => {
  const session = await startWithDelayedQueue();
  session.showAnswer();

  await session.finishQueue();

  expect(getQueueLength(session.getState().queue)).toBe(2003);
  expect(session.getState()).toMatchObject({ presentationId: 1, isAnswerShown: true });
});

test('a grade given before the queue is built leads to the second card', async () => {
  const session = await startWithDelayedQueue();

  await Promise.all([session.gradeCards([4]), session.finishQueue()]);

  expect(session.getFront()).toBe('front 1998');
});
