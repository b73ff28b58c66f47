import { useUserStores } from '@/contexts/StoresContext';
import type { UserDataState } from '@/stores/userDataStore';

import { useStoreWhileFocused } from './useStoreWhileFocused';

/** Selects from the signed-in user's snapshot and study counts. */
export function useUserData<Selection>(selector: (state: UserDataState) => Selection): Selection {
  return useStoreWhileFocused(useUserStores().userDataStore, selector);
}
