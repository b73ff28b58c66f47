import { test } from '@playwright/test';

import { toCourseMetadata } from '@/domain/catalog/catalogEntry';
import { addDays, DAY_MS, getLocalDate } from '@/domain/localDate';
import { openSignedInApp } from '@/tests/support/browser/openApp';
import { gradeCards } from '@/tests/support/browser/study';
import { importTestCourse } from '@/tests/support/catalog';
import { createCourse } from '@/tests/support/createCourse';
import { createScheduledCards } from '@/tests/support/createScheduledCards';
import { createSchedule } from '@/tests/support/syncFixtures';
import { writeReviewHistory } from '@/tests/support/writeReviewHistory';

import { captureScreen, t } from './captureScreen';
import { captureScrolledTo, captureWithTestId, pressButton, pressRow } from './pageActions';

const TODAY = getLocalDate(Date.now(), 'UTC');
const HARD_WORDS = [
  ['el fregadero', 'sink'],
  ['la sartén', 'frying pan'],
  ['el cucharón', 'ladle'],
  ['hervir a fuego lento', 'to simmer'],
  ['el colador', 'strainer'],
];

async function createHistory(user) {
  const cards = createScheduledCards({ cardCount: 210, firstDueAt: Date.now() - DAY_MS, dayCount: 44 });
  const verbsId = await createCourse(user.database, cards, { title: 'Everyday verbs' });
  await createCourse(user.database, [
    ...HARD_WORDS.map(([front, back], index) => [
      front,
      back,
      {
        schedule: createSchedule({
          lapses: 9 - index,
          state: 'learning',
          dueAt: Date.now() + index * DAY_MS,
        }),
      },
    ]),
    ...createScheduledCards({ cardCount: 70, firstDueAt: Date.now(), dayCount: 9 }),
    ...Array.from({ length: 60 }, (_, index) => [`word ${index}`, `meaning ${index}`]),
  ]);

  const dayOffsets = [...Array(70).keys(), 150, 400].filter((offset) => offset < 12 || offset % 17 !== 12);
  const reviewCounts = dayOffsets.map((offset) => [addDays(TODAY, -offset), 14 + ((40 + offset * 37) % 83)]);
  await writeReviewHistory(user, verbsId, Object.fromEntries(reviewCounts));
}

test('settings', async ({ page, context }) => {
  const entry = await importTestCourse({ title: 'Spanish in Pictures', cardKind: 'image', cardCount: 4 });
  await openSignedInApp(page, {
    prepare: async ({ database }) => {
      await database.enrollInCourse(toCourseMetadata(entry));
      await createCourse(database, HARD_WORDS);
    },
  });
  await pressButton(page, 'home.profile');
  await captureWithTestId(page, 'settings-screen', 'settings');
  await captureScrolledTo(page, 'settings.sections.sound', 'settings-preferences');
  await captureScrolledTo(page, 'settings.sections.account', 'settings-account');
  await captureScrolledTo(page, 'settings.sections.data', 'settings-data');

  await pressRow(page, 'settings.storage.title');
  await page.getByTestId('download-course').click();
  await captureWithTestId(page, 'download-state-ready', 'storage');
  await pressButton(page, 'common.back');
  await pressRow(page, 'settings.credits.title');
  await captureWithTestId(page, 'credits-screen', 'credits');
  await pressButton(page, 'common.back');

  await context.setOffline(true);
  await pressRow(page, 'settings.dailyGoal');
  await page.getByRole('radio', { name: t('onboarding.dailyGoal.intensive') }).click();
  await captureScreen(page, 'settings-daily-goal');
  await pressButton(page, 'common.done');
  await page.getByTestId('sign-out').click();
  await captureScrolledTo(page, 'settings.signOut.unsyncedTitle', 'settings-sign-out');
});

test('statistics and storage of a new account', async ({ page }) => {
  await openSignedInApp(page);
  await pressButton(page, 'home.profile');
  await pressRow(page, 'statistics.title');
  await captureWithTestId(page, 'statistics-screen', 'statistics-empty');
  await pressButton(page, 'common.back');
  await pressRow(page, 'settings.storage.title');
  await captureWithTestId(page, 'storage-screen', 'storage-empty');
});

test('reminders', async ({ page }) => {
  await openSignedInApp(page, { prepare: ({ database }) => createCourse(database, HARD_WORDS.slice(0, 2)) });
  await pressButton(page, 'home.review.start');
  await gradeCards(page, [4, 5]);
  await captureWithTestId(page, 'reminder-offer', 'reminders-offer');
  await pressButton(page, 'reminders.offer.accept');
  await pressButton(page, 'reminders.offer.customize');
  await page.getByRole('checkbox').last().click();
  await captureScreen(page, 'reminders');

  await page.getByTestId('reminder-time').first().click();
  await page.getByRole('checkbox', { name: t('reminders.applyToAll') }).click();
  await captureScreen(page, 'reminders-time');

  await page.evaluate(() => localStorage.setItem('notificationPermission', 'denied'));
  await page.reload();
  await pressButton(page, 'home.profile');
  await pressRow(page, 'reminders.title');
  await captureWithTestId(page, 'reminders-screen', 'reminders-denied');
  await page.getByRole('switch', { name: t('reminders.toggle') }).click();
  await captureScreen(page, 'reminders-off');
});

test('statistics', async ({ page }) => {
  await openSignedInApp(page, { prepare: createHistory });
  await page.getByTestId('streak-card').click();
  await captureWithTestId(page, 'hardest-cards', 'statistics');
  await pressButton(page, 'statistics.calendar.previous');
  await captureScreen(page, 'statistics-previous-month');
  await page.getByRole('slider', { name: t('statistics.reviews'), exact: true }).click();
  await captureScrolledTo(page, 'statistics.sections.activity', 'statistics-activity');
  await page.getByTestId('retention-card').evaluate((node) => node.scrollIntoView());
  await captureScreen(page, 'statistics-cards');
  await captureScrolledTo(page, 'statistics.hardest.title', 'statistics-hardest');
});

test('backlog plan', async ({ page }) => {
  const cards = createScheduledCards({ cardCount: 640, firstDueAt: Date.now() - 21 * DAY_MS, dayCount: 25 });
  await openSignedInApp(page, {
    prepare: ({ database }) => createCourse(database, cards, { title: 'Everyday verbs' }),
  });
  await captureWithTestId(page, 'backlog-offer');
  await pressButton(page, 'backlog.offer.action');
  await captureScrolledTo(page, 'backlog.choose.start', 'backlog-choice');
  await pressButton(page, 'backlog.choose.start');
  await captureWithTestId(page, 'backlog-progress');

  await page.clock.setSystemTime(Date.now() + 9 * DAY_MS);
  await page.reload();
  await pressButton(page, 'backlog.progress.view');
  await captureScrolledTo(page, 'backlog.progress.adjust', 'backlog-behind');
});

test('completed backlog plan', async ({ page }) => {
  await openSignedInApp(page, {
    profile: {
      backlogPlan: { dailyReviewLimit: 50, startDate: addDays(TODAY, -5), endDate: addDays(TODAY, 1) },
    },
    prepare: ({ database }) => createCourse(database, HARD_WORDS),
  });
  await captureWithTestId(page, 'backlog-complete');
});
