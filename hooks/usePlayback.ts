import { useUserStores } from '@/contexts/StoresContext';
import type { PlaybackState } from '@/stores/playbackStore';

import { useStoreWhileFocused } from './useStoreWhileFocused';

export function usePlayback<Selection>(selector: (state: PlaybackState) => Selection): Selection {
  return useStoreWhileFocused(useUserStores().playbackStore, selector);
}
