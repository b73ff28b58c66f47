import { screen } from '@testing-library/react-native';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/localDate';
import { pressButton } from '@/tests/support/app/controls';
import { advanceTime, launchSignedInApp, setAppState, setOnline } from '@/tests/support/app/launchApp';
import { waitForServerDocuments } from '@/tests/support/app/serverData';
import { gradeCurrentCard } from '@/tests/support/app/study';
import { createStudiedCourse } from '@/tests/support/createStudiedCourse';

const MONDAY_EVENING = Date.parse('2026-03-02T22:15:00Z');

function launchWithCourse(course, options = {}) {
  return launchSignedInApp({
    time: MONDAY_EVENING,
    ...options,
    prepare: (user) => createStudiedCourse(user, course),
  });
}

async function resumeAppAt(device, time) {
  await setAppState('background');
  device.clock.setTime(time);
  await setAppState('active');
}

test('a card graded last evening is due later today and can be reviewed now', async () => {
  const { device, userId } = await launchWithCourse({ cardCount: 1, reviewTimes: [MONDAY_EVENING] });
  await resumeAppAt(device, Date.parse('2026-03-03T07:30:00Z'));
  expect(screen.getByText('1 more due later today')).toBeVisible();

  await pressButton('Review now');
  await gradeCurrentCard(device, 4);
  await waitForServerDocuments(`users/${userId}/reviewItems`, [{ repetitions: 2 }]);
});

test('the new-card allowance renews at local midnight after a 25-hour day', async () => {
  const dayStartTime = Date.parse('2026-10-25T00:00:00+02:00');
  const { device } = await launchWithCourse(
    { cardCount: 25, reviewTimes: Array(10).fill(dayStartTime) },
    { time: dayStartTime, timeZone: 'Europe/Berlin' },
  );

  await advanceTime(device, 24.5 * HOUR_MS);
  expect(screen.getByLabelText('New cards: 0')).toBeVisible();
  await advanceTime(device, 30 * MINUTE_MS);
  expect(screen.getByLabelText('New cards: 10')).toBeVisible();
});

test('resuming on the next day updates the due count, the tab badge and the study queue', async () => {
  const { device } = await launchWithCourse({ cardCount: 12, reviewTimes: Array(12).fill(MONDAY_EVENING) });
  expect(screen.getByText('All caught up')).toBeVisible();

  await resumeAppAt(device, MONDAY_EVENING + DAY_MS + HOUR_MS);
  expect(screen.getByLabelText('Due for review: 12')).toBeVisible();
  expect(screen.getByRole('tab', { name: 'Home, 12 cards due' })).toHaveTextContent(/9\+/);

  await pressButton('Review now');
  expect(await screen.findByText('Card 1 of 12')).toBeVisible();
});

test('a review just after local midnight extends the streak', async () => {
  const time = Date.parse('2026-03-10T00:10:00+02:00');
  const previousNoons = [0, 1, 2, 3, 4].map(
    (dayIndex) => Date.parse('2026-03-05T12:00:00+02:00') + dayIndex * DAY_MS,
  );
  await launchWithCourse(
    { cardCount: 6, reviewTimes: [...previousNoons, time] },
    { time, timeZone: 'Europe/Athens' },
  );

  expect(screen.getByText('6-day streak')).toBeVisible();
});

test('the sync status follows the connection', async () => {
  const { device } = await launchSignedInApp();
  await setOnline(device, false);
  expect(screen.getByText('Offline. You can keep studying.')).toBeVisible();

  await setOnline(device, true);
  expect(await screen.findByText('Everything is synced')).toBeVisible();
});
