import { act, screen, waitFor } from '@testing-library/react-native';

import { deleteAccountContract } from '@/domain/account/deletion';
import { BackendError } from '@/services/backend';
import { backdateSignIn } from '@/tests/support/accounts/emulatorAdmin';
import { createTestPhoneNumber, getOtherCode, readLatestCode } from '@/tests/support/accounts/inbox';
import { enterText, pressButton } from '@/tests/support/app/controls';
import {
  advanceTime,
  finishStepTransition,
  launchApp,
  launchSignedInApp,
  restartApp,
  runFirstSync,
  setAppState,
  setOnline,
} from '@/tests/support/app/launchApp';
import { waitForRequests } from '@/tests/support/app/requests';
import { readServerDocuments } from '@/tests/support/app/serverData';
import { server } from '@/tests/support/server';
import { addCourse } from '@/tests/support/syncFixtures';
import {
  createOnboardedUser,
  createTestDevice,
  createTestEmail,
  TEST_PASSWORD,
} from '@/tests/support/testDevice';

const CODE_LABEL = '6-digit code';
const DELETION_NOTICE = 'Your account has been deleted.';

async function requestEmailCode(email) {
  await pressButton('I already have an account');
  await finishStepTransition();
  await enterText('Email', email);
  await pressButton('A code by email');
  await pressButton('Send code');
}

async function enterLatestCode(address, transformCode = (code) => code) {
  await screen.findByLabelText(CODE_LABEL);
  await enterText(CODE_LABEL, transformCode(await act(() => readLatestCode(address))));
}

async function openFromProfile(title) {
  await pressButton('Profile');
  await pressButton(new RegExp(`^${title}`));
}

describe('sign-in by code', () => {
  test("reaches the password's account after a wrong code, and says that the unverified password ended", async () => {
    const { email } = await createOnboardedUser(createTestDevice());
    const device = await launchApp();
    await requestEmailCode(email);

    await enterLatestCode(email, getOtherCode);
    await screen.findByText(/^That code is wrong/);
    await enterLatestCode(email);
    await screen.findByText('Your email is confirmed');
    await pressButton('OK');
    await runFirstSync(device);

    expect(await screen.findByTestId('home-screen')).toBeOnTheScreen();
  });

  test('refuses an incomplete phone number, and creates an account for a whole one', async () => {
    const phoneNumber = createTestPhoneNumber();
    await launchApp();
    await pressButton('Create account');
    await finishStepTransition();
    await pressButton('Your phone number');
    await pressButton('Send code');
    await screen.findByText('Enter a mobile number with its country code');

    await enterText('Mobile number', phoneNumber.replace('+44', '+44 0'));
    await pressButton('Send code');
    await enterLatestCode(phoneNumber);

    expect(await screen.findByText('Getting your account ready')).toBeOnTheScreen();
  });

  test('keeps the address while offline, and offers a new code after 30 seconds', async () => {
    const device = await launchApp();
    await setOnline(device, false);
    await requestEmailCode(createTestEmail());
    await screen.findByText(/^We couldn’t reach Wordtide/);

    await setOnline(device, true);
    await pressButton('Send code');
    await screen.findByText('Send a new code in 30 s');
    await advanceTime(device, 30_000);

    expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
  });

  test('accepts the earlier code when a new one is refused', async () => {
    const email = createTestEmail();
    const device = await launchApp();
    await requestEmailCode(email);
    await screen.findByLabelText(CODE_LABEL);

    await restartApp(device);
    await requestEmailCode(email);
    await screen.findByText('Too many attempts. Try again in 1 minute.');
    await pressButton('I already have a code');
    await enterLatestCode(email);

    expect(await screen.findByText('Getting your account ready')).toBeOnTheScreen();
  });
});

