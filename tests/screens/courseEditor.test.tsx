import { screen, waitFor, within } from '@testing-library/react-native';

import { dispatchEvent, enterText, openTab, pressButton } from '@/tests/support/app/controls';
import { launchSignedInApp, restartApp, setAppState } from '@/tests/support/app/launchApp';
import { expectListedFronts } from '@/tests/support/app/library';
import { readServerDocuments, waitForServerDocuments } from '@/tests/support/app/serverData';
import { gradeCurrentCard, waitForPrompt } from '@/tests/support/app/study';
import { createCourse } from '@/tests/support/createCourse';
import { createSchedule } from '@/tests/support/syncFixtures';

const FRONT = 'Front (Spanish)';
const BACK = 'Back (English)';
const KITCHEN_ROWS = [
  ['cuchara', 'spoon'],
  ['tenedor', 'fork'],
  ['cuchillo', 'knife'],
];

async function openEditor(rows = KITCHEN_ROWS) {
  const app = await launchSignedInApp({ prepare: ({ database }) => createCourse(database, rows) });
  await openTab('My courses');
  await pressButton(/^Kitchen/);
  return app;
}

async function typeCard(front, back) {
  for (const [label, text] of [
    [FRONT, front],
    [BACK, back],
  ]) {
    await enterText(label, text);
    await dispatchEvent(screen.getByLabelText(label), 'submitEditing');
  }
}

async function resumeDraftAfterRestart(device) {
  await restartApp(device);
  await openTab('My courses');
  await pressButton(/Continue your draft/);
}

async function readProgressShards({ keyValueStorage }) {
  const shardKeys = (await keyValueStorage.getAllKeys()).filter((key) => key.includes('/items/'));
  return (await keyValueStorage.multiGet(shardKeys)).join();
}

test('acceptance check 2: a set created from the empty state is under Own sets and its 3 cards are new', async () => {
  const { device } = await launchSignedInApp();
  await pressButton('Create a set');
  await enterText('Title', 'Kitchen');
  await pressButton('Create set');
  for (const [front, back] of KITCHEN_ROWS) await typeCard(front, back);
  await pressButton('Done');
  await pressButton('Back');

  await openTab('My courses');
  expect(screen.getByText('Own sets')).toBeVisible();
  expect(within(screen.getByTestId('own-course')).getByText('Kitchen')).toBeVisible();
  expect(within(screen.getByTestId('own-course')).getByText('3 new')).toBeVisible();

  await openTab('Home');
  await pressButton('Review now');
  for (const [front] of KITCHEN_ROWS) {
    await waitForPrompt(front);
    await gradeCurrentCard(device, 4);
  }
  expect(await screen.findByTestId('study-summary')).toBeOnTheScreen();
});

test('adds ten cards with only typing and the next key', async () => {
  const fronts = Array.from({ length: 10 }, (_, index) => `palabra ${index}`);
  await openEditor([]);
  await pressButton('Add cards');
  for (const front of fronts) await typeCard(front, 'word');

  await expectListedFronts(fronts);
});

test("restores a new set's draft after a restart", async () => {
  const { device } = await launchSignedInApp();
  await pressButton('Create a set');
  await enterText('Title', 'Kitch');
  await pressButton('Swap the languages');
  await resumeDraftAfterRestart(device);

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Kitch');
  expect(screen.getByLabelText(/^Front.*: English$/)).toBeOnTheScreen();
});

test('restores a half-typed card after a restart, without the card added before it', async () => {
  const { device } = await openEditor([]);
  await pressButton('Add cards');
  await typeCard('olla', 'pot');
  await enterText(FRONT, 'sart');
  await resumeDraftAfterRestart(device);

  expect(await screen.findByLabelText(FRONT)).toHaveDisplayValue('sart');
  expect(screen.getByLabelText(BACK)).toHaveDisplayValue('');
  await expectListedFronts(['olla']);
});

