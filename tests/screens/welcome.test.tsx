import { act, screen } from '@testing-library/react-native';

import { openUserDatabase } from '@/data/openUserDatabase';
import { DAY_MS } from '@/domain/localDate';
import { PULL_PAGE_SIZE } from '@/domain/sync/contracts';
import { AuthError } from '@/services/auth';
import { enterText, pressButton, pressControl } from '@/tests/support/app/controls';
import {
  finishStepTransition,
  launchApp,
  launchSignedInApp,
  runFirstSync,
  setOnline,
  terminateApp,
} from '@/tests/support/app/launchApp';
import { readServerDocument, readServerDocuments } from '@/tests/support/app/serverData';
import { server } from '@/tests/support/server';
import { addCourse, gradeCard, readUserData } from '@/tests/support/syncFixtures';
import {
  createOnboardedUser,
  createTestDevice,
  createTestEmail,
  syncOrThrow,
  TEST_PASSWORD,
} from '@/tests/support/testDevice';

async function createAuthUser() {
  const email = createTestEmail();
  await server.auth.createUser({ email, password: TEST_PASSWORD });
  return email;
}

async function submitCredentials(entryLabel, submitLabel, email, password = TEST_PASSWORD) {
  await pressButton(entryLabel);
  await finishStepTransition();
  await enterText('Email', email);
  await enterText('Password', password);
  await pressButton(submitLabel);
}

const submitRegistration = (email, password) =>
  submitCredentials('Create account', 'Create account', email, password);
const submitSignIn = (email, password) =>
  submitCredentials('I already have an account', 'Sign in', email, password);

