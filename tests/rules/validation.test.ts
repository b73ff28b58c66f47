import { randomUUID } from 'node:crypto';

import { deleteField, doc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore/lite';

import { CARD_KINDS, courseMetadataSchema, MAX_COURSE_TITLE_LENGTH } from '@/domain/course';
import { createIntroDocuments } from '@/domain/sync/introDocuments';
import {
  MAX_BLOCKED_AUTHOR_COUNT,
  MAX_DAILY_GOAL,
  MAX_DISPLAY_NAME_LENGTH,
  MIN_DAILY_GOAL,
  profileFieldsSchema,
} from '@/domain/user';
import { server } from '@/tests/support/server';
import { CATALOG_COURSE, START_TIME } from '@/tests/support/syncFixtures';

import { connectAsUser, isAllowed } from './rulesClient';
import { DAILY_STATS, DAILY_STATS_PATH, ENROLLMENT, ENROLLMENT_PATH } from './rulesFixtures';

const BACKLOG_PLAN = { dailyReviewLimit: 100, startDate: '2026-03-02', endDate: '2026-03-16' };
const userId = randomUUID();
const owner = connectAsUser(userId);

async function canUpdateProfile(fields) {
  await server.firestore.doc(`users/${userId}`).set(createIntroDocuments(userId, START_TIME).profile);
  return isAllowed(updateDoc(doc(owner, 'users', userId), fields));
}

function canWriteDocument(path, data) {
  return isAllowed(setDoc(doc(owner, 'users', userId, path), { committedAt: serverTimestamp(), ...data }));
}

test.each([
  { role: 'admin' },
  { premium: true },
  { introEndsAt: START_TIME * 2 },
  { introEndsAt: deleteField() },
  { authSubject: 'another-user' },
  { createdAt: 0 },
  { fieldStamps: { role: 1 } },
])('the owner cannot write the server-only field %j', async (fields) => {
  expect(await canUpdateProfile({ ...fields, dailyGoal: 20 })).toBe(false);
});

test.each([
  ['dailyGoal', MIN_DAILY_GOAL, MIN_DAILY_GOAL - 1],
  ['dailyGoal', MAX_DAILY_GOAL, MAX_DAILY_GOAL + 1],
  ['dailyGoal', 20, 20.5],
  ['level', 'C2', 'D1'],
  ['nativeLang', 'zh-Hans', 'Chinese'],
  ['targetLang', 'fil', ''],
  ['uiLang', 'pt-BR', null],
  ['onboardedAt', START_TIME, 'today'],
  ['aiConsentAt', START_TIME, -1],
  ['displayName', 'ж'.repeat(MAX_DISPLAY_NAME_LENGTH), 'a'.repeat(MAX_DISPLAY_NAME_LENGTH + 1)],
  ['displayName', '🌊'.repeat(MAX_DISPLAY_NAME_LENGTH), 7],
  [
    'blockedAuthorIds',
    Array(MAX_BLOCKED_AUTHOR_COUNT).fill('id'),
    Array(MAX_BLOCKED_AUTHOR_COUNT + 1).fill('id'),
  ],
  ['backlogPlan', BACKLOG_PLAN, { ...BACKLOG_PLAN, dailyReviewLimit: 0 }],
])('the rules and the schema agree on the limits of %s (case %#)', async (name, validValue, invalidValue) => {
  const schema = profileFieldsSchema.shape[name];

  expect(schema.safeParse(validValue).success).toBe(true);
  expect(await canUpdateProfile({ [name]: validValue })).toBe(true);
  expect(schema.safeParse(invalidValue).success).toBe(false);
  expect(await canUpdateProfile({ [name]: invalidValue })).toBe(false);
});

test.each([
  ...CARD_KINDS.map((cardKind) => [{ cardKind }, true]),
  [{ title: '🌊'.repeat(MAX_COURSE_TITLE_LENGTH), level: null, series: 'travel', ownerId: 'author' }, true],
  [{ title: '' }, false],
  [{ title: 'a'.repeat(MAX_COURSE_TITLE_LENGTH + 1) }, false],
  [{ cardKind: 'audio' }, false],
  [{ version: -1 }, false],
])("the rules and the schema agree on an enrollment's course (case %#)", async (fields, expected) => {
  const course = { ...CATALOG_COURSE, ...fields };

  expect(courseMetadataSchema.safeParse(course).success).toBe(expected);
  expect(await canWriteDocument(ENROLLMENT_PATH, { ...ENROLLMENT, course })).toBe(expected);
});

test.each([
  { downloadState: 'ready' },
  { courseId: 'another-course' },
  { isActive: 'yes' },
  { committedAt: new Date(0) },
])('an enrollment with %j is refused', async (fields) => {
  expect(await canWriteDocument(ENROLLMENT_PATH, { ...ENROLLMENT, ...fields })).toBe(false);
});

test.each([{ role: 'admin' }, { date: '2026-03-03' }, { courses: 'all' }, { committedAt: new Date(0) }])(
  'daily statistics with %j are refused',
  async (fields) => {
    expect(await canWriteDocument(DAILY_STATS_PATH, { ...DAILY_STATS, ...fields })).toBe(false);
  },
);

test.each([{ revision: -1 }, { revision: '1' }, { revision: 1, role: 'admin' }])(
  'a sync head of %j is refused',
  async (data) => {
    expect(await isAllowed(setDoc(doc(owner, `users/${userId}/syncState/head`), data))).toBe(false);
  },
);
