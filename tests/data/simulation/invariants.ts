import assert from 'node:assert/strict';

import { getNextDayStartTime } from '@/domain/localDate';
import { scheduleReview } from '@/domain/scheduler';
import { CATALOG_COURSE, COURSE_FIELDS, countCardsByState, readUserData } from '@/tests/support/syncFixtures';

import { IMPORTED_SCHEDULE, SCHEDULED_PREFIX } from './userActions';

function listLiveDocuments(collection) {
  return [...collection.values()].filter((document) => !document.isDeleted);
}

function listCountedLogs(account) {
  return [...account.reviewLogs.values()].filter((log) => !log.isVoided);
}

export function checkConfirmedReviews(history, account) {
  assert.ok(account.reviewLogs.size <= history.gradeAttemptCount, 'A grade produced more than one log');
  for (const { log, previousProgress } of history.confirmedReceipts) {
    const storedLog = account.reviewLogs.get(log.id);
    assert.ok(storedLog, `Confirmed log ${log.id} was lost`);
    assert.ok(
      history.isPossibleValue(`isVoided ${log.id}`, false, storedLog.isVoided),
      `An undo of ${log.id} was lost`,
    );
    if (
      storedLog.isVoided ||
      account.cards.get(log.reviewItemId)?.isDeleted ||
      account.courses.get(log.courseId)?.isDeleted
    )
      continue;
    const { lastLogId } = account.reviewItems.get(log.reviewItemId);
    assert.notEqual(lastLogId, previousProgress.lastLogId, `Log ${log.id} lost to a log that it came after`);
  }
}

export function checkSchedules(account) {
  const logs = listCountedLogs(account).sort(
    (first, second) => first.orderStamp - second.orderStamp || (first.id < second.id ? -1 : 1),
  );
  const latestLogs = new Map(logs.map((log) => [log.reviewItemId, log]));
  for (const card of listLiveDocuments(account.cards)) {
    const log = latestLogs.get(card.id);
    const initialSchedule = card.front.startsWith(SCHEDULED_PREFIX) ? IMPORTED_SCHEDULE : null;
    const expectedSchedule = log
      ? scheduleReview(log.previousSchedule, log.grade, log.reviewedAt)
      : initialSchedule;
    assert.deepEqual(account.reviewItems.get(card.id)?.schedule ?? null, expectedSchedule);
  }
}

export function checkConfirmedCreations(history, account) {
  const fronts = listLiveDocuments(account.cards).map((card) => `${card.courseId} ${card.front}`);
  assert.equal(new Set(fronts).size, fronts.length, 'A card was created twice');
  for (const courseId of history.confirmedCourseIds)
    assert.ok(account.courses.has(courseId), 'A course was lost');
  for (const { courseId, front } of history.confirmedCards) {
    const key = `${courseId} ${front}`;
    const mayBeDeleted = account.courses.get(courseId).isDeleted || history.deletedFronts.has(key);
    assert.ok(mayBeDeleted || fronts.includes(key), `Confirmed card "${key}" was lost`);
  }
}

export function checkConfirmedEdits(history, account) {
  const checkValue = (key, initialValue, value) =>
    assert.ok(history.isPossibleValue(key, initialValue, value), `"${key}" must not end as "${value}"`);

  checkValue('displayName', '', account.profile.displayName);
  checkValue('isEnrolled', false, account.enrollments.get(CATALOG_COURSE.id)?.isActive ?? false);
  for (const { id, isDeleted } of [...account.courses.values(), ...account.cards.values()]) {
    checkValue(`isDeleted ${id}`, false, isDeleted);
  }
  for (const { id, title } of listLiveDocuments(account.courses))
    checkValue(`title ${id}`, COURSE_FIELDS.title, title);
  for (const { id, example, note } of listLiveDocuments(account.cards)) {
    checkValue(`example ${id}`, '', example);
    checkValue(`note ${id}`, '', note);
    checkValue(`isSuspended ${id}`, false, account.reviewItems.get(id)?.isSuspended ?? false);
  }
}

export async function checkDeviceEqualsServer({ database, clock }, account) {
  const now = clock.getTime();
  // Before the cards are loaded, as at start-up.
  const { total } = database.getStudyOverview(now);
  const { profile, courses, cards, dailyStats } = await readUserData(database);

  expect(database.getSnapshot().syncStatus).toMatchObject({
    queuedCount: 0,
    rejectedCount: 0,
    errorCode: null,
  });
  expect(account.profile).toMatchObject(profile);
  const enrolledCourses = [...account.enrollments.values()]
    .filter(({ isActive }) => isActive)
    .map(({ course }) => course);
  const mapTitles = (list) => new Map(list.map((course) => [course.id, course.title]));
  assert.deepEqual(
    mapTitles(courses),
    mapTitles([...listLiveDocuments(account.courses), ...enrolledCourses]),
  );

  const ownCards = cards
    .flat()
    .map(({ card }) => card)
    .filter((card) => card.courseId !== CATALOG_COURSE.id);
  const mapCards = (list) => new Map(list.map((card) => [card.id, card]));
  assert.deepEqual(mapCards(ownCards), mapCards(listLiveDocuments(account.cards)));
  for (const { card, reviewItem } of cards.flat())
    assert.deepEqual(reviewItem, account.reviewItems.get(card.id) ?? null);

  const reviewDates = dailyStats.flatMap(({ date, reviewCount }) => Array(reviewCount).fill(date));
  assert.deepEqual(
    reviewDates,
    listCountedLogs(account)
      .map((log) => log.localDate)
      .sort(),
  );
  expect(total).toMatchObject(await countCardsByState(database, now, getNextDayStartTime(now, 'UTC')));
}
