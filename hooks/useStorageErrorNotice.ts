import { useI18n } from '@/contexts/I18nContext';
import { useUserStores } from '@/contexts/StoresContext';
import { useToast } from '@/contexts/ToastContext';
import type { SyncErrorCode } from '@/data/userDatabase';
import type { StorageErrorCode } from '@/data/userDatabaseError';

import { useUserData } from './useUserData';

type StorageErrorNotice = { title: string; message: string; action: { label: string; onPress: () => void } };

export function isStorageErrorCode(errorCode: SyncErrorCode | null): errorCode is StorageErrorCode {
  return errorCode === 'storage_full' || errorCode === 'storage_failed' || errorCode === 'corrupt_data';
}

/** Returns the text and recovery action for a storage error that stopped the last sync, or null. */
export function useStorageErrorNotice(): StorageErrorNotice | null {
  const { t } = useI18n();
  const { showToast } = useToast();
  const { database } = useUserStores();
  const errorCode = useUserData((state) => state.syncStatus.errorCode);
  if (!isStorageErrorCode(errorCode)) return null;

  async function repairLocalData(): Promise<void> {
    const outcome = await database.repairLocalData();
    if (outcome.status === 'failed') showToast(t('sync.repairFailed'), { tone: 'danger' });
  }

  return {
    title: t(`sync.storageErrors.${errorCode}.title`),
    message: t(`sync.storageErrors.${errorCode}.message`),
    action:
      errorCode === 'corrupt_data'
        ? { label: t('sync.repair'), onPress: repairLocalData }
        : { label: t('common.retry'), onPress: database.sync },
  };
}
