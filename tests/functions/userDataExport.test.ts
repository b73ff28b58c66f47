import { createUserDataJson } from '@/data/export/createUserDataJson';
import { openUserDatabase } from '@/data/openUserDatabase';
import { server } from '@/tests/support/server';
import { addCourse, gradeCard } from '@/tests/support/syncFixtures';
import { createOnboardedUser, createTestDevice, syncOrThrow } from '@/tests/support/testDevice';

const device = createTestDevice();
let database;

async function exportUserData(userDocuments) {
  await device.sharing.shareFile(
    createUserDataJson({ database, clock: device.clock, account: null, userDocuments }),
  );
  return JSON.parse(device.sharing.sharedFiles.at(-1).text);
}

beforeAll(async () => {
  const { userId } = await createOnboardedUser(device);
  database = await openUserDatabase({ ...device, userId });
  const { cards } = await addCourse(database, 3);
  await gradeCard(database, cards[0], 5);
  await syncOrThrow(database);
  await gradeCard(database, cards[1], 3);

  const user = server.firestore.doc(`users/${userId}`);
  const batch = server.firestore.batch();
  batch.set(user.collection('chatThreads').doc('thread-1'), { lang: 'es' });
  batch.set(user.collection('chatThreads/thread-1/messages').doc('message-1'), { text: 'Hola' });
  for (let index = 0; index < 501; index += 1) batch.set(user.collection('translations').doc(), { index });
  await batch.commit();
});

afterAll(() => database.dispose());

test('the export has the device data, every log once, the chats and every page of translations', async () => {
  const data = await exportUserData(device.userDocuments);

  expect(data).toMatchObject({
    includesServerData: true,
    profile: { targetLang: 'es' },
    entitlements: [{ kind: 'intro' }],
    courses: [{ title: 'Kitchen' }],
    cards: [{ front: 'front 0' }, { front: 'front 1' }, { front: 'front 2' }],
    reviewItems: [{ schedule: { intervalDays: 1 } }, { schedule: { intervalDays: 1 } }],
    dailyStats: [{ reviewCount: 2 }],
    reviewLogs: [{ grade: 3 }, { grade: 5 }],
    chatThreads: [{ id: 'thread-1', messages: [{ text: 'Hola' }] }],
  });
  expect(data.translations).toHaveLength(501);
});

test('an export without the server says so and has the queued log', async () => {
  expect(await exportUserData(null)).toMatchObject({
    includesServerData: false,
    courses: [{ cardCount: 3 }],
    reviewLogs: [{ grade: 3 }],
    chatThreads: [],
  });
});
