import { randomUUID } from 'node:crypto';

import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { getPublishedCourseId } from '@/domain/catalog/catalogIds';
import { DAY_MS } from '@/domain/localDate';
import { readPublishedCourse } from '@/functions/src/catalog/catalogDocuments';
import { SEARCH_DEBOUNCE_MS } from '@/stores/catalogSearchStore';
import { enterText, openTab, pressButton, pressControl } from '@/tests/support/app/controls';
import { advanceTime, launchSignedInApp, restartApp, setOnline } from '@/tests/support/app/launchApp';
import { waitForRequests } from '@/tests/support/app/requests';
import { readServerDocuments, waitForServerDocuments } from '@/tests/support/app/serverData';
import { gradeCurrentCard, waitForPrompt } from '@/tests/support/app/study';
import { importTestCourse, publishTestCourse } from '@/tests/support/catalog';
import { createStudiedCourse } from '@/tests/support/createStudiedCourse';
import { server } from '@/tests/support/server';

// Both presets share the catalog, so each has its own languages. No other file uses them, or Mongolian.
const [LISTED_LANGUAGE, RECOMMENDED_LANGUAGE] = Platform.select({ ios: ['eo', 'la'], android: ['eu', 'gl'] });
const LANGUAGES = { langFrom: 'en', langTo: LISTED_LANGUAGE };
const PROFILE = { targetLang: LISTED_LANGUAGE };

function createUniqueTitle() {
  return `Vortoj${randomUUID().slice(0, 8)}`;
}

async function openCourseDetail(device, title) {
  await openTab('Catalog');
  await enterText('Search courses', title);
  await advanceTime(device, SEARCH_DEBOUNCE_MS);
  await pressButton(new RegExp(title));
}

async function openOwnCourse(cardCount) {
  const app = await launchSignedInApp({
    profile: PROFILE,
    prepare: (user) => createStudiedCourse(user, { title: 'Kitchen', cardCount }),
  });
  await openTab('My courses');
  await pressButton(/^Kitchen/);
  await screen.findByText('Only you can see this set');
  return app;
}

async function readCatalogCopy({ userId, prepared: courseId }) {
  await waitForRequests();
  return await act(() => readPublishedCourse(server.firestore, getPublishedCourseId(userId, courseId)));
}

test('acceptance check 5: a downloaded course plays offline, and its 5 reviews sync on reconnection', async () => {
  const { title } = await importTestCourse({ ...LANGUAGES, title: createUniqueTitle(), cardCount: 6 });
  const { device, userId } = await launchSignedInApp({ profile: PROFILE });
  await openCourseDetail(device, title);
  await pressButton(`Download: ${title}`);
  await screen.findByText('Available offline');

  await setOnline(device, false);
  await restartApp(device);
  await pressButton('Review now');
  for (const cardNumber of [1, 2, 3, 4, 5]) {
    await waitForPrompt(`word ${cardNumber}`);
    await pressButton('Play audio');
    await gradeCurrentCard(device, 4);
  }

  const playedFileUris = device.audioPlayer.playbacks
    .map(({ uri }) => uri)
    .filter((uri) => uri.startsWith('file:'));
  expect(new Set(playedFileUris).size).toBeGreaterThanOrEqual(5);
  expect(await readServerDocuments(`users/${userId}/reviewLogs`)).toHaveLength(0);

  await setOnline(device, true);
  await advanceTime(device, 0);
  await waitForServerDocuments(`users/${userId}/reviewLogs`, Array(5).fill({ grade: 4 }));
});

