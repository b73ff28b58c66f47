import { expect, test } from '@playwright/test';

import { openUserDatabase } from '@/data/openUserDatabase';
import { DAY_MS } from '@/domain/localDate';
import { installFakeVoices } from '@/tests/support/browser/installFakeVoices';
import { openSignedInApp } from '@/tests/support/browser/openApp';
import { gradeCards, pressGrade, showAnswer } from '@/tests/support/browser/study';
import { addCourse, COURSE_FIELDS, createSchedule } from '@/tests/support/syncFixtures';

import { captureScreen, t } from './captureScreen';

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

function clickButton(page, key) {
  return page
    .getByRole('button', { name: t(key) })
    .last()
    .click();
}

async function openStudySession(page, prepare) {
  await installFakeVoices(page);
  const { prepared } = await openSignedInApp(page, { prepare });
  await clickButton(page, 'home.review.start');
  await expect(page.getByTestId('card-prompt')).toBeVisible();
  return prepared;
}

test('text cards and the summary', async ({ page }) => {
  await openStudySession(page, ({ database }) => addCourse(database, 3, (index) => SPANISH_CARDS[index]));
  await captureScreen(page, 'study-question');
  await showAnswer(page);
  await captureScreen(page, 'study-answer');

  await clickButton(page, 'common.moreOptions');
  await expect(page.getByText(t('study.menu.suspend'))).toBeVisible();
  await captureScreen(page, 'study-menu');
  await clickButton(page, 'study.grades.helpTitle');
  await expect(page.getByText(t('study.grades.helpMessage'))).toBeVisible();
  await captureScreen(page, 'study-grade-help');
  await clickButton(page, 'common.close');

  await pressGrade(page, 5);
  await gradeCards(page, [2]);
  await showAnswer(page);
  await captureScreen(page, 'study-long-text');
  await pressGrade(page, 4);
  await gradeCards(page, [4]);
  await expect(page.getByTestId('study-summary')).toContainText(t('sync.synced'));
  await captureScreen(page, 'study-summary');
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
  await clickButton(page, 'study.nextCard');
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
  await expect(page.getByText(t('study.notices.card_deleted'))).toBeVisible();
  await captureScreen(page, 'study-card-deleted');

  await showAnswer(page);
  const setItem = await page.evaluateHandle(() => Storage.prototype.setItem);
  await page.evaluate("Storage.prototype.setItem = () => { throw new Error('ENOSPC'); }; undefined");
  await page.getByTestId('grade-4').click();
  await expect(page.getByText(t('study.notices.grade_not_stored'))).toBeVisible();
  await captureScreen(page, 'study-grade-not-stored');

  await setItem.evaluate((original) => void (Storage.prototype.setItem = original));
  await clickButton(page, 'common.moreOptions');
  await clickButton(page, 'study.menu.suspend');
  await expect(page.getByTestId('card-prompt')).toBeHidden();
  await captureScreen(page, 'study-empty');
});

test('the break', async ({ page }) => {
  await openStudySession(page, ({ database }) =>
    addCourse(database, 64, () => ({ schedule: createSchedule() })),
  );
  await gradeCards(page, Array(25).fill(4));
  await expect(page.getByText(t('study.break.title'))).toBeVisible();
  await captureScreen(page, 'study-break');
});
