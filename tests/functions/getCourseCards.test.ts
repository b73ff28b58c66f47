import { randomUUID } from 'node:crypto';

import { withdrawCourse } from '@/functions/src/catalog/withdrawCourse';
import { countServerOperations } from '@/scripts/bench/countServerOperations';
import { callCatalogFunction, fetchCards, importTestCourse } from '@/tests/support/catalog';
import { server } from '@/tests/support/server';

const NOW = Date.parse('2026-03-02T09:00:00Z');

let freeCourse;
let premiumCourse;

beforeAll(async () => {
  freeCourse = await importTestCourse({ cardCount: 250 });
  premiumCourse = await importTestCourse({ cardKind: 'image', premium: true });
});

async function fetchPremiumCards(entitlement) {
  const userId = randomUUID();
  if (entitlement) {
    await server.firestore
      .doc(`users/${userId}/entitlements/test`)
      .set({ startsAt: 0, state: 'active', ...entitlement });
  }
  return fetchCards(premiumCourse.id, { userId, time: NOW });
}

test.each([
  [{ pageIndex: 0 }, 100, 0],
  [{ pageIndex: 2 }, 50, 200],
  [{ pageIndex: 1, pageLimit: 10 }, 150, 100],
  [{ pageIndex: 3 }, 0, undefined],
])('%j returns %i cards from position %s', async (request, cardCount, firstPosition) => {
  const response = await callCatalogFunction('getCourseCards', { ...request, courseId: freeCourse.id });

  expect(response).toMatchObject({ pageCount: 3, version: 1 });
  expect(response.cards).toHaveLength(cardCount);
  expect(response.cards[0]?.position).toBe(firstPosition);
});

test('an active intro opens a premium course', async () => {
  expect(await fetchPremiumCards({ kind: 'intro', endsAt: NOW + 1 })).toHaveLength(10);
});

test('a purchase opens its course', async () => {
  expect(await fetchPremiumCards({ kind: 'purchase', courseId: premiumCourse.id })).toHaveLength(10);
});

test.each([
  ['no entitlement', null],
  ['an intro that has just ended', { kind: 'intro', endsAt: NOW }],
  ['the purchase of another course', { kind: 'purchase', courseId: 'another-course' }],
])('a premium course is refused with %s', async (_description, entitlement) => {
  await expect(fetchPremiumCards(entitlement)).rejects.toMatchObject({ code: 'permission-denied' });
});

test("the purchases of other courses add nothing to a page's reads", async () => {
  const userId = randomUUID();
  for (const courseId of ['first-course', 'second-course', premiumCourse.id]) {
    await server.firestore
      .collection(`users/${userId}/entitlements`)
      .add({ kind: 'purchase', courseId, startsAt: 0, state: 'active' });
  }

  expect(await countServerOperations(() => fetchCards(premiumCourse.id, { userId }))).toMatchObject({
    readCount: 5,
  });
});

test('a signed-out caller is refused', async () => {
  const response = fetchCards(freeCourse.id, { userId: null });

  await expect(response).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('a withdrawn course is not served', async () => {
  const { id: courseId } = await importTestCourse();
  await withdrawCourse(server.firestore, courseId);

  await expect(fetchCards(courseId)).rejects.toMatchObject({ code: 'not-found' });
});

test("a locked course's readable document has nothing of the cards after its preview", async () => {
  const document = await server.firestore.doc(`courses/${premiumCourse.id}`).get();

  expect(JSON.stringify(document.data())).toContain('word 5');
  expect(JSON.stringify(document.data())).not.toContain('word 6');
});

test("only the images of a locked course's preview are signed", async () => {
  const { imageUrlsById } = await callCatalogFunction('getPreviewImages', { courseId: premiumCourse.id });

  expect(Object.keys(imageUrlsById)).toEqual(premiumCourse.previewCards.map((card) => card.imageId));
});
