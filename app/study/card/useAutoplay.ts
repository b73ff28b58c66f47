import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { usePlayback } from '@/hooks/usePlayback';
import { canPlaySound, type Sound } from '@/stores/playbackStore';

/** Plays `sound` once it is not null and the device can play it, and again whenever `replayKey` changes. */
export function useAutoplay(sound: Sound | null, replayKey: string | number): void {
  const navigation = useNavigation();
  const playSound = usePlayback((state) => state.playSound);
  const stopSound = usePlayback((state) => state.stopSound);
  const isPlayable = usePlayback((state) => sound !== null && canPlaySound(state, sound));

  const startSound = useEffectEvent(() => {
    if (!sound || !navigation.isFocused()) return undefined;
    void playSound(sound);
    return () => stopSound(sound);
  });

  useEffect(() => (isPlayable ? startSound() : undefined), [isPlayable, replayKey]);
}
