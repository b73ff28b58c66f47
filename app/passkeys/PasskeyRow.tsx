import { type ReactElement, useState } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { useDialog } from '@/contexts/DialogContext';
import { useI18n } from '@/contexts/I18nContext';
import { useServices } from '@/contexts/ServicesContext';
import { useToast } from '@/contexts/ToastContext';
import { type PasskeySummary, removePasskeyContract } from '@/domain/account/passkeys';
import { useIsOnline } from '@/hooks/useIsOnline';

interface PasskeyRowProps {
  readonly passkey: PasskeySummary;
  readonly onRemoved: () => void;
}

export function PasskeyRow({ passkey, onRemoved }: PasskeyRowProps): ReactElement {
  const { t, formatDate } = useI18n();
  const { confirm } = useDialog();
  const { showToast } = useToast();
  const { backend } = useServices();
  const isOnline = useIsOnline();
  const [isRemoving, setIsRemoving] = useState(false);

  const name = passkey.deviceName || t('passkeys.unnamed');
  const addedText = t('passkeys.addedOn', { date: formatDate(passkey.createdAt, 'medium') });
  const usageText =
    passkey.lastUsedAt === null
      ? t('passkeys.neverUsed')
      : t('passkeys.lastUsedOn', { date: formatDate(passkey.lastUsedAt, 'medium') });

  async function removePasskey(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('passkeys.removal.title'),
      message: t('passkeys.removal.message'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    setIsRemoving(true);
    try {
      await backend.callFunction(removePasskeyContract, { passkeyId: passkey.id });
      showToast(t('passkeys.removal.done'), { tone: 'success' });
      onRemoved();
    } catch {
      showToast(t('passkeys.removal.failed'), { tone: 'danger' });
      setIsRemoving(false);
    }
  }

  return (
    <ListRow
      icon="key-outline"
      title={name}
      subtitle={`${addedText}\n${usageText}`}
      trailing={
        <IconButton
          testID="remove-passkey"
          icon="trash-outline"
          color="danger"
          accessibilityLabel={t('passkeys.removal.label', { name })}
          isLoading={isRemoving}
          isDisabled={!isOnline}
          onPress={() => void removePasskey()}
        />
      }
    />
  );
}
