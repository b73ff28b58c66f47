import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DAY_MS } from '@/domain/localDate';
import { toUtcDate } from '@/domain/timeOfDay';
import { dispatchEvent, pressButton, pressControl, waitForTextContent } from '@/tests/support/app/controls';
import {
  advanceTime,
  finishStepTransition,
  launchApp,
  launchSignedInApp,
  setAppState,
  terminateApp,
} from '@/tests/support/app/launchApp';
import { gradeCurrentCard, waitForPrompt } from '@/tests/support/app/study';
import { createCourse } from '@/tests/support/createCourse';
import { createScheduledCards } from '@/tests/support/createScheduledCards';
import { createSchedule } from '@/tests/support/syncFixtures';
import { writeReviewHistory } from '@/tests/support/writeReviewHistory';

const MONDAY_MORNING = Date.parse('2026-03-02T08:00Z');

function launchWithCards(rows) {
  return launchSignedInApp({ time: MONDAY_MORNING, prepare: ({ database }) => createCourse(database, rows) });
}

describe('reminders', () => {
  async function finishStudySession(device) {
    await pressButton('Review now');
    await gradeCurrentCard(device, 4);
    await screen.findByTestId('study-summary');
  }

  async function acceptReminderOffer(device) {
    await finishStudySession(device);
    await pressButton('Remind me');
    await screen.findByText('Reminders are on.');
  }

  test('are offered after the first study session, and skip that day', async () => {
    const { device } = await launchWithCards([['la olla', 'pot']]);
    await acceptReminderOffer(device);

    expect(device.notifications.pendingReminders[0]).toMatchObject({
      firesAt: Date.parse('2026-03-03T19:00Z'),
      title: 'Time for today’s cards',
    });
  });

  test('end at sign-out', async () => {
    const { device } = await launchWithCards([['la olla', 'pot']]);
    await acceptReminderOffer(device);

    await act(() => device.auth.signOut());
    await screen.findByTestId('welcome-sign-in');
    expect(device.notifications.pendingReminders).toEqual([]);
  });

  test('are not offered again after "Not now"', async () => {
    const { device } = await launchWithCards([['la olla', 'pot']]);
    await finishStudySession(device);
    await pressButton('Not now');
    await pressButton('Done');
    await advanceTime(device, DAY_MS);
    await finishStudySession(device);

    expect(screen.queryAllByTestId('reminder-offer').length).toBe(0);
    expect(device.notifications.permission).toBe('undetermined');
  });

  test('link to the system settings after a refusal, then follow the chosen weekdays and times', async () => {
    const { device } = await launchWithCards([['la olla', 'pot']]);
    device.notifications.promptAnswer = 'denied';
    await pressButton('Profile');
    await pressButton(/^Reminders/);
    await pressControl('switch', 'Remind me to study');
    await pressButton('Open Settings');
    expect(device.notifications.settingsOpenCount).toBe(1);
    device.notifications.permission = 'granted';
    await setAppState('active');

    await pressControl('checkbox', 'Tuesday');
    await pressButton(/^Time on Wednesday/);
    const time = { hour: 7, minute: 30 };
    if (Platform.OS === 'ios') {
      await dispatchEvent(await screen.findByLabelText('Time'), 'change', {
        nativeEvent: { timestamp: toUtcDate(time).getTime() },
      });
    } else {
      device.timeDialog.pickedTime = time;
      await pressButton(/^Time:/);
    }
    await pressButton('Save');

    expect(device.notifications.pendingReminders.slice(0, 3).map(({ firesAt }) => firesAt)).toEqual(
      ['2026-03-02T19:00Z', '2026-03-04T07:30Z', '2026-03-05T19:00Z'].map(Date.parse),
    );
  });

  test('open Study at a tap, also when the tap starts the app', async () => {
    const { device } = await launchWithCards([['la olla', 'pot']]);
    await act(async () => device.notifications.tapReminder());
    await waitForPrompt('la olla');

    await terminateApp();
    device.notifications.tapReminder();
    await launchApp(device);
    await waitForPrompt('la olla');
    await pressButton('Close');
    expect(await screen.findByLabelText('New cards: 1')).toBeVisible();
  });
});