test('the recommended course starts from its detail screen, and can be left', async () => {
  await importTestCourse({ langFrom: 'en', langTo: RECOMMENDED_LANGUAGE, title: 'First words' });
  await launchSignedInApp({ profile: { targetLang: RECOMMENDED_LANGUAGE } });

  await pressButton(/First words/);
  expect(await screen.findAllByTestId('preview-card')).toHaveLength(5);
  await pressButton('Start');
  await waitForPrompt('word 1');

  await pressButton('Close');
  await pressButton('More options');
  await pressButton('Leave course');
  await pressButton('Leave');
  expect(await screen.findByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

test('after the intro, the premium filter leads to a locked course and the Paywall', async () => {
  const freeCourse = await importTestCourse({ ...LANGUAGES, title: createUniqueTitle() });
  const { title } = await importTestCourse({ ...LANGUAGES, title: createUniqueTitle(), premium: true });
  const { device } = await launchSignedInApp({ profile: PROFILE });
  await advanceTime(device, 4 * DAY_MS);
  await openTab('Catalog');
  await screen.findByText(freeCourse.title);

  await pressButton('Price: All');
  await pressControl('radio', 'Premium');
  await screen.findByText(title);
  expect(screen.queryByText(freeCourse.title)).toBeNull();

  await pressButton(new RegExp(title));
  await pressButton('Subscribe');
  expect(await screen.findByTestId('paywall-screen')).toBeOnTheScreen();
});

test('a language without courses offers AI cards', async () => {
  await launchSignedInApp({ profile: { targetLang: 'mn' } });
  await openTab('Catalog');

  expect(await screen.findByRole('button', { name: 'Make cards with AI' })).toBeOnTheScreen();
});

test('clearing the filters keeps the languages while another filter is set', async () => {
  await launchSignedInApp({ profile: { targetLang: 'mn' } });
  await openTab('Catalog');

  await pressButton('Kids');
  await screen.findByText('No courses found');
  await pressButton('Clear filters');

  expect(screen.getByRole('button', { name: 'Kids' })).not.toBeSelected();
  expect(screen.getByRole('button', { name: 'Learn: Mongolian' })).toBeSelected();
});

test('a screen reader is told the changes of a download, and not its initial state', async () => {
  const { title } = await importTestCourse({ ...LANGUAGES, title: createUniqueTitle(), cardCount: 1 });
  const { device } = await launchSignedInApp({ profile: PROFILE });
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  await openCourseDetail(device, title);

  await pressButton(`Download: ${title}`);
  await screen.findByText('Available offline');

  expect(announce).toHaveBeenLastCalledWith('Available offline');
  expect(announce).not.toHaveBeenCalledWith('Not downloaded');
});

test('offline, the catalog shows its banner and disables its filters', async () => {
  const { device } = await launchSignedInApp({ profile: PROFILE });
  await openTab('Catalog');

  await setOnline(device, false);

  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Level: All' })).toBeDisabled();
});

test('a course can be reported', async () => {
  const course = await publishTestCourse({ ...LANGUAGES, title: createUniqueTitle() });
  const { device, userId } = await launchSignedInApp({ profile: PROFILE });
  await openCourseDetail(device, course.title);

  for (const name of ['More options', 'Report this course', 'Spam', 'Send report']) await pressButton(name);
  await screen.findByText('Thank you. We’ll look into it.');
  expect(await readServerDocuments('contentReports')).toContainEqual(
    expect.objectContaining({ reporterId: userId, category: 'spam', excerpt: course.title }),
  );
});

test("blocking an author hides the author's courses", async () => {
  const course = await publishTestCourse({ ...LANGUAGES, title: createUniqueTitle() });
  const { device } = await launchSignedInApp({ profile: PROFILE });
  await openCourseDetail(device, course.title);

  for (const name of ['More options', 'Block this author', 'Block']) await pressButton(name);
  await screen.findByText(/^You blocked this author/);
  await pressButton('Back');
  await screen.findByText('No courses found');
  await pressButton('Unblock all');
  expect(await screen.findByText(course.title)).toBeOnTheScreen();
});

test('acceptance check 12: a set of 4 cards cannot be published', async () => {
  const app = await openOwnCourse(4);

  await pressControl('switch', 'Publish to catalog');

  expect(screen.getByText('Needs at least 10 cards')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Publish to catalog' })).not.toBeChecked();
  expect(await readCatalogCopy(app)).toBeNull();
});

test('a course of 10 cards is published under a display name, and unpublished', async () => {
  const app = await openOwnCourse(10);

  await pressControl('switch', 'Publish to catalog');
  await enterText('Your name in the catalog', 'ola@example.com');
  await pressButton('Publish');
  await screen.findByText('Use a name, not an e-mail address');
  expect(screen.getByText('Accept the terms to publish')).toBeOnTheScreen();

  await enterText('Your name in the catalog', 'Ola');
  await pressControl('checkbox', /^I accept/);
  await pressButton('Publish');
  await screen.findByText('Your set is in the catalog');
  expect(await readCatalogCopy(app)).toMatchObject({ title: 'Kitchen', authorName: 'Ola', cardCount: 10 });

  await pressControl('switch', 'Publish to catalog');
  await pressButton('Unpublish');
  await screen.findByText('Only you can see this set');
  expect(await readCatalogCopy(app)).toBeNull();
});
