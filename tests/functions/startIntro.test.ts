import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@/domain/localDate';
import { createStartIntro } from '@/functions/src/intro/startIntro';
import { callAsUser, readCollection, server } from '@/tests/support/server';
import { START_TIME } from '@/tests/support/syncFixtures';

const INTRO_ENDS_AT = Date.parse('2026-03-05T09:00:00Z');

const startIntro = (userId, time) =>
  callAsUser(createStartIntro({ ...server, getTime: () => time }), userId, {});

test('creates the user with an intro of three days', async () => {
  const userId = randomUUID();

  expect(await startIntro(userId, START_TIME)).toEqual({ introEndsAt: INTRO_ENDS_AT });
  const user = await server.firestore.doc(`users/${userId}`).get();
  expect(user.data()).toMatchObject({ authSubject: userId, dailyGoal: 10, introEndsAt: INTRO_ENDS_AT });
});

test('a later call does not extend the intro', async () => {
  const userId = randomUUID();
  await startIntro(userId, START_TIME);

  expect(await startIntro(userId, START_TIME + 30 * DAY_MS)).toEqual({ introEndsAt: INTRO_ENDS_AT });
  expect(await readCollection(`users/${userId}/entitlements`)).toMatchObject([
    { kind: 'intro', startsAt: START_TIME, endsAt: INTRO_ENDS_AT, state: 'active' },
  ]);
});

test('does not recreate a deleted account', async () => {
  const userId = randomUUID();
  await server.firestore.doc(`deletedUsers/${userId}`).set({});

  await expect(startIntro(userId, START_TIME)).rejects.toMatchObject({ code: 'unauthenticated' });
});
