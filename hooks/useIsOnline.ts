import { useStore } from 'zustand';

import { useAppStores } from '@/contexts/StoresContext';

export function useIsOnline(): boolean {
  return useStore(useAppStores().networkStore, (state) => state.isOnline);
}
