import { randomUUID } from 'node:crypto';

import { FieldValue } from 'firebase-admin/firestore';

import { INITIAL_PULL_POSITION, PULL_PAGE_SIZE } from '@/domain/sync/contracts';
import { createSyncFunctions } from '@/functions/src/sync/createSyncFunctions';
import { callAsUser, server } from '@/tests/support/server';
import { createLog } from '@/tests/support/syncFixtures';

const { pullChanges, syncLogs } = createSyncFunctions(server);
let userId;

beforeEach(() => {
  userId = randomUUID();
});

const pullPage = (position) => callAsUser(pullChanges, userId, { position, includeTotalCount: true });

async function commitCards(cardCount, fields) {
  const batch = server.firestore.batch();
  for (let index = 0; index < cardCount; index++) {
    const card = {
      ...fields,
      id: randomUUID(),
      courseId: 'course-1',
      committedAt: FieldValue.serverTimestamp(),
    };
    batch.set(server.firestore.doc(`users/${userId}/cards/${card.id}`), card);
  }
  await batch.commit();
}

test('returns only what was committed after the position', async () => {
  await callAsUser(syncLogs, userId, { logs: [createLog()] });
  const firstPage = await pullPage(INITIAL_PULL_POSITION);
  await callAsUser(syncLogs, userId, { logs: [createLog({ id: 'log-2', reviewItemId: 'card-2' })] });
  const secondPage = await pullPage(firstPage.position);
  const thirdPage = await pullPage(secondPage.position);

  expect(firstPage.documents.reviewItems).toMatchObject([
    { cardId: 'card-1', schedule: { intervalDays: 1 } },
  ]);
  expect(secondPage.documents.reviewItems).toMatchObject([{ cardId: 'card-2' }]);
  expect(thirdPage.documents.reviewItems).toEqual([]);
  expect(thirdPage.position).toEqual(secondPage.position);
});

test('continues in the middle of documents that share one commit timestamp', async () => {
  await commitCards(PULL_PAGE_SIZE + 1, { isDeleted: true });

  const firstPage = await pullPage(INITIAL_PULL_POSITION);
  const secondPage = await pullPage(firstPage.position);

  const cardIds = [...firstPage.documents.cards, ...secondPage.documents.cards].map((card) => card.id);
  expect(firstPage).toMatchObject({ totalCount: PULL_PAGE_SIZE + 1, position: { revision: null } });
  expect(secondPage.position.revision).toBe(0);
  expect(cardIds).toHaveLength(PULL_PAGE_SIZE + 1);
  expect(new Set(cardIds).size).toBe(PULL_PAGE_SIZE + 1);
});

test('ends a page of long cards at 4 MB and continues after it', async () => {
  const text = { front: 'a', back: 'b', example: '', note: '😀'.repeat(4000) };
  const fields = { ...text, isDeleted: false, position: 0, updatedAt: 0, fieldStamps: {} };
  // The emulator accepts 4 MiB in a commit.
  await commitCards(130, fields);
  await commitCards(130, fields);

  const firstPage = await pullPage(INITIAL_PULL_POSITION);
  const secondPage = await pullPage(firstPage.position);

  expect(firstPage.position.revision).toBeNull();
  expect(firstPage.documents.cards.length + secondPage.documents.cards.length).toBe(260);
});
