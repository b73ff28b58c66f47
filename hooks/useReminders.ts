import { useStore } from 'zustand';

import { useUserStores } from '@/contexts/StoresContext';
import type { RemindersState } from '@/stores/remindersStore';

export function useReminders(): RemindersState {
  return useStore(useUserStores().remindersStore);
}
