import { AccessibilityInfo } from 'react-native';

import { useAppStores, useUserStores } from '@/contexts/StoresContext';
import { canPlaySound, type Sound } from '@/stores/playbackStore';

/** Returns a function that plays the answer to spoken input, and gives any other answer to the screen reader. */
export function useSpokenAnswer(): (answer: Sound, isInputSpoken: boolean) => void {
  const { preferencesStore } = useAppStores();
  const { playbackStore } = useUserStores();

  return (answer, isInputSpoken) => {
    const playback = playbackStore.getState();
    if (isInputSpoken && preferencesStore.getState().isAutoplayEnabled && canPlaySound(playback, answer)) {
      void playback.playSound(answer);
    } else {
      AccessibilityInfo.announceForAccessibility(answer.text);
    }
  };
}
