import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { waitForRequests } from './requests';

/** Unlike fireEventAsync, does not await the handler's promise, which may depend on a later event. */
export async function dispatchEvent(element, eventName, ...eventArguments) {
  await act(async () => void fireEvent(element, eventName, ...eventArguments));
}

export async function pressControl(role, name) {
  // A role query is slow, so it is not polled while the app waits for the server.
  await waitForRequests();
  const query = { name, disabled: false };
  await screen.findByRole(role, query);
  // findByRole yields to the event loop before it resolves, so its element may have been remounted.
  await dispatchEvent(screen.getByRole(role, query), 'press');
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

/** A sheet closes on a real timer, and until then it holds any dialog that opens. */
export function waitForSheetToClose() {
  return waitFor(() => expect(screen.UNSAFE_queryAllByType(Modal).length).toBe(0));
}
