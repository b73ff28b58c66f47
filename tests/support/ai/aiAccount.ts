import { DAY_MS, getLocalDate } from '@/domain/localDate';
import { createCourse } from '@/tests/support/createCourse';
import { readCollection, server } from '@/tests/support/server';
import { createSchedule } from '@/tests/support/syncFixtures';

export const CONSENTED_PROFILE = { aiConsentAt: 1 };

/** Creates "Kitchen" with three due cards. */
export function createKitchen({ database }) {
  const createDueFields = (lapses) => ({
    schedule: createSchedule({ dueAt: Date.now() - DAY_MS - lapses * 1000, lapses }),
  });
  return createCourse(database, [
    ['el café', 'coffee', { ...createDueFields(3), example: 'El café está caliente.' }],
    ['la leche', 'milk', createDueFields(2)],
    ['la cuchara', 'spoon', createDueFields(1)],
  ]);
}

/** Replaces the intro with `tier`, and sets a counter that does not reset during the test. */
export async function setAiUsage(userId, tier, count) {
  const user = server.firestore.doc(`users/${userId}`);
  const date = getLocalDate(Date.now(), 'UTC');
  await user
    .collection('entitlements')
    .doc('intro')
    .update(tier === 'free' ? { state: 'expired' } : { kind: 'subscription' });
  await user
    .collection('aiUsage')
    .doc(date)
    .set({ userId, date, count, resetsAt: Date.now() + DAY_MS });
}

export async function countAiRequests(userId) {
  const counters = await readCollection(`users/${userId}/aiUsage`);
  return counters.reduce((total, { count }) => total + count, 0);
}
