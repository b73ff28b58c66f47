import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { DAY_MS } from '@/domain/localDate';
import { createTranslate } from '@/locales/createTranslate';
import { loadPreferencesStore } from '@/stores/preferencesStore';
import { enterText, pressButton, waitForTextContent } from '@/tests/support/app/controls';
import {
  advanceTime,
  launchApp,
  launchSignedInApp,
  restartApp,
  setAppState,
} from '@/tests/support/app/launchApp';
import { waitForServerDocuments } from '@/tests/support/app/serverData';
import { gradeCurrentCard, pressGrade, showAnswer, waitForPrompt } from '@/tests/support/app/study';
import { addCourse, COURSE_FIELDS, createSchedule, START_TIME } from '@/tests/support/syncFixtures';
import { createOnboardedUser, createTestDevice } from '@/tests/support/testDevice';

async function launchStudySession(cardCount, { getCardOverrides = undefined, time = undefined } = {}) {
  const app = await launchSignedInApp({
    time,
    prepare: ({ database }) => addCourse(database, cardCount, getCardOverrides),
  });
  await pressButton('Review now');
  await screen.findByTestId('card-prompt');
  return app;
}

function swipeCard(translationX) {
  return act(async () =>
    fireGestureHandler(getByGestureTestId('card-swipe'), [
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX, velocityX: 0 },
    ]),
  );
}

describe('scheduling', () => {
  test('acceptance check 3: grade 5 on two different days gives intervals of 1 and 6 days and an easiness of 2.7', async () => {
    const { device, userId } = await launchStudySession(1, { time: START_TIME });
    await gradeCurrentCard(device, 5);
    await pressButton('Done');
    await waitForServerDocuments(`users/${userId}/reviewItems`, [{ intervalDays: 1 }]);

    await advanceTime(device, DAY_MS);
    await pressButton('Review now');
    await gradeCurrentCard(device, 5);
    await waitForServerDocuments(`users/${userId}/reviewItems`, [{ intervalDays: 6, easiness: 2.7 }]);
  });

  test('acceptance check 4: grade 2 resets the repetitions, adds a lapse and repeats the card in the same session', async () => {
    const { device, userId } = await launchStudySession(2, {
      getCardOverrides: (index) =>
        index === 0 ? { schedule: createSchedule({ repetitions: 3, lapses: 1 }) } : {},
    });
    await gradeCurrentCard(device, 2);
    await setAppState('background');
    await waitForServerDocuments(`users/${userId}/reviewItems`, [
      { repetitions: 0, lapses: 2, state: 'learning' },
    ]);

    await setAppState('active');
    await waitForPrompt('front 1');
    await gradeCurrentCard(device, 4);
    await waitForPrompt('front 0');
    await gradeCurrentCard(device, 4);
    expect(screen.getByLabelText('Needed another try: 1')).toBeOnTheScreen();
  });

  test('grade 4 on three due dates, with a restart after each, gives intervals of 1, 6 and 15 days', async () => {
    const { device, userId } = await launchStudySession(1, { time: START_TIME });
    for (const intervalDays of [1, 6, 15]) {
      await showAnswer(device);
      await pressButton(new RegExp(`^4 Good. Comes back in ${intervalDays} day`));
      await waitForServerDocuments(`users/${userId}/reviewItems`, [{ intervalDays }]);
      device.clock.setTime(device.clock.getTime() + intervalDays * DAY_MS);
      await restartApp(device);
      expect(await screen.findByLabelText('Due for review: 1')).toBeOnTheScreen();
      await pressButton('Review now');
    }
  });
});

