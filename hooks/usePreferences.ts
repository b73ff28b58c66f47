import { useStore } from 'zustand';

import { useAppStores } from '@/contexts/StoresContext';
import type { PreferencesState } from '@/stores/preferencesStore';

export function usePreferences(): PreferencesState {
  return useStore(useAppStores().preferencesStore);
}
