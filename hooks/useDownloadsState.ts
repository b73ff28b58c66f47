import { useUserStores } from '@/contexts/StoresContext';
import type { DownloadsState } from '@/stores/downloadsStore';

import { useStoreWhileFocused } from './useStoreWhileFocused';

export function useDownloadsState<Selection>(selector: (state: DownloadsState) => Selection): Selection {
  return useStoreWhileFocused(useUserStores().downloadsStore, selector);
}
