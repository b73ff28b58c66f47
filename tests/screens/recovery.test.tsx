import { act, screen } from '@testing-library/react-native';

import * as streakTilesModule from '@/app/statistics/StreakTiles';
import { getUserKeyPrefix } from '@/data/userStorage';
import { pressButton } from '@/tests/support/app/controls';
import { launchApp, launchSignedInApp, setOnline, terminateApp } from '@/tests/support/app/launchApp';
import { waitForServerDocuments } from '@/tests/support/app/serverData';
import { gradeCurrentCard } from '@/tests/support/app/study';
import { captureConsole } from '@/tests/support/captureConsole';
import { createStudiedCourse } from '@/tests/support/createStudiedCourse';
import { server } from '@/tests/support/server';
import { START_TIME } from '@/tests/support/syncFixtures';

function launchWithProgress() {
  return launchSignedInApp({
    time: START_TIME,
    prepare: (user) => createStudiedCourse(user, { cardCount: 3, reviewTimes: [START_TIME] }),
  });
}

describe('a crash in one screen', () => {
  async function crashStatisticsScreen() {
    const renderSpy = jest.spyOn(streakTilesModule, 'StreakTiles').mockImplementation(() => {
      throw new Error('StreakTiles failed to render');
    });
    const errorLogs = await captureConsole('error', async () => {
      await pressButton(/^1-day streak/);
      await screen.findByText('This screen ran into a problem');
    }).finally(() => renderSpy.mockRestore());
    expect(errorLogs).toEqual([expect.stringContaining('StreakTiles failed to render')]);
  }

  test('shows a recovery screen, and a retry renders the screen again', async () => {
    await launchWithProgress();
    await crashStatisticsScreen();

    await pressButton('Try again');

    expect(await screen.findByLabelText('Mar 2: 1 review')).toBeOnTheScreen();
  });

  test('leaves the other screens working and loses no queued review', async () => {
    const { device, userId } = await launchWithProgress();
    await setOnline(device, false);
    await pressButton('Review now');
    await gradeCurrentCard(device, 4);
    await pressButton('Close');
    await crashStatisticsScreen();

    await pressButton('Back');
    await setOnline(device, true);

    expect(await screen.findByText('2 of 3 cards studied')).toBeOnTheScreen();
    await waitForServerDocuments(`users/${userId}/reviewLogs`, [{ grade: 4 }, { grade: 4 }]);
  });
});

test('a full disk is explained, and a retry with free space completes the sync', async () => {
  const { device, userId } = await launchSignedInApp();
  await act(() => server.firestore.doc(`users/${userId}`).update({ targetLang: 'fr' }));
  device.keyValueStorage.capacityBytes = 0;
  await pressButton('Everything is synced');
  await screen.findByText('Your phone is out of space');

  device.keyValueStorage.capacityBytes = Infinity;
  await pressButton('Try again');
  expect(await screen.findByText('Learning: French')).toBeVisible();
});

test('damaged local data is explained, and a repair restores the progress', async () => {
  const { device, userId } = await launchWithProgress();
  await terminateApp();
  const keys = await device.keyValueStorage.getAllKeys();
  const userKeys = keys.filter((key) => key.startsWith(getUserKeyPrefix(userId)));
  await device.keyValueStorage.multiSet(userKeys.map((key) => [key, '{truncated']));
  const warnings = await captureConsole('warn', async () => {
    await launchApp(device);
    await screen.findByText('Some data on this phone is damaged');
  });
  expect(warnings).toEqual([expect.stringContaining('The stored data is invalid')]);

  await pressButton('Repair');
  expect(await screen.findByText('1 of 3 cards studied')).toBeVisible();
});
