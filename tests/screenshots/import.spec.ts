import { expect, test } from '@playwright/test';

import { createAnkiPackage } from '@/dev/fixtures/ankiPackage';
import { chooseFile } from '@/tests/support/browser/chooseFile';
import { openSignedInApp } from '@/tests/support/browser/openApp';

import { captureScreen, t } from './captureScreen';
import { captureWithText, openTab, pressButton } from './pageActions';

const WORD_LIST = `Spanish,English,Example,Tags
la marea,tide,La marea sube por la tarde.,coast
el faro,lighthouse,El faro guía a los barcos.,coast
la orilla,"shore, bank",Paseamos por la orilla.,coast
el muelle,,,harbour
la ola,wave,,coast
la ola,wave,,coast`;

const REVIEW_CARD = { type: 2, queue: 2, due: 40, ivl: 30, factor: 2500, reps: 5 };
const NOTES = [
  { fields: ['madrugar [sound:madrugar.mp3]', 'to get up early'], cards: [REVIEW_CARD] },
  { noteType: 'cloze', fields: ['Ojalá {{c1::llueva::llover}} mañana.', ''], cards: [REVIEW_CARD] },
  { fields: ['aprovechar', 'to make the most of'], cards: [{ ...REVIEW_CARD, queue: -1 }] },
  { fields: ['<img src="nadar.jpg">', 'nadar'] },
];

function getButton(page, name) {
  return page.getByRole('button', { name }).last();
}

async function captureSheet(page, button, name) {
  await button.click();
  const closeButton = getButton(page, t('common.close'));
  await expect(closeButton).toBeVisible();
  await captureScreen(page, name);
  await closeButton.click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test.beforeEach(async ({ page }) => {
  await openSignedInApp(page);
  await openTab(page, 'myCourses');
  await pressButton(page, 'courseEditor.actions.import');
  await expect(getButton(page, t('import.source.chooseFile'))).toBeVisible();
});

test('import of a word list', async ({ page }) => {
  const chooseButton = getButton(page, t('import.source.chooseFile'));
  await captureScreen(page, 'import-source');

  await chooseFile(chooseButton, 'La costa.csv', Buffer.from(WORD_LIST, 'latin1'));
  await captureWithText(page, 'import.errors.invalid_encoding', 'import-refused');

  await chooseFile(chooseButton, 'La costa.csv', WORD_LIST);
  const submitButton = getButton(page, t('import.preview.submit', { count: 4 }));
  await expect(submitButton).toBeVisible();
  await captureScreen(page, 'import-preview');
  await captureSheet(page, page.getByTestId('import-destination'), 'import-destination');
  await captureSheet(page, getButton(page, t('import.skipped.reasons.empty_back')), 'import-skipped-rows');
  await captureSheet(page, getButton(page, t('import.separators.title')), 'import-separators');
  await captureScreen(page, 'import-columns');
  await captureSheet(page, getButton(page, 'Tags'), 'import-column-role');

  await submitButton.click();
  await expect(getButton(page, t('import.result.study'))).toBeVisible();
  await captureScreen(page, 'import-result');
});

test('import of an Anki package', async ({ page }) => {
  // Delaying SQLite's download keeps the progress screen open until it has been captured.
  const sqliteRoute = new Promise((resolve) => page.route('**/*.wasm', resolve));
  await chooseFile(
    getButton(page, t('import.source.chooseFile')),
    'Verbos.apkg',
    await createAnkiPackage({ notes: NOTES }),
  );
  await expect(getButton(page, t('common.cancel'))).toBeVisible();
  await captureScreen(page, 'import-progress');

  await (await sqliteRoute).continue();
  await expect(getButton(page, t('import.preview.submit', { count: 3 }))).toBeVisible();
  await captureScreen(page, 'import-package');
});
