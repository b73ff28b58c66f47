import { useIsFocused } from '@react-navigation/native';
import { useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { useEffect, useEffectEvent, useState } from 'react';

import { usePlayback } from '@/hooks/usePlayback';

const SLOW_PLAYBACK_RATE = 0.7;

type SegmentPlayer = { player: VideoPlayer; isLoading: boolean; replaySegment: () => void };

function playFromStart(player: VideoPlayer, isSlow: boolean): void {
  // Android lowers the pitch of slowed audio by default.
  player.preservesPitch = true;
  // On iOS the default stops other apps' audio, and nothing resumes it.
  player.audioMixingMode = 'mixWithOthers';
  player.playbackRate = isSlow ? SLOW_PLAYBACK_RATE : 1;
  player.replay();
}

/** Plays `uri` from its start once it is known, and again when `isSlow` changes. */
export function useSegmentPlayer(uri: string | null, isSlow: boolean, onError: () => void): SegmentPlayer {
  const player = useVideoPlayer(uri);
  const isFocused = useIsFocused();
  const isOtherSoundActive = usePlayback((state) => state.activeSound !== null);
  const stopSound = usePlayback((state) => state.stopSound);
  const [isBuffering, setIsBuffering] = useState(false);

  function replaySegment(): void {
    if (!uri || !isFocused) return;
    stopSound();
    playFromStart(player, isSlow);
  }

  useEventListener(player, 'statusChange', ({ status }) => {
    setIsBuffering(status === 'loading');
    if (status === 'error' && uri) onError();
  });

  const startSegment = useEffectEvent(replaySegment);
  useEffect(() => startSegment(), [player, isSlow]);

  useEffect(() => {
    if (!isFocused || isOtherSoundActive) player.pause();
  }, [player, isFocused, isOtherSoundActive]);

  return { player, isLoading: !uri || isBuffering, replaySegment };
}
