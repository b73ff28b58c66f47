import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import { useUserStores } from '@/contexts/StoresContext';
import { createImportStore, type ImportState } from '@/stores/importStore';

/** Creates an import store that lives as long as the component, so that leaving frees the parsed file. */
export function useImportState(): ImportState {
  const { clock, documentPicker, sqlite } = useServices();
  const { database } = useUserStores();
  const [store] = useState(() => createImportStore({ clock, database, documentPicker, sqlite }));
  useEffect(() => store.getState().cancelActivity, [store]);
  return useStore(store);
}