describe('grading', () => {
  test('a second tap 80 ms after "Show answer" records no grade', async () => {
    const { device } = await launchStudySession(2);
    await pressButton('Show answer');
    await advanceTime(device, 80);
    await pressGrade(4);
    await advanceTime(device, 1000);

    expect(screen.getByTestId('card-answer')).toHaveTextContent('back 0');
    await pressButton('Close');
    expect(await screen.findByLabelText('New cards: 2')).toBeOnTheScreen();
  });

  test('three taps on a grade during a 500 ms write record one log and advance by one card', async () => {
    const { device, userId } = await launchStudySession(3);
    await showAnswer(device);
    const { keyValueStorage, clock } = device;
    const writeDelay = new Promise<void>((resolve) => clock.startTimer(resolve, 500));
    const setItem = keyValueStorage.setItem.bind(keyValueStorage);
    keyValueStorage.setItem = (key, value) => writeDelay.then(() => setItem(key, value));

    for (let tapCount = 0; tapCount < 3; tapCount++) {
      await pressGrade(4);
      await advanceTime(device, 160);
    }
    expect(screen.getByText('Card 1 of 3')).toBeOnTheScreen();
    await advanceTime(device, 20);
    expect(await screen.findByText('Card 2 of 3')).toBeOnTheScreen();
    await pressButton('Close');
    await waitForServerDocuments(`users/${userId}/reviewLogs`, [{ grade: 4 }]);
  });

  test('a full disk is reported, and the grade can be given again', async () => {
    const { device } = await launchStudySession(2);
    await showAnswer(device);
    device.keyValueStorage.capacityBytes = 0;
    await pressGrade(4);
    expect(await screen.findByRole('alert')).toHaveTextContent(
      /This answer wasn’t saved.*Free up some space/,
    );

    device.keyValueStorage.capacityBytes = Infinity;
    await pressGrade(4);
    await waitForPrompt('front 1');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('undo returns from the summary to the last card', async () => {
    const { device } = await launchStudySession(1);
    await gradeCurrentCard(device, 5);
    await pressButton('Undo');
    expect(await screen.findByTestId('card-answer')).toHaveTextContent('back 0');
  });

  test('a grade renders nothing outside the study screen, and the due badge is current afterwards', async () => {
    // A component that renders again gives new props objects to the elements that it returns.
    function listPropsOutsideStudyScreen(element) {
      if (typeof element === 'string' || element.props.route?.name === 'Study') return [];
      return [element.props, ...element.children.flatMap(listPropsOutsideStudyScreen)];
    }
    async function countElementsRenderedByGrade() {
      const propsBefore = new Set(listPropsOutsideStudyScreen(screen.UNSAFE_root));
      await gradeCurrentCard(device, 4);
      const propsAfter = listPropsOutsideStudyScreen(screen.UNSAFE_root);
      expect(propsAfter.some((props) => props.testID === 'home-screen')).toBe(true);
      return propsAfter.filter((props) => !propsBefore.has(props)).length;
    }
    const { device } = await launchStudySession(4, {
      getCardOverrides: () => ({ schedule: createSchedule() }),
    });

    // The tab navigator renders once more on a timer after it mounts, which can coincide with one grade.
    const renderCounts = [await countElementsRenderedByGrade(), await countElementsRenderedByGrade()];
    expect(Math.min(...renderCounts)).toBe(0);

    await pressButton('Close');
    expect(await screen.findByRole('tab', { name: 'Home, 2 cards due' })).toBeOnTheScreen();
  });
});

describe('the card', () => {
  test('moves with swipes and arrows', async () => {
    await launchStudySession(3);
    await swipeCard(-200);
    await waitForPrompt('front 1');
    await pressButton('Next card');
    await waitForPrompt('front 2');
    await swipeCard(200);
    await waitForPrompt('front 1');
    await pressButton('Previous card');
    await waitForPrompt('front 0');
    expect(screen.getByRole('button', { name: 'Previous card' })).toBeDisabled();
  });

  test('moves forward with a swipe to the right in a right-to-left interface', async () => {
    const device = createTestDevice();
    await loadPreferencesStore(device, ['ar']);
    await createOnboardedUser(device, { prepare: ({ database }) => addCourse(database, 2) });
    await launchApp(device);
    await pressButton(createTranslate('ar')('home.review.start'));
    await waitForPrompt('front 0');
    await swipeCard(200);
    await waitForPrompt('front 1');
  });

  test('lays out each side in the direction of its own language', async () => {
    const { device } = await launchSignedInApp({
      prepare: async ({ database }) => {
        const courseId = await database.createCourse({ ...COURSE_FIELDS, langTo: 'ar' });
        await database.addCard(courseId, { front: 'صباح الخير!', back: 'Good morning!' });
      },
    });
    await pressButton('Review now');
    await showAnswer(device);
    expect(screen.getByText('صباح الخير!')).toHaveStyle({ direction: 'rtl', writingDirection: 'rtl' });
    expect(screen.getByText('Good morning!')).toHaveStyle({ direction: 'ltr', writingDirection: 'ltr' });
  });

  test('shows an edit at once, with its answer still shown', async () => {
    const { device } = await launchStudySession(2);
    await showAnswer(device);
    await pressButton('Edit card');
    await enterText('Back (English)', 'spoon');
    await pressButton('Save');
    await waitForTextContent('card-answer', 'spoon');
  });

  test('back to front, asks with the back and speaks the front only with the answer', async () => {
    const { device } = await launchStudySession(2);
    await pressButton('More options');
    await pressButton(/^Study back to front/);
    await waitForPrompt('back 0');
    await pressButton('Next card');
    await waitForPrompt('back 1');
    expect(screen.queryByRole('button', { name: 'Play audio' })).toBeNull();
    expect(device.textToSpeech.playbacks).toMatchObject([{ text: 'front 0', status: 'stopped' }]);

    await showAnswer(device);
    expect(device.textToSpeech.playbacks.at(-1)).toMatchObject({ text: 'front 1', status: 'playing' });
  });
});
