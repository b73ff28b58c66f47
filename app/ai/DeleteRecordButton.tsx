import { useState, type ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { useDialog } from '@/contexts/DialogContext';
import { useI18n } from '@/contexts/I18nContext';
import { useUserStores } from '@/contexts/StoresContext';
import { useToast } from '@/contexts/ToastContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { AiRecordReference } from '@/stores/ai/createAiStores';

type DeleteRecordButtonProps = AiRecordReference & { accessibilityLabel: string; onDeleted?: () => void };

export function DeleteRecordButton({
  accessibilityLabel,
  onDeleted,
  ...reference
}: DeleteRecordButtonProps): ReactElement {
  const { t } = useI18n();
  const { confirm } = useDialog();
  const { showToast } = useToast();
  const { aiStores } = useUserStores();
  const isOnline = useIsOnline();
  const [isDeleting, setIsDeleting] = useState(false);

  async function deleteRecord(): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`ai.history.deleteTitle.${reference.collectionName}`),
      message: t('ai.history.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setIsDeleting(true);
    await aiStores
      .deleteRecord(reference)
      .then(onDeleted, () => showToast(t('ai.history.deleteFailed'), { tone: 'danger' }));
    setIsDeleting(false);
  }

  return (
    <IconButton
      icon="trash-outline"
      color="textMuted"
      accessibilityLabel={accessibilityLabel}
      isLoading={isDeleting}
      isDisabled={!isOnline}
      onPress={deleteRecord}
    />
  );
}
