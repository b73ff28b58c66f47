import { setAudioModeAsync } from 'expo-audio';

/**
 * Call before each sound: recording and video change the shared audio session. Every field is given,
 * because a call replaces the whole mode, and an omitted `playsInSilentMode` mutes a silenced device.
 */
export function enablePlaybackMode(): Promise<void> {
  return setAudioModeAsync({
    allowsRecording: false,
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
    shouldPlayInBackground: false,
    shouldRouteThroughEarpiece: false,
  });
}
