import { expoAudioPlayer } from '@/services/device/expoAudioPlayer';
import { expoRecorder } from '@/services/device/expoRecorder';

const mockSetAudioMode = jest.fn();
const mockPlayer = {
  addListener: jest.fn(),
  setPlaybackRate: jest.fn(),
  play: jest.fn(),
  pause: jest.fn(),
  remove: jest.fn(),
  release: jest.fn(),
};
const mockRecorder = {
  uri: 'file:///recording.m4a',
  prepareToRecordAsync: jest.fn(),
  record: jest.fn(),
  stop: jest.fn(),
  release: jest.fn(),
};
const mockFile = { exists: true, base64: async () => 'AAAA', delete: jest.fn() };

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo-linking', () => ({}));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => mockFile) }));
jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn(() => mockRecorder) },
  RecordingPresets: { HIGH_QUALITY: {} },
  createAudioPlayer: () => mockPlayer,
  setAudioModeAsync: async (mode) => mockSetAudioMode(mode),
}));

function playAudio(signal = new AbortController().signal) {
  return expoAudioPlayer.playAudio('file:///word.mp3', { rate: 1, signal });
}

function emitStatusOnPlay(status) {
  mockPlayer.play.mockImplementationOnce(() => mockPlayer.addListener.mock.lastCall[1](status));
}

function expectRecorderReleased() {
  expect(mockRecorder.release).toHaveBeenCalledTimes(1);
  expect(mockFile.delete).toHaveBeenCalledTimes(1);
  expect(mockSetAudioMode.mock.lastCall[0]).toMatchObject({
    allowsRecording: false,
    playsInSilentMode: true,
  });
}

beforeEach(() => jest.clearAllMocks());

test('a finished sound releases its player', async () => {
  emitStatusOnPlay({ didJustFinish: true });
  await playAudio();
  expect(mockPlayer.release).toHaveBeenCalledTimes(1);
});

test('a sound that cannot be decoded rejects and releases its player', async () => {
  emitStatusOnPlay({ error: 'Cannot decode' });
  await expect(playAudio()).rejects.toThrow('Cannot decode');
  expect(mockPlayer.release).toHaveBeenCalledTimes(1);
});

test('an abort during playback pauses the sound', async () => {
  const controller = new AbortController();
  mockPlayer.play.mockImplementationOnce(() => controller.abort());
  await playAudio(controller.signal);
  expect(mockPlayer.pause).toHaveBeenCalledTimes(1);
});

test('an abort while the audio mode is being set plays nothing', async () => {
  const controller = new AbortController();
  const playback = playAudio(controller.signal);
  controller.abort();
  await playback;
  expect(mockPlayer.play).not.toHaveBeenCalled();
});

test('a finished recording returns its audio and releases the microphone', async () => {
  const recording = await expoRecorder.startRecording();
  expect(await recording.finishRecording()).toEqual({ audioBase64: 'AAAA', audioFormat: 'm4a' });
  expectRecorderReleased();
});

test('a recording that fails to start releases the microphone', async () => {
  mockRecorder.record.mockImplementationOnce(() => {
    throw new Error('Microphone in use');
  });
  await expect(expoRecorder.startRecording()).rejects.toThrow('Microphone in use');
  expectRecorderReleased();
});

test('a recording that fails to stop releases the microphone', async () => {
  const recording = await expoRecorder.startRecording();
  mockRecorder.stop.mockRejectedValueOnce(new Error('Stop failed'));
  await expect(recording.discardRecording()).rejects.toThrow('Stop failed');
  expectRecorderReleased();
});
