import { expect, test } from '@playwright/test';

import { toCourseMetadata } from '@/domain/catalog/catalogEntry';
import { MIN_SEARCHABLE_COURSE_COUNT } from '@/domain/courseList';
import { DAY_MS } from '@/domain/localDate';
import { installFakeVoices } from '@/tests/support/browser/installFakeVoices';
import { openSignedInApp } from '@/tests/support/browser/openApp';
import { importTestCourse } from '@/tests/support/catalog';
import { createCourse } from '@/tests/support/createCourse';
import { createSchedule } from '@/tests/support/syncFixtures';

import { captureScreen, t } from './captureScreen';
import { captureWithText, openTab, pressButton, pressRow, suspendRequests } from './pageActions';

function scheduleIn(dayCount, fields = {}) {
  return { schedule: createSchedule({ dueAt: Date.now() + dayCount * DAY_MS, ...fields }) };
}

const KITCHEN_ROWS = [
  ['la cuchara', 'spoon', scheduleIn(12)],
  [
    'la sartén',
    'frying pan',
    {
      ...scheduleIn(-1, { state: 'learning', lapses: 9, repetitions: 0, intervalDays: 1, easiness: 1.3 }),
      example: 'Calienta el aceite en la sartén.',
      note: 'Often masculine in Latin America.',
    },
  ],
  ['el tenedor', 'fork', scheduleIn(1)],
  ['el azúcar', 'sugar', scheduleIn(-2)],
  ['el fregadero', 'kitchen sink', { isSuspended: true }],
  [
    '¿Me pasas la sal, por favor? Creo que a esta sopa le falta un poco.',
    'Can you pass me the salt, please? I think this soup needs a little more.',
  ],
  ['hervir', 'to boil', scheduleIn(400)],
  ['el horno', 'oven'],
  ['la nevera', 'fridge'],
  ['el cuchillo', 'knife'],
];

function createKitchen({ database }) {
  return createCourse(database, KITCHEN_ROWS, { description: 'Words for cooking with my flatmates.' });
}

async function chooseMenuItem(page, name) {
  const item = page.getByRole('dialog').getByRole('button', { name });
  await item.click();
  await expect(page.locator('[role=dialog] button', { hasText: name })).toHaveCount(0);
}

async function openMyCourses(page, prepare) {
  await openSignedInApp(page, { prepare });
  await openTab(page, 'myCourses');
}

async function openBrowser(page, title) {
  await pressButton(page, 'courseEditor.optionsFor', { name: title });
  await chooseMenuItem(page, t('courseEditor.actions.browse'));
}

test('a new set', async ({ page }) => {
  await openMyCourses(page);
  await captureScreen(page, 'my-courses-empty');
  await pressButton(page, 'myCourses.createSet');
  await pressButton(page, 'courseEditor.course.create');
  await captureScreen(page, 'editor-new-invalid');
  await page.getByTestId('course-title-input').fill('Kitchen');
  await pressButton(page, 'common.back');
  await captureScreen(page, 'my-courses-draft');
  await pressRow(page, 'myCourses.resumeDraft');
  await captureScreen(page, 'editor-new-draft');

  await pressButton(page, 'courseEditor.course.create');
  await page.getByTestId('card-front-input').fill('la cuchara');
  await captureScreen(page, 'editor-add-first');
  await pressButton(page, 'common.close');
  await captureScreen(page, 'editor-discard');
  await pressButton(page, 'common.discard');
  await expect(page.getByTestId('card-front-input')).toHaveCount(0);
  await captureScreen(page, 'editor-empty');
});

test('a search among many sets', async ({ page }) => {
  await openMyCourses(page, async ({ database }) => {
    for (let index = 1; index <= MIN_SEARCHABLE_COURSE_COUNT; index++) {
      await createCourse(database, [], { title: `Lesson ${index}` });
    }
  });
  await page.getByLabel(t('myCourses.search')).fill('paella');
  await captureWithText(page, 'myCourses.noMatch.title', 'my-courses-no-match');
});

