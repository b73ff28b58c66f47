import { randomUUID } from 'node:crypto';

import { readPublishedCourse } from '@/functions/src/catalog/catalogDocuments';
import { removeAuthorContent } from '@/functions/src/publishing/removeAuthorContent';
import { listReports, resolveReport } from '@/functions/src/reports/contentReports';
import { createReportFunctions } from '@/functions/src/reports/createReportFunctions';
import { fetchCards, publishTestCourse } from '@/tests/support/catalog';
import { callAsUser, readCollection, server } from '@/tests/support/server';

const AI_REPLY = { kind: 'ai_reply', text: 'A rude reply' };

let reporterId;
let course;

beforeEach(async () => {
  reporterId = randomUUID();
  course = await publishTestCourse();
});

async function sendReport(target, fields) {
  const request = { target, category: 'offensive', comment: '', ...fields };
  return (await callAsUser(createReportFunctions(server).reportContent, reporterId, request)).status;
}

async function listOwnReports() {
  return (await listReports(server.firestore, 1000)).filter((report) => report.reporterId === reporterId);
}

test("a card's report holds the catalog's own text of the card", async () => {
  const [, card] = await fetchCards(course.id);

  await sendReport(
    { kind: 'card', courseId: course.id, cardId: card.id },
    { category: 'typo', comment: 'See back' },
  );

  expect(await listOwnReports()).toMatchObject([
    { category: 'typo', comment: 'See back', excerpt: 'Shared set | word 2 | meaning 2' },
  ]);
});

test('a repeated request stores one report, until the operator resolves it', async () => {
  await sendReport(AI_REPLY);
  await sendReport(AI_REPLY);
  const reports = await listOwnReports();
  expect(reports).toMatchObject([{ target: AI_REPLY }]);

  expect(await resolveReport(server.firestore, reports[0].id)).toBe(true);
  expect(await listOwnReports()).toEqual([]);
});

test('an unknown course or card cannot be reported', async () => {
  expect(await sendReport({ kind: 'course', courseId: 'unknown' })).toBe('not_found');
  expect(await sendReport({ kind: 'card', courseId: course.id, cardId: 'unknown' })).toBe('not_found');
});

test('the category "other" needs a comment', async () => {
  await expect(sendReport(AI_REPLY, { category: 'other' })).rejects.toMatchObject({
    code: 'invalid-argument',
  });
});

test('the 21st report within an hour is refused', async () => {
  for (let count = 0; count < 20; count++) expect(await sendReport(AI_REPLY)).toBe('reported');

  expect(await sendReport(AI_REPLY)).toBe('rate_limited');
});

describe('removeAuthorContent', () => {
  test('deletes the courses, their pages and the reports that quote them', async () => {
    await sendReport({ kind: 'course', courseId: course.id });

    await removeAuthorContent(server, course.ownerId, { keepsPublishedCourses: false });

    expect((await server.firestore.doc(`courses/${course.id}`).get()).exists).toBe(false);
    expect(await readCollection(`courses/${course.id}/cardPages`)).toEqual([]);
    expect(await listOwnReports()).toEqual([]);
  });

  test('can keep a published course without its author', async () => {
    await removeAuthorContent(server, course.ownerId, { keepsPublishedCourses: true });

    expect(await readPublishedCourse(server.firestore, course.id)).toMatchObject({
      ownerId: null,
      authorName: '',
    });
    expect(await fetchCards(course.id)).toHaveLength(10);
  });

  test("deletes the user's own reports and nothing of the reported author", async () => {
    await sendReport({ kind: 'course', courseId: course.id });

    await removeAuthorContent(server, reporterId, { keepsPublishedCourses: false });

    expect(await listOwnReports()).toEqual([]);
    expect(await fetchCards(course.id)).toHaveLength(10);
  });
});
