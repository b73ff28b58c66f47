import { expect, test } from '@playwright/test';

import { openUserDatabase } from '@/data/openUserDatabase';
import { toCourseMetadata } from '@/domain/catalog/catalogEntry';
import { DAY_MS } from '@/domain/localDate';
import { importCourseOnSale } from '@/tests/support/billing/accessFixtures';
import { installFakeVoices } from '@/tests/support/browser/installFakeVoices';
import { openSignedInApp } from '@/tests/support/browser/openApp';
import { gradeCards, pressGrade, showAnswer } from '@/tests/support/browser/study';
import { createStudiedCourse } from '@/tests/support/createStudiedCourse';
import { addCourse, COURSE_FIELDS, createSchedule } from '@/tests/support/syncFixtures';

import { captureScreen, t } from './captureScreen';
import { injectFault } from './injectFault';
import { captureScrolledTo, captureWithText, openTab, pressButton, pressRow } from './pageActions';

const SPANISH_CARDS = [
  {
    front: 'la sobremesa',
    back: 'conversation after a meal',
    example: 'La sobremesa duró hasta las seis.',
    note: 'Literally “over the table”.',
    schedule: createSchedule({ dueAt: Date.now() - DAY_MS }),
  },
  { front: 'la cuchara', back: 'spoon' },
  {
    front: 'Se calienta el aceite en una sartén grande y se fríen las patatas a fuego lento. '
      .repeat(3)
      .trim(),
    back: 'Heat the oil in a large pan and fry the potatoes over a low heat. '.repeat(5).trim(),
    note: 'Recipes use the impersonal “se” where English uses the imperative. '.repeat(6).trim(),
  },
];

async function openStudySession(page, prepare) {
  await installFakeVoices(page);
  const { prepared } = await openSignedInApp(page, { prepare });
  await pressButton(page, 'home.review.start');
  await expect(page.getByTestId('card-prompt')).toBeVisible();
  return prepared;
}

test('text cards and the summary', async ({ page }) => {
  await openStudySession(page, ({ database }) => addCourse(database, 3, (index) => SPANISH_CARDS[index]));
  await captureScreen(page, 'study-question');
  await showAnswer(page);
  await captureScreen(page, 'study-answer');

  await pressButton(page, 'common.moreOptions');
  await captureWithText(page, 'study.menu.suspend', 'study-menu');
  await pressRow(page, 'study.grades.helpTitle');
  await captureWithText(page, 'study.grades.helpMessage', 'study-grade-help');
  await pressButton(page, 'common.close');

  await pressGrade(page, 5);
  await gradeCards(page, [2]);
  await showAnswer(page);
  await captureScreen(page, 'study-long-text');
  await pressGrade(page, 4);
  await gradeCards(page, [4]);
  await expect(page.getByTestId('study-summary')).toContainText(t('sync.synced'));
  await captureScreen(page, 'study-summary');
  await captureScrolledTo(page, 'study.summary.failedTitle', 'study-summary-failed-cards');
});

test('other scripts', async ({ page }) => {
  await openStudySession(page, async ({ database, device }) => {
    const japaneseId = await database.createCourse({ ...COURSE_FIELDS, title: 'Kanji', langTo: 'ja' });
    await database.addCard(japaneseId, {
      front: '図書館',
      back: 'library',
      example: '図書館で本を借ります。',
    });
    device.clock.setTime(Date.now());
    const arabicId = await database.createCourse({ ...COURSE_FIELDS, title: 'Greetings', langTo: 'ar' });
    await database.addCard(arabicId, {
      front: 'صباح الخير!',
      back: 'Good morning!',
      example: 'صباح الخير يا صديقي!',
    });
  });
  await captureScreen(page, 'study-japanese');
  await pressButton(page, 'study.nextCard');
  await expect(page.getByTestId('card-prompt')).toHaveText('صباح الخير!');
  await showAnswer(page);
  await captureScreen(page, 'study-arabic');
});

test('a deleted card, a full disk and an empty queue', async ({ page, context }) => {
  const { device, userId, courseId, cards } = await openStudySession(page, async (user) => ({
    ...user,
    ...(await addCourse(user.database, 2, (index) => SPANISH_CARDS[index])),
  }));
  await context.setOffline(true);
  const otherDatabase = await openUserDatabase({ ...device, userId });
  await otherDatabase.deleteCards(courseId, [cards[0].cardId]);
  await otherDatabase.sync();
  await context.setOffline(false);
  await captureWithText(page, 'study.notices.card_deleted', 'study-card-deleted');

  await showAnswer(page);
  const removeFault = await injectFault(page, 'Storage.prototype.setItem', 'ENOSPC');
  await page.getByTestId('grade-4').click();
  await captureWithText(page, 'study.notices.grade_not_stored', 'study-grade-not-stored');

  await removeFault();
  await pressButton(page, 'common.moreOptions');
  await pressRow(page, 'study.menu.suspend');
  await expect(page.getByTestId('card-prompt')).toBeHidden();
  await captureScreen(page, 'study-empty');
});

test('the daily goal is reached', async ({ page }) => {
  await openSignedInApp(page, {
    profile: { dailyGoal: 10 },
    prepare: (user) => createStudiedCourse(user, { cardCount: 10, reviewTimes: Array(10).fill(Date.now()) }),
  });
  await openTab(page, 'myCourses');
  await pressButton(page, 'courseEditor.actions.import');
  await page.getByLabel(t('import.source.pasteLabel')).fill('la marea\ttide\nla ola\twave');
  await pressButton(page, 'common.continue');
  await pressButton(page, 'import.preview.submit', { count: 2 });
  await pressButton(page, 'import.result.study');
  await captureWithText(page, 'study.empty.goalReached', 'study-goal-reached');
});

test('one of two courses locks during the session', async ({ page, context }) => {
  const course = await importCourseOnSale({ title: 'Business English', cardCount: 3 });
  await page.clock.install();
  await installFakeVoices(page);
  await openSignedInApp(page, {
    prepare: async ({ database }) => {
      await addCourse(database, 2, (index) => SPANISH_CARDS[index]);
      await database.enrollInCourse(toCourseMetadata(course));
    },
  });
  await expect(page.getByLabel(t('home.review.new'))).toContainText(/[4٤]/);
  await pressButton(page, 'home.review.start');
  await expect(page.getByTestId('card-prompt')).toBeVisible();
  await context.setOffline(true);
  await page.clock.fastForward(4 * DAY_MS);
  await captureWithText(page, 'study.locked.message', 'study-course-locked');
});

test('the break', async ({ page }) => {
  await openStudySession(page, ({ database }) =>
    addCourse(database, 64, () => ({ schedule: createSchedule() })),
  );
  await gradeCards(page, Array(25).fill(4));
  await captureWithText(page, 'study.break.title', 'study-break');
});