test('shows each invalid side its error and keeps the text', async () => {
  await openEditor([]);
  await pressButton('Add cards');
  await typeCard('a'.repeat(501), '  ');

  expect(await screen.findByText('Too long. The limit is 500 characters.')).toBeOnTheScreen();
  expect(screen.getByText('Fill in this field')).toBeOnTheScreen();
  expect(screen.getByLabelText(FRONT)).toHaveDisplayValue('a'.repeat(501));
});

test('warns of a front that the set already has or that was just added', async () => {
  await openEditor();
  await pressButton('Add cards');
  await typeCard('olla', 'pot');

  await enterText(FRONT, ' CUCHARA');
  expect(await screen.findByText('Already in this set, as “spoon”.')).toBeOnTheScreen();
  await enterText(FRONT, 'Olla');
  expect(await screen.findByText('Already in this set, as “pot”.')).toBeOnTheScreen();
});

test('keeps a card that a full disk refused and adds it on retry', async () => {
  const { device } = await openEditor([]);
  await pressButton('Add cards');
  await enterText(FRONT, 'olla');
  await enterText(BACK, 'pot');
  device.keyValueStorage.capacityBytes = 0;
  await pressButton('Add card');
  expect(await screen.findByText('Not saved: olla')).toBeOnTheScreen();

  device.keyValueStorage.capacityBytes = Infinity;
  await pressButton('Try again');
  await expectListedFronts(['olla']);
});

test('keeps an edit when the user declines to discard it, and saves it', async () => {
  await openEditor();
  await pressButton(/^tenedor/);
  await enterText(FRONT, 'el tenedor');
  await pressButton('Close');
  await pressButton('Keep editing');
  await pressButton('Save');

  await expectListedFronts(['cuchara', 'el tenedor', 'cuchillo']);
});

test('reorders cards with buttons and with a typed position', async () => {
  await openEditor();
  await pressButton('Reorder');
  await pressButton('Move down');
  await expectListedFronts(['tenedor', 'cuchara', 'cuchillo']);

  await enterText('Position', '3');
  await pressButton('Done');
  await expectListedFronts(['tenedor', 'cuchillo', 'cuchara']);
});

test('deleting a set removes its review items on the device and on the server', async () => {
  const { device, userId } = await openEditor([
    ['cuchara', 'spoon', { schedule: createSchedule({ dueAt: 0 }) }],
  ]);
  const reviewItemsPath = `users/${userId}/reviewItems`;
  const [{ id: cardId }] = await readServerDocuments(reviewItemsPath);
  expect(await readProgressShards(device)).toContain(cardId);
  expect(screen.getByText('1 due')).toBeOnTheScreen();

  await pressButton('More options');
  await pressButton('Delete set');
  await pressButton('Delete');
  expect(await screen.findByText('Your courses will live here')).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: /due/ })).toBeNull();

  await setAppState('background');
  await waitForServerDocuments(reviewItemsPath, []);
  await waitFor(async () => expect(await readProgressShards(device)).not.toContain(cardId));
});

describe('from the editor', () => {
  test('"Export as CSV" shares the cards of the set', async () => {
    const { device } = await openEditor();
    await pressButton('More options');
    await pressButton('Export as CSV');

    await waitFor(() =>
      expect(device.sharing.sharedFiles).toMatchObject([
        { fileName: 'Kitchen.csv', text: expect.stringMatching(/cuchara.+tenedor.+cuchillo/s) },
      ]),
    );
  });

  test('"Statistics" opens with the set selected', async () => {
    await openEditor([['cuchara', 'spoon', { schedule: createSchedule({ intervalDays: 30 }) }]]);
    await pressButton('More options');
    await pressButton('Statistics');

    expect(await screen.findByLabelText('Well known: 1')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Kitchen' })).toBeSelected();
  });

  test('"Make cards with AI" opens from an empty set, and Back returns to it', async () => {
    await openEditor([]);
    await pressButton(/^Make cards with AI/);
    expect(await screen.findByLabelText('Topic')).toBeOnTheScreen();

    await pressButton('Back');
    expect(await screen.findByTestId('course-editor')).toBeOnTheScreen();
  });
});
