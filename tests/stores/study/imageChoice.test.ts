import { CHOICE_FEEDBACK_MS } from '@/stores/study/studyStore';
import { flushPromises } from '@/tests/support/flushPromises';
import { addCatalogCourse, openStudyDevice, startStudySession } from '@/tests/support/studySession';

async function chooseImages(cardIds) {
  const device = await openStudyDevice();
  await addCatalogCourse(device.database, { cardKind: 'kids', cardCount: 6 });
  device.database.setOnline(false);
  const session = await startStudySession(device);
  for (const cardId of cardIds) {
    void session.actions.chooseImage(cardId);
    await flushPromises();
  }
  return { ...device, session };
}

test.each([
  ['catalog-card-0', 4],
  ['catalog-card-2', 2],
])('choosing %s for the first card stores grade %i before the feedback ends', async (cardId, grade) => {
  const { session, database } = await chooseImages([cardId]);
  expect(database.listQueuedLogs()).toMatchObject([{ reviewItemId: 'catalog-card-0', grade }]);
  expect(session.getState().selectedChoiceId).toBe(cardId);
  expect(session.getFront()).toBe('word 0');
});

test('the next card follows the feedback without a tap', async () => {
  const { session, clock } = await chooseImages(['catalog-card-0']);
  clock.advanceTime(CHOICE_FEEDBACK_MS.correct);
  await flushPromises();
  expect(session.getFront()).toBe('word 1');
  expect(session.getState().selectedChoiceId).toBeNull();
});

test('a second choice during the feedback is ignored', async () => {
  const { database } = await chooseImages(['catalog-card-2', 'catalog-card-0']);
  expect(database.listQueuedLogs()).toMatchObject([{ grade: 2 }]);
});
