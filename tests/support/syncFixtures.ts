export const START_TIME = Date.parse('2026-03-02T09:00:00Z');

export const COURSE_FIELDS = { title: 'Kitchen', description: '', langFrom: 'en', langTo: 'es' };

export const CATALOG_COURSE = {
  id: 'spanish-basics',
  title: 'Spanish basics',
  langFrom: 'en',
  langTo: 'es',
  level: 'A1',
  series: null,
  cardKind: 'text',
  premium: false,
  ownerId: null,
  version: 1,
  cardCount: 3,
};

export function createLog(overrides = {}) {
  const reviewedAt = overrides.reviewedAt ?? START_TIME;
  return {
    id: 'log-1',
    reviewItemId: 'card-1',
    courseId: 'course-1',
    grade: 4,
    reviewedAt,
    orderStamp: reviewedAt,
    localDate: '2026-03-02',
    elapsedMs: 3000,
    previousSchedule: null,
    ...overrides,
  };
}

export function createSchedule(overrides = {}) {
  return {
    repetitions: 3,
    easiness: 2.5,
    intervalDays: 10,
    dueAt: START_TIME,
    lastGrade: null,
    lapses: 0,
    state: 'review',
    ...overrides,
  };
}

export function createImportedCards(cardCount, getOverrides = (_index) => ({})) {
  return Array.from({ length: cardCount }, (_, index) => ({
    sourceKey: `key ${index}`,
    front: `front ${index}`,
    back: `back ${index}`,
    ...getOverrides(index),
  }));
}

/** Creates an own course and resolves to its id and a reference to each card, in order. */
export async function addCourse(database, cardCount, getOverrides = undefined) {
  const courseId = await database.createCourse(COURSE_FIELDS);
  await database.importCards(courseId, createImportedCards(cardCount, getOverrides));
  const cards = (await database.listCards(courseId)).map(({ card }) => ({ courseId, cardId: card.id }));
  return { courseId, cards };
}

export function gradeCard(database, reference, grade) {
  return database.gradeCard({ ...reference, grade, elapsedMs: 3000 });
}

/** Everything that two synced devices of one account must agree on. */
export async function readUserData(database) {
  const { profile, courses, activeDates } = database.getSnapshot();
  return {
    profile,
    courses,
    activeDates,
    cards: await Promise.all(courses.map((course) => database.listCards(course.id))),
    dailyStats: await database.listDailyStats({ startDate: '2000-01-01', endDate: '2100-01-01' }),
  };
}

/** Counts the cards one by one, as a reference for the overview's incremental counts. */
export async function countCardsByState(database, now, dayEndsAt) {
  const entries = (await readUserData(database)).cards.flat();
  const activeSchedules = entries
    .filter((entry) => !entry.reviewItem?.isSuspended)
    .map((entry) => entry.reviewItem?.schedule);
  return {
    dueCount: activeSchedules.filter((schedule) => schedule?.dueAt <= now).length,
    dueLaterTodayCount: activeSchedules.filter(
      (schedule) => schedule?.dueAt > now && schedule.dueAt < dayEndsAt,
    ).length,
    unseenCount: activeSchedules.filter((schedule) => !schedule).length,
    studiedCount: entries.filter((entry) => entry.reviewItem?.schedule).length,
  };
}