test('the editor', async ({ page }) => {
  await openMyCourses(page, createKitchen);
  await page.getByTestId('own-course').getByText('Kitchen').click();
  await expect(page.getByTestId('card-row').first()).toBeAttached();
  await captureScreen(page, 'editor');

  await pressButton(page, 'common.moreOptions');
  await captureScreen(page, 'editor-menu');
  await chooseMenuItem(page, t('courseEditor.actions.delete'));
  await captureScreen(page, 'editor-delete');
  await pressButton(page, 'common.cancel');
  await pressButton(page, 'common.moreOptions');
  await chooseMenuItem(page, t('courseEditor.course.edit'));
  await captureScreen(page, 'editor-details');
  await pressButton(page, 'common.close');

  await page.getByText('la sartén').click();
  await captureScreen(page, 'editor-card');
  await pressButton(page, 'common.close');
  await pressButton(page, 'courseEditor.optionsFor', { name: 'la sartén' });
  await captureScreen(page, 'editor-card-menu');
  await chooseMenuItem(page, t('courseEditor.card.move'));
  await pressButton(page, 'courseEditor.move.down');
  await pressButton(page, 'courseEditor.move.down');
  await captureScreen(page, 'editor-reorder');
  await pressButton(page, 'common.done');

  await pressButton(page, 'courseEditor.entry.title');
  await page.getByTestId('card-front-input').fill('la olla');
  await page.getByTestId('card-back-input').fill('pot');
  await page.getByTestId('save-card').click();
  await page.getByTestId('card-front-input').fill('El horno');
  await expect(page.getByTestId('duplicate-warning')).toBeAttached();
  await captureScreen(page, 'editor-add-duplicate');
});

test('the card browser', async ({ page }) => {
  await installFakeVoices(page);
  await openMyCourses(page, createKitchen);
  await openBrowser(page, 'Kitchen');
  await expect(page.getByTestId('card-row').first()).toBeAttached();
  await captureScreen(page, 'browser');
  await page.getByText('la sartén', { exact: true }).click();
  await captureScreen(page, 'browser-card');
  await pressButton(page, 'common.close');

  await pressButton(page, 'cardBrowser.select');
  await page.getByRole('checkbox', { name: 'la sartén' }).click();
  await page.getByRole('checkbox', { name: 'el fregadero' }).click();
  await captureScreen(page, 'browser-selection');
  await pressButton(page, 'cardBrowser.actions.suspend');
  await page.getByLabel(t('cardBrowser.search')).fill('paella');
  await captureWithText(page, 'cardBrowser.noMatch.title', 'browser-no-match');
});

test('enrolled, downloaded and locked courses', async ({ page, context }) => {
  const languages = { langFrom: 'en', langTo: 'es' };
  const entries = await Promise.all([
    importTestCourse({ ...languages, title: 'Business Spanish', cardCount: 20, premium: true }),
    importTestCourse({ ...languages, title: 'Spanish for travel', cardCount: 4 }),
  ]);
  await openMyCourses(page, async ({ database }) => {
    await createKitchen({ database });
    for (const entry of entries) {
      await database.enrollInCourse(toCourseMetadata(entry));
    }
  });
  await expect(
    page.getByTestId('enrolled-course').getByText(t('home.courses.new', { count: 4 })),
  ).toBeAttached();
  await captureScreen(page, 'my-courses');
  await pressButton(page, 'courseEditor.optionsFor', { name: 'Business Spanish' });
  await captureScreen(page, 'my-courses-menu');
  await pressButton(page, 'common.close');

  await page
    .getByTestId('enrolled-course')
    .filter({ hasText: 'Spanish for travel' })
    .getByTestId('download-course')
    .click();
  await pressRow(page, 'myCourses.sections.enrolled.title');
  await expect(page.getByTestId('downloaded-course').getByTestId('download-state-ready')).toBeAttached();
  await captureScreen(page, 'my-courses-downloaded');

  await page.clock.install({ time: Date.now() + 4 * DAY_MS });
  await page.reload();
  await openTab(page, 'myCourses');
  await context.setOffline(true);
  await captureWithText(page, 'myCourses.offline', 'my-courses-locked-offline');
  await openBrowser(page, 'Business Spanish');
  await captureScreen(page, 'browser-locked');
});

test('a course whose cards are not stored yet', async ({ page, context }) => {
  const entry = await importTestCourse({ langFrom: 'en', langTo: 'es', title: 'Spanish at work' });
  const settleRequests = await suspendRequests(page, '**/getCourseCards');
  await openMyCourses(page, ({ database }) => database.enrollInCourse(toCourseMetadata(entry)));
  await openBrowser(page, entry.title);
  await captureScreen(page, 'browser-loading');

  await context.setOffline(true);
  await settleRequests('abort');
  await captureWithText(page, 'study.empty.notStoredTitle', 'browser-offline');
});
