import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { App } from '@/app/App';

import { createOnboardedUser, createTestDevice } from './testDevice';

const appStateListeners = new Set();
let launchedDevice = null;

AppState.addEventListener = (_eventType, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
};

globalThis.fetch = (...fetchArguments) =>
  launchedDevice?.network.isOnline === false
    ? Promise.reject(new TypeError('Network request failed'))
    : globalThis.nodeFetch(...fetchArguments);

afterEach(() => {
  launchedDevice = null;
});

export async function launchApp(device = createTestDevice()) {
  launchedDevice = device;
  render(<App services={device} />);
  await act(async () => undefined);
  return device;
}

/** Launches the app on Home. Takes the options of createTestDevice and createOnboardedUser. */
export async function launchSignedInApp(options = {}) {
  const device = createTestDevice(options);
  const user = await createOnboardedUser(device, options);
  await launchApp(device);
  await screen.findByRole('tab', { name: /^Home/ });
  return { device, ...user };
}

/** Ends the app and starts it again on the same storage. */
export async function restartApp(device) {
  await screen.unmountAsync();
  await launchApp(device);
}

export async function pressButton(name) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => void fireEvent.press(button));
}

export async function openTab(name) {
  const tab = await screen.findByRole('tab', { name: new RegExp(`^${name}`) });
  await act(async () => void fireEvent.press(tab));
}

export async function enterText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(input, text));
}

/** While the device is offline, every request from the app fails. */
export function setOnline(device, isOnline) {
  return act(async () => device.network.setOnline(isOnline));
}

/** Moves the device's clock and fires its timers, such as the debounced sync. */
export function advanceTime(device, elapsedMs) {
  return act(async () => device.clock.advanceTime(elapsedMs));
}

export function setAppState(status) {
  return act(async () => appStateListeners.forEach((listener) => listener(status)));
}
