import { DAY_MS } from '@/domain/localDate';
import { getLoadedLength } from '@/domain/studySession/sessionQueue';
import { flushPromises } from '@/tests/support/flushPromises';
import { addCatalogCourse, openStudyDevice, startStudySession } from '@/tests/support/studySession';
import { addCourse, createSchedule, gradeCard, START_TIME } from '@/tests/support/syncFixtures';

const DUE_COUNT = 120;
const NEW_COUNT = 3;

/** The cards are due in the order of their fronts. */
function addLongCourse(database) {
  return addCourse(database, DUE_COUNT + NEW_COUNT, (index) => ({
    schedule: index < DUE_COUNT ? createSchedule({ dueAt: START_TIME - DUE_COUNT + index }) : null,
  }));
}

async function startLongSession() {
  const device = await openStudyDevice();
  const course = await addLongCourse(device.database);
  return { ...device, ...course, ...(await startStudySession(device)) };
}

test('a long queue counts all its cards but loads only the first page', async () => {
  const { queue } = (await startLongSession()).getState();

  expect(queue.counts).toEqual({ due: DUE_COUNT, new: NEW_COUNT, repeat: 0 });
  expect(getLoadedLength(queue)).toBe(50);
});

test('every card of every page is shown once, in order', async () => {
  const session = await startLongSession();

  const fronts = await session.gradeCards(Array(DUE_COUNT + NEW_COUNT).fill(4));

  expect(fronts).toEqual(fronts.map((_, index) => `front ${index}`));
  expect(session.getFront()).toBeNull();
});

test.each([44, 45, 49])(
  'card %d, failed near the end of a page, returns after five others',
  async (index) => {
    const session = await startLongSession();

    await session.gradeCards([...Array(index).fill(4), 1, 4, 4, 4, 4, 4]);

    expect(session.getFront()).toBe(`front ${index}`);
  },
);

test('skipping continues past the end of a page', async () => {
  const session = await startLongSession();

  for (let count = 0; count < DUE_COUNT; count++) await session.actions.moveToCard(1);

  expect(session.getFront()).toBe(`front ${DUE_COUNT}`);
  expect(session.getState().queue.counts).toEqual({ due: DUE_COUNT, new: NEW_COUNT, repeat: 0 });
});

test('undoing grades back into the first page loses no card of the second', async () => {
  const session = await startLongSession();
  await session.gradeCards(Array(52).fill(4));

  for (let count = 0; count < 12; count++) await session.actions.undoLastAction();

  const fronts = await session.gradeCards(Array(15).fill(4));
  expect(fronts).toEqual(fronts.map((_, index) => `front ${40 + index}`));
});

test('deleting every loaded card leads to the next page', async () => {
  const session = await startLongSession();

  await session.database.deleteCards(
    session.courseId,
    session.cards.slice(0, 60).map(({ cardId }) => cardId),
  );
  await flushPromises();

  expect(session.getFront()).toBe('front 60');
});

test('the study session ends if none of the listed cards can be found', async () => {
  const device = await openStudyDevice();
  await addLongCourse(device.database);
  jest.spyOn(device.database, 'getCard').mockResolvedValue(null);

  expect((await startStudySession(device)).getState()).toMatchObject({ status: 'ready', currentCard: null });
});

test("a course that locks leaves the other courses' unloaded cards in the counts", async () => {
  const device = await openStudyDevice();
  await addLongCourse(device.database);
  const courseId = await addCatalogCourse(device.database, { premium: true });
  await gradeCard(device.database, { courseId, cardId: 'catalog-card-0' }, 4);
  const session = await startStudySession(device);

  device.clock.advanceTime(4 * DAY_MS);
  await flushPromises();

  expect(session.getState().queue.counts).toEqual({ due: DUE_COUNT, new: NEW_COUNT, repeat: 0 });
});
