import type { ProfileFields } from '@/domain/user';
import { useDatabaseAction } from '@/hooks/useDatabaseAction';

/** Returns a function that saves `changes` and resolves to whether it succeeded. */
export function useProfileUpdate(): (changes: Partial<ProfileFields>) => Promise<boolean> {
  const runDatabaseAction = useDatabaseAction();
  return (changes) => runDatabaseAction((database) => database.updateProfile(changes));
}
