import { Command } from 'commander';

import { openUserDatabase } from '@/data/openUserDatabase';
import { HOUR_MS, MINUTE_MS } from '@/domain/localDate';
import { finishPendingDeletions } from '@/functions/src/accountDeletion/finishPendingDeletions';
import { createStartIntro } from '@/functions/src/intro/startIntro';
import { createReportFunctions } from '@/functions/src/reports/createReportFunctions';
import { createSyncFunctions } from '@/functions/src/sync/createSyncFunctions';
import { registerAccountCommands } from '@/scripts/admin/registerAccountCommands';
import { createAccountServer, createVerifiedUser } from '@/tests/support/accounts/accountServer';
import { addRemainingData, createAuthor } from '@/tests/support/accounts/createAccountData';
import { findDocumentPaths } from '@/tests/support/accounts/emulatorAdmin';
import { callAsUser, server } from '@/tests/support/server';
import { addCourse, createLog } from '@/tests/support/syncFixtures';
import { createOnboardedUser, createTestDevice } from '@/tests/support/testDevice';

let accounts;

beforeEach(() => {
  accounts = createAccountServer();
});

afterEach(() => jest.restoreAllMocks());

const deleteAccount = (caller, request = {}) => accounts.callFunction('deleteAccount', request, caller);
const readDocument = async (path) => (await server.firestore.doc(path).get()).data();
const getStatus = async ({ userId }) => (await accounts.callFunction('getAccountStatus', { userId })).status;

async function createUser() {
  const user = await createVerifiedUser();
  await callAsUser(createStartIntro(server), user.userId, {});
  return user;
}

async function expectOnlyMarker({ userId, email }) {
  expect(await findDocumentPaths([userId, email])).toEqual([`deletedUsers/${userId}`]);
  await expect(server.auth.getUser(userId)).rejects.toMatchObject({ code: 'auth/user-not-found' });
}

test('a scan of every collection finds the uid and the address nowhere but in the deletion marker', async () => {
  const author = await createAuthor();
  await addRemainingData(accounts, author);
  const collectionNames = (await findDocumentPaths([author.userId])).map((path) => path.split('/').at(-2));
  // prettier-ignore
  expect([...new Set(collectionNames)].sort()).toEqual([
    'aiRequests', 'aiUsage', 'billingAccounts', 'cards', 'chatThreads', 'contentReports', 'courses',
    'dailyReviewStats', 'enrollments', 'entitlements', 'messages', 'passkeyChallenges', 'passkeys', 'purchases',
    'reviewItems', 'reviewLogs', 'sessionRevocations', 'syncState', 'translations', 'users',
  ]);

  expect(await deleteAccount(author)).toEqual({});

  await expectOnlyMarker(author);
});

test.each([
  [false, expect.objectContaining({ published: true, ownerId: null, authorName: '' })],
  [true, undefined],
])(
  'removesPublishedCourses %s decides what stays in the catalog',
  async (removesPublishedCourses, expected) => {
    const author = await createAuthor();

    await deleteAccount(author, { removesPublishedCourses });

    expect(await readDocument(`courses/${author.catalogCourseId}`)).toEqual(expected);
  },
);

test("another user's account is untouched", async () => {
  const [user, otherUser] = [await createUser(), await createUser()];

  await deleteAccount(user, { userId: otherUser.userId });

  expect([await getStatus(user), await getStatus(otherUser)]).toEqual(['deleted', 'active']);
  expect(await readDocument(`users/${otherUser.userId}`)).toBeDefined();
});

