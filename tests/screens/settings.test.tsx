import { screen, waitFor } from '@testing-library/react-native';

import { toCourseMetadata } from '@/domain/catalog/catalogEntry';
import { dispatchEvent, pressButton, pressControl, waitForSheetToClose } from '@/tests/support/app/controls';
import { launchSignedInApp, restartApp, setAppState, setOnline } from '@/tests/support/app/launchApp';
import { waitForRequests } from '@/tests/support/app/requests';
import { readServerDocument } from '@/tests/support/app/serverData';
import { importTestCourse } from '@/tests/support/catalog';
import { createCourse } from '@/tests/support/createCourse';

async function openSettings(options = {}) {
  const user = await launchSignedInApp(options);
  await pressButton('Profile');
  await screen.findByText('Everything is synced');
  return user;
}

function readProfile(userId) {
  return readServerDocument(`users/${userId}`);
}

async function syncAndReadProfile(userId) {
  await dispatchEvent(screen.getByTestId('sync-status'), 'press');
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
  await waitForRequests();
  expect(await readProfile(userId)).toMatchObject({ uiLang: 'ar' });
});

test('device preferences survive a restart', async () => {
  const { device } = await openSettings();
  await pressControl('radio', 'Dark');
  await pressControl('switch', 'Play audio automatically');
  await pressControl('switch', 'Vibrate on touch');
  await dispatchEvent(screen.getByTestId('speech-rate-slider'), 'valueChange', 6);
  await dispatchEvent(screen.getByTestId('speech-rate-slider'), 'slidingComplete', 6);
  expect(device.textToSpeech.playbacks).toMatchObject([{ rate: 0.6 }]);

  await restartApp(device);
  await pressButton('Profile');
  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  expect(screen.getByRole('switch', { name: 'Play audio automatically' })).not.toBeChecked();
  expect(screen.getByRole('switch', { name: 'Vibrate on touch' })).not.toBeChecked();
  expect(screen.getByText('60%')).toBeVisible();
});

test('AI consent can be withdrawn', async () => {
  const { userId } = await openSettings({ profile: { aiConsentAt: 1 } });
  await pressControl('switch', 'Share with our AI provider');
  await pressButton('Stop sharing');

  expect(await syncAndReadProfile(userId)).toMatchObject({ aiConsentAt: null });
});

test('blocked authors can be unblocked', async () => {
  const { userId } = await openSettings({ profile: { blockedAuthorIds: ['author-1'] } });
  await pressButton(/^Blocked authors/);
  await pressButton('Unblock all');

  expect(await screen.findByText('You haven’t blocked anyone')).toBeVisible();
  expect(await syncAndReadProfile(userId)).toMatchObject({ blockedAuthorIds: [] });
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
    await waitForSheetToClose();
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
