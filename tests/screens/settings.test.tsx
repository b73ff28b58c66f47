import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { toCourseMetadata } from '@/domain/catalog/catalogEntry';
import { importTestCourse } from '@/tests/support/catalog';
import { createCourse } from '@/tests/support/createCourse';
import {
  launchSignedInApp,
  pressButton,
  restartApp,
  setAppState,
  setOnline,
} from '@/tests/support/launchApp';
import { pressControl } from '@/tests/support/pressControl';
import { server } from '@/tests/support/server';

async function openSettings(options = {}) {
  const user = await launchSignedInApp(options);
  await pressButton('Profile');
  await screen.findByText('Everything is synced');
  return user;
}

async function readProfile(userId) {
  return (await server.firestore.doc(`users/${userId}`).get()).data();
}

async function syncAndReadProfile(userId) {
  await act(async () => void fireEvent.press(screen.getByTestId('sync-status')));
  await screen.findByText('Everything is synced');
  return readProfile(userId);
}

test('the languages, the level and the daily goal are shown at once and saved to the account', async () => {
  const { userId } = await openSettings();
  await pressButton(/^I’m learning/);
  await pressControl('radio', 'Arabic');
  await pressButton(/^Native language/);
  await pressControl('radio', 'Bulgarian');
  await pressButton(/^Level/);
  await pressControl('radio', /^Advanced/);
  await pressButton(/^Daily goal/);
  await pressButton('Increase: New cards a day');
  await pressButton('Done');

  expect(await screen.findByText('15 new cards a day')).toBeVisible();
  expect(await syncAndReadProfile(userId)).toMatchObject({
    targetLang: 'ar',
    nativeLang: 'bg',
    level: 'C1',
    dailyGoal: 15,
  });
});

test('the interface language sets the layout direction and is saved to the account', async () => {
  const { device, userId } = await openSettings();
  await pressButton(/^App language/);
  await pressControl('radio', 'Arabic');
  expect(device.layoutDirection.isRtl).toBe(true);

  await setAppState('background');
  await waitFor(async () => expect((await readProfile(userId)).uiLang).toBe('ar'));
});

test('device preferences survive a restart', async () => {
  const { device } = await openSettings();
  await pressControl('radio', 'Dark');
  await pressControl('switch', 'Play audio automatically');
  await pressControl('switch', 'Vibrate on touch');
  await act(async () => void fireEvent(screen.getByTestId('speech-rate-slider'), 'valueChange', 6));
  await act(async () => void fireEvent(screen.getByTestId('speech-rate-slider'), 'slidingComplete', 6));
  expect(device.textToSpeech.playbacks).toMatchObject([{ rate: 0.6 }]);

  await restartApp(device);
  await pressButton('Profile');
  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  expect(screen.getByRole('switch', { name: 'Play audio automatically' })).not.toBeChecked();
  expect(screen.getByRole('switch', { name: 'Vibrate on touch' })).not.toBeChecked();
  expect(screen.getByText('60%')).toBeVisible();
});

test('AI consent can be withdrawn and authors unblocked', async () => {
  const { userId } = await openSettings({ profile: { aiConsentAt: 1, blockedAuthorIds: ['author-1'] } });
  await pressControl('switch', 'Share with our AI provider');
  await pressButton('Stop sharing');
  await pressButton(/^Blocked authors/);
  await pressButton('Unblock all');

  expect(await screen.findByText('You haven’t blocked anyone')).toBeVisible();
  expect(await syncAndReadProfile(userId)).toMatchObject({ aiConsentAt: null, blockedAuthorIds: [] });
});

test("the export shares a file with the user's cards", async () => {
  const { device } = await openSettings({
    prepare: ({ database }) => createCourse(database, [['la olla', 'pot']]),
  });
  await pressButton(/^Export my data/);
  await waitFor(() => expect(device.sharing.sharedFiles[0]?.text).toContain('la olla'));
});

test('Storage downloads a course and deletes the download', async () => {
  const entry = await importTestCourse({ cardCount: 2 });
  await openSettings({ prepare: ({ database }) => database.enrollInCourse(toCourseMetadata(entry)) });
  await pressButton(/^Storage/);
  await pressButton(`Download: ${entry.title}`);
  expect(await screen.findByText('Available offline')).toBeVisible();

  await pressButton(`Delete download: ${entry.title}`);
  await pressButton('Delete');
  expect(await screen.findByText('Not downloaded')).toBeVisible();
  expect(screen.getAllByText('1 kB')).toHaveLength(2);
});

describe('sign-out with an unsynced change', () => {
  async function changeLevelAndSignOut() {
    await pressButton(/^Level/);
    await pressControl('radio', /^Advanced/);
    await pressButton('Sign out');
  }

  test('syncs first', async () => {
    const { userId } = await openSettings();
    await changeLevelAndSignOut();
    expect(await screen.findByText('Your progress is saved to your account.')).toBeOnTheScreen();
    expect((await readProfile(userId)).level).toBe('C1');
  });

  test('warns when offline', async () => {
    const { device } = await openSettings();
    await setOnline(device, false);
    await changeLevelAndSignOut();
    expect(await screen.findByText(/^1 change is only on this phone/)).toBeOnTheScreen();

    await pressButton('Sign out anyway');
    expect(await screen.findByTestId('welcome-sign-in')).toBeOnTheScreen();
  });
});