test('acceptance check 1: a new account completes onboarding, sees the empty Home and gets 3 days of access', async () => {
  const email = createTestEmail();
  const device = await launchApp();
  await submitRegistration(` ${email} `);
  await runFirstSync(device);

  await enterText('Search languages', 'polski');
  await pressControl('radio', 'Polish');
  await pressButton('Continue');
  await finishStepTransition();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  await enterText('Search languages', 'thai');
  await pressControl('radio', 'Thai');
  await pressButton('Continue');
  await finishStepTransition();
  await pressControl('radio', /^Intermediate/);
  await pressButton('Continue');
  await finishStepTransition();
  await pressButton('Increase: New cards a day');
  await pressButton('Start learning');

  expect(await screen.findByRole('button', { name: 'Browse catalog' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Create a set' })).toBeVisible();

  await pressButton('1 change waiting to sync');
  await screen.findByText('Everything is synced');
  const { uid } = await act(() => server.auth.getUserByEmail(email));
  const user = await readServerDocument(`users/${uid}`);
  expect(user).toMatchObject({ nativeLang: 'pl', targetLang: 'th', level: 'B1', dailyGoal: 15 });
  expect(user.introEndsAt - user.createdAt).toBe(3 * DAY_MS);
  expect(await readServerDocuments(`users/${uid}/entitlements`)).toMatchObject([
    { kind: 'intro', state: 'active', endsAt: user.introEndsAt },
  ]);
});

test('a double tap on Continue or Back moves onboarding by one step', async () => {
  const device = await launchApp();
  await submitRegistration(createTestEmail());
  await runFirstSync(device);
  await pressButton('Continue');
  await finishStepTransition();
  await pressControl('radio', 'Spanish');

  await pressButton('Continue');
  await pressButton('Continue');
  expect(screen.getByText('Step 3 of 4')).toBeVisible();

  await finishStepTransition();
  await pressButton('Back');
  await pressButton('Back');
  expect(screen.getByText('Step 2 of 4')).toBeVisible();
});

test('an invalid address and a short password are explained beside their fields', async () => {
  const device = await launchApp();
  const registerWithPassword = jest.spyOn(device.auth, 'registerWithPassword');
  await submitRegistration('ada@', '1234567');

  expect(await screen.findByRole('alert', { name: /^Enter an email address/ })).toBeVisible();
  expect(screen.getByRole('alert', { name: 'Use at least 8 characters' })).toBeVisible();
  expect(registerWithPassword).not.toHaveBeenCalled();
});

test('an unreachable service keeps the input, and a retry signs in', async () => {
  const email = await createAuthUser();
  const device = await launchApp();
  await setOnline(device, false);
  await submitSignIn(email);

  await screen.findByText(/couldn’t reach Wordtide/);
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(email);

  await setOnline(device, true);
  await pressButton('Try again');
  expect(await screen.findByText('Getting your account ready')).toBeVisible();
});

test('a wrong password is refused with its reason', async () => {
  const email = await createAuthUser();
  await launchApp();
  await submitSignIn(email, 'wrong-password');

  expect(await screen.findByText(/email or password is wrong/)).toBeVisible();
});

test('an unclassified refusal shows the service’s error text', async () => {
  const device = await launchApp();
  jest
    .spyOn(device.auth, 'registerWithPassword')
    .mockRejectedValue(new AuthError('refused', 'Sign-up is closed.'));
  await submitRegistration(createTestEmail());

  expect(await screen.findByText('That didn’t work: Sign-up is closed.')).toBeVisible();
});

test('registering a known address offers sign-in with the input kept', async () => {
  const email = await createAuthUser();
  await launchApp();
  await submitRegistration(email);
  await pressButton('Sign in instead');

  expect(screen.getByText('Welcome back')).toBeVisible();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(email);
});

test('a password reset is requested for the typed address', async () => {
  const email = await createAuthUser();
  const device = await launchApp();
  const sendPasswordReset = jest.spyOn(device.auth, 'sendPasswordReset');
  await pressButton('I already have an account');
  await finishStepTransition();
  await enterText('Email', email);
  await pressButton('Forgot your password?');
  await finishStepTransition();
  await pressButton('Send reset link');

  await screen.findByText(/the link is on its way/);
  expect(sendPasswordReset.mock.calls).toEqual([[email, 'en']]);
});

test('the selected interface language is applied', async () => {
  await launchApp();
  await pressButton('App language: English');
  await enterText('Search languages', 'german');
  await pressControl('radio', 'German');

  expect(await screen.findByLabelText(/: Deutsch$/)).toBeVisible();
});

test('an auth session that the service ends returns to Welcome with an explanation', async () => {
  const { device } = await launchSignedInApp();
  await act(() => device.auth.signOut());

  expect(await screen.findByText(/You’ve been signed out/)).toBeVisible();
});

test('a new device that starts offline restores the account once it is online', async () => {
  const { email } = await createOnboardedUser(createTestDevice());
  const device = createTestDevice();
  await device.auth.signInWithPassword(email, TEST_PASSWORD);
  device.network.setOnline(false);
  await launchApp(device);
  await screen.findByText(/needs a connection the first time/);

  await setOnline(device, true);
  expect(await screen.findByText('Learning: Spanish')).toBeVisible();
});

test('a new device shows the restore progress and ends with all the data', async () => {
  const {
    email,
    userId,
    prepared: expectedData,
  } = await createOnboardedUser(createTestDevice(), {
    prepare: async ({ database }) => {
      const { cards } = await addCourse(database, 1.25 * PULL_PAGE_SIZE);
      await gradeCard(database, cards[0], 4);
      await syncOrThrow(database);
      return readUserData(database);
    },
  });
  const device = createTestDevice();
  await device.auth.signInWithPassword(email, TEST_PASSWORD);
  const { pullChanges } = device.syncBackend;
  let resumePull;
  const pullResumed = new Promise((resolve) => (resumePull = resolve));
  jest
    .spyOn(device.syncBackend, 'pullChanges')
    .mockImplementationOnce(pullChanges)
    .mockImplementationOnce((...pullArguments) => pullResumed.then(() => pullChanges(...pullArguments)));

  await launchApp(device);
  await runFirstSync(device);
  expect(await screen.findByRole('progressbar', { name: 'Restoring your progress…' })).toBeVisible();
  expect(screen.getByText('80%')).toBeVisible();

  resumePull();
  await screen.findByText('Everything is synced');
  await terminateApp();
  const restoredDatabase = await openUserDatabase({ ...device, userId });
  expect(await readUserData(restoredDatabase)).toEqual(expectedData);
});
