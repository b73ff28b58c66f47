import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { advanceTime, pressButton } from './launchApp';

const READING_TIME_MS = 1000;

export function waitForPrompt(text) {
  return waitFor(() => expect(screen.getByTestId('card-prompt')).toHaveTextContent(text));
}

/** Shows the answer and waits until the grade buttons accept a press. */
export async function showAnswer(device) {
  await pressButton('Show answer');
  await advanceTime(device, READING_TIME_MS);
}

export function pressGrade(grade) {
  return act(async () => void fireEvent.press(screen.getByTestId(`grade-${grade}`)));
}

/** Resolves once the grade is stored and the next card, if any, accepts a press. */
export async function gradeCurrentCard(device, grade) {
  await showAnswer(device);
  await pressGrade(grade);
  await waitFor(() => expect(screen.queryAllByTestId(`grade-${grade}`).length).toBe(0));
  await advanceTime(device, READING_TIME_MS);
}
