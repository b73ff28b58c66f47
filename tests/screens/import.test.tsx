import { screen, waitFor } from '@testing-library/react-native';

import { COLLECTION_CREATED_AT, createAnkiPackage } from '@/dev/fixtures/ankiPackage';
import { DAY_MS } from '@/domain/localDate';
import { enterText, openTab, pressButton, pressControl } from '@/tests/support/app/controls';
import {
  finishStepTransition,
  launchSignedInApp,
  restartApp,
  setOnline,
} from '@/tests/support/app/launchApp';
import { COURSE_FIELDS } from '@/tests/support/syncFixtures';

async function openImportScreen(options = {}) {
  const app = await launchSignedInApp(options);
  await pressButton(/Import your cards/);
  return app;
}

async function waitForStep(buttonName) {
  await screen.findByRole('button', { name: buttonName });
  await finishStepTransition();
}

test('an Anki deck imported offline keeps its due cards across a restart', async () => {
  const reviewCard = { type: 2, queue: 2, ivl: 30, factor: 2500, reps: 4 };
  const notes = [
    { fields: ['la marea', 'tide'], cards: [{ ...reviewCard, due: 99 }] },
    { fields: ['el faro', 'lighthouse'], cards: [{ ...reviewCard, due: 120 }] },
    { fields: ['la ola', 'wave'], cards: [{ ...reviewCard, due: 99, queue: -1 }] },
    { fields: ['<img src="boat.png">', 'el barco'] },
  ];
  const { device } = await openImportScreen({ time: COLLECTION_CREATED_AT + 100 * DAY_MS });
  await setOnline(device, false);

  device.documentPicker.queueFile('La_costa.apkg', await createAnkiPackage({ notes }));
  await pressButton('Choose a file');
  expect(await screen.findByText('3 cards keep their Anki schedule')).toBeOnTheScreen();
  expect(screen.getByText('Needs a picture or audio')).toBeOnTheScreen();
  await finishStepTransition();
  await pressButton('Import 3 cards');
  expect(await screen.findByText('3 cards added')).toBeOnTheScreen();
  await restartApp(device);

  expect(await screen.findByRole('tab', { name: 'Home, 1 card due' })).toBeOnTheScreen();
  expect(screen.getByText('La costa')).toBeOnTheScreen();
});

test('pasted text is studied with the columns that the user chose', async () => {
  await openImportScreen();

  await enterText('Or paste a list', 'tide\tla marea\nwave\tla ola');
  await pressButton('Continue');
  await waitForStep('Import 2 cards');
  await pressButton(/^Column 2/);
  await pressControl('radio', 'Front');
  await pressButton('Import 2 cards');
  await waitForStep('Study now');
  await pressButton('Study now');

  expect(await screen.findByRole('button', { name: 'Show answer' })).toBeOnTheScreen();
  expect(screen.getByText('la marea')).toBeOnTheScreen();
});

test('a double tap on Continue stops at the preview', async () => {
  await openImportScreen();
  await enterText('Or paste a list', 'la marea\ttide\nla ola\twave');

  await pressButton('Continue');
  await pressButton('Import 2 cards');

  expect(screen.getByRole('button', { name: 'Import 2 cards' })).toBeEnabled();
});

test('a refused file says how to save it and keeps the pasted text', async () => {
  const { device } = await openImportScreen();
  await enterText('Or paste a list', 'la ola, wave');

  device.documentPicker.queueFile('words.csv', Buffer.from('el niño,child', 'latin1'));
  await pressButton('Choose a file');
  expect(await screen.findByText(/choose Save As, then “CSV UTF-8”/)).toBeOnTheScreen();
  await pressButton('Back');
  await pressButton('Keep editing');

  expect(await screen.findByDisplayValue('la ola, wave')).toBeOnTheScreen();
});

test('a course exported as CSV adds nothing when it is imported back', async () => {
  const { device } = await launchSignedInApp({
    prepare: async ({ database }) =>
      database.addCard(await database.createCourse(COURSE_FIELDS), { front: '-ero', back: '=maker' }),
  });
  await openTab('My courses');
  await pressButton('Options for “Kitchen”');
  await pressButton('Export as CSV');
  await waitFor(() => expect(device.sharing.sharedFiles).toMatchObject([{ fileName: 'Kitchen.csv' }]));

  device.documentPicker.queueFile('Kitchen.csv', device.sharing.sharedFiles[0].text);
  await pressButton('Import cards');
  await pressButton('Choose a file');
  await waitForStep(/· New set$/);
  await pressButton(/· New set$/);
  await pressControl('radio', /^Kitchen/);

  expect(await screen.findByText('All of these cards are already in this set.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Nothing to import' })).toBeDisabled();
});
