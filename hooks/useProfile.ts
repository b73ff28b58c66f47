import type { UserProfile } from '@/domain/user';

import { useUserData } from './useUserData';

export function useProfile(): UserProfile {
  const profile = useUserData((state) => state.profile);
  if (!profile) throw new Error('useProfile was called before the profile was pulled');
  return profile;
}
