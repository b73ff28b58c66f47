import {
  AudioModule,
  type AudioRecorder,
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';
import { File } from 'expo-file-system';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import type { Recorder } from '@/services/recorder';

import { enablePlaybackMode } from './enablePlaybackMode';

// AAC in m4a. LOW_QUALITY records 3gp on Android, which transcription servers do not accept.
const PRESET = RecordingPresets.HIGH_QUALITY;

// The native constructor takes the platform's options at the top level.
const RECORDING_OPTIONS = {
  ...PRESET,
  ...(Platform.OS === 'ios' ? PRESET.ios : PRESET.android),
  numberOfChannels: 1,
  bitRate: 64_000,
};

async function releaseRecorder(recorder: AudioRecorder, file: File | null): Promise<void> {
  recorder.release();
  if (file?.exists) file.delete();
  await enablePlaybackMode();
}

/** Resolves to the file that is being written. */
async function startRecorder(recorder: AudioRecorder): Promise<File> {
  let file: File | null = null;
  try {
    await recorder.prepareToRecordAsync();
    if (!recorder.uri) throw new Error('The prepared AudioRecorder has no uri');
    file = new File(recorder.uri);
    recorder.record();
    return file;
  } catch (error) {
    await releaseRecorder(recorder, file);
    throw error;
  }
}

export const expoRecorder: Recorder = {
  async getPermission() {
    const { granted, canAskAgain } = await getRecordingPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  },

  requestPermission: async () => ((await requestRecordingPermissionsAsync()).granted ? 'granted' : 'denied'),

  openPermissionSettings: openSettings,

  async startRecording() {
    await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true, interruptionMode: 'doNotMix' });
    const recorder = new AudioModule.AudioRecorder(RECORDING_OPTIONS);
    const file = await startRecorder(recorder);

    return {
      async finishRecording() {
        try {
          await recorder.stop();
          return { audioBase64: await file.base64(), audioFormat: 'm4a' };
        } finally {
          await releaseRecorder(recorder, file);
        }
      },
      discardRecording: () => recorder.stop().finally(() => releaseRecorder(recorder, file)),
    };
  },
};
