import { useStore } from 'zustand';

import { useAppStores } from '@/contexts/StoresContext';
import type { AuthState } from '@/stores/authStore';

export function useAuthSession(): AuthState {
  return useStore(useAppStores().authStore);
}
