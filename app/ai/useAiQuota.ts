import { useUserStores } from '@/contexts/StoresContext';
import type { AiQuota } from '@/domain/ai/quota';
import { useStoreWhileFocused } from '@/hooks/useStoreWhileFocused';

import { useOnlineRefresh } from './useOnlineRefresh';

/** Null until the usage has been read. */
export function useAiQuota(): AiQuota | null {
  const { requestStore } = useUserStores().aiStores;
  useOnlineRefresh(requestStore.getState().refreshQuota);
  return useStoreWhileFocused(requestStore, (state) => state.quota);
}
