import { act, renderAsync, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { App } from '@/app/App';
import { STEP_TRANSITION_MS } from '@/components/StepTransitionGuard';
import { getMiddayTimeZone } from '@/tests/support/getMiddayTimeZone';
import { createOnboardedUser, createTestDevice } from '@/tests/support/testDevice';

import { attachDevice, waitForRequests } from './requests';

const appStateListeners = new Set();
let launchedDevice = null;

AppState.addEventListener = (_eventType, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
};

export async function launchApp(device = createTestDevice()) {
  launchedDevice = device;
  attachDevice(device);
  await renderAsync(<App services={device} />);
  await waitForRequests();
  return device;
}

/** Launches the app on Home. Takes the options of createTestDevice and createOnboardedUser. */
export async function launchSignedInApp(options = {}) {
  const device = createTestDevice({ timeZone: options.time ? 'UTC' : getMiddayTimeZone(), ...options });
  const user = await createOnboardedUser(device, options);
  await launchApp(device);
  await screen.findByTestId('home-screen');
  return { device, ...user };
}

export async function terminateApp() {
  await screen.unmountAsync();
  await waitForRequests();
}

/** Ends the app and starts it again on the same storage. */
export async function restartApp(device) {
  await terminateApp();
  await launchApp(device);
}

/** Lets the pending requests finish first. While the device is offline, every new request fails. */
export async function setOnline(device, isOnline) {
  await waitForRequests();
  await act(async () => device.network.setOnline(isOnline));
}

/** Moves the device's clock and fires its timers, such as the debounced sync. */
export async function advanceTime(device, elapsedMs) {
  await act(async () => device.clock.advanceTime(elapsedMs));
}

/** Ends the interval after a step change in which StepTransitionGuard ignores touches. */
export function finishStepTransition() {
  return advanceTime(launchedDevice, STEP_TRANSITION_MS);
}

export async function setAppState(status) {
  await act(async () => appStateListeners.forEach((listener) => listener(status)));
}

/** The first sync after a sign-in starts on a timer of the device's clock. */
export async function runFirstSync(device) {
  await screen.findByText('Getting your account ready');
  await advanceTime(device, 0);
  await waitForRequests();
}
