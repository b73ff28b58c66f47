import { loadBacklogProgress, loadBacklogProposals } from '@/data/backlogQueries';
import { countPlanDays, proposeBacklogPlans, shouldOfferBacklogPlan } from '@/domain/backlog/planning';
import { addDays, DAY_MS } from '@/domain/localDate';
import { createReviewItem } from '@/domain/reviewItem';
import { createCourse } from '@/tests/support/createCourse';
import { createScheduledCards } from '@/tests/support/createScheduledCards';
import { openLocalDevice } from '@/tests/support/localDevice';
import { createSchedule } from '@/tests/support/syncFixtures';

const TODAY = '2026-03-02';
const NOW = Date.parse(`${TODAY}T09:00Z`);

/** After three weeks away `dueCount` cards are due, and as many fall due in the next three weeks. */
async function openBacklog(dueCount) {
  const { device, database } = await openLocalDevice({ time: NOW });
  await createCourse(
    database,
    createScheduledCards({ cardCount: 2 * dueCount, firstDueAt: NOW - 21 * DAY_MS + 1, dayCount: 42 }),
  );
  await database.sync();
  const { plans } = await loadBacklogProposals(database, device.clock);
  return { clock: device.clock, database, plans };
}

/** Reviews what is due now, fails one card in four, and repeats each failed card. */
async function reviewDueCards(database) {
  for (const [index, entry] of (await database.buildStudyQueue()).entries()) {
    if (index % 4 === 2) await database.gradeCard({ ...entry, grade: 1, elapsedMs: 5000 });
    await database.gradeCard({ ...entry, grade: 4, elapsedMs: 5000 });
  }
}

async function followPlan({ clock, database }, backlogPlan) {
  await database.updateProfile({ backlogPlan });
  const dayCount = countPlanDays(database.getStudyOverview(clock.getTime()).today.date, backlogPlan.endDate);
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex++) {
    if (dayIndex > 0) clock.setTime(clock.getTime() + DAY_MS);
    expect((await loadBacklogProgress(database, clock)).isOnSchedule).toBe(true);
    await reviewDueCards(database);
  }
  return database.getStudyOverview(clock.getTime()).total;
}

test.each([
  [99, 7, false],
  [100, 3, true],
  [100, 2, false],
  [499, 0, false],
  [500, 0, true],
])('with %d due cards and %d missed days, a plan is offered: %s', (dueCount, missedDayCount, isExpected) => {
  const activeDates = new Set(
    Array.from({ length: 30 }, (_, index) => addDays(TODAY, -1 - missedDayCount - index)),
  );
  expect(shouldOfferBacklogPlan(dueCount, activeDates, TODAY)).toBe(isExpected);
});

test.each(['2026-03-08', '2026-03-15', '2026-03-31'])(
  'the plan for 1,500 cards that ends on %s leaves none due',
  async (endDate) => {
    const backlog = await openBacklog(1500);
    const counts = await followPlan(
      backlog,
      backlog.plans.find((plan) => plan.endDate === endDate),
    );
    expect(counts.totalDueCount).toBe(0);
  },
);

test('after missed days the plan is behind schedule, and a higher limit keeps its dates', async () => {
  const backlog = await openBacklog(200);
  const { clock, database } = backlog;
  const plan = backlog.plans[1];
  await database.updateProfile({ backlogPlan: plan });
  clock.setTime(NOW + 4 * DAY_MS);
  expect((await loadBacklogProgress(database, clock)).isOnSchedule).toBe(false);

  const { plans } = await loadBacklogProposals(database, clock);
  const adjustedPlan = plans.find(({ endDate }) => endDate === plan.endDate);
  expect(adjustedPlan.startDate).toBe(TODAY);
  expect(adjustedPlan.dailyReviewLimit).toBeGreaterThan(plan.dailyReviewLimit);
  expect((await followPlan(backlog, adjustedPlan)).totalDueCount).toBe(0);
});

test('reviews made today before the plan starts raise its limit', () => {
  const item = { ...createReviewItem({ courseId: 'course', cardId: 'card' }), schedule: createSchedule() };
  const [limitWithoutReviews, limitAfterReviews] = [0, 90].map(
    (reviewedTodayCount) =>
      proposeBacklogPlans(
        { items: Array(300).fill(item), today: TODAY, timeZone: 'UTC', reviewedTodayCount },
        300,
        null,
      )[0].dailyReviewLimit,
  );
  expect(limitAfterReviews).toBeGreaterThan(limitWithoutReviews);
});

test('a slow plan is found although some higher limits end on a peak of repeated cards', async () => {
  const { device, database } = await openLocalDevice({ time: NOW });
  await createCourse(
    database,
    createScheduledCards({ cardCount: 640, firstDueAt: NOW - 21 * DAY_MS, dayCount: 25 }),
  );
  const { plans } = await loadBacklogProposals(database, device.clock);
  expect(plans.map(({ endDate }) => endDate)).toEqual(['2026-03-08', '2026-03-15', '2026-03-31']);
});

test('a plan has no progress after its end date', async () => {
  const { clock, database, plans } = await openBacklog(100);
  await database.updateProfile({ backlogPlan: plans[0] });
  clock.setTime(NOW + 3 * DAY_MS);
  expect(await loadBacklogProgress(database, clock)).toBeNull();
});

test('a sample of a large backlog gives nearly the limit that all its cards give', async () => {
  const { device, database } = await openLocalDevice({ time: NOW });
  await createCourse(
    database,
    createScheduledCards({ cardCount: 6000, firstDueAt: NOW - 21 * DAY_MS, dayCount: 20 }),
  );
  const backlog = {
    items: await database.listReviewItems(),
    today: TODAY,
    timeZone: 'UTC',
    reviewedTodayCount: 0,
  };

  const [plan] = (await loadBacklogProposals(database, device.clock)).plans;

  const [expectedPlan] = proposeBacklogPlans(backlog, 6000, null);
  expect(Math.abs(plan.dailyReviewLimit / expectedPlan.dailyReviewLimit - 1)).toBeLessThan(0.1);
});
