import { FieldValue } from 'firebase-admin/firestore';

import { FAKE_BILLING_PERIOD_MS } from '@/dev/billing/FakeBilling';
import { encodeFakeToken } from '@/dev/billing/fakePurchase';
import { FakeStoreGateway } from '@/dev/billing/FakeStoreGateway';
import { isSubscriptionProduct, MONTHLY_PRODUCT_ID } from '@/domain/billing/products';
import { type CatalogEntry, toCourseMetadata } from '@/domain/catalog/catalogEntry';
import { DAY_MS } from '@/domain/localDate';
import { enrollmentSchema, getSyncHeadPath } from '@/domain/sync/documents';
import { createIntroDocuments } from '@/domain/sync/introDocuments';
import { getAccessCodeCollection } from '@/functions/src/accessCodes/accessCodeDocuments';
import { verifyPurchase } from '@/functions/src/billing/verifyPurchase';
import { getCatalogCollection } from '@/functions/src/catalog/catalogDocuments';
import type { ServerDependencies } from '@/functions/src/common/serverDependencies';
import { getEntitlementCollection } from '@/functions/src/entitlements/entitlementDocuments';

import { getTestLoginEmail, SAMPLE_ACCESS_CODE, TEST_LOGIN_PASSWORD, type TestLoginName } from './testLogins';

/** The courses that can be bought once teach English. */
const LANGUAGES = { nativeLang: 'es', targetLang: 'en' };
const PAST_SIGN_UP_AGE_MS = 30 * DAY_MS;

type CourseOnSale = CatalogEntry & { readonly productId: string };

async function findCourseOnSale({ firestore }: ServerDependencies): Promise<CourseOnSale> {
  const { docs } = await getCatalogCollection(firestore)
    .where('langFrom', '==', LANGUAGES.nativeLang)
    .where('langTo', '==', LANGUAGES.targetLang)
    .get();
  for (const course of docs.map((snapshot) => snapshot.data())) {
    if (course.published && course.productId && !course.kids)
      return { ...course, productId: course.productId };
  }
  throw new Error('No course from es to en has a productId; seed the catalog before the test logins');
}

async function getOrCreateUserId({ auth }: ServerDependencies, name: TestLoginName): Promise<string> {
  const email = getTestLoginEmail(name);
  const { users } = await auth.getUsers([{ email }]);
  return (users[0] ?? (await auth.createUser({ email, password: TEST_LOGIN_PASSWORD, emailVerified: true })))
    .uid;
}

/** Moves the account's sign-up to `accountAgeMs` ago. Only a new account gets a profile and `course`. */
async function seedAccount(
  dependencies: ServerDependencies,
  name: TestLoginName,
  accountAgeMs: number,
  course?: CatalogEntry,
): Promise<string> {
  const { firestore, getTime } = dependencies;
  const userId = await getOrCreateUserId(dependencies, name);
  const createdAt = getTime() - accountAgeMs;
  const { profile, entitlement } = createIntroDocuments(userId, createdAt);
  const user = await firestore.doc(`users/${userId}`).get();

  const batch = firestore.batch();
  batch.set(getEntitlementCollection(firestore, userId).doc(entitlement.id), entitlement);
  if (user.exists) batch.update(user.ref, { createdAt, introEndsAt: profile.introEndsAt });
  else batch.create(user.ref, { ...profile, ...LANGUAGES, onboardedAt: createdAt });

  if (course && !user.exists) {
    const enrollment = enrollmentSchema.parse({
      courseId: course.id,
      course: toCourseMetadata(course),
      startedAt: createdAt,
      isActive: true,
      isReversed: false,
      fieldStamps: {},
    });
    const enrollmentDocument = user.ref.collection('enrollments').doc(course.id);
    batch.set(enrollmentDocument, { ...enrollment, committedAt: FieldValue.serverTimestamp() });
    batch.set(firestore.doc(getSyncHeadPath(userId)), { revision: 1 });
  }
  await batch.commit();
  return userId;
}

async function seedPurchase(
  dependencies: ServerDependencies,
  userId: string,
  productId: string,
): Promise<void> {
  const purchasedAt = dependencies.getTime();
  const purchaseToken = encodeFakeToken({
    purchaseKey: `fake-seed-${userId}-${productId}`,
    productId,
    accountToken: null,
    status: 'active',
    purchasedAt,
    endsAt: isSubscriptionProduct(productId) ? purchasedAt + FAKE_BILLING_PERIOD_MS : null,
    isTrial: false,
  });
  const { status } = await verifyPurchase(
    { ...dependencies, loadStoreGateway: async () => new FakeStoreGateway(dependencies) },
    { platform: 'ios', productId, purchaseToken },
    userId,
  );
  if (status !== 'verified')
    throw new Error(`Expected the seeded "${productId}" to be verified, received ${status}`);
}

/** Needs the catalog. A repeated call keeps each account's progress, and renews its intro or subscription. */
export async function seedTestLogins(dependencies: ServerDependencies): Promise<void> {
  const course = await findCourseOnSale(dependencies);
  const [subscriberId, ownerId] = await Promise.all([
    seedAccount(dependencies, 'subscriber', PAST_SIGN_UP_AGE_MS, course),
    seedAccount(dependencies, 'owner', PAST_SIGN_UP_AGE_MS, course),
    seedAccount(dependencies, 'free', PAST_SIGN_UP_AGE_MS, course),
    seedAccount(dependencies, 'intro', 0),
    getOrCreateUserId(dependencies, 'new'),
  ]);
  await seedPurchase(dependencies, subscriberId, MONTHLY_PRODUCT_ID);
  await seedPurchase(dependencies, ownerId, course.productId);
  await getAccessCodeCollection(dependencies.firestore)
    .doc(SAMPLE_ACCESS_CODE)
    .set({ code: SAMPLE_ACCESS_CODE, grantsKind: 'code', courseId: null, days: 30, maxUses: 1000, uses: 0 });
}
