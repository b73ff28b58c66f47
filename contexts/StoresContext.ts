import { createContext } from 'react';

import type { UserStores } from '@/stores/createUserStores';
import type { AppStores } from '@/stores/loadAppStores';

import { useRequiredContext } from './useRequiredContext';

export const AppStoresContext = createContext<AppStores | null>(null);
export const UserStoresContext = createContext<UserStores | null>(null);

export function useAppStores(): AppStores {
  return useRequiredContext(AppStoresContext, 'AppStoresContext');
}

export function useUserStores(): UserStores {
  return useRequiredContext(UserStoresContext, 'UserStoresContext');
}