describe('statistics', () => {
  async function createHistory(user) {
    const schedule = createSchedule({ intervalDays: 30, lapses: 4, dueAt: MONDAY_MORNING + DAY_MS });
    const kitchenId = await createCourse(user.database, [
      ['la olla', 'pot', { schedule }],
      ['el vaso', 'glass'],
    ]);
    const verbsId = await createCourse(user.database, [['ir', 'to go']], { title: 'Verbs' });
    await writeReviewHistory(user, kitchenId, { '2026-02-10': 100, '2026-03-01': 20 });
    await writeReviewHistory(user, verbsId, { '2026-03-01': 30 });
  }

  beforeEach(async () => {
    await launchSignedInApp({ time: MONDAY_MORNING, prepare: createHistory });
    await pressButton(/^1-day streak/);
  });

  test('add up all courses', async () => {
    expect(await screen.findByLabelText('Mar 1: 50 reviews')).toBeVisible();
    await waitForTextContent('reviews-chart', /Reviews150 reviews/);
    await waitForTextContent('study-time-chart', /Study time15 min/);
    await waitForTextContent('retention-card', /90%/);
    await waitForTextContent('hardest-cards', /la olla.*Missed 4 times/);
    expect(screen.getByLabelText('Well known: 1')).toBeVisible();
    expect(screen.getByLabelText('New: 2')).toBeVisible();
  });

  test('let a screen reader step through the forecast', async () => {
    const forecast = await screen.findByLabelText('Due in the next 30 days');
    await dispatchEvent(forecast, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    expect(forecast).toHaveAccessibilityValue({ text: 'Mar 3: 1 card' });
  });

  test('follow the chosen month and period', async () => {
    await pressButton('Previous month');
    expect(await screen.findByLabelText('Feb 10: 100 reviews')).toBeVisible();
    await pressControl('radio', '7 days');
    await waitForTextContent('reviews-chart', /Reviews50 reviews/);
  });

  test('can be limited to one course', async () => {
    await pressButton('Verbs');
    await waitForTextContent('reviews-chart', /Reviews30 reviews/);
    expect(await screen.findByLabelText('Well known: 0')).toBeVisible();
  });

  test('open an often missed card in the card browser', async () => {
    await pressButton(/^la olla/);
    expect(await screen.findByDisplayValue('la olla')).toBeVisible();
  });
});

describe('a backlog plan', () => {
  async function startPlan() {
    const dueCards = createScheduledCards({
      cardCount: 120,
      firstDueAt: MONDAY_MORNING - 21 * DAY_MS,
      dayCount: 20,
    });
    const { device } = await launchWithCards([['la olla', 'pot'], ...dueCards]);
    await pressButton('Make a catch-up plan');
    await pressControl('radio', /Caught up by Mar 8/);
    await pressButton('Start the plan');
    await screen.findByText('Catching up: day 1 of 7');
    return device;
  }

  test('limits the day to the oldest cards and pauses new cards until it is ended', async () => {
    await startPlan();
    expect(screen.getByLabelText('Due for review: 25')).toBeVisible();
    expect(screen.getByLabelText('New cards: 0')).toBeVisible();
    await pressButton('Review now');
    await waitForPrompt('front 0');
    await pressButton('Close');

    await pressButton('View plan');
    await pressButton('End the plan');
    await pressButton('End plan');
    expect(await screen.findByLabelText('Due for review: 120')).toBeVisible();
    expect(screen.getByLabelText('New cards: 1')).toBeVisible();
  });

  test('is shown again after Back from the choice of pace', async () => {
    await startPlan();
    await pressButton('View plan');
    await pressButton('Change the pace');
    await finishStepTransition();
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'End the plan' })).toBeVisible();
  });

  test('is not saved by the second tap of a double tap on "Change the pace"', async () => {
    await startPlan();
    await pressButton('View plan');

    await pressButton('Change the pace');
    await pressButton('Save the plan');

    expect(screen.getByRole('button', { name: 'Save the plan' })).toBeVisible();
  });

  test('that is finished early offers to bring back new cards', async () => {
    await launchSignedInApp({
      time: MONDAY_MORNING,
      profile: { backlogPlan: { dailyReviewLimit: 30, startDate: '2026-02-25', endDate: '2026-03-03' } },
      prepare: ({ database }) => createCourse(database, [['la olla', 'pot']]),
    });
    await pressButton('Bring back new cards');
    expect(await screen.findByLabelText('New cards: 1')).toBeVisible();
  });

  test('warns after missed days, and a new pace keeps its end date', async () => {
    await advanceTime(await startPlan(), 4 * DAY_MS);
    expect(await screen.findByText('At this pace you won’t finish by Mar 8')).toBeVisible();

    await pressButton('View plan');
    await pressButton('Change the pace');
    await finishStepTransition();
    await pressButton('Save the plan');
    await waitForTextContent('backlog-progress', /day 5 of 7.*Caught up by Mar 8/);
  });
});