describe('passkeys', () => {
  test('a dismissed prompt shows no error, and a missing passkey does', async () => {
    const device = await launchApp();
    device.passkeys.nextErrorCode = 'passkey_cancelled';
    await pressButton('I already have an account');
    await finishStepTransition();
    await pressButton('A passkey');
    await screen.findByRole('button', { name: 'Use a passkey', disabled: false });
    expect(screen.queryAllByRole('alert').length).toBe(0);

    await pressButton('Use a passkey');

    expect(await screen.findByText(/^This phone has no passkey/)).toBeOnTheScreen();
  });

  test('the code entry stays open through a lost connection', async () => {
    const { device, email } = await launchSignedInApp();
    await openFromProfile('Passkeys');
    await pressButton('Add a passkey');
    await pressButton('Email me a code');
    await screen.findByTestId('code-input');

    await setOnline(device, false);
    await waitForRequests();
    await setOnline(device, true);
    await enterLatestCode(email);

    expect(await screen.findByText('Test phone')).toBeOnTheScreen();
  });

  test('one is added after the e-mail address is confirmed, and then removed', async () => {
    const { email, userId } = await launchSignedInApp();
    const countPasskeys = async () =>
      (await readServerDocuments('passkeys')).filter((passkey) => passkey.userId === userId).length;
    await openFromProfile('Passkeys');
    await pressButton('Add a passkey');
    await pressButton('Email me a code');
    await enterLatestCode(email);
    await screen.findByText('Test phone');
    expect(await countPasskeys()).toBe(1);

    await pressButton('Remove passkey: Test phone');
    await pressButton('Remove');

    await screen.findByText('Sign in without a password');
    expect(await countPasskeys()).toBe(0);
  });
});

describe('deleting the account', () => {
  const launchWithCourse = () => launchSignedInApp({ prepare: ({ database }) => addCourse(database, 3) });

  async function listStoredPaths({ device, userId }) {
    const paths = [...(await device.keyValueStorage.getAllKeys()), ...device.fileStorage.files.keys()];
    return paths.filter((path) => path.includes(userId));
  }

  async function expectEmptyDevice(user) {
    await waitFor(async () => expect(await listStoredPaths(user)).toEqual([]));
  }

  async function submitDeletion() {
    await enterText('Type DELETE to confirm', ' delete ');
    await pressButton('Delete my account');
  }

  test('needs the typed word and the right password, and then empties the device', async () => {
    const user = await launchWithCourse();
    await act(() => backdateSignIn(user.userId));
    await openFromProfile('Delete account');
    expect(await screen.findByRole('button', { name: 'Delete my account' })).toBeDisabled();
    await submitDeletion();

    await enterText('Password', 'wrong-password');
    await pressButton('Continue');
    await screen.findByText(/^That password is wrong/);
    expect(await listStoredPaths(user)).not.toEqual([]);
    user.device.notifications.pendingReminders = [{ title: 'Time to review' }];
    await enterText('Password', TEST_PASSWORD);
    await pressButton('Continue');

    await screen.findByText(DELETION_NOTICE);
    await expectEmptyDevice(user);
    expect(user.device.notifications.pendingReminders).toEqual([]);
    expect(await act(() => server.auth.getUsers([{ uid: user.userId }]))).toMatchObject({ users: [] });
  });

  test('shows a failure, and keeps the data', async () => {
    const user = await launchWithCourse();
    await openFromProfile('Delete account');
    jest
      .spyOn(user.device.backend, 'callFunction')
      .mockRejectedValue(new BackendError('unavailable', 'No connection'));

    await submitDeletion();

    await screen.findByText(/^We couldn’t confirm the deletion/);
    expect(await listStoredPaths(user)).not.toEqual([]);
  });

  test('on another device signs this one out at its next sync, and empties it', async () => {
    const user = await launchWithCourse();
    const otherDevice = createTestDevice();
    await waitForRequests();
    await act(() => otherDevice.auth.signInWithPassword(user.email, TEST_PASSWORD));
    await act(() => otherDevice.backend.callFunction(deleteAccountContract, {}));

    await setAppState('active');

    await screen.findByText(DELETION_NOTICE);
    await expectEmptyDevice(user);
  });
});
