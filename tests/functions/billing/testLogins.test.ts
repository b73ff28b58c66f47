import { seedTestLogins } from '@/dev/seed/seedTestLogins';
import { getTestLoginEmail, SAMPLE_ACCESS_CODE, TEST_LOGINS } from '@/dev/seed/testLogins';
import { hasCourseAccess } from '@/domain/access';
import { getAccessStatus } from '@/domain/billing/accessStatus';
import { DAY_MS } from '@/domain/localDate';
import { redeemCode } from '@/functions/src/accessCodes/redeemCode';
import { readEntitlements } from '@/functions/src/entitlements/entitlementDocuments';
import { importCourseOnSale } from '@/tests/support/billing/accessFixtures';
import { readCollection, server } from '@/tests/support/server';

async function describeLogin(name, now) {
  const { uid: userId } = await server.auth.getUserByEmail(getTestLoginEmail(name));
  const access = { userId, entitlements: await readEntitlements(server.firestore, userId), now };
  const enrollments = await readCollection(`users/${userId}/enrollments`);
  return {
    name,
    hasProfile: (await server.firestore.doc(`users/${userId}`).get()).exists,
    state: getAccessStatus(access).state,
    courseAccess: enrollments.map(({ course }) => hasCourseAccess(course, access)),
  };
}

beforeAll(() => importCourseOnSale({ langFrom: 'es', langTo: 'en' }));

test.each([0, 45])('each test login is in its stated state after a start on day %i', async (dayIndex) => {
  const now = Date.now() + dayIndex * DAY_MS;
  await seedTestLogins({ ...server, getTime: () => now });

  expect(await Promise.all(Object.keys(TEST_LOGINS).map((name) => describeLogin(name, now)))).toEqual([
    { name: 'new', hasProfile: false, state: 'free', courseAccess: [] },
    { name: 'intro', hasProfile: true, state: 'intro', courseAccess: [] },
    { name: 'free', hasProfile: true, state: 'free', courseAccess: [false] },
    { name: 'subscriber', hasProfile: true, state: 'subscribed', courseAccess: [true] },
    { name: 'owner', hasProfile: true, state: 'free', courseAccess: [true] },
  ]);
  expect(await redeemCode(server, SAMPLE_ACCESS_CODE, `sample-code-user-${dayIndex}`)).toMatchObject({
    status: 'redeemed',
  });
});
