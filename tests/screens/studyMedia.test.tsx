import { act, screen, waitFor } from '@testing-library/react-native';

import { INTRODUCTION_MS } from '@/app/study/card/KidsCard';
import { toCourseMetadata } from '@/domain/catalog/catalogEntry';
import { DAY_MS } from '@/domain/localDate';
import { CHOICE_FEEDBACK_MS } from '@/stores/study/studyStore';
import { enterText, pressButton } from '@/tests/support/app/controls';
import { advanceTime, launchSignedInApp, setOnline } from '@/tests/support/app/launchApp';
import { gradeCurrentCard, showAnswer, waitForPrompt } from '@/tests/support/app/study';
import { importTestCourse } from '@/tests/support/catalog';

async function launchCatalogSession(courseOptions, { isOnline = true } = {}) {
  const entry = await importTestCourse({ cardCount: 4, ...courseOptions });
  const { device } = await launchSignedInApp({
    prepare: ({ database }) => database.enrollInCourse(toCourseMetadata(entry)),
  });
  await screen.findByLabelText('New cards: 4');
  await setOnline(device, isOnline);
  await pressButton('Review now');
  await screen.findByTestId('card-prompt');
  return device;
}

function waitForPlaybackStatuses({ audioPlayer }, expectedStatuses) {
  return waitFor(() => expect(audioPlayer.playbacks.map(({ status }) => status)).toEqual(expectedStatuses));
}

function waitForPlayingVideo() {
  return waitFor(() => {
    const { player } = screen.getByTestId('video-view').props;
    expect(player.playing).toBe(true);
    return player;
  });
}

describe('audio', () => {
  test('of a graded card stops before that of the next card plays', async () => {
    const device = await launchCatalogSession({ cardKind: 'text' });
    await waitForPlaybackStatuses(device, ['playing']);
    await gradeCurrentCard(device, 4);
    await waitForPlaybackStatuses(device, ['stopped', 'playing']);
    await pressButton('Close');
    await waitForPlaybackStatuses(device, ['stopped', 'stopped']);
  });

  test('replays from the start, during playback and after its end', async () => {
    const device = await launchCatalogSession({ cardKind: 'text' });
    await waitForPlaybackStatuses(device, ['playing']);
    await pressButton('Play audio');
    await act(async () => device.audioPlayer.finishPlayback());
    await pressButton('Play audio');
    await waitForPlaybackStatuses(device, ['stopped', 'finished', 'playing']);
    expect(new Set(device.audioPlayer.playbacks.map(({ uri }) => uri)).size).toBe(1);
  });
});

describe('an image card', () => {
  test('asks with the image alone, and shows and speaks the word with the answer', async () => {
    const device = await launchCatalogSession({ cardKind: 'image' });
    await screen.findByTestId('card-image');
    expect(screen.queryByText(/word 1|meaning 1/)).toBeNull();
    expect(device.audioPlayer.playbacks).toEqual([]);

    await showAnswer(device);
    expect(screen.getByTestId('card-answer')).toHaveTextContent('word 1');
    await waitForPlaybackStatuses(device, ['playing']);
  });

  test('offline and not downloaded, asks with the back and uses the voice of the device', async () => {
    const device = await launchCatalogSession({ cardKind: 'image' }, { isOnline: false });
    await waitForPrompt('meaning 1');
    expect(screen.getByText(/^Pictures need a connection/)).toBeOnTheScreen();
    await showAnswer(device);
    expect(device.textToSpeech.playbacks).toMatchObject([{ text: 'word 1' }]);
  });
});

describe('a video card', () => {
  test('plays by itself, and replays at normal and slow speed', async () => {
    await launchCatalogSession({ cardKind: 'video' });
    const player = await waitForPlayingVideo();
    await pressButton('Replay');
    await pressButton('Slow');
    expect(player.replayRates).toEqual([1, 1, 0.7]);
  });

  test('is followed by the next segment, with the same speed and subtitle choice', async () => {
    const device = await launchCatalogSession({ cardKind: 'video' });
    await pressButton('Slow');
    await pressButton('Subtitles');
    await gradeCurrentCard(device, 4);

    expect((await waitForPlayingVideo()).replayRates).toEqual([0.7]);
    expect(screen.queryByText('word 2')).toBeNull();
    await pressButton('Subtitles');
    await waitForPrompt('word 2');
  });

  test('whose segment fails to load is studied as text', async () => {
    await launchCatalogSession({ cardKind: 'video' });
    const player = await waitForPlayingVideo();
    act(() => void player.events.emit('statusChange', { status: 'error' }));
    expect(screen.getByText(/^The film didn’t load/)).toBeOnTheScreen();
    await waitForPrompt('word 1');
  });
});

test('a kids card speaks its word, takes one of four images as the answer and advances by itself', async () => {
  const device = await launchCatalogSession({ cardKind: 'kids' });
  await waitForPlaybackStatuses(device, ['playing']);
  expect(screen.getAllByTestId('card-image')).toHaveLength(1);

  await advanceTime(device, INTRODUCTION_MS);
  expect(screen.getAllByTestId('image-choice')).toHaveLength(4);
  await waitForPlaybackStatuses(device, ['stopped', 'playing']);

  await pressButton('meaning 1');
  await screen.findByRole('button', { name: 'meaning 1', disabled: true });
  await advanceTime(device, CHOICE_FEEDBACK_MS.correct);
  expect(await screen.findByText('Card 2 of 4')).toBeOnTheScreen();
});

test('a catalog card can be reported but not edited', async () => {
  await launchCatalogSession({ cardKind: 'text' });
  expect(screen.queryByRole('button', { name: 'Edit card' })).toBeNull();
  await pressButton('Report a mistake');
  await pressButton('Spelling mistake');
  await enterText('Details', 'A letter is missing.');
  await pressButton('Send report');
  expect(await screen.findByText('Thank you. We’ll look into it.')).toBeOnTheScreen();
});

test('a course whose access ends offline during the session locks and leads to the paywall', async () => {
  const device = await launchCatalogSession({ title: 'Business', premium: true }, { isOnline: false });
  await gradeCurrentCard(device, 4);
  await advanceTime(device, 4 * DAY_MS);

  expect(await screen.findByText('“Business” is locked')).toBeOnTheScreen();
  expect(screen.queryByTestId('card-prompt')).toBeNull();
  await pressButton('Unlock course');
  expect(await screen.findByTestId('paywall-screen')).toBeOnTheScreen();
});
