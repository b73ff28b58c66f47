import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { waitForRequests } from './requests';

/** Unlike fireEventAsync, does not await the handler's promise, which may depend on a later event. */
export async function dispatchEvent(element, eventName, ...eventArguments) {
  await act(async () => void fireEvent(element, eventName, ...eventArguments));
}

export async function pressControl(role, name) {
  // A role query is slow, so it is not polled while the app waits for the server.
  await waitForRequests();
  await dispatchEvent(await screen.findByRole(role, { name, disabled: false }), 'press');
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function openTab(name) {
  return pressControl('tab', new RegExp(`^${name}`));
}

export async function enterText(label, text) {
  await waitForRequests();
  await dispatchEvent(await screen.findByLabelText(label), 'changeText', text);
}

export function waitForTextContent(testId, expectedText) {
  // getByTestId would format the whole tree at each failed poll.
  return waitFor(() => expect(screen.queryByTestId(testId)).toHaveTextContent(expectedText));
}
