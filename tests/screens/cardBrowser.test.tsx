import { screen, within } from '@testing-library/react-native';

import { toCourseMetadata } from '@/domain/catalog/catalogEntry';
import { DAY_MS } from '@/domain/localDate';
import { enterText, pressButton, pressControl } from '@/tests/support/app/controls';
import { advanceTime, launchSignedInApp } from '@/tests/support/app/launchApp';
import { chooseCourseAction, expectListedFronts } from '@/tests/support/app/library';
import { waitForPrompt } from '@/tests/support/app/study';
import { importTestCourse } from '@/tests/support/catalog';
import { createCourse } from '@/tests/support/createCourse';
import { createSchedule } from '@/tests/support/syncFixtures';

const ROWS = [
  ['azúcar', 'sugar'],
  ['sartén', 'frying pan', { schedule: createSchedule({ dueAt: 0, lapses: 8, easiness: 1.3 }) }],
  ['olla', 'pot', { isSuspended: true }],
];

async function openOwnCourse() {
  await launchSignedInApp({ prepare: ({ database }) => createCourse(database, ROWS) });
  await chooseCourseAction('Kitchen', 'Browse cards');
  await expectListedFronts(['azúcar', 'sartén', 'olla']);
}

async function launchEnrolled(manifestFields) {
  const entry = await importTestCourse({ title: 'Basics', cardCount: 2, ...manifestFields });
  return launchSignedInApp({ prepare: ({ database }) => database.enrollInCourse(toCourseMetadata(entry)) });
}

test('combines the search with the state filter', async () => {
  await openOwnCourse();
  await enterText('Search cards', 'ÁR');
  await expectListedFronts(['azúcar', 'sartén']);

  await pressButton('Due · 1');
  await expectListedFronts(['sartén']);
});

test('marks a card failed eight times and shows its schedule', async () => {
  await openOwnCourse();
  const markers = screen
    .getAllByTestId('card-row')
    .map((row) => within(row).queryByText('Often missed') !== null);
  expect(markers).toEqual([false, true, false]);

  await pressButton(/^sartén/);
  for (const label of ['Next review: Due now', 'Interval: 10 days', 'Ease: 130%', 'Times missed: 8']) {
    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  }
});

test('suspends the selected cards, and undo resumes only those that it changed', async () => {
  await openOwnCourse();
  await pressButton('Select');
  await pressButton('Select all');
  await pressButton('Suspend');
  await screen.findByText('Suspended · 3');

  await pressButton('Undo');
  await pressButton('Suspended · 1');
  await expectListedFronts(['olla']);
});

test('resumes a selected card', async () => {
  await openOwnCourse();
  await pressButton('Select');
  await pressControl('checkbox', /^olla/);
  await pressButton('Resume');

  await pressButton('New · 2');
  await expectListedFronts(['azúcar', 'olla']);
});

test('"Select all" and "Delete" remove only the cards that match the search', async () => {
  await openOwnCourse();
  await enterText('Search cards', 'ar');
  await pressButton('Select');
  await pressButton('Select all');
  await pressButton('Delete');
  expect(await screen.findByText('Delete 2 cards?')).toBeOnTheScreen();
  await pressButton('Delete');

  await pressButton('Show all cards');
  await expectListedFronts(['olla']);
});

test('studies a reversed set back to front', async () => {
  await openOwnCourse();
  await pressControl('switch', 'Study back to front');
  await pressButton('Back');
  await chooseCourseAction('Kitchen', 'Study');

  await waitForPrompt('frying pan');
});

test('hides the cards of a course when it locks, and leads to the Paywall', async () => {
  const { device } = await launchEnrolled({ premium: true });
  await chooseCourseAction('Basics', 'Browse cards');
  await expectListedFronts(['word 1', 'word 2']);

  await advanceTime(device, 4 * DAY_MS);
  await expectListedFronts([]);
  await pressButton('Unlock course');
  expect(await screen.findByTestId('paywall-screen')).toBeOnTheScreen();
});

test('leaves an enrolled course from My courses', async () => {
  await launchEnrolled({});
  await chooseCourseAction('Basics', 'Leave course');
  await pressButton(/^Leave/);

  expect(await screen.findByText('Your courses will live here')).toBeOnTheScreen();
});
