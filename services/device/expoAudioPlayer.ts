import { createAudioPlayer } from 'expo-audio';

import type { AudioPlayer } from '@/services/audioPlayer';

import { enablePlaybackMode } from './enablePlaybackMode';

export const expoAudioPlayer: AudioPlayer = {
  async playAudio(uri, { rate, signal }) {
    await enablePlaybackMode();
    if (signal.aborted) return;

    // By default iOS deactivates the audio session 100 ms after a pause, which cuts off the next sound.
    const player = createAudioPlayer({ uri }, { keepAudioSessionActive: true });
    try {
      await new Promise<void>((resolve, reject) => {
        signal.addEventListener('abort', () => resolve());
        player.addListener('playbackStatusUpdate', ({ error, didJustFinish }) => {
          if (error) reject(new Error(`Audio playback failed: ${error}`));
          else if (didJustFinish) resolve();
        });
        player.setPlaybackRate(rate, 'high');
        player.play();
      });
    } finally {
      player.pause();
      player.remove();
      player.release();
    }
  },
};
