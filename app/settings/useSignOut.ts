import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { type ConfirmOptions, useDialog } from '@/contexts/DialogContext';
import { useI18n } from '@/contexts/I18nContext';
import { useUserStores } from '@/contexts/StoresContext';
import { useAuthSession } from '@/hooks/useAuthSession';
import type { Translate } from '@/locales/createTranslate';

interface SignOutAction {
  readonly isSyncing: boolean;
  /** Uploads the queued changes, then asks for confirmation, with a warning if any remain. */
  requestSignOut(): Promise<void>;
}

function describeSignOut(queuedCount: number, t: Translate): ConfirmOptions {
  if (queuedCount === 0) {
    return {
      title: t('onboarding.signOut.title'),
      message: t('settings.signOut.message'),
      confirmLabel: t('onboarding.signOut.label'),
    };
  }
  return {
    icon: 'cloud-offline-outline',
    title: t('settings.signOut.unsyncedTitle'),
    message: t('settings.signOut.unsyncedMessage', { count: queuedCount }),
    confirmLabel: t('settings.signOut.confirmUnsynced'),
    isDestructive: true,
  };
}

export function useSignOut(): SignOutAction {
  const { t } = useI18n();
  const { confirm } = useDialog();
  const navigation = useNavigation();
  const { database } = useUserStores();
  const { signOut } = useAuthSession();
  const [isSyncing, setIsSyncing] = useState(false);

  function getQueuedCount(): number {
    return database.getSnapshot().syncStatus.queuedCount;
  }

  async function requestSignOut(): Promise<void> {
    if (getQueuedCount() > 0) {
      setIsSyncing(true);
      await database.sync();
      setIsSyncing(false);
    }
    // Leaving the screen during a slow sync cancels the request.
    if (navigation.isFocused() && (await confirm(describeSignOut(getQueuedCount(), t)))) await signOut();
  }

  return { isSyncing, requestSignOut };
}
