import { randomUUID } from 'node:crypto';

import {
  collection,
  collectionGroup,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  where,
} from 'firebase/firestore/lite';

import { server } from '@/tests/support/server';

import { connectAsUser, isAllowed, listAllowedOperations } from './rulesClient';
import { DAILY_STATS, DAILY_STATS_PATH, ENROLLMENT, ENROLLMENT_PATH } from './rulesFixtures';

const READ = ['get', 'list'];
const READ_AND_WRITE = ['create', 'get', 'list', 'update'];
const ownerId = randomUUID();
const owner = connectAsUser(ownerId);
const otherUser = connectAsUser(randomUUID());
const signedOutUser = connectAsUser(null);

const addCommitTime = (data) => ({ ...data, committedAt: serverTimestamp() });

test.each([
  { path: '', expected: ['get', 'update'], data: { dailyGoal: 20 }, storedData: { dailyGoal: 10 } },
  { path: `/${ENROLLMENT_PATH}`, expected: READ_AND_WRITE, data: addCommitTime(ENROLLMENT) },
  { path: `/${DAILY_STATS_PATH}`, expected: READ_AND_WRITE, data: addCommitTime(DAILY_STATS) },
  { path: '/syncState/head', expected: READ_AND_WRITE, data: { revision: 1 } },
  { path: '/courses/id', expected: READ },
  { path: '/cards/id', expected: READ },
  { path: '/reviewItems/id', expected: READ },
  { path: '/reviewLogs/id', expected: READ },
  { path: '/entitlements/id', expected: READ },
  { path: '/aiUsage/id', expected: READ },
  { path: '/chatThreads/id', expected: READ },
  { path: '/chatThreads/id/messages/id', expected: READ },
  { path: '/translations/id', expected: READ },
  { path: '/aiRequests/id', expected: [] },
  { path: '/unlisted/id', expected: [] },
])(
  'users/{uid}$path allows its owner $expected and others nothing',
  async ({ path, expected, data = {}, storedData = {} }) => {
    const listOperations = (client) =>
      listAllowedOperations(client, `users/${ownerId}${path}`, data, storedData);

    expect(await listOperations(owner)).toEqual(expected);
    expect(await listOperations(otherUser)).toEqual([]);
    expect(await listOperations(signedOutUser)).toEqual([]);
  },
);

test.each([
  'courses/id/cardPages',
  'mediaFiles',
  'accessCodes',
  'purchases',
  'billingAccounts',
  'rateLimits',
  'signInCodes',
  'passkeys',
  'passkeyChallenges',
  'contentReports',
  'deletedUsers',
  'sessionRevocations',
])('%s is closed to every client', async (collectionPath) => {
  const userId = randomUUID();
  const listOperations = (client) =>
    listAllowedOperations(client, `${collectionPath}/${userId}`, { userId, published: true, revokedAt: 0 });

  expect(await listOperations(connectAsUser(userId))).toEqual([]);
  expect(await listOperations(otherUser)).toEqual([]);
  expect(await listOperations(signedOutUser)).toEqual([]);
});

describe('catalog courses', () => {
  const listOperations = (client, published) =>
    listAllowedOperations(client, `courses/${randomUUID()}`, { ownerId, published, premium: false });

  test('a published course is readable when signed in, and not even its author can write it', async () => {
    expect(await listOperations(owner, true)).toEqual(['get']);
    expect(await listOperations(otherUser, true)).toEqual(['get']);
    expect(await listOperations(signedOutUser, true)).toEqual([]);
  });

  test('an unpublished course is closed', async () => {
    expect(await listOperations(otherUser, false)).toEqual([]);
  });

  test('a query must filter on published', async () => {
    const courses = collection(otherUser, 'courses');

    expect(await isAllowed(getDocs(query(courses, where('published', '==', true))))).toBe(true);
    expect(await isAllowed(getDocs(query(courses, where('premium', '==', false))))).toBe(false);
  });
});

test("a collection group query cannot reach other users' private courses", async () => {
  const publishedCourses = query(collectionGroup(otherUser, 'courses'), where('published', '==', true));

  expect(await isAllowed(getDocs(publishedCourses))).toBe(false);
});

test('the token of a deleted account can do nothing', async () => {
  const userId = randomUUID();
  await server.firestore.doc(`deletedUsers/${userId}`).set({});
  const path = `users/${userId}/${ENROLLMENT_PATH}`;

  expect(await listAllowedOperations(connectAsUser(userId), path, addCommitTime(ENROLLMENT), {})).toEqual([]);
});

test.each([
  [999, false],
  [1000, true],
])('a token with auth_time %i after a revocation at 1,000 s is allowed: %s', async (authTime, expected) => {
  const userId = randomUUID();
  await server.firestore.doc(`sessionRevocations/${userId}`).set({ revokedAt: 1_000_000 });
  const client = connectAsUser(userId, { auth_time: authTime });

  expect(await isAllowed(getDoc(doc(client, 'users', userId)))).toBe(expected);
});
