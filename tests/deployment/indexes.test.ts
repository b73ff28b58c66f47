// The emulator answers any query and has no TTL policies, whereas production needs firestore.indexes.json for both.
import { readdirSync, readFileSync } from 'node:fs';

import { PULLED_COLLECTIONS } from '@/domain/sync/contracts';
import { fieldOverrides, indexes } from '@/firestore.indexes.json';

/** Collection and field of every query on one field. catalogIndexes.test.ts covers the catalog's pages. */
const SINGLE_FIELD_QUERIES = [
  ...PULLED_COLLECTIONS.map((collection) => [collection, 'committedAt']),
  ...['kind', 'courseId', 'state', 'hasBillingIssue', 'startsAt', 'endsAt'].map((field) => [
    'entitlements',
    field,
  ]),
  ...['id', 'published', 'ownerId', 'productId', 'source'].map((field) => ['courses', field]),
  ...['createdAt', 'reporterId', 'target.courseId'].map((field) => ['contentReports', field]),
  ...['passkeyChallenges', 'passkeys', 'purchases'].map((collection) => [collection, 'userId']),
  ['aiRequests', 'recordId'],
  ['aiUsage', 'date'],
  ['billingAccounts', 'accountToken'],
  ['cards', 'courseId'],
  ['chatThreads', 'updatedAt'],
  ['deletedUsers', 'pending.requestedAt'],
  ['messages', 'createdAt'],
  ['reviewItems', 'courseId'],
  ['reviewLogs', 'reviewItemId'],
  ['translations', 'createdAt'],
  ['users', 'blockedAuthorIds'],
];

function findOverride(collection, field) {
  return fieldOverrides.find(
    (override) => override.collectionGroup === collection && override.fieldPath === field,
  );
}

function readSources(directory) {
  return readdirSync(directory, { recursive: true })
    .filter((name) => name.endsWith('.ts'))
    .map((name) => readFileSync(`${directory}/${name}`, 'utf8'));
}

test.each(SINGLE_FIELD_QUERIES)('no exemption removes the index of %s on %s', (collection, field) => {
  const override = findOverride(collection, field) ?? findOverride(collection, '*');

  expect(override?.indexes).not.toEqual([]);
});

test("a course's cards have an index in the order of their positions", () => {
  expect(indexes).toContainEqual({
    collectionGroup: 'cards',
    queryScope: 'COLLECTION',
    fields: ['courseId', 'position'].map((fieldPath) => ({ fieldPath, order: 'ASCENDING' })),
  });
});

test("the enrollments of all users have an index on the course's author", () => {
  expect(findOverride('enrollments', 'course.ownerId').indexes).toEqual([
    { order: 'ASCENDING', queryScope: 'COLLECTION_GROUP' },
  ]);
});

test('the tests above cover every field that a query in the source names', () => {
  const source = ['functions/src', 'scripts/admin', 'services/firebase'].flatMap(readSources).join('');
  const queriedFields = Array.from(source.matchAll(/(?:where|orderBy)\(\s*'([^']+)'/g), (match) => match[1]);
  const coveredFields = [...SINGLE_FIELD_QUERIES.map(([, field]) => field), 'position', 'course.ownerId'];

  expect(queriedFields).toContain('committedAt');
  expect(coveredFields).toEqual(expect.arrayContaining(queriedFields));
});

test.each(['accessCodes', 'cards', 'dailyReviewStats', 'reviewItems', 'reviewLogs'])(
  '%s, which is written in bulk, indexes no field by default',
  (collection) => {
    expect(findOverride(collection, '*').indexes).toEqual([]);
  },
);

test.each(['aiRequests', 'deletedUsers', 'passkeyChallenges', 'rateLimits', 'signInCodes'])(
  '%s has a TTL policy',
  (collection) => {
    expect(findOverride(collection, 'deleteAt').ttl).toBe(true);
  },
);