describe('the caller', () => {
  test('must be signed in', async () => {
    await expect(deleteAccount({ userId: null })).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  test('must have signed in within five minutes', async () => {
    const user = await createUser();

    const response = await deleteAccount({ ...user, signedInAt: Date.now() - 6 * MINUTE_MS });

    expect(response).toEqual({ status: 'reauthentication_required' });
    expect(await getStatus(user)).toBe('active');
  });

  test('must not have a revoked auth session', async () => {
    const user = await createUser();
    await server.firestore.doc(`sessionRevocations/${user.userId}`).set({ revokedAt: Date.now() });

    await expect(deleteAccount({ ...user, signedInAt: Date.now() - MINUTE_MS })).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });
});

describe('an interrupted deletion', () => {
  async function interruptDeletion(user, request = {}) {
    jest.spyOn(server.firestore, 'recursiveDelete').mockRejectedValueOnce(new Error('Instance terminated'));
    await expect(deleteAccount(user, request)).rejects.toThrow('Instance terminated');
  }

  test('is finished by a repeated call', async () => {
    const user = await createUser();
    await interruptDeletion(user);
    accounts.advanceTime(30 * MINUTE_MS);

    expect(await deleteAccount({ ...user, signedInAt: Date.now() })).toEqual({});
    expect(await readDocument(`users/${user.userId}`)).toBeUndefined();
  });

  test("is finished by the scheduled function, with the user's choice for published courses", async () => {
    const author = await createAuthor();
    await interruptDeletion(author, { removesPublishedCourses: true });

    await finishPendingDeletions(accounts.dependencies);

    await expectOnlyMarker(author);
    expect(await readDocument(`courses/${author.catalogCourseId}`)).toBeUndefined();
  });
});

describe('an account with more than 20,000 documents', () => {
  async function deleteLargeAccount() {
    const user = await createUser();
    const aggregateQueryPrototype = Object.getPrototypeOf(server.firestore.collection('users').count());
    jest.spyOn(aggregateQueryPrototype, 'get').mockResolvedValueOnce({ data: () => ({ count: 20_001 }) });
    expect(await deleteAccount(user)).toEqual({});
    return user;
  }

  test('is closed without waiting for the deletion of its documents', async () => {
    const { userId } = await deleteLargeAccount();

    await expect(server.auth.getUser(userId)).rejects.toMatchObject({ code: 'auth/user-not-found' });
    expect(await readDocument(`users/${userId}`)).toBeDefined();
  });

  test('is purged by the scheduled function', async () => {
    const { userId } = await deleteLargeAccount();

    await finishPendingDeletions(accounts.dependencies);

    expect(await readDocument(`users/${userId}`)).toBeUndefined();
  });
});

describe('another device', () => {
  test('cannot upload the changes that it had queued', async () => {
    const device = createTestDevice();
    const user = await createOnboardedUser(device);
    const database = await openUserDatabase({ ...device, userId: user.userId });
    await addCourse(database, 2);

    await deleteAccount(user);
    jest.spyOn(console, 'warn').mockImplementation();
    const outcome = await database.sync();
    await database.dispose();

    expect(outcome.status).toBe('failed');
    await expectOnlyMarker(user);
  });

  test.each([
    ['startIntro', createStartIntro(server), {}],
    ['syncLogs', createSyncFunctions(server).syncLogs, { logs: [createLog()] }],
    [
      'reportContent',
      createReportFunctions(server).reportContent,
      { category: 'incorrect', comment: '', target: { kind: 'ai_reply', text: 'Hola' } },
    ],
  ])(
    'cannot finish a %s call that was authenticated before the deletion',
    async (_name, callable, request) => {
      const user = await createUser();
      // authenticateCaller makes the call's first getAll.
      jest.spyOn(server.firestore, 'getAll').mockImplementationOnce(async (...references) => {
        const snapshots = await server.firestore.getAll(...references);
        await deleteAccount(user);
        return snapshots;
      });

      await expect(callAsUser(callable, user.userId, request)).rejects.toMatchObject({
        code: 'unauthenticated',
      });
      expect(await server.firestore.doc(`users/${user.userId}`).listCollections()).toEqual([]);
    },
  );

  test('that signs in with an earlier custom token is removed by the last purge, which empties the marker', async () => {
    const user = await createUser();
    const customToken = await server.auth.createCustomToken(user.userId);
    await deleteAccount(user);
    await finishPendingDeletions(accounts.dependencies);
    await createTestDevice().auth.signInWithCustomToken(customToken);

    accounts.advanceTime(2 * HOUR_MS);
    await finishPendingDeletions(accounts.dependencies);

    await expect(server.auth.getUser(user.userId)).rejects.toMatchObject({ code: 'auth/user-not-found' });
    expect(Object.keys(await readDocument(`deletedUsers/${user.userId}`))).toEqual(['deleteAt']);
  });
});

test('the operator deletes an account by its address', async () => {
  const user = await createUser();
  const program = new Command();
  registerAccountCommands(program, server);
  jest.spyOn(console, 'log').mockImplementation();

  await program.parseAsync(['accounts', 'delete', user.email], { from: 'user' });

  expect(await getStatus(user)).toBe('deleted');
  expect(await readDocument(`users/${user.userId}`)).toBeUndefined();
});
