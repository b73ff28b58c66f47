import { screen, waitFor } from '@testing-library/react-native';

import { dispatchEvent, pressButton, waitForTextContent } from './controls';
import { advanceTime } from './launchApp';

const READING_TIME_MS = 1000;

export function waitForPrompt(text) {
  return waitForTextContent('card-prompt', text);
}

/** Shows the answer and waits until the grade buttons accept a press. */
export async function showAnswer(device) {
  await pressButton('Show answer');
  await advanceTime(device, READING_TIME_MS);
}

export function pressGrade(grade) {
  return dispatchEvent(screen.getByTestId(`grade-${grade}`), 'press');
}

/** Resolves once the grade is stored and the next card, if any, accepts a press. */
export async function gradeCurrentCard(device, grade) {
  await showAnswer(device);
  await pressGrade(grade);
  await waitFor(() => expect(screen.queryAllByTestId(`grade-${grade}`).length).toBe(0));
  await advanceTime(device, READING_TIME_MS);
}
